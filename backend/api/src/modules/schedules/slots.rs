//! Slot arithmetic, without I/O.

use std::ops::RangeInclusive;

use chrono::{DateTime, Datelike, NaiveDate, TimeDelta, Utc};

use super::{
    hours::HoursRow,
    models::{BusyInterval, OpenSlot},
};
use crate::{
    modules::doctors::AppointmentMode,
    time::{get_start_of_day, to_pakistan_date},
};

pub const BOOKING_HORIZON: TimeDelta = TimeDelta::days(30);
pub const MIN_BOOKING_NOTICE: TimeDelta = TimeDelta::minutes(15);
/// Bounds the index range that is searched for an appointment which is already under way.
pub const MAX_APPOINTMENT_DURATION: TimeDelta = TimeDelta::hours(4);

/// The instants at which a slot may start.
pub type StartRange = RangeInclusive<DateTime<Utc>>;

pub fn get_booking_window(now: DateTime<Utc>) -> StartRange {
    now + MIN_BOOKING_NOTICE..=now + BOOKING_HORIZON
}

/// The slots that start in `range` and overlap nothing in `busy`, in order of their start. Days
/// are computed lazily.
pub fn iterate_open_slots<'a>(
    hours: &'a [HoursRow],
    busy: &'a [BusyInterval],
    range: &'a StartRange,
    mode: Option<AppointmentMode>,
) -> impl Iterator<Item = OpenSlot> + 'a {
    to_pakistan_date(*range.start())
        .iter_days()
        .take_while(|date| *date <= to_pakistan_date(*range.end()))
        .flat_map(|date| list_slots_on_date(hours, date))
        .filter(move |slot| {
            range.contains(&slot.start) && mode.is_none_or(|mode| slot.mode == mode)
        })
        .filter(|slot| {
            let end = slot.end();
            !busy
                .iter()
                .any(|interval| interval.start_at < end && slot.start < interval.end_at)
        })
}

/// Includes the slots after midnight of the previous day's overnight hours.
fn list_slots_on_date(hours: &[HoursRow], date: NaiveDate) -> Vec<OpenSlot> {
    let mut slots: Vec<OpenSlot> = [date - TimeDelta::days(1), date]
        .into_iter()
        .flat_map(|opening_date| {
            let weekday = opening_date.weekday().num_days_from_sunday();
            hours
                .iter()
                .filter(move |row| u32::from(row.weekday) == weekday)
                .flat_map(move |row| divide_into_slots(row, opening_date))
        })
        .filter(|slot| to_pakistan_date(slot.start) == date)
        .collect();
    slots.sort_by_key(|slot| (slot.start, slot.mode as u8));
    slots
}

fn divide_into_slots(row: &HoursRow, date: NaiveDate) -> impl Iterator<Item = OpenSlot> {
    let midnight = get_start_of_day(date);
    (row.start_minute..=row.end_minute - row.duration_min)
        .step_by(row.duration_min.into())
        .map(move |minute| OpenSlot {
            start: midnight + TimeDelta::minutes(minute.into()),
            duration_min: row.duration_min,
            mode: row.mode,
        })
}
