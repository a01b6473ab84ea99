//! Views across a patient's records: the doctor's list, the profile and the access log.

mod access_log;
mod doctor_patients;

pub fn create_module() -> crate::Module {
    crate::Module::new(access_log::create_router().merge(doctor_patients::create_router()))
}
