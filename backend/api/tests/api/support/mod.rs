//! The test application: the real router on a private database, with recording fakes. The files
//! named after a feature add that feature's fixtures to [`TestApp`].

mod app;
pub mod appointments;
mod database;
mod files;
pub mod json;
pub mod medications;
pub mod orders;
pub mod patients;
pub mod prescriptions;
pub mod professionals;
pub mod socket;
pub mod subscriptions;

pub use app::{PASSWORD, TestApp, parse_pakistan_time};
pub use files::{PDF_CONTENT, PNG_CONTENT, upload_pdf};
