//! The columns and indexes behind each sort order of the search.

use super::{
    enums::AppointmentMode,
    models::{DoctorSearchQuery, DoctorSort},
};

pub struct SortOrder {
    pub column: &'static str,
    pub index: &'static str,
    /// For a search within a specialty.
    pub specialty_index: &'static str,
    pub is_descending: bool,
}

pub fn get_sort_order(query: &DoctorSearchQuery) -> SortOrder {
    match query.sort.unwrap_or_default() {
        DoctorSort::Rating => SortOrder {
            column: "rating_rank",
            index: "doctor_profiles_rating",
            specialty_index: "doctor_profiles_specialty_rating",
            is_descending: true,
        },
        DoctorSort::Experience => SortOrder {
            column: "experience_years",
            index: "doctor_profiles_experience",
            specialty_index: "doctor_profiles_specialty_experience",
            is_descending: true,
        },
        DoctorSort::Fee => SortOrder {
            column: get_fee_column(query),
            index: match query.mode {
                Some(AppointmentMode::Home) => "doctor_profiles_home_visit_fee",
                _ => "doctor_profiles_fee",
            },
            specialty_index: "doctor_profiles_specialty_fee",
            is_descending: false,
        },
    }
}

pub fn get_fee_column(query: &DoctorSearchQuery) -> &'static str {
    match query.mode {
        Some(AppointmentMode::Home) => "home_visit_fee",
        _ => "fee",
    }
}
