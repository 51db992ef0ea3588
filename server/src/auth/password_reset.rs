//! Password reset by a code sent in a mail.

use std::time::Duration;

use axum::{Json, extract::State, http::StatusCode};
use serde::Deserialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{AuthResponse, password, start_login};
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    extract::JsonBody,
    mail::Mailer,
    rate_limit::AuthRateLimit,
    state::AppState,
    users::begin_with_user_locks,
    validation::{normalize_email, validate_password},
};

// Together these allow 7,200 guesses a day among 100,000,000 codes.
const CODE_DIGIT_COUNT: u32 = 8;
const MAX_ATTEMPT_COUNT: i32 = 5;
const MIN_REQUEST_INTERVAL: Duration = Duration::from_mins(1);
const CODE_LIFETIME: Duration = Duration::from_mins(30);

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(request_password_reset))
        .routes(routes!(confirm_password_reset))
}

#[derive(Deserialize, ToSchema)]
struct RequestPasswordResetRequest {
    email: String,
}

/// Send an 8-digit reset code, valid for 30 minutes, if the address has an account.
///
/// A new code replaces the previous one; at most one is sent per minute. Answers 503 when the
/// server has no mail configuration.
#[utoipa::path(post, path = "/auth/password-reset", tag = "auth", security(()),
    request_body = RequestPasswordResetRequest,
    responses((status = NO_CONTENT, description = "The same for known and unknown addresses")))]
async fn request_password_reset(
    State(state): State<AppState>,
    _: AuthRateLimit,
    JsonBody(request): JsonBody<RequestPasswordResetRequest>,
) -> ApiResult<StatusCode> {
    let mailer = get_mailer(&state)?.clone();
    let email = normalize_email(&request.email)?;
    let code = generate_code();
    let code_hash = state.password_hasher.hash_password(code.clone()).await?;
    // Everything that depends on the account runs after the response, so its time reveals nothing.
    state.background_tasks.clone().spawn(async move {
        if let Err(error) = send_code(&state, &mailer, &email, &code, &code_hash).await {
            tracing::error!(%error, "cannot send the password reset code");
        }
    });
    Ok(StatusCode::NO_CONTENT)
}

fn get_mailer(state: &AppState) -> ApiResult<&Mailer> {
    let create_error = || ApiError::new(ErrorCode::ServiceUnavailable, "SMTP_URL is not set");
    state.mailer.as_ref().ok_or_else(create_error)
}

fn generate_code() -> String {
    let number = rand::random_range(0..10_u32.pow(CODE_DIGIT_COUNT));
    format!("{number:0width$}", width = CODE_DIGIT_COUNT as usize)
}

async fn send_code(
    state: &AppState,
    mailer: &Mailer,
    email: &str,
    code: &str,
    code_hash: &str,
) -> anyhow::Result<()> {
    let result = sqlx::query!(
        "INSERT INTO password_resets (user_id, code_hash) SELECT id, $2 FROM users WHERE email = $1
         ON CONFLICT (user_id) DO UPDATE SET code_hash = $2, attempt_count = 0, created_at = now()
         WHERE password_resets.created_at < now() - $3::interval",
        email,
        code_hash,
        MIN_REQUEST_INTERVAL as Duration,
    )
    .execute(&state.pool)
    .await?;
    if result.rows_affected() == 0 {
        return Ok(());
    }
    let text = format!(
        "Enter this code in Gustline to choose a new password:\n\n{code}\n\n\
         It works once, within {} minutes.\n\n\
         If you didn't ask for it, ignore this message. Your password is unchanged.\n",
        CODE_LIFETIME.as_secs() / 60,
    );
    mailer
        .send_text(email, "Your Gustline password reset code", text)
        .await
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ConfirmPasswordResetRequest {
    email: String,
    /// Spaces are ignored.
    code: String,
    #[schema(min_length = 8, max_length = 128)]
    new_password: String,
}

/// Set a new password with a reset code, revoke all tokens and sign in.
///
/// Refuses with 422 `invalid_reset_code` when the code is wrong, expired or used, or after
/// 5 attempts.
#[utoipa::path(post, path = "/auth/password-reset/confirm", tag = "auth", security(()),
    request_body = ConfirmPasswordResetRequest,
    responses((status = OK, description = "The account and a new token", body = AuthResponse)))]
async fn confirm_password_reset(
    State(state): State<AppState>,
    _: AuthRateLimit,
    JsonBody(request): JsonBody<ConfirmPasswordResetRequest>,
) -> ApiResult<Json<AuthResponse>> {
    get_mailer(&state)?;
    let email = normalize_email(&request.email)?;
    validate_password("newPassword", &request.new_password)?;
    let reset = verify_code(&state, &email, request.code.split_whitespace().collect()).await?;
    let password_hash = state
        .password_hasher
        .hash_password(request.new_password)
        .await?;

    // Locks the user first, as account deletion does, to rule out a deadlock between the two.
    let mut transaction = begin_with_user_locks(&state.pool, &[reset.user_id]).await?;
    // Of several concurrent requests with the right code, only one deletes the row.
    sqlx::query!(
        "DELETE FROM password_resets WHERE user_id = $1 AND code_hash = $2 RETURNING user_id",
        reset.user_id,
        reset.code_hash,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(create_invalid_code_error)?;
    password::replace_password(&mut transaction, reset.user_id, &password_hash, None).await?;
    let response = start_login(&state, &mut transaction, reset.user_id).await?;
    transaction.commit().await?;
    Ok(Json(response))
}

struct PasswordReset {
    user_id: Uuid,
    code_hash: String,
}

async fn verify_code(state: &AppState, email: &str, code: String) -> ApiResult<PasswordReset> {
    // The attempt is counted first, so concurrent guesses cannot exceed the limit.
    let reset = sqlx::query_as!(
        PasswordReset,
        "UPDATE password_resets SET attempt_count = attempt_count + 1
         WHERE user_id = (SELECT id FROM users WHERE email = $1)
             AND attempt_count < $2
             AND created_at > now() - $3::interval
         RETURNING user_id, code_hash",
        email,
        MAX_ATTEMPT_COUNT,
        CODE_LIFETIME as Duration,
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(reset) = reset else {
        // Takes as long as a verification, so the response time does not reveal the address.
        state.password_hasher.hash_password(code).await?;
        return Err(create_invalid_code_error());
    };
    if !state
        .password_hasher
        .verify_password(code, reset.code_hash.clone())
        .await?
    {
        return Err(create_invalid_code_error());
    }
    Ok(reset)
}

fn create_invalid_code_error() -> ApiError {
    ApiError::for_field(
        ErrorCode::InvalidResetCode,
        "code",
        "code is incorrect, expired or used",
    )
}

pub async fn delete_expired_codes(executor: impl PgExecutor<'_>) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM password_resets WHERE created_at <= now() - $1::interval",
        CODE_LIFETIME as Duration,
    )
    .execute(executor)
    .await?;
    Ok(())
}
