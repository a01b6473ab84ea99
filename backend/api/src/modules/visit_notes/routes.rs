use futures_util::FutureExt;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    models::{VisitNote, VisitSummary},
    repository, service,
};
use crate::{
    ApiResult, AppState, RecordType,
    access::{authorize_authored_record_access, authorize_record_change},
    audit::AuditAction::{Read, Update},
    http::{DOCTOR, Json, PATIENT, Path, Session},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_visit_note, save_visit_note))
}

#[utoipa::path(
    get,
    path = "/appointments/{id}/note",
    responses((status = OK, body = VisitSummary)),
)]
async fn get_visit_note(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<VisitSummary>> {
    let appointment = repository::get_appointment_row(&mut context, id).await?;
    let access = authorize_authored_record_access(
        &mut context,
        &user,
        appointment.patient_id,
        Some(appointment.doctor_id),
        Read,
        RecordType::VisitNote,
    )
    .await?;
    service::get_visit_summary(&mut context, &access, &appointment)
        .await
        .map(Json)
}

/// Adds or replaces the note. Only the appointment's own doctor may.
#[utoipa::path(
    put,
    path = "/appointments/{id}/note",
    responses((status = OK, body = VisitSummary)),
)]
async fn save_visit_note(
    Session { user, mut context }: Session<DOCTOR>,
    Path(id): Path<Uuid>,
    Json(note): Json<VisitNote>,
) -> ApiResult<Json<VisitSummary>> {
    let appointment = repository::get_appointment_row(&mut context, id).await?;
    let access = authorize_record_change(
        &mut context,
        &user,
        appointment.patient_id,
        appointment.doctor_id,
        Update,
        RecordType::VisitNote,
    )
    .await?;
    context
        .run_transaction(|transaction| {
            service::save_visit_note(transaction, &access, &appointment, &note).boxed()
        })
        .await?;
    service::get_visit_summary(&mut context, &access, &appointment)
        .await
        .map(Json)
}
