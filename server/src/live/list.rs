//! `GET /live`: followed riders are read from PostgreSQL, and strangers from the snapshot.

use std::cmp::Ordering;

use axum::{Json, extract::State};
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    MAX_ONLINE_AGE, get_server_time,
    list_query::{Candidate, LiveListQuery, LiveScope},
    position::{LivePosition, fetch_visible_positions},
    snapshot::Snapshot,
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
/// The last known positions of friends are sorted after the live riders. With 500 or more public
/// riders, the positions of those whom the caller does not follow can lag by 2 s.
#[utoipa::path(get, path = "/live", tag = "live", params(LiveListQuery),
    responses((status = OK, description = "The matching riders", body = LiveRiderList)))]
pub async fn list_live_riders(
    State(state): State<AppState>,
    viewer: AuthenticatedUser,
    Query(query): Query<LiveListQuery>,
) -> ApiResult<Json<LiveRiderList>> {
    query.validate()?;
    let snapshot = match query.scope {
        Some(LiveScope::Following) => None,
        _ => Some(state.live_snapshot.get_snapshot(&state.pool).await?),
    };
    let view = fetch_view(&state.pool, viewer.id, snapshot.as_deref()).await?;
    let server_time = get_server_time();
    let followed: Vec<Candidate> =
        fetch_visible_positions(&state.pool, viewer.id, &view.followed_ids, server_time)
            .await?
            .into_iter()
            .map(Candidate::from)
            .collect();

    let online_after = server_time - MAX_ONLINE_AGE;
    let create_rank = |candidate, is_followed| {
        Rank::new(
            candidate,
            query.compute_sort_value(candidate, is_followed, online_after),
        )
    };
    let followed_ranks = followed
        .iter()
        .filter(|candidate| query.is_in_area(&candidate.position))
        .map(|candidate| create_rank(candidate, true));
    let stranger_ranks = snapshot
        .iter()
        .flat_map(|snapshot| &snapshot.candidates)
        .filter(|candidate| query.is_in_area(&candidate.position))
        .filter(|candidate| view.is_visible_stranger(&candidate.position))
        .map(|candidate| create_rank(candidate, false));
    let ranks: Vec<_> = followed_ranks.chain(stranger_ranks).collect();
    Ok(Json(LiveRiderList {
        server_time,
        total_count: ranks.len(),
        riders: select_best_positions(ranks, query.get_limit()),
    }))
}

/// What sets one viewer's list apart from the snapshot. Each list is sorted.
struct View {
    /// Includes the viewer.
    followed_ids: Vec<Uuid>,
    hidden_ids: Vec<Uuid>,
    withdrawn_position_ids: Vec<i64>,
}

impl View {
    fn is_visible_stranger(&self, position: &LivePosition) -> bool {
        // Integers order like the UUIDs, and compare faster.
        let has_rider = |user_ids: &[Uuid]| {
            user_ids
                .binary_search_by_key(&position.user_id.as_u128(), Uuid::as_u128)
                .is_ok()
        };
        let is_withdrawn = self
            .withdrawn_position_ids
            .binary_search(&position.id)
            .is_ok();
        !is_withdrawn && !has_rider(&self.followed_ids) && !has_rider(&self.hidden_ids)
    }
}

async fn fetch_view(
    pool: &PgPool,
    viewer_id: Uuid,
    snapshot: Option<&Snapshot>,
) -> sqlx::Result<View> {
    sqlx::query_as!(
        View,
        r#"SELECT
               ARRAY(SELECT followee_id FROM follows WHERE follower_id = $1 UNION SELECT $1 ORDER BY 1)
                   AS "followed_ids!",
               ARRAY(SELECT user_id FROM hidden_users WHERE viewer_id = $1 ORDER BY 1)
                   AS "hidden_ids!",
               ARRAY(
                   SELECT position_id FROM live_withdrawals
                   WHERE NOT pg_visible_in_snapshot(transaction_id, (SELECT $2::text::pg_snapshot))
                   ORDER BY 1
               ) AS "withdrawn_position_ids!""#,
        viewer_id,
        snapshot.map(|snapshot| snapshot.committed_transactions.as_str()),
    )
    .fetch_one(pool)
    .await
}

struct Rank<'a> {
    is_live: bool,
    sort_value: f64,
    position: &'a LivePosition,
}

impl<'a> Rank<'a> {
    fn new(candidate: &'a Candidate, sort_value: f64) -> Self {
        Self {
            is_live: candidate.position.is_live,
            sort_value,
            position: &candidate.position,
        }
    }
}

/// The user ID breaks ties, so that the same riders are within the limit in consecutive polls.
fn compare_ranks(left: &Rank, right: &Rank) -> Ordering {
    (right.is_live.cmp(&left.is_live))
        .then(right.sort_value.total_cmp(&left.sort_value))
        .then_with(|| left.position.user_id.cmp(&right.position.user_id))
}

fn select_best_positions(mut ranks: Vec<Rank>, limit: usize) -> Vec<LivePosition> {
    if ranks.len() > limit {
        ranks.select_nth_unstable_by(limit, compare_ranks);
        ranks.truncate(limit);
    }
    ranks.sort_unstable_by(compare_ranks);
    ranks.iter().map(|rank| rank.position.clone()).collect()
}
