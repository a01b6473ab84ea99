//! Administration: the user directory, suspension, admin accounts, the audit log and the work
//! that needs an admin's attention.

mod admins;
mod attention;
mod audit_log;
mod directory;
mod failing_jobs;
mod suspensions;

pub use admins::{NewAdminRequest, create_first_admin, ensure_not_last_admin};

pub fn create_module() -> crate::Module {
    let router = admins::create_router()
        .merge(attention::create_router())
        .merge(audit_log::create_router())
        .merge(directory::create_router())
        .merge(failing_jobs::create_router())
        .merge(suspensions::create_router());
    crate::Module::new(router)
}
