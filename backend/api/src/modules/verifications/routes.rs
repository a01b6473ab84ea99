use axum::response::NoContent;
use futures_util::FutureExt;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    models::{
        ApproveVerificationRequest, OwnVerification, PendingVerification,
        RejectVerificationRequest, SubmitVerificationRequest, VerificationReview,
    },
    repository, service,
};
use crate::{
    ApiResult, AppState,
    http::{ADMIN, DOCTOR, Json, PHARMACIST, Page, PageQuery, Path, Query, Session, UNVERIFIED},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_own_verification, submit_verification))
        .routes(routes!(list_pending_verifications))
        .routes(routes!(get_verification_review))
        .routes(routes!(approve_verification))
        .routes(routes!(reject_verification))
}

#[utoipa::path(get, path = "/me/verification", responses((status = OK, body = OwnVerification)))]
async fn get_own_verification(
    Session { user, mut context }: Session<{ DOCTOR | PHARMACIST | UNVERIFIED }>,
) -> ApiResult<Json<OwnVerification>> {
    service::get_own_verification(&mut context, user.id)
        .await
        .map(Json)
}

#[utoipa::path(put, path = "/me/verification", responses((status = OK, body = OwnVerification)))]
async fn submit_verification(
    Session { user, mut context }: Session<{ DOCTOR | PHARMACIST | UNVERIFIED }>,
    Json(request): Json<SubmitVerificationRequest>,
) -> ApiResult<Json<OwnVerification>> {
    context
        .run_transaction(|transaction| {
            service::submit_verification(transaction, &user, &request).boxed()
        })
        .await?;
    service::get_own_verification(&mut context, user.id)
        .await
        .map(Json)
}

#[utoipa::path(
    get,
    path = "/verifications",
    params(PageQuery),
    responses((status = OK, body = Page<PendingVerification>)),
)]
async fn list_pending_verifications(
    Session { mut context, .. }: Session<ADMIN>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<PendingVerification>>> {
    repository::list_pending_verifications(&mut context, &page)
        .await
        .map(Json)
}

#[utoipa::path(
    get,
    path = "/verifications/{id}",
    responses((status = OK, body = VerificationReview)),
)]
async fn get_verification_review(
    Session { mut context, .. }: Session<ADMIN>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<VerificationReview>> {
    service::get_review(&mut context, id).await.map(Json)
}

#[utoipa::path(post, path = "/verifications/{id}/approve", responses((status = NO_CONTENT)))]
async fn approve_verification(
    Session { user, mut context }: Session<ADMIN>,
    Path(id): Path<Uuid>,
    Json(request): Json<ApproveVerificationRequest>,
) -> ApiResult<NoContent> {
    context
        .run_transaction(|transaction| {
            service::approve_verification(transaction, user.id, id, request.version).boxed()
        })
        .await?;
    Ok(NoContent)
}

#[utoipa::path(post, path = "/verifications/{id}/reject", responses((status = NO_CONTENT)))]
async fn reject_verification(
    Session { user, mut context }: Session<ADMIN>,
    Path(id): Path<Uuid>,
    Json(request): Json<RejectVerificationRequest>,
) -> ApiResult<NoContent> {
    context
        .run_transaction(|transaction| {
            service::reject_verification(transaction, user.id, id, &request).boxed()
        })
        .await?;
    Ok(NoContent)
}
