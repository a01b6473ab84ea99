//! Doctor at Home. A request is an appointment in home mode that occupies no time until the
//! doctor accepts it. It is then a hold, which is paid and cancelled like any other.

mod models;
mod routes;
mod service;

pub fn create_module() -> crate::Module {
    crate::Module::new(routes::create_router())
}
