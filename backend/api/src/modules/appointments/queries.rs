//! Reads of whole appointments.

use chrono::{DateTime, TimeDelta, Utc};
use uuid::Uuid;

use super::{
    models::{
        Appointment, AppointmentDoctor, AppointmentStatus, CancellationReason, Interval,
        REFUND_NOTICE, RESCHEDULE_NOTICE, ReportStatus,
    },
    repository::TABLE,
};
use crate::{
    ApiError, ApiResult, RecordType,
    database::Context,
    http::{Page, PageQuery, TimeCursor},
    identity::{CurrentUser, Role},
    modules::{
        doctors::{AppointmentMode, Specialty},
        patients::decrypt_demographics,
    },
};

/// A visit can run late, so a confirmed one stays upcoming for this long after its end.
const OVERRUN_ALLOWANCE: TimeDelta = TimeDelta::hours(1);

pub struct ListCriteria {
    /// The range of `start_at`.
    pub start_range: Interval,
    /// Comma-separated stored statuses.
    pub statuses: &'static str,
    pub is_upcoming: Option<bool>,
    pub includes_unpaid_holds: bool,
    pub patient_id: Option<Uuid>,
    pub is_ascending: bool,
}

struct AppointmentRow {
    id: Uuid,
    user_id: Uuid,
    patient_id: Uuid,
    doctor_id: Uuid,
    start_at: DateTime<Utc>,
    end_at: DateTime<Utc>,
    mode: AppointmentMode,
    status: AppointmentStatus,
    fee_pkr: u32,
    hold_expires_at: Option<DateTime<Utc>>,
    request_expires_at: Option<DateTime<Utc>>,
    is_unpaid_hold: bool,
    is_rescheduled: bool,
    is_refund_forfeited: bool,
    cancellation_reason: Option<CancellationReason>,
    completed_at: Option<DateTime<Utc>>,
    report_status: Option<ReportStatus>,
    payment_id: Option<Uuid>,
    ciphertext: Option<Vec<u8>>,
    patient_ciphertext: Vec<u8>,
    doctor_name: String,
    specialty: Specialty,
    clinic_address: Option<String>,
}

/// SQLx checks only literal SQL, so the queries share their columns through a macro.
macro_rules! select_appointments {
    ($index:literal, $($clause:literal)+; $($argument:expr),+ $(,)?) => {
        sqlx::query_as!(
            AppointmentRow,
            "SELECT STRAIGHT_JOIN appointments.id, appointments.user_id, patient_id, doctor_id,
                    start_at, end_at, mode AS `mode: AppointmentMode`,
                    appointments.status AS `status: AppointmentStatus`, fee_pkr, hold_expires_at,
                    request_expires_at, is_unpaid_hold, is_rescheduled, is_refund_forfeited,
                    cancellation_reason AS `cancellation_reason: CancellationReason`, completed_at,
                    report_status AS `report_status: ReportStatus`, payment_id,
                    appointments.ciphertext, patients.ciphertext AS patient_ciphertext,
                    account_name AS doctor_name, specialty AS `specialty: Specialty`,
                    clinic_address
             FROM appointments FORCE INDEX (" + $index + ")
             JOIN patients ON patients.id = patient_id
             JOIN doctor_profiles ON doctor_profiles.user_id = doctor_id"
                $(+ " " + $clause)+,
            $($argument),+
        )
    };
}

/// An index serves the list only when its first column and the order are literal. Naming the
/// index spares MySQL a row estimate for each of the others.
macro_rules! fetch_page_rows {
    (
        $index:literal, $key_condition:literal, $key:expr;
        $user:expr, $context:expr, $criteria:expr, $page:expr
    ) => {
        if $criteria.is_ascending {
            fetch_page_rows!(
                $index, $key_condition, $key; $user, $context, $criteria, $page, TimeCursor::MIN,
                "AND start_at >= ? AND (start_at > ? OR appointments.id > ?)
                 ORDER BY start_at, appointments.id LIMIT ?"
            )
        } else {
            fetch_page_rows!(
                $index, $key_condition, $key; $user, $context, $criteria, $page, TimeCursor::MAX,
                "AND start_at <= ? AND (start_at < ? OR appointments.id < ?)
                 ORDER BY start_at DESC, appointments.id DESC LIMIT ?"
            )
        }
    };
    (
        $index:literal, $key_condition:literal, $key:expr;
        $user:expr, $context:expr, $criteria:expr, $page:expr, $first_cursor:expr, $order:literal
    ) => {{
        let cursor = $page.decode_time_cursor()?.unwrap_or($first_cursor);
        let now = $context.now();
        select_appointments!(
            $index,
            $key_condition
            "AND start_at >= ? AND start_at < ? AND FIND_IN_SET(appointments.status, ?)
             AND (? OR NOT is_unpaid_hold) AND (appointments.user_id = ? OR doctor_id = ?)
             AND (? IS NULL OR ? = CASE appointments.status
                 WHEN 'confirmed' THEN end_at > ?
                 WHEN 'requested' THEN COALESCE(hold_expires_at, request_expires_at) > ?
                 ELSE FALSE END)"
            $order;
            $key, $criteria.start_range.start.naive_utc(), $criteria.start_range.end.naive_utc(),
            $criteria.statuses,
            $criteria.includes_unpaid_holds, $user.id, $user.id,
            $criteria.is_upcoming, $criteria.is_upcoming, now - OVERRUN_ALLOWANCE, now,
            cursor.at, cursor.at, cursor.id, $page.fetch_limit(),
        )
        .fetch_all($context.connection())
        .await?
    }};
}

/// Performs no authorization.
pub async fn get_appointment(context: &mut Context, id: Uuid) -> ApiResult<Appointment> {
    select_appointments!("PRIMARY", "WHERE appointments.id = ?"; id)
        .fetch_optional(context.connection())
        .await?
        .ok_or_else(|| ApiError::not_found(RecordType::Appointment, id))?
        .into_appointment(context)
}

pub async fn list_matching_appointments(
    context: &mut Context,
    user: &CurrentUser,
    criteria: &ListCriteria,
    page: &PageQuery,
) -> ApiResult<Page<Appointment>> {
    let rows = match (criteria.patient_id, user.role) {
        (Some(patient_id), _) => fetch_page_rows!(
            "appointments_patient", "WHERE patient_id = ?", patient_id;
            user, context, criteria, page
        ),
        (None, Role::Doctor) => fetch_page_rows!(
            "appointments_doctor", "WHERE doctor_id = ?", user.id;
            user, context, criteria, page
        ),
        (None, _) => fetch_page_rows!(
            "appointments_user", "WHERE appointments.user_id = ?", user.id;
            user, context, criteria, page
        ),
    };
    let get_sort_key = |row: &AppointmentRow| TimeCursor::new(row.start_at, row.id);
    Page::from_rows(rows, page, get_sort_key).try_map(|row| row.into_appointment(context))
}

impl AppointmentRow {
    /// A read does not wait for the scheduled task that stores an expiry.
    fn find_expiry_reason(&self, now: DateTime<Utc>) -> Option<CancellationReason> {
        if self.status != AppointmentStatus::Requested {
            return None;
        }
        match (self.hold_expires_at, self.request_expires_at) {
            (Some(deadline), _) if deadline <= now => Some(CancellationReason::HoldExpired),
            (_, Some(deadline)) if deadline <= now => Some(CancellationReason::RequestExpired),
            _ => None,
        }
    }

    fn into_appointment(self, context: &Context) -> ApiResult<Appointment> {
        let keyring = context.keyring();
        let patient = decrypt_demographics(keyring, self.patient_id, &self.patient_ciphertext)?;
        let details = match &self.ciphertext {
            Some(ciphertext) => keyring.decrypt_json(TABLE, self.id, ciphertext)?,
            None => Default::default(),
        };
        let expiry_reason = self.find_expiry_reason(context.now());
        let is_confirmed = self.status == AppointmentStatus::Confirmed;
        let is_refundable = is_confirmed && !self.is_refund_forfeited;
        let is_reschedulable =
            is_confirmed && !self.is_rescheduled && self.mode != AppointmentMode::Home;
        Ok(Appointment {
            id: self.id,
            user_id: self.user_id,
            patient_id: self.patient_id,
            doctor_id: self.doctor_id,
            start: self.start_at,
            end: self.end_at,
            duration_min: (self.end_at - self.start_at).num_minutes(),
            mode: self.mode,
            status: expiry_reason.map_or(self.status, |_| AppointmentStatus::Cancelled),
            fee_pkr: self.fee_pkr,
            payment_id: self.payment_id,
            hold_expires_at: self.hold_expires_at,
            request_expires_at: self.request_expires_at,
            refundable_until: is_refundable.then(|| self.start_at - REFUND_NOTICE),
            reschedulable_until: is_reschedulable.then(|| self.start_at - RESCHEDULE_NOTICE),
            cancellation_reason: self.cancellation_reason.or(expiry_reason),
            completed_at: self.completed_at,
            report_status: self.report_status,
            details,
            doctor: AppointmentDoctor {
                name: self.doctor_name,
                specialty: self.specialty,
                clinic_address: self.clinic_address,
            },
            patient: patient.into_summary(context.today()),
            is_unpaid_hold: self.is_unpaid_hold,
        })
    }
}
