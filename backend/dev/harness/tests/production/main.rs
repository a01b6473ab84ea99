//! The production binary with its real adapters.

mod instances;
mod jazzcash;
mod operation;
mod storage;
mod support;
