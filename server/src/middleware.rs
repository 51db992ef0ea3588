//! Behaviour that all routes share.

use std::time::{Duration, Instant};

use axum::{
    extract::{MatchedPath, Request, State},
    http::{HeaderMap, HeaderName, HeaderValue, Method, header},
    middleware::Next,
    response::{IntoResponse, Response},
};
use tower_http::cors::CorsLayer;

use crate::error::{ApiError, ErrorCode, FailureCause};

pub const UPLOAD_OFFSET: HeaderName = HeaderName::from_static("upload-offset");
pub const UPLOAD_LENGTH: HeaderName = HeaderName::from_static("upload-length");
const PREFLIGHT_MAX_AGE: Duration = Duration::from_hours(2);

/// Applies the timeout, the cache policy and the log. They share one middleware function, because
/// each such function boxes a service and a future per request.
pub async fn handle_request(
    State(timeout): State<Duration>,
    request: Request,
    next: Next,
) -> Response {
    let method = request.method().clone();
    let route = request.extensions().get::<MatchedPath>().cloned();
    let started_at = Instant::now();
    // Bounds the time to receive the request body and to run the handler.
    let mut response = tokio::time::timeout(timeout, next.run(request))
        .await
        .unwrap_or_else(|_| build_timeout_response(timeout));
    forbid_caching_by_default(response.headers_mut());
    log_response(&method, route.as_ref(), &response, started_at.elapsed());
    response
}

fn build_timeout_response(timeout: Duration) -> Response {
    let message = format!(
        "the request exceeded the timeout of {} s",
        timeout.as_secs()
    );
    ApiError::new(ErrorCode::RequestTimeout, message).into_response()
}

/// Keeps positions and tokens out of the HTTP caches of phones and proxies.
fn forbid_caching_by_default(headers: &mut HeaderMap) {
    if headers.contains_key(header::CONTENT_TYPE) {
        headers
            .entry(header::CACHE_CONTROL)
            .or_insert(HeaderValue::from_static("no-store"));
    }
}

/// Logs the route pattern and never the URI, whose query holds follow keys and coordinates.
fn log_response(
    method: &Method,
    route: Option<&MatchedPath>,
    response: &Response,
    duration: Duration,
) {
    let route = route.map_or("unmatched", MatchedPath::as_str);
    let status = response.status().as_u16();
    let duration_ms = duration.as_millis();
    if let Some(FailureCause(error)) = response.extensions().get() {
        tracing::error!(%method, route, status, duration_ms, %error, "request failed");
    } else if status >= 400 {
        tracing::info!(%method, route, status, duration_ms, "request refused");
    } else {
        // Polling makes thousands of successful requests per second.
        tracing::debug!(%method, route, status, duration_ms, "request completed");
    }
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
