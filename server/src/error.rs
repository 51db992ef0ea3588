//! The one error type of the handlers, and the JSON shape of every error response.

use axum::{
    Extension, Json,
    http::{StatusCode, header},
    response::{IntoResponse, Response},
};
use serde::Serialize;
use tokio::task::JoinError;
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

/// Identifies an error for clients, which choose the user's words from it.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    MalformedRequest,
    InvalidToken,
    InvalidCredentials,
    WrongPassword,
    AccountSuspended,
    NotFound,
    MethodNotAllowed,
    RequestTimeout,
    DuplicateEmail,
    LiveSessionReplaced,
    NotLive,
    StaleOffset,
    SessionDeleted,
    PayloadTooLarge,
    UnsupportedMediaType,
    ValidationFailed,
    LimitExceeded,
    SessionTooShort,
    InvalidPhoto,
    InvalidResetCode,
    RateLimited,
    InternalError,
    ServiceUnavailable,
}

impl ErrorCode {
    fn to_status(self) -> StatusCode {
        match self {
            Self::MalformedRequest => StatusCode::BAD_REQUEST,
            Self::InvalidToken | Self::InvalidCredentials => StatusCode::UNAUTHORIZED,
            Self::WrongPassword | Self::AccountSuspended => StatusCode::FORBIDDEN,
            Self::NotFound => StatusCode::NOT_FOUND,
            Self::MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            Self::RequestTimeout => StatusCode::REQUEST_TIMEOUT,
            Self::DuplicateEmail
            | Self::LiveSessionReplaced
            | Self::NotLive
            | Self::StaleOffset => StatusCode::CONFLICT,
            Self::SessionDeleted => StatusCode::GONE,
            Self::PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            Self::UnsupportedMediaType => StatusCode::UNSUPPORTED_MEDIA_TYPE,
            Self::ValidationFailed
            | Self::LimitExceeded
            | Self::SessionTooShort
            | Self::InvalidPhoto
            | Self::InvalidResetCode => StatusCode::UNPROCESSABLE_ENTITY,
            Self::RateLimited => StatusCode::TOO_MANY_REQUESTS,
            Self::InternalError => StatusCode::INTERNAL_SERVER_ERROR,
            Self::ServiceUnavailable => StatusCode::SERVICE_UNAVAILABLE,
        }
    }
}

#[derive(Debug, Serialize, ToSchema)]
pub struct ErrorBody {
    pub code: ErrorCode,
    /// Technical description, not meant for users.
    pub message: String,
    /// The request field or parameter that was refused.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub field: Option<String>,
}

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{}", .0.message)]
    Refused(ErrorBody),
    #[error("the limit of {limit_per_minute} requests per minute per {subject} is exceeded")]
    RateLimited {
        subject: &'static str,
        limit_per_minute: u32,
        retry_after_s: u64,
    },
    #[error(transparent)]
    Database(#[from] sqlx::Error),
    #[error("{0:#}")]
    Internal(#[from] anyhow::Error),
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        Self::Refused(ErrorBody {
            code,
            message: message.into(),
            field: None,
        })
    }

    pub fn for_field(code: ErrorCode, field: &str, message: impl Into<String>) -> Self {
        Self::Refused(ErrorBody {
            code,
            message: message.into(),
            field: Some(field.to_owned()),
        })
    }

    /// A 422 whose message is `field` followed by `requirement`, such as "must be positive".
    pub fn invalid_field(field: &str, requirement: impl std::fmt::Display) -> Self {
        Self::for_field(
            ErrorCode::ValidationFailed,
            field,
            format!("{field} {requirement}"),
        )
    }

    pub fn not_found(resource: &str) -> Self {
        Self::new(ErrorCode::NotFound, format!("{resource} not found"))
    }

    pub fn invalid_token() -> Self {
        Self::new(
            ErrorCode::InvalidToken,
            "the bearer token is missing, expired or revoked",
        )
    }

    pub fn database_unavailable() -> Self {
        Self::new(ErrorCode::ServiceUnavailable, "the database is unavailable")
    }
}

impl From<JoinError> for ApiError {
    fn from(error: JoinError) -> Self {
        Self::Internal(error.into())
    }
}

/// A response extension that the log shows and the client does not receive.
#[derive(Clone)]
pub struct FailureCause(pub String);

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        match self {
            Self::Refused(body) => (body.code.to_status(), Json(body)).into_response(),
            Self::RateLimited { retry_after_s, .. } => {
                let error = Self::new(ErrorCode::RateLimited, self.to_string());
                ([(header::RETRY_AFTER, retry_after_s)], error).into_response()
            }
            Self::Database(error) if is_transient_failure(&error) => {
                let cause = FailureCause(error.to_string());
                (Extension(cause), Self::database_unavailable()).into_response()
            }
            Self::Database(_) | Self::Internal(_) => {
                let cause = FailureCause(self.to_string());
                let error = Self::new(ErrorCode::InternalError, "internal server error");
                (Extension(cause), error).into_response()
            }
        }
    }
}

fn is_transient_failure(error: &sqlx::Error) -> bool {
    match error {
        sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed => true,
        // SQLSTATE 57P01 to 57P03: PostgreSQL is shutting down, has crashed or is starting.
        // 40P01 is a deadlock, as when two friends delete their accounts at the same time.
        sqlx::Error::Database(error) => error
            .code()
            .is_some_and(|code| code.starts_with("57P") || code == "40P01"),
        _ => false,
    }
}
