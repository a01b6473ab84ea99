use chrono::{DateTime, TimeDelta, Utc};
use uuid::Uuid;

use super::{
    hours::HoursRow,
    models::{NextOpenSlot, NextOpenSlotsQuery, OpenSlot, OpenSlotsQuery},
    repository,
    slots::{get_booking_window, iterate_open_slots},
};
use crate::{
    ApiError, ApiResult, RecordType,
    database::{Context, Transaction},
    events::Audience,
    modules::doctors::{self, AppointmentMode},
    time::get_start_of_day,
};

const MAX_DOCTOR_IDS: usize = 20;
const LAST_MINUTE_OF_DAY: TimeDelta = TimeDelta::minutes(24 * 60 - 1);

/// The slot at `start` and its fee, if the weekly hours have it, no blocked date covers it and the
/// booking window includes it. The payer and the doctor are then locked. It may be occupied.
pub async fn lock_scheduled_slot(
    transaction: &mut Transaction<'_>,
    payer_id: Uuid,
    doctor_id: Uuid,
    start: DateTime<Utc>,
    mode: AppointmentMode,
) -> ApiResult<Option<(OpenSlot, u32)>> {
    if !get_booking_window(transaction.now()).contains(&start) {
        return Ok(None);
    }
    let rows =
        repository::lock_hours_unblocked_at(transaction, payer_id, doctor_id, start, mode).await?;
    Ok(rows.into_iter().find_map(|(hours, fee_pkr)| {
        let slot = iterate_open_slots(&[hours], &[], &(start..=start), Some(mode)).next()?;
        Some((slot, fee_pkr))
    }))
}

pub async fn list_open_slots(
    context: &mut Context,
    doctor_id: Uuid,
    query: &OpenSlotsQuery,
) -> ApiResult<Vec<OpenSlot>> {
    let OpenSlotsQuery {
        from_date,
        to_date,
        mode,
    } = *query;
    if to_date < from_date {
        let detail = format!("toDate {to_date} is before fromDate {from_date}");
        return Err(ApiError::invalid_field("toDate", "invalid", detail));
    }
    let (window_start, window_end) = get_booking_window(context.now()).into_inner();
    let range = window_start.max(get_start_of_day(from_date))
        ..=window_end.min(get_start_of_day(to_date) + LAST_MINUTE_OF_DAY);
    let hours = repository::list_bookable_hours(context, &[doctor_id]).await?;
    let busy_intervals = repository::list_busy_intervals(context, &[doctor_id], &range).await?;
    Ok(iterate_open_slots(&hours, &busy_intervals, &range, mode).collect())
}

pub async fn list_next_open_slots(
    context: &mut Context,
    query: &NextOpenSlotsQuery,
) -> ApiResult<Vec<NextOpenSlot>> {
    let doctor_ids = parse_doctor_ids(&query.doctor_ids)?;
    let window = get_booking_window(context.now());
    let mut all_hours = repository::list_bookable_hours(context, &doctor_ids).await?;
    let mut all_busy_intervals =
        repository::list_busy_intervals(context, &doctor_ids, &window).await?;
    let next_slots = doctor_ids.into_iter().map(|doctor_id| {
        let hours: Vec<_> = all_hours
            .extract_if(.., |row| row.doctor_id == doctor_id)
            .collect();
        let busy_intervals: Vec<_> = all_busy_intervals
            .extract_if(.., |row| row.doctor_id == doctor_id)
            .collect();
        let slot = iterate_open_slots(&hours, &busy_intervals, &window, query.mode).next();
        NextOpenSlot { doctor_id, slot }
    });
    Ok(next_slots.collect())
}

/// Existing appointments are left alone.
pub async fn replace_weekly_hours(
    transaction: &mut Transaction<'_>,
    doctor_id: Uuid,
    rows: &[HoursRow],
) -> ApiResult<()> {
    doctors::lock_doctor(transaction, doctor_id).await?;
    repository::replace_hours(transaction, doctor_id, rows).await?;
    transaction.publish_change(Audience::User(doctor_id), RecordType::Schedule, doctor_id);
    Ok(())
}

fn parse_doctor_ids(text: &str) -> ApiResult<Vec<Uuid>> {
    let doctor_ids: Result<Vec<Uuid>, _> = text.split(',').map(str::parse).collect();
    doctor_ids
        .ok()
        .filter(|ids| ids.len() <= MAX_DOCTOR_IDS)
        .ok_or_else(|| {
            let detail = format!("doctorIds is not 1 to {MAX_DOCTOR_IDS} comma-separated UUIDs");
            ApiError::invalid_field("doctorIds", "invalid", detail)
        })
}
