use crate::{ApiError, ApiResult, identity::Role, text::normalize_digits};

const DOCTOR_TITLES: [&str; 4] = ["dr.", "dr ", "doctor ", "ڈاکٹر "];

pub fn normalize_email(email: &str) -> String {
    email.trim().to_lowercase()
}

/// Converts any usual spelling of a Pakistani mobile number to E.164.
pub fn normalize_mobile_number(phone: &str) -> ApiResult<String> {
    use phonenumber::{Mode, Type, country::Id::PK, metadata::DATABASE};

    phonenumber::parse(Some(PK), normalize_digits(phone))
        .ok()
        .filter(|number| {
            number.country().id() == Some(PK) && number.number_type(&DATABASE) == Type::Mobile
        })
        .map(|number| number.format().mode(Mode::E164).to_string())
        .ok_or_else(|| {
            ApiError::invalid_field(
                "phone",
                "invalid_phone",
                "phone is not a Pakistani mobile number",
            )
        })
}

/// Collapses repeated spaces, and removes the title that a doctor typed before their name.
pub fn normalize_name(name: &str, role: Role) -> String {
    let title = DOCTOR_TITLES.into_iter().find(|title| {
        let has_title = name
            .get(..title.len())
            .is_some_and(|prefix| prefix.eq_ignore_ascii_case(title));
        role == Role::Doctor && has_title && name.len() > title.len()
    });
    let words: Vec<&str> = name[title.map_or(0, str::len)..]
        .split_whitespace()
        .collect();
    words.join(" ")
}
