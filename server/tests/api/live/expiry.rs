use gustline_server::live::delete_expired_live_data;
use sqlx::PgPool;

use crate::util::{LiveSession, TestApp};

/// Returns the remaining numbers of positions, track points and sessions.
async fn run_job_after(app: &TestApp, interval: &str) -> [i64; 3] {
    app.age_live_data(interval).await;
    delete_expired_live_data(&app.state.pool).await.unwrap();
    [
        app.count_rows("live_positions").await,
        app.count_rows("live_track_points").await,
        app.count_rows("live_sessions").await,
    ]
}

#[sqlx::test]
async fn deletes_a_last_known_position_and_its_track_after_24_hours(pool: PgPool) {
    let app = TestApp::new(pool);
    LiveSession::start(&app.create_user("Mia").await).await;

    assert_eq!(run_job_after(&app, "23 hours").await, [1, 1, 1]);
    assert_eq!(run_job_after(&app, "61 minutes").await, [0, 0, 0]);
}

#[sqlx::test]
async fn deletes_a_tombstone_after_24_hours(pool: PgPool) {
    let app = TestApp::new(pool);
    LiveSession::start(&app.create_user("Mia").await)
        .await
        .end(0)
        .await;

    assert_eq!(run_job_after(&app, "23 hours").await, [0, 0, 1]);
    assert_eq!(run_job_after(&app, "61 minutes").await, [0, 0, 0]);
}

#[sqlx::test]
async fn replaced_phone_stays_refused_during_a_session_of_several_days(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;
    let home_session = LiveSession::start(&rider).await;
    let field_session = LiveSession::start(&rider).await;

    for sequence_number in 1..=3 {
        run_job_after(&app, "20 hours").await;
        field_session
            .publish(sequence_number)
            .await
            .assert_status(204);
    }

    home_session
        .publish(1)
        .await
        .assert_error(409, "live_session_replaced");
}

#[sqlx::test]
async fn deletes_a_withdrawal_after_2_minutes(pool: PgPool) {
    let app = TestApp::new(pool);
    LiveSession::start(&app.create_user("Mia").await)
        .await
        .end(0)
        .await;

    run_job_after(&app, "1 minute").await;
    assert_ne!(app.count_rows("live_withdrawals").await, 0);
    run_job_after(&app, "61 seconds").await;
    assert_eq!(app.count_rows("live_withdrawals").await, 0);
}
