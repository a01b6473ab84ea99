use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::validation::validate_year;

/// What the doctor writes, and the encrypted part of the row.
#[derive(Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct VisitNote {
    #[garde(length(chars, min = 1, max = 2000))]
    pub complaint: String,
    #[serde(default)]
    #[garde(length(chars, max = 2000))]
    pub diagnosis: String,
    #[serde(default)]
    #[garde(length(chars, max = 4000))]
    pub advice: String,
    #[garde(inner(custom(validate_year)))]
    pub follow_up_date: Option<NaiveDate>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VisitSummary {
    pub patient_name: String,
    pub start: DateTime<Utc>,
    /// Null until the doctor writes it.
    pub note: Option<VisitNote>,
}

pub struct AppointmentRow {
    pub id: Uuid,
    pub patient_id: Uuid,
    pub doctor_id: Uuid,
    pub start_at: DateTime<Utc>,
}
