use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::util::{PhotoUpload, SessionBuilder, TestApp, TestResponse, build_photo_body};

async fn open_upload_with(pool: PgPool, overrides: &[(&str, Option<i32>)]) -> TestResponse {
    let user = TestApp::new(pool).create_user("Mia").await;
    let session = SessionBuilder::default().upload(&user).await;
    let mut body = build_photo_body(Uuid::new_v4(), session.id, 100);
    for (field, value) in overrides {
        body[field] = json!(value);
    }
    user.post("/photos").json(body).await
}

#[sqlx::test]
async fn repeated_request_gives_the_same_upload(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Mia").await;
    let photo = PhotoUpload::open(&user).await;

    let body = build_photo_body(photo.id, photo.session.id, photo.data.len());
    let response = user.post("/photos").json(body).await;

    assert_eq!(
        response.assert_status(201).parse_json()["uploadId"],
        photo.upload_id
    );
}

#[sqlx::test]
async fn session_shows_only_complete_photos(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Mia").await;
    let photo = PhotoUpload::complete(&user).await;
    let incomplete_photo = PhotoUpload::open_in_session(&user, photo.session, 100).await;

    let detail = user.fetch_json(photo.session.get_path()).await;

    let expected_photo = build_photo_body(photo.id, photo.session.id, photo.data.len());
    assert_eq!(detail["photos"], json!([expected_photo]));
    assert_eq!(
        user.fetch_json("/sessions").await["sessions"][0]["photoCount"],
        1
    );
    user.get(incomplete_photo.get_path())
        .await
        .assert_error(404, "not_found");
}

#[sqlx::test]
async fn download_is_marked_as_a_jpeg(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Mia").await;
    let photo = PhotoUpload::complete(&user).await;

    let response = user.get(photo.get_path()).await;

    assert_eq!(response.get_header("content-type"), "image/jpeg");
    assert_eq!(response.get_header("x-content-type-options"), "nosniff");
}

#[sqlx::test]
async fn accepts_a_photo_without_a_position(pool: PgPool) {
    open_upload_with(pool, &[("lat", None), ("lon", None)])
        .await
        .assert_status(201);
}

#[sqlx::test]
async fn refuses_a_position_with_one_coordinate(pool: PgPool) {
    open_upload_with(pool, &[("lon", None)])
        .await
        .assert_invalid_field("lat");
}

#[sqlx::test]
async fn refuses_an_empty_photo(pool: PgPool) {
    open_upload_with(pool, &[("byteCount", Some(0))])
        .await
        .assert_invalid_field("byteCount");
}

#[sqlx::test]
async fn refuses_a_photo_over_30_mib(pool: PgPool) {
    let response = open_upload_with(pool, &[("byteCount", Some((30 << 20) + 1))]).await;

    response.assert_error(422, "limit_exceeded");
}

#[sqlx::test]
async fn session_with_200_photos_accepts_only_repeated_requests(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Mia").await;
    let session = SessionBuilder::default().upload(&user).await;
    let open_upload = |index| {
        user.post("/photos")
            .json(build_photo_body(Uuid::from_u128(index), session.id, 100))
    };
    for index in 0..200 {
        open_upload(index).await.assert_status(201);
    }

    open_upload(200).await.assert_error(422, "limit_exceeded");
    open_upload(199).await.assert_status(201);
}

#[sqlx::test]
async fn another_user_cannot_add_a_photo_to_the_session(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, stranger) = (app.create_user("Mia").await, app.create_user("Tom").await);
    let session = SessionBuilder::default().upload(&owner).await;

    let response = stranger
        .post("/photos")
        .json(build_photo_body(Uuid::new_v4(), session.id, 100))
        .await;

    response.assert_error(404, "not_found");
}

#[sqlx::test]
async fn deletion_removes_the_stored_object(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Mia").await;
    let photo = PhotoUpload::complete(&user).await;

    user.delete(photo.get_path()).await.assert_status(204);

    user.get(photo.get_path())
        .await
        .assert_error(404, "not_found");
    assert_eq!(app.media.count_objects().await, 0);
}

#[sqlx::test]
async fn another_user_cannot_delete_the_photo(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, stranger) = (app.create_user("Mia").await, app.create_user("Tom").await);
    let photo = PhotoUpload::complete(&owner).await;

    stranger.delete(photo.get_path()).await.assert_status(204);

    photo.assert_download_is_identical().await;
}
