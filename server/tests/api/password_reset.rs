use futures_util::future::join_all;
use gustline_server::auth::password_reset::delete_expired_codes;
use serde_json::json;
use sqlx::PgPool;

use crate::util::{DatabaseLock, FakeSmtpServer, PASSWORD, TestApp, TestRequest, TestUser};

const NEW_PASSWORD: &str = "a brand new password";
const WRONG_CODE: &str = "wrong code";

struct ResetCase {
    app: TestApp,
    smtp_server: FakeSmtpServer,
    user: TestUser,
}

impl ResetCase {
    async fn create(pool: PgPool) -> Self {
        let smtp_server = FakeSmtpServer::start().await;
        let app = TestApp::with_variables(pool, &smtp_server.get_variables());
        Self {
            user: app.create_user("Mia").await,
            app,
            smtp_server,
        }
    }

    /// Requests a reset, and returns the code from the delivered mail.
    async fn request_code(&mut self) -> String {
        self.app
            .request_password_reset(&self.user.email)
            .await
            .assert_status(204);
        let mail = self.smtp_server.mails.try_recv().unwrap();
        let is_code = |line: &&str| line.len() == 8 && line.parse::<u32>().is_ok();
        mail.text.lines().find(is_code).unwrap().to_owned()
    }

    fn confirm_code(&self, code: &str) -> TestRequest {
        self.confirm_code_with(&self.user.email, code, NEW_PASSWORD)
    }

    fn confirm_code_with(&self, email: &str, code: &str, new_password: &str) -> TestRequest {
        let body = json!({ "email": email, "code": code, "newPassword": new_password });
        self.app.post("/auth/password-reset/confirm").json(body)
    }

    fn log_in(&self, password: &str) -> TestRequest {
        self.app
            .post("/auth/login")
            .json(json!({ "email": self.user.email, "password": password }))
    }

    async fn set_code_age(&self, age_minutes: i32) {
        sqlx::query("UPDATE password_resets SET created_at = now() - $1 * interval '1 minute'")
            .bind(age_minutes)
            .execute(&self.app.state.pool)
            .await
            .unwrap();
    }
}

#[sqlx::test]
async fn mail_goes_to_the_address_however_it_was_typed(pool: PgPool) {
    let mut case = ResetCase::create(pool).await;

    case.app
        .request_password_reset(&format!(" {} ", case.user.email.to_uppercase()))
        .await;

    let mail = case.smtp_server.mails.try_recv().unwrap();
    assert_eq!(mail.recipient, case.user.email);
    assert!(
        mail.text
            .contains("From: Gustline <no-reply@gustline.test>"),
        "{}",
        mail.text
    );
}

#[sqlx::test]
async fn code_from_the_mail_replaces_the_password(pool: PgPool) {
    let mut case = ResetCase::create(pool).await;
    let code = case.request_code().await;

    case.confirm_code(&code).await.assert_status(200);

    case.log_in(NEW_PASSWORD).await.assert_status(200);
    case.log_in(PASSWORD).await.assert_status(401);
}

#[sqlx::test]
async fn reset_issues_a_token_and_revokes_the_others(pool: PgPool) {
    let mut case = ResetCase::create(pool).await;
    let code = case.request_code().await;

    let login = case.confirm_code(&code).await.parse_json();

    case.app
        .create_client(login["token"].as_str().unwrap())
        .get("/me")
        .await
        .assert_status(200);
    case.user
        .get("/me")
        .await
        .assert_error(401, "invalid_token");
}

#[sqlx::test]
async fn ignores_spaces_in_the_code(pool: PgPool) {
    let mut case = ResetCase::create(pool).await;
    let code = case.request_code().await;

    case.confirm_code(&format!(" {} {} ", &code[..4], &code[4..]))
        .await
        .assert_status(200);
}

#[sqlx::test]
async fn code_works_once_even_for_concurrent_requests(pool: PgPool) {
    let mut case = ResetCase::create(pool).await;
    let code = case.request_code().await;

    let responses = join_all((0..3).map(|_| case.confirm_code(&code).into_future())).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 200)
            .count(),
        1
    );
    case.confirm_code(&code)
        .await
        .assert_error(422, "invalid_reset_code");
}

#[sqlx::test]
async fn code_expires_after_30_minutes(pool: PgPool) {
    let mut case = ResetCase::create(pool).await;
    let code = case.request_code().await;

    case.set_code_age(31).await;

    case.confirm_code(&code)
        .await
        .assert_error(422, "invalid_reset_code");
}

#[sqlx::test]
async fn code_allows_5_attempts(pool: PgPool) {
    for (wrong_attempt_count, expected_status) in [(4, 200), (5, 422)] {
        let mut case = ResetCase::create(pool.clone()).await;
        let code = case.request_code().await;

        for _ in 0..wrong_attempt_count {
            case.confirm_code(WRONG_CODE)
                .await
                .assert_error(422, "invalid_reset_code");
        }

        case.confirm_code(&code)
            .await
            .assert_status(expected_status);
    }
}

#[sqlx::test]
async fn code_does_not_work_for_another_account(pool: PgPool) {
    let mut case = ResetCase::create(pool).await;
    let other_user = case.app.create_user("Tom").await;
    let code = case.request_code().await;

    let response = case
        .confirm_code_with(&other_user.email, &code, NEW_PASSWORD)
        .await;

    response.assert_error(422, "invalid_reset_code");
}

#[sqlx::test]
async fn short_new_password_does_not_use_up_the_code(pool: PgPool) {
    let mut case = ResetCase::create(pool).await;
    let code = case.request_code().await;

    case.confirm_code_with(&case.user.email, &code, "short")
        .await
        .assert_invalid_field("newPassword");

    case.confirm_code(&code).await.assert_status(200);
}

#[sqlx::test]
async fn second_request_within_a_minute_keeps_the_first_code(pool: PgPool) {
    let mut case = ResetCase::create(pool).await;
    let code = case.request_code().await;
    // In the future, so that the result does not depend on the duration of the test.
    case.set_code_age(-10).await;

    case.app
        .request_password_reset(&case.user.email)
        .await
        .assert_status(204);

    assert!(case.smtp_server.mails.is_empty());
    case.confirm_code(&code).await.assert_status(200);
}

#[sqlx::test]
async fn later_request_replaces_the_code(pool: PgPool) {
    let mut case = ResetCase::create(pool).await;
    let first_code = case.request_code().await;
    case.set_code_age(2).await;

    let second_code = case.request_code().await;

    case.confirm_code(&first_code).await.assert_status(422);
    case.confirm_code(&second_code).await.assert_status(200);
}

#[sqlx::test]
async fn unknown_address_gets_the_same_responses_and_no_mail(pool: PgPool) {
    let mut case = ResetCase::create(pool).await;
    case.request_code().await;

    case.app
        .request_password_reset("nobody@example.com")
        .await
        .assert_status(204);
    let refusal = case
        .confirm_code_with("nobody@example.com", WRONG_CODE, NEW_PASSWORD)
        .await;

    assert!(case.smtp_server.mails.is_empty());
    assert_eq!(refusal.body, case.confirm_code(WRONG_CODE).await.body);
}

#[sqlx::test]
async fn response_does_not_wait_for_the_account_lookup(pool: PgPool) {
    let case = ResetCase::create(pool.clone()).await;
    let lock = DatabaseLock::acquire(&pool, "LOCK users").await;

    let request = case
        .app
        .post("/auth/password-reset")
        .json(json!({ "email": case.user.email }));

    request.await.assert_status(204);
    lock.release().await;
}

#[sqlx::test]
async fn answers_503_without_smtp_url(pool: PgPool) {
    let response = TestApp::new(pool)
        .request_password_reset("mia@example.com")
        .await;

    response.assert_error(503, "service_unavailable");
}

#[sqlx::test]
async fn job_deletes_only_expired_codes(pool: PgPool) {
    let mut case = ResetCase::create(pool.clone()).await;
    case.request_code().await;

    for (age_minutes, expected_row_count) in [(20, 1), (31, 0)] {
        case.set_code_age(age_minutes).await;
        delete_expired_codes(&pool).await.unwrap();
        assert_eq!(
            case.app.count_rows("password_resets").await,
            expected_row_count
        );
    }
}
