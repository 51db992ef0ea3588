use axum::{Json, extract::State};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{UserSummary, fetch_user_summaries};
use crate::{
    auth::AuthenticatedUser,
    error::{ApiError, ApiResult},
    extract::Path,
    scores::{self, PersonalBest},
    sessions::{self, SessionSummary},
    state::AppState,
};

const RECENT_SESSION_COUNT: u16 = 10;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UserProfile {
    #[serde(flatten)]
    summary: UserSummary,
    /// Null unless the caller is this user or follows them.
    #[schema(required)]
    personal_bests: Option<Vec<PersonalBest>>,
    /// The 10 newest sessions. Null unless the caller is this user or follows them.
    #[schema(required)]
    recent_sessions: Option<Vec<SessionSummary>>,
}

/// Get a user's profile. A blocked, blocking or suspended user answers 404.
#[utoipa::path(get, path = "/users/{userId}", tag = "users", params(("userId" = Uuid, Path)),
    responses((status = OK, description = "The profile", body = UserProfile)))]
pub async fn get_user_profile(
    State(state): State<AppState>,
    viewer: AuthenticatedUser,
    Path(user_id): Path<Uuid>,
) -> ApiResult<Json<UserProfile>> {
    let mut connection = state.pool.acquire().await?;
    let is_hidden = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM hidden_users WHERE viewer_id = $1 AND user_id = $2)
               AS "is_hidden!""#,
        viewer.id,
        user_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    let summary = fetch_user_summaries(&mut *connection, viewer.id, &[user_id])
        .await?
        .pop()
        .filter(|_| !is_hidden)
        .ok_or_else(|| ApiError::not_found("user"))?;
    if !summary.is_following && user_id != viewer.id {
        return Ok(Json(UserProfile {
            summary,
            personal_bests: None,
            recent_sessions: None,
        }));
    }

    let personal_bests = scores::fetch_personal_bests(&mut *connection, user_id).await?;
    let sessions =
        sessions::fetch_sessions(&mut *connection, user_id, None, RECENT_SESSION_COUNT).await?;
    Ok(Json(UserProfile {
        summary,
        personal_bests: Some(personal_bests),
        recent_sessions: Some(
            sessions
                .into_iter()
                .map(|session| session.summary)
                .collect(),
        ),
    }))
}
