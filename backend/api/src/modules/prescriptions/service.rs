use uuid::Uuid;

use super::{
    models::{AllergyOverview, PrescriptionDocument, PrescriptionHead},
    repository::{self, StoredVersion},
};
use crate::{
    ApiResult, RecordType,
    access::{
        PatientAccess, Relationship, authorize_authored_record_access, build_access_denied_error,
    },
    audit::AuditAction,
    database::Context,
    identity::CurrentUser,
    modules::{allergies::get_allergy_summary, patients::get_patient},
    time::to_pakistan_date,
};

pub async fn authorize_prescription_access(
    context: &mut Context,
    user: &CurrentUser,
    head: &PrescriptionHead,
    action: AuditAction,
) -> ApiResult<PatientAccess> {
    authorize_authored_record_access(
        context,
        user,
        head.patient_id,
        Some(head.doctor_id),
        action,
        RecordType::Prescription,
    )
    .await
}

/// The latest version, also of a deleted prescription.
pub async fn get_prescription(
    context: &mut Context,
    access: &PatientAccess,
    id: Uuid,
) -> ApiResult<PrescriptionDocument> {
    get_document(context, access, id, None).await
}

/// The `version` that an order shares. Once the order is closed, its pharmacy sees the allergies as
/// issued, and none that was recorded later.
pub async fn get_shared_prescription(
    context: &mut Context,
    access: &PatientAccess,
    id: Uuid,
    version: u32,
    is_order_open: bool,
) -> ApiResult<PrescriptionDocument> {
    let mut stored = repository::get_stored_version(context, access, id, Some(version)).await?;
    // A dispenser must see an allergy that was recorded after the prescription was issued.
    if is_order_open || access.relationship() != Relationship::Pharmacy {
        stored.allergies = get_allergy_overview(context, access).await?;
    }
    build_document(context, access, stored).await
}

pub async fn get_allergy_overview(
    context: &mut Context,
    access: &PatientAccess,
) -> ApiResult<AllergyOverview> {
    let summary = get_allergy_summary(context, access).await?;
    let allergies = summary.items.into_iter();
    Ok(AllergyOverview {
        substances: allergies.map(|allergy| allergy.details.substance).collect(),
        has_no_known_allergies: summary.has_no_known_allergies,
    })
}

pub async fn get_document(
    context: &mut Context,
    access: &PatientAccess,
    id: Uuid,
    version: Option<u32>,
) -> ApiResult<PrescriptionDocument> {
    let mut stored = repository::get_stored_version(context, access, id, version).await?;
    match access.author_filter() {
        None => stored.allergies = get_allergy_overview(context, access).await?,
        Some(author_id) if author_id == stored.prescription.doctor_id => {}
        Some(_) => return Err(build_access_denied_error(RecordType::Prescription)),
    }
    build_document(context, access, stored).await
}

async fn build_document(
    context: &mut Context,
    access: &PatientAccess,
    stored: StoredVersion,
) -> ApiResult<PrescriptionDocument> {
    let demographics = get_patient(context, access).await?.demographics;
    let version_date = to_pakistan_date(stored.prescription.updated_at);
    Ok(PrescriptionDocument {
        prescription: stored.prescription,
        patient: demographics.into_summary(version_date),
        allergies: stored.allergies,
        safety_override: stored
            .safety_override
            .filter(|_| access.relationship() != Relationship::Pharmacy),
    })
}
