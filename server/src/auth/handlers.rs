use axum::{Json, extract::State, http::StatusCode};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    AuthenticatedUser, password,
    token::{self, Claims},
};
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    extract::JsonBody,
    live,
    rate_limit::AuthRateLimit,
    state::AppState,
    users::{self, User},
    validation::{normalize_email, validate_display_name, validate_password},
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(sign_up))
        .routes(routes!(log_in))
        .routes(routes!(log_out))
        .routes(routes!(refresh_token))
        .routes(routes!(change_password))
}

#[derive(Serialize, ToSchema)]
pub struct AuthResponse {
    /// Bearer token, valid for one year.
    token: String,
    user: User,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SignUpRequest {
    email: String,
    #[schema(min_length = 8, max_length = 128)]
    password: String,
    #[schema(min_length = 3, max_length = 24)]
    display_name: String,
}

/// Create an account.
#[utoipa::path(post, path = "/auth/signup", tag = "auth", security(()), request_body = SignUpRequest,
    responses(
        (status = CREATED, description = "The account and its first token", body = AuthResponse),
    ))]
async fn sign_up(
    State(state): State<AppState>,
    _: AuthRateLimit,
    JsonBody(request): JsonBody<SignUpRequest>,
) -> ApiResult<(StatusCode, Json<AuthResponse>)> {
    let email = normalize_email(&request.email)?;
    let display_name = validate_display_name(&request.display_name)?;
    validate_password("password", &request.password)?;
    let password_hash = state
        .password_hasher
        .hash_password(request.password)
        .await?;

    let mut transaction = state.pool.begin().await?;
    let user_id = sqlx::query_scalar!(
        "INSERT INTO users (email, password_hash, display_name) VALUES ($1, $2, $3)
         ON CONFLICT (email) DO NOTHING
         RETURNING id",
        email,
        password_hash,
        display_name,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| {
        ApiError::for_field(
            ErrorCode::DuplicateEmail,
            "email",
            "email is already registered",
        )
    })?;
    let response = start_login(&state, &mut transaction, user_id).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(response)))
}

#[derive(Deserialize, ToSchema)]
struct LogInRequest {
    email: String,
    password: String,
}

/// Exchange an e-mail address and a password for a token.
#[utoipa::path(post, path = "/auth/login", tag = "auth", security(()), request_body = LogInRequest,
    responses((status = OK, description = "The account and a new token", body = AuthResponse)))]
async fn log_in(
    State(state): State<AppState>,
    _: AuthRateLimit,
    JsonBody(request): JsonBody<LogInRequest>,
) -> ApiResult<Json<AuthResponse>> {
    let create_refusal = || {
        ApiError::new(
            ErrorCode::InvalidCredentials,
            "email or password is incorrect",
        )
    };
    let email = normalize_email(&request.email).map_err(|_| create_refusal())?;
    state.rate_limits.auth_by_account.count_request(&email)?;

    let account = sqlx::query!(
        "SELECT id, password_hash FROM users WHERE email = $1",
        email
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(account) = account else {
        // Takes as long as a verification, so the response time does not reveal the address.
        state
            .password_hasher
            .hash_password(request.password)
            .await?;
        return Err(create_refusal());
    };
    let password_hash = account.password_hash;
    if !state
        .password_hasher
        .verify_password(request.password, password_hash.clone())
        .await?
    {
        return Err(create_refusal());
    }

    // A password change during the verification must not leave this login with a token.
    let mut transaction = state.pool.begin().await?;
    sqlx::query!(
        "SELECT id FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE",
        account.id,
        password_hash,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(create_refusal)?;
    let response = start_login(&state, &mut transaction, account.id).await?;
    transaction.commit().await?;
    Ok(Json(response))
}

/// Issues a new token to a user who has proved their identity. Refuses a suspended user.
pub async fn start_login(
    state: &AppState,
    connection: &mut PgConnection,
    user_id: Uuid,
) -> ApiResult<AuthResponse> {
    let suspended_at = sqlx::query_scalar!("SELECT suspended_at FROM users WHERE id = $1", user_id)
        .fetch_one(&mut *connection)
        .await?;
    if suspended_at.is_some() {
        return Err(ApiError::new(
            ErrorCode::AccountSuspended,
            "the account is suspended",
        ));
    }
    let claims = Claims::new(user_id, Uuid::new_v4());
    token::insert_token(&mut *connection, &claims).await?;
    build_auth_response(state, connection, &claims).await
}

async fn build_auth_response(
    state: &AppState,
    connection: &mut PgConnection,
    claims: &Claims,
) -> ApiResult<AuthResponse> {
    Ok(AuthResponse {
        token: state.token_codec.encode_token(claims)?,
        user: users::fetch_user(connection, &state.config, claims.user_id).await?,
    })
}

/// Revoke the token and end the live session that it started.
#[utoipa::path(post, path = "/auth/logout", tag = "auth",
    responses((status = NO_CONTENT, description = "The token is revoked")))]
async fn log_out(State(state): State<AppState>, user: AuthenticatedUser) -> ApiResult<StatusCode> {
    let mut transaction = users::begin_with_caller_lock(&state.pool, user.id).await?;
    live::end_sessions_of_token(&mut transaction, user.id, Some(user.token_id)).await?;
    token::revoke_token(&mut *transaction, user.token_id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Renew the token for one year.
///
/// The previous token stays valid until its own expiry, so a lost response signs nobody out.
/// Logout revokes both.
#[utoipa::path(post, path = "/auth/refresh", tag = "auth",
    responses((status = OK, description = "The account and the renewed token", body = AuthResponse)))]
async fn refresh_token(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<AuthResponse>> {
    let claims = Claims::new(user.id, user.token_id);
    let mut connection = state.pool.acquire().await?;
    token::extend_token(&mut *connection, &claims).await?;
    Ok(Json(
        build_auth_response(&state, &mut connection, &claims).await?,
    ))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ChangePasswordRequest {
    current_password: String,
    #[schema(min_length = 8, max_length = 128)]
    new_password: String,
}

/// Change the password and revoke the other tokens.
#[utoipa::path(put, path = "/me/password", tag = "auth", request_body = ChangePasswordRequest,
    responses((status = NO_CONTENT, description = "The password is changed")))]
async fn change_password(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    JsonBody(request): JsonBody<ChangePasswordRequest>,
) -> ApiResult<StatusCode> {
    validate_password("newPassword", &request.new_password)?;
    password::confirm_password(&state, user.id, "currentPassword", request.current_password)
        .await?;
    let password_hash = state
        .password_hasher
        .hash_password(request.new_password)
        .await?;

    // A reset during the hashing has revoked this token, and its password must not be overwritten.
    let mut transaction = users::begin_with_caller_lock(&state.pool, user.id).await?;
    token::ensure_token_is_valid(&mut *transaction, user.token_id, user.id).await?;
    password::replace_password(
        &mut transaction,
        user.id,
        &password_hash,
        Some(user.token_id),
    )
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
