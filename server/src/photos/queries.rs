use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Photo {
    id: Uuid,
    session_id: Uuid,
    #[schema(required)]
    lat: Option<f64>,
    #[schema(required)]
    lon: Option<f64>,
    taken_at: DateTime<Utc>,
    byte_count: i32,
}

/// Returns the completely uploaded photos, oldest first.
pub async fn fetch_photos(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    session_id: Uuid,
) -> sqlx::Result<Vec<Photo>> {
    sqlx::query_as!(
        Photo,
        "SELECT id, session_id, lat, lon, taken_at, byte_count
         FROM photos
         WHERE user_id = $1 AND session_id = $2 AND object_id IS NOT NULL
         ORDER BY taken_at, id",
        user_id,
        session_id,
    )
    .fetch_all(executor)
    .await
}

/// Deletes the photos of one session, or all of the user's when `session_id` is `None`.
/// Returns the IDs of their objects, which the caller deletes after the commit.
pub async fn delete_photos(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    session_id: Option<Uuid>,
) -> sqlx::Result<Vec<Uuid>> {
    let object_ids = sqlx::query_scalar!(
        r#"DELETE FROM photos WHERE user_id = $1 AND ($2::uuid IS NULL OR session_id = $2)
           RETURNING list_object_ids(photos) AS "object_ids!""#,
        user_id,
        session_id,
    )
    .fetch_all(executor)
    .await?;
    Ok(object_ids.into_iter().flatten().collect())
}
