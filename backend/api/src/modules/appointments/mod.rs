//! Appointments, from the hold to the end of the visit.
//!
//! A transaction locks the paying account, and then the doctor if it occupies an interval.

mod booking;
mod cancellation;
mod completion;
mod confirmation;
mod listing;
mod models;
mod occupancy;
mod queries;
mod reports;
mod repository;
mod rescheduling;
mod routes;
mod service;

use futures_util::FutureExt;

pub use cancellation::{cancel_future_appointments_of_user, cancel_with_refund};
pub use confirmation::{confirm_appointment, lock_free_interval, release_hold_of_failed_payment};
pub use listing::{AppointmentFilter, AppointmentScope, list_appointments};
pub use models::{
    Appointment, AppointmentDetails, AppointmentStatus, CancellationReason, Interval,
    NewAppointment,
};
pub use queries::get_appointment;
pub use repository::{count_open_home_requests, insert_appointment, set_hold};
pub use service::{
    build_transition_error, lock_own_appointment, publish_appointment_change, read_own_appointment,
    record_consent,
};

use crate::{
    Module,
    jobs::{EVERY_HOUR, EVERY_MINUTE},
};

pub fn create_module() -> Module {
    Module::new(routes::create_router().merge(reports::create_router()))
        .with_scheduled_task("expire_appointments", EVERY_MINUTE, |state| {
            cancellation::cancel_expired_appointments(state).boxed()
        })
        .with_scheduled_task("close_overdue_appointments", EVERY_HOUR, |state| {
            completion::close_overdue_appointments(state).boxed()
        })
}
