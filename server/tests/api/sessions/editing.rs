use serde_json::json;
use sqlx::PgPool;

use crate::util::{SessionBuilder, TestApp};

#[sqlx::test]
async fn new_title_changes_nothing_else(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Mia").await;
    let session = SessionBuilder::default().upload(&user).await;
    let mut expected = user.fetch_json(session.get_path()).await;
    expected["title"] = json!("Wind & <waves>");

    user.patch(session.get_path())
        .json(json!({ "title": "Wind & <waves>" }))
        .await
        .assert_status(200);

    assert_eq!(user.fetch_json(session.get_path()).await, expected);
}

#[sqlx::test]
async fn new_sport_recomputes_the_statistics_and_scores(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Mia").await;
    // 15 m/s is above the speed limit of a hike.
    let session = SessionBuilder::default()
        .with_sport("hike")
        .with_speed_ms(15.0)
        .upload(&user)
        .await;
    assert_eq!(user.list_ranked_speeds("").await, json!([0.0]));

    let response = user
        .patch(session.get_path())
        .json(json!({ "sport": "kite" }))
        .await;

    assert_eq!(response.assert_status(200).parse_json()["maxSpeedMs"], 15.0);
    assert_eq!(user.list_ranked_speeds("sport=kite").await, json!([15.0]));
    assert_eq!(user.list_ranked_speeds("sport=hike").await, json!([]));
}

#[sqlx::test]
async fn invalid_title_leaves_the_sport_unchanged(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Mia").await;
    let session = SessionBuilder::default().upload(&user).await;

    let edit = json!({ "title": "a".repeat(61), "sport": "wind" });
    user.patch(session.get_path())
        .json(edit)
        .await
        .assert_invalid_field("title");

    assert_eq!(user.fetch_json(session.get_path()).await["sport"], "kite");
}

#[sqlx::test]
async fn another_user_cannot_edit_the_session(pool: PgPool) {
    let app = TestApp::new(pool);
    let session = SessionBuilder::default()
        .upload(&*app.create_user("Mia").await)
        .await;
    let stranger = app.create_user("Tom").await;

    let response = stranger
        .patch(session.get_path())
        .json(json!({ "title": "Mine" }))
        .await;

    response.assert_error(404, "not_found");
}
