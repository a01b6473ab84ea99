use std::collections::HashSet;

use chrono::{DateTime, NaiveDate, Utc};
use uuid::Uuid;

use super::models::{Dose, DoseStatus};
use crate::{
    ApiResult, access::PatientAccess, database::Context, modules::medications::ScheduledDose,
};

const TABLE: &str = "dose_records";

/// A medication id, a date and a slot.
pub type DoseKey = (Uuid, NaiveDate, u8);

pub struct UpcomingAppointment {
    pub id: Uuid,
    pub start_at: DateTime<Utc>,
}

/// The confirmed appointments that `user_id` booked or attends as the doctor.
pub async fn list_upcoming_appointments(
    context: &mut Context,
    user_id: Uuid,
) -> ApiResult<Vec<UpcomingAppointment>> {
    let query = sqlx::query_as!(
        UpcomingAppointment,
        "SELECT id, start_at FROM appointments
         WHERE user_id = ? AND start_at > ? AND status = 'confirmed'
         UNION ALL
         SELECT id, start_at FROM appointments
         WHERE doctor_id = ? AND start_at > ? AND status = 'confirmed'",
        user_id,
        context.now(),
        user_id,
        context.now(),
    );
    Ok(query.fetch_all(context.connection()).await?)
}

/// The doses recorded since `from_date` for every patient that `user_id` manages.
pub async fn list_recorded_dose_keys(
    context: &mut Context,
    user_id: Uuid,
    from_date: NaiveDate,
) -> ApiResult<HashSet<DoseKey>> {
    let rows = sqlx::query!(
        "SELECT medication_id, dose_date, slot FROM dose_records
         WHERE patient_id IN (SELECT id FROM patients WHERE owner_user_id = ?) AND dose_date >= ?",
        user_id,
        from_date,
    )
    .fetch_all(context.connection())
    .await?;
    Ok(rows
        .into_iter()
        .map(|row| (row.medication_id, row.dose_date, row.slot))
        .collect())
}

pub async fn list_recorded_doses(
    context: &mut Context,
    access: &PatientAccess,
    from_date: NaiveDate,
) -> ApiResult<Vec<Dose>> {
    let rows = sqlx::query!(
        "SELECT id, medication_id, status AS `status: DoseStatus`, ciphertext
         FROM dose_records WHERE patient_id = ? AND dose_date BETWEEN ? AND ?",
        access.patient_id(),
        from_date,
        context.today(),
    )
    .fetch_all(context.connection())
    .await?;
    rows.into_iter()
        .map(|row| {
            Ok(Dose {
                medication_id: row.medication_id,
                status: Some(row.status),
                scheduled: context
                    .keyring()
                    .decrypt_json(TABLE, row.id, &row.ciphertext)?,
            })
        })
        .collect()
}

pub async fn insert_dose_record(
    context: &mut Context,
    access: &PatientAccess,
    medication_id: Uuid,
    dose: &ScheduledDose,
    status: DoseStatus,
) -> ApiResult<()> {
    let record_id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO dose_records
            (id, patient_id, author_id, medication_id, dose_date, slot, status, ciphertext,
             created_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)",
        record_id,
        access.patient_id(),
        access.user_id(),
        medication_id,
        dose.date,
        dose.slot,
        status,
        context.keyring().encrypt_json(TABLE, record_id, dose)?,
        context.now(),
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

/// Returns false when the dose has no record.
pub async fn update_dose_status(
    context: &mut Context,
    (medication_id, date, slot): DoseKey,
    status: DoseStatus,
) -> ApiResult<bool> {
    let query = sqlx::query!(
        "UPDATE dose_records SET status = ? WHERE medication_id = ? AND dose_date = ? AND slot = ?",
        status,
        medication_id,
        date,
        slot,
    );
    Ok(query.execute(context.connection()).await?.rows_affected() == 1)
}

pub async fn delete_dose_record(
    context: &mut Context,
    (medication_id, date, slot): DoseKey,
) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM dose_records WHERE medication_id = ? AND dose_date = ? AND slot = ?",
        medication_id,
        date,
        slot,
    )
    .execute(context.connection())
    .await?;
    Ok(())
}
