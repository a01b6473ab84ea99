//! Runs `nabz-server` as an operator would, as separate processes on loopback ports. The binary
//! is `NABZ_SERVER_BINARY`, or this workspace's debug build.

pub mod accounts;
pub mod deployment;
pub mod jazzcash_mock;
pub mod process;
pub mod services;
pub mod smtp_mock;
