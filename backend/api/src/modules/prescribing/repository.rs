use uuid::Uuid;

use crate::{
    ApiResult, access::PatientAccess, database::Context, modules::prescriptions::Prescriber,
};

pub async fn get_prescriber(context: &mut Context, doctor_id: Uuid) -> ApiResult<Prescriber> {
    let query = sqlx::query_as!(
        Prescriber,
        "SELECT users.name, licence_no, specialty, clinic_address
         FROM users JOIN doctor_profiles ON doctor_profiles.user_id = users.id WHERE users.id = ?",
        doctor_id,
    );
    Ok(query.fetch_one(context.connection()).await?)
}

/// A confirmed or completed appointment of the doctor with the patient.
pub async fn is_own_appointment(
    context: &mut Context,
    access: &PatientAccess,
    appointment_id: Uuid,
) -> ApiResult<bool> {
    let appointment = sqlx::query!(
        "SELECT id FROM appointments
         WHERE id = ? AND patient_id = ? AND doctor_id = ? AND status IN ('confirmed', 'completed')",
        appointment_id,
        access.patient_id(),
        access.user_id(),
    )
    .fetch_optional(context.connection())
    .await?;
    Ok(appointment.is_some())
}
