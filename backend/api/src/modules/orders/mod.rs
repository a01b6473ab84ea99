//! A prescription shared with a pharmacy, from its receipt to the handover.

mod authorization;
mod detail;
mod fulfilment;
mod listing;
mod models;
mod propagation;
mod repository;
mod routes;
mod sharing;
mod status;

pub use propagation::{
    apply_prescription_change, apply_prescription_deletion, erase_order_contact_details,
    reject_open_orders_of_user,
};
pub use status::{OrderStatus, OrderType};

pub fn create_module() -> crate::Module {
    crate::Module::new(routes::create_router())
}
