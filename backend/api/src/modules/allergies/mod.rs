//! A patient's allergies.

mod models;
mod repository;
mod routes;
mod service;

pub use models::{Allergy, AllergyDetails, AllergySeverity};
pub use repository::list_allergies;
pub use service::create_allergy;

pub fn create_module() -> crate::Module {
    crate::Module::new(routes::create_router())
}
