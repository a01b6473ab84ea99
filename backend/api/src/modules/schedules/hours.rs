//! Converts weekly hours between the API's clock times and stored minutes, and validates them.

use chrono::{NaiveTime, Timelike};
use uuid::Uuid;

use super::models::WeeklyHours;
use crate::{ApiError, ApiResult, modules::doctors::AppointmentMode, text::normalize_digits};

const MINUTES_PER_DAY: u16 = 24 * 60;
const MINUTES_PER_WEEK: u16 = 7 * MINUTES_PER_DAY;

pub struct HoursRow {
    pub doctor_id: Uuid,
    pub weekday: u8,
    pub start_minute: u16,
    /// Exceeds [`MINUTES_PER_DAY`] for overnight hours.
    pub end_minute: u16,
    pub duration_min: u16,
    pub mode: AppointmentMode,
}

impl HoursRow {
    fn get_start_minute_of_week(&self) -> u16 {
        u16::from(self.weekday) * MINUTES_PER_DAY + self.start_minute
    }

    /// The week wraps, because Saturday's overnight hours end on Sunday.
    fn contains_start_of(&self, other: &Self) -> bool {
        let offset =
            other.get_start_minute_of_week() + MINUTES_PER_WEEK - self.get_start_minute_of_week();
        offset % MINUTES_PER_WEEK < self.end_minute - self.start_minute
    }

    /// Hours of different modes may overlap: the patient then chooses the mode.
    fn conflicts_with(&self, other: &Self) -> bool {
        self.mode == other.mode && (self.contains_start_of(other) || other.contains_start_of(self))
    }
}

impl From<HoursRow> for WeeklyHours {
    fn from(row: HoursRow) -> Self {
        Self {
            weekday: row.weekday,
            start_time: format_minute(row.start_minute),
            end_time: format_minute(row.end_minute),
            duration_min: row.duration_min,
            mode: row.mode,
        }
    }
}

pub fn parse_weekly_hours(doctor_id: Uuid, items: &[WeeklyHours]) -> ApiResult<Vec<HoursRow>> {
    let mut rows: Vec<HoursRow> = Vec::new();
    for (index, item) in items.iter().enumerate() {
        let build_error = |field: &str, code, detail: &str| {
            ApiError::invalid_field(format!("items[{index}].{field}"), code, detail)
        };
        if item.mode == AppointmentMode::Home {
            return Err(build_error("mode", "invalid", "mode home has no slots"));
        }
        let start_minute = parse_minute(&item.start_time)
            .filter(|minute| *minute < MINUTES_PER_DAY)
            .ok_or_else(|| build_error("startTime", "invalid", "startTime is not HH:mm"))?;
        let mut end_minute = parse_minute(&item.end_time)
            .ok_or_else(|| build_error("endTime", "invalid", "endTime is not HH:mm"))?;
        if end_minute <= start_minute {
            end_minute += MINUTES_PER_DAY;
        }
        if end_minute - start_minute < item.duration_min {
            let detail = "the period is shorter than durationMin";
            return Err(build_error("endTime", "hours_too_short", detail));
        }
        let row = HoursRow {
            doctor_id,
            weekday: item.weekday,
            start_minute,
            end_minute,
            duration_min: item.duration_min,
            mode: item.mode,
        };
        if let Some(other_index) = rows.iter().position(|other| row.conflicts_with(other)) {
            let detail = format!("the period overlaps items[{other_index}] of the same mode");
            return Err(build_error("startTime", "hours_overlap", &detail));
        }
        rows.push(row);
    }
    Ok(rows)
}

fn parse_minute(time: &str) -> Option<u16> {
    let time = normalize_digits(time);
    if time == "24:00" {
        return Some(MINUTES_PER_DAY);
    }
    let parsed = NaiveTime::parse_from_str(&time, "%H:%M").ok()?;
    u16::try_from(parsed.hour() * 60 + parsed.minute()).ok()
}

fn format_minute(minute: u16) -> String {
    format!("{:02}:{:02}", minute / 60 % 24, minute % 60)
}
