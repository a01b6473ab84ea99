use uuid::Uuid;

use super::{
    models::{Demographics, Patient},
    repository,
};
use crate::{
    ApiError, ApiResult, RecordType,
    access::{PatientAccess, authorize_patient_access, publish_patient_change},
    audit::AuditAction,
    database::Transaction,
    identity::{CurrentUser, Role},
};

const MAX_PATIENTS_PER_ACCOUNT: i64 = 20;

/// An account's first patient is its holder, and later ones are family members. A doctor's
/// patient belongs to no account.
pub async fn create_patient(
    transaction: &mut Transaction<'_>,
    user: &CurrentUser,
    patient_id: Uuid,
    demographics: &Demographics,
) -> ApiResult<PatientAccess> {
    if demographics.dob > transaction.today() {
        return Err(ApiError::invalid_field(
            "dob",
            "date_in_future",
            "dob is after today",
        ));
    }
    let mut patient = Patient {
        id: patient_id,
        owner_user_id: None,
        created_by_doctor_id: None,
        is_account_holder: false,
        demographics: demographics.clone(),
    };
    if user.role == Role::Doctor {
        patient.created_by_doctor_id = Some(user.id);
    } else {
        let patient_count = repository::count_owned_patients_locked(transaction, user.id).await?;
        if patient_count >= MAX_PATIENTS_PER_ACCOUNT {
            let detail = format!("an account manages at most {MAX_PATIENTS_PER_ACCOUNT} patients");
            return Err(ApiError::conflict("too_many_patients", detail));
        }
        patient.owner_user_id = Some(user.id);
        patient.is_account_holder = patient_count == 0;
    }
    repository::insert_patient(transaction, &patient).await?;
    publish_patient_change(transaction, patient_id, RecordType::Patient, patient_id).await?;
    authorize_patient_access(
        transaction,
        user,
        patient_id,
        AuditAction::Create,
        RecordType::Patient,
    )
    .await
}
