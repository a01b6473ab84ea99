use uuid::Uuid;

use super::{
    models::{AllergyDetails, AllergySummary},
    repository::{self, ALLERGIES},
};
use crate::{
    ApiError, ApiResult,
    RecordType::Allergy,
    access::{PatientAccess, publish_patient_change},
    database::{Context, Transaction},
};

/// Bounds the summary, which is never paginated: a safety check needs every allergy.
const MAX_ALLERGIES: usize = 100;

pub async fn get_allergy_summary(
    context: &mut Context,
    access: &PatientAccess,
) -> ApiResult<AllergySummary> {
    let items = ALLERGIES.list_all_records(context, access).await?;
    let declaration_author_id = if items.is_empty() {
        repository::find_declaration_author_id(context, access.patient_id(), access.user_id())
            .await?
    } else {
        None
    };
    Ok(AllergySummary {
        items,
        has_no_known_allergies: declaration_author_id.is_some(),
        declaration_author_id,
    })
}

pub async fn create_allergy(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    allergy_id: Uuid,
    details: &AllergyDetails,
) -> ApiResult<()> {
    let allergies = ALLERGIES.list_all_records(transaction, access).await?;
    if allergies.len() >= MAX_ALLERGIES {
        let detail = format!("a patient has at most {MAX_ALLERGIES} allergies");
        return Err(ApiError::conflict("too_many_allergies", detail));
    }
    repository::delete_declarations(transaction, access).await?;
    ALLERGIES
        .create_record(transaction, access, allergy_id, details)
        .await
}

pub async fn delete_allergy(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    allergy_id: Uuid,
) -> ApiResult<()> {
    ALLERGIES
        .delete_record(transaction, access, allergy_id)
        .await?;
    // A merge can leave a declaration beside an allergy that contradicted it.
    repository::delete_declarations(transaction, access).await
}

pub async fn declare_no_known_allergies(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
) -> ApiResult<()> {
    let summary = get_allergy_summary(transaction, access).await?;
    if !summary.items.is_empty() {
        let detail = "hasNoKnownAllergies cannot be true while the patient has allergies";
        return Err(ApiError::conflict("allergies_recorded", detail));
    }
    if !summary.has_no_known_allergies {
        repository::insert_declaration(transaction, access).await?;
    }
    let patient_id = access.patient_id();
    publish_patient_change(transaction, patient_id, Allergy, patient_id).await
}

pub async fn withdraw_declaration(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
) -> ApiResult<()> {
    repository::delete_declarations(transaction, access).await?;
    let patient_id = access.patient_id();
    publish_patient_change(transaction, patient_id, Allergy, patient_id).await
}
