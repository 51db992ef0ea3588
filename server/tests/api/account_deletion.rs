use serde_json::json;
use sqlx::{AssertSqlSafe, PgPool};
use uuid::Uuid;

use crate::util::{
    CHUNK_BYTE_COUNT, DatabaseLock, FakeSmtpServer, LiveSession, PASSWORD, PhotoUpload,
    SessionBuilder, TestApp, TestRequest, TestResponse, TestUser,
};

fn delete_account(user: &TestUser, password: &str) -> TestRequest {
    user.delete("/me").json(json!({ "password": password }))
}

/// Returns the tables that have a row whose text contains `text`.
async fn find_tables_containing(pool: &PgPool, text: &str) -> Vec<String> {
    let tables: Vec<String> = sqlx::query_scalar(
        "SELECT relname::text FROM pg_class
         WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p')
             AND NOT relispartition AND relname <> '_sqlx_migrations'
         ORDER BY relname",
    )
    .fetch_all(pool)
    .await
    .unwrap();
    let mut matching_tables = Vec::new();
    for table in tables {
        let sql = format!("SELECT FROM {table} AS row WHERE strpos(row::text, $1) > 0");
        if sqlx::query(AssertSqlSafe(sql))
            .bind(text)
            .fetch_optional(pool)
            .await
            .unwrap()
            .is_some()
        {
            matching_tables.push(table);
        }
    }
    matching_tables
}

/// Gives `user` a row in every table, and a relation in each direction to two other users.
async fn use_every_feature(app: &TestApp, user: &TestUser) {
    let (friend, blocked_user) = (app.create_user("Tom").await, app.create_user("Ada").await);
    user.befriend(&friend).await;
    for (source, target) in [(user, &blocked_user), (&blocked_user, user)] {
        let report = json!({ "userId": target.id, "reason": "Cheating" });
        source
            .post("/reports")
            .json(report)
            .await
            .assert_status(204);
        source.block(target).await;
    }
    LiveSession::start(user).await;
    PhotoUpload::complete(user).await;
    PhotoUpload::open(user)
        .await
        .send_until(CHUNK_BYTE_COUNT)
        .await;
    user.delete(format!("/sessions/{}", Uuid::new_v4()))
        .await
        .assert_status(204);
    app.request_password_reset(&user.email)
        .await
        .assert_status(204);
}

#[sqlx::test]
async fn no_table_and_no_stored_object_refers_to_a_deleted_user(pool: PgPool) {
    let smtp_server = FakeSmtpServer::start().await;
    let app = TestApp::with_variables(pool.clone(), &smtp_server.get_variables());
    let user = app.create_user("Mia").await;
    use_every_feature(&app, &user).await;

    delete_account(&user, PASSWORD).await.assert_status(204);

    assert_eq!(
        find_tables_containing(&pool, &user.id.to_string()).await,
        [""; 0]
    );
    // What remains is the serial number of the withdrawn position, and the two other users.
    assert_eq!(
        find_tables_containing(&pool, "").await,
        ["live_withdrawals", "tokens", "users"]
    );
    assert_eq!(app.media.count_objects().await, 0);
}

#[sqlx::test]
async fn deletion_keeps_the_data_of_other_users(pool: PgPool) {
    let app = TestApp::new(pool);
    let (user, other_user) = (app.create_user("Mia").await, app.create_user("Tom").await);
    let photo = PhotoUpload::complete(&other_user).await;

    delete_account(&user, PASSWORD).await.assert_status(204);

    photo.assert_download_is_identical().await;
}

#[sqlx::test]
async fn wrong_password_deletes_nothing(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Mia").await;

    delete_account(&user, "not the password")
        .await
        .assert_error(403, "wrong_password");

    user.get("/me").await.assert_status(200);
}

/// Sends `request` after the deletion of `user` has started and before it commits.
async fn send_during_deletion(
    app: &TestApp,
    user: &TestUser,
    request: TestRequest,
) -> TestResponse {
    let lock = DatabaseLock::acquire(&app.state.pool, "LOCK photos").await;
    let deletion = tokio::spawn(delete_account(user, PASSWORD).into_future());
    lock.wait_for_blocked_statements(1).await;
    let response = tokio::spawn(request.into_future());
    lock.wait_for_blocked_statements(2).await;
    lock.release().await;
    deletion.await.unwrap().assert_status(204);
    response.await.unwrap()
}

#[sqlx::test]
async fn refuses_an_upload_that_overlaps_the_deletion(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Mia").await;

    let response = send_during_deletion(&app, &user, SessionBuilder::default().send(&user)).await;

    response.assert_error(401, "invalid_token");
}

#[sqlx::test]
async fn refuses_an_end_of_live_that_overlaps_the_deletion(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Mia").await;
    let request = user.delete(format!("/live?sessionId={}", Uuid::new_v4()));

    let response = send_during_deletion(&app, &user, request).await;

    response.assert_error(401, "invalid_token");
}

#[sqlx::test]
async fn refuses_a_follow_or_a_block_that_overlaps_the_deletion(pool: PgPool) {
    let app = TestApp::new(pool);
    let other_user = app.create_user("Tom").await;

    for resource in ["follows", "blocks"] {
        let user = app.create_user("Mia").await;
        let request = user.put(format!("/{resource}/{}", other_user.id));

        let response = send_during_deletion(&app, &user, request).await;

        response.assert_error(401, "invalid_token");
    }
}
