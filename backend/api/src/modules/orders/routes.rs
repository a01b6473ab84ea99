use futures_util::FutureExt;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    authorization::authorize_order_access,
    detail::{OrderDetail, get_order_detail},
    fulfilment, listing,
    models::{
        AcknowledgeOrderRequest, AdvanceOrderRequest, CreateOrderRequest, Order, OrderCounts,
        OrderFilter, OrderQuote, OrderSummary, RejectOrderRequest,
    },
    repository, sharing,
};
use crate::{
    ApiResult, AppState, RecordType,
    access::authorize_patient_access,
    audit::AuditAction::{Create, Read, Reject, Update},
    http::{Created, Json, PATIENT, PHARMACIST, Page, PageQuery, Path, Query, Session},
    identity::Role,
    modules::prescriptions::get_prescription_head,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_orders, create_order))
        .routes(routes!(count_orders))
        .routes(routes!(get_order, update_order))
        .routes(routes!(advance_order))
        .routes(routes!(reject_order))
        .routes(routes!(acknowledge_order_change))
        .routes(routes!(cancel_order))
}

#[utoipa::path(
    get,
    path = "/orders",
    params(OrderFilter, PageQuery),
    responses((status = OK, body = Page<OrderSummary>)),
)]
async fn list_orders(
    Session { user, mut context }: Session<{ PATIENT | PHARMACIST }>,
    Query(filter): Query<OrderFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<OrderSummary>>> {
    let orders = if user.role == Role::Pharmacist {
        listing::list_pharmacy_orders(&mut context, user.id, filter.status, &page).await?
    } else {
        listing::list_placed_orders(&mut context, user.id, filter.status, &page).await?
    };
    Ok(Json(orders))
}

#[utoipa::path(get, path = "/order-counts", responses((status = OK, body = OrderCounts)))]
async fn count_orders(
    Session { user, mut context }: Session<PHARMACIST>,
) -> ApiResult<Json<OrderCounts>> {
    listing::count_orders(&mut context, user.id).await.map(Json)
}

/// Shares a prescription with a verified pharmacy, and records the consent.
#[utoipa::path(post, path = "/orders", responses((status = CREATED, body = Order)))]
async fn create_order(
    Session { user, mut context }: Session<PATIENT>,
    Json(request): Json<CreateOrderRequest>,
) -> ApiResult<Created<Order>> {
    let patient_id = get_prescription_head(&mut context, request.prescription_id)
        .await?
        .patient_id;
    let access =
        authorize_patient_access(&mut context, &user, patient_id, Create, RecordType::Order)
            .await?;
    let id = context
        .run_idempotent_transaction(|transaction, id| {
            sharing::create_order(transaction, &access, id, &request).boxed()
        })
        .await?;
    repository::get_order(&mut context, id).await.map(Created)
}

#[utoipa::path(get, path = "/orders/{id}", responses((status = OK, body = OrderDetail)))]
async fn get_order(
    Session { user, mut context }: Session<{ PATIENT | PHARMACIST }>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<OrderDetail>> {
    let (order, access) = authorize_order_access(&mut context, &user, id, Read).await?;
    get_order_detail(&mut context, &access, order)
        .await
        .map(Json)
}

/// Changes the time, total or note of an open order.
#[utoipa::path(patch, path = "/orders/{id}", responses((status = OK, body = Order)))]
async fn update_order(
    Session { user, mut context }: Session<PHARMACIST>,
    Path(id): Path<Uuid>,
    Json(quote): Json<OrderQuote>,
) -> ApiResult<Json<Order>> {
    authorize_order_access(&mut context, &user, id, Update).await?;
    context
        .run_transaction(|transaction| fulfilment::update_quote(transaction, id, &quote).boxed())
        .await?;
    repository::get_order(&mut context, id).await.map(Json)
}

#[utoipa::path(post, path = "/orders/{id}/advance", responses((status = OK, body = Order)))]
async fn advance_order(
    Session { user, mut context }: Session<PHARMACIST>,
    Path(id): Path<Uuid>,
    Json(request): Json<AdvanceOrderRequest>,
) -> ApiResult<Json<Order>> {
    authorize_order_access(&mut context, &user, id, Update).await?;
    context
        .run_transaction(|transaction| fulfilment::advance_order(transaction, id, &request).boxed())
        .await?;
    repository::get_order(&mut context, id).await.map(Json)
}

#[utoipa::path(post, path = "/orders/{id}/reject", responses((status = OK, body = Order)))]
async fn reject_order(
    Session { user, mut context }: Session<PHARMACIST>,
    Path(id): Path<Uuid>,
    Json(request): Json<RejectOrderRequest>,
) -> ApiResult<Json<Order>> {
    authorize_order_access(&mut context, &user, id, Reject).await?;
    context
        .run_transaction(|transaction| {
            fulfilment::reject_order(transaction, id, &request.reason).boxed()
        })
        .await?;
    repository::get_order(&mut context, id).await.map(Json)
}

/// Confirms that the pharmacist has read the changed prescription.
#[utoipa::path(post, path = "/orders/{id}/acknowledge", responses((status = OK, body = Order)))]
async fn acknowledge_order_change(
    Session { user, mut context }: Session<PHARMACIST>,
    Path(id): Path<Uuid>,
    Json(request): Json<AcknowledgeOrderRequest>,
) -> ApiResult<Json<Order>> {
    authorize_order_access(&mut context, &user, id, Update).await?;
    context
        .run_transaction(|transaction| {
            fulfilment::acknowledge_change(transaction, id, request.version).boxed()
        })
        .await?;
    repository::get_order(&mut context, id).await.map(Json)
}

/// Possible only at `received`.
#[utoipa::path(post, path = "/orders/{id}/cancel", responses((status = OK, body = Order)))]
async fn cancel_order(
    Session { user, mut context }: Session<PATIENT>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Order>> {
    authorize_order_access(&mut context, &user, id, Update).await?;
    context
        .run_transaction(|transaction| fulfilment::cancel_order(transaction, id).boxed())
        .await?;
    repository::get_order(&mut context, id).await.map(Json)
}
