//! High scores: one entry per session and discipline.

mod handlers;
mod queries;
mod ranking;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

pub use handlers::{ScorePeriod, ScoreScope, build_router};
pub use queries::{PersonalBest, fetch_personal_bests, replace_session_scores};

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "discipline", rename_all = "snake_case")]
pub enum Discipline {
    MaxSpeed,
    MaxAltitude,
    MaxClimb,
    Distance,
    Ascent,
}
