//! The chunk routes, which follow the core protocol of tus 1.0.

use anyhow::Context;
use axum::{
    body::Bytes,
    extract::State,
    http::{HeaderMap, StatusCode, header},
    response::IntoResponse,
};
use object_store::PutPayload;
use uuid::Uuid;

use super::{
    cleanup,
    handlers::BinaryData,
    staging::{self, Upload},
};
use crate::{
    auth::AuthenticatedUser,
    error::{ApiError, ApiResult, ErrorCode},
    extract::{BinaryBody, Path},
    middleware::{UPLOAD_LENGTH, UPLOAD_OFFSET},
    state::AppState,
};

const MAX_CHUNK_BYTE_COUNT: usize = 1024 * 1024;
const CHUNK_CONTENT_TYPE: &str = "application/offset+octet-stream";
/// The start-of-image marker and the first byte of the next marker. The end of the file is not
/// checked, because phone cameras append data after the end-of-image marker.
const JPEG_SIGNATURE: [u8; 3] = [0xFF, 0xD8, 0xFF];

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
/// gives 422 `invalid_photo` and is discarded.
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
        let _permit = state.photo_store.acquire_staging_permit().await?;
        staging::stage_chunk(&state.pool, &upload, &chunk).await?
    } else {
        store_photo(&state, &upload, chunk).await?
    };
    if !is_accepted {
        return Err(create_stale_offset_error());
    }
    Ok((StatusCode::NO_CONTENT, [(UPLOAD_OFFSET, new_offset)]))
}

/// Returns false when another request has advanced or deleted the upload meanwhile.
async fn store_photo(state: &AppState, upload: &Upload, last_chunk: Bytes) -> ApiResult<bool> {
    let _permit = state
        .photo_store
        .acquire_assembly_permit(upload.byte_count)
        .await?;
    let Some(chunks) = staging::fetch_chunks(&state.pool, upload).await? else {
        return Ok(false);
    };
    let data: PutPayload = chunks.into_iter().chain([last_chunk]).collect();
    if !data
        .iter()
        .flatten()
        .take(JPEG_SIGNATURE.len())
        .eq(&JPEG_SIGNATURE)
    {
        staging::discard_upload(&state.pool, upload).await?;
        return Err(ApiError::new(
            ErrorCode::InvalidPhoto,
            "the file is not a JPEG",
        ));
    }

    // Each attempt writes its own object, so a concurrent one cannot overwrite the accepted photo.
    let object_id = staging::reserve_object_id(&state.pool).await?;
    state.photo_store.put_object(object_id, data).await?;
    let is_attached = staging::attach_object(&state.pool, upload, object_id).await?;
    if !is_attached {
        cleanup::try_delete_objects(state, &[object_id]).await;
    }
    Ok(is_attached)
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
