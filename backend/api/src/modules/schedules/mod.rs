//! A doctor's weekly hours, and the open slots that follow from them. Slots are computed on each
//! request and never stored.

mod hours;
mod models;
mod repository;
mod routes;
mod service;
mod slots;

pub use repository::overlaps_blocked_date;
pub use service::lock_scheduled_slot;
pub use slots::{BOOKING_HORIZON, MAX_APPOINTMENT_DURATION, MIN_BOOKING_NOTICE};

pub fn create_module() -> crate::Module {
    crate::Module::new(routes::create_router())
}
