use chrono::NaiveDate;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{access::RecordIds, validation::validate_year};

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum MeasurementPosition {
    Lying,
    Standing,
}

/// What a client writes, and the encrypted part of the row. It has at least one measurement.
#[derive(Clone, Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct GrowthEntryDetails {
    #[garde(custom(validate_year))]
    pub date: NaiveDate,
    #[garde(range(min = 0.3, max = 300.0))]
    pub weight_kg: Option<f64>,
    #[garde(range(min = 20.0, max = 250.0))]
    pub height_cm: Option<f64>,
    #[garde(range(min = 15.0, max = 70.0))]
    pub head_cm: Option<f64>,
    /// How `heightCm` was measured. Null means the usual position for the child's age.
    #[garde(skip)]
    pub position: Option<MeasurementPosition>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GrowthEntry {
    #[serde(flatten)]
    pub ids: RecordIds,
    #[serde(flatten)]
    pub details: GrowthEntryDetails,
}

/// What a client writes, and the encrypted part of the row.
#[derive(Clone, Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct MilestoneDetails {
    /// The key of an item in the app's checklist.
    #[garde(length(chars, min = 1, max = 100))]
    pub name: String,
    /// Null when the date is unknown.
    #[garde(inner(custom(validate_year)))]
    pub achieved_at: Option<NaiveDate>,
}

/// A milestone that the child has reached.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Milestone {
    #[serde(flatten)]
    pub ids: RecordIds,
    #[serde(flatten)]
    pub details: MilestoneDetails,
}

/// Not paginated: the chart and the checklist need every row, and both counts are capped.
#[derive(Serialize, ToSchema)]
pub struct GrowthRecord {
    /// Oldest first.
    pub entries: Vec<GrowthEntry>,
    pub milestones: Vec<Milestone>,
}
