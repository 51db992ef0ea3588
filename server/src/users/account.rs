use axum::{Json, extract::State};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    auth::AuthenticatedUser,
    config::Config,
    error::{ApiError, ApiResult},
    extract::JsonBody,
    state::AppState,
    validation::{validate_display_name, validate_range},
};

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "units", rename_all = "snake_case")]
enum Units {
    Metric,
    Imperial,
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "theme", rename_all = "snake_case")]
enum Theme {
    System,
    Dark,
    Daylight,
}

/// Which accounts see the user's live position. The follow link is independent of it.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "live_visibility", rename_all = "snake_case")]
enum LiveVisibility {
    Everyone,
    Friends,
}

/// The caller's own account.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    id: Uuid,
    email: String,
    display_name: String,
    units: Units,
    battery_warn_pct: i16,
    public_follow: bool,
    live_visibility: LiveVisibility,
    /// The follow link with its key. Null unless `publicFollow` is on.
    #[schema(required)]
    follow_url: Option<String>,
    speed_in_knots: bool,
    theme: Theme,
    keep_screen_on: bool,
    created_at: DateTime<Utc>,
}

/// Fetches the caller's account. Fails with 401 if it was deleted during the request.
pub async fn fetch_user(
    executor: impl PgExecutor<'_>,
    config: &Config,
    user_id: Uuid,
) -> ApiResult<User> {
    sqlx::query_as!(
        User,
        r#"SELECT id, email, display_name, units AS "units: _", battery_warn_pct,
               follow_key IS NOT NULL AS "public_follow!", live_visibility AS "live_visibility: _",
               $2 || '/follow/' || id || '#' || follow_key AS follow_url,
               speed_in_knots, theme AS "theme: _", keep_screen_on, created_at
           FROM users
           WHERE id = $1"#,
        user_id,
        config.get_public_url(),
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(ApiError::invalid_token)
}

/// Get the caller's account and settings.
#[utoipa::path(get, path = "/me", tag = "users",
    responses((status = OK, description = "The caller's account", body = User)))]
pub async fn get_me(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<User>> {
    Ok(Json(fetch_user(&state.pool, &state.config, user.id).await?))
}

/// An absent field keeps its value.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateMeRequest {
    #[schema(nullable = false, min_length = 3, max_length = 24)]
    display_name: Option<String>,
    #[schema(nullable = false)]
    units: Option<Units>,
    #[schema(nullable = false, minimum = 10, maximum = 30)]
    battery_warn_pct: Option<i16>,
    /// Only a change from false to true creates a new follow link.
    #[schema(nullable = false)]
    public_follow: Option<bool>,
    #[schema(nullable = false)]
    live_visibility: Option<LiveVisibility>,
    #[schema(nullable = false)]
    speed_in_knots: Option<bool>,
    #[schema(nullable = false)]
    theme: Option<Theme>,
    #[schema(nullable = false)]
    keep_screen_on: Option<bool>,
}

/// Change the caller's name or settings.
#[utoipa::path(patch, path = "/me", tag = "users", request_body = UpdateMeRequest,
    responses((status = OK, description = "The updated account", body = User)))]
pub async fn update_me(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    JsonBody(request): JsonBody<UpdateMeRequest>,
) -> ApiResult<Json<User>> {
    let display_name = request
        .display_name
        .as_deref()
        .map(validate_display_name)
        .transpose()?;
    if let Some(battery_warn_pct) = request.battery_warn_pct {
        validate_range("batteryWarnPct", battery_warn_pct, 10..=30)?;
    }
    sqlx::query!(
        "UPDATE users SET
             display_name = coalesce($2, display_name),
             units = coalesce($3, units),
             battery_warn_pct = coalesce($4, battery_warn_pct),
             live_visibility = coalesce($5, live_visibility),
             speed_in_knots = coalesce($6, speed_in_knots),
             theme = coalesce($7, theme),
             keep_screen_on = coalesce($8, keep_screen_on),
             follow_key = CASE $9::boolean
                 WHEN true THEN coalesce(follow_key, $10)
                 WHEN false THEN NULL
                 ELSE follow_key
             END
         WHERE id = $1",
        user.id,
        display_name,
        request.units as Option<Units>,
        request.battery_warn_pct,
        request.live_visibility as Option<LiveVisibility>,
        request.speed_in_knots,
        request.theme as Option<Theme>,
        request.keep_screen_on,
        request.public_follow,
        generate_follow_key(),
    )
    .execute(&state.pool)
    .await?;
    get_me(State(state), user).await
}

fn generate_follow_key() -> String {
    format!("{:032x}", rand::random::<u128>())
}
