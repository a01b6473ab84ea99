use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{modules::patients::Sex, validation::validate_year};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ClaimCode {
    /// Returned once: the server stores only its hash.
    pub code: String,
    pub expires_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct ClaimRequest {
    #[garde(length(chars, min = 1, max = 40))]
    pub code: String,
    /// The patient's birth date, as the doctor recorded it.
    #[garde(custom(validate_year))]
    pub dob: NaiveDate,
    /// One of the account's patients. Without it the record becomes a new profile.
    #[garde(skip)]
    pub merge_into_patient_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ClaimPreview {
    pub name: String,
    pub dob: NaiveDate,
    pub sex: Sex,
    pub doctor_name: String,
}
