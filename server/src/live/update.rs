//! The body of `PUT /live`, and its validation.

use chrono::{DateTime, SubsecRound, TimeDelta, Utc};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::get_server_time;
use crate::{
    auth::token::Claims,
    error::ApiResult,
    sport::Sport,
    validation::{validate_coordinates, validate_range, validate_timestamp},
};

// The bounds are far beyond any sport: a sensor glitch must not cost a rider their position.
const MAX_SPEED_MS: f64 = 100_000.0;
const MAX_LENGTH_M: f64 = 1e9;
const MAX_FIX_AGE_S: f64 = 86_400.0;

// Further digits are noise that every viewer would pay for as mobile data.
const COORDINATE_DECIMAL_COUNT: i32 = 6;
const SPEED_DECIMAL_COUNT: i32 = 2;
const ALTITUDE_DECIMAL_COUNT: i32 = 1;

/// Names ending in `Ms` are in metres per second.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PublishLivePositionRequest {
    pub session_id: Uuid,
    /// Index of the point in its session.
    #[schema(minimum = 0)]
    pub sequence_number: i32,
    pub sport: Sport,
    pub started_at: DateTime<Utc>,
    /// The phone's time minus the fix's timestamp.
    #[schema(minimum = 0, maximum = 86_400)]
    pub fix_age_s: f64,
    pub lat: f64,
    pub lon: f64,
    pub accuracy_m: Option<f64>,
    pub alt_m: Option<f64>,
    pub speed_ms: Option<f64>,
    pub climb_ms: Option<f64>,
    pub avg_speed_ms: f64,
    pub distance_m: f64,
    pub ascent_m: f64,
    pub descent_m: f64,
    pub max_speed_ms: f64,
    pub max_alt_m: Option<f64>,
    pub max_climb_ms: f64,
    #[schema(minimum = 0, maximum = 100)]
    pub battery_pct: Option<f64>,
}

/// A validated and rounded position, with a token that is not yet checked for revocation.
pub struct PositionUpdate {
    pub user_id: Uuid,
    pub token_id: Uuid,
    pub updated_at: DateTime<Utc>,
    pub values: PublishLivePositionRequest,
}

impl PositionUpdate {
    pub fn new(claims: &Claims, request: PublishLivePositionRequest) -> ApiResult<Self> {
        let values = normalize_request(request)?;
        let fix_age = TimeDelta::milliseconds((values.fix_age_s * 1000.0) as i64);
        Ok(Self {
            user_id: claims.user_id,
            token_id: claims.token_id,
            updated_at: get_server_time() - fix_age,
            values,
        })
    }
}

pub fn validate_sequence_number(sequence_number: i32) -> ApiResult<i32> {
    validate_range("sequenceNumber", sequence_number, 0..=i32::MAX)
}

fn normalize_request(request: PublishLivePositionRequest) -> ApiResult<PublishLivePositionRequest> {
    validate_coordinates(request.lat, request.lon)?;
    validate_timestamp("startedAt", request.started_at)?;
    Ok(PublishLivePositionRequest {
        session_id: request.session_id,
        sequence_number: validate_sequence_number(request.sequence_number)?,
        sport: request.sport,
        started_at: request.started_at.trunc_subsecs(3),
        fix_age_s: validate_range("fixAgeS", request.fix_age_s, 0.0..=MAX_FIX_AGE_S)?,
        lat: round_to_decimals(request.lat, COORDINATE_DECIMAL_COUNT),
        lon: round_to_decimals(request.lon, COORDINATE_DECIMAL_COUNT),
        accuracy_m: normalize_optional("accuracyM", request.accuracy_m, normalize_length)?,
        alt_m: normalize_optional("altM", request.alt_m, normalize_altitude)?,
        speed_ms: normalize_optional("speedMs", request.speed_ms, normalize_speed)?,
        climb_ms: normalize_optional("climbMs", request.climb_ms, normalize_climb)?,
        avg_speed_ms: normalize_speed("avgSpeedMs", request.avg_speed_ms)?,
        distance_m: normalize_length("distanceM", request.distance_m)?,
        ascent_m: normalize_length("ascentM", request.ascent_m)?,
        descent_m: normalize_length("descentM", request.descent_m)?,
        max_speed_ms: normalize_speed("maxSpeedMs", request.max_speed_ms)?,
        max_alt_m: normalize_optional("maxAltM", request.max_alt_m, normalize_altitude)?,
        max_climb_ms: normalize_climb("maxClimbMs", request.max_climb_ms)?,
        battery_pct: normalize_optional("batteryPct", request.battery_pct, normalize_percentage)?,
    })
}

fn normalize_optional(
    field: &str,
    value: Option<f64>,
    normalize: fn(&str, f64) -> ApiResult<f64>,
) -> ApiResult<Option<f64>> {
    value.map(|value| normalize(field, value)).transpose()
}

fn normalize_length(field: &str, length_m: f64) -> ApiResult<f64> {
    validate_range(field, round_to_decimals(length_m, 0), 0.0..=MAX_LENGTH_M)
}

fn normalize_altitude(field: &str, altitude_m: f64) -> ApiResult<f64> {
    let altitude_m = round_to_decimals(altitude_m, ALTITUDE_DECIMAL_COUNT);
    validate_range(field, altitude_m, -MAX_LENGTH_M..=MAX_LENGTH_M)
}

fn normalize_speed(field: &str, speed_ms: f64) -> ApiResult<f64> {
    validate_range(
        field,
        round_to_decimals(speed_ms, SPEED_DECIMAL_COUNT),
        0.0..=MAX_SPEED_MS,
    )
}

fn normalize_climb(field: &str, climb_ms: f64) -> ApiResult<f64> {
    let climb_ms = round_to_decimals(climb_ms, SPEED_DECIMAL_COUNT);
    validate_range(field, climb_ms, -MAX_SPEED_MS..=MAX_SPEED_MS)
}

fn normalize_percentage(field: &str, percentage: f64) -> ApiResult<f64> {
    validate_range(field, percentage.round(), 0.0..=100.0)
}

fn round_to_decimals(value: f64, decimal_count: i32) -> f64 {
    let scale = 10_f64.powi(decimal_count);
    // Adding zero turns -0.0 into 0.0, which clients would otherwise format with a minus sign.
    (value * scale).round() / scale + 0.0
}
