//! Request extractors whose rejections have the API's error shape.

use std::error::Error;

use axum::{
    body::{Body, Bytes, to_bytes},
    extract::{
        FromRequest, FromRequestParts, Request,
        rejection::{JsonRejection, PathRejection},
    },
    http::{HeaderMap, header, request::Parts},
};
use http_body_util::LengthLimitError;
use serde::de::DeserializeOwned;
use tokio::task::spawn_blocking;

use crate::error::{ApiError, ApiResult, ErrorCode};

const MAX_JSON_BYTE_COUNT: usize = 16 * 1024;

/// A JSON request body of at most 16 KiB.
pub struct JsonBody<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequest<S> for JsonBody<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, _: &S) -> Result<Self, ApiError> {
        ensure_json_content_type(request.headers())?;
        let bytes = read_body(request.into_body(), MAX_JSON_BYTE_COUNT).await?;
        parse_json(&bytes).map(Self)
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

    async fn from_request(request: Request, _: &S) -> Result<Self, ApiError> {
        ensure_json_content_type(request.headers())?;
        let bytes = read_body(request.into_body(), MAX_BYTE_COUNT).await?;
        spawn_blocking(move || parse_json(&bytes)).await?.map(Self)
    }
}

/// A binary request body of at most `MAX_BYTE_COUNT` bytes.
pub struct BinaryBody<const MAX_BYTE_COUNT: usize>(pub Bytes);

impl<S: Send + Sync, const MAX_BYTE_COUNT: usize> FromRequest<S> for BinaryBody<MAX_BYTE_COUNT> {
    type Rejection = ApiError;

    async fn from_request(request: Request, _: &S) -> Result<Self, ApiError> {
        read_body(request.into_body(), MAX_BYTE_COUNT)
            .await
            .map(Self)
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

fn ensure_json_content_type(headers: &HeaderMap) -> ApiResult<()> {
    let is_json = headers
        .get(header::CONTENT_TYPE)
        .and_then(|value| value.to_str().ok()?.split(';').next())
        .map(|media_type| media_type.trim().to_ascii_lowercase())
        .is_some_and(|media_type| {
            media_type
                .strip_prefix("application/")
                .is_some_and(|subtype| subtype == "json" || subtype.ends_with("+json"))
        });
    if !is_json {
        let message = "Content-Type must be application/json";
        return Err(ApiError::new(ErrorCode::UnsupportedMediaType, message));
    }
    Ok(())
}

async fn read_body(body: Body, max_byte_count: usize) -> ApiResult<Bytes> {
    to_bytes(body, max_byte_count).await.map_err(|error| {
        if error
            .source()
            .is_some_and(<dyn Error>::is::<LengthLimitError>)
        {
            let message = format!("the request body exceeds the limit of {max_byte_count} bytes");
            ApiError::new(ErrorCode::PayloadTooLarge, message)
        } else {
            let message = format!("cannot read the request body: {error}");
            ApiError::new(ErrorCode::MalformedRequest, message)
        }
    })
}

/// axum's parser allocates the path of every field, so it runs only to name a refused field.
fn parse_json<T: DeserializeOwned>(bytes: &[u8]) -> ApiResult<T> {
    serde_json::from_slice(bytes)
        .or_else(|_| axum::Json::from_bytes(bytes).map(|json| json.0))
        .map_err(|rejection| match rejection {
            JsonRejection::JsonDataError(_) => {
                map_deserialization_error::<serde_json::Error>(&rejection)
            }
            _ => ApiError::new(ErrorCode::MalformedRequest, rejection.body_text()),
        })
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
