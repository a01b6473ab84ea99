//! Notices to a user. A notification stores a kind and a target, and no clinical content.

mod models;
mod service;

pub use models::NotificationKind;
pub use service::create_notification;

pub fn create_module() -> crate::Module {
    crate::Module::default()
}
