//! Start-up and graceful shutdown.

use std::net::SocketAddr;

use anyhow::Context;
use axum::serve::ListenerExt;
use tokio::{
    net::TcpListener,
    signal::unix::{SignalKind, signal},
};

use crate::{config::Config, database, jobs, router, state::AppState};

/// Serves until SIGINT or SIGTERM, then completes the requests in flight.
pub async fn serve(mut config: Config) -> anyhow::Result<()> {
    let shutdown_signal = listen_for_shutdown()?;
    let pool = database::connect_and_migrate(config.database.clone()).await?;
    let listener = TcpListener::bind(config.bind_address)
        .await
        .with_context(|| format!("cannot listen on BIND_ADDRESS {}", config.bind_address))?;
    // With port 0 the system has chosen the port, which the default of `PUBLIC_URL` needs.
    config.bind_address = listener.local_addr()?;
    let state = AppState::new(config, pool.clone())?;
    let mut scheduler = jobs::start_scheduler(&state).await?;

    tracing::info!("listening on http://{}", listener.local_addr()?);
    // With Nagle's algorithm, the last chunk of a compressed response waits for a delayed ACK.
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!(%error, "cannot set TCP_NODELAY");
        }
    });
    let service =
        router::build_router(state.clone()).into_make_service_with_connect_info::<SocketAddr>();
    axum::serve(listener, service)
        .with_graceful_shutdown(shutdown_signal)
        .await?;

    scheduler.shutdown().await?;
    state.background_tasks.close();
    state.background_tasks.wait().await;
    pool.close().await;
    Ok(())
}

fn listen_for_shutdown() -> std::io::Result<impl Future<Output = ()>> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    Ok(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        tracing::info!("shutting down");
    })
}
