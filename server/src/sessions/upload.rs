use axum::{Json, extract::State, http::StatusCode};
use chrono::{DateTime, Utc};
use serde::Deserialize;
use tokio::task::spawn_blocking;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    queries,
    thumbnail::encode_thumbnail,
    tracks,
    types::{Session, SessionSummary, validate_title},
};
use crate::{
    auth::AuthenticatedUser,
    error::{ApiError, ApiResult, ErrorCode},
    extract::LargeJsonBody,
    scores,
    sport::Sport,
    state::AppState,
    statistics::{TrackPoint, compute_statistics, select_points},
    users,
    validation::validate_timestamp,
};

const MAX_BODY_BYTE_COUNT: usize = 10 * 1024 * 1024;
const MAX_POINT_COUNT: usize = 50_000;
const MIN_POINT_COUNT: usize = 3;
const MIN_DURATION_S: i64 = 60;

/// Has no statistics: the server computes them from the points.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateSessionRequest {
    id: Uuid,
    sport: Sport,
    #[schema(max_length = 60)]
    title: String,
    started_at: DateTime<Utc>,
    ended_at: DateTime<Utc>,
    live: bool,
    /// In timestamp order, from `startedAt` to `endedAt`.
    #[schema(max_items = 50_000)]
    points: Vec<TrackPoint>,
}

/// Upload a session with its points.
///
/// Refuses with 422 `session_too_short` under 60 s or 3 usable points, with 422 `limit_exceeded`
/// over 50,000 points, and with 410 `session_deleted` for a deleted ID.
#[utoipa::path(post, path = "/sessions", tag = "sessions", request_body = CreateSessionRequest,
    responses(
        (status = CREATED, description = "The stored session", body = Session),
        (status = OK, description = "The session was stored before and is unchanged", body = Session),
    ))]
pub async fn create_session(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    LargeJsonBody(request): LargeJsonBody<CreateSessionRequest, MAX_BODY_BYTE_COUNT>,
) -> ApiResult<(StatusCode, Json<Session>)> {
    let id = request.id;
    let (session, points) = spawn_blocking(move || build_session(&request)).await??;

    let mut transaction = users::begin_with_caller_lock(&state.pool, user.id).await?;
    queries::reject_deleted_id(&mut *transaction, user.id, id).await?;
    if let Some(stored) = queries::find_session(&mut *transaction, user.id, id).await? {
        return Ok((StatusCode::OK, Json(stored)));
    }
    queries::save_session(&mut *transaction, user.id, &session).await?;
    tracks::insert_track(&mut *transaction, user.id, id, &points).await?;
    scores::replace_session_scores(&mut transaction, user.id, id).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(session)))
}

/// Returns the session and the points to store.
fn build_session(request: &CreateSessionRequest) -> ApiResult<(Session, Vec<TrackPoint>)> {
    let points = validate_track(request)?;
    let summary = SessionSummary {
        id: request.id,
        sport: request.sport,
        title: validate_title(&request.title)?.to_owned(),
        started_at: request.started_at,
        ended_at: request.ended_at,
        duration_s: (request.ended_at - request.started_at).num_seconds(),
        statistics: compute_statistics(request.sport, &points),
    };
    let session = Session {
        summary,
        live: request.live,
        thumbnail_polyline: encode_thumbnail(&points)?,
        photo_count: 0,
    };
    Ok((session, points))
}

/// Returns the points that the statistics rules keep.
fn validate_track(request: &CreateSessionRequest) -> ApiResult<Vec<TrackPoint>> {
    let &CreateSessionRequest {
        started_at,
        ended_at,
        ref points,
        ..
    } = request;
    validate_timestamp("startedAt", started_at)?;
    validate_timestamp("endedAt", ended_at)?;
    if points.len() > MAX_POINT_COUNT {
        let message = format!("points exceeds the limit of {MAX_POINT_COUNT} per session");
        return Err(ApiError::for_field(
            ErrorCode::LimitExceeded,
            "points",
            message,
        ));
    }
    if (ended_at - started_at).num_seconds() < MIN_DURATION_S {
        let message = format!("endedAt must be at least {MIN_DURATION_S} s after startedAt");
        return Err(ApiError::for_field(
            ErrorCode::SessionTooShort,
            "endedAt",
            message,
        ));
    }
    if !points.is_sorted_by_key(|point| point.t) {
        return Err(ApiError::invalid_field(
            "points",
            "must be in timestamp order",
        ));
    }
    if !points
        .iter()
        .all(|point| (started_at..=ended_at).contains(&point.t))
    {
        return Err(ApiError::invalid_field(
            "points",
            "must be between startedAt and endedAt",
        ));
    }
    let selected_points = select_points(started_at, points);
    if selected_points.len() < MIN_POINT_COUNT {
        let message = format!("points must contain at least {MIN_POINT_COUNT} usable points");
        return Err(ApiError::for_field(
            ErrorCode::SessionTooShort,
            "points",
            message,
        ));
    }
    Ok(selected_points)
}
