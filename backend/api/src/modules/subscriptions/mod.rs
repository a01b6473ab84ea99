//! Plans, their purchase, and the subscriptions that purchases create. Nothing renews by itself.

mod models;
mod plans;
mod repository;
mod routes;
mod service;

use futures_util::FutureExt;

pub use repository::has_home_visit_subscription;
pub use service::{activate_subscription, cancel_subscriptions_of_user, expire_subscriptions};

use crate::{Module, jobs::EVERY_MINUTE};

pub fn create_module() -> Module {
    let router = routes::create_router().merge(plans::create_router());
    Module::new(router).with_scheduled_task("expire_subscriptions", EVERY_MINUTE, |state| {
        expire_subscriptions(state).boxed()
    })
}
