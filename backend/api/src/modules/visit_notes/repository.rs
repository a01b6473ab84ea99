use uuid::Uuid;

use super::models::{AppointmentRow, VisitNote};
use crate::{
    ApiError, ApiResult, RecordType,
    access::PatientAccess,
    database::{Context, Transaction},
    encryption::Keyring,
};

const TABLE: &str = "visit_notes";

pub struct VisitNoteRow {
    pub id: Uuid,
    pub ciphertext: Vec<u8>,
}

/// Also for a module that joins `visit_notes.ciphertext` into a list that it has authorized.
pub fn decrypt_visit_note(
    keyring: &Keyring,
    note_id: Uuid,
    ciphertext: &[u8],
) -> ApiResult<VisitNote> {
    Ok(keyring.decrypt_json(TABLE, note_id, ciphertext)?)
}

pub async fn get_appointment_row(
    context: &mut Context,
    appointment_id: Uuid,
) -> ApiResult<AppointmentRow> {
    sqlx::query_as!(
        AppointmentRow,
        "SELECT id, patient_id, doctor_id, start_at FROM appointments WHERE id = ?",
        appointment_id,
    )
    .fetch_optional(context.connection())
    .await?
    .ok_or_else(|| ApiError::not_found(RecordType::Appointment, appointment_id))
}

/// Returns false when the appointment is neither confirmed nor completed.
pub async fn lock_attended_appointment(
    transaction: &mut Transaction<'_>,
    appointment_id: Uuid,
) -> ApiResult<bool> {
    let query = sqlx::query!(
        "SELECT id FROM appointments
         WHERE id = ? AND status IN ('confirmed', 'completed') FOR UPDATE",
        appointment_id,
    );
    Ok(query
        .fetch_optional(transaction.connection())
        .await?
        .is_some())
}

pub async fn find_visit_note_row(
    context: &mut Context,
    access: &PatientAccess,
    appointment_id: Uuid,
) -> ApiResult<Option<VisitNoteRow>> {
    let query = sqlx::query_as!(
        VisitNoteRow,
        "SELECT id, ciphertext FROM visit_notes WHERE appointment_id = ? AND patient_id = ?",
        appointment_id,
        access.patient_id(),
    );
    Ok(query.fetch_optional(context.connection()).await?)
}

pub async fn upsert_visit_note(
    context: &mut Context,
    appointment: &AppointmentRow,
    note_id: Uuid,
    note: &VisitNote,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO visit_notes (id, appointment_id, patient_id, doctor_id, ciphertext, created_at)
         VALUES (?, ?, ?, ?, ?, ?)
         ON DUPLICATE KEY UPDATE ciphertext = VALUES(ciphertext)",
        note_id,
        appointment.id,
        appointment.patient_id,
        appointment.doctor_id,
        context.keyring().encrypt_json(TABLE, note_id, note)?,
        context.now(),
    )
    .execute(context.connection())
    .await?;
    Ok(())
}
