//! The operator's subcommands. They need only `DATABASE_URL`.

use std::fmt::Write;

use anyhow::ensure;
use clap::Subcommand;
use sqlx::PgPool;
use uuid::Uuid;

use crate::scores;

#[derive(Subcommand)]
pub enum ModerationCommand {
    /// Print the open reports, oldest first, as tab-separated values.
    ListReports,
    /// Close a report without further action.
    DismissReport { report_id: i64 },
    /// Remove a session from the high scores and close its reports. Its owner keeps it.
    RemoveScores { user_id: Uuid, session_id: Uuid },
    /// Rank a session again after remove-scores.
    RestoreScores { user_id: Uuid, session_id: Uuid },
    /// Lock a user out, hide them from everyone and close the reports about them.
    SuspendUser { user_id: Uuid },
    /// Lift a suspension.
    UnsuspendUser { user_id: Uuid },
}

impl ModerationCommand {
    /// Returns the text to print.
    pub async fn run(self, pool: &PgPool) -> anyhow::Result<String> {
        match self {
            Self::ListReports => format_reports(pool).await,
            Self::DismissReport { report_id } => dismiss_report(pool, report_id).await,
            Self::RemoveScores {
                user_id,
                session_id,
            } => set_session_ranked(pool, user_id, session_id, false).await,
            Self::RestoreScores {
                user_id,
                session_id,
            } => set_session_ranked(pool, user_id, session_id, true).await,
            Self::SuspendUser { user_id } => set_user_suspended(pool, user_id, true).await,
            Self::UnsuspendUser { user_id } => set_user_suspended(pool, user_id, false).await,
        }
    }
}

async fn format_reports(pool: &PgPool) -> anyhow::Result<String> {
    let reports = sqlx::query!(
        "SELECT reports.*, users.display_name
         FROM reports JOIN users ON users.id = reports.user_id
         ORDER BY reports.id"
    )
    .fetch_all(pool)
    .await?;
    let mut output =
        "report_id\tcreated_at\treporter_id\tuser_id\tdisplay_name\tsession_id\treason".to_owned();
    for report in reports {
        write!(
            output,
            "\n{}\t{}\t{}\t{}\t{}\t{}\t{}",
            report.id,
            report.created_at.format("%FT%TZ"),
            report.reporter_id,
            report.user_id,
            report.display_name,
            report
                .session_id
                .map_or_else(|| "-".to_owned(), String::from),
            report.reason,
        )?;
    }
    Ok(output)
}

async fn dismiss_report(pool: &PgPool, report_id: i64) -> anyhow::Result<String> {
    let result = sqlx::query!("DELETE FROM reports WHERE id = $1", report_id)
        .execute(pool)
        .await?;
    ensure!(result.rows_affected() == 1, "report {report_id} not found");
    Ok(format!("report {report_id} is closed"))
}

async fn set_session_ranked(
    pool: &PgPool,
    user_id: Uuid,
    session_id: Uuid,
    is_ranked: bool,
) -> anyhow::Result<String> {
    let mut transaction = pool.begin().await?;
    let result = sqlx::query!(
        "WITH closed_reports AS (DELETE FROM reports WHERE user_id = $1 AND session_id = $2 AND NOT $3)
         UPDATE sessions SET is_ranked = $3 WHERE user_id = $1 AND id = $2",
        user_id,
        session_id,
        is_ranked,
    )
    .execute(&mut *transaction)
    .await?;
    ensure!(
        result.rows_affected() == 1,
        "session {session_id} of user {user_id} not found"
    );
    scores::replace_session_scores(&mut transaction, user_id, session_id).await?;
    transaction.commit().await?;
    let status = if is_ranked { "ranked" } else { "not ranked" };
    Ok(format!("session {session_id} is {status}"))
}

async fn set_user_suspended(
    pool: &PgPool,
    user_id: Uuid,
    is_suspended: bool,
) -> anyhow::Result<String> {
    let result = sqlx::query!(
        "WITH closed_reports AS (DELETE FROM reports WHERE user_id = $1 AND $2)
         UPDATE users SET suspended_at = CASE WHEN $2 THEN coalesce(suspended_at, now()) END
         WHERE id = $1",
        user_id,
        is_suspended,
    )
    .execute(pool)
    .await?;
    ensure!(result.rows_affected() == 1, "user {user_id} not found");
    let status = if is_suspended { "suspended" } else { "active" };
    Ok(format!("user {user_id} is {status}"))
}
