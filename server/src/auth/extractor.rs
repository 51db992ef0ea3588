use axum::{
    extract::FromRequestParts,
    http::{header, request::Parts},
};
use uuid::Uuid;

use super::token::{self, Claims};
use crate::{
    error::{ApiError, ApiResult},
    state::AppState,
};

/// The caller, whose token is signed, unexpired and not revoked.
#[derive(Clone, Copy)]
pub struct AuthenticatedUser {
    pub id: Uuid,
    pub token_id: Uuid,
}

impl FromRequestParts<AppState> for AuthenticatedUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let SignedClaims(claims) = SignedClaims::from_request_parts(parts, state).await?;
        token::ensure_token_is_valid(&state.pool, claims.token_id, claims.user_id).await?;
        state
            .rate_limits
            .requests_by_user
            .count_request(&claims.user_id)?;
        Ok(Self {
            id: claims.user_id,
            token_id: claims.token_id,
        })
    }
}

/// A token that is signed and unexpired but **may be revoked**.
/// Only for a handler that saves a round trip by joining `valid_tokens` in its own query.
pub struct SignedClaims(pub Claims);

impl FromRequestParts<AppState> for SignedClaims {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let claims = find_bearer_token(parts)
            .and_then(|token| state.token_codec.decode_token(token))
            .ok_or_else(ApiError::invalid_token)?;
        state
            .rate_limits
            .requests_by_token
            .count_request(&claims.token_id)?;
        Ok(Self(claims))
    }
}

fn find_bearer_token(parts: &Parts) -> Option<&str> {
    let (scheme, token) = parts
        .headers
        .get(header::AUTHORIZATION)?
        .to_str()
        .ok()?
        .split_once(' ')?;
    scheme
        .eq_ignore_ascii_case("bearer")
        .then_some(token.trim())
}
