//! `.5` is misread as 5 and `5.0` as 50, so a dose has a leading zero and no trailing zero.

use serde::{Deserialize, Deserializer};

use crate::text::normalize_digits;

/// The Arabic decimal separator, and the full stop of an Urdu keyboard.
const DECIMAL_SEPARATORS: [char; 2] = ['\u{066B}', '\u{06D4}'];

pub fn deserialize_dose_text<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<String, D::Error> {
    String::deserialize(deserializer).map(|text| normalize_dose_text(&text))
}

fn normalize_dose_text(text: &str) -> String {
    let text = normalize_digits(text).replace(DECIMAL_SEPARATORS, ".");
    let words: Vec<String> = text.split_whitespace().map(normalize_word).collect();
    words.join(" ")
}

fn normalize_word(word: &str) -> String {
    if !word.contains('.') {
        return word.to_owned();
    }
    let is_numeric = |character: &char| character.is_ascii_digit() || *character == '.';
    let characters: Vec<char> = word.chars().collect();
    let mut normalized = String::new();
    for chunk in characters.chunk_by(|first, second| is_numeric(first) == is_numeric(second)) {
        let token = String::from_iter(chunk);
        // In `tab.5`, the full stop ends an abbreviation.
        let is_after_abbreviation =
            token.starts_with('.') && normalized.ends_with(char::is_alphabetic);
        match normalize_decimal(&token) {
            Some(decimal) if !is_after_abbreviation => normalized.push_str(&decimal),
            _ => normalized.push_str(&token),
        }
    }
    normalized
}

/// Returns `None` when `token` is not certainly a decimal number.
fn normalize_decimal(token: &str) -> Option<String> {
    let (whole, fraction) = token.split_once('.')?;
    let whole = if whole.is_empty() { "0" } else { whole };
    // `50.000 IU` can mean fifty thousand.
    let may_be_grouped = whole != "0" && fraction.len() == 3;
    if fraction.is_empty() || fraction.contains('.') || may_be_grouped {
        return None;
    }
    Some(match fraction.trim_end_matches('0') {
        "" => whole.to_owned(),
        digits => format!("{whole}.{digits}"),
    })
}
