use uuid::Uuid;

use super::{models::AllergyDetails, repository};
use crate::{
    ApiResult, RecordType,
    access::{PatientAccess, publish_patient_change},
    database::Transaction,
};

pub async fn create_allergy(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    allergy_id: Uuid,
    details: &AllergyDetails,
) -> ApiResult<()> {
    repository::insert_allergy(transaction, access, allergy_id, details).await?;
    publish_patient_change(
        transaction,
        access.patient_id(),
        RecordType::Allergy,
        allergy_id,
    )
    .await
}
