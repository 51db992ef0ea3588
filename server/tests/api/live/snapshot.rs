//! With many riders a replica reuses its snapshot. Changes here go through a second replica, and
//! must take effect before the first one reloads.

use gustline_server::live::MIN_REUSED_RIDER_COUNT;
use serde_json::json;
use sqlx::PgPool;

use crate::util::{LiveSession, PASSWORD, TestApp, TestUser};

/// Contains the default position of `LiveSession` and no background rider.
const AREA: &str = "bbox=7,46,8,47";

/// Returns a viewer on a crowded replica, and a rider on another replica.
async fn create_viewer_and_rider(pool: PgPool) -> (TestUser, TestUser) {
    sqlx::query(
        "WITH riders AS (
             INSERT INTO users (email, password_hash, display_name)
             SELECT index || '@example.com', '', 'Background' FROM generate_series(1, $1) AS index
             RETURNING id
         )
         INSERT INTO live_positions (user_id, session_id, sport, started_at, updated_at, lat, lon)
         SELECT id, gen_random_uuid(), 'kite', now(), now(), 0, 0 FROM riders",
    )
    .bind(MIN_REUSED_RIDER_COUNT as i32)
    .execute(&pool)
    .await
    .unwrap();
    let viewer = TestApp::new(pool.clone()).create_user("Viewer").await;
    (viewer, TestApp::new(pool).create_user("Rider").await)
}

async fn start_listed_session<'a>(viewer: &TestUser, rider: &'a TestUser) -> LiveSession<'a> {
    let session = LiveSession::start(rider).await;
    assert_eq!(viewer.list_rider_names(AREA).await, ["Rider"]);
    session
}

async fn assert_area_is_empty(viewer: &TestUser) {
    let list = viewer
        .get(format!("/live?{AREA}&limit=100"))
        .await
        .parse_json();
    assert_eq!(
        [&list["riders"], &list["totalCount"]],
        [&json!([]), &json!(0)]
    );
}

#[sqlx::test]
async fn end_of_live_takes_effect_at_once(pool: PgPool) {
    let (viewer, rider) = create_viewer_and_rider(pool).await;
    let session = start_listed_session(&viewer, &rider).await;

    session.end(0).await;

    assert_area_is_empty(&viewer).await;
}

#[sqlx::test]
async fn friends_only_takes_effect_at_once(pool: PgPool) {
    let (viewer, rider) = create_viewer_and_rider(pool).await;
    start_listed_session(&viewer, &rider).await;

    rider
        .update_settings(json!({ "liveVisibility": "friends" }))
        .await;

    assert_area_is_empty(&viewer).await;
}

#[sqlx::test]
async fn end_of_live_while_needing_help_takes_effect_at_once(pool: PgPool) {
    let (viewer, rider) = create_viewer_and_rider(pool).await;
    let session = start_listed_session(&viewer, &rider).await;
    session.set_status("needs_help").await.assert_status(204);

    session.end(0).await;

    assert_area_is_empty(&viewer).await;
}

#[sqlx::test]
async fn suspension_takes_effect_at_once(pool: PgPool) {
    let (viewer, rider) = create_viewer_and_rider(pool.clone()).await;
    start_listed_session(&viewer, &rider).await;

    TestApp::new(pool).suspend_user(&rider).await;

    assert_area_is_empty(&viewer).await;
}

#[sqlx::test]
async fn account_deletion_takes_effect_at_once(pool: PgPool) {
    let (viewer, rider) = create_viewer_and_rider(pool).await;
    start_listed_session(&viewer, &rider).await;

    let request = rider.delete("/me").json(json!({ "password": PASSWORD }));
    request.await.assert_status(204);

    assert_area_is_empty(&viewer).await;
}

#[sqlx::test]
async fn withdrawal_in_progress_during_the_load_takes_effect_at_its_commit(pool: PgPool) {
    let (viewer, rider) = create_viewer_and_rider(pool.clone()).await;
    LiveSession::start(&rider).await;
    let mut transaction = pool.begin().await.unwrap();
    sqlx::query("DELETE FROM live_positions WHERE user_id = $1")
        .bind(rider.id)
        .execute(&mut *transaction)
        .await
        .unwrap();
    assert_eq!(viewer.list_rider_names(AREA).await, ["Rider"]);

    transaction.commit().await.unwrap();

    assert_area_is_empty(&viewer).await;
}

#[sqlx::test]
async fn block_takes_effect_at_once(pool: PgPool) {
    let (viewer, rider) = create_viewer_and_rider(pool).await;
    start_listed_session(&viewer, &rider).await;

    rider.block(&viewer).await;

    assert_area_is_empty(&viewer).await;
}

#[sqlx::test]
async fn followed_rider_has_the_latest_position(pool: PgPool) {
    let (viewer, rider) = create_viewer_and_rider(pool).await;
    viewer.follow(&rider).await;
    let session = start_listed_session(&viewer, &rider).await;

    session.publish_with(1, json!({ "lat": 46.75 })).await;

    assert_eq!(
        viewer.get(format!("/live?{AREA}")).await.parse_json()["riders"][0]["lat"],
        46.75
    );
}

#[sqlx::test]
async fn viewer_reads_their_own_first_position(pool: PgPool) {
    let (viewer, _) = create_viewer_and_rider(pool).await;
    assert_area_is_empty(&viewer).await;

    LiveSession::start(&viewer).await;

    assert_eq!(viewer.list_rider_names(AREA).await, ["Viewer"]);
}
