use std::{
    collections::HashSet,
    sync::{
        Arc, Mutex,
        atomic::{AtomicBool, AtomicUsize, Ordering},
    },
    time::Duration,
};

use futures_util::future::{join_all, try_join_all};
use gustline_server::database::connect_and_migrate;
use sqlx::PgPool;
use uuid::Uuid;

use crate::util::{LiveSession, PrivateCluster, TestApp, TestUser, wait_until};

const RIDER_COUNT: usize = 30;
const PUBLISH_INTERVAL: Duration = Duration::from_millis(25);

/// A position's user ID and sequence number.
type PositionKey = (Uuid, i32);

#[derive(Default)]
struct LiveLoad {
    acknowledged: Mutex<HashSet<PositionKey>>,
    refusal_count: AtomicUsize,
    is_stopped: AtomicBool,
}

impl LiveLoad {
    async fn publish_until_stopped(&self, rider: &TestUser) {
        let session = LiveSession::new(rider);
        for sequence_number in (0..).take_while(|_| !self.is_stopped.load(Ordering::Relaxed)) {
            let response = session.publish(sequence_number).await;
            if response.status == 204 {
                self.acknowledged
                    .lock()
                    .unwrap()
                    .insert((rider.id, sequence_number));
            } else {
                response.assert_error(503, "service_unavailable");
                self.refusal_count.fetch_add(1, Ordering::Relaxed);
            }
            tokio::time::sleep(PUBLISH_INTERVAL).await;
        }
    }

    async fn wait_for_more_acknowledgements(&self) {
        let get_count = || self.acknowledged.lock().unwrap().len();
        let target_count = get_count() + 10 * RIDER_COUNT;
        wait_until("positions are acknowledged", async || {
            (get_count() >= target_count).then_some(())
        })
        .await;
    }

    async fn wait_for_refusal(&self) {
        let has_refusal = || self.refusal_count.load(Ordering::Relaxed) > 0;
        wait_until("a position is refused", async || {
            has_refusal().then_some(())
        })
        .await;
    }
}

async fn fetch_stored_positions(database_url: &str) -> HashSet<PositionKey> {
    let pool = PgPool::connect(database_url).await.unwrap();
    let query = sqlx::query_as("SELECT user_id, sequence_number FROM live_track_points");
    query.fetch_all(&pool).await.unwrap().into_iter().collect()
}

#[tokio::test(flavor = "multi_thread", worker_threads = 2)]
async fn database_crash_under_live_load_loses_no_acknowledged_position() {
    let cluster = PrivateCluster::create();
    let app = TestApp::new(
        connect_and_migrate(cluster.get_url().parse().unwrap())
            .await
            .unwrap(),
    );
    let riders = join_all((0..RIDER_COUNT).map(|_| app.create_user("Rider"))).await;
    let load = Arc::new(LiveLoad::default());
    let publishers: Vec<_> = riders
        .into_iter()
        .map(|rider| {
            let load = Arc::clone(&load);
            tokio::spawn(async move { load.publish_until_stopped(&rider).await })
        })
        .collect();

    load.wait_for_more_acknowledgements().await;
    cluster.crash();
    load.wait_for_refusal().await;
    cluster.start();
    load.wait_for_more_acknowledgements().await;
    load.is_stopped.store(true, Ordering::Relaxed);
    try_join_all(publishers).await.unwrap();

    let stored = fetch_stored_positions(&cluster.get_url()).await;
    let acknowledged = load.acknowledged.lock().unwrap();
    assert_eq!(
        acknowledged.difference(&stored).collect::<Vec<_>>(),
        Vec::<&PositionKey>::new()
    );
}
