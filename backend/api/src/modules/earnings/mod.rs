//! A doctor's earnings: paid consultations, less the platform fee that each payment stores.

mod models;
mod repository;
mod routes;

pub fn create_module() -> crate::Module {
    crate::Module::new(routes::create_router())
}
