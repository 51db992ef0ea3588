use axum::{Json, extract::State};
use serde::Deserialize;
use utoipa::IntoParams;

use super::{UserSummary, fetch_user_summaries};
use crate::{
    auth::AuthenticatedUser, error::ApiResult, extract::Query, state::AppState,
    validation::validate_text,
};

const MAX_QUERY_LENGTH: usize = 100;
const MAX_RESULT_COUNT: i64 = 50;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SearchUsersQuery {
    /// Any part of a display name. Letter case and accents are ignored.
    #[param(max_length = 100)]
    query: String,
}

/// Find other users by name.
///
/// Returns the 50 shortest matching names, in alphabetical order. A blank query matches nobody.
#[utoipa::path(get, path = "/users", tag = "users", params(SearchUsersQuery),
    responses((status = OK, description = "The matching users", body = Vec<UserSummary>)))]
pub async fn search_users(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Query(search): Query<SearchUsersQuery>,
) -> ApiResult<Json<Vec<UserSummary>>> {
    let text = validate_text("query", &search.query, 0..=MAX_QUERY_LENGTH)?;
    if text.is_empty() {
        return Ok(Json(Vec::new()));
    }
    // As a subquery, the pattern is built once instead of once per row.
    let user_ids = sqlx::query_scalar!(
        r"SELECT id FROM users
          WHERE normalized_name LIKE (
                  SELECT '%' || regexp_replace(normalize_name($2), '[%_\\]', '\\\&', 'g') || '%'
              )
              AND id <> $1
              AND suspended_at IS NULL
              AND id NOT IN (SELECT user_id FROM hidden_users WHERE viewer_id = $1)
          ORDER BY length(normalized_name), normalized_name, id
          LIMIT $3",
        user.id,
        text,
        MAX_RESULT_COUNT,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(
        fetch_user_summaries(&state.pool, user.id, &user_ids).await?,
    ))
}
