//! Session statistics, as defined in `docs/statistics.md`.
//!
//! The app implements the same rules; `test-vectors/statistics.json` pins both implementations.

mod horizontal;
mod limits;
mod points;
mod vertical;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

pub use points::{TrackPoint, select_points};

use crate::sport::Sport;
use limits::SportLimits;

/// Values computed from a track. The suffix `Ms` means metres per second.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Statistics {
    pub point_count: i32,
    pub distance_m: f64,
    pub moving_time_s: f64,
    pub avg_speed_ms: f64,
    pub max_speed_ms: f64,
    /// Null when the track has no three consecutive plausible altitudes.
    #[schema(required)]
    pub max_alt_m: Option<f64>,
    pub max_climb_ms: f64,
    pub ascent_m: f64,
    pub descent_m: f64,
}

/// Computes the statistics of `points`, which must be a result of [`select_points`].
pub fn compute_statistics(sport: Sport, points: &[TrackPoint]) -> Statistics {
    let limits = SportLimits::for_sport(sport);
    let horizontal = horizontal::compute_totals(points, limits.speed_ms);
    let vertical = vertical::compute_totals(points, limits.vertical_speed_ms);
    Statistics {
        point_count: i32::try_from(points.len()).unwrap_or(i32::MAX),
        distance_m: horizontal.distance_m,
        moving_time_s: horizontal.moving_time_s,
        avg_speed_ms: horizontal.get_avg_speed_ms(),
        max_speed_ms: horizontal.max_speed_ms,
        max_alt_m: vertical.max_alt_m,
        max_climb_ms: vertical.max_climb_ms,
        ascent_m: vertical.ascent_m,
        descent_m: vertical.descent_m,
    }
}
