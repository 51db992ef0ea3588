use axum::{Json, extract::State, http::StatusCode};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::delete_follows_between;
use crate::{
    auth::AuthenticatedUser,
    error::{ApiError, ApiResult},
    extract::Path,
    state::AppState,
    users::{UserSummary, begin_with_caller_and_user_locks, fetch_user_summaries},
    validation::ensure_other_user,
};

/// Each list is ordered by name. A friend is in both.
#[derive(Serialize, ToSchema)]
pub struct FollowList {
    following: Vec<UserSummary>,
    followers: Vec<UserSummary>,
}

/// List the users whom the caller follows, and the caller's followers.
#[utoipa::path(get, path = "/follows", tag = "follows",
    responses((status = OK, description = "Both lists", body = FollowList)))]
pub async fn list_follows(
    State(state): State<AppState>,
    caller: AuthenticatedUser,
) -> ApiResult<Json<FollowList>> {
    let user_ids = sqlx::query_scalar!(
        r#"SELECT followee_id AS "id!" FROM follows WHERE follower_id = $1
           UNION
           SELECT follower_id FROM follows WHERE followee_id = $1"#,
        caller.id,
    )
    .fetch_all(&state.pool)
    .await?;
    let users = fetch_user_summaries(&state.pool, caller.id, &user_ids).await?;
    Ok(Json(FollowList {
        following: users
            .iter()
            .filter(|user| user.is_following)
            .cloned()
            .collect(),
        followers: users.into_iter().filter(|user| user.is_follower).collect(),
    }))
}

/// Follow a user.
///
/// Answers the same 404 for an unknown user and for a block in either direction.
#[utoipa::path(put, path = "/follows/{userId}", tag = "follows", params(("userId" = Uuid, Path)),
    responses((status = NO_CONTENT, description = "The caller follows the user")))]
pub async fn follow_user(
    State(state): State<AppState>,
    caller: AuthenticatedUser,
    Path(user_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    ensure_other_user(caller.id, user_id)?;
    // The locks keep a concurrent block from missing this follow.
    let mut transaction = begin_with_caller_and_user_locks(&state.pool, caller.id, user_id).await?;
    sqlx::query!(
        "SELECT id FROM users
         WHERE id = $2 AND suspended_at IS NULL
             AND NOT EXISTS (SELECT FROM hidden_users WHERE viewer_id = $1 AND user_id = $2)",
        caller.id,
        user_id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("user"))?;
    sqlx::query!(
        "INSERT INTO follows (follower_id, followee_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        caller.id,
        user_id,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Stop following a user.
#[utoipa::path(delete, path = "/follows/{userId}", tag = "follows", params(("userId" = Uuid, Path)),
    responses((status = NO_CONTENT, description = "The caller does not follow the user")))]
pub async fn unfollow_user(
    State(state): State<AppState>,
    caller: AuthenticatedUser,
    Path(user_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    ensure_other_user(caller.id, user_id)?;
    sqlx::query!(
        "DELETE FROM follows WHERE follower_id = $1 AND followee_id = $2",
        caller.id,
        user_id
    )
    .execute(&state.pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Remove a follower.
///
/// Removes the follows in both directions, so that following again does not restore a friendship.
#[utoipa::path(delete, path = "/followers/{userId}", tag = "follows", params(("userId" = Uuid, Path)),
    responses((status = NO_CONTENT, description = "Neither user follows the other")))]
pub async fn remove_follower(
    State(state): State<AppState>,
    caller: AuthenticatedUser,
    Path(user_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    ensure_other_user(caller.id, user_id)?;
    delete_follows_between(&state.pool, caller.id, user_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
