use uuid::Uuid;

use super::{
    models::{AppointmentRow, VisitNote, VisitSummary},
    repository,
};
use crate::{
    ApiError, ApiResult, RecordType,
    access::{PatientAccess, publish_patient_change},
    database::{Context, Transaction},
    modules::{notifications::NotificationKind::VisitNoteAdded, patients},
    time::to_pakistan_date,
};

pub async fn get_visit_summary(
    context: &mut Context,
    access: &PatientAccess,
    appointment: &AppointmentRow,
) -> ApiResult<VisitSummary> {
    let patient = patients::get_patient(context, access).await?;
    let note = repository::find_visit_note_row(context, access, appointment.id)
        .await?
        .map(|row| repository::decrypt_visit_note(context.keyring(), row.id, &row.ciphertext))
        .transpose()?;
    Ok(VisitSummary {
        patient_name: patient.demographics.name,
        start: appointment.start_at,
        note,
    })
}

pub async fn save_visit_note(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    appointment: &AppointmentRow,
    note: &VisitNote,
) -> ApiResult<()> {
    let appointment_date = to_pakistan_date(appointment.start_at);
    if note
        .follow_up_date
        .is_some_and(|date| date < appointment_date)
    {
        let detail = format!("followUpDate is before the appointment's date {appointment_date}");
        return Err(ApiError::invalid_field(
            "followUpDate",
            "follow_up_before_appointment",
            detail,
        ));
    }
    if !repository::lock_attended_appointment(transaction, appointment.id).await? {
        let detail = "the appointment is neither confirmed nor completed";
        return Err(ApiError::conflict("visit_note_not_allowed", detail));
    }

    let existing_row = repository::find_visit_note_row(transaction, access, appointment.id).await?;
    let note_id = existing_row
        .as_ref()
        .map_or_else(Uuid::now_v7, |row| row.id);
    repository::upsert_visit_note(transaction, appointment, note_id, note).await?;
    if existing_row.is_none() {
        patients::notify_owner(transaction, access, VisitNoteAdded, appointment.id).await?;
    }
    publish_patient_change(
        transaction,
        access.patient_id(),
        RecordType::VisitNote,
        note_id,
    )
    .await
}
