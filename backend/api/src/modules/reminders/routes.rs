use axum::response::NoContent;
use futures_util::FutureExt;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    doses,
    models::{DoseLog, DoseLogQuery, RecordDoseRequest, Reminder, ReminderFilter},
    upcoming,
};
use crate::{
    ApiResult, AppState, RecordType,
    access::authorize_patient_access,
    audit::AuditAction::{Read, Update},
    http::{DOCTOR, Json, PATIENT, Page, PageQuery, Path, Query, Session},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_reminders))
        .routes(routes!(get_dose_log, record_dose))
}

/// The user's future reminders, soonest first, for every patient that the account manages.
#[utoipa::path(
    get,
    path = "/reminders",
    params(ReminderFilter, PageQuery),
    responses((status = OK, body = Page<Reminder>)),
)]
async fn list_reminders(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Query(filter): Query<ReminderFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Reminder>>> {
    upcoming::list_reminders(&mut context, &user, &filter, &page)
        .await
        .map(Json)
}

/// The doses of the last days, with what the patient recorded for each.
#[utoipa::path(
    get,
    path = "/patients/{id}/doses",
    params(DoseLogQuery),
    responses((status = OK, body = DoseLog)),
)]
async fn get_dose_log(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path(id): Path<Uuid>,
    Query(query): Query<DoseLogQuery>,
) -> ApiResult<Json<DoseLog>> {
    let access = authorize_patient_access(&mut context, &user, id, Read, RecordType::Dose).await?;
    doses::get_dose_log(&mut context, &access, query.day_count.unwrap_or(1))
        .await
        .map(Json)
}

/// Marks one dose as taken or skipped, replacing any earlier record of it.
#[utoipa::path(put, path = "/patients/{id}/doses", responses((status = NO_CONTENT)))]
async fn record_dose(
    Session { user, mut context }: Session<PATIENT>,
    Path(id): Path<Uuid>,
    Json(request): Json<RecordDoseRequest>,
) -> ApiResult<NoContent> {
    let access =
        authorize_patient_access(&mut context, &user, id, Update, RecordType::Dose).await?;
    context
        .run_transaction(|transaction| doses::record_dose(transaction, &access, &request).boxed())
        .await?;
    Ok(NoContent)
}
