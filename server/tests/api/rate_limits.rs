use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::util::{LiveSession, PASSWORD, TestApp, TestResponse};

fn create_app(pool: PgPool, trusted_proxy_count: &str) -> TestApp {
    let variables = [
        ("AUTH_RATE_LIMIT_PER_MINUTE", "1"),
        ("USER_RATE_LIMIT_PER_MINUTE", "1"),
        ("TRUSTED_PROXY_COUNT", trusted_proxy_count),
    ];
    TestApp::with_variables(pool, &variables)
}

async fn log_in(app: &TestApp, email: &str, forwarded_for: &str) -> TestResponse {
    let body = json!({ "email": email, "password": PASSWORD });
    app.post("/auth/login")
        .header("x-forwarded-for", forwarded_for)
        .json(body)
        .await
}

#[sqlx::test]
async fn refusal_names_the_limit_and_the_wait(pool: PgPool) {
    let app = create_app(pool, "0");
    log_in(&app, "a@example.com", "").await.assert_status(401);

    let response = app.post("/auth/signup").json(json!({})).await;

    let message = &response.assert_error(429, "rate_limited").parse_json()["message"];
    assert_eq!(
        message,
        "the limit of 1 requests per minute per client address is exceeded"
    );
    assert!((1..=60).contains(&response.get_header("retry-after").parse::<u32>().unwrap()));
}

#[sqlx::test]
async fn ignores_forwarded_addresses_without_a_trusted_proxy(pool: PgPool) {
    let app = create_app(pool, "0");

    log_in(&app, "a@example.com", "192.0.2.1")
        .await
        .assert_status(401);
    log_in(&app, "b@example.com", "192.0.2.2")
        .await
        .assert_status(429);
}

#[sqlx::test]
async fn counts_forwarded_addresses_from_the_right(pool: PgPool) {
    let app = create_app(pool, "2");

    log_in(
        &app,
        "a@example.com",
        "198.51.100.1, 192.0.2.1, 203.0.113.1",
    )
    .await
    .assert_status(401);
    log_in(
        &app,
        "b@example.com",
        "198.51.100.2, 192.0.2.1, 203.0.113.2",
    )
    .await
    .assert_status(429);
    log_in(
        &app,
        "c@example.com",
        "198.51.100.1, 192.0.2.2, 203.0.113.1",
    )
    .await
    .assert_status(401);
}

#[sqlx::test]
async fn addresses_of_one_ipv6_prefix_share_a_limit(pool: PgPool) {
    let app = create_app(pool, "1");

    log_in(&app, "a@example.com", "2001:db8::1")
        .await
        .assert_status(401);
    log_in(&app, "b@example.com", "2001:db8::2")
        .await
        .assert_status(429);
}

#[sqlx::test]
async fn limits_logins_per_account_across_addresses(pool: PgPool) {
    let app = create_app(pool, "1");

    log_in(&app, "mia@example.com", "192.0.2.1")
        .await
        .assert_status(401);
    log_in(&app, "MIA@example.com", "192.0.2.2")
        .await
        .assert_error(429, "rate_limited");
}

#[sqlx::test]
async fn limits_other_routes_per_user(pool: PgPool) {
    let app = create_app(pool, "0");
    let mia = app.create_user("Mia").await;

    mia.get("/me").await.assert_status(200);
    app.add_device(&mia)
        .await
        .get("/live")
        .await
        .assert_error(429, "rate_limited");
    app.create_user("Noah")
        .await
        .get("/live")
        .await
        .assert_status(200);
}

#[sqlx::test]
async fn limits_the_follow_link_per_address(pool: PgPool) {
    let app = create_app(pool, "0");

    app.get(format!("/public/live/{}", Uuid::new_v4()))
        .await
        .assert_status(404);
    app.get(format!("/public/live/{}", Uuid::new_v4()))
        .await
        .assert_error(429, "rate_limited");
}

#[sqlx::test]
async fn limits_positions_per_token(pool: PgPool) {
    let app = create_app(pool, "0");
    let rider = app.create_user("Mia").await;

    let session = LiveSession::start(&rider).await;

    session.publish(1).await.assert_error(429, "rate_limited");
}

#[sqlx::test]
async fn revoked_token_does_not_use_up_the_limit_of_its_user(pool: PgPool) {
    let app = create_app(pool, "0");
    let lost_phone = app.create_user("Mia").await;
    app.execute_for_user(&lost_phone, "DELETE FROM tokens WHERE user_id = $1")
        .await;

    lost_phone.get("/me").await.assert_status(401);

    app.add_device(&lost_phone)
        .await
        .get("/me")
        .await
        .assert_status(200);
}
