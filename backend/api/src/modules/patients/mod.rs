//! Patients and their demographics. One account manages its holder and their family members.

mod models;
mod repository;
mod routes;
mod service;

pub use models::{BloodGroup, Demographics, Patient, Sex};
pub use repository::{decrypt_demographics, get_patient};
pub use service::create_patient;

pub fn create_module() -> crate::Module {
    crate::Module::new(routes::create_router())
}
