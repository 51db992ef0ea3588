//! Live positions: publishing, reading and expiry.

mod expiry;
mod lifecycle;
mod list;
mod list_query;
mod position;
mod public;
mod publish;
mod rider;
mod snapshot;
mod update;
mod writer;

use chrono::{DateTime, SubsecRound, TimeDelta, Utc};
use utoipa_axum::{router::OpenApiRouter, routes};

pub use expiry::delete_expired_live_data;
pub use lifecycle::end_sessions_of_token;
pub use list_query::{LiveScope, LiveSort};
pub use snapshot::{MIN_REUSED_RIDER_COUNT, SnapshotCache};
pub use writer::PositionWriter;

use crate::state::AppState;

/// Past this age a rider has no signal.
const MAX_ONLINE_AGE: TimeDelta = TimeDelta::seconds(60);
/// Past this age a position is a last known position, which only friends and the link see.
const MAX_LIVE_AGE: TimeDelta = TimeDelta::minutes(10);
/// Past this age nobody sees a position or a tombstone.
const MAX_RETAINED_AGE: TimeDelta = TimeDelta::hours(24);

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(
            publish::publish_live_position,
            publish::end_live_session,
            list::list_live_riders
        ))
        .routes(routes!(publish::set_rider_status))
        .routes(routes!(rider::get_live_rider))
        .routes(routes!(public::get_public_live_rider))
}

/// Truncated to milliseconds, the precision of JavaScript's `Date`.
fn get_server_time() -> DateTime<Utc> {
    Utc::now().trunc_subsecs(3)
}
