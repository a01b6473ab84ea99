//! The admin's platform metrics. They are read from daily rollups, so a report costs the same
//! however many rows the rollups summarize.

mod activity;
mod requests;
mod routes;

use futures_util::FutureExt;

pub use requests::flush_request_metrics;

use crate::{
    Module,
    jobs::{EVERY_HOUR, EVERY_MINUTE},
};

const MAX_DAY_COUNT: u32 = 90;

pub fn create_module() -> Module {
    Module::new(routes::create_router())
        .with_scheduled_task("flush_request_metrics", EVERY_MINUTE, |state| {
            flush_request_metrics(state).boxed()
        })
        .with_scheduled_task("rebuild_activity_metrics", EVERY_HOUR, |state| {
            activity::rebuild_activity_metrics(state).boxed()
        })
}
