//! Stages chunks in the object store, and joins them into the photo.
//!
//! Each attempt writes an object of its own, so a concurrent one cannot overwrite what was accepted.

use axum::body::Bytes;
use futures_util::{StreamExt, TryStreamExt, stream};
use object_store::PutPayload;
use uuid::Uuid;

use super::{
    cleanup::try_delete_objects,
    staging::{self, StagedChunk, Upload},
};
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
};

/// Bounds the time of an assembly, which reads each chunk. Allows 16 KiB chunks for any photo.
const MAX_STAGED_CHUNK_COUNT: i64 = 2_000;
const MAX_CONCURRENT_READ_COUNT: usize = 4;
/// The start-of-image marker and the first byte of the next marker. The end of the file is not
/// checked, because phone cameras append data after the end-of-image marker.
const JPEG_SIGNATURE: [u8; 3] = [0xFF, 0xD8, 0xFF];

/// Returns false when another request has advanced or deleted the upload meanwhile.
pub async fn stage_chunk(
    state: &AppState,
    upload: &Upload,
    new_offset: i32,
    chunk: Bytes,
) -> ApiResult<bool> {
    if upload.chunk_count >= MAX_STAGED_CHUNK_COUNT {
        let message =
            format!("the upload has reached the limit of {MAX_STAGED_CHUNK_COUNT} staged chunks");
        return Err(ApiError::new(ErrorCode::LimitExceeded, message));
    }
    let object_id = write_object(state, chunk.into()).await?;
    let is_attached = staging::attach_chunk(&state.pool, upload, new_offset, object_id).await?;
    if !is_attached {
        try_delete_objects(state, &[object_id]).await;
    }
    Ok(is_attached)
}

/// Returns false when another request has advanced or deleted the upload meanwhile.
pub async fn complete_upload(
    state: &AppState,
    upload: &Upload,
    last_chunk: Bytes,
) -> ApiResult<bool> {
    let _permit = state
        .photo_store
        .acquire_assembly_permit(upload.byte_count)
        .await?;
    let chunks = staging::fetch_chunks(&state.pool, upload).await?;
    let chunk_object_ids: Vec<_> = chunks.iter().filter_map(|chunk| chunk.object_id).collect();
    let data: PutPayload = match read_chunks(state, chunks).await {
        Ok(contents) => contents.into_iter().chain([last_chunk]).collect(),
        // After a restore from a backup the chunks can be gone, and the app has to start over.
        Err(object_store::Error::NotFound { .. }) => {
            discard_upload(state, upload).await?;
            return Ok(false);
        }
        Err(error) => return Err(error.into()),
    };
    if i32::try_from(data.content_length()) != Ok(upload.byte_count) {
        return Ok(false);
    }
    if !has_jpeg_signature(&data) {
        discard_upload(state, upload).await?;
        return Err(ApiError::new(
            ErrorCode::InvalidPhoto,
            "the file is not a JPEG",
        ));
    }

    let object_id = write_object(state, data).await?;
    let is_attached = staging::attach_photo(&state.pool, upload, object_id).await?;
    if is_attached {
        try_delete_objects(state, &chunk_object_ids).await;
    } else {
        try_delete_objects(state, &[object_id]).await;
    }
    Ok(is_attached)
}

async fn write_object(state: &AppState, data: PutPayload) -> ApiResult<Uuid> {
    state.photo_store.wait_for_write_quota(&data).await?;
    let object_id = staging::reserve_object_id(&state.pool).await?;
    state.photo_store.put_object(object_id, data).await?;
    Ok(object_id)
}

async fn read_chunks(
    state: &AppState,
    chunks: Vec<StagedChunk>,
) -> object_store::Result<Vec<Bytes>> {
    stream::iter(chunks)
        .map(|chunk| async move {
            match chunk.object_id {
                Some(object_id) => state.photo_store.read_object(object_id).await,
                None => Ok(chunk.data.unwrap_or_default().into()),
            }
        })
        .buffered(MAX_CONCURRENT_READ_COUNT)
        .try_collect()
        .await
}

fn has_jpeg_signature(data: &PutPayload) -> bool {
    let bytes = data.iter().flatten();
    bytes.take(JPEG_SIGNATURE.len()).eq(&JPEG_SIGNATURE)
}

async fn discard_upload(state: &AppState, upload: &Upload) -> sqlx::Result<()> {
    let object_ids = staging::delete_upload(&state.pool, upload).await?;
    try_delete_objects(state, &object_ids).await;
    Ok(())
}
