//! The routes that a live rider's phone calls.

use std::sync::Arc;

use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    lifecycle::{self, FINAL_SEQUENCE_NUMBER},
    position::RiderStatus,
    update::{PositionUpdate, PublishLivePositionRequest, validate_sequence_number},
};
use crate::{
    auth::{AuthenticatedUser, SignedClaims, token},
    error::{ApiError, ApiResult},
    extract::{JsonBody, Query},
    state::AppState,
    users::begin_with_caller_lock,
};

/// Publish the caller's position and append it to the live track.
///
/// A `sequenceNumber` that is not above the session's latest is ignored. Answers 409
/// `live_session_replaced` once a later session of the account has published.
#[utoipa::path(put, path = "/live", tag = "live", request_body = PublishLivePositionRequest,
    responses((status = NO_CONTENT, description = "The position is committed or ignored")))]
pub async fn publish_live_position(
    State(state): State<AppState>,
    SignedClaims(claims): SignedClaims,
    JsonBody(request): JsonBody<PublishLivePositionRequest>,
) -> ApiResult<StatusCode> {
    let update = Arc::new(PositionUpdate::new(&claims, request)?);
    let is_written = state
        .position_writer
        .write_position(Arc::clone(&update))
        .await?;
    if !is_written {
        // Unboxed, this rare path would enlarge the future of every request by kilobytes.
        Box::pin(write_skipped_update(&state.pool, &update)).await?;
    }
    Ok(StatusCode::NO_CONTENT)
}

async fn write_skipped_update(pool: &PgPool, update: &PositionUpdate) -> ApiResult<()> {
    let mut transaction = begin_with_caller_lock(pool, update.user_id).await?;
    token::ensure_token_is_valid(&mut *transaction, update.token_id, update.user_id).await?;
    lifecycle::start_or_resume_session(&mut transaction, update).await?;
    Ok(transaction.commit().await?)
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct EndLiveSessionQuery {
    /// Defaults to the current session.
    session_id: Option<Uuid>,
    /// The last number that the phone sent. Without it, the session cannot go live again.
    sequence_number: Option<i32>,
}

/// End live publishing, and remove the position and the live track.
///
/// Has no effect if a higher `sequenceNumber` or another session has arrived since. While
/// `riderStatus` is not `ok`, friends and the follow link keep both for 24 h.
#[utoipa::path(delete, path = "/live", tag = "live", params(EndLiveSessionQuery),
    responses((status = NO_CONTENT, description = "Live has ended")))]
pub async fn end_live_session(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Query(query): Query<EndLiveSessionQuery>,
) -> ApiResult<StatusCode> {
    let sequence_number = query
        .sequence_number
        .map(validate_sequence_number)
        .transpose()?;
    if query.session_id.is_none() && sequence_number.is_some() {
        return Err(ApiError::invalid_field(
            "sessionId",
            "is required with sequenceNumber",
        ));
    }

    let mut transaction = begin_with_caller_lock(&state.pool, user.id).await?;
    match query.session_id {
        Some(session_id) => {
            let sequence_number = sequence_number.unwrap_or(FINAL_SEQUENCE_NUMBER);
            lifecycle::end_session(&mut transaction, user.id, session_id, sequence_number).await?;
        }
        None => lifecycle::end_sessions_of_token(&mut transaction, user.id, None).await?,
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SetRiderStatusRequest {
    session_id: Uuid,
    rider_status: RiderStatus,
}

/// Set the status that friends and the follow link see.
///
/// Answers 409 `not_live` when the session has no stored position. After the end of live, `ok`
/// removes the position and the track.
#[utoipa::path(put, path = "/live/rider-status", tag = "live", request_body = SetRiderStatusRequest,
    responses((status = NO_CONTENT, description = "The status is stored")))]
pub async fn set_rider_status(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    JsonBody(request): JsonBody<SetRiderStatusRequest>,
) -> ApiResult<StatusCode> {
    let mut transaction = begin_with_caller_lock(&state.pool, user.id).await?;
    lifecycle::update_rider_status(
        &mut transaction,
        user.id,
        request.session_id,
        request.rider_status,
    )
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
