use uuid::Uuid;

use super::{models::FamilyHistoryDetails, repository};
use crate::{
    ApiResult,
    RecordType::FamilyHistory,
    access::{PatientAccess, publish_patient_change},
    database::Transaction,
};

pub async fn create_family_history(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    entry_id: Uuid,
    details: &FamilyHistoryDetails,
) -> ApiResult<()> {
    repository::insert_family_history(transaction, access, entry_id, details).await?;
    publish_patient_change(transaction, access.patient_id(), FamilyHistory, entry_id).await
}

pub async fn update_family_history(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    entry_id: Uuid,
    details: &FamilyHistoryDetails,
) -> ApiResult<()> {
    repository::update_family_history(transaction, access, entry_id, details).await?;
    publish_patient_change(transaction, access.patient_id(), FamilyHistory, entry_id).await
}

pub async fn delete_family_history(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    entry_id: Uuid,
) -> ApiResult<()> {
    repository::delete_family_history(transaction, access, entry_id).await?;
    publish_patient_change(transaction, access.patient_id(), FamilyHistory, entry_id).await
}
