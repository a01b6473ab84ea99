//! A professional submits their licence, and an admin approves or rejects it.

mod models;
mod repository;
mod routes;
mod service;

pub fn create_module() -> crate::Module {
    crate::Module::new(routes::create_router())
}
