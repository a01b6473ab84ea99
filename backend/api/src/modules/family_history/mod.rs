//! Conditions in a patient's family.

mod models;
mod repository;
mod routes;

pub use models::FamilyHistoryDetails;
pub use repository::FAMILY_HISTORY;

pub fn create_module() -> crate::Module {
    crate::Module::new(routes::create_router())
}
