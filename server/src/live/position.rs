//! Stored positions, and the queries that decide who sees them.

use chrono::{DateTime, Utc};
use futures_util::Stream;
use serde::{Deserialize, Serialize};
use sqlx::{PgExecutor, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{MAX_LIVE_AGE, MAX_RETAINED_AGE};
use crate::sport::Sport;

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "rider_status", rename_all = "snake_case")]
pub enum RiderStatus {
    Ok,
    NeedsPickup,
    NeedsHelp,
}

/// Names ending in `Ms` are in metres per second. Unknown values are null.
#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LivePosition {
    /// What a row of `live_withdrawals` refers to.
    #[serde(skip)]
    pub id: i64,
    pub user_id: Uuid,
    pub display_name: String,
    pub sport: Sport,
    pub session_id: Uuid,
    pub sequence_number: i32,
    /// By the phone's clock.
    pub started_at: DateTime<Utc>,
    /// Time of the fix by the server's clock. Its age is `serverTime` minus this.
    pub updated_at: DateTime<Utc>,
    pub lat: f64,
    pub lon: f64,
    #[schema(required)]
    pub accuracy_m: Option<f64>,
    #[schema(required)]
    pub alt_m: Option<f64>,
    #[schema(required)]
    pub speed_ms: Option<f64>,
    #[schema(required)]
    pub climb_ms: Option<f64>,
    pub avg_speed_ms: f64,
    pub distance_m: f64,
    pub ascent_m: f64,
    pub descent_m: f64,
    pub max_speed_ms: f64,
    #[schema(required)]
    pub max_alt_m: Option<f64>,
    pub max_climb_ms: f64,
    /// Null except for the rider, their friends and the follow link.
    #[schema(required)]
    pub battery_pct: Option<i16>,
    /// Null except for the rider, their friends and the follow link.
    #[schema(required)]
    pub rider_status: Option<RiderStatus>,
    /// Live ended while the rider needed a pickup or help. Only friends and the follow link get
    /// such a position.
    pub is_ended: bool,
    /// False for a last known position: live has ended, or the fix is older than `MAX_LIVE_AGE`.
    #[serde(skip)]
    pub is_live: bool,
}

impl LivePosition {
    /// `online_after` is the server's time minus `MAX_ONLINE_AGE`.
    pub fn is_online(&self, online_after: DateTime<Utc>) -> bool {
        !self.is_ended && self.updated_at >= online_after
    }
}

/// Returns the positions of those `user_ids` that the viewer may see, in no particular order.
/// A viewer counts as their own friend.
pub async fn fetch_visible_positions(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    user_ids: &[Uuid],
    server_time: DateTime<Utc>,
) -> sqlx::Result<Vec<LivePosition>> {
    sqlx::query_as!(
        LivePosition,
        r#"WITH friends (id) AS MATERIALIZED (
               SELECT $1::uuid
               UNION
               (SELECT followee_id FROM follows WHERE follower_id = $1
                INTERSECT
                SELECT follower_id FROM follows WHERE followee_id = $1)
           )
           SELECT live_positions.id, user_id, display_name, sport AS "sport: _", session_id,
               sequence_number, started_at, updated_at, lat, lon, accuracy_m, alt_m, speed_ms,
               climb_ms, avg_speed_ms, distance_m, ascent_m, descent_m, max_speed_ms, max_alt_m,
               max_climb_ms,
               CASE WHEN is_friend THEN battery_pct END AS battery_pct,
               CASE WHEN is_friend THEN rider_status END AS "rider_status: _",
               is_ended, is_live AS "is_live!"
           FROM live_positions
           JOIN users ON users.id = user_id
           CROSS JOIN LATERAL (
               SELECT user_id IN (SELECT id FROM friends) AS is_friend,
                   NOT is_ended AND updated_at > $3 AS is_live
           ) AS flags
           WHERE user_id = ANY($2)
               AND updated_at > $4
               AND suspended_at IS NULL
               AND user_id NOT IN (SELECT user_id FROM hidden_users WHERE viewer_id = $1)
               AND (is_friend OR (is_live AND live_visibility = 'everyone'))"#,
        viewer_id,
        user_ids,
        server_time - MAX_LIVE_AGE,
        server_time - MAX_RETAINED_AGE,
    )
    .fetch_all(executor)
    .await
}

/// The positions that any account may see, as a stranger sees them. Does not apply blocks.
/// A change that removes a position from this result must insert into `live_withdrawals`.
pub fn stream_public_positions(
    pool: &PgPool,
    server_time: DateTime<Utc>,
) -> impl Stream<Item = sqlx::Result<LivePosition>> {
    sqlx::query_as!(
        LivePosition,
        r#"SELECT live_positions.id, user_id, display_name, sport AS "sport: _", session_id,
               sequence_number, started_at, updated_at, lat, lon, accuracy_m, alt_m, speed_ms,
               climb_ms, avg_speed_ms, distance_m, ascent_m, descent_m, max_speed_ms, max_alt_m,
               max_climb_ms,
               NULL::smallint AS battery_pct,
               NULL::rider_status AS "rider_status: _",
               is_ended, true AS "is_live!"
           FROM live_positions
           JOIN users ON users.id = user_id
           WHERE NOT is_ended AND updated_at > $1
               AND suspended_at IS NULL
               AND live_visibility = 'everyone'"#,
        server_time - MAX_LIVE_AGE,
    )
    .fetch(pool)
}
