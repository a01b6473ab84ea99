use std::collections::HashSet;

use uuid::Uuid;

use super::{
    models::{
        CreatePrescriptionRequest, MAX_ITEM_COUNT, PrescriptionItemRequest,
        UpdatePrescriptionRequest,
    },
    publication::{FIRST_VERSION, publish_deletion, publish_version},
    renewal::end_renewed_items,
    repository,
    safety::require_override_reason,
};
use crate::{
    ApiError, ApiResult, RecordType,
    access::PatientAccess,
    database::Transaction,
    modules::{
        drugs::NameIndex,
        medications::{copy_reminder_times, discontinue_medication},
        patients::lock_patient,
        prescriptions::{
            IssuedItem, PrescriptionContent, get_allergy_overview, get_current_content,
            insert_prescription, lock_prescription,
        },
    },
};

pub async fn create_prescription(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    id: Uuid,
    request: &CreatePrescriptionRequest,
) -> ApiResult<()> {
    if let Some(appointment_id) = request.appointment_id
        && !repository::is_own_appointment(transaction, access, appointment_id).await?
    {
        let detail = "appointmentId is not an appointment of this doctor with this patient";
        return Err(ApiError::invalid_field("appointmentId", "invalid", detail));
    }
    let mut items = merge_items(&[], &request.items)?;
    for (requested, issued) in request.items.iter().zip(&mut items) {
        issued.renewal_date = requested
            .renewed_item_id
            .and(Some(issued.details.start_date));
    }
    let reason = &request.override_reason;
    let content = PrescriptionContent {
        items: items.clone(),
        safety_override: require_override_reason(transaction, access, id, &request.items, reason)
            .await?,
        prescriber: repository::get_prescriber(transaction, access.user_id()).await?,
        allergies: get_allergy_overview(transaction, access).await?,
        notes: request.notes.clone(),
        refill_count: request.refill_count,
    };
    insert_prescription(transaction, access, id, request.appointment_id).await?;
    publish_version(transaction, access, id, FIRST_VERSION, content).await?;
    for (requested, issued) in request.items.iter().zip(items) {
        if let Some(renewed_id) = requested.renewed_item_id {
            copy_reminder_times(transaction, access, renewed_id, issued.id).await?;
        }
    }
    end_renewed_items(transaction, access, &request.items).await
}

pub async fn update_prescription(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    id: Uuid,
    request: &UpdatePrescriptionRequest,
) -> ApiResult<()> {
    // A renewal takes these two locks in the same order.
    lock_patient(transaction, access.patient_id()).await?;
    let version = lock_prescription(transaction, id).await?.version;
    if request.version != version {
        let detail = format!(
            "version is {}, but the latest is {version}",
            request.version
        );
        return Err(ApiError::conflict("stale_prescription_version", detail));
    }
    let previous = get_current_content(transaction, access, id).await?;
    let mut items = merge_items(&previous.items, &request.items)?;
    let names = NameIndex::load(transaction).await?;
    assign_ids_to_changed_drugs(&names, &previous.items, &mut items);
    let reason = &request.override_reason;
    let content = PrescriptionContent {
        items,
        safety_override: require_override_reason(transaction, access, id, &request.items, reason)
            .await?,
        prescriber: repository::get_prescriber(transaction, access.user_id()).await?,
        allergies: match access.author_filter() {
            // An edit must not reveal allergies that were recorded after the doctor's access ended.
            Some(_) => previous.allergies,
            None => get_allergy_overview(transaction, access).await?,
        },
        notes: request.notes.clone().unwrap_or(previous.notes),
        refill_count: request.refill_count.unwrap_or(previous.refill_count),
    };
    publish_version(transaction, access, id, version + 1, content).await
}

/// Takes no version and runs no safety check, so that nothing can delay stopping a medication.
pub async fn discontinue_item(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    id: Uuid,
    item_id: Uuid,
) -> ApiResult<()> {
    let version = lock_prescription(transaction, id).await?.version;
    let mut content = get_current_content(transaction, access, id).await?;
    let item = content.items.iter_mut().find(|item| item.id == item_id);
    let item = item.ok_or_else(|| ApiError::not_found(RecordType::Medication, item_id))?;
    if item.discontinued_at.is_some() {
        return Ok(());
    }
    item.discontinued_at = Some(transaction.now());
    discontinue_medication(transaction, access, item_id).await?;
    publish_version(transaction, access, id, version + 1, content).await
}

pub async fn delete_prescription(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    id: Uuid,
) -> ApiResult<()> {
    lock_prescription(transaction, id).await?;
    publish_deletion(transaction, access, id).await
}

/// Another drug is another medication. Under the same id it would inherit the previous drug's dose
/// records, and the patient's stop, which suppresses its reminders.
fn assign_ids_to_changed_drugs(
    names: &NameIndex,
    previous: &[IssuedItem],
    items: &mut [IssuedItem],
) {
    for item in items {
        if let Some(original) = previous.iter().find(|original| original.id == item.id)
            && !names.is_same_drug(&original.details.drug, &item.details.drug)
        {
            item.id = Uuid::now_v7();
            item.renewal_date = None;
        }
    }
}

/// The requested items, followed by the discontinued ones, which an edit cannot change or remove.
fn merge_items(
    previous: &[IssuedItem],
    requested: &[PrescriptionItemRequest],
) -> ApiResult<Vec<IssuedItem>> {
    let (discontinued, active): (Vec<_>, Vec<_>) = previous
        .iter()
        .cloned()
        .partition(|item| item.discontinued_at.is_some());
    let mut unused_ids: HashSet<_> = active.iter().map(|item| item.id).collect();
    let mut items = Vec::new();
    for (index, item) in requested.iter().enumerate() {
        if item.id.is_some_and(|id| !unused_ids.remove(&id)) {
            let detail = "id is repeated, or is not an active item of this prescription";
            return Err(ApiError::invalid_field(
                format!("items[{index}].id"),
                "invalid",
                detail,
            ));
        }
        let original = active.iter().find(|original| Some(original.id) == item.id);
        items.push(item.to_issued_item(original.and_then(|original| original.renewal_date)));
    }
    items.extend(discontinued);
    if items.len() > MAX_ITEM_COUNT {
        let detail = format!("with the discontinued ones, items exceeds {MAX_ITEM_COUNT}");
        return Err(ApiError::invalid_field(
            "items",
            "too_many_prescription_items",
            detail,
        ));
    }
    Ok(items)
}
