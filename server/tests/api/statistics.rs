use chrono::{DateTime, TimeDelta, Utc};
use gustline_server::{
    sport::Sport,
    statistics::{TrackPoint, compute_statistics, select_points},
};
use proptest::{
    option,
    prelude::*,
    test_runner::{Config, RngSeed},
};
use serde::Deserialize;
use serde_json::{Map, Value, json};

/// The expected values are rounded to three decimals.
const TOLERANCE: f64 = 0.001;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct TestVector {
    name: String,
    sport: Sport,
    started_at: DateTime<Utc>,
    fixes: Vec<TrackPoint>,
    expected: Map<String, Value>,
}

#[test]
fn matches_the_shared_test_vectors() {
    let json = include_str!("../../../test-vectors/statistics.json");
    let vectors: Vec<TestVector> = serde_json::from_str(json).unwrap();
    assert!(!vectors.is_empty());

    for vector in vectors {
        let points = select_points(vector.started_at, &vector.fixes);
        let statistics = json!(compute_statistics(vector.sport, &points));
        for (key, expected) in &vector.expected {
            let actual = &statistics[key];
            let is_match = match (actual.as_f64(), expected.as_f64()) {
                (Some(actual), Some(expected)) => (actual - expected).abs() <= TOLERANCE,
                _ => actual == expected,
            };
            assert!(
                is_match,
                "{}: {key} is {actual}, expected {expected}",
                vector.name
            );
        }
    }
}

/// Mostly plausible fixes, mixed with every kind of float, including NaN and the infinities.
fn generate_fixes() -> impl Strategy<Value = Vec<TrackPoint>> {
    let generate_value = |min: f64, max: f64| prop_oneof![4 => min..max, 1 => prop::num::f64::ANY];
    let fix = (
        0..12_000_i64,
        generate_value(46.0, 46.002),
        generate_value(7.0, 7.002),
        option::of(generate_value(400.0, 440.0)),
        option::of(generate_value(0.0, 35.0)),
        option::of(generate_value(-1.0, 40.0)),
    );
    prop::collection::vec(fix, 0..60).prop_map(|fixes| {
        let mut t = DateTime::UNIX_EPOCH;
        let fixes =
            fixes
                .into_iter()
                .map(|(interval_ms, lat, lon, alt_m, accuracy_m, speed_ms)| {
                    t += TimeDelta::milliseconds(interval_ms);
                    TrackPoint {
                        t,
                        lat,
                        lon,
                        alt_m,
                        accuracy_m,
                        speed_ms,
                    }
                });
        fixes.collect()
    })
}

proptest! {
    #![proptest_config(Config {
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..Config::default()
    })]

    #[test]
    fn values_stay_within_the_limits_of_the_sport(fixes in generate_fixes()) {
        let points = select_points(DateTime::UNIX_EPOCH, &fixes);

        let statistics = compute_statistics(Sport::Kite, &points);

        prop_assert!((0.0..=35.0).contains(&statistics.max_speed_ms));
        prop_assert!((0.0..=35.0).contains(&statistics.avg_speed_ms));
        prop_assert!((0.0..=3.0).contains(&statistics.max_climb_ms));
        prop_assert!(statistics.distance_m.is_finite());
        prop_assert!((statistics.ascent_m + statistics.descent_m).is_finite());
    }
}
