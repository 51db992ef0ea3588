//! The chunk routes, which follow the core protocol of tus 1.0.

use anyhow::Context;
use axum::{
    extract::State,
    http::{HeaderMap, StatusCode, header},
    response::IntoResponse,
};
use uuid::Uuid;

use super::{assembly, handlers::BinaryData, staging};
use crate::{
    auth::AuthenticatedUser,
    error::{ApiError, ApiResult, ErrorCode},
    extract::{BinaryBody, Path},
    middleware::{UPLOAD_LENGTH, UPLOAD_OFFSET},
    state::AppState,
};

const MAX_CHUNK_BYTE_COUNT: usize = 1024 * 1024;
const CHUNK_CONTENT_TYPE: &str = "application/offset+octet-stream";

/// Get the number of bytes received.
///
/// An upload that has received nothing for 24 hours expires and answers 404.
#[utoipa::path(head, path = "/photos/{uploadId}", tag = "photos", params(("uploadId" = Uuid, Path)),
    responses((status = OK, description = "The state of the upload",
        headers(("Upload-Offset" = i32), ("Upload-Length" = i32)))))]
pub async fn get_photo_upload_offset(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(upload_id): Path<Uuid>,
) -> ApiResult<impl IntoResponse> {
    let upload = staging::fetch_upload(&state.pool, user.id, upload_id).await?;
    Ok((
        [
            (UPLOAD_OFFSET, upload.offset),
            (UPLOAD_LENGTH, upload.byte_count),
        ],
        [(header::CACHE_CONTROL, "no-store")],
    ))
}

/// Append a chunk of at most 1 MiB.
///
/// The offset reaches `Upload-Length` only once the photo is stored. Refuses with 409
/// `stale_offset` when `Upload-Offset` is not the server's. A complete file that is not a JPEG
/// gives 422 `invalid_photo` and is discarded. After 2,000 chunks, any but the last gives 422
/// `limit_exceeded`.
#[utoipa::path(patch, path = "/photos/{uploadId}", tag = "photos",
    params(("uploadId" = Uuid, Path), ("Upload-Offset" = i32, Header)),
    request_body(content = BinaryData, content_type = "application/offset+octet-stream"),
    responses((status = NO_CONTENT, description = "The chunk is stored",
        headers(("Upload-Offset" = i32)))))]
pub async fn append_photo_chunk(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(upload_id): Path<Uuid>,
    headers: HeaderMap,
    BinaryBody(chunk): BinaryBody<MAX_CHUNK_BYTE_COUNT>,
) -> ApiResult<impl IntoResponse> {
    validate_content_type(&headers)?;
    let offset = parse_offset(&headers)?;
    let upload = staging::fetch_upload(&state.pool, user.id, upload_id).await?;
    if offset != upload.offset {
        return Err(create_stale_offset_error());
    }
    let new_offset = offset + i32::try_from(chunk.len()).context("the chunk exceeds its limit")?;
    if new_offset > upload.byte_count {
        let message = format!(
            "the chunk ends past the Upload-Length of {}",
            upload.byte_count
        );
        return Err(ApiError::new(ErrorCode::PayloadTooLarge, message));
    }

    let is_accepted = if chunk.is_empty() {
        true
    } else if new_offset < upload.byte_count {
        assembly::stage_chunk(&state, &upload, new_offset, chunk).await?
    } else {
        assembly::complete_upload(&state, &upload, chunk).await?
    };
    if !is_accepted {
        return Err(create_stale_offset_error());
    }
    Ok((StatusCode::NO_CONTENT, [(UPLOAD_OFFSET, new_offset)]))
}

fn validate_content_type(headers: &HeaderMap) -> ApiResult<()> {
    if headers
        .get(header::CONTENT_TYPE)
        .is_none_or(|value| value != CHUNK_CONTENT_TYPE)
    {
        let message = format!("Content-Type must be {CHUNK_CONTENT_TYPE}");
        return Err(ApiError::new(ErrorCode::UnsupportedMediaType, message));
    }
    Ok(())
}

fn parse_offset(headers: &HeaderMap) -> ApiResult<i32> {
    headers
        .get(UPLOAD_OFFSET)
        .and_then(|value| value.to_str().ok()?.parse().ok())
        .filter(|&offset| offset >= 0)
        .ok_or_else(|| ApiError::invalid_field("Upload-Offset", "must be a non-negative integer"))
}

fn create_stale_offset_error() -> ApiError {
    ApiError::new(
        ErrorCode::StaleOffset,
        "Upload-Offset differs from the number of bytes received",
    )
}
