use sqlx::PgPool;

use crate::util::{CHUNK_BYTE_COUNT, DatabaseLock, PhotoUpload, SessionBuilder, TestApp};

async fn open_upload(pool: PgPool) -> (TestApp, PhotoUpload) {
    let app = TestApp::new(pool);
    let user = app.create_user("Mia").await;
    (app, PhotoUpload::open(&user).await)
}

/// Sends two chunks that differ in their last byte, and has both pass the offset check before
/// either is written. Returns the upload whose chunk was accepted.
async fn race_chunks(pool: &PgPool, photo: PhotoUpload, offset: usize) -> PhotoUpload {
    photo.send_until(offset).await;
    let mut competing_upload = photo.clone();
    competing_upload.data[photo.data.len().min(offset + CHUNK_BYTE_COUNT) - 1] ^= 0xFF;
    let lock = DatabaseLock::acquire(pool, "SELECT FROM photos FOR UPDATE").await;
    let requests = [&photo, &competing_upload]
        .map(|upload| tokio::spawn(upload.send_chunk(offset).into_future()));
    lock.wait_for_blocked_statements(2).await;
    lock.release().await;

    let [request, competing_request] = requests;
    match (
        request.await.unwrap().status.as_u16(),
        competing_request.await.unwrap().status.as_u16(),
    ) {
        (204, 409) => photo,
        (409, 204) => competing_upload,
        statuses => panic!("expected one 204 and one 409, got {statuses:?}"),
    }
}

#[sqlx::test]
async fn acceptance_check_6_resumes_from_the_offset_of_the_server(pool: PgPool) {
    let (_app, photo) = open_upload(pool).await;
    photo.send_until(photo.data.len() / 2).await;

    let response = photo.request_offset().await;
    photo.resume().await;

    assert_eq!(response.get_header("upload-offset"), "524288");
    assert_eq!(response.get_header("upload-length"), "917504");
    assert_eq!(response.get_header("cache-control"), "no-store");
    photo.assert_download_is_identical().await;
}

#[sqlx::test]
async fn last_chunk_replaces_the_staged_chunks_with_one_object(pool: PgPool) {
    let (app, photo) = open_upload(pool).await;
    photo.send_until(photo.get_last_chunk_offset()).await;

    let response = photo.send_chunk(photo.get_last_chunk_offset()).await;

    assert_eq!(
        response.assert_status(204).get_header("upload-offset"),
        "917504"
    );
    assert_eq!(app.count_rows("photo_chunks").await, 0);
    assert_eq!(app.media.count_objects().await, 1);
}

#[sqlx::test]
async fn stores_a_photo_of_one_chunk(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Mia").await;
    let session = SessionBuilder::default().upload(&user).await;
    let photo = PhotoUpload::open_in_session(&user, session, 100).await;

    photo.resume().await;

    photo.assert_download_is_identical().await;
}

#[sqlx::test]
async fn rejects_chunk_at_stale_offset(pool: PgPool) {
    let (_app, photo) = open_upload(pool).await;
    photo.send_until(CHUNK_BYTE_COUNT).await;

    for offset in [0, 2 * CHUNK_BYTE_COUNT] {
        photo
            .send_chunk(offset)
            .await
            .assert_error(409, "stale_offset");
    }

    assert_eq!(photo.fetch_offset().await, CHUNK_BYTE_COUNT);
}

#[sqlx::test]
async fn concurrent_chunks_at_one_offset_are_stored_once(pool: PgPool) {
    let (app, photo) = open_upload(pool.clone()).await;

    let accepted_photo = race_chunks(&pool, photo, 0).await;

    assert_eq!(app.media.count_objects().await, 1);
    accepted_photo.resume().await;
    accepted_photo.assert_download_is_identical().await;
}

#[sqlx::test]
async fn concurrent_last_chunks_store_one_object(pool: PgPool) {
    let (app, photo) = open_upload(pool.clone()).await;
    let offset = photo.get_last_chunk_offset();

    let accepted_photo = race_chunks(&pool, photo, offset).await;

    assert_eq!(app.media.count_objects().await, 1);
    accepted_photo.assert_download_is_identical().await;
}

#[sqlx::test]
async fn empty_chunk_changes_nothing(pool: PgPool) {
    let (_app, photo) = open_upload(pool).await;

    photo.send_bytes(0, &[]).await.assert_status(204);

    photo.resume().await;
    photo.assert_download_is_identical().await;
}

#[sqlx::test]
async fn discards_a_complete_file_that_is_not_a_jpeg(pool: PgPool) {
    let (app, mut photo) = open_upload(pool).await;
    photo.data[..4].copy_from_slice(b"\x89PNG");
    photo.send_until(photo.get_last_chunk_offset()).await;

    let response = photo.send_chunk(photo.get_last_chunk_offset()).await;

    response.assert_error(422, "invalid_photo");
    photo.request_offset().await.assert_status(404);
    assert_eq!(app.count_rows("photo_chunks").await, 0);
    assert_eq!(app.media.count_objects().await, 0);
}

#[sqlx::test]
async fn discards_an_upload_whose_chunk_is_missing_from_the_store(pool: PgPool) {
    let (_app, photo) = open_upload(pool.clone()).await;
    photo.send_until(photo.get_last_chunk_offset()).await;
    sqlx::query("UPDATE photo_chunks SET object_id = gen_random_uuid() WHERE byte_offset = 0")
        .execute(&pool)
        .await
        .unwrap();

    let response = photo.send_chunk(photo.get_last_chunk_offset()).await;

    response.assert_error(409, "stale_offset");
    photo.request_offset().await.assert_status(404);
}

#[sqlx::test]
async fn deleting_an_incomplete_photo_deletes_its_chunks(pool: PgPool) {
    let (app, photo) = open_upload(pool).await;
    photo.send_until(2 * CHUNK_BYTE_COUNT).await;

    photo
        .client
        .delete(photo.get_path())
        .await
        .assert_status(204);

    assert_eq!(app.media.count_objects().await, 0);
}

#[sqlx::test]
async fn refuses_a_chunk_past_the_upload_length(pool: PgPool) {
    let (_app, photo) = open_upload(pool).await;

    let response = photo.send_bytes(0, &vec![0; photo.data.len() + 1]).await;

    response.assert_error(413, "payload_too_large");
}

#[sqlx::test]
async fn accepts_chunks_of_at_most_1_mib(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Mia").await;
    let session = SessionBuilder::default().upload(&user).await;
    let photo = PhotoUpload::open_in_session(&user, session, 2 << 20).await;

    let response_over_limit = photo.send_bytes(0, &photo.data[..=1 << 20]).await;
    let response_at_limit = photo.send_bytes(0, &photo.data[..1 << 20]).await;

    response_over_limit.assert_error(413, "payload_too_large");
    response_at_limit.assert_status(204);
}

#[sqlx::test]
async fn refuses_to_stage_more_than_2000_chunks(pool: PgPool) {
    let (_app, photo) = open_upload(pool.clone()).await;
    sqlx::query(
        "WITH advanced AS (UPDATE photos SET received_byte_count = 1999 RETURNING upload_id)
         INSERT INTO photo_chunks (upload_id, byte_offset, object_id)
         SELECT upload_id, generate_series(0, 1998), gen_random_uuid() FROM advanced",
    )
    .execute(&pool)
    .await
    .unwrap();

    let response_at_limit = photo.send_bytes(1999, &[0]).await;
    let response_over_limit = photo.send_bytes(2000, &[0]).await;

    response_at_limit.assert_status(204);
    response_over_limit.assert_error(422, "limit_exceeded");
}

#[sqlx::test]
async fn refuses_a_chunk_with_another_content_type(pool: PgPool) {
    let (_app, photo) = open_upload(pool).await;

    let request = photo
        .client
        .patch(photo.get_upload_path())
        .header("upload-offset", 0);

    request
        .json([1, 2])
        .await
        .assert_error(415, "unsupported_media_type");
}

#[sqlx::test]
async fn refuses_a_chunk_without_an_offset(pool: PgPool) {
    let (_app, photo) = open_upload(pool).await;

    let request = photo.client.patch(photo.get_upload_path());
    let response = request
        .header("content-type", "application/offset+octet-stream")
        .await;

    response.assert_invalid_field("Upload-Offset");
}

#[sqlx::test]
async fn another_user_cannot_use_the_upload(pool: PgPool) {
    let (app, photo) = open_upload(pool).await;
    let stranger = app.create_user("Tom").await;

    let foreign_upload = photo.with_client(&stranger);

    foreign_upload.request_offset().await.assert_status(404);
    foreign_upload
        .send_chunk(0)
        .await
        .assert_error(404, "not_found");
}
