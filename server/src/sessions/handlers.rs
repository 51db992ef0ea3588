use axum::{
    Json,
    extract::State,
    http::StatusCode,
    response::{IntoResponse, Response},
};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use tokio::task::spawn_blocking;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    queries, tracks,
    types::{Session, SessionCursor, validate_title},
};
use crate::{
    auth::AuthenticatedUser,
    error::{ApiError, ApiResult},
    extract::{JsonBody, Path, Query},
    photos::{self, Photo},
    scores,
    sport::Sport,
    state::AppState,
    statistics::{TrackPoint, compute_statistics},
    users,
    validation::validate_range,
};

const DEFAULT_PAGE_SIZE: u16 = 100;
const MAX_PAGE_SIZE: u16 = 500;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ListSessionsQuery {
    /// `nextCursor` of the previous page.
    cursor: Option<String>,
    #[param(minimum = 1, maximum = 500, default = 100)]
    limit: Option<u16>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionList {
    sessions: Vec<Session>,
    /// Null on the last page.
    #[schema(required)]
    next_cursor: Option<String>,
}

/// List the caller's sessions, newest first, without their points.
#[utoipa::path(get, path = "/sessions", tag = "sessions", params(ListSessionsQuery),
    responses((status = OK, description = "One page of sessions", body = SessionList)))]
pub async fn list_sessions(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Query(query): Query<ListSessionsQuery>,
) -> ApiResult<Json<SessionList>> {
    let limit = validate_range(
        "limit",
        query.limit.unwrap_or(DEFAULT_PAGE_SIZE),
        1..=MAX_PAGE_SIZE,
    )?;
    let cursor = query
        .cursor
        .map(|cursor| cursor.parse())
        .transpose()
        .map_err(|_| ApiError::invalid_field("cursor", "must be a nextCursor value"))?;
    // The additional row tells whether another page exists.
    let mut sessions = queries::fetch_sessions(&state.pool, user.id, cursor, limit + 1).await?;
    let has_next_page = sessions.len() > limit.into();
    sessions.truncate(limit.into());
    let next_cursor = sessions
        .last()
        .filter(|_| has_next_page)
        .map(|session| SessionCursor::from(session).to_string());
    Ok(Json(SessionList {
        sessions,
        next_cursor,
    }))
}

#[derive(Serialize, ToSchema)]
pub struct SessionDetail {
    #[serde(flatten)]
    session: Session,
    points: Vec<TrackPoint>,
    /// The completely uploaded photos, oldest first.
    photos: Vec<Photo>,
}

/// Get one of the caller's sessions with its points and photos.
///
/// Fails with 410 `session_deleted` for an ID that the caller has deleted.
#[utoipa::path(get, path = "/sessions/{id}", tag = "sessions", params(("id" = Uuid, Path)),
    responses((status = OK, description = "The session", body = SessionDetail)))]
pub async fn get_session(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Response> {
    let detail = fetch_session_detail(&state.pool, user.id, id).await?;
    // Serializing a long track would stall the other requests of the worker.
    Ok(spawn_blocking(move || Json(detail).into_response()).await?)
}

async fn fetch_session_detail(pool: &PgPool, user_id: Uuid, id: Uuid) -> ApiResult<SessionDetail> {
    let mut connection = pool.acquire().await?;
    let Some(session) = queries::find_session(&mut *connection, user_id, id).await? else {
        queries::reject_deleted_id(&mut *connection, user_id, id).await?;
        return Err(ApiError::not_found("session"));
    };
    Ok(SessionDetail {
        session,
        points: tracks::fetch_track(&mut *connection, user_id, id).await?,
        photos: photos::fetch_photos(&mut *connection, user_id, id).await?,
    })
}

/// An absent field keeps its value.
#[derive(Deserialize, ToSchema)]
pub struct UpdateSessionRequest {
    #[schema(nullable = false, max_length = 60)]
    title: Option<String>,
    #[schema(nullable = false)]
    sport: Option<Sport>,
}

/// Change the title or the sport. A new sport recomputes the statistics and the scores.
#[utoipa::path(patch, path = "/sessions/{id}", tag = "sessions", params(("id" = Uuid, Path)),
    request_body = UpdateSessionRequest,
    responses((status = OK, description = "The updated session", body = Session)))]
pub async fn update_session(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    JsonBody(request): JsonBody<UpdateSessionRequest>,
) -> ApiResult<Json<Session>> {
    let mut transaction = users::begin_with_caller_lock(&state.pool, user.id).await?;
    let mut session = queries::find_session(&mut *transaction, user.id, id)
        .await?
        .ok_or_else(|| ApiError::not_found("session"))?;
    if let Some(title) = request.title {
        session.summary.title = validate_title(&title)?.to_owned();
    }
    let new_sport = request
        .sport
        .filter(|&sport| sport != session.summary.sport);
    if let Some(sport) = new_sport {
        let points = tracks::fetch_track(&mut *transaction, user.id, id).await?;
        session.summary.sport = sport;
        session.summary.statistics =
            spawn_blocking(move || compute_statistics(sport, &points)).await?;
    }
    queries::save_session(&mut *transaction, user.id, &session).await?;
    if new_sport.is_some() {
        scores::replace_session_scores(&mut transaction, user.id, id).await?;
    }
    transaction.commit().await?;
    Ok(Json(session))
}

/// Delete a session with its points, photos and scores.
///
/// The ID cannot be uploaded afterwards, even if no upload had arrived yet.
#[utoipa::path(delete, path = "/sessions/{id}", tag = "sessions", params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT, description = "The session does not exist any more")))]
pub async fn delete_session(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = users::begin_with_caller_lock(&state.pool, user.id).await?;
    let object_ids = photos::delete_photos(&mut *transaction, user.id, Some(id)).await?;
    queries::delete_session(&mut *transaction, user.id, id).await?;
    transaction.commit().await?;
    photos::try_delete_objects(&state, &object_ids).await;
    Ok(StatusCode::NO_CONTENT)
}
