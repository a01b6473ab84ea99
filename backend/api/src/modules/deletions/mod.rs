//! Data deletion: a user's request, the admin's queue, and the erasure of the account.

mod erasure;
mod mail;
mod models;
mod repository;
mod routes;
mod service;

pub fn create_module() -> crate::Module {
    crate::Module::new(routes::create_router())
}
