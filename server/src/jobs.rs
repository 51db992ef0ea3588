//! Scheduled jobs. Every replica runs all of them, so each must be idempotent.

use tokio_cron_scheduler::{Job, JobScheduler};

use crate::{auth, live, photos, state::AppState};

// Cron expressions with six fields, seconds first.
const EVERY_MINUTE: &str = "0 * * * * *";
const EVERY_HOUR: &str = "30 0 * * * *";

pub async fn start_scheduler(state: &AppState) -> anyhow::Result<JobScheduler> {
    let jobs = [
        create_job(
            "delete_expired_live_data",
            EVERY_MINUTE,
            state,
            |state| async move { live::delete_expired_live_data(&state.pool).await },
        )?,
        create_job(
            "prune_rate_limits",
            EVERY_MINUTE,
            state,
            |state| async move {
                state.rate_limits.prune_idle_keys();
                anyhow::Ok(())
            },
        )?,
        create_job(
            "delete_expired_tokens",
            EVERY_HOUR,
            state,
            |state| async move { auth::token::delete_expired_tokens(&state.pool).await },
        )?,
        create_job(
            "delete_expired_reset_codes",
            EVERY_HOUR,
            state,
            |state| async move { auth::password_reset::delete_expired_codes(&state.pool).await },
        )?,
        create_job(
            "delete_abandoned_uploads",
            EVERY_HOUR,
            state,
            |state| async move { photos::delete_abandoned_uploads(&state.pool).await },
        )?,
        create_job(
            "delete_orphaned_objects",
            EVERY_HOUR,
            state,
            |state| async move { photos::delete_orphaned_objects(&state).await },
        )?,
    ];
    let scheduler = JobScheduler::new().await?;
    for job in jobs {
        scheduler.add(job).await?;
    }
    scheduler.start().await?;
    Ok(scheduler)
}

fn create_job<Run, Error>(
    name: &'static str,
    schedule: &str,
    state: &AppState,
    run: impl Fn(AppState) -> Run + Send + Sync + 'static,
) -> anyhow::Result<Job>
where
    Run: Future<Output = Result<(), Error>> + Send + 'static,
    Error: std::fmt::Display,
{
    let state = state.clone();
    Ok(Job::new_async(schedule, move |_, _| {
        let run = run(state.clone());
        Box::pin(async move {
            if let Err(error) = run.await {
                tracing::error!(job = name, %error, "job failed");
            }
        })
    })?)
}
