use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{models::Payment, repository};
use crate::{
    ApiResult, AppState, RecordType,
    access::build_access_denied_error,
    http::{Json, PATIENT, Page, PageQuery, Path, Query, Session},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_payments))
        .routes(routes!(get_payment))
}

/// The account's payments and refunds, newest first.
#[utoipa::path(
    get,
    path = "/payments",
    params(PageQuery),
    responses((status = OK, body = Page<Payment>)),
)]
async fn list_payments(
    Session { user, mut context }: Session<PATIENT>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Payment>>> {
    repository::list_payments(&mut context, user.id, &page)
        .await
        .map(Json)
}

#[utoipa::path(get, path = "/payments/{id}", responses((status = OK, body = Payment)))]
async fn get_payment(
    Session { user, mut context }: Session<PATIENT>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Payment>> {
    let payment = repository::get_payment(&mut context, id).await?;
    if payment.user_id != user.id {
        return Err(build_access_denied_error(RecordType::Payment));
    }
    Ok(Json(payment))
}
