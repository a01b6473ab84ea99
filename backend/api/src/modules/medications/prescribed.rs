//! Keeps a patient's medications equal to the items of their prescriptions.

use uuid::Uuid;

use super::{
    models::{Medication, MedicationDetails},
    repository,
    service::{publish_medication_change, save_and_publish_medication, set_reminder_times},
};
use crate::{ApiResult, access::PatientAccess, database::Transaction};

/// `items` pairs each medication id with its details. An existing medication keeps its reminder
/// times. One that is absent from `items` is deleted, or discontinued if it may have been taken.
pub async fn replace_prescribed_medications(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    prescription_id: Uuid,
    items: &[(Uuid, &MedicationDetails)],
) -> ApiResult<()> {
    let now = transaction.now();
    let existing = repository::lock_prescribed_medications(transaction, prescription_id).await?;
    for &(id, details) in items {
        if !existing.iter().any(|medication| medication.id == id) {
            repository::insert_medication(transaction, access, id, Some(prescription_id), details)
                .await?;
        }
    }

    for mut medication in existing {
        match items.iter().find(|(id, _)| *id == medication.id) {
            Some(&(_, details)) if *details == medication.details => {}
            Some(&(_, details)) => {
                // The patient's own stop stands: they may have had a reaction, so only they resume.
                medication.set_details(details.clone(), now);
                repository::save_medication(transaction, medication).await?;
            }
            None if medication.discontinued_at.is_some() => {}
            None if may_have_been_taken(transaction, &medication).await? => {
                medication.discontinued_at = Some(now);
                repository::save_medication(transaction, medication).await?;
            }
            None => repository::delete_medication(transaction, medication.id).await?,
        }
    }
    publish_medication_change(transaction, access, prescription_id).await
}

/// Many patients record no doses, so a course that started before today also counts.
async fn may_have_been_taken(
    transaction: &mut Transaction<'_>,
    medication: &Medication,
) -> ApiResult<bool> {
    Ok(medication.details.start_date < transaction.today()
        || medication.patient_stopped_at.is_some()
        || repository::has_dose_records(transaction, medication.id).await?)
}

pub async fn discontinue_medication(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    medication_id: Uuid,
) -> ApiResult<()> {
    let mut medication = repository::lock_medication(transaction, access, medication_id).await?;
    medication.discontinued_at.get_or_insert(transaction.now());
    save_and_publish_medication(transaction, access, medication).await
}

pub async fn copy_reminder_times(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    source_id: Uuid,
    target_id: Uuid,
) -> ApiResult<()> {
    let source = repository::get_medication(transaction, access, source_id).await?;
    set_reminder_times(transaction, access, target_id, source.reminder_times).await
}
