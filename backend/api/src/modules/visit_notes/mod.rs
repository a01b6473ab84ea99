//! The doctor's note on an appointment, which the patient reads as the visit's summary.

mod models;
mod repository;
mod routes;
mod service;

pub use models::VisitNote;
pub use repository::decrypt_visit_note;

pub fn create_module() -> crate::Module {
    crate::Module::new(routes::create_router())
}
