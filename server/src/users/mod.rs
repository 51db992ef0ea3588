//! The caller's account, and what others may know of a user.

mod account;
mod deletion;
mod lock;
mod profile;
mod search;
mod summary;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use account::{User, fetch_user};
pub use lock::{begin_with_caller_and_user_locks, begin_with_caller_lock, begin_with_user_locks};
pub use summary::{UserSummary, fetch_user_summaries};

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(
            account::get_me,
            account::update_me,
            deletion::delete_me
        ))
        .routes(routes!(search::search_users))
        .routes(routes!(profile::get_user_profile))
}
