//! Behaviour that all routes share.

use std::time::{Duration, Instant};

use axum::{
    extract::{MatchedPath, Request, State},
    http::{HeaderName, HeaderValue, Method, header},
    middleware::Next,
    response::{IntoResponse, Response},
};
use tower_http::cors::CorsLayer;
use tracing::Instrument;

use crate::error::{ApiError, ErrorCode};

pub const UPLOAD_OFFSET: HeaderName = HeaderName::from_static("upload-offset");
pub const UPLOAD_LENGTH: HeaderName = HeaderName::from_static("upload-length");
const PREFLIGHT_MAX_AGE: Duration = Duration::from_hours(2);

/// Logs the route pattern and never the URI, whose query holds follow keys and coordinates.
pub async fn log_request(request: Request, next: Next) -> Response {
    let route = request
        .extensions()
        .get::<MatchedPath>()
        .map_or("unmatched", MatchedPath::as_str);
    let span = tracing::info_span!("request", method = %request.method(), route);
    let started_at = Instant::now();
    let response = next.run(request).instrument(span.clone()).await;

    let status = response.status().as_u16();
    let duration_ms = started_at.elapsed().as_millis();
    if status >= 400 {
        tracing::info!(parent: &span, status, duration_ms, "request refused");
    } else {
        // Polling makes thousands of successful requests per second.
        tracing::debug!(parent: &span, status, duration_ms, "request completed");
    }
    response
}

/// Bounds the time to receive the request body and to run the handler.
pub async fn enforce_timeout(
    State(timeout): State<Duration>,
    request: Request,
    next: Next,
) -> Response {
    tokio::time::timeout(timeout, next.run(request))
        .await
        .unwrap_or_else(|_| {
            let message = format!(
                "the request exceeded the timeout of {} s",
                timeout.as_secs()
            );
            ApiError::new(ErrorCode::RequestTimeout, message).into_response()
        })
}

/// Keeps positions and tokens out of the HTTP caches of phones and proxies.
pub async fn forbid_caching_by_default<B>(mut response: Response<B>) -> Response<B> {
    let headers = response.headers_mut();
    if headers.contains_key(header::CONTENT_TYPE) {
        headers
            .entry(header::CACHE_CONTROL)
            .or_insert(HeaderValue::from_static("no-store"));
    }
    response
}

pub fn build_cors_layer(origins: &[HeaderValue]) -> CorsLayer {
    CorsLayer::new()
        .allow_origin(origins.to_vec())
        .allow_methods([
            Method::GET,
            Method::HEAD,
            Method::POST,
            Method::PUT,
            Method::PATCH,
            Method::DELETE,
        ])
        .allow_headers([header::AUTHORIZATION, header::CONTENT_TYPE, UPLOAD_OFFSET])
        .expose_headers([header::RETRY_AFTER, UPLOAD_OFFSET, UPLOAD_LENGTH])
        .max_age(PREFLIGHT_MAX_AGE)
}
