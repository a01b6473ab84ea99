use axum::response::NoContent;
use futures_util::FutureExt;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    authorization::{authorize_lab_order_access, authorize_lab_order_change},
    models::{LabOrder, LabOrderDetail, LabOrderFilter, LabRecord, NewLabOrder, NewLabResult},
    repository, service,
};
use crate::{
    ApiResult, AppState, RecordType,
    access::authorize_patient_access,
    audit::AuditAction::{Create, Delete, Read, Update},
    http::{Created, DOCTOR, Json, PATIENT, Page, PageQuery, Path, Query, Session, TimeCursor},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_lab_orders, create_lab_order))
        .routes(routes!(create_lab_result))
        .routes(routes!(get_lab_order, delete_lab_order))
        .routes(routes!(mark_lab_sample_taken))
        .routes(routes!(set_lab_result))
}

#[utoipa::path(
    get,
    path = "/patients/{id}/lab-orders",
    params(LabOrderFilter, PageQuery),
    responses((status = OK, body = Page<LabOrder>)),
)]
async fn list_lab_orders(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path(id): Path<Uuid>,
    Query(filter): Query<LabOrderFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<LabOrder>>> {
    let access =
        authorize_patient_access(&mut context, &user, id, Read, RecordType::LabOrder).await?;
    let lab_orders =
        repository::list_lab_orders(&mut context, &access, filter.status, &page).await?;
    Ok(Json(Page::from_rows(lab_orders, &page, |order| {
        TimeCursor::new(order.ordered_at, order.id)
    })))
}

#[utoipa::path(
    post,
    path = "/patients/{id}/lab-orders",
    responses((status = CREATED, body = LabOrderDetail)),
)]
async fn create_lab_order(
    Session { user, mut context }: Session<DOCTOR>,
    Path(id): Path<Uuid>,
    Json(order): Json<NewLabOrder>,
) -> ApiResult<Created<LabOrderDetail>> {
    let access =
        authorize_patient_access(&mut context, &user, id, Create, RecordType::LabOrder).await?;
    let lab_order_id = context
        .run_idempotent_transaction(|transaction, lab_order_id| {
            service::create_lab_order(transaction, &access, lab_order_id, &order).boxed()
        })
        .await?;
    service::get_lab_order(&mut context, &access, lab_order_id)
        .await
        .map(Created)
}

/// A result that no doctor ordered.
#[utoipa::path(
    post,
    path = "/patients/{id}/lab-results",
    responses((status = CREATED, body = LabOrderDetail)),
)]
async fn create_lab_result(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path(id): Path<Uuid>,
    Json(result): Json<NewLabResult>,
) -> ApiResult<Created<LabOrderDetail>> {
    let access =
        authorize_patient_access(&mut context, &user, id, Create, RecordType::LabOrder).await?;
    let lab_order_id = context
        .run_idempotent_transaction(|transaction, lab_order_id| {
            service::create_lab_result(transaction, &access, lab_order_id, &result).boxed()
        })
        .await?;
    service::get_lab_order(&mut context, &access, lab_order_id)
        .await
        .map(Created)
}

#[utoipa::path(get, path = "/lab-orders/{id}", responses((status = OK, body = LabOrderDetail)))]
async fn get_lab_order(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<LabOrderDetail>> {
    let access = authorize_lab_order_access(&mut context, &user, id, Read).await?;
    service::get_lab_order(&mut context, &access, id)
        .await
        .map(Json)
}

#[utoipa::path(delete, path = "/lab-orders/{id}", responses((status = NO_CONTENT)))]
async fn delete_lab_order(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path(id): Path<Uuid>,
) -> ApiResult<NoContent> {
    let access =
        authorize_lab_order_change(&mut context, &user, id, Delete, LabRecord::can_delete).await?;
    context
        .run_transaction(|transaction| service::delete_lab_order(transaction, &access, id).boxed())
        .await?;
    Ok(NoContent)
}

#[utoipa::path(
    post,
    path = "/lab-orders/{id}/mark-sample-taken",
    responses((status = OK, body = LabOrderDetail)),
)]
async fn mark_lab_sample_taken(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<LabOrderDetail>> {
    let access = authorize_lab_order_access(&mut context, &user, id, Update).await?;
    context
        .run_transaction(|transaction| service::mark_sample_taken(transaction, id).boxed())
        .await?;
    service::get_lab_order(&mut context, &access, id)
        .await
        .map(Json)
}

/// Adds or replaces the result. A file that `fileIds` no longer lists is deleted if the caller
/// uploaded it, and otherwise moves to the patient's files.
#[utoipa::path(
    put,
    path = "/lab-orders/{id}/result",
    responses((status = OK, body = LabOrderDetail)),
)]
async fn set_lab_result(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path(id): Path<Uuid>,
    Json(result): Json<NewLabResult>,
) -> ApiResult<Json<LabOrderDetail>> {
    let access =
        authorize_lab_order_change(&mut context, &user, id, Update, LabRecord::can_write_result)
            .await?;
    context
        .run_transaction(|transaction| {
            service::set_lab_result(transaction, &access, id, &result).boxed()
        })
        .await?;
    service::get_lab_order(&mut context, &access, id)
        .await
        .map(Json)
}
