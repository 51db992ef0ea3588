//! What the handlers and jobs of one replica share.

use std::{ops::Deref, sync::Arc};

use sqlx::PgPool;

use crate::{
    auth::{password::PasswordHasher, token::TokenCodec},
    config::Config,
    rate_limit::RateLimits,
};

/// One `Arc`, because axum clones the state for every request.
#[derive(Clone)]
pub struct AppState(Arc<Services>);

pub struct Services {
    pub config: Config,
    pub pool: PgPool,
    pub password_hasher: PasswordHasher,
    pub rate_limits: RateLimits,
    pub token_codec: TokenCodec,
}

impl AppState {
    pub fn new(config: Config, pool: PgPool) -> anyhow::Result<Self> {
        Ok(Self(Arc::new(Services {
            password_hasher: PasswordHasher::default(),
            rate_limits: RateLimits::new(&config),
            token_codec: TokenCodec::new(&config.jwt_secret)?,
            config,
            pool,
        })))
    }
}

impl Deref for AppState {
    type Target = Services;

    fn deref(&self) -> &Services {
        &self.0
    }
}
