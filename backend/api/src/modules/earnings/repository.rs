use std::ops::Range;

use chrono::NaiveDate;
use uuid::Uuid;

use super::models::{DailyEarnings, PaidConsultation};
use crate::{
    ApiResult,
    database::Context,
    http::{Page, PageQuery, TimeCursor},
    modules::{
        appointments::AppointmentStatus, doctors::AppointmentMode, patients::decrypt_demographics,
    },
    time::{PAKISTAN_OFFSET, get_start_of_day},
};

pub async fn list_daily_earnings(
    context: &mut Context,
    doctor_id: Uuid,
    dates: &Range<NaiveDate>,
) -> ApiResult<Vec<DailyEarnings>> {
    Ok(sqlx::query_as!(
        DailyEarnings,
        "SELECT DATE(start_at + INTERVAL ? SECOND) AS `date!`, COUNT(*) AS consultation_count,
                CAST(SUM(amount_pkr) * 100 AS SIGNED) AS `gross_paisa!`,
                CAST(SUM(platform_fee_paisa) AS SIGNED) AS `platform_fee_paisa!`
         FROM appointments FORCE INDEX (appointments_doctor)
         STRAIGHT_JOIN payments ON payments.id = appointments.payment_id
         WHERE appointments.doctor_id = ? AND start_at >= ? AND start_at < ?
            AND payments.status = 'paid'
         GROUP BY 1",
        PAKISTAN_OFFSET.local_minus_utc(),
        doctor_id,
        get_start_of_day(dates.start),
        get_start_of_day(dates.end),
    )
    .fetch_all(context.connection())
    .await?)
}

pub async fn list_paid_consultations(
    context: &mut Context,
    doctor_id: Uuid,
    dates: &Range<NaiveDate>,
    page: &PageQuery,
) -> ApiResult<Page<PaidConsultation>> {
    let cursor = page
        .decode_time_cursor()?
        .unwrap_or(TimeCursor::new(get_start_of_day(dates.end), Uuid::nil()));
    let rows = sqlx::query!(
        "SELECT appointments.id, patient_id, patients.ciphertext, start_at,
                mode AS `mode: AppointmentMode`,
                appointments.status AS `status: AppointmentStatus`, amount_pkr, platform_fee_paisa
         FROM appointments FORCE INDEX (appointments_doctor)
         STRAIGHT_JOIN payments ON payments.id = appointments.payment_id
         STRAIGHT_JOIN patients ON patients.id = appointments.patient_id
         WHERE appointments.doctor_id = ? AND start_at BETWEEN ? AND ?
            AND (start_at < ? OR appointments.id < ?) AND payments.status = 'paid'
         ORDER BY start_at DESC, appointments.id DESC LIMIT ?",
        doctor_id,
        get_start_of_day(dates.start),
        cursor.at,
        cursor.at,
        cursor.id,
        page.fetch_limit(),
    )
    .fetch_all(context.connection())
    .await?;
    Page::from_rows(rows, page, |row| TimeCursor::new(row.start_at, row.id)).try_map(|row| {
        let patient = decrypt_demographics(context.keyring(), row.patient_id, &row.ciphertext)?;
        let gross_paisa = i64::from(row.amount_pkr) * 100;
        Ok(PaidConsultation {
            id: row.id,
            patient_name: patient.name,
            start: row.start_at,
            mode: row.mode,
            status: row.status,
            gross_paisa,
            net_paisa: gross_paisa - i64::from(row.platform_fee_paisa),
        })
    })
}
