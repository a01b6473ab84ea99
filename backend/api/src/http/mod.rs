//! Extractors, pagination and middleware that every route shares.

mod client_ip;
mod extractors;
mod middleware;
mod openapi;
mod pagination;
mod request_stats;
mod session;

pub use client_ip::ClientIp;
pub use extractors::{Created, Json, Path, Query, parse_json_value};
pub use middleware::{SERVER_TIME_HEADER, apply_middleware};
pub use openapi::complete_openapi;
pub use pagination::{Page, PageQuery, TimeCursor};
pub use request_stats::{LATENCY_BUCKET_BOUNDS_MS, RequestCounts, RequestStats};
pub use session::{ADMIN, ANY_ROLE, DOCTOR, PATIENT, PHARMACIST, Session, UNVERIFIED};
