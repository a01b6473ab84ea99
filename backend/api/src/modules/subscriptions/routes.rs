use futures_util::FutureExt;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    models::{
        ExtendSubscriptionRequest, RevokeSubscriptionRequest, Subscription, SubscriptionFilter,
    },
    repository::{self, get_subscription},
    service,
};
use crate::{
    ApiResult, AppState,
    http::{ADMIN, Created, Json, PATIENT, Page, PageQuery, Path, Query, Session},
    modules::payments::{Payment, get_payment},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(purchase_plan))
        .routes(routes!(list_own_subscriptions))
        .routes(routes!(cancel_subscription))
        .routes(routes!(list_all_subscriptions))
        .routes(routes!(extend_subscription))
        .routes(routes!(revoke_subscription))
}

/// Starts the payment for a plan. When it is paid, it starts or extends the subscription.
#[utoipa::path(
    post,
    path = "/plans/{id}/purchases",
    responses((status = CREATED, body = Payment)),
)]
async fn purchase_plan(
    Session { user, mut context }: Session<PATIENT>,
    Path(id): Path<Uuid>,
) -> ApiResult<Created<Payment>> {
    let payment_id = context
        .run_idempotent_transaction(|transaction, payment_id| {
            service::purchase_plan(transaction, user.id, id, payment_id).boxed()
        })
        .await?;
    get_payment(&mut context, payment_id).await.map(Created)
}

#[utoipa::path(
    get,
    path = "/subscriptions",
    params(PageQuery),
    responses((status = OK, body = Page<Subscription>)),
)]
async fn list_own_subscriptions(
    Session { user, mut context }: Session<PATIENT>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Subscription>>> {
    repository::list_subscriptions(&mut context, Some(user.id), None, &page)
        .await
        .map(Json)
}

/// Ends the subscription at once, without a refund.
#[utoipa::path(
    post,
    path = "/subscriptions/{id}/cancel",
    responses((status = OK, body = Subscription)),
)]
async fn cancel_subscription(
    Session { user, mut context }: Session<PATIENT>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Subscription>> {
    context
        .run_transaction(|transaction| {
            service::cancel_own_subscription(transaction, &user, id).boxed()
        })
        .await?;
    get_subscription(&mut context, id).await.map(Json)
}

#[utoipa::path(
    get,
    path = "/admin/subscriptions",
    params(SubscriptionFilter, PageQuery),
    responses((status = OK, body = Page<Subscription>)),
)]
async fn list_all_subscriptions(
    Session { mut context, .. }: Session<ADMIN>,
    Query(filter): Query<SubscriptionFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Subscription>>> {
    repository::list_subscriptions(&mut context, None, filter.status, &page)
        .await
        .map(Json)
}

/// Adds free days, and reactivates a subscription that has ended. Accepts an `Idempotency-Key`.
#[utoipa::path(
    post,
    path = "/admin/subscriptions/{id}/extend",
    responses((status = OK, body = Subscription)),
)]
async fn extend_subscription(
    Session { user, mut context }: Session<ADMIN>,
    Path(id): Path<Uuid>,
    Json(request): Json<ExtendSubscriptionRequest>,
) -> ApiResult<Json<Subscription>> {
    context
        .run_idempotent_transaction(|transaction, _| {
            service::extend_subscription(transaction, &user, id, &request).boxed()
        })
        .await?;
    get_subscription(&mut context, id).await.map(Json)
}

#[utoipa::path(
    post,
    path = "/admin/subscriptions/{id}/cancel",
    responses((status = OK, body = Subscription)),
)]
async fn revoke_subscription(
    Session { user, mut context }: Session<ADMIN>,
    Path(id): Path<Uuid>,
    Json(request): Json<RevokeSubscriptionRequest>,
) -> ApiResult<Json<Subscription>> {
    context
        .run_transaction(|transaction| {
            service::revoke_subscription(transaction, &user, id, &request.reason).boxed()
        })
        .await?;
    get_subscription(&mut context, id).await.map(Json)
}
