//! A child's measurements and milestones. The app plots them on the WHO curves.

mod models;
mod repository;
mod routes;
mod service;

pub fn create_module() -> crate::Module {
    crate::Module::new(routes::create_router())
}
