//! Expands a schedule into doses. Quantities, reminders and the dose record all derive from it.

use chrono::{DateTime, Datelike, NaiveDate, NaiveTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    models::MedicationDetails,
    schedule::{DayPeriod, DoseAmounts, DoseSchedule, ReminderTimes},
};
use crate::time::{get_start_of_day, to_instant};

/// Hourly slots count from the morning time, so a dose keeps its slot when that time moves. Up to
/// 24 earlier doses fit above the periods' slots.
const MORNING_HOURLY_SLOT: i64 = 28;
const MINUTES_PER_DAY: i64 = 24 * 60;
/// A longer course is dispensed in parts, so its quantity is typed.
const MAX_CALCULATED_COURSE_DAYS: i64 = 366;

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ScheduledDose {
    pub date: NaiveDate,
    /// Identifies the dose within its date: 0 to 3 are the periods, and hourly doses follow.
    pub slot: u8,
    pub scheduled_at: DateTime<Utc>,
    pub amount: f64,
}

/// The doses on `date`. A date outside the course has none.
pub fn list_scheduled_doses(
    details: &MedicationDetails,
    times: &ReminderTimes,
    date: NaiveDate,
) -> Vec<ScheduledDose> {
    if date < details.start_date || details.stop_date.is_some_and(|stop_date| date > stop_date) {
        return Vec::new();
    }
    let day_index = (date - details.start_date).num_days();
    match &details.schedule {
        Some(DoseSchedule::Daily { amounts }) => list_period_doses(amounts, times, date),
        Some(DoseSchedule::Weekdays { weekdays, amounts })
            if weekdays.contains(&date.weekday().num_days_from_sunday()) =>
        {
            list_period_doses(amounts, times, date)
        }
        Some(DoseSchedule::EveryNDays {
            interval_days,
            amounts,
        }) if day_index % i64::from(*interval_days) == 0 => list_period_doses(amounts, times, date),
        Some(DoseSchedule::EveryNHours {
            interval_hours,
            amount,
        }) => {
            let morning_time = times.get_time(DayPeriod::Morning);
            list_hourly_doses(
                details.start_date,
                morning_time,
                *interval_hours,
                *amount,
                date,
            )
        }
        _ => Vec::new(),
    }
}

fn list_period_doses(
    amounts: &DoseAmounts,
    times: &ReminderTimes,
    date: NaiveDate,
) -> Vec<ScheduledDose> {
    amounts
        .list_nonzero()
        .map(|(period, amount)| ScheduledDose {
            date,
            slot: period as u8,
            scheduled_at: times.get_instant(period, date),
            amount,
        })
        .collect()
}

fn list_hourly_doses(
    start_date: NaiveDate,
    morning_time: NaiveTime,
    interval_hours: u32,
    amount: f64,
    date: NaiveDate,
) -> Vec<ScheduledDose> {
    let midnight = get_start_of_day(date);
    let interval_minutes = i64::from(interval_hours) * 60;
    let morning_minute = (to_instant(date, morning_time) - midnight).num_minutes();
    let first_minute = (to_instant(start_date, morning_time) - midnight)
        .num_minutes()
        .rem_euclid(interval_minutes);
    (first_minute..MINUTES_PER_DAY)
        .step_by(interval_minutes as usize)
        .map(|minute| ScheduledDose {
            date,
            slot: (MORNING_HOURLY_SLOT + (minute - morning_minute).div_euclid(interval_minutes))
                as u8,
            scheduled_at: midnight + TimeDelta::minutes(minute),
            amount,
        })
        .collect()
}

impl MedicationDetails {
    /// The whole units that the course uses. `None` when the prescriber must type the quantity:
    /// the course is open-ended, longer than a year, as needed or unscheduled.
    pub fn calculate_quantity(&self) -> Option<u32> {
        let day_count = (self.stop_date? - self.start_date).num_days() + 1;
        if !(1..=MAX_CALCULATED_COURSE_DAYS).contains(&day_count) {
            return None;
        }
        let times = ReminderTimes::default();
        // Integer hundredths, because thirty floating-point doses of 0.1 add up to more than 3.
        let hundredths: u32 = self
            .start_date
            .iter_days()
            .take(day_count as usize)
            .flat_map(|date| list_scheduled_doses(self, &times, date))
            .map(|dose| (dose.amount * 100.0).round() as u32)
            .sum();
        (hundredths > 0).then(|| hundredths.div_ceil(100))
    }
}
