//! Request extractors whose rejections have the API's error shape.

use std::error::Error;

use axum::{
    body::Bytes,
    extract::{
        DefaultBodyLimit, FromRequest, FromRequestParts, Request,
        rejection::{JsonRejection, PathRejection},
    },
    http::{HeaderMap, StatusCode, header, request::Parts},
};
use serde::de::DeserializeOwned;
use tokio::task::spawn_blocking;

use crate::error::{ApiError, ErrorCode};

const MAX_JSON_BYTE_COUNT: usize = 16 * 1024;

/// A JSON request body of at most 16 KiB.
pub struct JsonBody<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequest<S> for JsonBody<T> {
    type Rejection = ApiError;

    async fn from_request(mut request: Request, state: &S) -> Result<Self, ApiError> {
        DefaultBodyLimit::max(MAX_JSON_BYTE_COUNT).apply(&mut request);
        axum::Json::from_request(request, state)
            .await
            .map(|json| Self(json.0))
            .map_err(|rejection| map_json_rejection(&rejection, MAX_JSON_BYTE_COUNT))
    }
}

/// A JSON request body of at most `MAX_BYTE_COUNT` bytes. It is parsed on a blocking thread,
/// because megabytes would stall the other requests of the worker.
pub struct LargeJsonBody<T, const MAX_BYTE_COUNT: usize>(pub T);

impl<T, S, const MAX_BYTE_COUNT: usize> FromRequest<S> for LargeJsonBody<T, MAX_BYTE_COUNT>
where
    T: DeserializeOwned + Send + 'static,
    S: Send + Sync,
{
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> Result<Self, ApiError> {
        if !has_json_content_type(request.headers()) {
            let message = "Content-Type must be application/json";
            return Err(ApiError::new(ErrorCode::UnsupportedMediaType, message));
        }
        let BinaryBody(bytes) = BinaryBody::<MAX_BYTE_COUNT>::from_request(request, state).await?;
        spawn_blocking(move || axum::Json::from_bytes(&bytes))
            .await?
            .map(|json| Self(json.0))
            .map_err(|rejection| map_json_rejection(&rejection, MAX_BYTE_COUNT))
    }
}

/// A binary request body of at most `MAX_BYTE_COUNT` bytes.
pub struct BinaryBody<const MAX_BYTE_COUNT: usize>(pub Bytes);

impl<S: Send + Sync, const MAX_BYTE_COUNT: usize> FromRequest<S> for BinaryBody<MAX_BYTE_COUNT> {
    type Rejection = ApiError;

    async fn from_request(mut request: Request, state: &S) -> Result<Self, ApiError> {
        DefaultBodyLimit::max(MAX_BYTE_COUNT).apply(&mut request);
        Bytes::from_request(request, state)
            .await
            .map(Self)
            .map_err(|rejection| {
                map_body_rejection(rejection.status(), rejection.body_text(), MAX_BYTE_COUNT)
            })
    }
}

/// Query parameters. An invalid value gives 422.
pub struct Query<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequestParts<S> for Query<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> Result<Self, ApiError> {
        axum::extract::Query::try_from_uri(&parts.uri)
            .map(|query| Self(query.0))
            .map_err(|rejection| map_deserialization_error::<serde::de::value::Error>(&rejection))
    }
}

/// Path parameters. A malformed ID identifies nothing, so it gives 404.
#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Path), rejection(ApiError))]
pub struct Path<T>(pub T);

impl From<PathRejection> for ApiError {
    fn from(rejection: PathRejection) -> Self {
        Self::new(ErrorCode::NotFound, rejection.body_text())
    }
}

fn has_json_content_type(headers: &HeaderMap) -> bool {
    headers
        .get(header::CONTENT_TYPE)
        .and_then(|value| value.to_str().ok()?.split(';').next())
        .is_some_and(|media_type| media_type.trim().eq_ignore_ascii_case("application/json"))
}

fn map_json_rejection(rejection: &JsonRejection, max_byte_count: usize) -> ApiError {
    match rejection.status() {
        StatusCode::UNPROCESSABLE_ENTITY => {
            map_deserialization_error::<serde_json::Error>(rejection)
        }
        status => map_body_rejection(status, rejection.body_text(), max_byte_count),
    }
}

fn map_body_rejection(status: StatusCode, message: String, max_byte_count: usize) -> ApiError {
    match status {
        StatusCode::PAYLOAD_TOO_LARGE => ApiError::new(
            ErrorCode::PayloadTooLarge,
            format!("the request body exceeds the limit of {max_byte_count} bytes"),
        ),
        StatusCode::UNSUPPORTED_MEDIA_TYPE => {
            ApiError::new(ErrorCode::UnsupportedMediaType, message)
        }
        _ => ApiError::new(ErrorCode::MalformedRequest, message),
    }
}

/// axum keeps the path of the refused field in the source chain of its rejection.
fn map_deserialization_error<E: Error + 'static>(rejection: &(dyn Error + 'static)) -> ApiError {
    let path = std::iter::successors(Some(rejection), |&error| error.source())
        .find_map(|error| error.downcast_ref::<serde_path_to_error::Error<E>>())
        .map(|error| error.path())
        .filter(|path| path.iter().len() > 0);
    let message = rejection.to_string();
    match path {
        Some(path) => ApiError::for_field(ErrorCode::ValidationFailed, &path.to_string(), message),
        None => ApiError::new(ErrorCode::ValidationFailed, message),
    }
}
