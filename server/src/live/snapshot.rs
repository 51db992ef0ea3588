//! A per-replica copy of the public positions, from which `GET /live` lists strangers.
//!
//! A snapshot can be 2 s old. Each request therefore leaves out the positions that were withdrawn
//! since, so it never shows one that the viewer may no longer see.

use std::{
    sync::{Arc, PoisonError, RwLock},
    time::{Duration, Instant},
};

use futures_util::TryStreamExt;
use sqlx::PgPool;
use tokio::sync::Mutex;

use super::{get_server_time, list_query::Candidate, position::stream_public_positions};

/// The first request past this age loads a new snapshot.
const RELOAD_AGE: Duration = Duration::from_secs(1);
/// Up to this age, the other requests use the old snapshot instead of waiting for that load.
const MAX_STALE_AGE: Duration = Duration::from_secs(2);
/// A smaller snapshot loads in a few milliseconds, so it is loaded anew for every request.
pub const MIN_REUSED_RIDER_COUNT: usize = 500;

pub(super) struct Snapshot {
    load_started_at: Instant,
    /// The `pg_snapshot` from just before the load: the transactions that `candidates` reflects.
    pub committed_transactions: String,
    pub candidates: Vec<Candidate>,
}

impl Snapshot {
    async fn load(pool: &PgPool) -> sqlx::Result<Self> {
        let load_started_at = Instant::now();
        let committed_transactions =
            sqlx::query_scalar!(r#"SELECT pg_current_snapshot()::text AS "transactions!""#)
                .fetch_one(pool)
                .await?;
        let candidates = stream_public_positions(pool, get_server_time())
            .map_ok(Candidate::from)
            .try_collect()
            .await?;
        Ok(Self {
            load_started_at,
            committed_transactions,
            candidates,
        })
    }
}

#[derive(Default)]
pub struct SnapshotCache {
    snapshot: RwLock<Option<Arc<Snapshot>>>,
    load_mutex: Mutex<()>,
}

impl SnapshotCache {
    /// Concurrent callers share one load.
    pub(super) async fn get_snapshot(&self, pool: &PgPool) -> sqlx::Result<Arc<Snapshot>> {
        let requested_at = Instant::now();
        let is_loading = self.load_mutex.try_lock().is_err();
        let max_age = if is_loading {
            MAX_STALE_AGE
        } else {
            RELOAD_AGE
        };
        if let Some(snapshot) = self.find_cached_snapshot(requested_at, max_age) {
            return Ok(snapshot);
        }

        let _guard = self.load_mutex.lock().await;
        if let Some(snapshot) = self.find_cached_snapshot(requested_at, RELOAD_AGE) {
            return Ok(snapshot);
        }
        let snapshot = Arc::new(Snapshot::load(pool).await?);
        *self
            .snapshot
            .write()
            .unwrap_or_else(PoisonError::into_inner) = Some(Arc::clone(&snapshot));
        Ok(snapshot)
    }

    fn find_cached_snapshot(
        &self,
        requested_at: Instant,
        max_age: Duration,
    ) -> Option<Arc<Snapshot>> {
        let guard = self.snapshot.read().unwrap_or_else(PoisonError::into_inner);
        let snapshot = guard.as_ref()?;
        let is_reused = snapshot.candidates.len() >= MIN_REUSED_RIDER_COUNT;
        let max_age = if is_reused { max_age } else { Duration::ZERO };
        (requested_at <= snapshot.load_started_at + max_age).then(|| Arc::clone(snapshot))
    }
}
