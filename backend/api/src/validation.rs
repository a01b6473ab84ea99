//! Input rules that several modules share.

use chrono::Datelike;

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

/// Replaces Arabic-Indic and Urdu digits with ASCII digits.
pub fn normalize_digits(text: &str) -> String {
    text.chars()
        .map(|character| match character {
            // Both ranges start at a multiple of 16, so the low four bits are the digit's value.
            '\u{0660}'..='\u{0669}' | '\u{06F0}'..='\u{06F9}' => {
                char::from(b'0' + (character as u8 & 0x0F))
            }
            _ => character,
        })
        .collect()
}

/// A `LIKE` pattern that matches `text` literally, anywhere in a column.
pub fn build_contains_pattern(text: &str) -> String {
    let escaped = text
        .replace('\\', r"\\")
        .replace('%', r"\%")
        .replace('_', r"\_");
    format!("%{escaped}%")
}
