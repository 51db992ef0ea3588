use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::util::{LiveSession, TestApp, TestUser, collect_field, parse_time};

async fn create_rider_with_link(pool: PgPool) -> (TestApp, TestUser, String) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;
    let link = rider.enable_follow_link().await;
    (app, rider, link)
}

#[sqlx::test]
async fn rider_without_a_session_is_not_live(pool: PgPool) {
    let (app, _, link) = create_rider_with_link(pool).await;

    let page = app.get(link).await.assert_status(200).parse_json();

    let expected = json!({
        "serverTime": page["serverTime"], "displayName": "Mia", "liveState": "not_live",
        "position": null, "track": [], "finishedAt": null,
    });
    assert_eq!(page, expected);
}

#[sqlx::test]
async fn rider_is_finished_for_24_hours_after_the_end(pool: PgPool) {
    let (app, rider, link) = create_rider_with_link(pool).await;
    LiveSession::start(&rider).await.end(0).await;

    let page = app.get(&link).await.parse_json();
    app.age_live_data("24 hours 1 minute").await;

    assert_eq!(page["liveState"], "finished");
    assert_ne!(page["finishedAt"], Value::Null);
    assert_eq!(app.get(&link).await.parse_json()["liveState"], "not_live");
}

#[sqlx::test]
async fn rider_who_ended_while_needing_help_is_not_shown_as_finished(pool: PgPool) {
    let (app, rider, link) = create_rider_with_link(pool).await;
    let session = LiveSession::start(&rider).await;
    session.set_status("needs_help").await.assert_status(204);

    session.end(0).await;

    assert_eq!(app.get(link).await.parse_json()["liveState"], "no_signal");
}

#[sqlx::test]
async fn rider_needing_help_is_not_shown_as_finished_after_the_position_expires(pool: PgPool) {
    let (app, rider, link) = create_rider_with_link(pool).await;
    let session = LiveSession::start_with(&rider, json!({ "fixAgeS": 2 * 3600 })).await;
    session.set_status("needs_help").await.assert_status(204);
    session.end(0).await;

    app.age_live_data("23 hours").await;

    assert_eq!(app.get(link).await.parse_json()["liveState"], "not_live");
}

#[sqlx::test]
async fn rider_who_reports_ok_after_the_end_is_finished_from_then_on(pool: PgPool) {
    let (app, rider, link) = create_rider_with_link(pool).await;
    let session = LiveSession::start(&rider).await;
    session.set_status("needs_help").await.assert_status(204);
    session.end(0).await;
    app.age_live_data("23 hours").await;

    session.set_status("ok").await.assert_status(204);
    app.age_live_data("2 hours").await;

    assert_eq!(app.get(link).await.parse_json()["liveState"], "finished");
}

#[sqlx::test]
async fn finish_time_is_the_latest_end_of_two_phones(pool: PgPool) {
    let (app, rider, link) = create_rider_with_link(pool).await;
    let session = LiveSession::start(&rider).await;
    LiveSession::new(&rider).end(0).await;
    app.age_live_data("3 hours").await;

    session.end(0).await;

    let page = app.get(link).await.parse_json();
    let finish_age = parse_time(&page["serverTime"]) - parse_time(&page["finishedAt"]);
    assert_eq!(finish_age.num_hours(), 0);
}

#[sqlx::test]
async fn track_cursor_applies_to_the_link(pool: PgPool) {
    let (app, rider, link) = create_rider_with_link(pool).await;
    let session = LiveSession::start(&rider).await;
    session.publish(1).await;

    let page = app
        .get(format!(
            "{link}&sessionId={}&afterSequenceNumber=0",
            session.id
        ))
        .await;

    assert_eq!(
        collect_field(&page.parse_json()["track"], "sequenceNumber"),
        json!([1])
    );
}

#[sqlx::test]
async fn every_invalid_link_gets_the_same_404(pool: PgPool) {
    let (app, rider, link) = create_rider_with_link(pool).await;
    let private_rider = app.create_user("Noah").await;
    LiveSession::start(&rider).await;
    LiveSession::start(&private_rider).await;
    let unknown_user = app
        .get(format!("/public/live/{}?followKey=x", Uuid::new_v4()))
        .await;
    unknown_user.assert_error(404, "not_found");

    for path in [
        format!("/public/live/{}", rider.id),
        format!("/public/live/{}?followKey={}", rider.id, "0".repeat(32)),
        format!("/public/live/{}?followKey=%00", rider.id),
        format!("/public/live/{}?followKey=", private_rider.id),
        link.replace(&rider.id.to_string(), &private_rider.id.to_string()),
    ] {
        assert_eq!(
            app.get(path).await.assert_status(404).body,
            unknown_user.body
        );
    }
}

#[sqlx::test]
async fn switching_public_follow_off_revokes_the_link_permanently(pool: PgPool) {
    let (app, rider, link) = create_rider_with_link(pool).await;

    rider
        .update_settings(json!({ "publicFollow": false }))
        .await;
    app.get(&link).await.assert_status(404);
    let new_link = rider.enable_follow_link().await;

    app.get(&link).await.assert_status(404);
    app.get(new_link).await.assert_status(200);
}

#[sqlx::test]
async fn other_updates_keep_the_link(pool: PgPool) {
    let (app, rider, link) = create_rider_with_link(pool).await;

    rider.update_settings(json!({ "publicFollow": true })).await;
    rider.update_settings(json!({ "units": "imperial" })).await;

    app.get(link).await.assert_status(200);
}
