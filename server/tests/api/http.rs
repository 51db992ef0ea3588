//! Behaviour that all routes share.

use std::{convert::Infallible, future::pending};

use axum::{
    body::{Body, Bytes},
    http::Method,
    response::IntoResponse,
};
use futures_util::stream;
use gustline_server::error::ApiError;
use serde_json::json;
use sqlx::PgPool;

use crate::util::TestApp;

const ALLOWED_ORIGIN: &str = "https://preview.example";

fn create_app_with_cors(pool: PgPool) -> TestApp {
    TestApp::with_variables(
        pool,
        &[(
            "CORS_ORIGINS",
            "http://localhost:8081, https://preview.example/",
        )],
    )
}

#[sqlx::test]
async fn health_is_ok_with_a_reachable_database(pool: PgPool) {
    TestApp::new(pool).get("/health").await.assert_status(200);
}

#[sqlx::test]
async fn health_is_unavailable_without_a_database(pool: PgPool) {
    pool.close().await;

    TestApp::new(pool)
        .get("/health")
        .await
        .assert_error(503, "service_unavailable");
}

#[sqlx::test]
async fn unknown_route_has_the_error_shape(pool: PgPool) {
    TestApp::new(pool)
        .get("/unknown")
        .await
        .assert_error(404, "not_found");
}

#[sqlx::test]
async fn unsupported_method_has_the_error_shape(pool: PgPool) {
    TestApp::new(pool)
        .post("/health")
        .await
        .assert_error(405, "method_not_allowed");
}

#[sqlx::test]
async fn unsupported_method_on_an_upload_route_has_the_error_shape(pool: PgPool) {
    TestApp::new(pool)
        .request(Method::PUT, "/sessions")
        .await
        .assert_error(405, "method_not_allowed");
}

#[sqlx::test]
async fn malformed_id_has_the_error_shape(pool: PgPool) {
    TestApp::new(pool)
        .get("/public/live/42")
        .await
        .assert_error(404, "not_found");
}

#[sqlx::test]
async fn malformed_json_has_the_error_shape(pool: PgPool) {
    let request = TestApp::new(pool)
        .post("/auth/login")
        .header("content-type", "application/json");

    request
        .body("{")
        .await
        .assert_error(400, "malformed_request");
}

#[sqlx::test]
async fn missing_content_type_has_the_error_shape(pool: PgPool) {
    let response = TestApp::new(pool).post("/auth/login").body("{}").await;

    response.assert_error(415, "unsupported_media_type");
}

#[sqlx::test]
async fn every_json_content_type_is_accepted(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Mia").await;

    for content_type in [
        "Application/JSON",
        "application/json ; charset=utf-8",
        "application/merge-patch+json",
    ] {
        let request = user.patch("/me").header("content-type", content_type);
        let response = request.body(r#"{"units":"imperial"}"#).await;
        assert_eq!(response.status, 200, "{content_type}");
    }
}

#[sqlx::test]
async fn json_suffix_is_refused_outside_the_application_type(pool: PgPool) {
    let request = TestApp::new(pool)
        .post("/auth/login")
        .header("content-type", "text/plain+json");

    request
        .body("{}")
        .await
        .assert_error(415, "unsupported_media_type");
}

#[sqlx::test]
async fn oversized_body_names_the_limit(pool: PgPool) {
    let body = json!({ "email": "x".repeat(16 * 1024), "password": "" });

    let response = TestApp::new(pool).post("/auth/login").json(body).await;

    let error = response.assert_error(413, "payload_too_large").parse_json();
    assert_eq!(
        error["message"],
        "the request body exceeds the limit of 16384 bytes"
    );
}

#[sqlx::test]
async fn stalled_body_times_out(pool: PgPool) {
    let request = TestApp::new(pool)
        .post("/auth/login")
        .header("content-type", "application/json");
    let stalled_body = Body::from_stream(stream::pending::<Result<Bytes, Infallible>>());

    tokio::time::pause();
    let response = request.body(stalled_body).await;
    tokio::time::resume();

    response.assert_error(408, "request_timeout");
}

#[sqlx::test]
async fn stalled_upload_times_out_after_5_minutes(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Mia").await;
    let request = user
        .post("/sessions")
        .header("content-type", "application/json");
    // Pauses the clock at the first read of the body, which follows the token's query.
    let body = stream::once(async {
        tokio::time::pause();
        pending::<Result<Bytes, Infallible>>().await
    });

    let response = request.body(Body::from_stream(body)).await;
    tokio::time::resume();

    let error = response.assert_error(408, "request_timeout").parse_json();
    assert_eq!(
        error["message"],
        "the request exceeded the timeout of 300 s"
    );
}

#[sqlx::test]
async fn json_is_compressed_on_request(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Mia").await;

    let response = user.get("/live").header("accept-encoding", "gzip").await;

    assert_eq!(response.get_header("content-encoding"), "gzip");
}

#[sqlx::test]
async fn json_is_not_cacheable(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Mia").await;

    assert_eq!(
        user.get("/live").await.get_header("cache-control"),
        "no-store"
    );
}

#[sqlx::test]
async fn cors_preflight_allows_the_upload_headers(pool: PgPool) {
    let request = create_app_with_cors(pool).request(Method::OPTIONS, "/me");

    let response = request
        .header("origin", ALLOWED_ORIGIN)
        .header("access-control-request-method", "PATCH")
        .await;

    assert_eq!(
        response
            .assert_status(200)
            .get_header("access-control-allow-origin"),
        ALLOWED_ORIGIN
    );
    assert_eq!(
        response.get_header("access-control-allow-headers"),
        "authorization,content-type,upload-offset"
    );
}

#[sqlx::test]
async fn cors_exposes_the_upload_headers(pool: PgPool) {
    let response = create_app_with_cors(pool)
        .get("/me")
        .header("origin", ALLOWED_ORIGIN)
        .await;

    assert_eq!(
        response.get_header("access-control-expose-headers"),
        "retry-after,upload-offset,upload-length"
    );
}

#[sqlx::test]
async fn cors_does_not_allow_an_unlisted_origin(pool: PgPool) {
    let request = create_app_with_cors(pool).get("/health");

    let response = request.header("origin", "https://other.example").await;

    assert!(!response.headers.contains_key("access-control-allow-origin"));
}

#[sqlx::test]
async fn deadlock_answers_503(pool: PgPool) {
    let error = sqlx::query("DO $$ BEGIN RAISE deadlock_detected; END $$")
        .execute(&pool)
        .await
        .unwrap_err();

    assert_eq!(ApiError::from(error).into_response().status(), 503);
}
