use axum::response::NoContent;
use futures_util::FutureExt;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    models::{DeletionRequest, OwnDeletionRequest, QueuedDeletionRequest},
    repository, service,
};
use crate::{
    ApiError, ApiResult, AppState, RecordType,
    http::{ADMIN, ANY_ROLE, Created, Json, Page, PageQuery, Path, Query, Session, UNVERIFIED},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_own_deletion_request))
        .routes(routes!(list_deletion_requests, create_deletion_request))
        .routes(routes!(withdraw_deletion_request))
        .routes(routes!(settle_deletion_request))
        .routes(routes!(complete_deletion_request))
}

#[utoipa::path(
    get,
    path = "/me/deletion-request",
    responses((status = OK, body = OwnDeletionRequest)),
)]
async fn get_own_deletion_request(
    Session { user, mut context }: Session<{ ANY_ROLE | UNVERIFIED }>,
) -> ApiResult<Json<OwnDeletionRequest>> {
    let request = repository::find_request_of_user(&mut context, user.id).await?;
    Ok(Json(OwnDeletionRequest { request }))
}

#[utoipa::path(
    post,
    path = "/deletion-requests",
    responses((status = CREATED, body = DeletionRequest)),
)]
async fn create_deletion_request(
    Session { user, mut context }: Session<{ ANY_ROLE | UNVERIFIED }>,
) -> ApiResult<Created<DeletionRequest>> {
    let request_id = context
        .run_idempotent_transaction(|transaction, request_id| {
            service::create_request(transaction, user.id, request_id).boxed()
        })
        .await?;
    repository::find_request_of_user(&mut context, user.id)
        .await?
        .map(Created)
        .ok_or_else(|| ApiError::not_found(RecordType::DeletionRequest, request_id))
}

#[utoipa::path(delete, path = "/deletion-requests/{id}", responses((status = NO_CONTENT)))]
async fn withdraw_deletion_request(
    Session { user, mut context }: Session<{ ANY_ROLE | UNVERIFIED }>,
    Path(id): Path<Uuid>,
) -> ApiResult<NoContent> {
    context
        .run_transaction(|transaction| service::withdraw_request(transaction, user.id, id).boxed())
        .await?;
    Ok(NoContent)
}

#[utoipa::path(
    get,
    path = "/deletion-requests",
    params(PageQuery),
    responses((status = OK, body = Page<QueuedDeletionRequest>)),
)]
async fn list_deletion_requests(
    Session { mut context, .. }: Session<ADMIN>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<QueuedDeletionRequest>>> {
    repository::list_open_requests(&mut context, None, &page)
        .await
        .map(Json)
}

/// Cancels and refunds the account's future appointments, and rejects its open orders.
#[utoipa::path(post, path = "/deletion-requests/{id}/settle", responses((status = NO_CONTENT)))]
async fn settle_deletion_request(
    Session { user, mut context }: Session<ADMIN>,
    Path(id): Path<Uuid>,
) -> ApiResult<NoContent> {
    context
        .run_transaction(|transaction| service::settle_request(transaction, user.id, id).boxed())
        .await?;
    Ok(NoContent)
}

/// Erases the account. It is refused until the account is settled.
#[utoipa::path(post, path = "/deletion-requests/{id}/complete", responses((status = NO_CONTENT)))]
async fn complete_deletion_request(
    Session { user, mut context }: Session<ADMIN>,
    Path(id): Path<Uuid>,
) -> ApiResult<NoContent> {
    context
        .run_transaction(|transaction| service::complete_request(transaction, user.id, id).boxed())
        .await?;
    Ok(NoContent)
}
