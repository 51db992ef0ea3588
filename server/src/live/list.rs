//! `GET /live`: the snapshot selects candidates, then PostgreSQL returns what the viewer may see.

use std::cmp::Ordering;

use axum::{Json, extract::State};
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    get_server_time,
    list_query::{LiveListQuery, LiveScope},
    position::{LivePosition, fetch_visible_positions},
    snapshot::RiderMetrics,
};
use crate::{auth::AuthenticatedUser, error::ApiResult, extract::Query, state::AppState};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LiveRiderList {
    server_time: DateTime<Utc>,
    /// Number of matching riders before `limit` is applied.
    total_count: usize,
    riders: Vec<LivePosition>,
}

/// List the positions that the caller may see, their own included.
///
/// The last known positions of friends are sorted after the live riders.
#[utoipa::path(get, path = "/live", tag = "live", params(LiveListQuery),
    responses((status = OK, description = "The matching riders", body = LiveRiderList)))]
pub async fn list_live_riders(
    State(state): State<AppState>,
    viewer: AuthenticatedUser,
    Query(query): Query<LiveListQuery>,
) -> ApiResult<Json<LiveRiderList>> {
    query.validate()?;
    let relations = fetch_relations(&state.pool, viewer.id).await?;
    let mut user_ids = relations.followed_ids.clone();
    let mut omitted_count = 0;
    if query.scope != Some(LiveScope::Following) {
        let public_riders = state.live_snapshot.get_public_riders(&state.pool).await?;
        let mut strangers = rank_strangers(&public_riders, &relations, &query);
        omitted_count = keep_best_ranks(&mut strangers, query.get_limit());
        user_ids.extend(strangers.iter().map(|rank| rank.user_id));
    }

    let server_time = get_server_time();
    let positions = fetch_visible_positions(&state.pool, viewer.id, &user_ids, server_time).await?;
    let mut riders = filter_and_sort_positions(positions, &relations, &query);
    let total_count = riders.len() + omitted_count;
    riders.truncate(query.get_limit());
    Ok(Json(LiveRiderList {
        server_time,
        total_count,
        riders,
    }))
}

/// Both lists are sorted.
struct Relations {
    /// Includes the viewer. These riders bypass the snapshot, which has no friends-only position.
    followed_ids: Vec<Uuid>,
    hidden_ids: Vec<Uuid>,
}

impl Relations {
    fn is_followed(&self, user_id: Uuid) -> bool {
        self.followed_ids.binary_search(&user_id).is_ok()
    }

    fn is_hidden(&self, user_id: Uuid) -> bool {
        self.hidden_ids.binary_search(&user_id).is_ok()
    }
}

async fn fetch_relations(pool: &PgPool, viewer_id: Uuid) -> sqlx::Result<Relations> {
    sqlx::query_as!(
        Relations,
        r#"SELECT
               ARRAY(SELECT followee_id FROM follows WHERE follower_id = $1 UNION SELECT $1 ORDER BY 1)
                   AS "followed_ids!",
               ARRAY(SELECT user_id FROM hidden_users WHERE viewer_id = $1 ORDER BY 1)
                   AS "hidden_ids!""#,
        viewer_id,
    )
    .fetch_one(pool)
    .await
}

struct Rank {
    is_live: bool,
    sort_value: f64,
    user_id: Uuid,
}

/// The user ID breaks ties, so that the same riders are within the limit in consecutive polls.
fn compare_ranks(left: &Rank, right: &Rank) -> Ordering {
    (right.is_live.cmp(&left.is_live))
        .then(right.sort_value.total_cmp(&left.sort_value))
        .then_with(|| left.user_id.cmp(&right.user_id))
}

fn rank_strangers(
    riders: &[RiderMetrics],
    relations: &Relations,
    query: &LiveListQuery,
) -> Vec<Rank> {
    riders
        .iter()
        .filter(|rider| query.is_in_area(rider))
        .filter(|rider| {
            !relations.is_followed(rider.user_id) && !relations.is_hidden(rider.user_id)
        })
        .map(|rider| Rank {
            is_live: true,
            sort_value: query.compute_sort_value(rider, false),
            user_id: rider.user_id,
        })
        .collect()
}

/// Returns the number of ranks that it removed.
fn keep_best_ranks(ranks: &mut Vec<Rank>, limit: usize) -> usize {
    let removed_count = ranks.len().saturating_sub(limit);
    if removed_count > 0 {
        ranks.select_nth_unstable_by(limit, compare_ranks);
        ranks.truncate(limit);
    }
    removed_count
}

fn filter_and_sort_positions(
    positions: Vec<LivePosition>,
    relations: &Relations,
    query: &LiveListQuery,
) -> Vec<LivePosition> {
    let mut ranked_positions: Vec<_> = positions
        .into_iter()
        .filter(|position| query.is_in_area(&position.into()))
        .map(|position| {
            let is_followed = relations.is_followed(position.user_id);
            let sort_value = query.compute_sort_value(&(&position).into(), is_followed);
            (
                Rank {
                    is_live: position.is_live,
                    sort_value,
                    user_id: position.user_id,
                },
                position,
            )
        })
        .collect();
    ranked_positions.sort_unstable_by(|(left, _), (right, _)| compare_ranks(left, right));
    ranked_positions
        .into_iter()
        .map(|(_, position)| position)
        .collect()
}
