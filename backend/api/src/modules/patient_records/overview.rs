//! The head of the doctor's Patient Profile.

use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    ApiResult, AppState, RecordType,
    access::{PatientAccess, Relationship, authorize_patient_access},
    audit::AuditAction::Read,
    database::Context,
    http::{DOCTOR, Json, Path, Session},
    modules::{
        allergies::{self, AllergySummary},
        patients::{self, Demographics},
    },
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_patient_overview))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PatientOverview {
    id: Uuid,
    #[serde(flatten)]
    demographics: Demographics,
    /// False for a doctor who keeps only their own records: `allergies` and `bloodGroup` are null.
    has_full_access: bool,
    /// The doctor created the patient, and no account has claimed it.
    is_managed_by_doctor: bool,
    allergies: Option<AllergySummary>,
    /// The doctor's earliest confirmed appointment, or else their latest completed one.
    appointment_id: Option<Uuid>,
}

#[utoipa::path(
    get,
    path = "/patients/{id}/overview",
    responses((status = OK, body = PatientOverview)),
)]
async fn get_patient_overview(
    Session { user, mut context }: Session<DOCTOR>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<PatientOverview>> {
    let access =
        authorize_patient_access(&mut context, &user, id, Read, RecordType::Timeline).await?;
    let has_full_access = access.relationship() == Relationship::TreatingDoctor;
    let mut patient = patients::get_patient(&mut context, &access).await?;
    let allergies = if has_full_access {
        Some(allergies::get_allergy_summary(&mut context, &access).await?)
    } else {
        patient.demographics.blood_group = None;
        None
    };
    Ok(Json(PatientOverview {
        id,
        has_full_access,
        is_managed_by_doctor: patient.is_managed_by(user.id),
        demographics: patient.demographics,
        allergies,
        appointment_id: find_current_appointment_id(&mut context, &access).await?,
    }))
}

async fn find_current_appointment_id(
    context: &mut Context,
    access: &PatientAccess,
) -> ApiResult<Option<Uuid>> {
    let query = sqlx::query_scalar!(
        "SELECT id FROM appointments
         WHERE patient_id = ? AND doctor_id = ? AND status IN ('confirmed', 'completed')
         ORDER BY status = 'completed', IF(status = 'confirmed', start_at, NULL), start_at DESC
         LIMIT 1",
        access.patient_id(),
        access.user_id(),
    );
    Ok(query.fetch_optional(context.connection()).await?)
}
