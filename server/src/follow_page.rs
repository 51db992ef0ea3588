//! The follow page's files and its configuration.

use axum::{
    Json, Router,
    extract::State,
    handler::HandlerWithoutStateExt,
    http::{HeaderMap, HeaderName, HeaderValue, header},
    middleware::map_response_with_state,
    response::{IntoResponse, Response},
};
use serde::Serialize;
use tower_http::services::{ServeDir, ServeFile};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{config::Config, error::ApiError, state::AppState};

const POLICY_WITHOUT_MAP: &str = "default-src 'self'; img-src 'self' data:; \
    style-src 'self' 'unsafe-inline'; \
    base-uri 'none'; form-action 'none'; frame-ancestors 'none'; object-src 'none'";

/// Google's allowlist for the Maps JavaScript API, without inline scripts.
const POLICY_WITH_GOOGLE_MAPS: &str = "default-src 'self'; \
    script-src 'self' 'unsafe-eval' blob: https://*.googleapis.com https://*.gstatic.com \
        https://*.google.com https://*.ggpht.com https://*.googleusercontent.com; \
    img-src 'self' data: https://*.googleapis.com https://*.gstatic.com https://*.google.com \
        https://*.googleusercontent.com; \
    connect-src 'self' data: blob: https://*.googleapis.com https://*.gstatic.com \
        https://*.google.com; \
    style-src 'self' 'unsafe-inline' https://fonts.googleapis.com; \
    font-src 'self' https://fonts.gstatic.com; frame-src https://*.google.com; worker-src blob:; \
    base-uri 'none'; form-action 'none'; frame-ancestors 'none'; object-src 'none'";

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_web_config))
}

/// Serves `WEB_DIRECTORY`, or nothing when it is unset.
pub fn build_file_router(config: &Config) -> Router<AppState> {
    let Some(directory) = &config.web_directory else {
        return Router::new();
    };
    let not_found = (async || ApiError::not_found("file")).into_service();
    Router::new()
        .route_service(
            "/follow/{userId}",
            ServeFile::new(directory.join("index.html")),
        )
        .nest_service(
            "/follow-assets",
            ServeDir::new(directory).fallback(not_found),
        )
        .layer(map_response_with_state(
            build_page_headers(config),
            add_headers,
        ))
}

fn build_page_headers(config: &Config) -> HeaderMap {
    let policy = match config.google_maps_web_api_key {
        Some(_) => POLICY_WITH_GOOGLE_MAPS,
        None => POLICY_WITHOUT_MAP,
    };
    [
        (header::CONTENT_SECURITY_POLICY, policy),
        (header::REFERRER_POLICY, "no-referrer"),
        (header::X_CONTENT_TYPE_OPTIONS, "nosniff"),
        (HeaderName::from_static("x-robots-tag"), "noindex, nofollow"),
        // Revalidated on each visit, so that a deployment takes effect at once.
        (header::CACHE_CONTROL, "no-cache"),
    ]
    .into_iter()
    .map(|(name, value)| (name, HeaderValue::from_static(value)))
    .collect()
}

async fn add_headers(State(headers): State<HeaderMap>, response: Response) -> impl IntoResponse {
    (headers, response)
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct WebConfig {
    /// Without a key, the page draws the track on a plain canvas.
    #[schema(required)]
    google_maps_api_key: Option<String>,
}

/// Get the configuration of the follow page.
#[utoipa::path(get, path = "/public/web-config", tag = "public", security(()),
    responses((status = OK, description = "The configuration", body = WebConfig)))]
async fn get_web_config(State(state): State<AppState>) -> Json<WebConfig> {
    Json(WebConfig {
        google_maps_api_key: state.config.google_maps_web_api_key.clone(),
    })
}
