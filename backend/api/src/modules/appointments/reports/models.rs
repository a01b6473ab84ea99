use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::modules::{appointments::AppointmentStatus, doctors::AppointmentMode};

/// A report has no free text, because an admin must not read clinical content.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum ReportReason {
    DoctorAbsent,
    ConnectionFailed,
    Other,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct ReportAppointmentRequest {
    #[garde(skip)]
    pub reason: ReportReason,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct ResolveReportRequest {
    /// Stored in the audit log.
    #[garde(length(chars, min = 1, max = 500))]
    pub reason: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AppointmentReport {
    /// The appointment's id.
    pub id: Uuid,
    pub account_name: String,
    pub doctor_name: String,
    pub start: DateTime<Utc>,
    pub mode: AppointmentMode,
    pub status: AppointmentStatus,
    pub fee_pkr: u32,
    pub reason: ReportReason,
    pub reported_at: DateTime<Utc>,
}
