mod access_log;
mod doctor_patients;
mod profile;
