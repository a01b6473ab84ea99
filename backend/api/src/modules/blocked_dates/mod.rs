//! Days on which a doctor takes no appointments. Blocking a booked day cancels and refunds its
//! appointments, so this module sits above `appointments`, while `schedules` only reads its table.

mod models;
mod repository;
mod routes;
mod service;

pub fn create_module() -> crate::Module {
    crate::Module::new(routes::create_router())
}
