use chrono::TimeDelta;
use futures_util::FutureExt;
use uuid::Uuid;

use super::{
    cancellation::apply_cancellation,
    models::{ABSENCE_DELAY, Appointment, AppointmentStatus, CancellationReason},
    repository,
    service::{
        build_transition_error, lock_appointment, lock_own_appointment, publish_appointment_change,
    },
};
use crate::{
    ApiError, ApiResult, AppState,
    database::{Context, Transaction},
    identity::CurrentUser,
    modules::notifications::{NotificationKind, create_notification},
};

/// How long after its end a visit may stay open.
const CLOSING_TIMEOUT: TimeDelta = TimeDelta::hours(72);

/// A way in which a doctor closes a confirmed visit.
pub struct Outcome {
    status: AppointmentStatus,
    /// The time after the start from which the outcome can be recorded.
    delay: TimeDelta,
    notification_kind: NotificationKind,
}

pub const COMPLETED: Outcome = Outcome {
    status: AppointmentStatus::Completed,
    delay: TimeDelta::zero(),
    notification_kind: NotificationKind::AppointmentCompleted,
};

pub const NO_SHOW: Outcome = Outcome {
    status: AppointmentStatus::NoShow,
    delay: ABSENCE_DELAY,
    notification_kind: NotificationKind::AppointmentMissed,
};

pub async fn close_own_appointment(
    transaction: &mut Transaction<'_>,
    doctor: &CurrentUser,
    id: Uuid,
    outcome: Outcome,
) -> ApiResult<()> {
    let appointment = lock_own_appointment(transaction, doctor, id).await?;
    if appointment.status != AppointmentStatus::Confirmed {
        return Err(build_transition_error(&appointment, "an outcome"));
    }
    let earliest_time = appointment.start + outcome.delay;
    if transaction.now() < earliest_time {
        let detail = format!("{:?} is allowed from {earliest_time}", outcome.status);
        return Err(ApiError::conflict("appointment_not_due", detail));
    }
    apply_outcome(transaction, &appointment, outcome).await
}

pub async fn close_overdue_appointments(state: AppState) -> ApiResult<()> {
    let mut context = Context::acquire(&state).await?;
    let latest_end = context.now() - CLOSING_TIMEOUT;
    let ids = repository::list_confirmed_ids_ended_by(&mut context, latest_end).await?;
    context
        .run_transaction_for_each(ids, |transaction, id| {
            close_overdue_appointment(transaction, id).boxed()
        })
        .await
}

async fn close_overdue_appointment(transaction: &mut Transaction<'_>, id: Uuid) -> ApiResult<()> {
    let appointment = lock_appointment(transaction, id).await?;
    if appointment.status != AppointmentStatus::Confirmed {
        Ok(())
    } else if repository::has_note_or_prescription(transaction, id).await? {
        apply_outcome(transaction, &appointment, COMPLETED).await
    } else {
        apply_cancellation(transaction, &appointment, CancellationReason::NotCompleted).await
    }
}

async fn apply_outcome(
    transaction: &mut Transaction<'_>,
    appointment: &Appointment,
    outcome: Outcome,
) -> ApiResult<()> {
    repository::set_outcome(transaction, appointment.id, outcome.status).await?;
    publish_appointment_change(transaction, appointment);
    let kind = outcome.notification_kind;
    create_notification(transaction, appointment.user_id, kind, appointment.id).await
}
