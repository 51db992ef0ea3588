//! Converts between track points and the parallel arrays of `session_tracks`.

use sqlx::PgExecutor;
use uuid::Uuid;

use crate::{
    database::collect_column,
    error::{ApiError, ApiResult},
    statistics::TrackPoint,
};

pub async fn insert_track(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    session_id: Uuid,
    points: &[TrackPoint],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO session_tracks
             (user_id, session_id, times, lats, lons, alts_m, accuracies_m, speeds_ms)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)",
        user_id,
        session_id,
        &collect_column(points, |point| point.t),
        &collect_column(points, |point| point.lat),
        &collect_column(points, |point| point.lon),
        &collect_column(points, |point| point.alt_m) as &[Option<f64>],
        &collect_column(points, |point| point.accuracy_m) as &[Option<f64>],
        &collect_column(points, |point| point.speed_ms) as &[Option<f64>],
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn fetch_track(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    session_id: Uuid,
) -> ApiResult<Vec<TrackPoint>> {
    let track = sqlx::query!(
        r#"SELECT times, lats, lons,
               alts_m AS "alts_m: Vec<Option<f64>>",
               accuracies_m AS "accuracies_m: Vec<Option<f64>>",
               speeds_ms AS "speeds_ms: Vec<Option<f64>>"
           FROM session_tracks
           WHERE user_id = $1 AND session_id = $2"#,
        user_id,
        session_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("session"))?;
    let points = (0..track.times.len()).map(|index| TrackPoint {
        t: track.times[index],
        lat: track.lats[index],
        lon: track.lons[index],
        alt_m: track.alts_m[index],
        accuracy_m: track.accuracies_m[index],
        speed_ms: track.speeds_ms[index],
    });
    Ok(points.collect())
}
