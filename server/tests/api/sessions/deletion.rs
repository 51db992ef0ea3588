use sqlx::PgPool;

use crate::util::{CHUNK_BYTE_COUNT, DatabaseLock, PhotoUpload, SessionBuilder, TestApp};

#[sqlx::test]
async fn acceptance_check_11_deletion_removes_points_photos_and_scores(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Mia").await;
    let photo = PhotoUpload::complete(&user).await;
    let incomplete_photo =
        PhotoUpload::open_in_session(&user, photo.session, photo.data.len()).await;
    incomplete_photo.send_until(CHUNK_BYTE_COUNT).await;

    user.delete(photo.session.get_path())
        .await
        .assert_status(204);

    for table in [
        "sessions",
        "session_tracks",
        "scores",
        "photos",
        "photo_chunks",
        "orphaned_objects",
    ] {
        assert_eq!(app.count_rows(table).await, 0, "{table}");
    }
    assert_eq!(app.media.count_objects().await, 0);
}

#[sqlx::test]
async fn deletion_keeps_the_photos_of_other_sessions(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Mia").await;
    let (deleted_photo, kept_photo) = (
        PhotoUpload::complete(&user).await,
        PhotoUpload::complete(&user).await,
    );

    user.delete(deleted_photo.session.get_path())
        .await
        .assert_status(204);

    kept_photo.assert_download_is_identical().await;
}

#[sqlx::test]
async fn deletion_is_idempotent(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Mia").await;
    let session = SessionBuilder::default().upload(&user).await;
    user.delete(session.get_path()).await.assert_status(204);

    user.delete(session.get_path()).await.assert_status(204);
}

#[sqlx::test]
async fn answers_410_when_the_owner_reads_a_deleted_session(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Mia").await;
    let session = SessionBuilder::default().upload(&user).await;

    user.delete(session.get_path()).await.assert_status(204);

    user.get(session.get_path())
        .await
        .assert_error(410, "session_deleted");
}

#[sqlx::test]
async fn answers_404_when_another_user_reads_a_deleted_session(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, stranger) = (app.create_user("Mia").await, app.create_user("Tom").await);
    let session = SessionBuilder::default().upload(&owner).await;

    owner.delete(session.get_path()).await.assert_status(204);

    stranger
        .get(session.get_path())
        .await
        .assert_error(404, "not_found");
}

#[sqlx::test]
async fn refuses_an_upload_that_arrives_after_the_deletion(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Mia").await;
    let session = SessionBuilder::default();

    user.delete(session.get_path()).await.assert_status(204);

    session
        .send(&user)
        .await
        .assert_error(410, "session_deleted");
}

#[sqlx::test]
async fn deletion_removes_an_upload_that_is_being_written(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    let user = app.create_user("Mia").await;
    let session = SessionBuilder::default();
    let lock = DatabaseLock::acquire(&pool, "LOCK session_tracks").await;
    let upload = tokio::spawn(session.send(&user).into_future());
    lock.wait_for_blocked_statements(1).await;

    let deletion = tokio::spawn(user.delete(session.get_path()).into_future());
    lock.wait_for_blocked_statements(2).await;
    lock.release().await;

    upload.await.unwrap().assert_status(201);
    deletion.await.unwrap().assert_status(204);
    assert_eq!(app.count_rows("sessions").await, 0);
}

#[sqlx::test]
async fn deletion_removes_a_photo_that_is_being_stored(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    let user = app.create_user("Mia").await;
    let session = SessionBuilder::default().upload(&user).await;
    let photo = PhotoUpload::open_in_session(&user, session, CHUNK_BYTE_COUNT).await;
    // Stops the only chunk before it writes the object.
    let lock = DatabaseLock::acquire(&pool, "LOCK orphaned_objects").await;
    let last_chunk = tokio::spawn(
        photo
            .send_chunk(photo.get_last_chunk_offset())
            .into_future(),
    );
    lock.wait_for_blocked_statements(1).await;

    user.delete(photo.session.get_path())
        .await
        .assert_status(204);
    lock.release().await;

    last_chunk.await.unwrap().assert_error(409, "stale_offset");
    assert_eq!(app.media.count_objects().await, 0);
}

#[sqlx::test]
async fn deletion_by_another_user_has_no_effect_on_the_owner(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, stranger) = (app.create_user("Mia").await, app.create_user("Tom").await);
    let photo = PhotoUpload::complete(&owner).await;

    stranger
        .delete(photo.session.get_path())
        .await
        .assert_status(204);

    photo.session.send(&owner).await.assert_status(200);
    photo.assert_download_is_identical().await;
}
