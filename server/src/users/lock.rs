use sqlx::{PgConnection, PgPool, PgTransaction};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

/// Begins a transaction that holds the row locks of the users. It serializes changes that span
/// several rows of a user, across replicas too.
pub async fn begin_with_user_locks(
    pool: &PgPool,
    user_ids: &[Uuid],
) -> sqlx::Result<PgTransaction<'static>> {
    let mut transaction = pool.begin().await?;
    lock_users(&mut transaction, user_ids).await?;
    Ok(transaction)
}

/// Like [`begin_with_user_locks`] for the caller alone.
/// Fails with 401 if the account was deleted during the request.
pub async fn begin_with_caller_lock(
    pool: &PgPool,
    user_id: Uuid,
) -> ApiResult<PgTransaction<'static>> {
    begin_with_caller_and_user_locks(pool, user_id, user_id).await
}

/// Like [`begin_with_caller_lock`], and also locks `user_id` if that user exists.
pub async fn begin_with_caller_and_user_locks(
    pool: &PgPool,
    caller_id: Uuid,
    user_id: Uuid,
) -> ApiResult<PgTransaction<'static>> {
    let mut transaction = pool.begin().await?;
    let locked_ids = lock_users(&mut transaction, &[caller_id, user_id]).await?;
    if !locked_ids.contains(&caller_id) {
        return Err(ApiError::invalid_token());
    }
    Ok(transaction)
}

/// Takes the locks in ID order to rule out deadlocks. Returns the IDs that exist.
async fn lock_users(connection: &mut PgConnection, user_ids: &[Uuid]) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM users WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE",
        user_ids
    )
    .fetch_all(connection)
    .await
}
