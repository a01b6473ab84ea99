//! Pharmacies' profiles. A pharmacy's id is its pharmacist's user id.

mod models;
mod repository;
mod routes;

pub use models::{Pharmacy, VerifiedPharmacy};
pub use repository::{get_pharmacy, save_verified_pharmacy};

pub fn create_module() -> crate::Module {
    crate::Module::new(routes::create_router())
}
