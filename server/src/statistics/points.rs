use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

const EARTH_RADIUS_M: f64 = 6_371_008.8;
const MAX_ACCURACY_M: f64 = 30.0;
/// The sampling interval of 5 s, less a tolerance for jitter.
const MIN_INTERVAL_S: f64 = 4.5;

/// A GPS fix. Unknown values are null.
#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TrackPoint {
    pub t: DateTime<Utc>,
    pub lat: f64,
    pub lon: f64,
    /// Metres above mean sea level.
    #[schema(required)]
    pub alt_m: Option<f64>,
    #[schema(required)]
    pub accuracy_m: Option<f64>,
    /// Device speed in m/s.
    #[schema(required)]
    pub speed_ms: Option<f64>,
}

impl TrackPoint {
    /// Has millisecond resolution, as the app's clock does.
    pub(super) fn get_interval_s(&self, later: &Self) -> f64 {
        (later.t.timestamp_millis() - self.t.timestamp_millis()) as f64 / 1000.0
    }

    pub(super) fn get_distance_m(&self, other: &Self) -> f64 {
        let haversine = |degrees: f64| (degrees.to_radians() / 2.0).sin().powi(2);
        let lon_scale = self.lat.to_radians().cos() * other.lat.to_radians().cos();
        let sum = haversine(other.lat - self.lat) + lon_scale * haversine(other.lon - self.lon);
        // Rounding can take the sum above 1 for antipodal positions.
        2.0 * EARTH_RADIUS_M * sum.sqrt().min(1.0).asin()
    }

    fn is_usable(&self) -> bool {
        // Receivers report (0, 0) when they have no position.
        let is_zero = self.lat == 0.0 && self.lon == 0.0;
        let is_in_range = self.lat.abs() <= 90.0 && self.lon.abs() <= 180.0;
        let is_accurate = self
            .accuracy_m
            .is_none_or(|accuracy_m| accuracy_m <= MAX_ACCURACY_M);
        !is_zero && is_in_range && is_accurate
    }
}

/// Returns the `fixes` that become track points. `fixes` must be in timestamp order.
pub fn select_points(started_at: DateTime<Utc>, fixes: &[TrackPoint]) -> Vec<TrackPoint> {
    let mut points: Vec<TrackPoint> = Vec::with_capacity(fixes.len());
    for fix in fixes {
        let is_due = points
            .last()
            .is_none_or(|last| last.get_interval_s(fix) >= MIN_INTERVAL_S);
        if is_due && fix.t >= started_at && fix.is_usable() {
            points.push(*fix);
        }
    }
    points
}
