//! Assembles the routes of all resources and their shared layers.

use std::time::Duration;

use axum::{Router, middleware::from_fn_with_state, response::IntoResponse};
use tower_http::{catch_panic::CatchPanicLayer, compression::CompressionLayer};
use utoipa_axum::router::OpenApiRouter;

use crate::{
    auth,
    error::{ApiError, ErrorCode},
    follow_page, follows, health, live, middleware, photos, reports, scores, sessions,
    state::AppState,
    users,
};

const REQUEST_TIMEOUT: Duration = Duration::from_secs(30);
/// Allows a 10 MiB session at 300 kbit/s.
const UPLOAD_TIMEOUT: Duration = Duration::from_mins(5);

/// The routes that the OpenAPI document describes.
pub fn build_api_router() -> OpenApiRouter<AppState> {
    build_standard_router().merge(build_upload_router())
}

pub fn build_router(state: AppState) -> Router {
    let standard_router = Router::from(build_standard_router())
        .merge(follow_page::build_file_router(&state.config))
        .fallback(async || ApiError::not_found("route"))
        .method_not_allowed_fallback(async || {
            ApiError::new(
                ErrorCode::MethodNotAllowed,
                "the route does not support this method",
            )
        });
    let upload_router = Router::from(build_upload_router());
    let mut router = add_shared_layers(standard_router, REQUEST_TIMEOUT)
        .merge(add_shared_layers(upload_router, UPLOAD_TIMEOUT));
    // The layer adds headers to every response, which riders pay for as mobile data.
    if !state.config.cors_origins.is_empty() {
        router = router.layer(middleware::build_cors_layer(&state.config.cors_origins));
    }
    router.with_state(state)
}

fn build_standard_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(auth::build_router())
        .merge(auth::password_reset::build_router())
        .merge(follow_page::build_router())
        .merge(follows::build_router())
        .merge(health::build_router())
        .merge(live::build_router())
        .merge(photos::build_router())
        .merge(reports::build_router())
        .merge(scores::build_router())
        .merge(sessions::build_router())
        .merge(users::build_router())
}

fn build_upload_router() -> OpenApiRouter<AppState> {
    photos::build_upload_router().merge(sessions::build_upload_router())
}

fn add_shared_layers(router: Router<AppState>, timeout: Duration) -> Router<AppState> {
    // Outermost first. Each call of `layer` would add a boxed service that every request clones.
    router.layer((
        CompressionLayer::new(),
        from_fn_with_state(timeout, middleware::handle_request),
        CatchPanicLayer::custom(|_| {
            ApiError::from(anyhow::anyhow!("the handler panicked")).into_response()
        }),
    ))
}
