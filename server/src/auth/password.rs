//! Password hashing with Argon2id, and password changes.

use std::sync::Arc;

use argon2::{
    Argon2,
    password_hash::{PasswordHasher as _, PasswordVerifier, phc::PasswordHash},
};
use sqlx::PgConnection;
use tokio::sync::{Semaphore, oneshot};
use uuid::Uuid;

use super::token;
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
};

/// On Linux this applies to one thread, which then gets a tenth of a contended core.
const HASH_NICE_INCREMENT: i32 = 10;

/// Hashes one password at a time. A hash takes a core and 19 MiB, so a burst of logins would
/// otherwise starve the live requests.
pub struct PasswordHasher {
    semaphore: Arc<Semaphore>,
}

impl Default for PasswordHasher {
    fn default() -> Self {
        Self {
            semaphore: Arc::new(Semaphore::new(1)),
        }
    }
}

impl PasswordHasher {
    pub async fn hash_password(&self, password: String) -> anyhow::Result<String> {
        self.run_exclusively(move || {
            Ok(Argon2::default()
                .hash_password(password.as_bytes())?
                .to_string())
        })
        .await
    }

    pub async fn verify_password(&self, password: String, hash: String) -> anyhow::Result<bool> {
        self.run_exclusively(move || {
            let hash = PasswordHash::new(&hash)?;
            Ok(Argon2::default()
                .verify_password(password.as_bytes(), &hash)
                .is_ok())
        })
        .await
    }

    async fn run_exclusively<T: Send + 'static>(
        &self,
        task: impl FnOnce() -> anyhow::Result<T> + Send + 'static,
    ) -> anyhow::Result<T> {
        let permit = Arc::clone(&self.semaphore).acquire_owned().await?;
        let (sender, receiver) = oneshot::channel();
        // Not `spawn_blocking`, whose threads are reused and could not regain their priority.
        std::thread::Builder::new().spawn(move || {
            // The thread owns the permit, because it keeps running when the client disconnects.
            let _permit = permit;
            if let Err(error) = rustix::process::nice(HASH_NICE_INCREMENT) {
                tracing::warn!(%error, "cannot lower the priority of the hashing thread");
            }
            let _ = sender.send(task());
        })?;
        receiver.await?
    }
}

/// Fails with 403 `wrong_password` on `field` unless `password` is the signed-in user's.
pub async fn confirm_password(
    state: &AppState,
    user_id: Uuid,
    field: &str,
    password: String,
) -> ApiResult<()> {
    let account = sqlx::query!(
        "SELECT email, password_hash FROM users WHERE id = $1",
        user_id
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(ApiError::invalid_token)?;
    state
        .rate_limits
        .auth_by_account
        .count_request(&account.email)?;
    if !state
        .password_hasher
        .verify_password(password, account.password_hash)
        .await?
    {
        let message = format!("{field} is incorrect");
        return Err(ApiError::for_field(
            ErrorCode::WrongPassword,
            field,
            message,
        ));
    }
    Ok(())
}

/// Stores the hash and revokes every token except `kept_token_id`. Call it in a transaction.
pub async fn replace_password(
    connection: &mut PgConnection,
    user_id: Uuid,
    password_hash: &str,
    kept_token_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET password_hash = $2 WHERE id = $1",
        user_id,
        password_hash
    )
    .execute(&mut *connection)
    .await?;
    token::revoke_user_tokens(connection, user_id, kept_token_id).await
}
