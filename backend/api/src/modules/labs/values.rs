//! One line of a lab report, and its comparison with the report's own reference range.

use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::text::normalize_digits;

#[derive(Clone, Serialize, Deserialize, ToSchema, Validate)]
pub struct LabValue {
    #[garde(length(chars, min = 1, max = 100))]
    pub name: String,
    /// Text, because reports also print values such as `Negative` and `<0.01`.
    #[garde(length(chars, min = 1, max = 100))]
    pub value: String,
    #[serde(default)]
    #[garde(length(chars, max = 30))]
    pub unit: String,
    #[garde(inner(custom(validate_range)))]
    pub range: Option<LabRange>,
}

/// Both bounds are inclusive, and at least one is set.
#[derive(Clone, Copy, Serialize, Deserialize, ToSchema)]
pub struct LabRange {
    pub low: Option<f64>,
    pub high: Option<f64>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum LabFlag {
    Low,
    Normal,
    High,
}

#[derive(Serialize, ToSchema)]
pub struct FlaggedLabValue {
    #[serde(flatten)]
    pub value: LabValue,
    /// Null when the value cannot be compared with a range.
    pub flag: Option<LabFlag>,
}

impl From<LabValue> for FlaggedLabValue {
    fn from(value: LabValue) -> Self {
        Self {
            flag: value.calculate_flag(),
            value,
        }
    }
}

impl LabValue {
    pub fn calculate_flag(&self) -> Option<LabFlag> {
        let range = self.range?;
        let low = range.low.unwrap_or(f64::NEG_INFINITY);
        let high = range.high.unwrap_or(f64::INFINITY);
        if let Some(bound) = self.value.strip_prefix('<') {
            return (parse_number(bound)? <= low).then_some(LabFlag::Low);
        }
        if let Some(bound) = self.value.strip_prefix('>') {
            return (parse_number(bound)? >= high).then_some(LabFlag::High);
        }
        Some(match parse_number(&self.value)? {
            number if number < low => LabFlag::Low,
            number if number > high => LabFlag::High,
            _ => LabFlag::Normal,
        })
    }
}

fn parse_number(text: &str) -> Option<f64> {
    let number: f64 = normalize_digits(text.trim()).parse().ok()?;
    number.is_finite().then_some(number)
}

fn validate_range(range: &LabRange, _: &()) -> garde::Result {
    match (range.low, range.high) {
        (None, None) => Err(garde::Error::new("range has neither low nor high")),
        (Some(low), Some(high)) if low > high => Err(garde::Error::new("low is above high")),
        _ => Ok(()),
    }
}
