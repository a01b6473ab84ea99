//! Lab tests: a doctor's orders, and results from either side, with or without an order.

mod authorization;
mod models;
mod repository;
mod routes;
mod service;
mod values;

pub use models::{LabOrder, NewLabResult};
pub use repository::list_lab_orders;
pub use service::{create_lab_result, erase_patient_lab_entries};
pub use values::{LabFlag, LabValue};

pub fn create_module() -> crate::Module {
    crate::Module::new(routes::create_router())
}
