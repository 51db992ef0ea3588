use gustline_server::photos::delete_orphaned_objects;
use rand::{Rng, SeedableRng, rngs::StdRng};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{Client, SessionBuilder, TestApp, TestRequest};

/// The app's chunk size.
pub const CHUNK_BYTE_COUNT: usize = 256 * 1024;

/// An open upload of a file that has a JPEG signature and random content.
#[derive(Clone)]
pub struct PhotoUpload {
    pub id: Uuid,
    pub session: SessionBuilder,
    pub data: Vec<u8>,
    pub upload_id: String,
    pub client: Client,
}

impl PhotoUpload {
    /// Uploads a session and opens the upload of a photo of three and a half chunks.
    pub async fn open(client: &Client) -> Self {
        let session = SessionBuilder::default().upload(client).await;
        Self::open_in_session(client, session, CHUNK_BYTE_COUNT * 7 / 2).await
    }

    pub async fn open_in_session(
        client: &Client,
        session: SessionBuilder,
        byte_count: usize,
    ) -> Self {
        let id = Uuid::new_v4();
        let mut data = vec![0; byte_count];
        StdRng::seed_from_u64(id.as_u64_pair().0).fill_bytes(&mut data);
        data[..3].copy_from_slice(&[0xFF, 0xD8, 0xFF]);
        let response = client
            .post("/photos")
            .json(build_photo_body(id, session.id, byte_count))
            .await;
        let upload_id = response.assert_status(201).parse_json()["uploadId"]
            .as_str()
            .unwrap()
            .to_owned();
        Self {
            id,
            session,
            data,
            upload_id,
            client: client.clone(),
        }
    }

    /// A session with one stored photo.
    pub async fn complete(client: &Client) -> Self {
        let upload = Self::open(client).await;
        upload.resume().await;
        upload
    }

    /// The same upload, with requests sent by `client`.
    pub fn with_client(&self, client: &Client) -> Self {
        Self {
            client: client.clone(),
            ..self.clone()
        }
    }

    pub fn get_path(&self) -> String {
        format!("{}/photos/{}", self.session.get_path(), self.id)
    }

    pub fn get_upload_path(&self) -> String {
        format!("/photos/{}", self.upload_id)
    }

    pub fn get_last_chunk_offset(&self) -> usize {
        (self.data.len() - 1) / CHUNK_BYTE_COUNT * CHUNK_BYTE_COUNT
    }

    pub fn request_offset(&self) -> TestRequest {
        self.client
            .request("HEAD".parse().unwrap(), self.get_upload_path())
    }

    pub async fn fetch_offset(&self) -> usize {
        self.request_offset()
            .await
            .assert_status(200)
            .get_header("upload-offset")
            .parse()
            .unwrap()
    }

    pub fn send_bytes(&self, offset: usize, bytes: &[u8]) -> TestRequest {
        self.client
            .patch(self.get_upload_path())
            .header("content-type", "application/offset+octet-stream")
            .header("upload-offset", offset)
            .body(bytes.to_vec())
    }

    pub fn send_chunk(&self, offset: usize) -> TestRequest {
        let end = self.data.len().min(offset + CHUNK_BYTE_COUNT);
        self.send_bytes(offset, &self.data[offset..end])
    }

    /// Sends chunks from the server's offset until it reaches `end_offset`.
    pub async fn send_until(&self, end_offset: usize) {
        for offset in (self.fetch_offset().await..end_offset).step_by(CHUNK_BYTE_COUNT) {
            self.send_chunk(offset).await.assert_status(204);
        }
    }

    pub async fn resume(&self) {
        self.send_until(self.data.len()).await;
    }

    pub async fn assert_download_is_identical(&self) {
        let response = self.client.get(self.get_path()).await;
        assert!(
            response.assert_status(200).body == self.data,
            "the downloaded photo differs"
        );
    }
}

impl TestApp {
    /// Runs the job for orphaned objects as it would run two hours from now.
    pub async fn expire_orphaned_objects(&self) {
        sqlx::query("UPDATE orphaned_objects SET created_at = created_at - interval '2 hours'")
            .execute(&self.state.pool)
            .await
            .unwrap();
        delete_orphaned_objects(&self.state).await.unwrap();
    }
}

pub fn build_photo_body(id: Uuid, session_id: Uuid, byte_count: usize) -> Value {
    json!({
        "id": id, "sessionId": session_id, "lat": 46.001, "lon": 7.0,
        "takenAt": "2024-06-01T10:00:30Z", "byteCount": byte_count,
    })
}
