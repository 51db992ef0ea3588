use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;
use url::form_urlencoded::byte_serialize;

use crate::util::{SessionBuilder, TestApp, TestUser, collect_field};

/// Returns a rider with one session, and a viewer who has no relation to the rider.
async fn create_rider_and_viewer(app: &TestApp) -> (TestUser, TestUser) {
    let rider = app.create_user("Mia").await;
    SessionBuilder::default().upload(&rider).await;
    (rider, app.create_user("Tom").await)
}

fn build_profile_path(user: &TestUser) -> String {
    format!("/users/{}", user.id)
}

async fn search_names(viewer: &TestUser, query: &str) -> Value {
    let query: String = byte_serialize(query.as_bytes()).collect();
    collect_field(
        &viewer.fetch_json(format!("/users?query={query}")).await,
        "displayName",
    )
}

#[sqlx::test]
async fn non_follower_sees_only_the_name(pool: PgPool) {
    let (rider, viewer) = create_rider_and_viewer(&TestApp::new(pool)).await;
    rider.follow(&viewer).await;

    let profile = viewer.fetch_json(build_profile_path(&rider)).await;

    let expected = json!({
        "id": rider.id, "displayName": "Mia", "isFollowing": false, "isFollower": true,
        "personalBests": null, "recentSessions": null,
    });
    assert_eq!(profile, expected);
}

#[sqlx::test]
async fn follower_and_owner_see_bests_and_recent_sessions(pool: PgPool) {
    let (rider, follower) = create_rider_and_viewer(&TestApp::new(pool)).await;
    follower.follow(&rider).await;

    for viewer in [&follower, &rider] {
        let profile = viewer.fetch_json(build_profile_path(&rider)).await;
        assert_eq!(profile["personalBests"].as_array().unwrap().len(), 5);
        assert_eq!(
            collect_field(&profile["recentSessions"], "title"),
            json!(["Evening ride"])
        );
    }
}

#[sqlx::test]
async fn friend_sees_no_coordinates_photos_or_email(pool: PgPool) {
    let (rider, friend) = create_rider_and_viewer(&TestApp::new(pool)).await;
    rider.befriend(&friend).await;

    let profile = friend.fetch_json(build_profile_path(&rider)).await;

    let keys: Vec<_> = profile["recentSessions"][0]
        .as_object()
        .unwrap()
        .keys()
        .cloned()
        .collect();
    assert_eq!(
        keys.join(" "),
        "ascentM avgSpeedMs descentM distanceM durationS endedAt id maxAltM maxClimbMs maxSpeedMs \
         movingTimeS pointCount sport startedAt title"
    );
    assert!(!profile.to_string().contains(&rider.email));
}

#[sqlx::test]
async fn personal_best_is_the_highest_value_per_sport(pool: PgPool) {
    let rider = TestApp::new(pool).create_user("Mia").await;
    for (sport, speed_ms) in [("kite", 10.0), ("kite", 14.0), ("wind", 12.0)] {
        SessionBuilder::default()
            .with_sport(sport)
            .with_speed_ms(speed_ms)
            .upload(&rider)
            .await;
    }

    let profile = rider.fetch_json(build_profile_path(&rider)).await;

    let bests = profile["personalBests"].as_array().unwrap().iter();
    let speed_bests: Value = bests
        .filter(|best| best["discipline"] == "max_speed")
        .map(|best| json!([best["sport"], best["value"]]))
        .collect();
    assert_eq!(speed_bests, json!([["kite", 14.0], ["wind", 12.0]]));
}

#[sqlx::test]
async fn recent_sessions_are_the_10_newest(pool: PgPool) {
    let rider = TestApp::new(pool).create_user("Mia").await;
    let mut ids = Vec::new();
    for age_days in 1..=11 {
        let session = SessionBuilder::default().with_age(TimeDelta::days(age_days));
        ids.push(session.upload(&rider).await.id);
    }

    let profile = rider.fetch_json(build_profile_path(&rider)).await;

    assert_eq!(
        collect_field(&profile["recentSessions"], "id"),
        json!(ids[..10])
    );
}

#[sqlx::test]
async fn block_hides_profile_and_search_result_in_both_directions(pool: PgPool) {
    let (blocker, blocked_user) = create_rider_and_viewer(&TestApp::new(pool)).await;

    blocker.block(&blocked_user).await;

    for (viewer, user) in [(&blocker, &blocked_user), (&blocked_user, &blocker)] {
        viewer
            .get(build_profile_path(user))
            .await
            .assert_error(404, "not_found");
        assert_eq!(search_names(viewer, "m").await, json!([]));
    }
}

#[sqlx::test]
async fn suspension_hides_profile_and_search_result(pool: PgPool) {
    let app = TestApp::new(pool);
    let (rider, viewer) = create_rider_and_viewer(&app).await;

    app.suspend_user(&rider).await;

    viewer
        .get(build_profile_path(&rider))
        .await
        .assert_error(404, "not_found");
    assert_eq!(search_names(&viewer, "Mia").await, json!([]));
}

#[sqlx::test]
async fn search_ignores_case_accents_and_outer_spaces(pool: PgPool) {
    let app = TestApp::new(pool);
    let viewer = app.create_user("Tom").await;

    for (name, query) in [
        ("José Núñez", " JOSE nu "),
        ("Мария", "мар"),
        ("風の太郎", "太"),
    ] {
        app.create_user(name).await;
        assert_eq!(search_names(&viewer, query).await, json!([name]));
    }
}

#[sqlx::test]
async fn search_reads_wildcards_as_text(pool: PgPool) {
    let app = TestApp::new(pool);
    let viewer = app.create_user("Tom").await;

    for (name, query) in [("100% kite", "%"), ("mia_k", "_"), (r"\o/", r"\")] {
        app.create_user("Ada").await;
        app.create_user(name).await;
        assert_eq!(search_names(&viewer, query).await, json!([name]));
    }
}

#[sqlx::test]
async fn blank_search_matches_nobody(pool: PgPool) {
    let (_, viewer) = create_rider_and_viewer(&TestApp::new(pool)).await;

    assert_eq!(search_names(&viewer, " ").await, json!([]));
}

#[sqlx::test]
async fn search_keeps_the_exact_name_among_over_50_matches(pool: PgPool) {
    let app = TestApp::new(pool);
    let (_, viewer) = create_rider_and_viewer(&app).await;
    for index in 0..50 {
        app.create_user(&format!("Ada Mia {index}")).await;
    }

    let names = search_names(&viewer, "mia").await;

    assert_eq!(names.as_array().unwrap().len(), 50);
    assert_eq!(names[49], "Mia");
}
