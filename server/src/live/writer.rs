//! Writes the positions of running live sessions in batches, with one commit per batch.

use std::{
    collections::{BTreeMap, HashSet},
    sync::Arc,
    time::Duration,
};

use sqlx::{PgExecutor, PgPool};
use tokio::{
    sync::{Semaphore, mpsc, oneshot},
    time::{Instant, timeout, timeout_at},
};
use uuid::Uuid;

use super::update::PositionUpdate;
use crate::{
    database::collect_column,
    error::{ApiError, ApiResult},
    sport::Sport,
};

const MAX_BATCH_SIZE: usize = 512;
/// PostgreSQL runs a batch on one core, and leaves that core idle during the commit.
const MAX_CONCURRENT_BATCH_COUNT: usize = 3;
/// A batch that is not full keeps filling until this long after the start of the previous one, so
/// a position that finds the writer idle does not wait.
const FILL_INTERVAL: Duration = Duration::from_millis(8);
/// Keeps a connection that hangs, as after a failover, from stopping all later batches.
const BATCH_TIMEOUT: Duration = Duration::from_secs(10);
const QUEUE_CAPACITY: usize = 4 * MAX_BATCH_SIZE;

struct QueuedUpdate {
    update: Arc<PositionUpdate>,
    reply: oneshot::Sender<bool>,
}

pub struct PositionWriter {
    queue: mpsc::Sender<QueuedUpdate>,
}

impl PositionWriter {
    /// Starts the writer's task, which ends when the writer is dropped.
    pub fn spawn(pool: PgPool) -> Self {
        let (queue, receiver) = mpsc::channel(QUEUE_CAPACITY);
        tokio::spawn(process_queue(pool, receiver));
        Self { queue }
    }

    /// Returns true after the commit, or false if the batch skipped the update.
    pub(super) async fn write_position(&self, update: Arc<PositionUpdate>) -> ApiResult<bool> {
        let (reply, result) = oneshot::channel();
        let queued = QueuedUpdate { update, reply };
        self.queue
            .send(queued)
            .await
            .map_err(|_| anyhow::anyhow!("the position writer stopped"))?;
        result.await.map_err(|_| ApiError::database_unavailable())
    }
}

async fn process_queue(pool: PgPool, mut queue: mpsc::Receiver<QueuedUpdate>) {
    let semaphore = Arc::new(Semaphore::new(MAX_CONCURRENT_BATCH_COUNT));
    let mut fill_deadline = Instant::now();
    while let Ok(permit) = Arc::clone(&semaphore).acquire_owned().await {
        let mut batch = Vec::new();
        if queue.recv_many(&mut batch, MAX_BATCH_SIZE).await == 0 {
            return;
        }
        let _ = timeout_at(fill_deadline, fill_batch(&mut queue, &mut batch)).await;
        fill_deadline = Instant::now() + FILL_INTERVAL;
        let pool = pool.clone();
        tokio::spawn(async move {
            let _permit = permit;
            process_batch(&pool, batch).await;
        });
    }
}

async fn fill_batch(queue: &mut mpsc::Receiver<QueuedUpdate>, batch: &mut Vec<QueuedUpdate>) {
    while batch.len() < MAX_BATCH_SIZE {
        let free_count = MAX_BATCH_SIZE - batch.len();
        if queue.recv_many(batch, free_count).await == 0 {
            return;
        }
    }
}

/// A failed batch drops its reply channels, which fails each of its requests.
async fn process_batch(pool: &PgPool, batch: Vec<QueuedUpdate>) {
    match write_first_update_per_user(pool, &batch).await {
        Ok(mut written_user_ids) => {
            for QueuedUpdate { update, reply } in batch {
                // Sending fails only when the client has disconnected.
                let _ = reply.send(written_user_ids.remove(&update.user_id));
            }
        }
        Err(error) => {
            tracing::error!(%error, batch_size = batch.len(), "cannot write live positions");
        }
    }
}

async fn write_first_update_per_user(
    pool: &PgPool,
    batch: &[QueuedUpdate],
) -> anyhow::Result<HashSet<Uuid>> {
    let mut updates = BTreeMap::new();
    for QueuedUpdate { update, .. } in batch {
        updates.entry(update.user_id).or_insert(update.as_ref());
    }
    let updates: Vec<_> = updates.into_values().collect();
    let user_ids = timeout(BATCH_TIMEOUT, write_positions(pool, &updates)).await??;
    Ok(user_ids.into_iter().collect())
}

/// Moves each rider and appends to their track. Takes at most one update per user, and returns
/// the users that it wrote.
///
/// Skips an update unless its token is valid and it advances the user's running session. Skips a
/// row that another transaction has locked too, so that one rider never delays the others.
pub(super) async fn write_positions(
    executor: impl PgExecutor<'_>,
    updates: &[&PositionUpdate],
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_file_scalar!(
        "src/live/write_positions.sql",
        &collect_column(updates, |update| update.user_id),
        &collect_column(updates, |update| update.token_id),
        &collect_column(updates, |update| update.updated_at),
        &collect_column(updates, |update| update.values.session_id),
        &collect_column(updates, |update| update.values.sequence_number),
        collect_column(updates, |update| update.values.sport) as Vec<Sport>,
        &collect_column(updates, |update| update.values.lat),
        &collect_column(updates, |update| update.values.lon),
        collect_column(updates, |update| update.values.accuracy_m) as Vec<Option<f64>>,
        collect_column(updates, |update| update.values.alt_m) as Vec<Option<f64>>,
        collect_column(updates, |update| update.values.speed_ms) as Vec<Option<f64>>,
        collect_column(updates, |update| update.values.climb_ms) as Vec<Option<f64>>,
        &collect_column(updates, |update| update.values.avg_speed_ms),
        &collect_column(updates, |update| update.values.distance_m),
        &collect_column(updates, |update| update.values.ascent_m),
        &collect_column(updates, |update| update.values.descent_m),
        &collect_column(updates, |update| update.values.max_speed_ms),
        collect_column(updates, |update| update.values.max_alt_m) as Vec<Option<f64>>,
        &collect_column(updates, |update| update.values.max_climb_ms),
        collect_column(updates, |update| update.values.battery_pct) as Vec<Option<f64>>,
    )
    .fetch_all(executor)
    .await
}
