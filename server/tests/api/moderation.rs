//! Reports, and the operator's subcommands run through the real binary.

use std::process::{Command, Output};

use serde_json::{Value, json};
use sqlx::{ConnectOptions, PgPool};
use uuid::Uuid;

use crate::util::{SessionBuilder, TestApp, TestRequest, TestUser};

/// A rider with one ranked session, which another user has reported.
struct ReportedScore {
    app: TestApp,
    rider: TestUser,
    reporter: TestUser,
    session: SessionBuilder,
}

impl ReportedScore {
    async fn create(pool: PgPool) -> Self {
        let app = TestApp::new(pool);
        let (rider, reporter) = (app.create_user("Mia").await, app.create_user("Tom").await);
        let session = SessionBuilder::default().upload(&rider).await;
        let case = Self {
            app,
            rider,
            reporter,
            session,
        };
        case.send_report(json!(session.id), "Recorded\nin a car")
            .await
            .assert_status(204);
        case
    }

    fn send_report(&self, session_id: Value, reason: &str) -> TestRequest {
        let body = json!({ "userId": self.rider.id, "sessionId": session_id, "reason": reason });
        self.reporter.post("/reports").json(body)
    }

    fn try_command(&self, command_line: &str) -> Output {
        Command::new(env!("CARGO_BIN_EXE_gustline-server"))
            .args(command_line.split(' '))
            .env_clear()
            .env(
                "DATABASE_URL",
                self.app
                    .state
                    .pool
                    .connect_options()
                    .to_url_lossy()
                    .as_str(),
            )
            .output()
            .unwrap()
    }

    fn run_command(&self, command_line: &str) -> String {
        let output = self.try_command(command_line);
        assert!(output.status.success(), "{output:?}");
        String::from_utf8(output.stdout).unwrap()
    }

    fn run_session_command(&self, name: &str) {
        self.run_command(&format!("{name} {} {}", self.rider.id, self.session.id));
    }

    /// The listed reports without their first two columns, the ID and the time.
    fn list_reports(&self) -> Vec<String> {
        let output = self.run_command("list-reports");
        let rows = output.lines().skip(1);
        rows.map(|row| row.splitn(3, '\t').last().unwrap().to_owned())
            .collect()
    }
}

#[sqlx::test]
async fn lists_reports_of_scores_and_of_users(pool: PgPool) {
    let case = ReportedScore::create(pool).await;

    case.send_report(Value::Null, "Offensive name")
        .await
        .assert_status(204);

    let users = format!("{}\t{}\tMia", case.reporter.id, case.rider.id);
    let expected = [
        format!("{users}\t{}\tRecorded in a car", case.session.id),
        format!("{users}\t-\tOffensive name"),
    ];
    assert_eq!(case.list_reports(), expected);
}

#[sqlx::test]
async fn repeated_report_is_stored_once(pool: PgPool) {
    let case = ReportedScore::create(pool).await;

    for session_id in [json!(case.session.id), Value::Null, Value::Null] {
        case.send_report(session_id, "Cheating")
            .await
            .assert_status(204);
    }

    assert_eq!(case.app.count_rows("reports").await, 2);
}

#[sqlx::test]
async fn refuses_a_report_of_an_unknown_session(pool: PgPool) {
    let case = ReportedScore::create(pool).await;

    case.send_report(json!(Uuid::new_v4()), "Cheating")
        .await
        .assert_error(404, "not_found");
}

#[sqlx::test]
async fn refuses_a_reason_with_a_terminal_escape_sequence(pool: PgPool) {
    let case = ReportedScore::create(pool).await;

    case.send_report(Value::Null, "\x1b[2J")
        .await
        .assert_invalid_field("reason");
}

#[sqlx::test]
async fn refuses_a_report_of_oneself(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Mia").await;

    let response = user
        .post("/reports")
        .json(json!({ "userId": user.id, "reason": "Test" }))
        .await;

    response.assert_invalid_field("userId");
}

#[sqlx::test]
async fn dismiss_report_closes_the_report(pool: PgPool) {
    let case = ReportedScore::create(pool).await;

    case.run_command("dismiss-report 1");

    assert_eq!(case.app.count_rows("reports").await, 0);
}

#[sqlx::test]
async fn remove_scores_unranks_the_session_and_keeps_it_for_its_owner(pool: PgPool) {
    let case = ReportedScore::create(pool).await;

    case.run_session_command("remove-scores");

    assert_eq!(case.app.count_rows("scores").await, 0);
    assert_eq!(case.app.count_rows("reports").await, 0);
    case.rider
        .get(case.session.get_path())
        .await
        .assert_status(200);
}

#[sqlx::test]
async fn changing_the_sport_does_not_restore_removed_scores(pool: PgPool) {
    let case = ReportedScore::create(pool).await;
    case.run_session_command("remove-scores");

    let edit = case
        .rider
        .patch(case.session.get_path())
        .json(json!({ "sport": "wind" }));
    edit.await.assert_status(200);

    assert_eq!(case.app.count_rows("scores").await, 0);
}

#[sqlx::test]
async fn restore_scores_ranks_the_session_again(pool: PgPool) {
    let case = ReportedScore::create(pool).await;
    case.run_session_command("remove-scores");

    case.run_session_command("restore-scores");

    assert_eq!(case.reporter.list_ranked_speeds("").await, json!([10.0]));
}

#[sqlx::test]
async fn suspend_user_refuses_the_token_and_hides_the_scores(pool: PgPool) {
    let case = ReportedScore::create(pool).await;

    case.run_command(&format!("suspend-user {}", case.rider.id));

    case.rider
        .get("/me")
        .await
        .assert_error(401, "invalid_token");
    assert_eq!(case.reporter.list_ranked_speeds("").await, json!([]));
    assert_eq!(case.app.count_rows("reports").await, 0);
}

#[sqlx::test]
async fn unsuspend_user_restores_access_and_scores(pool: PgPool) {
    let case = ReportedScore::create(pool).await;
    case.app.suspend_user(&case.rider).await;

    case.run_command(&format!("unsuspend-user {}", case.rider.id));

    assert_eq!(case.rider.list_ranked_speeds("").await, json!([10.0]));
}

#[sqlx::test]
async fn command_fails_for_an_unknown_id(pool: PgPool) {
    let case = ReportedScore::create(pool).await;
    let id = Uuid::nil();

    for command_line in [
        format!("suspend-user {id}"),
        format!("remove-scores {id} {id}"),
        "dismiss-report 9".to_owned(),
    ] {
        let output = case.try_command(&command_line);
        assert!(!output.status.success());
        assert!(
            String::from_utf8(output.stderr)
                .unwrap()
                .ends_with("not found\n")
        );
    }
}
