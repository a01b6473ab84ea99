//! A patient's vitals, stored as numbers in the unit that was entered.

mod models;
mod repository;
mod routes;
mod service;
mod trend;
mod validation;

pub use models::{Vital, VitalDetails};
pub use repository::decrypt_vital;
pub use service::create_vital;

pub fn create_module() -> crate::Module {
    crate::Module::new(routes::create_router())
}
