use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "sport", rename_all = "snake_case")]
pub enum Sport {
    Kite,
    Wind,
    Paragliding,
    HangGliding,
    Ski,
    Snowboard,
    Bike,
    Run,
    Hike,
    Other,
}
