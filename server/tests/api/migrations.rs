//! Data that an earlier release stored is intact after the later migrations.

use sqlx::{PgPool, migrate::Migrator};

use crate::util::{CHUNK_BYTE_COUNT, PhotoUpload, TestApp};

static MIGRATOR: Migrator = sqlx::migrate!();
const LAST_VERSION_OF_RELEASE_1_0: i64 = 16;
const LAST_VERSION_OF_RELEASE_1_1: i64 = 19;

#[sqlx::test(migrations = false)]
async fn live_position_of_release_1_0_stays_listed(pool: PgPool) {
    MIGRATOR
        .run_to(LAST_VERSION_OF_RELEASE_1_0, &pool)
        .await
        .unwrap();
    sqlx::query(
        "WITH rider AS (
             INSERT INTO users (email, password_hash, display_name)
             VALUES ('mia@example.com', '', 'Mia')
             RETURNING id
         )
         INSERT INTO live_positions (user_id, session_id, sport, started_at, updated_at, lat, lon)
         SELECT id, gen_random_uuid(), 'kite', now(), now(), 46, 7 FROM rider",
    )
    .execute(&pool)
    .await
    .unwrap();

    MIGRATOR.run(&pool).await.unwrap();

    let viewer = TestApp::new(pool).create_user("Viewer").await;
    assert_eq!(viewer.list_rider_names("").await, ["Mia"]);
}

#[sqlx::test(migrations = false)]
async fn photo_upload_of_release_1_0_resumes_after_its_chunk(pool: PgPool) {
    MIGRATOR
        .run_to(LAST_VERSION_OF_RELEASE_1_0, &pool)
        .await
        .unwrap();
    let app = TestApp::new(pool.clone());
    let user = app.create_user("Mia").await;
    let photo = PhotoUpload::open(&user).await;
    sqlx::query(
        "WITH advanced AS (UPDATE photos SET received_byte_count = length($1) RETURNING upload_id)
         INSERT INTO photo_chunks (upload_id, byte_offset, data)
         SELECT upload_id, 0, $1 FROM advanced",
    )
    .bind(&photo.data[..CHUNK_BYTE_COUNT])
    .execute(&pool)
    .await
    .unwrap();

    MIGRATOR.run(&pool).await.unwrap();

    assert_eq!(photo.fetch_offset().await, CHUNK_BYTE_COUNT);
    photo.resume().await;
    photo.assert_download_is_identical().await;
}

#[sqlx::test(migrations = false)]
async fn token_of_release_1_1_stays_valid(pool: PgPool) {
    MIGRATOR
        .run_to(LAST_VERSION_OF_RELEASE_1_1, &pool)
        .await
        .unwrap();
    let user = TestApp::new(pool.clone()).create_user("Mia").await;

    MIGRATOR.run(&pool).await.unwrap();

    user.get("/me").await.assert_status(200);
}
