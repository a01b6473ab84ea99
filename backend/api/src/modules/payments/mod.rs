//! Payments and their refunds. What a payment buys is decided above, in `checkout`.
//!
//! Every transaction that changes a payment, an appointment or a subscription calls
//! [`lock_payer`] first, so the changes to one account's money run one at a time.

mod models;
mod refunds;
mod repository;
mod routes;
mod service;

use futures_util::FutureExt;

pub use models::{NewPayment, Payment, PaymentStatus, StoredCharge};
pub use refunds::start_refund;
pub use repository::{find_charge, get_payment, lock_payer, mark_checkout_opened};
pub use service::{
    PAYMENT_TIMEOUT, create_payment, expire_payment, mark_payment_failed, mark_payment_paid,
};

use crate::{Module, jobs::EVERY_MINUTE};

pub fn create_module() -> Module {
    Module::new(routes::create_router())
        .with_job::<refunds::RefundPayment>()
        .with_scheduled_task("expire_payments", EVERY_MINUTE, |state| {
            service::expire_overdue_payments(state).boxed()
        })
}
