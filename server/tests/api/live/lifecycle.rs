use serde_json::json;
use sqlx::PgPool;

use crate::util::{LiveSession, TestApp, collect_field};

#[sqlx::test]
async fn end_removes_position_and_track(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;
    let session = LiveSession::start(&rider).await;

    session.end(0).await;

    assert_eq!(app.count_rows("live_positions").await, 0);
    assert_eq!(app.count_rows("live_track_points").await, 0);
}

#[sqlx::test]
async fn delayed_position_does_not_revive_an_ended_session(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;
    let session = LiveSession::start(&rider).await;
    session.end(3).await;

    session.publish(3).await.assert_status(204);

    rider.get_rider(&rider).await.assert_status(404);
}

#[sqlx::test]
async fn end_that_arrives_before_the_first_position_still_applies(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;
    let session = LiveSession::new(&rider);
    session.end(0).await;

    session.publish(0).await.assert_status(204);

    rider.get_rider(&rider).await.assert_status(404);
}

#[sqlx::test]
async fn end_wins_a_race_with_its_last_position(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;

    for _ in 0..20 {
        let session = LiveSession::start(&rider).await;
        let (response, ()) = tokio::join!(session.publish(1).into_future(), session.end(1));
        response.assert_status(204);
        assert_eq!(app.count_rows("live_positions").await, 0);
    }
}

#[sqlx::test]
async fn repeated_end_does_not_lower_the_tombstone(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;
    let session = LiveSession::start(&rider).await;
    session.end(9).await;
    session.end(2).await;

    session.publish(5).await.assert_status(204);

    rider.get_rider(&rider).await.assert_status(404);
}

#[sqlx::test]
async fn live_resumes_within_a_session_with_a_new_track(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;
    let session = LiveSession::start(&rider).await;
    session.end(0).await;

    session.publish(7).await.assert_status(204);

    assert_eq!(
        collect_field(&rider.fetch_own_detail().await["track"], "sequenceNumber"),
        json!([7])
    );
}

#[sqlx::test]
async fn delayed_end_keeps_a_resumed_session(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;
    let session = LiveSession::start(&rider).await;
    session.publish(7).await;

    session.end(3).await;

    rider.get_rider(&rider).await.assert_status(200);
}

#[sqlx::test]
async fn delayed_end_keeps_another_session(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;
    let current_session = LiveSession::start(&rider).await;

    LiveSession::new(&rider).end(50).await;

    current_session.publish(1).await.assert_status(204);
    assert_eq!(app.count_rows("live_track_points").await, 2);
}

#[sqlx::test]
async fn end_without_parameters_is_final(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;
    let session = LiveSession::start(&rider).await;

    rider.delete("/live").await.assert_status(204);

    session.publish(100).await.assert_status(204);
    rider.get_rider(&rider).await.assert_status(404);
}

#[sqlx::test]
async fn end_refuses_a_sequence_number_without_a_session(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;

    rider
        .delete("/live?sequenceNumber=3")
        .await
        .assert_invalid_field("sessionId");
}

#[sqlx::test]
async fn end_does_not_affect_another_users_session(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;
    let other_user = app.create_user("Noah").await;
    let session = LiveSession::start(&rider).await;

    other_user
        .delete(format!("/live?sessionId={}", session.id))
        .await
        .assert_status(204);

    rider.get_rider(&rider).await.assert_status(200);
}

#[sqlx::test]
async fn later_session_replaces_the_other_phone(pool: PgPool) {
    let app = TestApp::new(pool);
    let home_phone = app.create_user("Mia").await;
    let field_phone = app.add_device(&home_phone).await;
    let home_session = LiveSession::start(&home_phone).await;
    let field_session = LiveSession::start(&field_phone).await;

    home_session
        .publish(1)
        .await
        .assert_error(409, "live_session_replaced");

    assert_eq!(
        home_phone.fetch_own_detail().await["position"]["sessionId"],
        json!(field_session.id)
    );
}

#[sqlx::test]
async fn replaced_session_stays_refused_after_the_later_one_ends(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;
    let replaced_session = LiveSession::start(&rider).await;
    LiveSession::start(&rider).await.end(0).await;

    replaced_session
        .publish(1)
        .await
        .assert_error(409, "live_session_replaced");
}

#[sqlx::test]
async fn logout_ends_the_session_of_its_token_permanently(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;
    let next_login = app.add_device(&rider).await;
    let session = LiveSession::start(&rider).await;

    rider.post("/auth/logout").await.assert_status(204);

    let same_session = json!({ "sessionId": session.id });
    LiveSession::new(&next_login)
        .publish_with(1, same_session)
        .await
        .assert_status(204);
    next_login.get_rider(&rider).await.assert_status(404);
}

#[sqlx::test]
async fn logout_on_another_phone_keeps_the_session(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;
    LiveSession::start(&rider).await;

    app.add_device(&rider)
        .await
        .post("/auth/logout")
        .await
        .assert_status(204);

    rider.get_rider(&rider).await.assert_status(200);
}
