use futures_util::FutureExt;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    models::{Plan, PlanDetails},
    repository, service,
};
use crate::{
    ApiResult, AppState,
    http::{ADMIN, Created, Json, PATIENT, Page, PageQuery, Path, Query, Session},
    identity::Role,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_plans))
        .routes(routes!(create_plan))
        .routes(routes!(get_plan, update_plan))
}

/// Cheapest first. Only an admin sees retired plans.
#[utoipa::path(
    get,
    path = "/plans",
    params(PageQuery),
    responses((status = OK, body = Page<Plan>)),
)]
async fn list_plans(
    Session { user, mut context }: Session<{ PATIENT | ADMIN }>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Plan>>> {
    repository::list_plans(&mut context, user.role == Role::Admin, &page)
        .await
        .map(Json)
}

#[utoipa::path(post, path = "/admin/plans", responses((status = CREATED, body = Plan)))]
async fn create_plan(
    Session { user, mut context }: Session<ADMIN>,
    Json(details): Json<PlanDetails>,
) -> ApiResult<Created<Plan>> {
    let id = context
        .run_idempotent_transaction(|transaction, id| {
            service::create_plan(transaction, &user, id, &details).boxed()
        })
        .await?;
    Ok(Created(Plan { id, details }))
}

#[utoipa::path(get, path = "/admin/plans/{id}", responses((status = OK, body = Plan)))]
async fn get_plan(
    Session { mut context, .. }: Session<ADMIN>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Plan>> {
    repository::get_plan(&mut context, id).await.map(Json)
}

/// Applies to later purchases only.
#[utoipa::path(put, path = "/admin/plans/{id}", responses((status = OK, body = Plan)))]
async fn update_plan(
    Session { user, mut context }: Session<ADMIN>,
    Path(id): Path<Uuid>,
    Json(details): Json<PlanDetails>,
) -> ApiResult<Json<Plan>> {
    context
        .run_transaction(|transaction| {
            service::update_plan(transaction, &user, id, &details).boxed()
        })
        .await?;
    Ok(Json(Plan { id, details }))
}
