//! Patients and their demographics. One account manages its holder and their family members.

mod models;
mod removal;
mod repository;
mod routes;
mod service;

pub use models::{BloodGroup, Demographics, MAX_NAME_LENGTH, Patient, PatientSummary, Sex};
pub use repository::{
    decrypt_demographics, delete_patient_row, get_patient, list_record_tables, lock_patient,
    update_patient,
};
pub use service::{anonymize_patient, assign_to_account, create_patient, notify_owner};

pub fn create_module() -> crate::Module {
    crate::Module::new(routes::create_router())
}
