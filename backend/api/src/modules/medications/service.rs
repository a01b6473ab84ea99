use serde_json::json;
use uuid::Uuid;

use super::{
    models::{Medication, MedicationDetails, MedicationStatus, UpdateMedicationRequest},
    repository,
    schedule::ReminderTimes,
};
use crate::{
    ApiError, ApiResult, RecordType,
    access::{PatientAccess, publish_patient_change},
    database::{Context, Transaction},
    http::parse_json_value,
};

/// Reminders and safety checks read all of a patient's current medications at once.
const MAX_UNPRESCRIBED_MEDICATIONS: i64 = 200;

/// Ongoing and scheduled medications.
pub async fn list_current_medications(
    context: &mut Context,
    access: &PatientAccess,
) -> ApiResult<Vec<Medication>> {
    let today = context.today();
    let mut medications = repository::list_medications_since(context, access, today).await?;
    medications.retain(|medication| medication.status != MedicationStatus::Stopped);
    Ok(medications)
}

pub async fn create_medication(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    medication_id: Uuid,
    details: &MedicationDetails,
) -> ApiResult<()> {
    let current_count = repository::count_unprescribed_medications(transaction, access).await?;
    if current_count >= MAX_UNPRESCRIBED_MEDICATIONS {
        let detail = format!(
            "a patient has at most {MAX_UNPRESCRIBED_MEDICATIONS} current unprescribed medications"
        );
        return Err(ApiError::conflict("too_many_medications", detail));
    }
    repository::insert_medication(transaction, access, medication_id, None, details).await?;
    publish_medication_change(transaction, access, medication_id).await
}

pub async fn update_medication(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    medication_id: Uuid,
    request: &UpdateMedicationRequest,
) -> ApiResult<()> {
    let mut medication = lock_unprescribed_medication(transaction, access, medication_id).await?;
    let merged = request.clone().merge_into(medication.details.clone());
    medication.set_details(parse_json_value(json!(merged))?, transaction.now());
    save_and_publish_medication(transaction, access, medication).await
}

pub async fn delete_medication(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    medication_id: Uuid,
) -> ApiResult<()> {
    lock_unprescribed_medication(transaction, access, medication_id).await?;
    repository::delete_medication(transaction, medication_id).await?;
    publish_medication_change(transaction, access, medication_id).await
}

pub async fn set_reminder_times(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    medication_id: Uuid,
    reminder_times: ReminderTimes,
) -> ApiResult<()> {
    let mut medication = repository::lock_medication(transaction, access, medication_id).await?;
    medication.reminder_times = reminder_times;
    save_and_publish_medication(transaction, access, medication).await
}

pub async fn stop_medication(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    medication_id: Uuid,
) -> ApiResult<()> {
    let mut medication = repository::lock_medication(transaction, access, medication_id).await?;
    if medication.status == MedicationStatus::Stopped {
        return Ok(());
    }
    medication.patient_stopped_at = Some(transaction.now());
    save_and_publish_medication(transaction, access, medication).await
}

/// Reverts the patient's own stop. A discontinued or finished course stays stopped.
pub async fn resume_medication(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    medication_id: Uuid,
) -> ApiResult<()> {
    let mut medication = repository::lock_medication(transaction, access, medication_id).await?;
    if medication.patient_stopped_at.take().is_none() {
        return Ok(());
    }
    medication.schedule_changed_at = transaction.now();
    save_and_publish_medication(transaction, access, medication).await
}

async fn lock_unprescribed_medication(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    medication_id: Uuid,
) -> ApiResult<Medication> {
    let medication = repository::lock_medication(transaction, access, medication_id).await?;
    if let Some(prescription_id) = medication.prescription_id {
        let detail = format!("the medication changes only with prescription {prescription_id}");
        return Err(ApiError::forbidden("medication_is_prescribed", detail));
    }
    Ok(medication)
}

pub async fn save_and_publish_medication(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    medication: Medication,
) -> ApiResult<()> {
    let medication_id = medication.id;
    repository::save_medication(transaction, medication).await?;
    publish_medication_change(transaction, access, medication_id).await
}

pub async fn publish_medication_change(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    record_id: Uuid,
) -> ApiResult<()> {
    publish_patient_change(
        transaction,
        access.patient_id(),
        RecordType::Medication,
        record_id,
    )
    .await
}
