use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UserSummary {
    pub id: Uuid,
    pub display_name: String,
    /// The caller follows this user.
    pub is_following: bool,
    /// This user follows the caller.
    pub is_follower: bool,
}

/// Returns the users ordered by name, without the suspended ones. Does not apply blocks.
pub async fn fetch_user_summaries(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    user_ids: &[Uuid],
) -> sqlx::Result<Vec<UserSummary>> {
    sqlx::query_as!(
        UserSummary,
        r#"SELECT id, display_name,
               EXISTS (SELECT FROM follows WHERE follower_id = $1 AND followee_id = users.id)
                   AS "is_following!",
               EXISTS (SELECT FROM follows WHERE follower_id = users.id AND followee_id = $1)
                   AS "is_follower!"
           FROM users
           WHERE id = ANY($2) AND suspended_at IS NULL
           ORDER BY lower(display_name), id"#,
        viewer_id,
        user_ids,
    )
    .fetch_all(executor)
    .await
}
