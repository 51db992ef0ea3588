//! One rider's position with the track so far.

use axum::{Json, extract::State};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    get_server_time,
    position::{LivePosition, fetch_visible_positions},
};
use crate::{
    auth::AuthenticatedUser,
    error::{ApiError, ApiResult},
    extract::{Path, Query},
    state::AppState,
};

/// Bounds the response; about 69 h of fixes.
const MAX_TRACK_POINT_COUNT: i32 = 50_000;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LiveTrackPoint {
    sequence_number: i32,
    /// Time of the fix by the server's clock.
    t: DateTime<Utc>,
    lat: f64,
    lon: f64,
    #[schema(required)]
    alt_m: Option<f32>,
    /// Metres per second.
    #[schema(required)]
    speed_ms: Option<f32>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LiveRiderDetail {
    pub server_time: DateTime<Utc>,
    pub position: LivePosition,
    pub track: Vec<LiveTrackPoint>,
}

/// The part of the track that the client already has.
#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct TrackCursor {
    /// The whole track is returned unless this is the rider's current session.
    session_id: Option<Uuid>,
    /// Only later track points are returned.
    after_sequence_number: Option<i32>,
}

/// Get a rider's position and the track points that the caller lacks.
///
/// Answers 404 when the caller may see no position.
#[utoipa::path(get, path = "/live/{userId}", tag = "live",
    params(("userId" = Uuid, Path), TrackCursor),
    responses((status = OK, description = "The position and the track", body = LiveRiderDetail)))]
pub async fn get_live_rider(
    State(state): State<AppState>,
    viewer: AuthenticatedUser,
    Path(user_id): Path<Uuid>,
    Query(cursor): Query<TrackCursor>,
) -> ApiResult<Json<LiveRiderDetail>> {
    let detail = fetch_rider_detail(&state.pool, viewer.id, user_id, &cursor).await?;
    detail
        .map(Json)
        .ok_or_else(|| ApiError::not_found("live position"))
}

pub async fn fetch_rider_detail(
    pool: &PgPool,
    viewer_id: Uuid,
    user_id: Uuid,
    cursor: &TrackCursor,
) -> sqlx::Result<Option<LiveRiderDetail>> {
    let server_time = get_server_time();
    let Some(position) = fetch_visible_positions(pool, viewer_id, &[user_id], server_time)
        .await?
        .pop()
    else {
        return Ok(None);
    };
    let after_sequence_number = cursor
        .after_sequence_number
        .filter(|_| cursor.session_id == Some(position.session_id))
        .unwrap_or(-1);

    // The session and the upper bound exclude whatever was written after the visibility check.
    let mut track = sqlx::query_as!(
        LiveTrackPoint,
        "SELECT sequence_number, t, lat, lon, alt_m, speed_ms
         FROM live_track_points
         WHERE user_id = $1 AND sequence_number > $3 AND sequence_number <= $4
             AND EXISTS (SELECT FROM live_positions WHERE user_id = $1 AND session_id = $2)
         ORDER BY sequence_number DESC
         LIMIT $5::integer",
        user_id,
        position.session_id,
        after_sequence_number,
        position.sequence_number,
        MAX_TRACK_POINT_COUNT,
    )
    .fetch_all(pool)
    .await?;
    track.reverse();
    Ok(Some(LiveRiderDetail {
        server_time,
        position,
        track,
    }))
}
