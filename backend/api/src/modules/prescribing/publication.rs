//! Carries a change of a prescription to everything that depends on it.

use uuid::Uuid;

use crate::{
    ApiResult, RecordType,
    access::{PatientAccess, publish_patient_change},
    audit::{AuditAction, NewAuditEntry, write_audit_entry},
    database::Transaction,
    events::Audience,
    modules::{
        medications::replace_prescribed_medications,
        notifications::NotificationKind::{
            self, PrescriptionChanged, PrescriptionDeleted, PrescriptionIssued,
        },
        orders::{apply_prescription_change, apply_prescription_deletion},
        patients::notify_owner,
        prescriptions::{PrescriptionContent, append_version, mark_prescription_deleted},
    },
};

pub const FIRST_VERSION: u32 = 1;

pub async fn publish_version(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    id: Uuid,
    version: u32,
    mut content: PrescriptionContent,
) -> ApiResult<()> {
    content.items.sort_by_key(|item| item.details.start_date);
    append_version(transaction, id, version, &content).await?;

    let medications: Vec<_> = content
        .items
        .iter()
        .filter(|item| item.discontinued_at.is_none())
        .map(|item| (item.id, &item.details))
        .collect();
    replace_prescribed_medications(transaction, access, id, &medications).await?;

    if version == FIRST_VERSION {
        return notify_of_change(transaction, access, id, PrescriptionIssued).await;
    }
    apply_prescription_change(transaction, id, version).await?;
    notify_of_change(transaction, access, id, PrescriptionChanged).await
}

pub async fn publish_deletion(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    id: Uuid,
) -> ApiResult<()> {
    apply_prescription_deletion(transaction, id).await?;
    mark_prescription_deleted(transaction, id).await?;
    replace_prescribed_medications(transaction, access, id, &[]).await?;
    // The access check's entry records the attempt on the patient. This one records the outcome.
    let entry = NewAuditEntry::new(
        access.user_id(),
        AuditAction::Delete,
        RecordType::Prescription,
        id,
    );
    write_audit_entry(transaction, entry).await?;
    notify_of_change(transaction, access, id, PrescriptionDeleted).await
}

async fn notify_of_change(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    id: Uuid,
    kind: NotificationKind,
) -> ApiResult<()> {
    notify_owner(transaction, access, kind, id).await?;
    if let Some(author_id) = access.author_filter() {
        transaction.publish_change(Audience::User(author_id), RecordType::Prescription, id);
    }
    publish_patient_change(
        transaction,
        access.patient_id(),
        RecordType::Prescription,
        id,
    )
    .await
}
