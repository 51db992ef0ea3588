use std::{fs, path::PathBuf};

use sqlx::PgPool;
use tempfile::TempDir;

use crate::util::{PhotoUpload, TestApp};

/// A directory store that can be made to fail every operation.
struct BreakableStore {
    directory: TempDir,
}

impl BreakableStore {
    fn create_with_app(pool: PgPool) -> (Self, TestApp) {
        let store = Self {
            directory: TempDir::new().unwrap(),
        };
        fs::create_dir(store.get_path("photos")).unwrap();
        let media_url = format!("file://{}", store.directory.path().display());
        (
            store,
            TestApp::with_variables(pool, &[("MEDIA_URL", &media_url)]),
        )
    }

    /// Puts a file in place of the directory. Permissions would not stop a test that runs as root.
    fn start_outage(&self) {
        fs::rename(self.get_path("photos"), self.get_path("moved")).unwrap();
        fs::write(self.get_path("photos"), "").unwrap();
    }

    fn end_outage(&self) {
        fs::remove_file(self.get_path("photos")).unwrap();
        fs::rename(self.get_path("moved"), self.get_path("photos")).unwrap();
    }

    fn get_path(&self, name: &str) -> PathBuf {
        self.directory.path().join(name)
    }
}

#[sqlx::test]
async fn chunk_is_not_acknowledged_until_the_store_has_it(pool: PgPool) {
    let (store, app) = BreakableStore::create_with_app(pool);
    let user = app.create_user("Mia").await;
    let photo = PhotoUpload::open(&user).await;

    store.start_outage();
    let response = photo.send_chunk(0).await;

    response.assert_error(503, "service_unavailable");
    assert_eq!(photo.fetch_offset().await, 0);
}

#[sqlx::test]
async fn last_chunk_is_not_acknowledged_until_the_store_has_the_photo(pool: PgPool) {
    let (store, app) = BreakableStore::create_with_app(pool);
    let user = app.create_user("Mia").await;
    let photo = PhotoUpload::open(&user).await;
    let offset = photo.get_last_chunk_offset();
    photo.send_until(offset).await;

    store.start_outage();
    photo
        .send_chunk(offset)
        .await
        .assert_error(503, "service_unavailable");
    store.end_outage();

    assert_eq!(photo.fetch_offset().await, offset);
    photo.resume().await;
    photo.assert_download_is_identical().await;
}

#[sqlx::test]
async fn job_deletes_the_photo_of_a_session_deleted_during_an_outage(pool: PgPool) {
    let (store, app) = BreakableStore::create_with_app(pool);
    let user = app.create_user("Mia").await;
    let photo = PhotoUpload::complete(&user).await;

    store.start_outage();
    user.delete(photo.session.get_path())
        .await
        .assert_status(204);
    store.end_outage();
    app.expire_orphaned_objects().await;

    assert_eq!(fs::read_dir(store.get_path("photos")).unwrap().count(), 0);
}
