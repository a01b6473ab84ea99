use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    dose_text::deserialize_dose_text,
    schedule::{DoseSchedule, ReminderTimes},
};
use crate::validation::{deserialize_present_field, validate_year};

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DoseUnit {
    #[default]
    Tablet,
    Capsule,
    Ml,
    Drop,
    Puff,
    Unit,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum MealTiming {
    BeforeFood,
    WithFood,
    AfterFood,
    EmptyStomach,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum MedicationStatus {
    Ongoing,
    Scheduled,
    Stopped,
}

/// What a patient or a prescriber writes.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct MedicationDetails {
    /// A strength in the name is normalized like `dose`.
    #[serde(deserialize_with = "deserialize_dose_text")]
    #[garde(length(chars, min = 1, max = 100))]
    pub drug: String,
    /// Stored with a leading zero and without a trailing zero: `0.5 tablet`, `5 mg`.
    #[serde(deserialize_with = "deserialize_dose_text")]
    #[garde(length(chars, max = 100))]
    pub dose: String,
    /// Free text. Reminder times come only from `schedule`.
    #[garde(length(chars, max = 100))]
    pub frequency: String,
    #[garde(length(chars, max = 2000))]
    pub directions: String,
    #[garde(custom(validate_year))]
    pub start_date: NaiveDate,
    /// Inclusive.
    #[garde(inner(custom(validate_year), custom(validate_not_before(self.start_date))))]
    pub stop_date: Option<NaiveDate>,
    #[garde(dive)]
    pub schedule: Option<DoseSchedule>,
    #[serde(default)]
    #[garde(skip)]
    pub dose_unit: DoseUnit,
    #[garde(skip)]
    pub meal_timing: Option<MealTiming>,
}

impl MedicationDetails {
    /// The status that the dates alone give.
    pub fn get_status(&self, today: NaiveDate) -> MedicationStatus {
        if self.stop_date.is_some_and(|stop_date| stop_date < today) {
            MedicationStatus::Stopped
        } else if self.start_date > today {
            MedicationStatus::Scheduled
        } else {
            MedicationStatus::Ongoing
        }
    }
}

fn validate_not_before(start_date: NaiveDate) -> impl Fn(&NaiveDate, &()) -> garde::Result {
    move |stop_date, _| {
        if *stop_date >= start_date {
            return Ok(());
        }
        Err(garde::Error::new(format!(
            "stopDate {stop_date} is before startDate {start_date}"
        )))
    }
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Medication {
    pub id: Uuid,
    pub patient_id: Uuid,
    pub author_id: Uuid,
    pub prescription_id: Option<Uuid>,
    pub status: MedicationStatus,
    /// When the prescriber ended it.
    pub discontinued_at: Option<DateTime<Utc>>,
    /// When the patient recorded that they stopped taking it.
    pub patient_stopped_at: Option<DateTime<Utc>>,
    #[serde(skip)]
    pub schedule_changed_at: DateTime<Utc>,
    pub reminder_times: ReminderTimes,
    #[serde(flatten)]
    pub details: MedicationDetails,
}

impl Medication {
    /// When the prescriber or the patient ended the course, whichever came first.
    pub fn get_ended_at(&self) -> Option<DateTime<Utc>> {
        self.discontinued_at
            .into_iter()
            .chain(self.patient_stopped_at)
            .min()
    }

    pub(super) fn set_details(&mut self, details: MedicationDetails, now: DateTime<Utc>) {
        if details.schedule != self.details.schedule
            || details.start_date != self.details.start_date
        {
            self.schedule_changed_at = now;
        }
        self.details = details;
    }
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct MedicationFilter {
    #[garde(skip)]
    #[param(inline)]
    pub status: Option<MedicationStatus>,
}

/// An absent field keeps its value, and null clears an optional one. The result has the rules of
/// `MedicationDetails`.
#[derive(Clone, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct UpdateMedicationRequest {
    drug: Option<String>,
    dose: Option<String>,
    frequency: Option<String>,
    directions: Option<String>,
    start_date: Option<NaiveDate>,
    #[serde(default, deserialize_with = "deserialize_present_field")]
    stop_date: Option<Option<NaiveDate>>,
    #[serde(default, deserialize_with = "deserialize_present_field")]
    schedule: Option<Option<DoseSchedule>>,
    dose_unit: Option<DoseUnit>,
    #[serde(default, deserialize_with = "deserialize_present_field")]
    meal_timing: Option<Option<MealTiming>>,
}

impl UpdateMedicationRequest {
    pub fn merge_into(self, current: MedicationDetails) -> MedicationDetails {
        MedicationDetails {
            drug: self.drug.unwrap_or(current.drug),
            dose: self.dose.unwrap_or(current.dose),
            frequency: self.frequency.unwrap_or(current.frequency),
            directions: self.directions.unwrap_or(current.directions),
            start_date: self.start_date.unwrap_or(current.start_date),
            stop_date: self.stop_date.unwrap_or(current.stop_date),
            schedule: self.schedule.unwrap_or(current.schedule),
            dose_unit: self.dose_unit.unwrap_or(current.dose_unit),
            meal_timing: self.meal_timing.unwrap_or(current.meal_timing),
        }
    }
}
