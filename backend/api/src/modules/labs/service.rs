use uuid::Uuid;

use super::{
    models::{LabContent, LabOrderDetail, LabOrderStatus, LabRecord, NewLabOrder, NewLabResult},
    repository,
};
use crate::{
    ApiError, ApiResult, RecordType,
    access::{PatientAccess, build_access_denied_error, publish_patient_change},
    database::{Context, Transaction},
    events::Audience,
    http::PageQuery,
    modules::{
        files::{self, FileParent},
        notifications::{
            NotificationKind::{LabOrdered, LabResulted},
            create_notification, delete_all_target_notifications,
        },
        patients,
    },
    validation::validate_not_after_today,
};

pub async fn get_lab_order(
    context: &mut Context,
    access: &PatientAccess,
    lab_order_id: Uuid,
) -> ApiResult<LabOrderDetail> {
    let row = repository::get_lab_order_row(context, lab_order_id).await?;
    let patient = patients::get_patient(context, access).await?;
    let files = files::list_files_of_parent(context, lab_order_id, &PageQuery::default()).await?;
    Ok(LabOrderDetail {
        order: row.decrypt_order(context.keyring(), access)?,
        patient_name: patient.demographics.name,
        files: files.items.into_iter().rev().collect(),
    })
}

pub async fn create_lab_order(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    lab_order_id: Uuid,
    order: &NewLabOrder,
) -> ApiResult<()> {
    let mut record = build_empty_record(transaction, access, lab_order_id);
    record.doctor_id = Some(access.user_id());
    record.content.test_name.clone_from(&order.test_name);
    record.content.instructions.clone_from(&order.instructions);
    save_record(transaction, &record).await?;
    patients::notify_owner(transaction, access, LabOrdered, lab_order_id).await
}

/// Stores a result that no doctor ordered.
pub async fn create_lab_result(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    lab_order_id: Uuid,
    result: &NewLabResult,
) -> ApiResult<()> {
    if result.test_name.is_none() {
        let detail = "a result without an order needs testName";
        return Err(ApiError::invalid_field("testName", "required", detail));
    }
    let record = build_empty_record(transaction, access, lab_order_id);
    apply_result(transaction, access, record, result).await
}

pub async fn set_lab_result(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    lab_order_id: Uuid,
    result: &NewLabResult,
) -> ApiResult<()> {
    let record = repository::lock_lab_record(transaction, lab_order_id).await?;
    if !record.can_write_result(access.user_id()) {
        return Err(build_access_denied_error(RecordType::LabOrder));
    }
    apply_result(transaction, access, record, result).await
}

pub async fn mark_sample_taken(
    transaction: &mut Transaction<'_>,
    lab_order_id: Uuid,
) -> ApiResult<()> {
    let mut record = repository::lock_lab_record(transaction, lab_order_id).await?;
    if record.status == LabOrderStatus::Resulted {
        let detail = format!("lab order {lab_order_id} already has a result");
        return Err(ApiError::conflict("lab_already_resulted", detail));
    }
    record.status = LabOrderStatus::SampleTaken;
    save_record(transaction, &record).await
}

pub async fn delete_lab_order(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    lab_order_id: Uuid,
) -> ApiResult<()> {
    let record = repository::lock_lab_record(transaction, lab_order_id).await?;
    if !record.can_delete(access.user_id()) {
        return Err(build_access_denied_error(RecordType::LabOrder));
    }
    replace_files(transaction, access, &record, &[]).await?;
    repository::delete_lab_order(transaction, lab_order_id).await?;
    delete_all_target_notifications(transaction, lab_order_id).await?;
    publish_record_change(transaction, &record).await
}

/// For account deletion: doctors' orders stay, without the results that the account entered. The
/// caller deletes the account's uploads.
pub async fn erase_patient_lab_entries(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
) -> ApiResult<()> {
    for lab_order_id in repository::list_order_ids_resulted_by_owner(transaction, user_id).await? {
        let mut record = repository::lock_lab_record(transaction, lab_order_id).await?;
        record.status = LabOrderStatus::Ordered;
        record.result_author_id = None;
        record.content.tested_on = None;
        record.content.result_values.clear();
        record.content.file_ids.clear();
        save_record(transaction, &record).await?;
    }
    Ok(())
}

fn build_empty_record(context: &Context, access: &PatientAccess, lab_order_id: Uuid) -> LabRecord {
    LabRecord {
        id: lab_order_id,
        patient_id: access.patient_id(),
        doctor_id: None,
        author_id: access.user_id(),
        result_author_id: None,
        status: LabOrderStatus::Ordered,
        ordered_at: context.now(),
        content: LabContent::default(),
    }
}

async fn apply_result(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    mut record: LabRecord,
    result: &NewLabResult,
) -> ApiResult<()> {
    let today = transaction.today();
    let tested_on = result.tested_on.unwrap_or(today);
    validate_not_after_today("testedOn", tested_on, today)?;
    if result.result_values.is_empty() && result.file_ids.is_empty() {
        let detail = "resultValues and fileIds are both empty";
        return Err(ApiError::invalid_field(
            "resultValues",
            "lab_result_empty",
            detail,
        ));
    }
    replace_files(transaction, access, &record, &result.file_ids).await?;

    if record.doctor_id.is_none() {
        // An old report sorts under its own date, not under the day on which it was entered.
        record.ordered_at = transaction.now() - (today - tested_on);
        if let Some(test_name) = &result.test_name {
            record.content.test_name.clone_from(test_name);
        }
    }
    record.status = LabOrderStatus::Resulted;
    record.result_author_id = Some(access.user_id());
    record.content.tested_on = Some(tested_on);
    record
        .content
        .result_values
        .clone_from(&result.result_values);
    record.content.file_ids.clone_from(&result.file_ids);
    save_record(transaction, &record).await?;

    if let Some(doctor_id) = record.doctor_id.filter(|id| *id != access.user_id()) {
        create_notification(transaction, doctor_id, LabResulted, record.id).await?;
    }
    patients::notify_owner(transaction, access, LabResulted, record.id).await
}

async fn replace_files(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    record: &LabRecord,
    file_ids: &[Uuid],
) -> ApiResult<()> {
    for file_id in &record.content.file_ids {
        if !file_ids.contains(file_id) {
            files::detach_file(transaction, access, *file_id).await?;
        }
    }
    let parent = FileParent::LabOrder {
        lab_order_id: record.id,
        patient_id: record.patient_id,
    };
    for file_id in file_ids {
        files::attach_file(transaction, *file_id, access.user_id(), parent).await?;
    }
    Ok(())
}

async fn save_record(transaction: &mut Transaction<'_>, record: &LabRecord) -> ApiResult<()> {
    repository::upsert_lab_record(transaction, record).await?;
    publish_record_change(transaction, record).await
}

async fn publish_record_change(
    transaction: &mut Transaction<'_>,
    record: &LabRecord,
) -> ApiResult<()> {
    // A doctor follows their own record after the appointment has ended.
    transaction.publish_change(
        Audience::User(record.author_id),
        RecordType::LabOrder,
        record.id,
    );
    publish_patient_change(
        transaction,
        record.patient_id,
        RecordType::LabOrder,
        record.id,
    )
    .await
}
