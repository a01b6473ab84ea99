//! The plans on offer. A plan is retired, never deleted, because purchases refer to it.

mod models;
mod repository;
mod routes;
mod service;

pub use models::PlanDetails;
pub use repository::get_plan;
pub use routes::create_router;
