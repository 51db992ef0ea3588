//! The server binary: its log, start-up and shutdown.

use std::process::Command;

use axum::http::Method;
use serde_json::{Value, json};
use sqlx::{ConnectOptions, PgPool};
use uuid::Uuid;

use crate::util::{
    DatabaseLock, LiveSession, PASSWORD, ServerProcess, TestApp, build_position_body, wait_until,
};

async fn start_server(pool: &PgPool, variables: &[(&str, &str)]) -> ServerProcess {
    ServerProcess::start(pool.connect_options().to_url_lossy().as_str(), variables).await
}

#[test]
fn missing_variable_stops_the_server_with_its_name() {
    let mut command = Command::new(env!("CARGO_BIN_EXE_gustline-server"));

    let output = command.arg("serve").env_clear().output().unwrap();

    assert!(!output.status.success());
    assert_eq!(
        str::from_utf8(&output.stderr).unwrap(),
        "Error: DATABASE_URL is required\n"
    );
}

#[sqlx::test]
async fn follow_url_has_the_port_that_the_system_chose(pool: PgPool) {
    let server = start_server(&pool, &[("BIND_ADDRESS", "127.0.0.1:0")]).await;
    let rider = TestApp::new(pool)
        .create_user("Mia")
        .await
        .connect_to(&[&server]);

    let account = rider.update_settings(json!({ "publicFollow": true })).await;

    let follow_url = account["followUrl"].as_str().unwrap();
    assert!(
        follow_url.starts_with(&format!("{}/follow/", server.url)),
        "{follow_url}"
    );
}

#[sqlx::test]
async fn failed_request_is_logged_with_its_route_and_cause(pool: PgPool) {
    let server = start_server(&pool, &[]).await;
    let rider = TestApp::new(pool.clone()).create_user("Mia").await;
    sqlx::query("DROP TABLE follows CASCADE")
        .execute(&pool)
        .await
        .unwrap();

    let response = rider.connect_to(&[&server]).get("/follows").await;

    response.assert_error(500, "internal_error");
    let log = server.read_log();
    let entry = log.lines().find(|line| line.contains("request failed"));
    let entry = entry.expect(&log);
    assert!(entry.contains(r#"method=GET route="/follows""#), "{entry}");
    assert!(entry.contains(r#""follows" does not exist"#), "{entry}");
}

#[sqlx::test]
async fn debug_log_has_no_secret_address_or_coordinate(pool: PgPool) {
    let server = start_server(&pool, &[("RUST_LOG", "debug")]).await;
    let rider = TestApp::new(pool).create_user("Mia").await;
    let remote_rider = rider.connect_to(&[&server]);
    let link = rider.enable_follow_link().await;
    let account = json!({ "email": rider.email, "password": PASSWORD, "displayName": "Mia" });
    let build_position =
        |lat| build_position_body(Uuid::new_v4(), 0, json!({ "lat": lat, "lon": 117.654_32 }));

    for (method, path, body, expected_status) in [
        (Method::POST, "/auth/signup", account.clone(), 409),
        (Method::POST, "/auth/login", account, 200),
        (Method::PUT, "/live", build_position(json!(76.987_65)), 204),
        (Method::PUT, "/live", build_position(json!("76.98765")), 422),
        (
            Method::GET,
            "/live?origin=76.98765,117.65432",
            Value::Null,
            200,
        ),
        (
            Method::GET,
            "/live?bbox=76.98765,117.65432",
            Value::Null,
            422,
        ),
        (Method::GET, &link, Value::Null, 200),
        (Method::GET, &format!("/unknown{link}"), Value::Null, 404),
    ] {
        let response = remote_rider.request(method, path).json(body).await;
        assert_eq!(response.status, expected_status, "{path}");
    }

    let log = server.read_log();
    let (_, follow_key) = link.split_once('=').unwrap();
    assert!(log.contains("/public/live/{userId}"), "{log}");
    for secret in [
        &rider.token,
        &rider.email,
        PASSWORD,
        follow_key,
        "76.98765",
        "117.65432",
    ] {
        assert!(!log.contains(secret), "the log contains {secret}");
    }
}

#[sqlx::test]
async fn shutdown_completes_the_request_in_flight(pool: PgPool) {
    let mut server = start_server(&pool, &[]).await;
    let app = TestApp::new(pool.clone());
    let rider = app.create_user("Mia").await.connect_to(&[&server]);
    let session = LiveSession::start(&rider).await;
    let lock = DatabaseLock::acquire(&pool, "LOCK live_positions").await;
    let response = tokio::spawn(session.publish(1).into_future());
    wait_until("the write waits for the lock", async || {
        let sql = "SELECT FROM pg_stat_activity
                   WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE '%unnest%'";
        sqlx::query(sql).fetch_optional(&pool).await.unwrap()
    })
    .await;

    server.request_shutdown();
    wait_until("shutdown begins", async || {
        server.read_log().find("shutting down")
    })
    .await;
    lock.release().await;

    response.await.unwrap().assert_status(204);
    assert!(server.wait_for_exit().await.success());
}
