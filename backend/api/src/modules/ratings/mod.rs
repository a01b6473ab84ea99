//! A patient rates a completed appointment once, from one to five stars.

mod models;
mod repository;
mod routes;
mod service;

pub fn create_module() -> crate::Module {
    crate::Module::new(routes::create_router())
}
