//! A patient's report that a paid visit did not happen, and an admin's decision on it.

mod models;
mod repository;
mod routes;
mod service;

pub use routes::create_router;
