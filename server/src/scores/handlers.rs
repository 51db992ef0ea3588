use axum::{Json, extract::State};
use chrono::{TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    Discipline,
    ranking::{self, HighScoreEntry, ScoreFilter},
};
use crate::{
    auth::AuthenticatedUser, error::ApiResult, extract::Query, sport::Sport, state::AppState,
};

const ENTRY_COUNT: i64 = 100;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_scores))
}

/// The last 24 hours, 30 days or 365 days.
#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ScorePeriod {
    Day,
    Month,
    Year,
}

impl ScorePeriod {
    fn to_duration(self) -> TimeDelta {
        TimeDelta::days(match self {
            Self::Day => 1,
            Self::Month => 30,
            Self::Year => 365,
        })
    }
}

/// `following` is the caller and the users whom the caller follows.
#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ScoreScope {
    Following,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct ListScoresQuery {
    discipline: Discipline,
    /// All sports when absent.
    sport: Option<Sport>,
    /// All time when absent.
    period: Option<ScorePeriod>,
    /// All users when absent.
    scope: Option<ScoreScope>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ScoreList {
    entries: Vec<HighScoreEntry>,
    /// The caller's best entry under the same filters.
    #[schema(required)]
    own_best: Option<HighScoreEntry>,
}

/// List the top 100 sessions of a discipline, and the caller's best.
///
/// Suspended users, and users hidden from the caller by a block, take no rank.
#[utoipa::path(get, path = "/scores", tag = "scores", params(ListScoresQuery),
    responses((status = OK, description = "The ranking", body = ScoreList)))]
async fn list_scores(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Query(query): Query<ListScoresQuery>,
) -> ApiResult<Json<ScoreList>> {
    let mut transaction = ranking::begin_ranking_transaction(&state.pool).await?;
    let filter = build_filter(&mut transaction, &query, user.id).await?;
    let entries = ranking::fetch_top_entries(&mut transaction, &filter, ENTRY_COUNT).await?;
    let own_best = match entries.iter().find(|entry| entry.user_id == user.id) {
        Some(entry) => Some(entry.clone()),
        None => ranking::find_best_entry(&mut transaction, &filter, user.id).await?,
    };
    transaction.commit().await?;
    Ok(Json(ScoreList { entries, own_best }))
}

async fn build_filter(
    connection: &mut PgConnection,
    query: &ListScoresQuery,
    viewer_id: Uuid,
) -> sqlx::Result<ScoreFilter> {
    let user_ids = match query.scope {
        Some(ScoreScope::Following) => {
            let mut user_ids = sqlx::query_scalar!(
                "SELECT followee_id FROM follows WHERE follower_id = $1",
                viewer_id
            )
            .fetch_all(&mut *connection)
            .await?;
            user_ids.push(viewer_id);
            Some(user_ids)
        }
        None => None,
    };
    Ok(ScoreFilter {
        discipline: query.discipline,
        sport: query.sport,
        achieved_after: query.period.map(|period| Utc::now() - period.to_duration()),
        user_ids,
        excluded_user_ids: ranking::fetch_excluded_user_ids(connection, viewer_id).await?,
    })
}
