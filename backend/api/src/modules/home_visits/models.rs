use chrono::{DateTime, Utc};
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::validation::validate_year;

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct CreateHomeVisitRequest {
    #[garde(skip)]
    pub patient_id: Uuid,
    #[garde(skip)]
    pub doctor_id: Uuid,
    #[garde(length(chars, min = 1, max = 300))]
    pub address: String,
    #[garde(length(chars, min = 1, max = 500))]
    pub reason: String,
    #[garde(custom(validate_year))]
    pub window_start: DateTime<Utc>,
    #[garde(custom(validate_year))]
    pub window_end: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct AcceptHomeVisitRequest {
    /// Inside the preferred window.
    #[garde(custom(validate_year))]
    pub start: DateTime<Utc>,
    #[garde(range(min = 15, max = 240))]
    pub duration_min: u32,
}
