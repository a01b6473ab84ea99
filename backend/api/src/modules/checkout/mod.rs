//! The gateway's side of a payment: its checkout page, its callbacks and status inquiries, and
//! what their result does to an appointment or a subscription.

mod inquiry;
mod routes;
mod service;

pub fn create_module() -> crate::Module {
    crate::Module::new(routes::create_router()).with_job::<inquiry::InquireCharge>()
}
