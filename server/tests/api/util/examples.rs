use serde_json::{Value, json};
use tokio::sync::OnceCell;
use uuid::Uuid;

use super::{
    LiveSession, PASSWORD, PhotoUpload, SessionBuilder, TestApp, TestUser, build_photo_body,
    build_position_body,
};

const RESET_CODE: &str = "12345678";

/// A new user who has a live position, a session and photos, with a valid input for each route.
pub struct Examples {
    pub user: TestUser,
    inputs: Value,
}

impl Examples {
    pub async fn create(app: &TestApp) -> Self {
        let (user, other_user) = (app.create_user("Mia").await, app.create_user("Tom").await);
        let live_session_id = LiveSession::start(&user).await.id;
        let link = user.enable_follow_link().await;
        let session = SessionBuilder::default().upload(&user).await;
        session.upload(&other_user).await;
        let photo = PhotoUpload::open_in_session(&user, session, 10).await;
        photo.resume().await;
        let upload = PhotoUpload::open_in_session(&user, session, 1000).await;

        insert_reset_code(app, &user).await;

        let email = &user.email;
        let other_user_input = json!({ "path": { "userId": other_user.id } });
        let session_path = json!({ "id": session.id });
        let photo_input = json!({ "path": { "id": session.id, "photoId": photo.id } });
        let upload_path = json!({ "uploadId": upload.upload_id });
        let track_query = json!({
            "sessionId": live_session_id, "afterSequenceNumber": 0,
            "followKey": link.split_once('=').unwrap().1,
        });
        let rider_input = json!({ "path": { "userId": user.id }, "query": track_query });
        let new_session = SessionBuilder::default().with_point_count(3);
        let mut session_body = new_session.build_body();
        session_body["endedAt"] = json!("2024-06-01T11:00:00Z");

        let with_body = |body: Value| json!({ "body": body });
        let with_query = |query: Value| json!({ "query": query });
        let inputs = Value::from_iter([
            (
                "signUp",
                with_body(json!({
                    "email": format!("new.{email}"), "password": PASSWORD, "displayName": "Ada",
                })),
            ),
            (
                "logIn",
                with_body(json!({ "email": email, "password": PASSWORD })),
            ),
            ("requestPasswordReset", with_body(json!({ "email": email }))),
            (
                "confirmPasswordReset",
                with_body(json!({
                    "email": email, "code": RESET_CODE, "newPassword": PASSWORD,
                })),
            ),
            (
                "changePassword",
                with_body(json!({
                    "currentPassword": PASSWORD, "newPassword": PASSWORD,
                })),
            ),
            (
                "updateMe",
                with_body(json!({
                    "displayName": "Mia", "units": "metric", "batteryWarnPct": 20, "theme": "dark",
                    "publicFollow": true, "liveVisibility": "friends", "speedInKnots": true,
                    "keepScreenOn": true,
                })),
            ),
            ("deleteMe", with_body(json!({ "password": PASSWORD }))),
            (
                "publishLivePosition",
                with_body(build_position_body(live_session_id, 1, json!({}))),
            ),
            (
                "endLiveSession",
                with_query(json!({
                    "sessionId": live_session_id, "sequenceNumber": 0,
                })),
            ),
            (
                "listLiveRiders",
                with_query(json!({
                    "bbox": "6,45,8,47", "origin": "46,7", "sort": "proximity", "scope": "following",
                    "limit": 10,
                })),
            ),
            ("getLiveRider", rider_input.clone()),
            ("getPublicLiveRider", rider_input),
            (
                "setRiderStatus",
                with_body(json!({
                    "sessionId": live_session_id, "riderStatus": "needs_help",
                })),
            ),
            ("followUser", other_user_input.clone()),
            ("unfollowUser", other_user_input.clone()),
            ("removeFollower", other_user_input.clone()),
            ("blockUser", other_user_input.clone()),
            ("unblockUser", other_user_input.clone()),
            ("getUserProfile", other_user_input),
            ("searchUsers", with_query(json!({ "query": "tom" }))),
            (
                "createReport",
                with_body(json!({
                    "userId": other_user.id, "sessionId": session.id, "reason": "Cheating",
                })),
            ),
            ("createSession", with_body(session_body)),
            (
                "listSessions",
                with_query(json!({
                    "cursor": format!("0_{}", session.id), "limit": 10,
                })),
            ),
            ("getSession", json!({ "path": session_path })),
            (
                "updateSession",
                json!({
                    "path": session_path, "body": { "title": "Race", "sport": "wind" },
                }),
            ),
            ("deleteSession", json!({ "path": session_path })),
            (
                "createPhotoUpload",
                with_body(build_photo_body(Uuid::new_v4(), session.id, 100)),
            ),
            ("getPhotoUploadOffset", json!({ "path": upload_path })),
            (
                "appendPhotoChunk",
                json!({
                    "path": upload_path, "body": "chunk",
                    "headers": { "content-type": "application/offset+octet-stream", "upload-offset": 0 },
                }),
            ),
            ("getPhoto", photo_input.clone()),
            ("deletePhoto", photo_input),
            (
                "listScores",
                with_query(json!({
                    "discipline": "distance", "sport": "kite", "period": "year", "scope": "following",
                })),
            ),
        ]);
        Self { user, inputs }
    }

    /// Null for a route that takes no input.
    pub fn get_input(&self, operation_id: &str) -> &Value {
        &self.inputs[operation_id]
    }
}

async fn insert_reset_code(app: &TestApp, user: &TestUser) {
    static CODE_HASH: OnceCell<String> = OnceCell::const_new();
    let hash_code = || {
        app.state
            .password_hasher
            .hash_password(RESET_CODE.to_owned())
    };
    sqlx::query("INSERT INTO password_resets (user_id, code_hash) VALUES ($1, $2)")
        .bind(user.id)
        .bind(CODE_HASH.get_or_try_init(hash_code).await.unwrap())
        .execute(&app.state.pool)
        .await
        .unwrap();
}
