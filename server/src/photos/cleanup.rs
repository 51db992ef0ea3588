//! Deletes what interrupted uploads and deleted photos leave behind.

use sqlx::PgExecutor;
use uuid::Uuid;

use crate::state::AppState;

/// Deletes the objects, which must be listed in `orphaned_objects`.
/// After a failure they stay listed, and [`delete_orphaned_objects`] retries.
pub async fn try_delete_objects(state: &AppState, object_ids: &[Uuid]) {
    if let Err(error) = delete_objects(state, object_ids).await {
        tracing::warn!(%error, "object deletion is left to the cleanup job");
    }
}

async fn delete_objects(state: &AppState, object_ids: &[Uuid]) -> anyhow::Result<()> {
    if object_ids.is_empty() {
        return Ok(());
    }
    state.photo_store.delete_objects(object_ids).await?;
    sqlx::query!(
        "DELETE FROM orphaned_objects WHERE object_id = ANY($1)",
        object_ids
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

/// An object listed for less than an hour may belong to a request that is still running.
pub async fn delete_orphaned_objects(state: &AppState) -> anyhow::Result<()> {
    let object_ids = sqlx::query_scalar!(
        "SELECT object_id FROM orphaned_objects WHERE created_at < now() - interval '1 hour'"
    )
    .fetch_all(&state.pool)
    .await?;
    delete_objects(state, &object_ids).await
}

/// Deletes the incomplete uploads that have received no chunk for 24 hours.
pub async fn delete_abandoned_uploads(executor: impl PgExecutor<'_>) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM photos WHERE object_id IS NULL AND updated_at < now() - interval '24 hours'"
    )
    .execute(executor)
    .await?;
    Ok(())
}
