//! Starting, resuming, replacing and ending live sessions.
//!
//! Every function runs in a transaction that holds the user's row lock, which orders the
//! transitions of one user across requests and replicas.

use sqlx::PgConnection;
use uuid::Uuid;

use super::{position::RiderStatus, update::PositionUpdate, writer};
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    sport::Sport,
};

/// Ending a session at this number keeps it from going live again.
pub const FINAL_SEQUENCE_NUMBER: i32 = i32::MAX;

/// Handles an update that the batch writer skipped, such as the first of a session.
pub async fn start_or_resume_session(
    connection: &mut PgConnection,
    update: &PositionUpdate,
) -> ApiResult<()> {
    let session = sqlx::query!(
        "INSERT INTO live_sessions (user_id, session_id) VALUES ($1, $2)
         ON CONFLICT (user_id, session_id) DO UPDATE SET updated_at = now()
         RETURNING arrival_order, is_replaced, ended_sequence_number",
        update.user_id,
        update.values.session_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    if update.values.sequence_number <= session.ended_sequence_number {
        return Ok(());
    }
    if session.is_replaced {
        let message = "a session that started later is live for this account";
        return Err(ApiError::new(ErrorCode::LiveSessionReplaced, message));
    }

    sqlx::query!(
        "WITH replaced_sessions AS (
             UPDATE live_sessions SET is_replaced = true, updated_at = now()
             WHERE user_id = $1 AND arrival_order < $3 AND NOT is_replaced
         ), replaced_position AS (
             DELETE FROM live_positions WHERE user_id = $1 AND session_id <> $2
         )
         UPDATE live_sessions SET token_id = $4, ended_at = NULL
         WHERE user_id = $1 AND session_id = $2",
        update.user_id,
        update.values.session_id,
        session.arrival_order,
        update.token_id,
    )
    .execute(&mut *connection)
    .await?;
    upsert_position(connection, update).await?;
    writer::write_positions(connection, &[update]).await?;
    Ok(())
}

/// Creates or locks the row that `write_positions` completes.
async fn upsert_position(
    connection: &mut PgConnection,
    update: &PositionUpdate,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO live_positions (user_id, session_id, sport, started_at, updated_at, lat, lon)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (user_id) DO UPDATE SET is_ended = false",
        update.user_id,
        update.values.session_id,
        update.values.sport as Sport,
        update.values.started_at,
        update.updated_at,
        update.values.lat,
        update.values.lon,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Does nothing if a position after `sequence_number` has arrived, as Live is then on again.
pub async fn end_session(
    connection: &mut PgConnection,
    user_id: Uuid,
    session_id: Uuid,
    sequence_number: i32,
) -> sqlx::Result<()> {
    let latest_sequence_number = sqlx::query_scalar!(
        "UPDATE live_positions SET is_ended = is_ended OR sequence_number <= $3
         WHERE user_id = $1 AND session_id = $2
         RETURNING sequence_number",
        user_id,
        session_id,
        sequence_number,
    )
    .fetch_optional(&mut *connection)
    .await?;
    if latest_sequence_number.is_some_and(|latest| latest > sequence_number) {
        return Ok(());
    }

    // `ended_at` makes the follow link report `finished`. With a stored position it is set only
    // when that is deleted, so a rider who still needs help is never reported as finished.
    sqlx::query!(
        "INSERT INTO live_sessions AS stored (user_id, session_id, ended_sequence_number, ended_at)
         VALUES ($1, $2, $3, CASE WHEN $4 THEN now() END)
         ON CONFLICT (user_id, session_id) DO UPDATE SET
             ended_sequence_number = greatest(stored.ended_sequence_number, $3),
             ended_at = coalesce(stored.ended_at, excluded.ended_at),
             updated_at = now()",
        user_id,
        session_id,
        sequence_number,
        latest_sequence_number.is_none(),
    )
    .execute(&mut *connection)
    .await?;
    delete_position_if_ended_and_ok(connection, user_id).await
}

/// Permanently ends the sessions that `token_id` started, or all of the user's if it is `None`.
pub async fn end_sessions_of_token(
    connection: &mut PgConnection,
    user_id: Uuid,
    token_id: Option<Uuid>,
) -> sqlx::Result<()> {
    let session_ids = sqlx::query_scalar!(
        "SELECT session_id FROM live_sessions
         WHERE user_id = $1 AND NOT is_replaced AND ($2::uuid IS NULL OR token_id = $2)",
        user_id,
        token_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    for session_id in session_ids {
        end_session(connection, user_id, session_id, FINAL_SEQUENCE_NUMBER).await?;
    }
    Ok(())
}

pub async fn update_rider_status(
    connection: &mut PgConnection,
    user_id: Uuid,
    session_id: Uuid,
    rider_status: RiderStatus,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "UPDATE live_positions SET rider_status = $3 WHERE user_id = $1 AND session_id = $2",
        user_id,
        session_id,
        rider_status as RiderStatus,
    )
    .execute(&mut *connection)
    .await?;
    if result.rows_affected() == 0 {
        return Err(ApiError::new(
            ErrorCode::NotLive,
            "the session has no stored position",
        ));
    }
    Ok(delete_position_if_ended_and_ok(connection, user_id).await?)
}

/// The position of a rider who needs a pickup or help outlives the end of live.
async fn delete_position_if_ended_and_ok(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH deleted AS (
             DELETE FROM live_positions WHERE user_id = $1 AND is_ended AND rider_status = 'ok'
             RETURNING session_id
         )
         UPDATE live_sessions SET ended_at = now(), updated_at = now()
         WHERE user_id = $1 AND session_id IN (SELECT session_id FROM deleted)",
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
