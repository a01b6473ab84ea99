use chrono::{DateTime, Datelike, Days, Utc};
use sqlx::{QueryBuilder, Row, mysql::MySqlRow};
use uuid::Uuid;

use super::{
    hours::HoursRow,
    models::BusyInterval,
    slots::{MAX_APPOINTMENT_DURATION, StartRange},
};
use crate::{
    ApiResult,
    database::{Context, Transaction, push_id_list},
    modules::doctors::AppointmentMode,
    time::{get_start_of_day, to_pakistan_date},
};

pub async fn list_hours(context: &mut Context, doctor_id: Uuid) -> ApiResult<Vec<HoursRow>> {
    let query = sqlx::query_as!(
        HoursRow,
        "SELECT doctor_id, weekday, start_minute, end_minute, duration_min,
                mode AS `mode: AppointmentMode`
         FROM weekly_hours WHERE doctor_id = ? ORDER BY weekday, start_minute, mode",
        doctor_id,
    );
    Ok(query.fetch_all(context.connection()).await?)
}

/// Locks the payer's account and then the doctor's profile. When both are active, it returns, each
/// with the fee, the hours of `mode` in which a slot at `start` would overlap no blocked date.
/// `FOR UPDATE` does not reach into a subquery, so one could miss a date blocked during the wait.
pub async fn lock_hours_unblocked_at(
    transaction: &mut Transaction<'_>,
    payer_id: Uuid,
    doctor_id: Uuid,
    start: DateTime<Utc>,
    mode: AppointmentMode,
) -> ApiResult<Vec<(HoursRow, u32)>> {
    let date = to_pakistan_date(start);
    // The previous day's hours can run past midnight.
    let weekday = date.weekday();
    // A range on end_at would also wait for the row after it, which is another doctor's.
    let [end_of_day, end_of_next_day] =
        [1, 2].map(|day_count| get_start_of_day(date + Days::new(day_count)));
    // NO_BNL: building a hash join for two rows costs a fifth of the statement.
    let query = sqlx::query!(
        "SELECT /*+ NO_BNL(blocked_dates) */ STRAIGHT_JOIN
                fee AS `fee!`, weekday, start_minute, end_minute, duration_min
         FROM users payer FORCE INDEX (PRIMARY)
         JOIN doctor_profiles FORCE INDEX (PRIMARY)
         JOIN weekly_hours FORCE INDEX (PRIMARY) ON weekly_hours.doctor_id = user_id
         LEFT JOIN blocked_dates FORCE INDEX (PRIMARY) ON blocked_dates.doctor_id = user_id
            AND end_at IN (?, ?) AND start_at - INTERVAL duration_min MINUTE < ?
         WHERE payer.id = ? AND payer.status = 'active'
            AND user_id = ? AND account_status = 'active' AND weekday IN (?, ?) AND mode = ?
            AND IF(mode = 'virtual', offers_virtual, offers_clinic)
            AND blocked_dates.doctor_id IS NULL
         FOR UPDATE",
        end_of_day,
        end_of_next_day,
        start,
        payer_id,
        doctor_id,
        weekday.pred().num_days_from_sunday(),
        weekday.num_days_from_sunday(),
        mode,
    );
    let query = query.map(|row| {
        let hours = HoursRow {
            doctor_id,
            weekday: row.weekday,
            start_minute: row.start_minute,
            end_minute: row.end_minute,
            duration_min: row.duration_min,
            mode,
        };
        (hours, row.fee)
    });
    Ok(query.fetch_all(transaction.connection()).await?)
}

pub async fn overlaps_blocked_date(
    context: &mut Context,
    doctor_id: Uuid,
    start: DateTime<Utc>,
    end: DateTime<Utc>,
) -> ApiResult<bool> {
    let query = sqlx::query!(
        "SELECT end_at FROM blocked_dates WHERE doctor_id = ? AND end_at > ? AND start_at < ? LIMIT 1",
        doctor_id,
        start,
        end,
    );
    Ok(query.fetch_optional(context.connection()).await?.is_some())
}

/// The hours of active doctors, in the modes that they offer.
pub async fn list_bookable_hours(
    context: &mut Context,
    doctor_ids: &[Uuid],
) -> ApiResult<Vec<HoursRow>> {
    let mut sql = QueryBuilder::new(
        "SELECT doctor_id, weekday, start_minute, end_minute, duration_min, mode
         FROM weekly_hours JOIN doctor_profiles ON user_id = doctor_id
         WHERE account_status = 'active' AND IF(mode = 'virtual', offers_virtual, offers_clinic)",
    );
    push_id_list(sql.push(" AND doctor_id IN "), doctor_ids);
    let query = sql.build().try_map(|row: MySqlRow| {
        Ok(HoursRow {
            doctor_id: row.try_get("doctor_id")?,
            weekday: row.try_get("weekday")?,
            start_minute: row.try_get("start_minute")?,
            end_minute: row.try_get("end_minute")?,
            duration_min: row.try_get("duration_min")?,
            // SQLx's run-time type check rejects a derived enum in a VARCHAR column.
            mode: row.try_get_unchecked("mode")?,
        })
    });
    Ok(query.fetch_all(context.connection()).await?)
}

/// Every interval that can overlap a slot which starts in `range`.
pub async fn list_busy_intervals(
    context: &mut Context,
    doctor_ids: &[Uuid],
    range: &StartRange,
) -> ApiResult<Vec<BusyInterval>> {
    let latest_start = *range.end() + MAX_APPOINTMENT_DURATION;
    let mut sql = QueryBuilder::new(
        "SELECT doctor_id, start_at, end_at FROM appointments FORCE INDEX (appointments_doctor)
         WHERE (status IN ('confirmed', 'completed', 'no_show')
                OR (status = 'requested' AND hold_expires_at > ",
    );
    sql.push_bind(context.now());
    sql.push(")) AND start_at > ")
        .push_bind(*range.start() - MAX_APPOINTMENT_DURATION);
    sql.push(" AND start_at < ").push_bind(latest_start);
    push_id_list(sql.push(" AND doctor_id IN "), doctor_ids);
    sql.push(" UNION ALL SELECT doctor_id, start_at, end_at FROM blocked_dates");
    sql.push(" WHERE end_at > ").push_bind(*range.start());
    sql.push(" AND start_at < ").push_bind(latest_start);
    push_id_list(sql.push(" AND doctor_id IN "), doctor_ids);
    Ok(sql.build_query_as().fetch_all(context.connection()).await?)
}

pub async fn replace_hours(
    transaction: &mut Transaction<'_>,
    doctor_id: Uuid,
    rows: &[HoursRow],
) -> ApiResult<()> {
    sqlx::query!("DELETE FROM weekly_hours WHERE doctor_id = ?", doctor_id)
        .execute(transaction.connection())
        .await?;
    if rows.is_empty() {
        return Ok(());
    }
    QueryBuilder::new(
        "INSERT INTO weekly_hours (doctor_id, weekday, start_minute, end_minute, duration_min, mode) ",
    )
    .push_values(rows, |mut values, row| {
        values
            .push_bind(row.doctor_id)
            .push_bind(row.weekday)
            .push_bind(row.start_minute)
            .push_bind(row.end_minute)
            .push_bind(row.duration_min)
            .push_bind(row.mode);
    })
    .build()
    .execute(transaction.connection())
    .await?;
    Ok(())
}
