use super::TrackPoint;

const MIN_MOVING_SPEED_MS: f64 = 0.5;
/// Over a longer interval, the device speed at the end point does not describe the segment.
const MAX_DEVICE_SPEED_INTERVAL_S: f64 = 30.0;
const MAX_SPEED_INCREASE_MS: f64 = 6.0;

#[derive(Default)]
pub struct HorizontalTotals {
    pub distance_m: f64,
    pub moving_time_s: f64,
    pub max_speed_ms: f64,
    moving_distance_m: f64,
}

impl HorizontalTotals {
    pub fn get_avg_speed_ms(&self) -> f64 {
        if self.moving_time_s > 0.0 {
            self.moving_distance_m / self.moving_time_s
        } else {
            0.0
        }
    }

    fn add_segment(&mut self, segment: &Segment, previous: Option<&Segment>) {
        self.distance_m += segment.length_m;
        if segment.speed_ms > MIN_MOVING_SPEED_MS {
            self.moving_distance_m += segment.length_m;
            self.moving_time_s += segment.interval_s;
        }
        if previous.is_some_and(|previous| segment.is_plausible_after(previous)) {
            self.max_speed_ms = self.max_speed_ms.max(segment.speed_ms);
        }
    }
}

struct Segment<'a> {
    start: &'a TrackPoint,
    end: &'a TrackPoint,
    length_m: f64,
    interval_s: f64,
    speed_ms: f64,
}

impl<'a> Segment<'a> {
    /// Returns `None` when the implied speed exceeds `speed_limit_ms`.
    fn measure(start: &'a TrackPoint, end: &'a TrackPoint, speed_limit_ms: f64) -> Option<Self> {
        let length_m = start.get_distance_m(end);
        let interval_s = start.get_interval_s(end);
        let implied_speed_ms = length_m / interval_s;
        if implied_speed_ms > speed_limit_ms {
            return None;
        }
        let speed_ms = end
            .speed_ms
            .filter(|speed_ms| (0.0..=speed_limit_ms).contains(speed_ms))
            .filter(|_| interval_s <= MAX_DEVICE_SPEED_INTERVAL_S)
            .unwrap_or(implied_speed_ms);
        Some(Self {
            start,
            end,
            length_m,
            interval_s,
            speed_ms,
        })
    }

    /// The chord across both segments exposes a position that jumps away and back.
    fn is_plausible_after(&self, previous: &Self) -> bool {
        let chord_speed_ms =
            previous.start.get_distance_m(self.end) / previous.start.get_interval_s(self.end);
        self.speed_ms <= previous.speed_ms.min(chord_speed_ms) + MAX_SPEED_INCREASE_MS
    }
}

pub fn compute_totals(points: &[TrackPoint], speed_limit_ms: f64) -> HorizontalTotals {
    let mut totals = HorizontalTotals::default();
    let mut previous = None;
    for [start, end] in points.array_windows() {
        let segment = Segment::measure(start, end, speed_limit_ms);
        if let Some(segment) = &segment {
            totals.add_segment(segment, previous.as_ref());
        }
        previous = segment;
    }
    totals
}
