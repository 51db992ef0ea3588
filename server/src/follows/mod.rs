//! Follows and blocks. Two users who follow each other are friends.

mod blocks;
mod handlers;

use sqlx::PgExecutor;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_follows))
        .routes(routes!(handlers::follow_user, handlers::unfollow_user))
        .routes(routes!(handlers::remove_follower))
        .routes(routes!(blocks::list_blocks))
        .routes(routes!(blocks::block_user, blocks::unblock_user))
}

async fn delete_follows_between(
    executor: impl PgExecutor<'_>,
    first_user_id: Uuid,
    second_user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM follows WHERE (follower_id, followee_id) IN (($1, $2), ($2, $1))",
        first_user_id,
        second_user_id,
    )
    .execute(executor)
    .await?;
    Ok(())
}
