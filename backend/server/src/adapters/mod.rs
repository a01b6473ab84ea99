//! The production implementations of the API's ports.

pub mod jazzcash;
pub mod redis;
pub mod s3;
pub mod smtp;
