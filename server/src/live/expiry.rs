use sqlx::PgPool;

use super::{MAX_RETAINED_AGE, get_server_time};

/// Deletes the positions, tracks and tombstones that nobody may see any more.
/// Reads filter on age, so visibility does not depend on this job.
pub async fn delete_expired_live_data(pool: &PgPool) -> sqlx::Result<()> {
    let expired_before = get_server_time() - MAX_RETAINED_AGE;
    sqlx::query!(
        "DELETE FROM live_positions WHERE user_id IN (
             SELECT user_id FROM live_positions WHERE updated_at <= $1 FOR UPDATE SKIP LOCKED
         )",
        expired_before,
    )
    .execute(pool)
    .await?;

    // A replaced session that never ended is kept while there is a position it could overwrite.
    sqlx::query!(
        "DELETE FROM live_sessions WHERE (user_id, session_id) IN (
             SELECT user_id, session_id FROM live_sessions AS session
             WHERE updated_at <= $1 AND NOT EXISTS (
                 SELECT FROM live_positions AS stored
                 WHERE stored.user_id = session.user_id
                     AND (stored.session_id = session.session_id OR session.ended_at IS NULL)
             )
             FOR UPDATE SKIP LOCKED
         )",
        expired_before,
    )
    .execute(pool)
    .await?;

    // Far longer than any snapshot or request lasts.
    sqlx::query!("DELETE FROM live_withdrawals WHERE created_at < now() - interval '2 minutes'")
        .execute(pool)
        .await?;
    Ok(())
}
