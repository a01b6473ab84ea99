use chrono::{DateTime, Utc};
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    models::{AppointmentDetails, AppointmentStatus, Interval, NewAppointment, Reservation},
    occupancy::{ensure_no_overlap, list_occupying_appointments},
    repository,
    service::{build_transition_error, lock_own_appointment, publish_appointment_change},
};
use crate::{
    ApiError, ApiResult, RecordType,
    access::PatientAccess,
    database::Transaction,
    events::Audience,
    identity::CurrentUser,
    modules::{
        doctors::{AppointmentMode, lock_bookable_doctor},
        payments::{self, NewPayment, PAYMENT_TIMEOUT},
        schedules::lock_scheduled_slot,
        users::lock_active_user,
    },
    ports::PaymentPurpose,
    validation::validate_year,
};

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct CreateAppointmentRequest {
    pub patient_id: Uuid,
    pub doctor_id: Uuid,
    #[garde(custom(validate_year))]
    pub start: DateTime<Utc>,
    #[garde(custom(validate_slot_mode))]
    pub mode: AppointmentMode,
    #[garde(length(chars, max = 500))]
    pub reason: Option<String>,
}

fn validate_slot_mode(mode: &AppointmentMode, _: &()) -> garde::Result {
    match mode {
        AppointmentMode::Home => Err(garde::Error::new("mode home needs POST /home-visits")),
        _ => Ok(()),
    }
}

pub struct LockedSlot {
    pub interval: Interval,
    pub fee_pkr: u32,
}

/// Locks the payer and the doctor, and finds the slot in the schedule. The slot may be occupied.
pub async fn lock_slot(
    transaction: &mut Transaction<'_>,
    payer_id: Uuid,
    doctor_id: Uuid,
    start: DateTime<Utc>,
    mode: AppointmentMode,
) -> ApiResult<LockedSlot> {
    let Some((slot, fee_pkr)) =
        lock_scheduled_slot(transaction, payer_id, doctor_id, start, mode).await?
    else {
        // An inactive payer or doctor has an error of its own.
        lock_active_user(transaction, payer_id).await?;
        lock_bookable_doctor(transaction, doctor_id).await?;
        let detail = format!("the doctor offers no {mode:?} slot at start {start}");
        return Err(ApiError::conflict("slot_not_offered", detail));
    };
    Ok(LockedSlot {
        interval: Interval::from_duration(slot.start, slot.duration_min),
        fee_pkr,
    })
}

/// Creates the hold and its payment. A refused booking or a failed charge rolls everything back,
/// so the account keeps its previous hold and only the winner of a race creates a charge.
pub async fn create_appointment(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    id: Uuid,
    request: &CreateAppointmentRequest,
) -> ApiResult<()> {
    let user_id = access.user_id();
    let slot = lock_slot(
        transaction,
        user_id,
        request.doctor_id,
        request.start,
        request.mode,
    )
    .await?;
    let reservation = Reservation {
        appointment_id: id,
        user_id,
        patient_id: access.patient_id(),
        doctor_id: request.doctor_id,
        interval: slot.interval,
    };
    let mut others = list_occupying_appointments(transaction, &reservation).await?;
    for hold in others.extract_if(.., |other| other.is_hold_of(user_id)) {
        repository::cancel_replaced_hold(transaction, hold.id).await?;
    }
    ensure_no_overlap(&reservation, &others)?;

    let payment = NewPayment {
        id: Uuid::now_v7(),
        user_id,
        purpose: PaymentPurpose::Consultation,
        ref_id: id,
        amount_pkr: slot.fee_pkr,
        expires_at: transaction.now() + PAYMENT_TIMEOUT,
    };
    let appointment = NewAppointment {
        id,
        user_id,
        patient_id: access.patient_id(),
        doctor_id: request.doctor_id,
        interval: slot.interval,
        mode: request.mode,
        fee_pkr: slot.fee_pkr,
        hold_expires_at: Some(payment.expires_at),
        request_expires_at: None,
        payment_id: Some(payment.id),
        details: AppointmentDetails {
            reason: request.reason.clone().filter(|reason| !reason.is_empty()),
            address: None,
        },
    };
    repository::insert_appointment(transaction, &appointment).await?;
    transaction.publish_change(Audience::User(user_id), RecordType::Appointment, id);
    payments::create_payment(transaction, &payment).await
}

/// Starts a new payment for a live hold, without extending it. A gateway accepts each charge only
/// once, so an abandoned checkout cannot be reopened.
pub async fn create_payment_attempt(
    transaction: &mut Transaction<'_>,
    user: &CurrentUser,
    appointment_id: Uuid,
    payment_id: Uuid,
) -> ApiResult<()> {
    let appointment = lock_own_appointment(transaction, user, appointment_id).await?;
    let (AppointmentStatus::Requested, Some(expires_at)) =
        (appointment.status, appointment.hold_expires_at)
    else {
        return Err(build_transition_error(&appointment, "a payment"));
    };
    if let Some(previous_payment_id) = appointment.payment_id {
        payments::expire_payment(transaction, user.id, previous_payment_id).await?;
    }
    repository::set_payment_id(transaction, appointment_id, payment_id).await?;
    publish_appointment_change(transaction, &appointment);
    let payment = NewPayment {
        id: payment_id,
        user_id: user.id,
        purpose: PaymentPurpose::Consultation,
        ref_id: appointment_id,
        amount_pkr: appointment.fee_pkr,
        expires_at,
    };
    payments::create_payment(transaction, &payment).await
}
