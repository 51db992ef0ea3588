//! The filter and sort parameters of `GET /live`.

use std::num::NonZeroUsize;

use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};

use super::snapshot::RiderMetrics;
use crate::error::{ApiError, ApiResult};

/// `proximity` puts the nearest rider first, the others the highest value. Unknown values are last.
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
    origin: Option<Origin>,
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

    pub fn is_in_area(&self, rider: &RiderMetrics) -> bool {
        self.bbox.as_ref().is_none_or(|bbox| bbox.contains(rider))
    }

    /// A higher value sorts first.
    pub fn compute_sort_value(&self, rider: &RiderMetrics, is_followed: bool) -> f64 {
        let value = match self.sort {
            None => Some(f64::from(is_followed)),
            Some(LiveSort::Proximity) => self
                .origin
                .as_ref()
                .map(|origin| origin.compute_angle_cosine(rider)),
            Some(LiveSort::Altitude) => rider.alt_m,
            Some(LiveSort::Climb) => rider.climb_ms,
            Some(LiveSort::Speed) => rider.speed_ms,
            Some(LiveSort::MaxSpeed) => Some(rider.max_speed_ms),
            Some(LiveSort::SessionDistance) => Some(rider.distance_m),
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
    fn contains(&self, rider: &RiderMetrics) -> bool {
        let is_within_longitudes = if self.west <= self.east {
            (self.west..=self.east).contains(&rider.lon)
        } else {
            rider.lon >= self.west || rider.lon <= self.east
        };
        is_within_longitudes && (self.south..=self.north).contains(&rider.lat)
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

#[derive(Deserialize)]
#[serde(try_from = "String")]
struct Origin {
    lat_sine: f64,
    lat_cosine: f64,
    lon: f64,
}

impl Origin {
    /// The cosine of the great-circle angle. It orders like the distance, reversed, at less cost.
    fn compute_angle_cosine(&self, rider: &RiderMetrics) -> f64 {
        let (lat_sine, lat_cosine) = rider.lat.to_radians().sin_cos();
        let lon_difference_cosine = (rider.lon - self.lon).to_radians().cos();
        self.lat_sine * lat_sine + self.lat_cosine * lat_cosine * lon_difference_cosine
    }
}

impl TryFrom<String> for Origin {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        let [lat, lon] = parse_degrees(&text, [90.0, 180.0]).ok_or("must be lat,lon in degrees")?;
        let (lat_sine, lat_cosine) = lat.to_radians().sin_cos();
        Ok(Self {
            lat_sine,
            lat_cosine,
            lon,
        })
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
