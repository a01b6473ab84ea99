//! The clinical feed: Markdown posts that admins write for professionals.

mod models;
mod notification_job;
mod repository;
mod routes;
mod service;

pub fn create_module() -> crate::Module {
    crate::Module::new(routes::create_router())
        .with_job::<notification_job::SendFeedNotifications>()
}
