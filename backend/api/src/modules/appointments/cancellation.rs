use futures_util::FutureExt;
use garde::Validate;
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::{
    models::{
        Appointment,
        AppointmentStatus::{Confirmed, Requested},
        CancellationReason::{self, *},
    },
    repository,
    service::{
        build_transition_error, lock_appointment, lock_own_appointment, publish_appointment_change,
    },
};
use crate::{
    ApiError, ApiResult, AppState,
    database::{Context, Transaction},
    identity::{CurrentUser, Role},
    modules::{
        doctors::lock_doctor,
        notifications::{NotificationKind, create_notification},
        payments::{expire_payment, start_refund},
    },
};

#[derive(Deserialize, IntoParams, Validate)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct CancellationQuery {
    /// Refuses a cancellation that would forfeit the fee. A payment can arrive, or the deadline
    /// pass, while the patient reads the terms.
    #[garde(skip)]
    #[serde(default)]
    pub requires_refund: bool,
}

pub async fn cancel_own_appointment(
    transaction: &mut Transaction<'_>,
    user: &CurrentUser,
    id: Uuid,
    query: &CancellationQuery,
) -> ApiResult<()> {
    let appointment = lock_own_appointment(transaction, user, id).await?;
    let now = transaction.now();
    let reason = match (appointment.status, user.role) {
        (Requested | Confirmed, Role::Doctor) => DoctorCancelled,
        (Confirmed, _) if appointment.start <= now => {
            let detail = format!("start {} has passed", appointment.start);
            return Err(ApiError::conflict("appointment_started", detail));
        }
        (Confirmed, _) if query.requires_refund && !appointment.is_refundable_at(now) => {
            let detail = "requiresRefund is set, and refundableUntil is null or has passed";
            return Err(ApiError::conflict("refund_deadline_passed", detail));
        }
        (Requested | Confirmed, _) => PatientCancelled,
        _ => return Err(build_transition_error(&appointment, "cancellation")),
    };
    apply_cancellation(transaction, &appointment, reason).await
}

/// For a cancellation that the patient did not choose. Does nothing to a closed appointment.
pub async fn cancel_with_refund(
    transaction: &mut Transaction<'_>,
    id: Uuid,
    reason: CancellationReason,
) -> ApiResult<()> {
    let appointment = lock_appointment(transaction, id).await?;
    if matches!(appointment.status, Requested | Confirmed) {
        apply_cancellation(transaction, &appointment, reason).await?;
    }
    Ok(())
}

/// `user_id` is a patient account or a doctor.
pub async fn cancel_future_appointments_of_user(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
) -> ApiResult<()> {
    // Waits for a late payment that is confirming one of a doctor's expired holds.
    lock_doctor(transaction, user_id).await?;
    for id in repository::list_future_ids(transaction, user_id).await? {
        cancel_with_refund(transaction, id, AccountClosed).await?;
    }
    Ok(())
}

/// Stores the expiry of holds and home requests, which reads already report, and sends its notices.
pub async fn cancel_expired_appointments(state: AppState) -> ApiResult<()> {
    let mut context = Context::acquire(&state).await?;
    let ids = repository::list_expired_ids(&mut context).await?;
    context
        .run_transaction_for_each(ids, |transaction, id| {
            cancel_if_expired(transaction, id).boxed()
        })
        .await
}

async fn cancel_if_expired(transaction: &mut Transaction<'_>, id: Uuid) -> ApiResult<()> {
    let appointment = lock_appointment(transaction, id).await?;
    match appointment.cancellation_reason {
        Some(reason) => apply_cancellation(transaction, &appointment, reason).await,
        // A late payment confirmed it after it was listed.
        None => Ok(()),
    }
}

/// Refunds the fee, unless the patient cancels after the refund deadline.
pub async fn apply_cancellation(
    transaction: &mut Transaction<'_>,
    appointment: &Appointment,
    reason: CancellationReason,
) -> ApiResult<()> {
    if !repository::set_cancelled(transaction, appointment.id, reason).await? {
        return Ok(());
    }
    if let Some(payment_id) = appointment.payment_id {
        if appointment.hold_expires_at.is_some() {
            expire_payment(transaction, appointment.user_id, payment_id).await?;
        } else if reason != PatientCancelled || appointment.is_refundable_at(transaction.now()) {
            start_refund(transaction, appointment.user_id, payment_id).await?;
        }
    }
    publish_appointment_change(transaction, appointment);
    if appointment.is_unpaid_hold {
        return Ok(());
    }
    notify_of_cancellation(transaction, appointment, reason).await
}

/// Tells each participant who did not cause the cancellation.
async fn notify_of_cancellation(
    transaction: &mut Transaction<'_>,
    appointment: &Appointment,
    reason: CancellationReason,
) -> ApiResult<()> {
    let kind = match reason {
        RequestDeclined => NotificationKind::HomeVisitDeclined,
        RequestExpired | HoldExpired => NotificationKind::HomeVisitExpired,
        _ => NotificationKind::AppointmentCancelled,
    };
    if reason != PatientCancelled {
        create_notification(transaction, appointment.user_id, kind, appointment.id).await?;
    }
    if !matches!(reason, DoctorCancelled | DateBlocked | RequestDeclined) {
        create_notification(transaction, appointment.doctor_id, kind, appointment.id).await?;
    }
    Ok(())
}
