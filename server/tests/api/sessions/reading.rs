use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::util::{PhotoUpload, SessionBuilder, TestApp, collect_field};

#[sqlx::test]
async fn detail_returns_the_points_as_uploaded(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Mia").await;
    let session = SessionBuilder::default();
    let mut body = session.build_body();
    for key in ["altM", "accuracyM", "speedMs"] {
        body["points"][4][key] = Value::Null;
    }
    user.post("/sessions").json(&body).await.assert_status(201);

    let detail = user.fetch_json(session.get_path()).await;

    assert_eq!(detail["points"], body["points"]);
}

#[sqlx::test]
async fn lists_the_newest_session_first(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Mia").await;
    let mut ids = Vec::new();
    for age_days in [2, 1, 3] {
        let session = SessionBuilder::default().with_age(TimeDelta::days(age_days));
        ids.push(session.upload(&user).await.id);
    }

    let list = user.fetch_json("/sessions").await;

    assert_eq!(
        collect_field(&list["sessions"], "id"),
        json!([ids[1], ids[0], ids[2]])
    );
}

#[sqlx::test]
async fn pages_cover_sessions_with_equal_start_times_once(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Mia").await;
    for _ in 0..4 {
        SessionBuilder::default().upload(&user).await;
    }

    let first_page = user.fetch_json("/sessions?limit=2").await;
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = user
        .fetch_json(format!("/sessions?limit=2&cursor={cursor}"))
        .await;

    let list = user.fetch_json("/sessions").await;
    let sessions = list["sessions"].as_array().unwrap();
    assert_eq!(first_page["sessions"], json!(sessions[..2]));
    assert_eq!(
        second_page,
        json!({ "sessions": sessions[2..], "nextCursor": null })
    );
}

#[sqlx::test]
async fn refuses_a_malformed_cursor(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Mia").await;

    user.get("/sessions?cursor=next")
        .await
        .assert_invalid_field("cursor");
}

#[sqlx::test]
async fn tracks_and_photos_are_hidden_even_from_a_friend(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, friend) = (app.create_user("Mia").await, app.create_user("Tom").await);
    owner.befriend(&friend).await;

    let photo = PhotoUpload::complete(&owner).await;

    assert_eq!(friend.fetch_json("/sessions").await["sessions"], json!([]));
    friend
        .get(photo.session.get_path())
        .await
        .assert_error(404, "not_found");
    friend
        .get(photo.get_path())
        .await
        .assert_error(404, "not_found");
}

#[sqlx::test]
async fn follow_key_opens_no_uploaded_data(pool: PgPool) {
    let app = TestApp::new(pool);
    let owner = app.create_user("Mia").await;
    let photo = PhotoUpload::complete(&owner).await;
    let link = owner.enable_follow_link().await;
    let (_, key_query) = link.split_once('?').unwrap();

    for path in [
        format!("{}?{key_query}", photo.session.get_path()),
        format!("{}?{key_query}", photo.get_path()),
        format!("/users/{}?{key_query}", owner.id),
        format!("/scores?discipline=distance&{key_query}"),
    ] {
        app.get(path).await.assert_error(401, "invalid_token");
    }
}

#[sqlx::test]
async fn two_users_can_upload_the_same_session_id(pool: PgPool) {
    let app = TestApp::new(pool);
    let (first_user, second_user) = (app.create_user("Mia").await, app.create_user("Tom").await);
    let session = SessionBuilder::default().upload(&first_user).await;

    session.with_speed_ms(12.0).upload(&second_user).await;

    assert_eq!(
        first_user.fetch_json(session.get_path()).await["maxSpeedMs"],
        10.0
    );
    assert_eq!(
        second_user.fetch_json(session.get_path()).await["maxSpeedMs"],
        12.0
    );
}
