use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::{modules::doctors::AppointmentMode, validation::validate_year};

/// A period of one weekday, in Pakistan time, that is divided into slots.
#[derive(Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct WeeklyHours {
    /// 0 is Sunday.
    #[garde(range(max = 6))]
    pub weekday: u8,
    /// `HH:mm`.
    #[garde(length(chars, max = 5))]
    pub start_time: String,
    /// `HH:mm` or `24:00`. A time that is not after `startTime` is on the next day.
    #[garde(length(chars, max = 5))]
    pub end_time: String,
    #[garde(range(min = 10, max = 120))]
    pub duration_min: u16,
    /// `virtual` or `clinic`: a home visit is agreed by request.
    #[garde(skip)]
    pub mode: AppointmentMode,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct ReplaceWeeklyHoursRequest {
    #[garde(length(max = 56), dive)]
    pub items: Vec<WeeklyHours>,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OpenSlot {
    pub start: DateTime<Utc>,
    pub duration_min: u16,
    pub mode: AppointmentMode,
}

impl OpenSlot {
    pub fn end(&self) -> DateTime<Utc> {
        self.start + TimeDelta::minutes(self.duration_min.into())
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NextOpenSlot {
    pub doctor_id: Uuid,
    /// Null when the doctor has no open slot in the booking window.
    pub slot: Option<OpenSlot>,
}

/// An appointment, an unexpired hold or a blocked date.
#[derive(sqlx::FromRow)]
pub struct BusyInterval {
    pub doctor_id: Uuid,
    pub start_at: DateTime<Utc>,
    pub end_at: DateTime<Utc>,
}

#[derive(Deserialize, IntoParams, Validate)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct OpenSlotsQuery {
    #[garde(custom(validate_year))]
    pub from_date: NaiveDate,
    /// Inclusive.
    #[garde(custom(validate_year))]
    pub to_date: NaiveDate,
    #[garde(skip)]
    pub mode: Option<AppointmentMode>,
}

#[derive(Deserialize, IntoParams, Validate)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
pub struct NextOpenSlotsQuery {
    /// At most 20 ids, separated by commas.
    pub doctor_ids: String,
    pub mode: Option<AppointmentMode>,
}
