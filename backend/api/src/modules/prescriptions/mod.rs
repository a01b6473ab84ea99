//! Stores and reads prescriptions with their versions. The rules for writing are in `prescribing`.

mod erasure;
mod models;
mod repository;
mod routes;
mod service;
mod versions;

pub use erasure::erase_prescriber_address;
pub use models::{
    AllergyOverview, IssuedItem, Prescriber, Prescription, PrescriptionContent,
    PrescriptionDocument, PrescriptionHead, PrescriptionItem, SafetyOverride,
    count_remaining_fills,
};
pub use service::{get_allergy_overview, get_prescription, get_shared_prescription};
pub use versions::{
    append_version, decrypt_content, get_current_content, get_prescription_head,
    insert_prescription, lock_prescription, mark_prescription_deleted,
};

pub fn create_module() -> crate::Module {
    crate::Module::new(routes::create_router())
}
