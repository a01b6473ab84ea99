//! Encrypted uploads. A file is uploaded first and then attached to a parent record, which
//! decides who may download it.

mod authorization;
mod models;
mod patient_routes;
mod patient_service;
mod repository;
mod routes;
mod service;

use futures_util::FutureExt;

pub use models::{File, FileParent};
pub use patient_service::{delete_files_of_patient, detach_file};
pub use repository::list_files_of_parent;
pub use service::{CONTENT_NAMESPACE, attach_file, delete_file};

use crate::{Module, jobs::EVERY_HOUR};

pub fn create_module() -> Module {
    Module::new(routes::create_router().merge(patient_routes::create_router()))
        .with_job::<service::DeleteFileContent>()
        .with_scheduled_task("delete_unattached_files", EVERY_HOUR, |state| {
            service::delete_unattached_files(state).boxed()
        })
}
