use chrono::TimeDelta;
use uuid::Uuid;

use super::{models::ReportReason, repository};
use crate::{
    ApiError, ApiResult, RecordType,
    audit::{AuditAction, NewAuditEntry, write_audit_entry},
    database::Transaction,
    identity::CurrentUser,
    modules::{
        appointments::{
            cancellation::apply_cancellation,
            models::{
                ABSENCE_DELAY,
                AppointmentStatus::{Cancelled, Requested},
                CancellationReason, ReportStatus,
            },
            service::{
                build_transition_error, lock_appointment, lock_own_appointment,
                publish_appointment_change,
            },
        },
        notifications::{NotificationKind, notify_admins},
    },
};

const REPORT_PERIOD: TimeDelta = TimeDelta::days(14);

pub async fn report_appointment(
    transaction: &mut Transaction<'_>,
    user: &CurrentUser,
    id: Uuid,
    reason: ReportReason,
) -> ApiResult<()> {
    let mut appointment = lock_own_appointment(transaction, user, id).await?;
    if matches!(appointment.status, Requested | Cancelled) {
        return Err(build_transition_error(&appointment, "a report"));
    }
    let report_period = appointment.start + ABSENCE_DELAY..appointment.start + REPORT_PERIOD;
    if appointment.report_status.is_some() || !report_period.contains(&transaction.now()) {
        let detail = format!("an appointment can be reported once, during {report_period:?}");
        return Err(ApiError::conflict("report_not_allowed", detail));
    }
    repository::open_report(transaction, id, reason).await?;
    appointment.report_status = Some(ReportStatus::Open);
    publish_appointment_change(transaction, &appointment);
    notify_admins(transaction, NotificationKind::AppointmentReported, id).await
}

/// `decision` is `Refunded` or `Dismissed`.
pub async fn resolve_report(
    transaction: &mut Transaction<'_>,
    admin: &CurrentUser,
    id: Uuid,
    decision: ReportStatus,
    reason: &str,
) -> ApiResult<()> {
    let appointment = lock_appointment(transaction, id).await?;
    if appointment.report_status != Some(ReportStatus::Open) {
        let detail = format!("appointment {id} has no open report");
        return Err(ApiError::conflict("report_not_open", detail));
    }
    let mut action = AuditAction::Reject;
    if decision == ReportStatus::Refunded {
        action = AuditAction::Refund;
        apply_cancellation(transaction, &appointment, CancellationReason::ReportUpheld).await?;
    }
    repository::set_report_status(transaction, id, decision).await?;
    publish_appointment_change(transaction, &appointment);
    let entry = NewAuditEntry {
        reason: Some(reason.to_owned()),
        ..NewAuditEntry::new(admin.id, action, RecordType::Appointment, id)
    };
    write_audit_entry(transaction, entry).await
}
