//! Issues, edits and deletes prescriptions. One transaction runs the safety checks, stores the
//! version and carries it to the patient's medications and the open order.

mod models;
mod publication;
mod renewal;
mod repository;
mod routes;
mod safety;
mod service;

pub fn create_module() -> crate::Module {
    crate::Module::new(routes::create_router())
}
