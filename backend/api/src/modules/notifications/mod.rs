//! Notices to a user. A notification stores a kind and a target, and no clinical content.

mod jobs;
mod models;
mod repository;
mod routes;
mod service;
mod texts;

pub use repository::delete_user_notifications;
pub use service::{
    create_notification, delete_all_target_notifications, delete_target_notifications,
    notify_admins,
};

pub use crate::ports::NotificationKind;

pub fn create_module() -> crate::Module {
    crate::Module::new(routes::create_router())
        .with_job::<jobs::SendPush>()
        .with_job::<jobs::SendFallbackMail>()
}
