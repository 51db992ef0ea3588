//! A per-replica copy of the values that `GET /live` filters and sorts by.
//!
//! It only selects candidates. What a response contains is read from PostgreSQL per request, so a
//! stale snapshot never shows a position that the viewer may no longer see.

use std::{
    sync::{Arc, PoisonError, RwLock},
    time::{Duration, Instant},
};

use sqlx::PgPool;
use tokio::sync::Mutex;
use uuid::Uuid;

use super::{MAX_LIVE_AGE, get_server_time, position::LivePosition};

/// The first request past this age loads a new snapshot.
const RELOAD_AGE: Duration = Duration::from_secs(1);
/// Up to this age, the other requests use the old snapshot instead of waiting for that load.
const MAX_STALE_AGE: Duration = Duration::from_secs(2);
/// A smaller snapshot loads in about a millisecond, so it is loaded anew for every request.
pub const MIN_REUSED_RIDER_COUNT: usize = 500;

pub struct RiderMetrics {
    pub user_id: Uuid,
    pub lat: f64,
    pub lon: f64,
    pub alt_m: Option<f64>,
    pub climb_ms: Option<f64>,
    pub speed_ms: Option<f64>,
    pub max_speed_ms: f64,
    pub distance_m: f64,
}

impl From<&LivePosition> for RiderMetrics {
    fn from(position: &LivePosition) -> Self {
        Self {
            user_id: position.user_id,
            lat: position.lat,
            lon: position.lon,
            alt_m: position.alt_m,
            climb_ms: position.climb_ms,
            speed_ms: position.speed_ms,
            max_speed_ms: position.max_speed_ms,
            distance_m: position.distance_m,
        }
    }
}

struct Snapshot {
    load_started_at: Instant,
    riders: Arc<Vec<RiderMetrics>>,
}

#[derive(Default)]
pub struct SnapshotCache {
    snapshot: RwLock<Option<Snapshot>>,
    load_mutex: Mutex<()>,
}

impl SnapshotCache {
    /// Returns the live riders that are visible to everyone. Concurrent callers share one load.
    pub(super) async fn get_public_riders(
        &self,
        pool: &PgPool,
    ) -> sqlx::Result<Arc<Vec<RiderMetrics>>> {
        let requested_at = Instant::now();
        let is_loading = self.load_mutex.try_lock().is_err();
        let max_age = if is_loading {
            MAX_STALE_AGE
        } else {
            RELOAD_AGE
        };
        if let Some(riders) = self.find_cached_riders(requested_at, max_age) {
            return Ok(riders);
        }

        let _guard = self.load_mutex.lock().await;
        if let Some(riders) = self.find_cached_riders(requested_at, RELOAD_AGE) {
            return Ok(riders);
        }
        let load_started_at = Instant::now();
        let riders = Arc::new(fetch_public_riders(pool).await?);
        *self
            .snapshot
            .write()
            .unwrap_or_else(PoisonError::into_inner) = Some(Snapshot {
            load_started_at,
            riders: Arc::clone(&riders),
        });
        Ok(riders)
    }

    fn find_cached_riders(
        &self,
        requested_at: Instant,
        max_age: Duration,
    ) -> Option<Arc<Vec<RiderMetrics>>> {
        let guard = self.snapshot.read().unwrap_or_else(PoisonError::into_inner);
        let snapshot = guard.as_ref()?;
        let is_reused = snapshot.riders.len() >= MIN_REUSED_RIDER_COUNT;
        let max_age = if is_reused { max_age } else { Duration::ZERO };
        (requested_at <= snapshot.load_started_at + max_age).then(|| Arc::clone(&snapshot.riders))
    }
}

async fn fetch_public_riders(pool: &PgPool) -> sqlx::Result<Vec<RiderMetrics>> {
    sqlx::query_as!(
        RiderMetrics,
        "SELECT user_id, lat, lon, alt_m, climb_ms, speed_ms, max_speed_ms, distance_m
         FROM live_positions
         JOIN users ON users.id = user_id
         WHERE NOT is_ended AND updated_at > $1
             AND live_visibility = 'everyone' AND suspended_at IS NULL",
        get_server_time() - MAX_LIVE_AGE,
    )
    .fetch_all(pool)
    .await
}
