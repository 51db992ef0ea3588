//! What the handlers and jobs of one replica share.

use std::{ops::Deref, sync::Arc};

use sqlx::PgPool;

use crate::{
    auth::{password::PasswordHasher, token::TokenCodec},
    config::Config,
    live::{PositionWriter, SnapshotCache},
    rate_limit::RateLimits,
};

/// One `Arc`, because axum clones the state for every request.
#[derive(Clone)]
pub struct AppState(Arc<Services>);

pub struct Services {
    pub config: Config,
    pub pool: PgPool,
    pub live_snapshot: SnapshotCache,
    pub password_hasher: PasswordHasher,
    pub position_writer: PositionWriter,
    pub rate_limits: RateLimits,
    pub token_codec: TokenCodec,
}

impl AppState {
    pub fn new(config: Config, pool: PgPool) -> anyhow::Result<Self> {
        Ok(Self(Arc::new(Services {
            live_snapshot: SnapshotCache::default(),
            password_hasher: PasswordHasher::default(),
            position_writer: PositionWriter::spawn(pool.clone()),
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
