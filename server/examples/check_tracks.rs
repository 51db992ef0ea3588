//! Checks the statistics of recorded tracks. `docs/statistics.md` describes the directory.
//!
//! Usage: `cargo run --example check_tracks -- TRACKS_DIRECTORY`

use std::{
    collections::BTreeMap,
    fs,
    path::{Path, PathBuf},
};

use anyhow::{Context, ensure};
use clap::Parser;
use gustline_server::{
    sport::Sport,
    statistics::{Statistics, TrackPoint, compute_statistics, select_points},
};
use serde::Deserialize;

const RELATIVE_TOLERANCE: f64 = 0.001;
const ABSOLUTE_TOLERANCE: f64 = 0.01;

#[derive(Parser)]
struct Cli {
    #[arg(env = "TRACKS_DIRECTORY")]
    tracks_directory: PathBuf,
}

#[derive(Deserialize)]
struct ExpectedTrack {
    sport: Sport,
    #[serde(flatten)]
    values: BTreeMap<String, Option<f64>>,
}

fn main() -> anyhow::Result<()> {
    let directory = Cli::parse().tracks_directory;
    let json = fs::read(directory.join("expected.json")).context("cannot read expected.json")?;
    let tracks: BTreeMap<String, ExpectedTrack> = serde_json::from_slice(&json)?;
    ensure!(!tracks.is_empty(), "expected.json lists no track");

    let mut mismatch_count = 0;
    for (file_name, expected) in &tracks {
        let statistics = replay_track(&directory.join(file_name), expected.sport)
            .with_context(|| format!("cannot replay {file_name}"))?;
        let actual_values = serde_json::to_value(statistics)?;
        for (key, &expected_value) in &expected.values {
            let actual_value = actual_values[key].as_f64();
            if !is_within_tolerance(actual_value, expected_value) {
                eprintln!("{file_name}: {key} is {actual_value:?}, expected {expected_value:?}");
                mismatch_count += 1;
            }
        }
    }
    ensure!(mismatch_count == 0, "{mismatch_count} values differ");
    println!("{} tracks match", tracks.len());
    Ok(())
}

fn replay_track(path: &Path, sport: Sport) -> anyhow::Result<Statistics> {
    let fixes: Vec<TrackPoint> = csv::Reader::from_path(path)?
        .deserialize()
        .collect::<Result<_, _>>()?;
    let started_at = fixes.first().context("the file has no fix")?.t;
    Ok(compute_statistics(
        sport,
        &select_points(started_at, &fixes),
    ))
}

fn is_within_tolerance(actual: Option<f64>, expected: Option<f64>) -> bool {
    let (Some(actual), Some(expected)) = (actual, expected) else {
        return actual == expected;
    };
    (actual - expected).abs() <= (expected.abs() * RELATIVE_TOLERANCE).max(ABSOLUTE_TOLERANCE)
}
