use axum::response::NoContent;
use futures_util::FutureExt;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    models::{Medication, MedicationDetails, MedicationFilter, UpdateMedicationRequest},
    repository::{self, MEDICATIONS},
    schedule::ReminderTimes,
    service,
};
use crate::{
    ApiResult, AppState, RecordType,
    access::authorize_patient_access,
    audit::AuditAction::{Create, Delete, Read, Update},
    http::{Created, DOCTOR, Json, PATIENT, Page, PageQuery, Path, Query, Session},
};

const RECORD_TYPE: RecordType = RecordType::Medication;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_medications, create_medication))
        .routes(routes!(
            get_medication,
            update_medication,
            delete_medication
        ))
        .routes(routes!(set_reminder_times))
        .routes(routes!(stop_medication))
        .routes(routes!(resume_medication))
}

/// Ongoing first, then scheduled, then stopped.
#[utoipa::path(
    get,
    path = "/patients/{id}/medications",
    params(MedicationFilter, PageQuery),
    responses((status = OK, body = Page<Medication>)),
)]
async fn list_medications(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path(id): Path<Uuid>,
    Query(filter): Query<MedicationFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Medication>>> {
    let access = authorize_patient_access(&mut context, &user, id, Read, RECORD_TYPE).await?;
    repository::list_medications(&mut context, &access, filter.status, &page)
        .await
        .map(Json)
}

#[utoipa::path(
    post,
    path = "/patients/{id}/medications",
    responses((status = CREATED, body = Medication)),
)]
async fn create_medication(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path(id): Path<Uuid>,
    Json(details): Json<MedicationDetails>,
) -> ApiResult<Created<Medication>> {
    let access = authorize_patient_access(&mut context, &user, id, Create, RECORD_TYPE).await?;
    let medication_id = context
        .run_idempotent_transaction(|transaction, medication_id| {
            service::create_medication(transaction, &access, medication_id, &details).boxed()
        })
        .await?;
    repository::get_medication(&mut context, &access, medication_id)
        .await
        .map(Created)
}

#[utoipa::path(
    get,
    path = "/patients/{id}/medications/{medication_id}",
    responses((status = OK, body = Medication)),
)]
async fn get_medication(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path((id, medication_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Json<Medication>> {
    let access = authorize_patient_access(&mut context, &user, id, Read, RECORD_TYPE).await?;
    repository::get_medication(&mut context, &access, medication_id)
        .await
        .map(Json)
}

/// Refuses a prescribed medication.
#[utoipa::path(
    patch,
    path = "/patients/{id}/medications/{medication_id}",
    responses((status = OK, body = Medication)),
)]
async fn update_medication(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path((id, medication_id)): Path<(Uuid, Uuid)>,
    Json(request): Json<UpdateMedicationRequest>,
) -> ApiResult<Json<Medication>> {
    let access = MEDICATIONS
        .authorize_change(&mut context, &user, id, medication_id, Update)
        .await?;
    context
        .run_transaction(|transaction| {
            service::update_medication(transaction, &access, medication_id, &request).boxed()
        })
        .await?;
    repository::get_medication(&mut context, &access, medication_id)
        .await
        .map(Json)
}

/// Also deletes its dose records. Refuses a prescribed medication.
#[utoipa::path(
    delete,
    path = "/patients/{id}/medications/{medication_id}",
    responses((status = NO_CONTENT)),
)]
async fn delete_medication(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path((id, medication_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<NoContent> {
    let access = MEDICATIONS
        .authorize_change(&mut context, &user, id, medication_id, Delete)
        .await?;
    context
        .run_transaction(|transaction| {
            service::delete_medication(transaction, &access, medication_id).boxed()
        })
        .await?;
    Ok(NoContent)
}

#[utoipa::path(
    put,
    path = "/patients/{id}/medications/{medication_id}/reminder-times",
    responses((status = NO_CONTENT)),
)]
async fn set_reminder_times(
    Session { user, mut context }: Session<PATIENT>,
    Path((id, medication_id)): Path<(Uuid, Uuid)>,
    Json(times): Json<ReminderTimes>,
) -> ApiResult<NoContent> {
    let access = authorize_patient_access(&mut context, &user, id, Update, RECORD_TYPE).await?;
    context
        .run_transaction(|transaction| {
            service::set_reminder_times(transaction, &access, medication_id, times).boxed()
        })
        .await?;
    Ok(NoContent)
}

/// Records that the patient stopped taking it. A prescription stays as issued.
#[utoipa::path(
    post,
    path = "/patients/{id}/medications/{medication_id}/stop",
    responses((status = NO_CONTENT)),
)]
async fn stop_medication(
    Session { user, mut context }: Session<PATIENT>,
    Path((id, medication_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<NoContent> {
    let access = authorize_patient_access(&mut context, &user, id, Update, RECORD_TYPE).await?;
    context
        .run_transaction(|transaction| {
            service::stop_medication(transaction, &access, medication_id).boxed()
        })
        .await?;
    Ok(NoContent)
}

#[utoipa::path(
    post,
    path = "/patients/{id}/medications/{medication_id}/resume",
    responses((status = NO_CONTENT)),
)]
async fn resume_medication(
    Session { user, mut context }: Session<PATIENT>,
    Path((id, medication_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<NoContent> {
    let access = authorize_patient_access(&mut context, &user, id, Update, RECORD_TYPE).await?;
    context
        .run_transaction(|transaction| {
            service::resume_medication(transaction, &access, medication_id).boxed()
        })
        .await?;
    Ok(NoContent)
}
