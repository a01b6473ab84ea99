//! The development stand-ins, shared by the dev server and the integration tests.

pub mod accounts;
pub mod client;
mod environment;
pub mod fakes;
pub mod seed;
pub mod socket_client;

pub use environment::{DevServer, DevServerOptions, create_database};
