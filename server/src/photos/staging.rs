//! Upload state in PostgreSQL. Each write names the offset that it expects, so of several
//! concurrent requests at one offset exactly one takes effect.

use axum::body::Bytes;
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

pub struct Upload {
    pub id: Uuid,
    pub byte_count: i32,
    pub offset: i32,
}

pub async fn fetch_upload(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    upload_id: Uuid,
) -> ApiResult<Upload> {
    sqlx::query_as!(
        Upload,
        "SELECT upload_id AS id, byte_count, received_byte_count AS offset
         FROM photos
         WHERE upload_id = $1 AND user_id = $2",
        upload_id,
        user_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("upload"))
}

/// Returns false when the upload is no longer at `upload.offset`.
pub async fn stage_chunk(
    executor: impl PgExecutor<'_>,
    upload: &Upload,
    chunk: &[u8],
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "WITH advanced AS (
             UPDATE photos SET received_byte_count = $2 + length($3::bytea), updated_at = now()
             WHERE upload_id = $1 AND received_byte_count = $2
             RETURNING upload_id
         )
         INSERT INTO photo_chunks (upload_id, byte_offset, data)
         SELECT upload_id, $2, $3 FROM advanced",
        upload.id,
        upload.offset,
        chunk,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Returns the chunks before `upload.offset`, or `None` when the upload is no longer there.
pub async fn fetch_chunks(
    executor: impl PgExecutor<'_>,
    upload: &Upload,
) -> sqlx::Result<Option<Vec<Bytes>>> {
    let chunks = sqlx::query_scalar!(
        "SELECT data FROM photo_chunks WHERE upload_id = $1 ORDER BY byte_offset",
        upload.id,
    )
    .fetch_all(executor)
    .await?;
    let staged_byte_count: usize = chunks.iter().map(Vec::len).sum();
    let is_at_offset = i32::try_from(staged_byte_count) == Ok(upload.offset);
    Ok(is_at_offset.then(|| chunks.into_iter().map(Bytes::from).collect()))
}

/// Returns a new object ID, which counts as orphaned until [`attach_object`] succeeds.
pub async fn reserve_object_id(executor: impl PgExecutor<'_>) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO orphaned_objects (object_id) VALUES (gen_random_uuid()) RETURNING object_id"
    )
    .fetch_one(executor)
    .await
}

/// Completes the upload. Returns false when it is no longer at `upload.offset`.
pub async fn attach_object(
    executor: impl PgExecutor<'_>,
    upload: &Upload,
    object_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"WITH completed AS (
               UPDATE photos SET received_byte_count = byte_count, object_id = $3, updated_at = now()
               WHERE upload_id = $1 AND received_byte_count = $2
               RETURNING upload_id, object_id
           ), deleted_chunks AS (
               DELETE FROM photo_chunks WHERE upload_id IN (SELECT upload_id FROM completed)
           ), deleted_reservation AS (
               DELETE FROM orphaned_objects WHERE object_id IN (SELECT object_id FROM completed)
           )
           SELECT EXISTS (SELECT FROM completed) AS "is_completed!""#,
        upload.id,
        upload.offset,
        object_id,
    )
    .fetch_one(executor)
    .await
}

pub async fn discard_upload(executor: impl PgExecutor<'_>, upload: &Upload) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM photos WHERE upload_id = $1 AND received_byte_count = $2",
        upload.id,
        upload.offset,
    )
    .execute(executor)
    .await?;
    Ok(())
}
