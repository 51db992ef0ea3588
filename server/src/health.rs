//! The probe for load balancers.

use axum::{Json, extract::State};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{error::ApiResult, state::AppState};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_health))
}

#[derive(Serialize, ToSchema)]
struct Health {
    /// Version of the server.
    version: &'static str,
}

/// Check that the database is reachable.
#[utoipa::path(get, path = "/health", tag = "health", security(()),
    responses((status = OK, description = "The database is reachable", body = Health)))]
async fn get_health(State(state): State<AppState>) -> ApiResult<Json<Health>> {
    sqlx::query("SELECT 1").execute(&state.pool).await?;
    Ok(Json(Health {
        version: env!("CARGO_PKG_VERSION"),
    }))
}
