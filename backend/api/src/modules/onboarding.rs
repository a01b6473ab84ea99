//! The wizard's one request: a patient and every record entered with it, in one transaction.

use chrono::NaiveDate;
use futures_util::FutureExt;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    allergies::{self, AllergyDetails},
    family_history::{FAMILY_HISTORY, FamilyHistoryDetails},
    files::{self, FileParent},
    labs::{self, NewLabResult},
    medications::{self, MedicationDetails},
    patients::{self, BloodGroup, Demographics, MAX_NAME_LENGTH, Patient, Sex},
    vitals::{self, VitalDetails},
};
use crate::{
    ApiError, ApiResult, Module, RecordType,
    access::{PatientAccess, authorize_patient_access},
    audit::AuditAction::Read,
    database::Transaction,
    http::{Created, DOCTOR, Json, PATIENT, Session},
    identity::CurrentUser,
    validation::validate_year,
};

const MAX_LIST_LENGTH: usize = 50;

pub fn create_module() -> Module {
    Module::new(OpenApiRouter::new().routes(routes!(create_patient)))
}

// `Demographics` is not flattened in: serde and garde would misreport the paths of its fields.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
struct CreatePatientRequest {
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    name: String,
    #[garde(custom(validate_year))]
    dob: NaiveDate,
    #[garde(skip)]
    sex: Sex,
    #[garde(skip)]
    blood_group: Option<BloodGroup>,
    #[serde(default)]
    #[garde(length(max = MAX_LIST_LENGTH), dive)]
    vitals: Vec<VitalDetails>,
    #[serde(default)]
    #[garde(length(max = MAX_LIST_LENGTH), dive)]
    allergies: Vec<AllergyDetails>,
    /// Ignored when `allergies` is not empty.
    #[serde(default)]
    #[garde(skip)]
    has_no_known_allergies: bool,
    #[serde(default)]
    #[garde(length(max = MAX_LIST_LENGTH), dive)]
    family_history: Vec<FamilyHistoryDetails>,
    #[serde(default)]
    #[garde(length(max = MAX_LIST_LENGTH), dive)]
    medications: Vec<MedicationDetails>,
    #[serde(default)]
    #[garde(length(max = MAX_LIST_LENGTH), dive)]
    lab_results: Vec<NewLabResult>,
    /// Uploads of this user that no record has yet.
    #[serde(default)]
    #[garde(length(max = MAX_LIST_LENGTH))]
    file_ids: Vec<Uuid>,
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
    let demographics = Demographics {
        name: request.name.clone(),
        dob: request.dob,
        sex: request.sex,
        blood_group: request.blood_group,
    };
    let access = patients::create_patient(transaction, user, patient_id, &demographics).await?;
    insert_records(transaction, &access, request).await
}

async fn insert_records(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    request: &CreatePatientRequest,
) -> ApiResult<()> {
    for (index, vital) in request.vitals.iter().enumerate() {
        vitals::create_vital(transaction, access, Uuid::now_v7(), vital)
            .await
            .map_err(|error| prefix_field_paths(error, "vitals", index))?;
    }
    for allergy in &request.allergies {
        allergies::create_allergy(transaction, access, Uuid::now_v7(), allergy).await?;
    }
    if request.has_no_known_allergies && request.allergies.is_empty() {
        allergies::declare_no_known_allergies(transaction, access).await?;
    }
    for entry in &request.family_history {
        FAMILY_HISTORY
            .create_record(transaction, access, Uuid::now_v7(), entry)
            .await?;
    }
    for medication in &request.medications {
        medications::create_medication(transaction, access, Uuid::now_v7(), medication).await?;
    }
    for (index, result) in request.lab_results.iter().enumerate() {
        labs::create_lab_result(transaction, access, Uuid::now_v7(), result)
            .await
            .map_err(|error| prefix_field_paths(error, "labResults", index))?;
    }
    let parent = FileParent::Patient {
        patient_id: access.patient_id(),
    };
    for file_id in &request.file_ids {
        files::attach_file(transaction, *file_id, access.user_id(), parent).await?;
    }
    Ok(())
}

/// Turns a record's field path, such as `value`, into its path in the request: `vitals[0].value`.
fn prefix_field_paths(mut error: ApiError, list_name: &str, index: usize) -> ApiError {
    if let ApiError::InvalidFields(field_errors) = &mut error {
        for field_error in field_errors {
            field_error.field = format!("{list_name}[{index}].{}", field_error.field);
        }
    }
    error
}
