//! Upload state in PostgreSQL. Each write names the offset that it expects, so of several
//! concurrent requests at one offset exactly one takes effect.

use sqlx::PgExecutor;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

pub struct Upload {
    pub id: Uuid,
    pub byte_count: i32,
    pub offset: i32,
    pub chunk_count: i64,
}

pub async fn fetch_upload(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    upload_id: Uuid,
) -> ApiResult<Upload> {
    sqlx::query_as!(
        Upload,
        r#"SELECT upload_id AS id, byte_count, received_byte_count AS offset,
               (SELECT count(*) FROM photo_chunks WHERE upload_id = $1) AS "chunk_count!"
           FROM photos
           WHERE upload_id = $1 AND user_id = $2"#,
        upload_id,
        user_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("upload"))
}

/// Returns a new object ID, which counts as orphaned until a chunk or a photo refers to it.
pub async fn reserve_object_id(executor: impl PgExecutor<'_>) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO orphaned_objects (object_id) VALUES (gen_random_uuid()) RETURNING object_id"
    )
    .fetch_one(executor)
    .await
}

/// Advances the upload to `new_offset`. Returns false when it is no longer at `upload.offset`.
pub async fn attach_chunk(
    executor: impl PgExecutor<'_>,
    upload: &Upload,
    new_offset: i32,
    object_id: Uuid,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "WITH advanced AS (
             UPDATE photos SET received_byte_count = $3, updated_at = now()
             WHERE upload_id = $1 AND received_byte_count = $2
             RETURNING upload_id
         ), deleted_reservation AS (
             DELETE FROM orphaned_objects WHERE object_id = $4 AND EXISTS (SELECT FROM advanced)
         )
         INSERT INTO photo_chunks (upload_id, byte_offset, object_id)
         SELECT upload_id, $2, $4 FROM advanced",
        upload.id,
        upload.offset,
        new_offset,
        object_id,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub struct StagedChunk {
    pub object_id: Option<Uuid>,
    /// In place of `object_id`, for a chunk that release 1.0 staged in PostgreSQL.
    pub data: Option<Vec<u8>>,
}

/// Returns the chunks in the order of the file.
pub async fn fetch_chunks(
    executor: impl PgExecutor<'_>,
    upload: &Upload,
) -> sqlx::Result<Vec<StagedChunk>> {
    sqlx::query_as!(
        StagedChunk,
        "SELECT object_id, data FROM photo_chunks WHERE upload_id = $1 ORDER BY byte_offset",
        upload.id,
    )
    .fetch_all(executor)
    .await
}

/// Completes the upload. Returns false when it is no longer at `upload.offset`.
pub async fn attach_photo(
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

/// Deletes the upload if it is still at `upload.offset`, and returns the IDs of its objects.
pub async fn delete_upload(
    executor: impl PgExecutor<'_>,
    upload: &Upload,
) -> sqlx::Result<Vec<Uuid>> {
    let object_ids = sqlx::query_scalar!(
        r#"DELETE FROM photos WHERE upload_id = $1 AND received_byte_count = $2
           RETURNING list_object_ids(photos) AS "object_ids!""#,
        upload.id,
        upload.offset,
    )
    .fetch_optional(executor)
    .await?;
    Ok(object_ids.unwrap_or_default())
}
