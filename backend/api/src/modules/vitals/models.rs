use chrono::{DateTime, TimeDelta, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::validation::validate_year;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(rename_all = "lowercase")]
pub enum VitalType {
    Bp,
    Hr,
    Temp,
    Weight,
    Height,
    Glucose,
    Spo2,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
pub enum VitalUnit {
    #[serde(rename = "mmHg")]
    MillimetresOfMercury,
    #[serde(rename = "bpm")]
    BeatsPerMinute,
    #[serde(rename = "C")]
    Celsius,
    #[serde(rename = "F")]
    Fahrenheit,
    #[serde(rename = "kg")]
    Kilograms,
    #[serde(rename = "cm")]
    Centimetres,
    #[serde(rename = "in")]
    Inches,
    #[serde(rename = "mg/dL")]
    MilligramsPerDecilitre,
    #[serde(rename = "mmol/L")]
    MillimolesPerLitre,
    #[serde(rename = "%")]
    Percent,
}

/// What a client writes, and the encrypted part of the row.
#[derive(Clone, Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct VitalDetails {
    #[serde(rename = "type")]
    pub vital_type: VitalType,
    /// For blood pressure, the systolic value. Its limits depend on `unit`.
    pub value: f64,
    /// Required for blood pressure, and refused for any other type.
    pub diastolic: Option<f64>,
    pub unit: VitalUnit,
    /// Selects the usual range of a glucose reading.
    #[serde(default)]
    pub is_fasting: bool,
    #[garde(custom(validate_year))]
    pub taken_at: DateTime<Utc>,
}

impl VitalDetails {
    /// `value` in one unit per type, so that readings in different units compare.
    pub fn normalize_value(&self) -> f64 {
        match self.unit {
            VitalUnit::Fahrenheit => (self.value - 32.0) / 1.8,
            VitalUnit::Inches => self.value * 2.54,
            VitalUnit::MillimolesPerLitre => self.value * 18.0,
            _ => self.value,
        }
    }
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Vital {
    pub id: Uuid,
    pub patient_id: Uuid,
    #[serde(flatten)]
    pub details: VitalDetails,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuthoredVital {
    #[serde(flatten)]
    pub vital: Vital,
    pub author_id: Uuid,
}

#[derive(Serialize, ToSchema)]
pub struct LatestVitals {
    /// The newest reading of each type that has one.
    pub items: Vec<Vital>,
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
pub struct VitalFilter {
    #[serde(rename = "type")]
    #[param(inline)]
    pub vital_type: Option<VitalType>,
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum TrendPeriod {
    Week,
    Month,
    Year,
}

impl TrendPeriod {
    pub fn to_duration(self) -> TimeDelta {
        TimeDelta::days(match self {
            Self::Week => 7,
            Self::Month => 30,
            Self::Year => 365,
        })
    }
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
pub struct TrendQuery {
    #[serde(rename = "type")]
    #[param(inline)]
    pub vital_type: VitalType,
    #[param(inline)]
    pub period: TrendPeriod,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VitalTrend {
    pub from: DateTime<Utc>,
    pub to: DateTime<Utc>,
    /// At most 120 readings, oldest first.
    pub points: Vec<Vital>,
    /// `points` holds only the lowest and highest readings of each part of the period.
    pub is_downsampled: bool,
}
