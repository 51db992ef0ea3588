//! Reports of users and high scores, which an operator reviews.

use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    auth::AuthenticatedUser,
    error::{ApiError, ApiResult},
    extract::JsonBody,
    state::AppState,
    validation::{ensure_other_user, validate_text},
};

const MAX_REASON_LENGTH: usize = 500;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(create_report))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CreateReportRequest {
    user_id: Uuid,
    /// The session of the reported high score. Absent when the user is reported.
    session_id: Option<Uuid>,
    #[schema(min_length = 1, max_length = 500)]
    reason: String,
}

/// Report a user or one of their high scores. Repeating a report replaces its reason.
#[utoipa::path(post, path = "/reports", tag = "users", request_body = CreateReportRequest,
    responses((status = NO_CONTENT, description = "The report is stored")))]
async fn create_report(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    JsonBody(request): JsonBody<CreateReportRequest>,
) -> ApiResult<StatusCode> {
    ensure_other_user(user.id, request.user_id)?;
    // Line breaks become spaces, because the operator's listing has one line per report.
    let reason = request
        .reason
        .split_whitespace()
        .collect::<Vec<_>>()
        .join(" ");
    let result = sqlx::query!(
        "INSERT INTO reports (reporter_id, user_id, session_id, reason) VALUES ($1, $2, $3, $4)
         ON CONFLICT (reporter_id, user_id, session_id) DO UPDATE SET reason = $4",
        user.id,
        request.user_id,
        request.session_id,
        validate_text("reason", &reason, 1..=MAX_REASON_LENGTH)?,
    )
    .execute(&state.pool)
    .await;
    match result {
        Ok(_) => Ok(StatusCode::NO_CONTENT),
        Err(sqlx::Error::Database(error)) if error.is_foreign_key_violation() => {
            Err(ApiError::not_found("user or session"))
        }
        Err(error) => Err(error.into()),
    }
}
