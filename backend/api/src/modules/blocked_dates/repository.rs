use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use sqlx::QueryBuilder;
use uuid::Uuid;

use super::models::{BlockedDate, OccupyingAppointment};
use crate::{
    ApiResult,
    database::Context,
    http::{Page, PageQuery, TimeCursor},
    modules::{doctors::AppointmentMode, schedules::MAX_APPOINTMENT_DURATION},
    time::{get_start_of_day, to_pakistan_date},
};

/// From today on, in order.
pub async fn list_blocked_dates(
    context: &mut Context,
    doctor_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Page<BlockedDate>> {
    let rows = sqlx::query!(
        "SELECT start_at, end_at FROM blocked_dates WHERE doctor_id = ? AND end_at > ?
         ORDER BY end_at LIMIT ?",
        doctor_id,
        page.decode_time_cursor()?
            .map_or(context.now(), |cursor| cursor.at.and_utc()),
        page.fetch_limit(),
    )
    .fetch_all(context.connection())
    .await?;
    Page::from_rows(rows, page, |row| TimeCursor::new(row.end_at, doctor_id)).try_map(|row| {
        Ok(BlockedDate {
            date: to_pakistan_date(row.start_at),
        })
    })
}

/// The appointments and holds that overlap the dates and have not started.
pub async fn list_occupying_appointments(
    context: &mut Context,
    doctor_id: Uuid,
    from_date: NaiveDate,
    to_date: NaiveDate,
) -> ApiResult<Vec<OccupyingAppointment>> {
    let now = context.now();
    let range_start = get_start_of_day(from_date);
    let query = sqlx::query_as!(
        OccupyingAppointment,
        "SELECT id, start_at, mode AS `mode: AppointmentMode`,
                status = 'confirmed' AS `is_confirmed!: bool`
         FROM appointments
         WHERE doctor_id = ? AND start_at > ? AND start_at < ? AND end_at > ?
           AND (status = 'confirmed' OR (status = 'requested' AND hold_expires_at > ?))
         ORDER BY start_at",
        doctor_id,
        now.max(range_start - MAX_APPOINTMENT_DURATION),
        get_end_of_day(to_date),
        range_start,
        now,
    );
    Ok(query.fetch_all(context.connection()).await?)
}

/// `from_date` is not after `to_date`. A date that is already blocked stays so.
pub async fn insert_blocked_dates(
    context: &mut Context,
    doctor_id: Uuid,
    from_date: NaiveDate,
    to_date: NaiveDate,
) -> ApiResult<()> {
    let dates = from_date.iter_days().take_while(|date| *date <= to_date);
    QueryBuilder::new("INSERT IGNORE INTO blocked_dates (doctor_id, start_at, end_at) ")
        .push_values(dates, |mut values, date| {
            values
                .push_bind(doctor_id)
                .push_bind(get_start_of_day(date))
                .push_bind(get_end_of_day(date));
        })
        .build()
        .persistent(false)
        .execute(context.connection())
        .await?;
    Ok(())
}

pub async fn delete_blocked_date(
    context: &mut Context,
    doctor_id: Uuid,
    date: NaiveDate,
) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM blocked_dates WHERE doctor_id = ? AND end_at = ?",
        doctor_id,
        get_end_of_day(date)
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

fn get_end_of_day(date: NaiveDate) -> DateTime<Utc> {
    get_start_of_day(date) + TimeDelta::days(1)
}
