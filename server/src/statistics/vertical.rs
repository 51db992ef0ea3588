use std::ops::RangeInclusive;

use super::TrackPoint;

const HYSTERESIS_M: f64 = 3.0;
const PLAUSIBLE_ALTITUDES_M: RangeInclusive<f64> = -500.0..=15_000.0;

#[derive(Default)]
pub struct VerticalTotals {
    pub max_alt_m: Option<f64>,
    pub max_climb_ms: f64,
    pub ascent_m: f64,
    pub descent_m: f64,
}

impl VerticalTotals {
    fn add_maxima(&mut self, samples: &[AltitudeSample]) {
        for [first, _, last] in samples.array_windows() {
            self.max_climb_ms = self.max_climb_ms.max(first.get_climb_ms(last));
            if PLAUSIBLE_ALTITUDES_M.contains(&last.alt_m) {
                self.max_alt_m = Some(last.alt_m.max(self.max_alt_m.unwrap_or(last.alt_m)));
            }
        }
    }

    fn add_altitude_changes(&mut self, samples: &[AltitudeSample]) {
        let mut reference_alt_m = samples[0].alt_m;
        for sample in samples {
            let change_m = sample.alt_m - reference_alt_m;
            if change_m.abs() > HYSTERESIS_M {
                self.ascent_m += change_m.max(0.0);
                self.descent_m += (-change_m).max(0.0);
                reference_alt_m = sample.alt_m;
            }
        }
    }
}

struct AltitudeSample<'a> {
    point: &'a TrackPoint,
    alt_m: f64,
}

impl AltitudeSample<'_> {
    fn get_climb_ms(&self, later: &Self) -> f64 {
        (later.alt_m - self.alt_m) / self.point.get_interval_s(later.point)
    }
}

pub fn compute_totals(points: &[TrackPoint], vertical_limit_ms: f64) -> VerticalTotals {
    let samples: Vec<_> = points
        .iter()
        .filter_map(|point| {
            Some(AltitudeSample {
                point,
                alt_m: point.alt_m?,
            })
        })
        .collect();
    let mut totals = VerticalTotals::default();
    // A change above the limit splits the track, and no value is measured across a split.
    for continuous_samples in
        samples.chunk_by(|earlier, later| earlier.get_climb_ms(later).abs() <= vertical_limit_ms)
    {
        totals.add_maxima(continuous_samples);
        totals.add_altitude_changes(continuous_samples);
    }
    totals
}
