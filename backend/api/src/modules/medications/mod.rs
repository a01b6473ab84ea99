//! A patient's medications, entered directly or written by a prescription, and their schedules.

mod dose_text;
mod models;
mod prescribed;
mod repository;
mod routes;
mod schedule;
mod service;
mod timetable;

pub use models::{Medication, MedicationDetails, MedicationStatus};
pub use prescribed::{copy_reminder_times, discontinue_medication, replace_prescribed_medications};
pub use repository::{
    decrypt_medication_details, get_medication, list_account_medications, list_medications_since,
    lock_medication,
};
pub use service::{create_medication, list_current_medications};
pub use timetable::{ScheduledDose, list_scheduled_doses};

pub fn create_module() -> crate::Module {
    crate::Module::new(routes::create_router())
}
