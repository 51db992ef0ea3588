use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use super::Discipline;
use crate::sport::Sport;

/// Derives the session's scores from its stored statistics. Call it in a transaction.
pub async fn replace_session_scores(
    connection: &mut PgConnection,
    user_id: Uuid,
    session_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM scores WHERE user_id = $1 AND session_id = $2",
        user_id,
        session_id
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "INSERT INTO scores SELECT * FROM derived_scores WHERE user_id = $1 AND session_id = $2",
        user_id,
        session_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// A user's best result in one sport and discipline.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PersonalBest {
    sport: Sport,
    discipline: Discipline,
    /// In m/s or m, by discipline.
    value: f64,
    session_id: Uuid,
    achieved_at: DateTime<Utc>,
}

pub async fn fetch_personal_bests(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<Vec<PersonalBest>> {
    sqlx::query_as!(
        PersonalBest,
        r#"SELECT DISTINCT ON (sport, discipline)
               sport AS "sport!: _", discipline AS "discipline!: _", value AS "value!",
               session_id AS "session_id!", achieved_at AS "achieved_at!"
           FROM scores
           WHERE user_id = $1
           ORDER BY sport, discipline, value DESC, achieved_at, session_id"#,
        user_id,
    )
    .fetch_all(executor)
    .await
}
