//! Doctors' public profiles, and the search over them.

mod enums;
mod models;
mod name_filter;
mod repository;
mod routes;
mod search;
mod search_terms;
mod search_text;
mod service;
mod sort_order;

pub use enums::{AppointmentMode, City, Specialty};
pub use repository::{add_rating, lock_bookable_doctor, lock_doctor};
pub use search_terms::list_search_terms;
pub use service::save_verified_doctor;

pub fn create_module() -> crate::Module {
    crate::Module::new(routes::create_router())
}
