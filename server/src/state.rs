//! What the handlers and jobs of one replica share.

use std::{ops::Deref, sync::Arc};

use sqlx::PgPool;
use tokio_util::task::TaskTracker;

use crate::{
    auth::{password::PasswordHasher, token::TokenCodec},
    config::Config,
    live::{PositionWriter, SnapshotCache},
    mail::Mailer,
    photos::PhotoStore,
    rate_limit::RateLimits,
};

/// One `Arc`, because axum clones the state for every request.
#[derive(Clone)]
pub struct AppState(Arc<Services>);

pub struct Services {
    pub config: Config,
    pub pool: PgPool,
    /// Work that continues after its response. Shutdown waits for it.
    pub background_tasks: TaskTracker,
    pub live_snapshot: SnapshotCache,
    pub mailer: Option<Mailer>,
    pub password_hasher: PasswordHasher,
    pub photo_store: PhotoStore,
    pub position_writer: PositionWriter,
    pub rate_limits: RateLimits,
    pub token_codec: TokenCodec,
}

impl AppState {
    pub fn new(config: Config, pool: PgPool) -> anyhow::Result<Self> {
        Ok(Self(Arc::new(Services {
            background_tasks: TaskTracker::new(),
            live_snapshot: SnapshotCache::default(),
            mailer: Mailer::from_config(&config)?,
            password_hasher: PasswordHasher::default(),
            photo_store: PhotoStore::new(&config.media_url)?,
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
