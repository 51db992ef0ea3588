//! What the follow link shows, without an account.

use axum::{Json, extract::State};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use subtle::ConstantTimeEq;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    MAX_ONLINE_AGE, MAX_RETAINED_AGE, get_server_time,
    position::LivePosition,
    rider::{LiveRiderDetail, LiveTrackPoint, TrackCursor, fetch_rider_detail},
};
use crate::{
    error::{ApiError, ApiResult},
    extract::{Path, Query},
    rate_limit::PublicRateLimit,
    state::AppState,
};

/// `live` and `no_signal` come with a position. `no_signal` also covers a rider who ended live
/// while needing a pickup or help.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum LiveState {
    NotLive,
    Live,
    NoSignal,
    Finished,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PublicLiveRider {
    server_time: DateTime<Utc>,
    display_name: String,
    live_state: LiveState,
    #[schema(required)]
    position: Option<LivePosition>,
    track: Vec<LiveTrackPoint>,
    /// Null unless `liveState` is `finished`.
    #[schema(required)]
    finished_at: Option<DateTime<Utc>>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct FollowKeyQuery {
    /// The fragment of the follow link.
    follow_key: Option<String>,
}

/// Get a rider's state, position and track through their follow link.
///
/// Answers the same 404 for an unknown user, a wrong or missing key, and `publicFollow` off.
#[utoipa::path(get, path = "/public/live/{userId}", tag = "public", security(()),
    params(("userId" = Uuid, Path), FollowKeyQuery, TrackCursor),
    responses((status = OK, description = "The rider's state", body = PublicLiveRider)))]
pub async fn get_public_live_rider(
    State(state): State<AppState>,
    _: PublicRateLimit,
    Path(user_id): Path<Uuid>,
    Query(query): Query<FollowKeyQuery>,
    Query(cursor): Query<TrackCursor>,
) -> ApiResult<Json<PublicLiveRider>> {
    let display_name =
        authorize_follow_link(&state.pool, user_id, &query.follow_key.unwrap_or_default()).await?;

    // The link shows what the rider sees of themselves.
    let rider = match fetch_rider_detail(&state.pool, user_id, user_id, &cursor).await? {
        Some(LiveRiderDetail {
            server_time,
            position,
            track,
        }) => {
            let is_online = position.is_online(server_time - MAX_ONLINE_AGE);
            PublicLiveRider {
                server_time,
                display_name,
                live_state: if is_online {
                    LiveState::Live
                } else {
                    LiveState::NoSignal
                },
                position: Some(position),
                track,
                finished_at: None,
            }
        }
        None => {
            let server_time = get_server_time();
            let finished_at = fetch_latest_end_time(&state.pool, user_id)
                .await?
                .filter(|&ended_at| server_time - ended_at < MAX_RETAINED_AGE);
            PublicLiveRider {
                server_time,
                display_name,
                live_state: finished_at.map_or(LiveState::NotLive, |_| LiveState::Finished),
                position: None,
                track: Vec::new(),
                finished_at,
            }
        }
    };
    Ok(Json(rider))
}

/// Returns the rider's display name if `follow_key` is their current key.
async fn authorize_follow_link(
    pool: &PgPool,
    user_id: Uuid,
    follow_key: &str,
) -> ApiResult<String> {
    sqlx::query!(
        r#"SELECT display_name, follow_key AS "follow_key!" FROM users
           WHERE id = $1 AND follow_key IS NOT NULL AND suspended_at IS NULL"#,
        user_id,
    )
    .fetch_optional(pool)
    .await?
    .filter(|user| {
        user.follow_key
            .as_bytes()
            .ct_eq(follow_key.as_bytes())
            .into()
    })
    .map(|user| user.display_name)
    .ok_or_else(|| ApiError::not_found("follow link"))
}

async fn fetch_latest_end_time(
    pool: &PgPool,
    user_id: Uuid,
) -> sqlx::Result<Option<DateTime<Utc>>> {
    sqlx::query_scalar!(
        "SELECT max(ended_at) FROM live_sessions WHERE user_id = $1 AND NOT is_replaced",
        user_id,
    )
    .fetch_one(pool)
    .await
}
