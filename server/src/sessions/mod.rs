//! Uploaded sessions. Only their owner reads them; the server computes their statistics.

mod handlers;
mod queries;
mod thumbnail;
mod tracks;
mod types;
mod upload;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use queries::fetch_sessions;
pub use types::SessionSummary;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_sessions))
        .routes(routes!(
            handlers::get_session,
            handlers::update_session,
            handlers::delete_session
        ))
}

pub fn build_upload_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(upload::create_session))
}
