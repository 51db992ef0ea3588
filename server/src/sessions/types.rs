use std::{fmt, str::FromStr};

use anyhow::Context;
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    error::ApiResult,
    sport::Sport,
    statistics::Statistics,
    validation::{validate_text, validate_timestamp},
};

const MAX_TITLE_LENGTH: usize = 60;

/// What followers see of a session. It has no coordinates.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionSummary {
    pub id: Uuid,
    pub sport: Sport,
    pub title: String,
    pub started_at: DateTime<Utc>,
    pub ended_at: DateTime<Utc>,
    pub duration_s: i64,
    #[serde(flatten)]
    pub statistics: Statistics,
}

/// What the owner sees of a session.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Session {
    #[serde(flatten)]
    pub summary: SessionSummary,
    /// The session was published live.
    pub live: bool,
    /// At most 100 points in Google's encoded polyline format, with precision 5.
    pub thumbnail_polyline: String,
    /// The number of completely uploaded photos.
    pub photo_count: i64,
}

/// The sort key of the last session of a page.
#[derive(Clone, Copy)]
pub struct SessionCursor {
    pub started_at: DateTime<Utc>,
    pub id: Uuid,
}

impl From<&Session> for SessionCursor {
    fn from(session: &Session) -> Self {
        Self {
            started_at: session.summary.started_at,
            id: session.summary.id,
        }
    }
}

impl fmt::Display for SessionCursor {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(
            formatter,
            "{}_{}",
            self.started_at.timestamp_micros(),
            self.id
        )
    }
}

impl FromStr for SessionCursor {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> anyhow::Result<Self> {
        let (timestamp_us, id) = text.split_once('_').context("the separator is missing")?;
        let started_at = DateTime::from_timestamp_micros(timestamp_us.parse()?)
            .context("the timestamp is out of range")?;
        validate_timestamp("cursor", started_at)?;
        Ok(Self {
            started_at,
            id: id.parse()?,
        })
    }
}

pub fn validate_title(title: &str) -> ApiResult<&str> {
    validate_text("title", title, 0..=MAX_TITLE_LENGTH)
}
