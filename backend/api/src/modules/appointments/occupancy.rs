//! Whether an interval is free for both the doctor and the patient. The caller has locked the
//! account and the doctor: a unique index does not detect overlapping intervals.

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::models::Reservation;
use crate::{
    ApiError, ApiResult, database::Transaction, modules::schedules::MAX_APPOINTMENT_DURATION,
};

pub struct OccupyingAppointment {
    pub id: Uuid,
    user_id: Uuid,
    patient_id: Uuid,
    doctor_id: Uuid,
    start_at: DateTime<Utc>,
    end_at: DateTime<Utc>,
    is_unpaid_hold: bool,
}

impl OccupyingAppointment {
    pub fn is_hold_of(&self, user_id: Uuid) -> bool {
        self.is_unpaid_hold && self.user_id == user_id
    }
}

pub async fn ensure_interval_is_free(
    transaction: &mut Transaction<'_>,
    reservation: &Reservation,
) -> ApiResult<()> {
    let others = list_occupying_appointments(transaction, reservation).await?;
    ensure_no_overlap(reservation, &others)
}

/// The doctor's appointments near the interval, and all of the account's that have not ended.
pub async fn list_occupying_appointments(
    transaction: &mut Transaction<'_>,
    reservation: &Reservation,
) -> ApiResult<Vec<OccupyingAppointment>> {
    let Reservation {
        user_id,
        doctor_id,
        interval,
        ..
    } = *reservation;
    let now = transaction.now();
    #[rustfmt::skip]
    let query = sqlx::query_as!(
        OccupyingAppointment,
        "SELECT id, user_id, patient_id, doctor_id, start_at, end_at,
                is_unpaid_hold AS `is_unpaid_hold: bool`
         FROM appointments FORCE INDEX (appointments_doctor)
         WHERE doctor_id = ? AND start_at > ? AND start_at < ? AND user_id <> ?
           AND status <> 'cancelled' AND (status <> 'requested' OR hold_expires_at > ?)
         UNION ALL
         SELECT id, user_id, patient_id, doctor_id, start_at, end_at, is_unpaid_hold
         FROM appointments FORCE INDEX (appointments_user)
         WHERE user_id = ? AND start_at > ?
           AND status <> 'cancelled' AND (status <> 'requested' OR hold_expires_at > ?)",
        doctor_id, interval.start - MAX_APPOINTMENT_DURATION, interval.end, user_id, now,
        user_id, now - MAX_APPOINTMENT_DURATION, now,
    );
    Ok(query.fetch_all(transaction.connection()).await?)
}

pub fn ensure_no_overlap(
    reservation: &Reservation,
    others: &[OccupyingAppointment],
) -> ApiResult<()> {
    let interval = reservation.interval;
    let overlapping: Vec<_> = others
        .iter()
        .filter(|other| other.id != reservation.appointment_id)
        .filter(|other| other.start_at < interval.end && interval.start < other.end_at)
        .collect();
    let has_same_doctor = |other: &&OccupyingAppointment| other.doctor_id == reservation.doctor_id;
    let has_same_patient =
        |other: &&OccupyingAppointment| other.patient_id == reservation.patient_id;
    let code = if overlapping.iter().any(has_same_doctor) {
        "slot_taken"
    } else if overlapping.iter().any(has_same_patient) {
        "patient_has_appointment"
    } else {
        return Ok(());
    };
    let detail = format!("start {} overlaps another appointment", interval.start);
    Err(ApiError::conflict(code, detail))
}
