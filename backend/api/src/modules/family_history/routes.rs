use axum::response::NoContent;
use futures_util::FutureExt;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    models::{FamilyHistory, FamilyHistoryDetails},
    repository::FAMILY_HISTORY,
};
use crate::{
    ApiResult, AppState, RecordType,
    access::{RecordIds, authorize_patient_access},
    audit::AuditAction::{Create, Delete, Read, Update},
    http::{Created, DOCTOR, Json, PATIENT, Page, PageQuery, Path, Query, Session},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_family_history, create_family_history))
        .routes(routes!(update_family_history, delete_family_history))
}

#[utoipa::path(
    get,
    path = "/patients/{id}/family-history",
    params(PageQuery),
    responses((status = OK, body = Page<FamilyHistory>)),
)]
async fn list_family_history(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path(id): Path<Uuid>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<FamilyHistory>>> {
    let access =
        authorize_patient_access(&mut context, &user, id, Read, RecordType::FamilyHistory).await?;
    FAMILY_HISTORY
        .list_page(&mut context, &access, &page)
        .await
        .map(Json)
}

#[utoipa::path(
    post,
    path = "/patients/{id}/family-history",
    responses((status = CREATED, body = FamilyHistory)),
)]
async fn create_family_history(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path(id): Path<Uuid>,
    Json(details): Json<FamilyHistoryDetails>,
) -> ApiResult<Created<FamilyHistory>> {
    let access =
        authorize_patient_access(&mut context, &user, id, Create, RecordType::FamilyHistory)
            .await?;
    let entry_id = context
        .run_idempotent_transaction(|transaction, entry_id| {
            FAMILY_HISTORY
                .create_record(transaction, &access, entry_id, &details)
                .boxed()
        })
        .await?;
    let ids = RecordIds::new(entry_id, &access);
    Ok(Created(FamilyHistory { ids, details }))
}

#[utoipa::path(
    patch,
    path = "/patients/{id}/family-history/{entry_id}",
    responses((status = OK, body = FamilyHistory)),
)]
async fn update_family_history(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path((id, entry_id)): Path<(Uuid, Uuid)>,
    Json(details): Json<FamilyHistoryDetails>,
) -> ApiResult<Json<FamilyHistory>> {
    let access = FAMILY_HISTORY
        .authorize_change(&mut context, &user, id, entry_id, Update)
        .await?;
    context
        .run_transaction(|transaction| {
            FAMILY_HISTORY
                .update_record(transaction, &access, entry_id, &details)
                .boxed()
        })
        .await
        .map(Json)
}

#[utoipa::path(
    delete,
    path = "/patients/{id}/family-history/{entry_id}",
    responses((status = NO_CONTENT)),
)]
async fn delete_family_history(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path((id, entry_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<NoContent> {
    let access = FAMILY_HISTORY
        .authorize_change(&mut context, &user, id, entry_id, Delete)
        .await?;
    context
        .run_transaction(|transaction| {
            FAMILY_HISTORY
                .delete_record(transaction, &access, entry_id)
                .boxed()
        })
        .await?;
    Ok(NoContent)
}
