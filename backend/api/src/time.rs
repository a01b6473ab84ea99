//! Pakistan time (UTC+5), which defines schedules, "today" and medication dates.

use chrono::{DateTime, FixedOffset, NaiveDate, NaiveTime, Utc};

pub const PAKISTAN_OFFSET: FixedOffset = FixedOffset::east_opt(5 * 3600).unwrap();

pub fn to_pakistan_date(instant: DateTime<Utc>) -> NaiveDate {
    instant.with_timezone(&PAKISTAN_OFFSET).date_naive()
}

/// The instant at which clocks in Pakistan show `time` on `date`.
pub fn to_instant(date: NaiveDate, time: NaiveTime) -> DateTime<Utc> {
    (date.and_time(time) - PAKISTAN_OFFSET).and_utc()
}

pub fn get_start_of_day(date: NaiveDate) -> DateTime<Utc> {
    to_instant(date, NaiveTime::MIN)
}
