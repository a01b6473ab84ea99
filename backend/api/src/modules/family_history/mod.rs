//! Conditions in a patient's family.

mod models;
mod repository;
mod routes;
mod service;

pub use models::FamilyHistoryDetails;
pub use service::create_family_history;

pub fn create_module() -> crate::Module {
    crate::Module::new(routes::create_router())
}
