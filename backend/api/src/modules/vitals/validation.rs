//! Rejects impossible readings. A dangerous but possible reading is accepted.

use std::ops::RangeInclusive;

use chrono::{DateTime, TimeDelta, Utc};

use super::models::{VitalDetails, VitalType, VitalUnit};
use crate::{ApiError, ApiResult};

const DIASTOLIC_RANGE: RangeInclusive<f64> = 20.0..=200.0;
const CLOCK_SKEW_TOLERANCE: TimeDelta = TimeDelta::minutes(5);

pub fn validate_vital(details: &VitalDetails, now: DateTime<Utc>) -> ApiResult<()> {
    let (unit_type, range) = get_unit_rule(details.unit);
    if unit_type != details.vital_type {
        let detail = "unit does not measure this type";
        return Err(ApiError::invalid_field("unit", "invalid", detail));
    }
    validate_range("value", details.value, range)?;
    validate_diastolic(details)?;
    if details.taken_at > now + CLOCK_SKEW_TOLERANCE {
        let detail = "takenAt is after the current time";
        return Err(ApiError::invalid_field("takenAt", "date_in_future", detail));
    }
    Ok(())
}

fn get_unit_rule(unit: VitalUnit) -> (VitalType, RangeInclusive<f64>) {
    match unit {
        VitalUnit::MillimetresOfMercury => (VitalType::Bp, 40.0..=300.0),
        VitalUnit::BeatsPerMinute => (VitalType::Hr, 20.0..=300.0),
        VitalUnit::Celsius => (VitalType::Temp, 25.0..=45.0),
        VitalUnit::Fahrenheit => (VitalType::Temp, 77.0..=113.0),
        VitalUnit::Kilograms => (VitalType::Weight, 0.3..=500.0),
        VitalUnit::Centimetres => (VitalType::Height, 20.0..=275.0),
        VitalUnit::Inches => (VitalType::Height, 8.0..=108.0),
        VitalUnit::MilligramsPerDecilitre => (VitalType::Glucose, 10.0..=1500.0),
        VitalUnit::MillimolesPerLitre => (VitalType::Glucose, 0.6..=83.0),
        VitalUnit::Percent => (VitalType::Spo2, 30.0..=100.0),
    }
}

fn validate_diastolic(details: &VitalDetails) -> ApiResult<()> {
    let (code, detail) = match (details.vital_type, details.diastolic) {
        (VitalType::Bp, Some(diastolic)) if diastolic < details.value => {
            return validate_range("diastolic", diastolic, DIASTOLIC_RANGE);
        }
        (VitalType::Bp, Some(_)) => ("diastolic_not_lower", "diastolic is not below value"),
        (VitalType::Bp, None) => ("required", "type bp requires diastolic"),
        (_, Some(_)) => ("invalid", "only type bp has diastolic"),
        (_, None) => return Ok(()),
    };
    Err(ApiError::invalid_field("diastolic", code, detail))
}

fn validate_range(field: &str, value: f64, range: RangeInclusive<f64>) -> ApiResult<()> {
    if range.contains(&value) {
        return Ok(());
    }
    let detail = format!("{field} is outside {range:?}");
    Err(ApiError::invalid_field(field, "vital_out_of_range", detail))
}
