//! The Nabz API. An entry point builds an [`AppState`] from a [`Config`], a MySQL pool and its
//! [`ports`], then calls the functions of [`server`].

mod access;
mod audit;
pub mod config;
pub mod database;
pub mod encryption;
mod error;
pub mod events;
pub mod http;
pub mod identity;
pub mod jobs;
mod module;
pub mod modules;
pub mod ports;
mod rate_limits;
mod record_type;
pub mod server;
pub mod sessions;
mod state;
mod text;
pub mod time;
mod validation;

pub use config::Config;
pub use error::{ApiError, ApiResult};
pub use module::Module;
pub use record_type::RecordType;
pub use state::AppState;
