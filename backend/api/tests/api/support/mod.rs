//! The test application: the real router on a private database, with recording fakes. The files
//! named after a feature add that feature's fixtures to [`TestApp`].

mod app;
pub mod appointments;
mod database;
pub mod medications;
pub mod orders;
pub mod patients;
pub mod prescriptions;
pub mod professionals;
pub mod socket;
pub mod subscriptions;

pub use app::{PASSWORD, TestApp, parse_pakistan_time};

pub const PDF_CONTENT: &[u8] = b"%PDF-1.4 test document";
pub const PNG_CONTENT: &[u8] = b"\x89PNG\r\n\x1a\n test image";
