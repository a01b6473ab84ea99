use chrono::{DateTime, SubsecRound, TimeDelta, Utc};
use uuid::Uuid;

use super::models::{AcceptHomeVisitRequest, CreateHomeVisitRequest};
use crate::{
    ApiError, ApiResult,
    access::PatientAccess,
    database::Transaction,
    identity::CurrentUser,
    modules::{
        appointments::{
            self, Appointment, AppointmentDetails, AppointmentStatus, CancellationReason, Interval,
            NewAppointment,
        },
        doctors::{AppointmentMode, lock_bookable_doctor},
        notifications::{
            NotificationKind::{HomeVisitAccepted, HomeVisitRequested},
            create_notification,
        },
        schedules::{BOOKING_HORIZON, MIN_BOOKING_NOTICE},
        subscriptions::has_home_visit_subscription,
        users::lock_active_user,
    },
};

const ANSWER_TIMEOUT: TimeDelta = TimeDelta::hours(24);
const HOLD_DURATION: TimeDelta = TimeDelta::hours(2);
const MAX_WINDOW_DURATION: TimeDelta = TimeDelta::hours(12);
const MAX_OPEN_REQUESTS: i64 = 3;

pub async fn request_home_visit(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    id: Uuid,
    request: &CreateHomeVisitRequest,
) -> ApiResult<()> {
    ensure_account_is_eligible(transaction, access.user_id()).await?;
    let now = transaction.now();
    let window = parse_window(request, now)?;
    let doctor = lock_bookable_doctor(transaction, request.doctor_id).await?;
    let offers_home = doctor.modes.contains(&AppointmentMode::Home);
    let fee_pkr = doctor
        .home_visit_fee
        .filter(|_| offers_home)
        .ok_or_else(|| {
            ApiError::conflict("home_visit_not_offered", "the doctor makes no home visits")
        })?;

    let new_appointment = NewAppointment {
        id,
        user_id: access.user_id(),
        patient_id: access.patient_id(),
        doctor_id: request.doctor_id,
        interval: window,
        mode: AppointmentMode::Home,
        fee_pkr,
        hold_expires_at: None,
        request_expires_at: Some(window.end.min(now + ANSWER_TIMEOUT)),
        payment_id: None,
        details: AppointmentDetails {
            reason: Some(request.reason.clone()),
            address: Some(request.address.clone()),
        },
    };
    appointments::insert_appointment(transaction, &new_appointment).await?;
    let appointment = appointments::get_appointment(transaction, id).await?;
    appointments::record_consent(transaction, &appointment).await?;
    appointments::publish_appointment_change(transaction, &appointment);
    create_notification(transaction, request.doctor_id, HomeVisitRequested, id).await
}

async fn ensure_account_is_eligible(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
) -> ApiResult<()> {
    lock_active_user(transaction, user_id).await?;
    if !has_home_visit_subscription(transaction, user_id).await? {
        let detail = "the account has no active subscription that includes home visits";
        return Err(ApiError::forbidden("subscription_required", detail));
    }
    if appointments::count_open_home_requests(transaction, user_id).await? >= MAX_OPEN_REQUESTS {
        let detail = format!("an account has at most {MAX_OPEN_REQUESTS} unanswered requests");
        return Err(ApiError::conflict("too_many_home_requests", detail));
    }
    Ok(())
}

/// A window may have begun, as long as the doctor can still choose a time in it.
fn parse_window(request: &CreateHomeVisitRequest, now: DateTime<Utc>) -> ApiResult<Interval> {
    let start = request.window_start.trunc_subsecs(0);
    let end = request.window_end.trunc_subsecs(0);
    let (field, code, detail) = if end <= start || end - start > MAX_WINDOW_DURATION {
        (
            "windowEnd",
            "invalid",
            "windowEnd is not within 12 hours after windowStart",
        )
    } else if end <= now + MIN_BOOKING_NOTICE {
        (
            "windowEnd",
            "too_soon",
            "windowEnd is not over 15 minutes ahead",
        )
    } else if start > now + BOOKING_HORIZON {
        (
            "windowStart",
            "too_far_ahead",
            "windowStart is over 30 days ahead",
        )
    } else {
        return Ok(Interval { start, end });
    };
    Err(ApiError::invalid_field(field, code, detail))
}

pub async fn accept_home_visit(
    transaction: &mut Transaction<'_>,
    doctor: &CurrentUser,
    id: Uuid,
    request: &AcceptHomeVisitRequest,
) -> ApiResult<()> {
    let appointment = lock_unanswered_request(transaction, doctor, id).await?;
    let now = transaction.now();
    let start = request.start.trunc_subsecs(0);
    let window = appointment.start..appointment.end;
    if !window.contains(&start) {
        let detail = format!("start {start} is outside the window {window:?}");
        return Err(ApiError::invalid_field("start", "outside_window", detail));
    }
    if start < now + MIN_BOOKING_NOTICE {
        let detail = format!("start {start} is under 15 minutes ahead");
        return Err(ApiError::invalid_field("start", "too_soon", detail));
    }
    let interval = Interval::from_duration(start, request.duration_min);
    appointments::lock_free_interval(transaction, &appointment, interval).await?;
    appointments::set_hold(transaction, id, interval, start.min(now + HOLD_DURATION)).await?;
    appointments::publish_appointment_change(transaction, &appointment);
    create_notification(transaction, appointment.user_id, HomeVisitAccepted, id).await
}

pub async fn decline_home_visit(
    transaction: &mut Transaction<'_>,
    doctor: &CurrentUser,
    id: Uuid,
) -> ApiResult<()> {
    lock_unanswered_request(transaction, doctor, id).await?;
    appointments::cancel_with_refund(transaction, id, CancellationReason::RequestDeclined).await
}

async fn lock_unanswered_request(
    transaction: &mut Transaction<'_>,
    doctor: &CurrentUser,
    id: Uuid,
) -> ApiResult<Appointment> {
    let appointment = appointments::lock_own_appointment(transaction, doctor, id).await?;
    match (appointment.status, appointment.request_expires_at) {
        (AppointmentStatus::Requested, Some(_)) => Ok(appointment),
        _ => Err(appointments::build_transition_error(
            &appointment,
            "an answer",
        )),
    }
}
