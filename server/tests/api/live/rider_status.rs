use serde_json::json;
use sqlx::PgPool;

use crate::util::{LiveSession, TestApp};

#[sqlx::test]
async fn status_persists_across_positions(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;
    let session = LiveSession::start(&rider).await;

    session.set_status("needs_pickup").await.assert_status(204);
    session.publish(1).await;

    assert_eq!(
        rider.fetch_own_detail().await["position"]["riderStatus"],
        "needs_pickup"
    );
}

#[sqlx::test]
async fn new_session_starts_with_status_ok(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;
    LiveSession::start(&rider)
        .await
        .set_status("needs_help")
        .await
        .assert_status(204);

    LiveSession::start(&rider).await;

    assert_eq!(
        rider.fetch_own_detail().await["position"]["riderStatus"],
        "ok"
    );
}

#[sqlx::test]
async fn refuses_a_session_without_a_stored_position(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;
    LiveSession::start(&rider).await;

    LiveSession::new(&rider)
        .set_status("needs_help")
        .await
        .assert_error(409, "not_live");
}

#[sqlx::test]
async fn ok_during_live_keeps_the_position(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;
    let session = LiveSession::start(&rider).await;
    session.set_status("needs_help").await.assert_status(204);

    session.set_status("ok").await.assert_status(204);

    assert_eq!(
        rider.fetch_own_detail().await["position"]["riderStatus"],
        "ok"
    );
}

#[sqlx::test]
async fn kept_position_is_marked_as_ended(pool: PgPool) {
    let rider = TestApp::new(pool).create_user("Mia").await;
    let session = LiveSession::start(&rider).await;
    session.set_status("needs_pickup").await.assert_status(204);

    session.end(0).await;

    assert_eq!(rider.fetch_own_detail().await["position"]["isEnded"], true);
}

#[sqlx::test]
async fn ok_after_the_end_removes_position_and_track(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;
    let session = LiveSession::start(&rider).await;
    session.set_status("needs_help").await.assert_status(204);
    session.end(0).await;

    session.set_status("ok").await.assert_status(204);

    assert_eq!(app.count_rows("live_positions").await, 0);
    assert_eq!(app.count_rows("live_track_points").await, 0);
}

#[sqlx::test]
async fn delayed_position_does_not_make_a_kept_position_public(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;
    let session = LiveSession::start(&rider).await;
    session.set_status("needs_help").await.assert_status(204);
    session.end(1).await;

    session.publish(1).await.assert_status(204);

    app.create_user("Stranger")
        .await
        .get_rider(&rider)
        .await
        .assert_status(404);
}

#[sqlx::test]
async fn resuming_after_the_end_keeps_the_status(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;
    let link = rider.enable_follow_link().await;
    let session = LiveSession::start(&rider).await;
    session.set_status("needs_help").await.assert_status(204);
    session.end(0).await;

    session.publish(1).await.assert_status(204);

    let page = app.get(link).await.parse_json();
    assert_eq!(
        [&page["liveState"], &page["position"]["riderStatus"]],
        [&json!("live"), &json!("needs_help")]
    );
}

#[sqlx::test]
async fn logout_while_needing_help_keeps_the_position_for_friends(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;
    let friend = app.create_user("Noah").await;
    rider.befriend(&friend).await;
    LiveSession::start(&rider)
        .await
        .set_status("needs_help")
        .await
        .assert_status(204);

    rider.post("/auth/logout").await.assert_status(204);

    assert_eq!(
        friend.get_rider(&rider).await.parse_json()["position"]["riderStatus"],
        "needs_help"
    );
}
