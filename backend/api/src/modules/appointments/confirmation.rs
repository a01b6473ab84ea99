//! What a payment's result does to its appointment. The caller has locked the paying account.

use super::{
    cancellation::apply_cancellation,
    models::{Appointment, AppointmentStatus, CancellationReason, Interval},
    occupancy::ensure_interval_is_free,
    queries::get_appointment,
    repository,
    service::{publish_appointment_change, record_consent},
};
use crate::{
    ApiError, ApiResult,
    database::Transaction,
    modules::{
        doctors::lock_bookable_doctor,
        notifications::{
            NotificationKind::{AppointmentBooked, AppointmentConfirmed},
            create_notification,
        },
        payments::{StoredCharge, expire_payment},
        schedules::overlaps_blocked_date,
    },
};

/// Returns false when the appointment can no longer be confirmed, or another payment confirmed it.
pub async fn confirm_appointment(
    transaction: &mut Transaction<'_>,
    charge: &StoredCharge,
) -> ApiResult<bool> {
    let id = charge.ref_id;
    let appointment = get_appointment(transaction, id).await?;
    if !is_awaiting_payment(&appointment) || appointment.start <= transaction.now() {
        return Ok(false);
    }
    let interval = Interval {
        start: appointment.start,
        end: appointment.end,
    };
    // Also for a live hold, which may expire and be taken before this transaction commits.
    match lock_free_interval(transaction, &appointment, interval).await {
        Err(ApiError::Refused { .. }) => return Ok(false),
        result => result?,
    }

    if let Some(other_payment_id) = appointment.payment_id.filter(|&id| id != charge.payment_id) {
        expire_payment(transaction, appointment.user_id, other_payment_id).await?;
    }
    repository::set_confirmed(transaction, id, charge.payment_id).await?;
    record_consent(transaction, &appointment).await?;
    publish_appointment_change(transaction, &appointment);
    create_notification(transaction, appointment.user_id, AppointmentConfirmed, id).await?;
    create_notification(transaction, appointment.doctor_id, AppointmentBooked, id).await?;
    Ok(true)
}

/// Includes an appointment that was cancelled only because no money had arrived.
fn is_awaiting_payment(appointment: &Appointment) -> bool {
    use CancellationReason::{HoldExpired, PaymentFailed};
    appointment.status == AppointmentStatus::Requested
        || matches!(
            appointment.cancellation_reason,
            Some(HoldExpired | PaymentFailed)
        )
}

/// Locks the doctor, and refuses unless they can attend `interval`. Weekly hours do not apply.
pub async fn lock_free_interval(
    transaction: &mut Transaction<'_>,
    appointment: &Appointment,
    interval: Interval,
) -> ApiResult<()> {
    let doctor_id = appointment.doctor_id;
    lock_bookable_doctor(transaction, doctor_id).await?;
    if overlaps_blocked_date(transaction, doctor_id, interval.start, interval.end).await? {
        let detail = format!("start {} overlaps a blocked date", interval.start);
        return Err(ApiError::conflict("date_blocked", detail));
    }
    ensure_interval_is_free(transaction, &appointment.to_reservation(interval)).await
}

/// An accepted home visit keeps its hold, because the patient cannot simply book it again.
pub async fn release_hold_of_failed_payment(
    transaction: &mut Transaction<'_>,
    charge: &StoredCharge,
) -> ApiResult<()> {
    let appointment = get_appointment(transaction, charge.ref_id).await?;
    if appointment.is_unpaid_hold {
        apply_cancellation(transaction, &appointment, CancellationReason::PaymentFailed).await?;
    }
    Ok(())
}
