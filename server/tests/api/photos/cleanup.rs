use gustline_server::photos::{delete_abandoned_uploads, delete_orphaned_objects};
use sqlx::PgPool;

use crate::util::{CHUNK_BYTE_COUNT, PhotoUpload, TestApp};

const BACKDATE_PHOTOS_SQL: &str =
    "UPDATE photos SET updated_at = now() - interval '25 hours' WHERE user_id = $1";
/// Leaves the objects behind, as a crash after the commit does.
const DELETE_SESSIONS_SQL: &str = "DELETE FROM sessions WHERE user_id = $1";

#[sqlx::test]
async fn deletes_an_upload_after_24_hours_without_a_chunk(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    let user = app.create_user("Mia").await;
    let photo = PhotoUpload::open(&user).await;
    photo.send_until(CHUNK_BYTE_COUNT).await;
    app.execute_for_user(&user, BACKDATE_PHOTOS_SQL).await;

    delete_abandoned_uploads(&pool).await.unwrap();
    app.expire_orphaned_objects().await;

    photo.request_offset().await.assert_status(404);
    assert_eq!(app.media.count_objects().await, 0);
}

#[sqlx::test]
async fn keeps_an_old_upload_with_a_recent_chunk(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    let user = app.create_user("Mia").await;
    let photo = PhotoUpload::open(&user).await;
    app.execute_for_user(&user, BACKDATE_PHOTOS_SQL).await;
    photo.send_until(CHUNK_BYTE_COUNT).await;

    delete_abandoned_uploads(&pool).await.unwrap();

    assert_eq!(photo.fetch_offset().await, CHUNK_BYTE_COUNT);
}

#[sqlx::test]
async fn keeps_the_chunks_of_a_paused_upload(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Mia").await;
    let photo = PhotoUpload::open(&user).await;
    photo.send_until(CHUNK_BYTE_COUNT).await;

    app.expire_orphaned_objects().await;

    photo.resume().await;
    photo.assert_download_is_identical().await;
}

#[sqlx::test]
async fn keeps_an_old_complete_photo(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    let user = app.create_user("Mia").await;
    let photo = PhotoUpload::complete(&user).await;
    app.execute_for_user(&user, BACKDATE_PHOTOS_SQL).await;

    delete_abandoned_uploads(&pool).await.unwrap();
    app.expire_orphaned_objects().await;

    photo.assert_download_is_identical().await;
}

#[sqlx::test]
async fn deletes_an_object_orphaned_for_over_an_hour(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Mia").await;
    PhotoUpload::complete(&user).await;
    app.execute_for_user(&user, DELETE_SESSIONS_SQL).await;

    app.expire_orphaned_objects().await;

    assert_eq!(app.media.count_objects().await, 0);
    assert_eq!(app.count_rows("orphaned_objects").await, 0);
}

#[sqlx::test]
async fn keeps_a_recently_listed_object(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Mia").await;
    PhotoUpload::complete(&user).await;
    app.execute_for_user(&user, DELETE_SESSIONS_SQL).await;

    delete_orphaned_objects(&app.state).await.unwrap();

    assert_eq!(app.media.count_objects().await, 1);
}

#[sqlx::test]
async fn counts_a_missing_object_as_deleted(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    sqlx::query("INSERT INTO orphaned_objects VALUES (gen_random_uuid())")
        .execute(&pool)
        .await
        .unwrap();

    app.expire_orphaned_objects().await;

    assert_eq!(app.count_rows("orphaned_objects").await, 0);
}
