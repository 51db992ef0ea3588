use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::types::{Session, SessionCursor, SessionSummary};
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    sport::Sport,
    statistics::Statistics,
};

/// A checked query of the `SessionRow`s of user `$1`. `$clauses` continues its `WHERE` clause.
macro_rules! select_sessions {
    ($clauses:literal, $($parameter:expr),+ $(,)?) => {
        sqlx::query_as!(
            SessionRow,
            r#"SELECT id, sport AS "sport: _", title, started_at, ended_at, live, point_count,
                   distance_m, moving_time_s, avg_speed_ms, max_speed_ms, max_alt_m, max_climb_ms,
                   ascent_m, descent_m, thumbnail_polyline,
                   (SELECT count(object_id) FROM photos
                    WHERE user_id = $1 AND session_id = sessions.id) AS "photo_count!"
               FROM sessions
               WHERE user_id = $1 "# + $clauses,
            $($parameter),+
        )
    };
}

/// Returns up to `limit` sessions that follow `cursor`, newest first.
pub async fn fetch_sessions(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    cursor: Option<SessionCursor>,
    limit: u16,
) -> sqlx::Result<Vec<Session>> {
    let rows = select_sessions!(
        "AND (started_at, id) < (coalesce($2::timestamptz, 'infinity'), $3)
         ORDER BY started_at DESC, id DESC
         LIMIT $4",
        user_id,
        cursor.map(|cursor| cursor.started_at),
        cursor.map_or(Uuid::max(), |cursor| cursor.id),
        i64::from(limit),
    )
    .fetch_all(executor)
    .await?;
    Ok(rows.into_iter().map(Session::from).collect())
}

pub async fn find_session(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    session_id: Uuid,
) -> sqlx::Result<Option<Session>> {
    let row = select_sessions!("AND id = $2", user_id, session_id)
        .fetch_optional(executor)
        .await?;
    Ok(row.map(Session::from))
}

/// Inserts the session, or replaces the values that an edit changes.
pub async fn save_session(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    session: &Session,
) -> sqlx::Result<()> {
    let (summary, statistics) = (&session.summary, &session.summary.statistics);
    sqlx::query!(
        "INSERT INTO sessions (
             user_id, id, started_at, ended_at, live, thumbnail_polyline, point_count,
             sport, title, distance_m, moving_time_s, avg_speed_ms, max_speed_ms,
             max_alt_m, max_climb_ms, ascent_m, descent_m
         )
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17)
         ON CONFLICT (user_id, id) DO UPDATE SET
             sport = $8, title = $9, distance_m = $10, moving_time_s = $11, avg_speed_ms = $12,
             max_speed_ms = $13, max_alt_m = $14, max_climb_ms = $15, ascent_m = $16,
             descent_m = $17",
        user_id,
        summary.id,
        summary.started_at,
        summary.ended_at,
        session.live,
        session.thumbnail_polyline,
        statistics.point_count,
        summary.sport as Sport,
        summary.title,
        statistics.distance_m,
        statistics.moving_time_s,
        statistics.avg_speed_ms,
        statistics.max_speed_ms,
        statistics.max_alt_m,
        statistics.max_climb_ms,
        statistics.ascent_m,
        statistics.descent_m,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Deletes the session if it exists, and records its ID as deleted either way.
pub async fn delete_session(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    session_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH deletion AS (DELETE FROM sessions WHERE user_id = $1 AND id = $2)
         INSERT INTO deleted_sessions (user_id, session_id) VALUES ($1, $2)
         ON CONFLICT DO NOTHING",
        user_id,
        session_id,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Fails with 410 if the user has deleted `session_id`.
pub async fn reject_deleted_id(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    session_id: Uuid,
) -> ApiResult<()> {
    let is_deleted = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM deleted_sessions WHERE user_id = $1 AND session_id = $2)
               AS "is_deleted!""#,
        user_id,
        session_id,
    )
    .fetch_one(executor)
    .await?;
    if is_deleted {
        return Err(ApiError::new(
            ErrorCode::SessionDeleted,
            "the session was deleted",
        ));
    }
    Ok(())
}

struct SessionRow {
    id: Uuid,
    sport: Sport,
    title: String,
    started_at: DateTime<Utc>,
    ended_at: DateTime<Utc>,
    live: bool,
    point_count: i32,
    distance_m: f64,
    moving_time_s: f64,
    avg_speed_ms: f64,
    max_speed_ms: f64,
    max_alt_m: Option<f64>,
    max_climb_ms: f64,
    ascent_m: f64,
    descent_m: f64,
    thumbnail_polyline: String,
    photo_count: i64,
}

impl From<SessionRow> for Session {
    fn from(row: SessionRow) -> Self {
        let statistics = Statistics {
            point_count: row.point_count,
            distance_m: row.distance_m,
            moving_time_s: row.moving_time_s,
            avg_speed_ms: row.avg_speed_ms,
            max_speed_ms: row.max_speed_ms,
            max_alt_m: row.max_alt_m,
            max_climb_ms: row.max_climb_ms,
            ascent_m: row.ascent_m,
            descent_m: row.descent_m,
        };
        let summary = SessionSummary {
            id: row.id,
            sport: row.sport,
            title: row.title,
            started_at: row.started_at,
            ended_at: row.ended_at,
            duration_s: (row.ended_at - row.started_at).num_seconds(),
            statistics,
        };
        Self {
            summary,
            live: row.live,
            thumbnail_polyline: row.thumbnail_polyline,
            photo_count: row.photo_count,
        }
    }
}
