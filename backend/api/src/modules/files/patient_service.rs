//! The files in a patient's medical history.

use uuid::Uuid;

use super::{
    models::{File, FileParent},
    repository, service,
};
use crate::{
    ApiError, ApiResult, RecordType,
    access::{PatientAccess, publish_patient_change},
    database::{Context, Transaction},
};

pub async fn attach_patient_file(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    file_id: Uuid,
) -> ApiResult<File> {
    let patient_id = access.patient_id();
    let parent = FileParent::Patient { patient_id };
    let file = service::attach_file(transaction, file_id, access.user_id(), parent).await?;
    publish_patient_change(transaction, patient_id, RecordType::File, file_id).await?;
    Ok(file)
}

pub async fn rename_patient_file(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    file_id: Uuid,
    label: &str,
) -> ApiResult<File> {
    let file = get_patient_file(transaction, access, file_id).await?;
    repository::update_label(transaction, file_id, label).await?;
    publish_patient_change(transaction, access.patient_id(), RecordType::File, file_id).await?;
    Ok(File {
        label: label.to_owned(),
        ..file
    })
}

pub async fn delete_patient_file(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    file_id: Uuid,
) -> ApiResult<()> {
    get_patient_file(transaction, access, file_id).await?;
    service::delete_file(transaction, file_id).await?;
    publish_patient_change(transaction, access.patient_id(), RecordType::File, file_id).await
}

/// Removes a file from one of the patient's records. The user's own upload is deleted. Another
/// user's moves to the patient's files, because it can be the only copy.
pub async fn detach_file(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    file_id: Uuid,
) -> ApiResult<()> {
    if repository::move_foreign_upload_to_patient(transaction, access, file_id).await? {
        publish_patient_change(transaction, access.patient_id(), RecordType::File, file_id).await
    } else {
        service::delete_file(transaction, file_id).await
    }
}

/// Includes the files of the patient's lab results.
pub async fn delete_files_of_patient(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
) -> ApiResult<()> {
    for file_id in repository::list_patient_file_ids(transaction, access).await? {
        service::delete_file(transaction, file_id).await?;
    }
    Ok(())
}

async fn get_patient_file(
    context: &mut Context,
    access: &PatientAccess,
    file_id: Uuid,
) -> ApiResult<File> {
    let row = repository::get_file_row(context, file_id).await?;
    if row.parent_id != Some(access.patient_id()) {
        return Err(ApiError::not_found(RecordType::File, file_id));
    }
    row.decrypt(context.keyring())
}
