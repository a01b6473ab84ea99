//! Views across a patient's records: the doctor's list, the profile and the access log.

mod access_log;
mod doctor_patients;
mod overview;
mod timeline;
mod timeline_models;
mod timeline_sources;

pub fn create_module() -> crate::Module {
    let router = access_log::create_router()
        .merge(doctor_patients::create_router())
        .merge(overview::create_router())
        .merge(timeline::create_router());
    crate::Module::new(router)
}
