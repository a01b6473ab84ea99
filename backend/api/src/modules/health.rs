//! Probes for load balancers.

use axum::extract::State;
use serde::Serialize;
use sqlx::Connection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{ApiResult, AppState, Module, http::Json};

pub fn create_module() -> Module {
    Module::new(
        OpenApiRouter::new()
            .routes(routes!(get_health))
            .routes(routes!(get_readiness)),
    )
}

#[derive(Serialize, ToSchema)]
struct Health {
    status: &'static str,
}

/// Succeeds while the process is running.
#[utoipa::path(get, path = "/health", security(()), responses((status = OK, body = Health)))]
async fn get_health() -> Json<Health> {
    Json(Health { status: "ok" })
}

/// Succeeds while the database answers.
#[utoipa::path(get, path = "/ready", security(()), responses((status = OK, body = Health)))]
async fn get_readiness(State(state): State<AppState>) -> ApiResult<Json<Health>> {
    state.pool.acquire().await?.ping().await?;
    Ok(Json(Health { status: "ok" }))
}
