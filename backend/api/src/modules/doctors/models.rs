use std::collections::BTreeSet;

use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::enums::{AppointmentMode, City, DoctorGender, Specialty, SpokenLanguage};

const MIN_FEE_PKR: u32 = 100;
const MAX_FEE_PKR: u32 = 100_000;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DoctorSummary {
    /// The doctor's user id.
    pub id: Uuid,
    pub name: String,
    pub specialty: Specialty,
    /// Whole rupees. Null only in a doctor's own profile, until they complete it.
    pub fee: Option<u32>,
    pub home_visit_fee: Option<u32>,
    pub modes: Vec<AppointmentMode>,
    pub city: Option<City>,
    pub experience_years: u32,
    /// The average to one decimal. Null until the first rating.
    pub rating: Option<f64>,
    pub rating_count: u32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DoctorProfile {
    #[serde(flatten)]
    pub summary: DoctorSummary,
    pub licence_no: String,
    pub gender: Option<DoctorGender>,
    pub clinic_address: Option<String>,
    pub languages: Vec<SpokenLanguage>,
    pub biography: String,
}

pub struct BookableDoctor {
    pub fee: u32,
    pub home_visit_fee: Option<u32>,
    pub modes: Vec<AppointmentMode>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct UpdateDoctorProfileRequest {
    #[garde(range(min = MIN_FEE_PKR, max = MAX_FEE_PKR))]
    pub fee: u32,
    /// Required when `modes` has `home`.
    #[garde(range(min = MIN_FEE_PKR, max = MAX_FEE_PKR))]
    pub home_visit_fee: Option<u32>,
    #[garde(length(min = 1, max = 3))]
    pub modes: Vec<AppointmentMode>,
    #[garde(skip)]
    pub gender: DoctorGender,
    #[garde(skip)]
    pub city: City,
    /// Required when `modes` has `clinic`.
    #[garde(length(chars, min = 5, max = 300))]
    pub clinic_address: Option<String>,
    #[garde(length(min = 1))]
    pub languages: BTreeSet<SpokenLanguage>,
    #[garde(range(max = 70))]
    pub experience_years: u32,
    #[garde(length(chars, max = 1000))]
    #[serde(default)]
    pub biography: String,
}

#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DoctorSort {
    #[default]
    Rating,
    Fee,
    Experience,
}

#[derive(Deserialize, IntoParams, Validate)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
pub struct DoctorSearchQuery {
    /// A name, specialty or city, in English or Urdu.
    #[garde(length(chars, max = 100))]
    pub query: Option<String>,
    pub specialty: Option<Specialty>,
    /// With `home`, `maxFee` and the `fee` sort apply to the home visit fee.
    pub mode: Option<AppointmentMode>,
    pub city: Option<City>,
    pub gender: Option<DoctorGender>,
    pub max_fee: Option<u32>,
    #[param(inline)]
    pub sort: Option<DoctorSort>,
    /// Adds `totalCount` to the first page. Counting stops at 100. A search by name has one only
    /// when its matches fit the page.
    pub include_total_count: Option<bool>,
}

pub fn list_offered_modes(
    offers_virtual: bool,
    offers_clinic: bool,
    offers_home: bool,
) -> Vec<AppointmentMode> {
    [
        offers_virtual.then_some(AppointmentMode::Virtual),
        offers_clinic.then_some(AppointmentMode::Clinic),
        offers_home.then_some(AppointmentMode::Home),
    ]
    .into_iter()
    .flatten()
    .collect()
}

pub fn calculate_average_rating(rating_sum: u32, rating_count: u32) -> Option<f64> {
    (rating_count > 0)
        .then(|| (10.0 * f64::from(rating_sum) / f64::from(rating_count)).round() / 10.0)
}
