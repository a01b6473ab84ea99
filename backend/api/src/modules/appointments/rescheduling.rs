use chrono::{DateTime, Utc};
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    booking::lock_slot,
    occupancy::ensure_interval_is_free,
    repository,
    service::{lock_own_appointment, publish_appointment_change},
};
use crate::{
    ApiError, ApiResult,
    database::Transaction,
    identity::CurrentUser,
    modules::notifications::{NotificationKind::AppointmentRescheduled, create_notification},
    validation::validate_year,
};

#[derive(Deserialize, ToSchema, Validate)]
pub struct RescheduleRequest {
    /// An open slot of the same doctor and mode.
    #[garde(custom(validate_year))]
    pub start: DateTime<Utc>,
}

pub async fn reschedule_appointment(
    transaction: &mut Transaction<'_>,
    user: &CurrentUser,
    id: Uuid,
    start: DateTime<Utc>,
) -> ApiResult<()> {
    let appointment = lock_own_appointment(transaction, user, id).await?;
    let now = transaction.now();
    if appointment
        .reschedulable_until
        .is_none_or(|deadline| now > deadline)
    {
        let detail = "reschedulableUntil is null or has passed";
        return Err(ApiError::conflict("reschedule_not_allowed", detail));
    }
    if start == appointment.start {
        let detail = format!("the appointment already has start {start}");
        return Err(ApiError::conflict("slot_taken", detail));
    }
    let slot = lock_slot(
        transaction,
        user.id,
        appointment.doctor_id,
        start,
        appointment.mode,
    )
    .await?;
    ensure_interval_is_free(transaction, &appointment.to_reservation(slot.interval)).await?;

    let is_refund_forfeited = !appointment.is_refundable_at(now);
    repository::set_rescheduled(transaction, id, slot.interval, is_refund_forfeited).await?;
    publish_appointment_change(transaction, &appointment);
    create_notification(
        transaction,
        appointment.doctor_id,
        AppointmentRescheduled,
        id,
    )
    .await
}
