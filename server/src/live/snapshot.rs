//! A per-replica copy of the values that `GET /live` filters and sorts by.
//!
//! It only selects candidates. What a response contains is read from PostgreSQL per request, so a
//! stale snapshot never shows a position that the viewer may no longer see.

use std::{
    sync::Arc,
    time::{Duration, Instant},
};

use sqlx::PgPool;
use tokio::sync::Mutex;
use uuid::Uuid;

use super::{MAX_LIVE_AGE, get_server_time, position::LivePosition};

const MAX_SNAPSHOT_AGE: Duration = Duration::from_secs(1);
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

impl Snapshot {
    fn can_serve(&self, requested_at: Instant) -> bool {
        let is_reused = self.riders.len() >= MIN_REUSED_RIDER_COUNT;
        let max_age = if is_reused {
            MAX_SNAPSHOT_AGE
        } else {
            Duration::ZERO
        };
        requested_at <= self.load_started_at + max_age
    }
}

#[derive(Default)]
pub struct SnapshotCache(Mutex<Option<Snapshot>>);

impl SnapshotCache {
    /// Returns the live riders that are visible to everyone. Concurrent callers share one load.
    pub(super) async fn get_public_riders(
        &self,
        pool: &PgPool,
    ) -> sqlx::Result<Arc<Vec<RiderMetrics>>> {
        let requested_at = Instant::now();
        let mut cached = self.0.lock().await;
        if let Some(snapshot) = cached
            .as_ref()
            .filter(|snapshot| snapshot.can_serve(requested_at))
        {
            return Ok(Arc::clone(&snapshot.riders));
        }
        let load_started_at = Instant::now();
        let riders = Arc::new(fetch_public_riders(pool).await?);
        *cached = Some(Snapshot {
            load_started_at,
            riders: Arc::clone(&riders),
        });
        Ok(riders)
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
