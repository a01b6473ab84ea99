//! Rate limits, per account and per IP address.

mod attempts;
mod limiters;

pub use attempts::{AttemptLimit, delete_expired_attempt_counters};
pub use limiters::RateLimiters;
