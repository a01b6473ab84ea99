mod local_store;
mod patient_files;
mod uploads;
