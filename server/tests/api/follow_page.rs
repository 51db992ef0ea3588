use std::fs;

use serde_json::json;
use sqlx::PgPool;
use tempfile::TempDir;

use crate::util::TestApp;

const PAGE_PATH: &str = "/follow/7d0c5a0e-3b55-4d0c-9f0e-0c1d2e3f4a5b";
const PAGE: &str =
    "<!doctype html><title>Gustline</title><script src=/follow-assets/main.js></script>";

/// The returned directory holds `web/`, which is served, and `secret.txt` beside it.
fn create_app(pool: PgPool, maps_key: &str) -> (TestApp, TempDir) {
    let root_directory = TempDir::new().unwrap();
    let web_directory = root_directory.path().join("web");
    fs::create_dir(&web_directory).unwrap();
    fs::write(web_directory.join("index.html"), PAGE).unwrap();
    fs::write(web_directory.join("main.js"), "console.log(1);".repeat(100)).unwrap();
    fs::write(root_directory.path().join("secret.txt"), "secret").unwrap();
    let variables = [
        ("WEB_DIRECTORY", web_directory.to_str().unwrap()),
        ("GOOGLE_MAPS_WEB_API_KEY", maps_key),
    ];
    (TestApp::with_variables(pool, &variables), root_directory)
}

#[sqlx::test]
async fn serves_the_page_without_a_token(pool: PgPool) {
    let (app, _directory) = create_app(pool, "");

    assert_eq!(app.get(PAGE_PATH).await.assert_status(200).body, PAGE);
}

#[sqlx::test]
async fn page_is_not_indexed_framed_or_sent_as_referrer(pool: PgPool) {
    let (app, _directory) = create_app(pool, "");

    let response = app.get(PAGE_PATH).await;

    assert_eq!(response.get_header("x-robots-tag"), "noindex, nofollow");
    assert_eq!(response.get_header("referrer-policy"), "no-referrer");
    assert!(
        response
            .get_header("content-security-policy")
            .contains("frame-ancestors 'none'")
    );
}

#[sqlx::test]
async fn policy_allows_google_only_with_a_maps_key(pool: PgPool) {
    for (maps_key, is_google_allowed) in [("", false), ("maps-key", true)] {
        let (app, _directory) = create_app(pool.clone(), maps_key);

        let response = app.get(PAGE_PATH).await;

        let policy = response.get_header("content-security-policy");
        assert_eq!(
            policy.contains("https://*.googleapis.com"),
            is_google_allowed
        );
    }
}

#[sqlx::test]
async fn serves_assets_compressed(pool: PgPool) {
    let (app, _directory) = create_app(pool, "");

    let response = app
        .get("/follow-assets/main.js")
        .header("accept-encoding", "gzip")
        .await;

    assert_eq!(
        response.assert_status(200).get_header("content-encoding"),
        "gzip"
    );
}

#[sqlx::test]
async fn serves_nothing_outside_the_web_directory(pool: PgPool) {
    let (app, _directory) = create_app(pool, "");

    app.get("/follow-assets/..%2Fsecret.txt")
        .await
        .assert_error(404, "not_found");
}

#[sqlx::test]
async fn page_is_absent_without_a_web_directory(pool: PgPool) {
    TestApp::new(pool)
        .get(PAGE_PATH)
        .await
        .assert_error(404, "not_found");
}

#[sqlx::test]
async fn web_config_has_the_maps_key_or_null(pool: PgPool) {
    for (maps_key, expected) in [("", json!(null)), ("maps-key", json!("maps-key"))] {
        let (app, _directory) = create_app(pool.clone(), maps_key);

        let config = app.get("/public/web-config").await.parse_json();

        assert_eq!(config, json!({ "googleMapsApiKey": expected }));
    }
}
