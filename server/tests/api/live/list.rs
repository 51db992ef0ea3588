use serde_json::{Value, json};
use sqlx::PgPool;

use crate::util::{LiveSession, TestApp, TestUser, collect_field};

async fn create_live_rider(app: &TestApp, display_name: &str, values: Value) -> TestUser {
    let rider = app.create_user(display_name).await;
    LiveSession::start_with(&rider, values).await;
    rider
}

#[sqlx::test]
async fn each_sort_puts_its_highest_value_first(pool: PgPool) {
    let app = TestApp::new(pool);
    let fields_by_sort = [
        ("altitude", "altM"),
        ("climb", "climbMs"),
        ("speed", "speedMs"),
        ("max_speed", "maxSpeedMs"),
        ("session_distance", "distanceM"),
    ];
    for (sort, field) in fields_by_sort {
        create_live_rider(&app, sort, json!({ field: 5000 })).await;
    }
    let viewer = app.create_user("Viewer").await;

    for (sort, _) in fields_by_sort {
        assert_eq!(
            viewer
                .list_rider_names(&format!("sort={sort}&limit=1"))
                .await,
            [sort]
        );
    }
}

#[sqlx::test]
async fn unknown_value_sorts_after_a_negative_one(pool: PgPool) {
    let app = TestApp::new(pool);
    let viewer = create_live_rider(&app, "Unknown", json!({ "climbMs": null })).await;
    create_live_rider(&app, "Sinking", json!({ "climbMs": -4 })).await;

    assert_eq!(
        viewer.list_rider_names("sort=climb").await,
        ["Sinking", "Unknown"]
    );
}

#[sqlx::test]
async fn speed_of_a_silent_rider_sorts_as_unknown(pool: PgPool) {
    let app = TestApp::new(pool);
    let viewer = create_live_rider(&app, "Slow", json!({ "speedMs": 1 })).await;
    create_live_rider(&app, "Silent", json!({ "speedMs": 20, "fixAgeS": 90 })).await;

    assert_eq!(
        viewer.list_rider_names("sort=speed").await,
        ["Slow", "Silent"]
    );
}

#[sqlx::test]
async fn proximity_orders_by_distance_across_the_antimeridian(pool: PgPool) {
    let app = TestApp::new(pool);
    let viewer = create_live_rider(&app, "Far", json!({ "lat": -16.8, "lon": 179.0 })).await;
    create_live_rider(&app, "Near", json!({ "lat": -16.8, "lon": -179.9995 })).await;
    create_live_rider(&app, "Middle", json!({ "lat": -16.801, "lon": 179.9995 })).await;

    let names = viewer
        .list_rider_names("sort=proximity&origin=-16.8,179.9995")
        .await;

    assert_eq!(names, ["Near", "Middle", "Far"]);
}

#[sqlx::test]
async fn limit_follows_sorting_and_total_count_precedes_it(pool: PgPool) {
    let app = TestApp::new(pool);
    let viewer = create_live_rider(&app, "Viewer", json!({ "speedMs": 1 })).await;
    for speed_ms in [12, 20, 3, 15] {
        create_live_rider(&app, "Rider", json!({ "speedMs": speed_ms })).await;
    }

    let list = viewer.get("/live?sort=speed&limit=2").await.parse_json();

    assert_eq!(
        collect_field(&list["riders"], "speedMs"),
        json!([20.0, 15.0])
    );
    assert_eq!(list["totalCount"], 5);
}

#[sqlx::test]
async fn hidden_riders_affect_neither_limit_nor_total_count(pool: PgPool) {
    let app = TestApp::new(pool);
    let viewer = app.create_user("Viewer").await;
    create_live_rider(&app, "Visible", json!({ "speedMs": 10 })).await;
    for speed_ms in [5, 20] {
        create_live_rider(&app, "Blocker", json!({ "speedMs": speed_ms }))
            .await
            .block(&viewer)
            .await;
        let private_rider =
            create_live_rider(&app, "Private", json!({ "speedMs": speed_ms })).await;
        private_rider
            .update_settings(json!({ "liveVisibility": "friends" }))
            .await;
    }

    let list = viewer.get("/live?sort=speed&limit=1").await.parse_json();

    assert_eq!(
        collect_field(&list["riders"], "displayName"),
        json!(["Visible"])
    );
    assert_eq!(list["totalCount"], 1);
}

#[sqlx::test]
async fn bbox_excludes_riders_outside_it(pool: PgPool) {
    let app = TestApp::new(pool);
    let viewer = create_live_rider(&app, "North", json!({ "lat": 47.1, "lon": 7.5 })).await;
    create_live_rider(&app, "East", json!({ "lat": 46.5, "lon": 8.1 })).await;
    create_live_rider(&app, "Inside", json!({ "lat": 46.5, "lon": 7.5 })).await;

    assert_eq!(viewer.list_rider_names("bbox=7,46,8,47").await, ["Inside"]);
}

#[sqlx::test]
async fn bbox_may_cross_the_antimeridian(pool: PgPool) {
    let app = TestApp::new(pool);
    let viewer = create_live_rider(&app, "Outside", json!({ "lon": 0 })).await;
    create_live_rider(&app, "Inside", json!({ "lon": 179.5 })).await;
    create_live_rider(&app, "Inside", json!({ "lon": -179.5 })).await;

    assert_eq!(
        viewer.list_rider_names("bbox=179,-90,-179,90").await,
        ["Inside", "Inside"]
    );
}

#[sqlx::test]
async fn following_scope_keeps_the_viewer_and_followed_riders(pool: PgPool) {
    let app = TestApp::new(pool);
    let viewer = create_live_rider(&app, "Viewer", json!({ "speedMs": 1 })).await;
    viewer
        .follow(&create_live_rider(&app, "Followed", json!({})).await)
        .await;
    create_live_rider(&app, "Follower", json!({}))
        .await
        .follow(&viewer)
        .await;

    assert_eq!(
        viewer.list_rider_names("scope=following&sort=speed").await,
        ["Followed", "Viewer"]
    );
}

#[sqlx::test]
async fn followed_rider_is_within_the_limit_without_a_sort(pool: PgPool) {
    let app = TestApp::new(pool);
    let viewer = app.create_user("Viewer").await;
    for _ in 0..5 {
        create_live_rider(&app, "Stranger", json!({})).await;
    }
    viewer
        .follow(&create_live_rider(&app, "Followed", json!({})).await)
        .await;

    assert_eq!(viewer.list_rider_names("limit=1").await, ["Followed"]);
}

#[sqlx::test]
async fn last_known_position_sorts_after_live_riders(pool: PgPool) {
    let app = TestApp::new(pool);
    let viewer = app.create_user("Viewer").await;
    let friend = create_live_rider(&app, "Friend", json!({ "speedMs": 20, "fixAgeS": 3600 })).await;
    viewer.befriend(&friend).await;
    create_live_rider(&app, "Live", json!({ "speedMs": 1 })).await;

    assert_eq!(
        viewer.list_rider_names("sort=speed").await,
        ["Live", "Friend"]
    );
}

#[sqlx::test]
async fn names_the_invalid_parameter(pool: PgPool) {
    let app = TestApp::new(pool);
    let viewer = app.create_user("Viewer").await;

    for (query, field) in [
        ("bbox=1,2,3", "bbox"),
        ("bbox=7,47,8,46", "bbox"),
        ("bbox=7,46,181,47", "bbox"),
        ("origin=NaN,7", "origin"),
        ("sort=proximity", "origin"),
        ("sort=name", "sort"),
        ("scope=friends", "scope"),
        ("limit=0", "limit"),
    ] {
        viewer
            .get(format!("/live?{query}"))
            .await
            .assert_invalid_field(field);
    }
}
