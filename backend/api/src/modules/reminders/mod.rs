//! Reminders, derived on request from appointments and medications, and the record of doses.

mod doses;
mod models;
mod repository;
mod routes;
mod upcoming;

pub fn create_module() -> crate::Module {
    crate::Module::new(routes::create_router())
}
