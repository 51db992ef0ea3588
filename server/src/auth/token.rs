//! Bearer tokens: a JWT, plus a row in `tokens` that makes it revocable.

use chrono::{DateTime, TimeDelta, Utc, serde::ts_seconds};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

const TOKEN_LIFETIME: TimeDelta = TimeDelta::days(365);

/// Kept short, because a live rider sends the token every 5 s over mobile data.
#[derive(Serialize, Deserialize)]
pub struct Claims {
    #[serde(rename = "sub", with = "base64_uuid")]
    pub user_id: Uuid,
    #[serde(rename = "jti", with = "base64_uuid")]
    pub token_id: Uuid,
    #[serde(rename = "exp", with = "ts_seconds")]
    pub expires_at: DateTime<Utc>,
}

impl Claims {
    pub fn new(user_id: Uuid, token_id: Uuid) -> Self {
        Self {
            user_id,
            token_id,
            expires_at: Utc::now() + TOKEN_LIFETIME,
        }
    }
}

/// A UUID in 22 characters instead of 36.
mod base64_uuid {
    use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
    use serde::{Deserialize, Deserializer, Serializer, de::Error};
    use uuid::Uuid;

    pub fn serialize<S: Serializer>(id: &Uuid, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.serialize_str(&BASE64_URL_SAFE_NO_PAD.encode(id))
    }

    pub fn deserialize<'de, D: Deserializer<'de>>(deserializer: D) -> Result<Uuid, D::Error> {
        let text = String::deserialize(deserializer)?;
        let bytes = BASE64_URL_SAFE_NO_PAD.decode(text).map_err(Error::custom)?;
        Uuid::from_slice(&bytes).map_err(Error::custom)
    }
}

pub struct TokenCodec {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenCodec {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation: Validation::new(Algorithm::HS256),
        })
    }

    pub fn encode_token(&self, claims: &Claims) -> anyhow::Result<String> {
        // Omitting the optional `typ` saves 16 bytes per request.
        let header = Header {
            typ: None,
            ..Header::new(Algorithm::HS256)
        };
        Ok(jsonwebtoken::encode(&header, claims, &self.encoding_key)?)
    }

    /// Returns `None` for a token that is malformed, forged or expired.
    pub fn decode_token(&self, token: &str) -> Option<Claims> {
        let token = jsonwebtoken::decode(token, &self.decoding_key, &self.validation).ok()?;
        Some(token.claims)
    }
}

pub async fn insert_token(executor: impl PgExecutor<'_>, claims: &Claims) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO tokens (id, user_id, expires_at) VALUES ($1, $2, $3)",
        claims.token_id,
        claims.user_id,
        claims.expires_at,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn extend_token(executor: impl PgExecutor<'_>, claims: &Claims) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE tokens SET expires_at = $2 WHERE id = $1",
        claims.token_id,
        claims.expires_at
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn ensure_token_is_valid(
    executor: impl PgExecutor<'_>,
    token_id: Uuid,
    user_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "SELECT id FROM valid_tokens WHERE id = $1 AND user_id = $2",
        token_id,
        user_id
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(ApiError::invalid_token)?;
    Ok(())
}

pub async fn revoke_token(executor: impl PgExecutor<'_>, token_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM tokens WHERE id = $1", token_id)
        .execute(executor)
        .await?;
    Ok(())
}

/// Revokes every token of the user except `kept_token_id`.
pub async fn revoke_user_tokens(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    kept_token_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM tokens WHERE user_id = $1 AND id IS DISTINCT FROM $2",
        user_id,
        kept_token_id,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn delete_expired_tokens(executor: impl PgExecutor<'_>) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM tokens WHERE expires_at <= now()")
        .execute(executor)
        .await?;
    Ok(())
}
