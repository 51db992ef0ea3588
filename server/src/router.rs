//! Assembles the routes of all resources and their shared layers.

use std::time::Duration;

use axum::{
    Router,
    middleware::{from_fn, from_fn_with_state, map_response},
    response::IntoResponse,
};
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
    let upload_routes = OpenApiRouter::new()
        .merge(photos::build_upload_router())
        .merge(sessions::build_upload_router())
        .layer(from_fn_with_state(
            UPLOAD_TIMEOUT,
            middleware::enforce_timeout,
        ));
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
        .layer(from_fn_with_state(
            REQUEST_TIMEOUT,
            middleware::enforce_timeout,
        ))
        .merge(upload_routes)
}

pub fn build_router(state: AppState) -> Router {
    let mut router = Router::from(build_api_router())
        .merge(follow_page::build_file_router(&state.config))
        .fallback(async || ApiError::not_found("route"))
        .method_not_allowed_fallback(async || {
            ApiError::new(
                ErrorCode::MethodNotAllowed,
                "the route does not support this method",
            )
        })
        // Outermost first. Each call of `layer` would add a boxed service that every request clones.
        .layer((
            from_fn(middleware::log_request),
            CompressionLayer::new(),
            map_response(middleware::forbid_caching_by_default),
            CatchPanicLayer::custom(|_| {
                ApiError::from(anyhow::anyhow!("the handler panicked")).into_response()
            }),
        ));
    // The layer adds headers to every response, which riders pay for as mobile data.
    if !state.config.cors_origins.is_empty() {
        router = router.layer(middleware::build_cors_layer(&state.config.cors_origins));
    }
    router.with_state(state)
}
