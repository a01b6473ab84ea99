use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::models::{AppointmentStatus, CancellationReason, Interval, NewAppointment};
use crate::{
    ApiError, ApiResult, RecordType, database::Context, modules::doctors::AppointmentMode,
};

pub const TABLE: &str = "appointments";

pub async fn get_payer_id(context: &mut Context, id: Uuid) -> ApiResult<Uuid> {
    sqlx::query_scalar!("SELECT user_id FROM appointments WHERE id = ?", id)
        .fetch_optional(context.connection())
        .await?
        .ok_or_else(|| ApiError::not_found(RecordType::Appointment, id))
}

pub async fn count_open_home_requests(context: &mut Context, user_id: Uuid) -> ApiResult<i64> {
    let query = sqlx::query_scalar!(
        "SELECT COUNT(*) FROM appointments
         WHERE user_id = ? AND status = 'requested' AND request_expires_at > ?",
        user_id,
        context.now(),
    );
    Ok(query.fetch_one(context.connection()).await?)
}

/// The open appointments that have not ended, of a patient account or of a doctor.
pub async fn list_future_ids(context: &mut Context, user_id: Uuid) -> ApiResult<Vec<Uuid>> {
    let query = sqlx::query_scalar!(
        "SELECT id FROM appointments
         WHERE (user_id = ? OR doctor_id = ?) AND status IN ('requested', 'confirmed')
           AND end_at > ?",
        user_id,
        user_id,
        context.now(),
    );
    Ok(query.fetch_all(context.connection()).await?)
}

pub async fn list_expired_ids(context: &mut Context) -> ApiResult<Vec<Uuid>> {
    let query = sqlx::query_scalar!(
        "SELECT id FROM appointments
         WHERE status = 'requested' AND COALESCE(hold_expires_at, request_expires_at) <= ?",
        context.now(),
    );
    Ok(query.fetch_all(context.connection()).await?)
}

pub async fn list_confirmed_ids_ended_by(
    context: &mut Context,
    latest_end: DateTime<Utc>,
) -> ApiResult<Vec<Uuid>> {
    let query = sqlx::query_scalar!(
        "SELECT id FROM appointments WHERE status = 'confirmed' AND end_at <= ?",
        latest_end,
    );
    Ok(query.fetch_all(context.connection()).await?)
}

/// A prescription that names no appointment counts when the doctor wrote it after the start.
pub async fn has_note_or_prescription(context: &mut Context, id: Uuid) -> ApiResult<bool> {
    let query = sqlx::query!(
        "SELECT id FROM visit_notes WHERE appointment_id = ?
         UNION ALL
         SELECT prescriptions.id FROM appointments JOIN prescriptions USING (patient_id, doctor_id)
         WHERE appointments.id = ? AND deleted_at IS NULL
           AND (appointment_id = appointments.id
                OR (appointment_id IS NULL AND prescriptions.created_at >= start_at))
         LIMIT 1",
        id,
        id,
    );
    Ok(query.fetch_optional(context.connection()).await?.is_some())
}

pub async fn insert_appointment(
    context: &mut Context,
    appointment: &NewAppointment,
) -> ApiResult<()> {
    let keyring = context.keyring();
    let ciphertext = keyring.encrypt_json(TABLE, appointment.id, &appointment.details)?;
    sqlx::query!(
        "INSERT INTO appointments
            (id, user_id, patient_id, doctor_id, start_at, end_at, mode, status, fee_pkr,
             hold_expires_at, request_expires_at, is_unpaid_hold, payment_id, ciphertext,
             created_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, 'requested', ?, ?, ?, ?, ?, ?, ?)",
        appointment.id,
        appointment.user_id,
        appointment.patient_id,
        appointment.doctor_id,
        appointment.interval.start,
        appointment.interval.end,
        appointment.mode,
        appointment.fee_pkr,
        appointment.hold_expires_at,
        appointment.request_expires_at,
        appointment.mode != AppointmentMode::Home,
        appointment.payment_id,
        ciphertext,
        context.now(),
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

/// Also expires the hold's payment, unless that arrived and is being refunded.
pub async fn cancel_replaced_hold(context: &mut Context, id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE appointments JOIN payments ON payments.id = payment_id
         SET appointments.status = 'cancelled', cancellation_reason = 'hold_replaced',
             payments.status = IF(payments.status = 'pending', 'expired', payments.status)
         WHERE appointments.id = ?",
        id,
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

/// Turns a home request into a hold on `interval`.
pub async fn set_hold(
    context: &mut Context,
    id: Uuid,
    interval: Interval,
    hold_expires_at: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE appointments
         SET start_at = ?, end_at = ?, hold_expires_at = ?, request_expires_at = NULL WHERE id = ?",
        interval.start,
        interval.end,
        hold_expires_at,
        id,
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn set_payment_id(context: &mut Context, id: Uuid, payment_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE appointments SET payment_id = ? WHERE id = ?",
        payment_id,
        id
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn set_confirmed(context: &mut Context, id: Uuid, payment_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE appointments
         SET status = 'confirmed', payment_id = ?, hold_expires_at = NULL, is_unpaid_hold = FALSE,
             cancellation_reason = NULL
         WHERE id = ?",
        payment_id,
        id,
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn set_rescheduled(
    context: &mut Context,
    id: Uuid,
    interval: Interval,
    is_refund_forfeited: bool,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE appointments
         SET start_at = ?, end_at = ?, is_rescheduled = TRUE, is_refund_forfeited = ? WHERE id = ?",
        interval.start,
        interval.end,
        is_refund_forfeited,
        id,
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

/// Returns false when the appointment was already stored as cancelled. A reported appointment has
/// started, so its cancellation always refunds, and that closes the report.
pub async fn set_cancelled(
    context: &mut Context,
    id: Uuid,
    reason: CancellationReason,
) -> ApiResult<bool> {
    let query = sqlx::query!(
        "UPDATE appointments SET status = 'cancelled', cancellation_reason = ?, completed_at = NULL,
            report_status = IF(report_status = 'open', 'refunded', report_status)
         WHERE id = ? AND status <> 'cancelled'",
        reason,
        id,
    );
    Ok(query.execute(context.connection()).await?.rows_affected() == 1)
}

pub async fn set_outcome(
    context: &mut Context,
    id: Uuid,
    outcome: AppointmentStatus,
) -> ApiResult<()> {
    let completed_at = (outcome == AppointmentStatus::Completed).then(|| context.now());
    sqlx::query!(
        "UPDATE appointments SET status = ?, completed_at = ? WHERE id = ?",
        outcome,
        completed_at,
        id,
    )
    .execute(context.connection())
    .await?;
    Ok(())
}
