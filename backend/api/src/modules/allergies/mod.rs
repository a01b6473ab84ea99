//! A patient's allergies.

mod models;
mod repository;
mod routes;
mod service;

pub use models::{AllergyDetails, AllergySummary};
pub use service::{create_allergy, declare_no_known_allergies, get_allergy_summary};

pub fn create_module() -> crate::Module {
    crate::Module::new(routes::create_router())
}
