//! Sign-up, sign-in, sign-out and password reset.

mod models;
mod password_reset;
mod routes;
mod service;

use crate::{Module, jobs::SendMail};

pub fn create_module() -> Module {
    Module::new(routes::create_router())
        .with_job::<SendMail>()
        .with_job::<password_reset::SendResetCode>()
}
