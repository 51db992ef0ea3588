//! The PostgreSQL connection pool, and array parameters.

use std::time::Duration;

use anyhow::Context;
use sqlx::{
    PgPool,
    postgres::{PgConnectOptions, PgPoolOptions},
};

const MAX_CONNECTION_COUNT: u32 = 10;
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(3);

pub async fn connect(options: PgConnectOptions) -> anyhow::Result<PgPool> {
    PgPoolOptions::new()
        .max_connections(MAX_CONNECTION_COUNT)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        // Saves a round trip per request. A broken connection fails one request and is dropped.
        .test_before_acquire(false)
        .connect_with(options)
        .await
        .context("cannot connect to DATABASE_URL")
}

/// Connects and applies the pending migrations.
pub async fn connect_and_migrate(options: PgConnectOptions) -> anyhow::Result<PgPool> {
    let pool = connect(options).await?;
    sqlx::migrate!()
        .run(&pool)
        .await
        .context("cannot migrate the database")?;
    Ok(pool)
}

/// Returns one value per row, to bind as an array parameter.
pub fn collect_column<Row, T>(rows: &[Row], get_value: impl Fn(&Row) -> T) -> Vec<T> {
    rows.iter().map(get_value).collect()
}
