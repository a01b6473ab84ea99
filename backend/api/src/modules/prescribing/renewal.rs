//! An open-ended item ends when it is renewed, or the patient would be reminded to take both.

use std::collections::BTreeSet;

use chrono::{DateTime, NaiveDate, Utc};
use uuid::Uuid;

use super::{models::PrescriptionItemRequest, publication::publish_version};
use crate::{
    ApiError, ApiResult,
    access::PatientAccess,
    database::Transaction,
    modules::{
        medications::get_medication,
        prescriptions::{IssuedItem, get_current_content, lock_prescription},
    },
};

/// Publishes a new version of each prescription that has an item which `items` renews.
pub async fn end_renewed_items(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    items: &[PrescriptionItemRequest],
) -> ApiResult<()> {
    for id in list_renewed_prescription_ids(transaction, access, items).await? {
        let version = lock_prescription(transaction, id).await?.version;
        let mut content = get_current_content(transaction, access, id).await?;
        for issued in &mut content.items {
            if let Some(renewal) = items
                .iter()
                .find(|item| item.renewed_item_id == Some(issued.id))
            {
                end_item_before(issued, renewal.details.start_date, transaction.now());
            }
        }
        publish_version(transaction, access, id, version + 1, content).await?;
    }
    Ok(())
}

async fn list_renewed_prescription_ids(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    items: &[PrescriptionItemRequest],
) -> ApiResult<BTreeSet<Uuid>> {
    let mut prescription_ids = BTreeSet::new();
    for (index, item) in items.iter().enumerate() {
        let Some(item_id) = item.renewed_item_id else {
            continue;
        };
        let medication = get_medication(transaction, access, item_id).await?;
        let is_author = medication.author_id == access.user_id();
        let Some(prescription_id) = medication.prescription_id.filter(|_| is_author) else {
            let field = format!("items[{index}].renewedItemId");
            let detail = "renewedItemId is not an item that this doctor prescribed";
            return Err(ApiError::invalid_field(field, "invalid", detail));
        };
        prescription_ids.insert(prescription_id);
    }
    Ok(prescription_ids)
}

/// Discontinues an item that has no day before `date`. An item that already has an end keeps it.
fn end_item_before(item: &mut IssuedItem, date: NaiveDate, now: DateTime<Utc>) {
    if item.details.stop_date.is_some() || item.discontinued_at.is_some() {
        return;
    }
    if item.details.start_date < date {
        item.details.stop_date = date.pred_opt();
    } else {
        item.discontinued_at = Some(now);
    }
}
