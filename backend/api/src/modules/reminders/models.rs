use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::{
    modules::medications::{Medication, ScheduledDose},
    validation::validate_year,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ReminderKind {
    Appointment,
    Medication,
}

/// It names no drug or dose, because a closed app can hold a stale copy.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Reminder {
    /// The same on every request for as long as the reminder is unchanged.
    pub id: String,
    pub user_id: Uuid,
    pub kind: ReminderKind,
    /// The appointment, or the patient whose doses are due: doses at one time share a reminder.
    pub ref_id: Uuid,
    pub fire_at: DateTime<Utc>,
    /// The start of the appointment, or the time of the doses.
    pub due_at: DateTime<Utc>,
}

#[derive(Deserialize, IntoParams, Validate)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ReminderFilter {
    #[garde(skip)]
    #[param(inline)]
    pub kind: Option<ReminderKind>,
    /// Also lists the reminders that fired this recently and still apply.
    #[garde(range(max = 180))]
    #[param(maximum = 180, default = 0)]
    pub lookback_minutes: Option<u32>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum DoseStatus {
    Taken,
    Skipped,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Dose {
    pub medication_id: Uuid,
    /// Null until the patient records it.
    pub status: Option<DoseStatus>,
    /// For a recorded dose, the time and amount that applied when it was recorded.
    #[serde(flatten)]
    pub scheduled: ScheduledDose,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DoseLog {
    pub from_date: NaiveDate,
    /// Today.
    pub to_date: NaiveDate,
    /// Every medication that is not stopped or has one of `doses`. A scheduled one can start while
    /// the app is offline.
    pub medications: Vec<Medication>,
    /// In time order.
    pub doses: Vec<Dose>,
}

#[derive(Deserialize, IntoParams, Validate)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct DoseLogQuery {
    /// The number of days, ending with today.
    #[garde(range(min = 1, max = 31))]
    #[param(minimum = 1, maximum = 31, default = 1)]
    pub day_count: Option<u32>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct RecordDoseRequest {
    #[garde(skip)]
    pub medication_id: Uuid,
    /// The date for which the dose was scheduled.
    #[garde(custom(validate_year))]
    pub date: NaiveDate,
    #[garde(skip)]
    pub slot: u8,
    /// Null deletes the record.
    #[garde(skip)]
    pub status: Option<DoseStatus>,
}
