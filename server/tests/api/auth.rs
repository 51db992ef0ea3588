use chrono::{TimeDelta, Utc};
use gustline_server::auth::token::{self, Claims, TokenCodec};
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::util::{DatabaseLock, PASSWORD, TestApp, TestRequest, TestResponse, TestUser};

async fn sign_up(app: &TestApp, field: &str, value: impl Into<Value>) -> TestResponse {
    let mut body =
        json!({ "email": "mia@example.com", "password": PASSWORD, "displayName": "Mia" });
    body[field] = value.into();
    app.post("/auth/signup").json(body).await
}

async fn log_in(app: &TestApp, email: &str, password: &str) -> TestResponse {
    app.post("/auth/login")
        .json(json!({ "email": email, "password": password }))
        .await
}

fn change_password(user: &TestUser, current: &str, new: &str) -> TestRequest {
    user.put("/me/password")
        .json(json!({ "currentPassword": current, "newPassword": new }))
}

async fn get_me_with_issued_token(app: &TestApp, response: &TestResponse) -> TestResponse {
    app.create_client(response.parse_json()["token"].as_str().unwrap())
        .get("/me")
        .await
}

async fn create_valid_claims(app: &TestApp) -> Claims {
    let user = app.create_user("Mia").await;
    app.state.token_codec.decode_token(&user.token).unwrap()
}

#[sqlx::test]
async fn sign_up_issues_a_token_for_the_new_account(pool: PgPool) {
    let app = TestApp::new(pool);

    let response = sign_up(&app, "email", " Mia@Example.COM ").await;

    let user = &response.assert_status(201).parse_json()["user"];
    assert_eq!(user["email"], "mia@example.com");
    assert_eq!(
        &get_me_with_issued_token(&app, &response).await.parse_json(),
        user
    );
}

#[sqlx::test]
async fn sign_up_refuses_a_registered_email_in_any_letter_case(pool: PgPool) {
    let app = TestApp::new(pool);
    sign_up(&app, "email", "mia@example.com")
        .await
        .assert_status(201);

    let response = sign_up(&app, "email", "MIA@example.com").await;

    assert_eq!(
        response.assert_error(409, "duplicate_email").parse_json()["field"],
        "email"
    );
}

#[sqlx::test]
async fn sign_up_names_the_invalid_field(pool: PgPool) {
    let app = TestApp::new(pool);

    for (field, value) in [
        ("email", json!("mia.example.com")),
        ("email", json!("mi\0a@example.com")),
        ("email", json!(7)),
        ("password", json!("1234567")),
        ("password", json!("x".repeat(129))),
        ("displayName", json!(" ab ")),
        ("displayName", json!("x".repeat(25))),
        ("displayName", json!("Mia\nBerg")),
    ] {
        sign_up(&app, field, value)
            .await
            .assert_invalid_field(field);
    }
}

#[sqlx::test]
async fn display_name_length_counts_characters_after_trimming(pool: PgPool) {
    let app = TestApp::new(pool);
    let display_name = "風".repeat(24);

    let response = sign_up(&app, "displayName", format!("  {display_name} ")).await;

    assert_eq!(
        response.assert_status(201).parse_json()["user"]["displayName"],
        display_name
    );
}

#[sqlx::test]
async fn login_ignores_letter_case_and_spaces_around_the_email(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Mia").await;

    let response = log_in(&app, &format!(" {} ", user.email.to_uppercase()), PASSWORD).await;

    assert_eq!(
        get_me_with_issued_token(&app, &response).await.parse_json()["id"],
        json!(user.id)
    );
}

#[sqlx::test]
async fn login_refuses_unknown_email_and_wrong_password_identically(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Mia").await;

    let wrong_password = log_in(&app, &user.email, "not the password").await;
    let unknown_email = log_in(&app, "nobody@example.com", PASSWORD).await;

    wrong_password.assert_error(401, "invalid_credentials");
    assert_eq!(unknown_email.assert_status(401).body, wrong_password.body);
}

#[sqlx::test]
async fn suspended_user_cannot_log_in(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Mia").await;
    app.suspend_user(&user).await;

    log_in(&app, &user.email, PASSWORD)
        .await
        .assert_error(403, "account_suspended");
}

#[sqlx::test]
async fn token_of_suspended_user_is_refused(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Mia").await;
    app.suspend_user(&user).await;

    user.get("/me").await.assert_error(401, "invalid_token");
}

#[sqlx::test]
async fn token_signed_with_another_secret_is_refused(pool: PgPool) {
    let app = TestApp::new(pool);
    let claims = create_valid_claims(&app).await;
    let other_codec = TokenCodec::new("another secret of at least 32 bytes").unwrap();

    let client = app.create_client(&other_codec.encode_token(&claims).unwrap());

    client.get("/me").await.assert_error(401, "invalid_token");
}

#[sqlx::test]
async fn expired_token_is_refused(pool: PgPool) {
    let app = TestApp::new(pool);
    let claims = create_valid_claims(&app).await;
    let expired_claims = Claims {
        expires_at: Utc::now() - TimeDelta::hours(1),
        ..claims
    };

    let client = app.create_client(&app.state.token_codec.encode_token(&expired_claims).unwrap());

    client.get("/me").await.assert_error(401, "invalid_token");
}

#[sqlx::test]
async fn logout_revokes_only_its_own_token(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Mia").await;
    let second_phone = app.add_device(&user).await;

    user.post("/auth/logout").await.assert_status(204);

    user.get("/me").await.assert_error(401, "invalid_token");
    second_phone.get("/me").await.assert_status(200);
}

#[sqlx::test]
async fn refresh_extends_the_token_by_a_year(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Mia").await;
    app.execute_for_user(
        &user,
        "UPDATE tokens SET expires_at = now() + '1 day' WHERE user_id = $1",
    )
    .await;

    let response = user.post("/auth/refresh").await;

    app.execute_for_user(
        &user,
        "UPDATE tokens SET expires_at = expires_at - interval '364 days' WHERE user_id = $1",
    )
    .await;
    get_me_with_issued_token(&app, &response)
        .await
        .assert_status(200);
}

#[sqlx::test]
async fn logout_revokes_the_token_from_before_a_refresh(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Mia").await;
    let renewed = user.post("/auth/refresh").await.parse_json();
    user.get("/me").await.assert_status(200);

    app.create_client(renewed["token"].as_str().unwrap())
        .post("/auth/logout")
        .await;

    user.get("/me").await.assert_error(401, "invalid_token");
}

#[sqlx::test]
async fn expiry_job_deletes_only_expired_tokens(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Mia").await;
    app.execute_for_user(
        &user,
        "UPDATE tokens SET expires_at = now() WHERE user_id = $1",
    )
    .await;
    let second_phone = app.add_device(&user).await;

    token::delete_expired_tokens(&app.state.pool).await.unwrap();

    assert_eq!(app.count_rows("tokens").await, 1);
    second_phone.get("/me").await.assert_status(200);
}

#[sqlx::test]
async fn password_change_replaces_the_password(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Mia").await;

    change_password(&user, PASSWORD, "a new password")
        .await
        .assert_status(204);

    log_in(&app, &user.email, PASSWORD).await.assert_status(401);
    log_in(&app, &user.email, "a new password")
        .await
        .assert_status(200);
}

#[sqlx::test]
async fn password_change_revokes_the_other_tokens(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Mia").await;
    let second_phone = app.add_device(&user).await;

    change_password(&user, PASSWORD, "a new password")
        .await
        .assert_status(204);

    user.get("/me").await.assert_status(200);
    second_phone
        .get("/me")
        .await
        .assert_error(401, "invalid_token");
}

#[sqlx::test]
async fn password_change_refuses_a_token_revoked_during_the_request(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    let user = app.create_user("Mia").await;
    let lock = DatabaseLock::acquire(&pool, "SELECT FROM users FOR NO KEY UPDATE").await;
    let change = tokio::spawn(change_password(&user, PASSWORD, "a new password").into_future());
    lock.wait_for_blocked_statements(1).await;

    app.execute_for_user(&user, "DELETE FROM tokens WHERE user_id = $1")
        .await;
    lock.release().await;

    change.await.unwrap().assert_error(401, "invalid_token");
}

#[sqlx::test]
async fn password_change_refuses_a_wrong_current_password(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Mia").await;

    change_password(&user, "a guess", "a new password")
        .await
        .assert_error(403, "wrong_password");
}

#[sqlx::test]
async fn password_change_refuses_a_short_new_password(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Mia").await;

    change_password(&user, PASSWORD, "short")
        .await
        .assert_invalid_field("newPassword");
}
