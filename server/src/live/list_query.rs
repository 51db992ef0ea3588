//! The filter and sort parameters of `GET /live`.

use std::num::NonZeroUsize;

use chrono::{DateTime, Utc};
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};

use super::position::LivePosition;
use crate::error::{ApiError, ApiResult};

/// A position, prepared for sorting by proximity.
pub struct Candidate {
    pub position: LivePosition,
    direction: UnitVector,
}

impl From<LivePosition> for Candidate {
    fn from(position: LivePosition) -> Self {
        Self {
            direction: UnitVector::from_coordinates(position.lat, position.lon),
            position,
        }
    }
}

/// `proximity` puts the nearest rider first, the others the highest value. Unknown values are last,
/// as are the speed and the climb of a rider who has been silent for over 60 s.
#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum LiveSort {
    Proximity,
    Altitude,
    Climb,
    Speed,
    MaxSpeed,
    SessionDistance,
}

/// `following` keeps the caller and the riders whom they follow.
#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum LiveScope {
    All,
    Following,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct LiveListQuery {
    /// `west,south,east,north` in degrees. With `west` above `east` it crosses 180°.
    #[param(value_type = Option<String>)]
    bbox: Option<BoundingBox>,
    /// `lat,lon` in degrees. Required for `sort=proximity`.
    #[param(value_type = Option<String>)]
    origin: Option<UnitVector>,
    /// Without it, the caller and the riders whom they follow come first.
    sort: Option<LiveSort>,
    pub scope: Option<LiveScope>,
    /// Applied after sorting.
    #[param(value_type = Option<u32>, minimum = 1)]
    limit: Option<NonZeroUsize>,
}

impl LiveListQuery {
    pub fn validate(&self) -> ApiResult<()> {
        if self.sort == Some(LiveSort::Proximity) && self.origin.is_none() {
            return Err(ApiError::invalid_field(
                "origin",
                "is required with sort=proximity",
            ));
        }
        Ok(())
    }

    pub fn get_limit(&self) -> usize {
        self.limit.map_or(usize::MAX, NonZeroUsize::get)
    }

    pub fn is_in_area(&self, position: &LivePosition) -> bool {
        self.bbox
            .as_ref()
            .is_none_or(|bbox| bbox.contains(position))
    }

    /// A higher value sorts first.
    pub fn compute_sort_value(
        &self,
        candidate: &Candidate,
        is_followed: bool,
        online_after: DateTime<Utc>,
    ) -> f64 {
        let position = &candidate.position;
        let is_online = || position.is_online(online_after);
        let value = match self.sort {
            None => Some(f64::from(is_followed)),
            Some(LiveSort::Proximity) => self
                .origin
                .as_ref()
                .map(|origin| origin.compute_angle_cosine(&candidate.direction)),
            Some(LiveSort::Altitude) => position.alt_m,
            Some(LiveSort::Climb) => position.climb_ms.filter(|_| is_online()),
            Some(LiveSort::Speed) => position.speed_ms.filter(|_| is_online()),
            Some(LiveSort::MaxSpeed) => Some(position.max_speed_ms),
            Some(LiveSort::SessionDistance) => Some(position.distance_m),
        };
        value.unwrap_or(f64::NEG_INFINITY)
    }
}

#[derive(Deserialize)]
#[serde(try_from = "String")]
struct BoundingBox {
    west: f64,
    south: f64,
    east: f64,
    north: f64,
}

impl BoundingBox {
    fn contains(&self, position: &LivePosition) -> bool {
        let is_within_longitudes = if self.west <= self.east {
            (self.west..=self.east).contains(&position.lon)
        } else {
            position.lon >= self.west || position.lon <= self.east
        };
        is_within_longitudes && (self.south..=self.north).contains(&position.lat)
    }
}

impl TryFrom<String> for BoundingBox {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        parse_degrees(&text, [180.0, 90.0, 180.0, 90.0])
            .map(|[west, south, east, north]| Self {
                west,
                south,
                east,
                north,
            })
            .filter(|bbox| bbox.south <= bbox.north)
            .ok_or("must be west,south,east,north in degrees, with south not above north")
    }
}

/// The direction of a point from the centre of the Earth.
#[derive(Deserialize)]
#[serde(try_from = "String")]
struct UnitVector {
    x: f64,
    y: f64,
    z: f64,
}

impl UnitVector {
    fn from_coordinates(lat: f64, lon: f64) -> Self {
        let (lat_sine, lat_cosine) = lat.to_radians().sin_cos();
        let (lon_sine, lon_cosine) = lon.to_radians().sin_cos();
        Self {
            x: lat_cosine * lon_cosine,
            y: lat_cosine * lon_sine,
            z: lat_sine,
        }
    }

    /// The cosine of the great-circle angle. It orders like the distance, reversed, at less cost.
    fn compute_angle_cosine(&self, other: &Self) -> f64 {
        self.x * other.x + self.y * other.y + self.z * other.z
    }
}

impl TryFrom<String> for UnitVector {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        let [lat, lon] = parse_degrees(&text, [90.0, 180.0]).ok_or("must be lat,lon in degrees")?;
        Ok(Self::from_coordinates(lat, lon))
    }
}

/// Parses `N` comma-separated numbers, each with a magnitude of at most its entry in `limits`.
fn parse_degrees<const N: usize>(text: &str, limits: [f64; N]) -> Option<[f64; N]> {
    let values: Vec<f64> = text
        .split(',')
        .map(|value| value.trim().parse().ok())
        .collect::<Option<_>>()?;
    let values = <[f64; N]>::try_from(values).ok()?;
    values
        .iter()
        .zip(limits)
        .all(|(value, limit)| value.abs() <= limit)
        .then_some(values)
}
