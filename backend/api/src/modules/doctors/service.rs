use uuid::Uuid;

use super::{
    enums::{AppointmentMode, Specialty},
    models::UpdateDoctorProfileRequest,
    repository,
    search_terms::list_search_terms,
};
use crate::{ApiError, ApiResult, RecordType, database::Transaction, events::Audience};

/// Stores the details that an admin has verified, and keeps the rest of an existing profile.
pub async fn save_verified_doctor(
    transaction: &mut Transaction<'_>,
    doctor_id: Uuid,
    name: &str,
    specialty: Specialty,
    licence_no: &str,
) -> ApiResult<()> {
    repository::upsert_licence(transaction, doctor_id, specialty, licence_no).await?;
    repository::replace_search_terms(transaction, doctor_id, &list_search_terms(name)).await?;
    transaction.publish_change(Audience::User(doctor_id), RecordType::Doctor, doctor_id);
    Ok(())
}

pub async fn update_profile(
    transaction: &mut Transaction<'_>,
    doctor_id: Uuid,
    profile: &UpdateDoctorProfileRequest,
) -> ApiResult<()> {
    if profile.modes.contains(&AppointmentMode::Home) && profile.home_visit_fee.is_none() {
        let detail = "homeVisitFee is required when modes has home";
        return Err(ApiError::invalid_field("homeVisitFee", "required", detail));
    }
    if profile.modes.contains(&AppointmentMode::Clinic) && profile.clinic_address.is_none() {
        let detail = "clinicAddress is required when modes has clinic";
        return Err(ApiError::invalid_field("clinicAddress", "required", detail));
    }
    repository::update_profile(transaction, doctor_id, profile).await?;
    transaction.publish_change(Audience::User(doctor_id), RecordType::Doctor, doctor_id);
    Ok(())
}
