//! Each function returns up to [`PageQuery::fetch_limit`] entries after the cursor, newest first.

use super::timeline_models::{
    TimelineAppointment, TimelineEntry, TimelinePrescription, TimelineRecord,
};
use crate::{
    ApiResult,
    access::PatientAccess,
    database::Context,
    http::{PageQuery, TimeCursor},
    modules::{
        doctors::AppointmentMode, labs, medications::decrypt_medication_details, prescriptions,
        visit_notes::decrypt_visit_note, vitals::decrypt_vital,
    },
};

pub async fn list_appointments(
    context: &mut Context,
    access: &PatientAccess,
    page: &PageQuery,
) -> ApiResult<Vec<TimelineEntry>> {
    let cursor = page.decode_time_cursor()?.unwrap_or(TimeCursor::MAX);
    let rows = sqlx::query!(
        "SELECT appointment.id, start_at, appointment.doctor_id, doctor.name AS doctor_name,
                mode AS `mode: AppointmentMode`, appointment.status,
                note.id AS `note_id?`, note.ciphertext AS `note_ciphertext?`
         FROM appointments appointment
         JOIN users doctor ON doctor.id = appointment.doctor_id
         LEFT JOIN visit_notes note ON note.appointment_id = appointment.id
         WHERE appointment.patient_id = ? AND appointment.status IN ('confirmed', 'completed')
           AND (? IS NULL OR appointment.doctor_id = ?)
           AND (start_at < ? OR (start_at = ? AND appointment.id < ?))
         ORDER BY start_at DESC, appointment.id DESC LIMIT ?",
        access.patient_id(),
        access.author_filter(),
        access.author_filter(),
        cursor.at,
        cursor.at,
        cursor.id,
        page.fetch_limit(),
    )
    .fetch_all(context.connection())
    .await?;
    let entries = rows.into_iter().map(|row| {
        let note = row
            .note_id
            .zip(row.note_ciphertext)
            .map(|(id, ciphertext)| decrypt_visit_note(context.keyring(), id, &ciphertext));
        Ok(TimelineEntry {
            id: row.id,
            at: row.start_at,
            record: TimelineRecord::Appointment(TimelineAppointment {
                doctor_id: row.doctor_id,
                doctor_name: row.doctor_name,
                mode: row.mode,
                is_completed: row.status == "completed",
                note: note.transpose()?,
            }),
        })
    });
    entries.collect()
}

pub async fn list_vitals(
    context: &mut Context,
    access: &PatientAccess,
    page: &PageQuery,
) -> ApiResult<Vec<TimelineEntry>> {
    let cursor = page.decode_time_cursor()?.unwrap_or(TimeCursor::MAX);
    let rows = sqlx::query!(
        "SELECT id, patient_id, taken_at, ciphertext FROM vitals
         WHERE patient_id = ? AND (taken_at < ? OR (taken_at = ? AND id < ?))
         ORDER BY taken_at DESC, id DESC LIMIT ?",
        access.patient_id(),
        cursor.at,
        cursor.at,
        cursor.id,
        page.fetch_limit(),
    )
    .fetch_all(context.connection())
    .await?;
    let entries = rows.into_iter().map(|row| {
        let vital = decrypt_vital(context.keyring(), row.id, row.patient_id, &row.ciphertext)?;
        Ok(TimelineEntry {
            id: row.id,
            at: row.taken_at,
            record: TimelineRecord::Vital(vital),
        })
    });
    entries.collect()
}

pub async fn list_medications(
    context: &mut Context,
    access: &PatientAccess,
    page: &PageQuery,
) -> ApiResult<Vec<TimelineEntry>> {
    let cursor = page.decode_time_cursor()?.unwrap_or(TimeCursor::MAX);
    let rows = sqlx::query!(
        "SELECT id, created_at, ciphertext FROM medications
         WHERE patient_id = ? AND prescription_id IS NULL
           AND (created_at < ? OR (created_at = ? AND id < ?))
         ORDER BY created_at DESC, id DESC LIMIT ?",
        access.patient_id(),
        cursor.at,
        cursor.at,
        cursor.id,
        page.fetch_limit(),
    )
    .fetch_all(context.connection())
    .await?;
    let entries = rows.into_iter().map(|row| {
        let details = decrypt_medication_details(context.keyring(), row.id, &row.ciphertext)?;
        Ok(TimelineEntry {
            id: row.id,
            at: row.created_at,
            record: TimelineRecord::Medication(details),
        })
    });
    entries.collect()
}

pub async fn list_prescriptions(
    context: &mut Context,
    access: &PatientAccess,
    page: &PageQuery,
) -> ApiResult<Vec<TimelineEntry>> {
    let cursor = page.decode_time_cursor()?.unwrap_or(TimeCursor::MAX);
    let rows = sqlx::query!(
        "SELECT prescription.id, prescription.created_at, version.id AS version_id, version.ciphertext
         FROM prescriptions prescription
         JOIN prescription_versions version ON version.id = prescription.current_version_id
         WHERE prescription.patient_id = ? AND prescription.deleted_at IS NULL
           AND (? IS NULL OR prescription.doctor_id = ?)
           AND (prescription.created_at < ?
                OR (prescription.created_at = ? AND prescription.id < ?))
         ORDER BY prescription.created_at DESC, prescription.id DESC LIMIT ?",
        access.patient_id(),
        access.author_filter(),
        access.author_filter(),
        cursor.at,
        cursor.at,
        cursor.id,
        page.fetch_limit(),
    )
    .fetch_all(context.connection())
    .await?;
    let entries = rows.into_iter().map(|row| {
        let content =
            prescriptions::decrypt_content(context.keyring(), row.version_id, &row.ciphertext)?;
        let drugs = content.items.into_iter().map(|item| item.details.drug);
        Ok(TimelineEntry {
            id: row.id,
            at: row.created_at,
            record: TimelineRecord::Prescription(TimelinePrescription {
                doctor_name: content.prescriber.name,
                drugs: drugs.collect(),
            }),
        })
    });
    entries.collect()
}

pub async fn list_lab_orders(
    context: &mut Context,
    access: &PatientAccess,
    page: &PageQuery,
) -> ApiResult<Vec<TimelineEntry>> {
    let lab_orders = labs::list_lab_orders(context, access, None, page).await?;
    let entries = lab_orders.into_iter().map(|lab_order| TimelineEntry {
        id: lab_order.id,
        at: lab_order.ordered_at,
        record: TimelineRecord::LabOrder(lab_order),
    });
    Ok(entries.collect())
}
