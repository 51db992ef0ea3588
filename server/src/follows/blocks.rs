use axum::{Json, extract::State, http::StatusCode};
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

/// List the users whom the caller has blocked.
#[utoipa::path(get, path = "/blocks", tag = "follows",
    responses((status = OK, description = "The users, ordered by name", body = [UserSummary])))]
pub async fn list_blocks(
    State(state): State<AppState>,
    caller: AuthenticatedUser,
) -> ApiResult<Json<Vec<UserSummary>>> {
    let user_ids = sqlx::query_scalar!(
        "SELECT blocked_id FROM blocks WHERE blocker_id = $1",
        caller.id
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(
        fetch_user_summaries(&state.pool, caller.id, &user_ids).await?,
    ))
}

/// Block a user. Removes both follows and hides each user from the other.
#[utoipa::path(put, path = "/blocks/{userId}", tag = "follows", params(("userId" = Uuid, Path)),
    responses((status = NO_CONTENT, description = "The user is blocked")))]
pub async fn block_user(
    State(state): State<AppState>,
    caller: AuthenticatedUser,
    Path(user_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    ensure_other_user(caller.id, user_id)?;
    let mut transaction = begin_with_caller_and_user_locks(&state.pool, caller.id, user_id).await?;
    sqlx::query!(
        "INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        caller.id,
        user_id,
    )
    .execute(&mut *transaction)
    .await
    .map_err(|error| {
        match error
            .as_database_error()
            .and_then(|error| error.constraint())
        {
            Some("blocks_blocked_id_fkey") => ApiError::not_found("user"),
            _ => error.into(),
        }
    })?;
    delete_follows_between(&mut *transaction, caller.id, user_id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Remove the caller's block of a user. The follows are not restored.
#[utoipa::path(delete, path = "/blocks/{userId}", tag = "follows", params(("userId" = Uuid, Path)),
    responses((status = NO_CONTENT, description = "The caller does not block the user")))]
pub async fn unblock_user(
    State(state): State<AppState>,
    caller: AuthenticatedUser,
    Path(user_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    ensure_other_user(caller.id, user_id)?;
    sqlx::query!(
        "DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2",
        caller.id,
        user_id
    )
    .execute(&state.pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}
