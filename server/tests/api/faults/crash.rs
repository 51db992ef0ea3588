use sqlx::PgPool;

use super::start_replica;
use crate::util::{
    CHUNK_BYTE_COUNT, DatabaseLock, PhotoUpload, ServerProcess, SessionBuilder, TestApp,
    TestRequest,
};

/// Sends SIGKILL to `server` once `request` has reached the statement that `lock_sql` blocks.
async fn kill_during(
    pool: &PgPool,
    server: ServerProcess,
    lock_sql: &'static str,
    request: TestRequest,
) {
    let lock = DatabaseLock::acquire(pool, lock_sql).await;
    let response = tokio::spawn(request.into_future());
    lock.wait_for_blocked_statements(1).await;
    drop(server);
    response.await.unwrap().assert_status(502);
    lock.cancel_blocked_statement().await;
    lock.release().await;
}

#[sqlx::test]
async fn kill_during_a_session_upload_loses_nothing_and_leaves_no_partial_session(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    let server = start_replica(&app).await;
    let user = app.create_user("Mia").await.connect_to(&[&server]);
    let acknowledged_session = SessionBuilder::default().upload(&user).await;
    let interrupted_session = SessionBuilder::default().with_point_count(2160);

    // The scores are written last, after the session and its track.
    kill_during(
        &pool,
        server,
        "LOCK scores",
        interrupted_session.send(&user),
    )
    .await;
    let server = start_replica(&app).await;
    let user = user.connect_to(&[&server]);

    user.get(interrupted_session.get_path())
        .await
        .assert_status(404);
    interrupted_session.send(&user).await.assert_status(201);
    for session in [acknowledged_session, interrupted_session] {
        let detail = user.fetch_json(session.get_path()).await;
        assert_eq!(detail["points"], session.build_body()["points"]);
    }
    assert_eq!(app.count_rows("scores").await, 10);
}

#[sqlx::test]
async fn kill_during_a_chunk_keeps_the_acknowledged_chunks(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    let server = start_replica(&app).await;
    let user = app.create_user("Mia").await.connect_to(&[&server]);
    let photo = PhotoUpload::open(&user).await;
    let offset = 2 * CHUNK_BYTE_COUNT;
    photo.send_until(offset).await;

    kill_during(&pool, server, "LOCK photo_chunks", photo.send_chunk(offset)).await;
    let server = start_replica(&app).await;
    let photo = photo.with_client(&user.connect_to(&[&server]));

    assert_eq!(photo.fetch_offset().await, offset);
    photo.resume().await;
    photo.assert_download_is_identical().await;
}

#[sqlx::test]
async fn kill_after_the_object_write_resumes_and_leaves_one_object(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    let server = start_replica(&app).await;
    let user = app.create_user("Mia").await.connect_to(&[&server]);
    let photo = PhotoUpload::open(&user).await;
    let offset = photo.get_last_chunk_offset();
    photo.send_until(offset).await;

    kill_during(
        &pool,
        server,
        "SELECT FROM photos FOR UPDATE",
        photo.send_chunk(offset),
    )
    .await;
    let server = start_replica(&app).await;
    let photo = photo.with_client(&user.connect_to(&[&server]));

    assert_eq!(photo.fetch_offset().await, offset);
    photo.resume().await;
    assert_eq!(app.media.count_objects().await, 2);
    app.expire_orphaned_objects().await;
    assert_eq!(app.media.count_objects().await, 1);
    photo.assert_download_is_identical().await;
}
