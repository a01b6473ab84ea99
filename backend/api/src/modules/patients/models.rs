use chrono::{Datelike, NaiveDate};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::validation::{deserialize_present_field, validate_year};

pub const MAX_NAME_LENGTH: usize = 100;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Sex {
    Female,
    Male,
    Other,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
pub enum BloodGroup {
    #[serde(rename = "A+")]
    APositive,
    #[serde(rename = "A-")]
    ANegative,
    #[serde(rename = "B+")]
    BPositive,
    #[serde(rename = "B-")]
    BNegative,
    #[serde(rename = "AB+")]
    AbPositive,
    #[serde(rename = "AB-")]
    AbNegative,
    #[serde(rename = "O+")]
    OPositive,
    #[serde(rename = "O-")]
    ONegative,
}

/// The encrypted part of a patient row.
#[derive(Clone, Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct Demographics {
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    pub name: String,
    #[garde(custom(validate_year))]
    pub dob: NaiveDate,
    #[garde(skip)]
    pub sex: Sex,
    #[garde(skip)]
    pub blood_group: Option<BloodGroup>,
}

impl Demographics {
    /// With the age on `date`.
    pub fn into_summary(self, date: NaiveDate) -> PatientSummary {
        let Self { name, dob, sex, .. } = self;
        let get_month_index = |date: NaiveDate| date.year() * 12 + date.month0() as i32;
        let month_count = get_month_index(date) - get_month_index(dob);
        let age_months = (month_count - i32::from(date.day() < dob.day())).max(0);
        PatientSummary {
            name,
            age_months,
            sex,
        }
    }
}

/// What an appointment or a prescription shows to someone who may not open the patient's record.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PatientSummary {
    pub name: String,
    /// Completed months.
    pub age_months: i32,
    pub sex: Sex,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Patient {
    pub id: Uuid,
    pub owner_user_id: Option<Uuid>,
    pub created_by_doctor_id: Option<Uuid>,
    pub is_account_holder: bool,
    #[serde(flatten)]
    pub demographics: Demographics,
}

impl Patient {
    /// The owning account manages a patient. Until there is one, the creating doctor does.
    pub fn is_managed_by(&self, user_id: Uuid) -> bool {
        self.owner_user_id.or(self.created_by_doctor_id) == Some(user_id)
    }
}

/// An absent field keeps its value, and a null `bloodGroup` clears it.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct UpdatePatientRequest {
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    name: Option<String>,
    #[garde(inner(custom(validate_year)))]
    dob: Option<NaiveDate>,
    #[garde(skip)]
    sex: Option<Sex>,
    #[serde(default, deserialize_with = "deserialize_present_field")]
    #[schema(value_type = Option<BloodGroup>)]
    #[garde(skip)]
    blood_group: Option<Option<BloodGroup>>,
}

impl UpdatePatientRequest {
    pub fn apply_to(&self, current: Demographics) -> Demographics {
        Demographics {
            name: self.name.clone().unwrap_or(current.name),
            dob: self.dob.unwrap_or(current.dob),
            sex: self.sex.unwrap_or(current.sex),
            blood_group: self.blood_group.unwrap_or(current.blood_group),
        }
    }
}
