//! The wizard's one request: a patient and every record entered with it, in one transaction.

use futures_util::FutureExt;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    allergies::{self, AllergyDetails},
    patients::{self, Demographics, Patient},
};
use crate::{
    ApiResult, Module, RecordType,
    access::authorize_patient_access,
    audit::AuditAction::Read,
    database::Transaction,
    http::{Created, DOCTOR, Json, PATIENT, Session},
    identity::CurrentUser,
};

pub fn create_module() -> Module {
    Module::new(OpenApiRouter::new().routes(routes!(create_patient)))
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
struct CreatePatientRequest {
    #[serde(flatten)]
    #[garde(dive)]
    demographics: Demographics,
    #[serde(default)]
    #[garde(length(max = 50), dive)]
    allergies: Vec<AllergyDetails>,
}

#[utoipa::path(post, path = "/patients", responses((status = CREATED, body = Patient)))]
async fn create_patient(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Json(request): Json<CreatePatientRequest>,
) -> ApiResult<Created<Patient>> {
    let id = context
        .run_idempotent_transaction(|transaction, id| {
            insert_patient_with_records(transaction, &user, id, &request).boxed()
        })
        .await?;
    let access =
        authorize_patient_access(&mut context, &user, id, Read, RecordType::Patient).await?;
    patients::get_patient(&mut context, &access)
        .await
        .map(Created)
}

async fn insert_patient_with_records(
    transaction: &mut Transaction<'_>,
    user: &CurrentUser,
    patient_id: Uuid,
    request: &CreatePatientRequest,
) -> ApiResult<()> {
    let access =
        patients::create_patient(transaction, user, patient_id, &request.demographics).await?;
    for allergy in &request.allergies {
        allergies::create_allergy(transaction, &access, Uuid::now_v7(), allergy).await?;
    }
    Ok(())
}
