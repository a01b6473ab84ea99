//! Reads that a dashboard would otherwise need a second round trip for.

use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    allergies::{AllergySummary, get_allergy_summary},
    appointments::{AppointmentFilter, AppointmentScope, list_appointments},
};
use crate::{
    ApiResult, Module, RecordType,
    access::authorize_patient_access,
    audit::AuditAction::Read,
    http::{DOCTOR, Json, PageQuery, Session},
};

pub fn create_module() -> Module {
    Module::new(OpenApiRouter::new().routes(routes!(get_next_patient_alerts)))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PatientAlerts {
    patient_id: Uuid,
    allergies: AllergySummary,
}

/// The allergies of the patient of the doctor's next confirmed appointment, or null without one.
#[utoipa::path(
    get,
    path = "/me/next-patient-alerts",
    responses((status = OK, body = Option<PatientAlerts>)),
)]
async fn get_next_patient_alerts(
    Session { user, mut context }: Session<DOCTOR>,
) -> ApiResult<Json<Option<PatientAlerts>>> {
    let filter = AppointmentFilter {
        scope: Some(AppointmentScope::Confirmed),
        patient_id: None,
    };
    let first_row = PageQuery {
        cursor: None,
        limit: Some(1),
    };
    let appointments = list_appointments(&mut context, &user, &filter, &first_row).await?;
    let Some(patient_id) = appointments.items.first().map(|next| next.patient_id) else {
        return Ok(Json(None));
    };
    let access =
        authorize_patient_access(&mut context, &user, patient_id, Read, RecordType::Allergy)
            .await?;
    let allergies = get_allergy_summary(&mut context, &access).await?;
    Ok(Json(Some(PatientAlerts {
        patient_id,
        allergies,
    })))
}
