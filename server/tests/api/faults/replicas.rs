use serde_json::json;
use sqlx::PgPool;

use super::start_replica;
use crate::util::{LiveSession, PhotoUpload, ServerProcess, TestApp, TestUser, collect_field};

struct Deployment {
    app: TestApp,
    replicas: [ServerProcess; 2],
}

impl Deployment {
    async fn start(pool: PgPool) -> Self {
        let app = TestApp::new(pool);
        let replicas = tokio::join!(start_replica(&app), start_replica(&app)).into();
        Self { app, replicas }
    }

    /// The user's requests alternate between the replicas.
    async fn create_user(&self, display_name: &str) -> TestUser {
        self.app
            .create_user(display_name)
            .await
            .connect_to(&self.replicas.each_ref())
    }

    fn connect_to_each_replica(&self, user: &TestUser) -> [TestUser; 2] {
        self.replicas
            .each_ref()
            .map(|replica| user.connect_to(&[replica]))
    }
}

#[sqlx::test]
async fn chunks_alternate_between_replicas(pool: PgPool) {
    let deployment = Deployment::start(pool).await;
    let user = deployment.create_user("Mia").await;

    let photo = PhotoUpload::complete(&user).await;

    for user in deployment.connect_to_each_replica(&user) {
        photo
            .with_client(&user)
            .assert_download_is_identical()
            .await;
    }
    assert_eq!(deployment.app.media.count_objects().await, 1);
}

#[sqlx::test]
async fn deleted_session_is_refused_by_both_replicas(pool: PgPool) {
    let deployment = Deployment::start(pool).await;
    let user = deployment.create_user("Mia").await;
    let session = PhotoUpload::complete(&user).await.session;

    user.delete(session.get_path()).await.assert_status(204);

    for user in deployment.connect_to_each_replica(&user) {
        session
            .send(&user)
            .await
            .assert_error(410, "session_deleted");
        assert_eq!(user.list_ranked_speeds("").await, json!([]));
    }
    assert_eq!(deployment.app.media.count_objects().await, 0);
}

#[sqlx::test]
async fn live_positions_alternate_between_replicas(pool: PgPool) {
    let deployment = Deployment::start(pool).await;
    let (rider, viewer) = (
        deployment.create_user("Mia").await,
        deployment.create_user("Tom").await,
    );
    let session = LiveSession::new(&rider);

    // The delayed 2 arrives at the replica that has not seen 3.
    for sequence_number in [0, 1, 3, 2, 4] {
        session.publish(sequence_number).await.assert_status(204);
    }

    for viewer in deployment.connect_to_each_replica(&viewer) {
        let detail = viewer
            .get_rider(&rider)
            .await
            .assert_status(200)
            .parse_json();
        assert_eq!(
            collect_field(&detail["track"], "sequenceNumber"),
            json!([0, 1, 3, 4])
        );
        assert_eq!(viewer.list_rider_names("").await, ["Mia"]);
    }
}

#[sqlx::test]
async fn logout_revokes_the_token_and_ends_live_on_both_replicas(pool: PgPool) {
    let deployment = Deployment::start(pool).await;
    let (rider, viewer) = (
        deployment.create_user("Mia").await,
        deployment.create_user("Tom").await,
    );
    let session = LiveSession::start(&rider).await;
    session.publish(1).await.assert_status(204);

    rider.post("/auth/logout").await.assert_status(204);

    for sequence_number in [2, 3] {
        session
            .publish(sequence_number)
            .await
            .assert_error(401, "invalid_token");
        viewer
            .get_rider(&rider)
            .await
            .assert_error(404, "not_found");
    }
}
