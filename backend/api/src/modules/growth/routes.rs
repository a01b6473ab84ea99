use axum::response::NoContent;
use futures_util::FutureExt;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    models::{GrowthEntry, GrowthEntryDetails, GrowthRecord, Milestone, MilestoneDetails},
    repository::{GROWTH_ENTRIES, MILESTONES},
    service,
};
use crate::{
    ApiResult, AppState, RecordType,
    access::{RecordIds, authorize_patient_access},
    audit::AuditAction::{Create, Delete, Read, Update},
    http::{Created, DOCTOR, Json, PATIENT, Path, Session},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_growth_record))
        .routes(routes!(create_growth_entry))
        .routes(routes!(update_growth_entry, delete_growth_entry))
        .routes(routes!(create_milestone))
        .routes(routes!(update_milestone, delete_milestone))
}

#[utoipa::path(
    get,
    path = "/patients/{id}/growth",
    responses((status = OK, body = GrowthRecord)),
)]
async fn get_growth_record(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<GrowthRecord>> {
    let access =
        authorize_patient_access(&mut context, &user, id, Read, RecordType::GrowthEntry).await?;
    service::get_growth_record(&mut context, &access)
        .await
        .map(Json)
}

#[utoipa::path(
    post,
    path = "/patients/{id}/growth-entries",
    responses((status = CREATED, body = GrowthEntry)),
)]
async fn create_growth_entry(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path(id): Path<Uuid>,
    Json(details): Json<GrowthEntryDetails>,
) -> ApiResult<Created<GrowthEntry>> {
    let access =
        authorize_patient_access(&mut context, &user, id, Create, RecordType::GrowthEntry).await?;
    let entry_id = context
        .run_idempotent_transaction(|transaction, entry_id| {
            service::create_growth_entry(transaction, &access, entry_id, &details).boxed()
        })
        .await?;
    let ids = RecordIds::new(entry_id, &access);
    Ok(Created(GrowthEntry { ids, details }))
}

#[utoipa::path(
    patch,
    path = "/patients/{id}/growth-entries/{entry_id}",
    responses((status = OK, body = GrowthEntry)),
)]
async fn update_growth_entry(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path((id, entry_id)): Path<(Uuid, Uuid)>,
    Json(details): Json<GrowthEntryDetails>,
) -> ApiResult<Json<GrowthEntry>> {
    let access = GROWTH_ENTRIES
        .authorize_change(&mut context, &user, id, entry_id, Update)
        .await?;
    context
        .run_transaction(|transaction| {
            service::update_growth_entry(transaction, &access, entry_id, &details).boxed()
        })
        .await
        .map(Json)
}

#[utoipa::path(
    delete,
    path = "/patients/{id}/growth-entries/{entry_id}",
    responses((status = NO_CONTENT)),
)]
async fn delete_growth_entry(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path((id, entry_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<NoContent> {
    let access = GROWTH_ENTRIES
        .authorize_change(&mut context, &user, id, entry_id, Delete)
        .await?;
    context
        .run_transaction(|transaction| {
            GROWTH_ENTRIES
                .delete_record(transaction, &access, entry_id)
                .boxed()
        })
        .await?;
    Ok(NoContent)
}

#[utoipa::path(
    post,
    path = "/patients/{id}/milestones",
    responses((status = CREATED, body = Milestone)),
)]
async fn create_milestone(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path(id): Path<Uuid>,
    Json(details): Json<MilestoneDetails>,
) -> ApiResult<Created<Milestone>> {
    let access =
        authorize_patient_access(&mut context, &user, id, Create, RecordType::Milestone).await?;
    let milestone_id = context
        .run_idempotent_transaction(|transaction, milestone_id| {
            service::create_milestone(transaction, &access, milestone_id, &details).boxed()
        })
        .await?;
    let ids = RecordIds::new(milestone_id, &access);
    Ok(Created(Milestone { ids, details }))
}

#[utoipa::path(
    patch,
    path = "/patients/{id}/milestones/{milestone_id}",
    responses((status = OK, body = Milestone)),
)]
async fn update_milestone(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path((id, milestone_id)): Path<(Uuid, Uuid)>,
    Json(details): Json<MilestoneDetails>,
) -> ApiResult<Json<Milestone>> {
    let access = MILESTONES
        .authorize_change(&mut context, &user, id, milestone_id, Update)
        .await?;
    context
        .run_transaction(|transaction| {
            service::update_milestone(transaction, &access, milestone_id, &details).boxed()
        })
        .await
        .map(Json)
}

#[utoipa::path(
    delete,
    path = "/patients/{id}/milestones/{milestone_id}",
    responses((status = NO_CONTENT)),
)]
async fn delete_milestone(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path((id, milestone_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<NoContent> {
    let access = MILESTONES
        .authorize_change(&mut context, &user, id, milestone_id, Delete)
        .await?;
    context
        .run_transaction(|transaction| {
            MILESTONES
                .delete_record(transaction, &access, milestone_id)
                .boxed()
        })
        .await?;
    Ok(NoContent)
}
