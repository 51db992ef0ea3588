use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use utoipa::ToSchema;

use super::begin_with_caller_lock;
use crate::{
    auth::{AuthenticatedUser, password},
    error::ApiResult,
    extract::JsonBody,
    photos,
    state::AppState,
};

#[derive(Deserialize, ToSchema)]
pub struct DeleteMeRequest {
    password: String,
}

/// Delete the caller's account with all of its data and stored photos.
#[utoipa::path(delete, path = "/me", tag = "users", request_body = DeleteMeRequest,
    responses((status = NO_CONTENT, description = "The account is deleted")))]
pub async fn delete_me(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    JsonBody(request): JsonBody<DeleteMeRequest>,
) -> ApiResult<StatusCode> {
    password::confirm_password(&state, user.id, "password", request.password).await?;
    let mut transaction = begin_with_caller_lock(&state.pool, user.id).await?;
    let object_ids = photos::delete_photos(&mut *transaction, user.id, None).await?;
    // Every other table cascades from `users`.
    sqlx::query!("DELETE FROM users WHERE id = $1", user.id)
        .execute(&mut *transaction)
        .await?;
    transaction.commit().await?;
    photos::try_delete_objects(&state, &object_ids).await;
    Ok(StatusCode::NO_CONTENT)
}
