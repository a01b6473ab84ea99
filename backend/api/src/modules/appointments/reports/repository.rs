use uuid::Uuid;

use super::models::{AppointmentReport, ReportReason};
use crate::{
    ApiResult,
    database::Context,
    http::{Page, PageQuery, TimeCursor},
    modules::{
        appointments::models::{AppointmentStatus, ReportStatus},
        doctors::AppointmentMode,
    },
};

pub async fn list_open_reports(
    context: &mut Context,
    page: &PageQuery,
) -> ApiResult<Page<AppointmentReport>> {
    let cursor = page.decode_time_cursor()?.unwrap_or(TimeCursor::MIN);
    let reports = sqlx::query_as!(
        AppointmentReport,
        "SELECT appointments.id, accounts.name AS account_name, doctors.name AS doctor_name,
                start_at AS start, mode AS `mode: AppointmentMode`,
                appointments.status AS `status: AppointmentStatus`, fee_pkr,
                report_reason AS `reason!: ReportReason`, reported_at AS `reported_at!`
         FROM appointments
         JOIN users AS accounts ON accounts.id = user_id
         JOIN users AS doctors ON doctors.id = doctor_id
         WHERE report_status = 'open'
           AND reported_at >= ? AND (reported_at > ? OR appointments.id > ?)
         ORDER BY reported_at, appointments.id LIMIT ?",
        cursor.at,
        cursor.at,
        cursor.id,
        page.fetch_limit(),
    )
    .fetch_all(context.connection())
    .await?;
    Ok(Page::from_rows(reports, page, |report| {
        TimeCursor::new(report.reported_at, report.id)
    }))
}

pub async fn open_report(context: &mut Context, id: Uuid, reason: ReportReason) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE appointments SET report_status = 'open', report_reason = ?, reported_at = ?
         WHERE id = ?",
        reason,
        context.now(),
        id,
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn set_report_status(
    context: &mut Context,
    id: Uuid,
    status: ReportStatus,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE appointments SET report_status = ? WHERE id = ?",
        status,
        id
    )
    .execute(context.connection())
    .await?;
    Ok(())
}
