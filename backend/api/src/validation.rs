//! Input rules that several modules share.

use chrono::{Datelike, NaiveDate};
use serde::{Deserialize, Deserializer};

use crate::{ApiError, ApiResult};

const SUPPORTED_YEARS: std::ops::RangeInclusive<i32> = 1900..=2200;

/// A garde rule for every date and instant in a request: chrono parses years that MySQL cannot
/// store and that overflow date arithmetic.
pub fn validate_year(value: &impl Datelike, _: &()) -> garde::Result {
    let year = value.year();
    if SUPPORTED_YEARS.contains(&year) {
        Ok(())
    } else {
        Err(garde::Error::new(format!(
            "year {year} is outside {SUPPORTED_YEARS:?}"
        )))
    }
}

pub fn validate_not_after_today(field: &str, date: NaiveDate, today: NaiveDate) -> ApiResult<()> {
    if date > today {
        let detail = format!("{field} is after today");
        return Err(ApiError::invalid_field(field, "date_in_future", detail));
    }
    Ok(())
}

/// For an `Option<Option<T>>` field with `#[serde(default)]`: an absent field is `None`, and null
/// is `Some(None)`.
pub fn deserialize_present_field<'de, D: Deserializer<'de>, T: Deserialize<'de>>(
    deserializer: D,
) -> Result<Option<T>, D::Error> {
    T::deserialize(deserializer).map(Some)
}
