use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::modules::{
    doctors::{AppointmentMode, Specialty},
    patients::PatientSummary,
};

pub const REFUND_NOTICE: TimeDelta = TimeDelta::hours(24);
pub const RESCHEDULE_NOTICE: TimeDelta = TimeDelta::hours(4);
/// How long after the start either side may declare the other absent.
pub const ABSENCE_DELAY: TimeDelta = TimeDelta::minutes(15);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum AppointmentStatus {
    Requested,
    Confirmed,
    Completed,
    Cancelled,
    NoShow,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum CancellationReason {
    PatientCancelled,
    DoctorCancelled,
    DateBlocked,
    /// The patient's or the doctor's account was suspended or deleted.
    AccountClosed,
    /// The doctor left the visit open, without a note or a prescription.
    NotCompleted,
    ReportUpheld,
    HoldExpired,
    HoldReplaced,
    PaymentFailed,
    RequestDeclined,
    RequestExpired,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum ReportStatus {
    Open,
    Refunded,
    Dismissed,
}

/// Half-open.
#[derive(Clone, Copy)]
pub struct Interval {
    pub start: DateTime<Utc>,
    pub end: DateTime<Utc>,
}

impl Interval {
    pub fn from_duration(start: DateTime<Utc>, duration_min: impl Into<i64>) -> Self {
        Self {
            start,
            end: start + TimeDelta::minutes(duration_min.into()),
        }
    }
}

/// An interval that an appointment is about to occupy.
#[derive(Clone, Copy)]
pub struct Reservation {
    pub appointment_id: Uuid,
    pub user_id: Uuid,
    pub patient_id: Uuid,
    pub doctor_id: Uuid,
    pub interval: Interval,
}

/// The encrypted part of the row.
#[derive(Default, Serialize, Deserialize, ToSchema)]
pub struct AppointmentDetails {
    pub reason: Option<String>,
    /// Where a home visit takes place.
    pub address: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AppointmentDoctor {
    pub name: String,
    pub specialty: Specialty,
    pub clinic_address: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Appointment {
    pub id: Uuid,
    /// The account that booked and pays.
    pub user_id: Uuid,
    pub patient_id: Uuid,
    pub doctor_id: Uuid,
    /// With `end`, the preferred window while `requestExpiresAt` is set.
    pub start: DateTime<Utc>,
    pub end: DateTime<Utc>,
    pub duration_min: i64,
    pub mode: AppointmentMode,
    pub status: AppointmentStatus,
    pub fee_pkr: u32,
    pub payment_id: Option<Uuid>,
    /// The deadline for payment. Null once the appointment is confirmed.
    pub hold_expires_at: Option<DateTime<Utc>>,
    /// The deadline for the doctor's answer to a home request. Null once it is accepted.
    pub request_expires_at: Option<DateTime<Utc>>,
    /// The last instant at which the patient's cancellation refunds the fee.
    pub refundable_until: Option<DateTime<Utc>>,
    /// The last instant at which the patient can reschedule.
    pub reschedulable_until: Option<DateTime<Utc>>,
    pub cancellation_reason: Option<CancellationReason>,
    pub completed_at: Option<DateTime<Utc>>,
    pub report_status: Option<ReportStatus>,
    #[serde(flatten)]
    pub details: AppointmentDetails,
    pub doctor: AppointmentDoctor,
    pub patient: PatientSummary,
    /// A slot booking that has never been paid. The doctor does not see it.
    #[serde(skip)]
    pub is_unpaid_hold: bool,
}

impl Appointment {
    pub fn to_reservation(&self, interval: Interval) -> Reservation {
        Reservation {
            appointment_id: self.id,
            user_id: self.user_id,
            patient_id: self.patient_id,
            doctor_id: self.doctor_id,
            interval,
        }
    }

    pub fn is_refundable_at(&self, instant: DateTime<Utc>) -> bool {
        self.refundable_until
            .is_some_and(|deadline| instant <= deadline)
    }
}

pub struct NewAppointment {
    pub id: Uuid,
    pub user_id: Uuid,
    pub patient_id: Uuid,
    pub doctor_id: Uuid,
    pub interval: Interval,
    pub mode: AppointmentMode,
    pub fee_pkr: u32,
    pub hold_expires_at: Option<DateTime<Utc>>,
    pub request_expires_at: Option<DateTime<Utc>>,
    pub payment_id: Option<Uuid>,
    pub details: AppointmentDetails,
}
