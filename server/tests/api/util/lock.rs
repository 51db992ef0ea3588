use sqlx::{PgPool, PgTransaction};

use super::wait_until;

/// Holds a database lock, so that a test can stop a request at a chosen statement.
pub struct DatabaseLock {
    pool: PgPool,
    transaction: PgTransaction<'static>,
}

impl DatabaseLock {
    pub async fn acquire(pool: &PgPool, sql: &'static str) -> Self {
        let mut transaction = pool.begin().await.unwrap();
        sqlx::query(sql).execute(&mut *transaction).await.unwrap();
        Self {
            pool: pool.clone(),
            transaction,
        }
    }

    /// Returns the backend IDs of the statements that wait for any lock in this test's database.
    pub async fn wait_for_blocked_statements(&self, expected_count: usize) -> Vec<i32> {
        wait_until("the statements wait for a lock", async || {
            let backend_ids: Vec<i32> = sqlx::query_scalar(
                "SELECT pid FROM pg_stat_activity
                 WHERE datname = current_database() AND wait_event_type = 'Lock'",
            )
            .fetch_all(&self.pool)
            .await
            .unwrap();
            (backend_ids.len() == expected_count).then_some(backend_ids)
        })
        .await
    }

    /// PostgreSQL would otherwise complete the statement of a client that has died.
    pub async fn cancel_blocked_statement(&self) {
        let backend_ids = self.wait_for_blocked_statements(1).await;
        sqlx::query("SELECT pg_cancel_backend($1)")
            .bind(backend_ids[0])
            .execute(&self.pool)
            .await
            .unwrap();
        self.wait_for_blocked_statements(0).await;
    }

    pub async fn release(self) {
        self.transaction.rollback().await.unwrap();
    }
}
