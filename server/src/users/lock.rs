use sqlx::{PgPool, PgTransaction};
use uuid::Uuid;

/// Begins a transaction that holds the row locks of the users, taken in ID order to rule out
/// deadlocks. It serializes changes that span several rows of a user.
pub async fn begin_with_user_locks(
    pool: &PgPool,
    user_ids: &[Uuid],
) -> sqlx::Result<PgTransaction<'static>> {
    let mut transaction = pool.begin().await?;
    sqlx::query!(
        "SELECT id FROM users WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE",
        user_ids
    )
    .fetch_all(&mut *transaction)
    .await?;
    Ok(transaction)
}
