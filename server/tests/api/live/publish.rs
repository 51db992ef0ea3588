use chrono::{SubsecRound, TimeDelta, Utc};
use futures_util::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::util::{LiveSession, TestApp, TestUser, collect_field, parse_time};

/// Publishes, and asserts that the fix is dated `fix_age_s` before the request by the server's clock.
async fn publish_and_assert_age(
    rider: &TestUser,
    session: &LiveSession<'_>,
    sequence_number: i32,
    fix_age_s: i64,
    mut overrides: Value,
) -> Value {
    overrides["fixAgeS"] = json!(fix_age_s);
    let sent_at = Utc::now().trunc_subsecs(3);
    session
        .publish_with(sequence_number, overrides)
        .await
        .assert_status(204);

    let detail = rider.fetch_own_detail().await;
    let received_at = parse_time(&detail["position"]["updatedAt"]) + TimeDelta::seconds(fix_age_s);
    assert!(
        (sent_at..=parse_time(&detail["serverTime"])).contains(&received_at),
        "{detail}"
    );
    detail
}

#[sqlx::test]
async fn returns_every_published_value(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;

    let session = LiveSession::start(&rider).await;

    let detail = rider.fetch_own_detail().await;
    let updated_at = &detail["position"]["updatedAt"];
    let expected_position = json!({
        "userId": rider.id, "displayName": "Mia", "sport": "kite", "sessionId": session.id,
        "sequenceNumber": 0, "startedAt": "2026-06-01T10:00:00Z", "updatedAt": updated_at,
        "lat": 46.5, "lon": 7.25, "accuracyM": 4.0, "altM": 430.0, "speedMs": 9.5,
        "climbMs": -0.25, "avgSpeedMs": 7.5, "distanceM": 1200.0, "ascentM": 12.0, "descentM": 8.0,
        "maxSpeedMs": 14.0, "maxAltM": 436.0, "maxClimbMs": 1.5,
        "batteryPct": 64, "riderStatus": "ok", "isEnded": false,
    });
    let expected_track = json!([{
        "sequenceNumber": 0, "t": updated_at, "lat": 46.5, "lon": 7.25, "altM": 430.0, "speedMs": 9.5,
    }]);
    assert_eq!(detail["position"], expected_position);
    assert_eq!(detail["track"], expected_track);
}

#[sqlx::test]
async fn unknown_values_replace_known_ones(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;
    let session = LiveSession::start(&rider).await;

    session
        .publish_with(1, json!({ "altM": null }))
        .await
        .assert_status(204);

    let detail = rider.fetch_own_detail().await;
    assert_eq!(detail["position"]["altM"], Value::Null);
    assert_eq!(
        collect_field(&detail["track"], "altM"),
        json!([430.0, null])
    );
}

#[sqlx::test]
async fn rounds_values_to_their_useful_precision(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;
    let values =
        json!({ "lat": 46.123_456_789, "speedMs": 9.876_54, "altM": 430.26, "distanceM": 1200.6 });

    LiveSession::start_with(&rider, values).await;

    let position = &rider.fetch_own_detail().await["position"];
    assert_eq!(
        ["lat", "speedMs", "altM", "distanceM"].map(|field| &position[field]),
        [46.123_457, 9.88, 430.3, 1201.0]
    );
}

#[sqlx::test]
async fn names_the_invalid_field(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;

    for (field, value) in [
        ("lat", json!(90.1)),
        ("lon", json!(-180.1)),
        ("fixAgeS", json!(-1)),
        ("fixAgeS", json!(86_401)),
        ("sequenceNumber", json!(-1)),
        ("speedMs", json!(-1)),
        ("altM", json!(1e308)),
        ("batteryPct", json!(101)),
        ("sport", json!("chess")),
        ("startedAt", json!("-99999-01-01T00:00:00Z")),
    ] {
        let response = LiveSession::new(&rider)
            .publish_with(0, json!({ field: value }))
            .await;
        response.assert_invalid_field(field);
    }
}

#[sqlx::test]
async fn field_case_8_phone_clock_affects_neither_movement_nor_age(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;

    for phone_time in [Utc::now() + TimeDelta::days(365), Utc::now()] {
        let session = LiveSession::new(&rider);
        for (sequence_number, lat) in [(0, 46.0), (1, 46.001)] {
            let values = json!({ "startedAt": phone_time, "lat": lat });
            let detail = publish_and_assert_age(&rider, &session, sequence_number, 2, values).await;
            assert_eq!(detail["position"]["lat"], lat);
        }
    }
}

#[sqlx::test]
async fn field_case_10_fix_that_arrives_90_s_late_is_90_s_old(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;
    let link = rider.enable_follow_link().await;

    publish_and_assert_age(&rider, &LiveSession::new(&rider), 0, 90, json!({})).await;

    assert_eq!(app.get(link).await.parse_json()["liveState"], "no_signal");
}

#[sqlx::test]
async fn field_case_13_stationary_rider_stays_online(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;
    let link = rider.enable_follow_link().await;
    let session = LiveSession::start(&rider).await;
    app.age_live_data("5 minutes").await;

    publish_and_assert_age(&rider, &session, 1, 0, json!({})).await;

    assert_eq!(app.get(link).await.parse_json()["liveState"], "live");
}

#[sqlx::test]
async fn ignores_delayed_and_repeated_positions(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;
    let session = LiveSession::start(&rider).await;
    session.publish_with(5, json!({ "lat": 47.0 })).await;

    session.publish(4).await.assert_status(204);
    session.publish(5).await.assert_status(204);

    let detail = rider.fetch_own_detail().await;
    assert_eq!(detail["position"]["lat"], 47.0);
    assert_eq!(
        collect_field(&detail["track"], "sequenceNumber"),
        json!([0, 5])
    );
}

#[sqlx::test]
async fn refuses_a_revoked_token_during_a_running_session(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;
    let session = LiveSession::start(&rider).await;
    app.execute_for_user(&rider, "DELETE FROM tokens WHERE user_id = $1")
        .await;

    session.publish(1).await.assert_error(401, "invalid_token");

    assert_eq!(app.count_rows("live_track_points").await, 1);
}

#[sqlx::test]
async fn refuses_a_suspended_rider_during_a_running_session(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;
    let session = LiveSession::start(&rider).await;
    app.suspend_user(&rider).await;

    session.publish(1).await.assert_error(401, "invalid_token");

    assert_eq!(app.count_rows("live_track_points").await, 1);
}

#[sqlx::test]
async fn stores_each_position_of_a_batch_for_its_own_rider(pool: PgPool) {
    let app = TestApp::new(pool);
    let riders = join_all((0..40).map(|_| app.create_user("Rider"))).await;
    let sessions = join_all(riders.iter().map(LiveSession::start)).await;

    join_all(sessions.iter().enumerate().map(|(index, session)| {
        session
            .publish_with(1, json!({ "lat": index }))
            .into_future()
    }))
    .await;

    for (index, rider) in riders.iter().enumerate() {
        let track = &rider.fetch_own_detail().await["track"];
        assert_eq!(collect_field(track, "lat"), json!([46.5, index as f64]));
    }
}

#[sqlx::test]
async fn concurrent_positions_of_one_rider_leave_the_highest_number(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;
    let session = LiveSession::new(&rider);

    let responses =
        join_all([3, 1, 8, 8, 2].map(|number| session.publish(number).into_future())).await;

    assert!(responses.iter().all(|response| response.status == 204));
    assert_eq!(
        rider.fetch_own_detail().await["position"]["sequenceNumber"],
        8
    );
}

#[sqlx::test]
async fn track_cursor_returns_only_newer_points(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;
    let session = LiveSession::start(&rider).await;
    session.publish(1).await;
    session.publish(2).await;

    let path = format!(
        "/live/{}?sessionId={}&afterSequenceNumber=0",
        rider.id, session.id
    );
    let detail = rider.get(path).await.parse_json();

    assert_eq!(
        collect_field(&detail["track"], "sequenceNumber"),
        json!([1, 2])
    );
}

#[sqlx::test]
async fn track_cursor_of_another_session_returns_the_whole_track(pool: PgPool) {
    let app = TestApp::new(pool);
    let rider = app.create_user("Mia").await;
    let previous_session = LiveSession::start(&rider).await;
    LiveSession::start(&rider).await.publish(1).await;

    let path = format!(
        "/live/{}?sessionId={}&afterSequenceNumber=0",
        rider.id, previous_session.id
    );
    let detail = rider.get(path).await.parse_json();

    assert_eq!(
        collect_field(&detail["track"], "sequenceNumber"),
        json!([0, 1])
    );
}
