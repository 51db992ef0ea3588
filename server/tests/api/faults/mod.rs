//! Real server processes that share one database and one object store.

mod crash;
mod replicas;
mod store_outage;

use sqlx::ConnectOptions;

use crate::util::{ServerProcess, TestApp};

/// Starts a process on the database and the store of `app`.
async fn start_replica(app: &TestApp) -> ServerProcess {
    let database_url = app.state.pool.connect_options().to_url_lossy();
    ServerProcess::start(database_url.as_str(), &app.media.get_variables()).await
}
