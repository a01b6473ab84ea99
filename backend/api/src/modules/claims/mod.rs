//! Claim codes, which link a patient that a doctor created to an account.

mod code;
mod merge;
mod models;
mod repository;
mod routes;
mod service;

pub fn create_module() -> crate::Module {
    crate::Module::new(routes::create_router())
}
