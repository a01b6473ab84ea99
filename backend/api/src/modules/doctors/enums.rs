use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum AppointmentMode {
    Virtual,
    Clinic,
    Home,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum Specialty {
    GeneralPractice,
    Cardiology,
    Paediatrics,
    Gynaecology,
    Dermatology,
    Endocrinology,
    Psychiatry,
    Orthopaedics,
    Ent,
    Gastroenterology,
    Neurology,
    Pulmonology,
    Ophthalmology,
    Urology,
    Nephrology,
    Dentistry,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum City {
    Karachi,
    Lahore,
    Islamabad,
    Rawalpindi,
    Faisalabad,
    Multan,
    Peshawar,
    Quetta,
    Hyderabad,
    Gujranwala,
    Sialkot,
    Other,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum DoctorGender {
    Female,
    Male,
    Other,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SpokenLanguage {
    Urdu,
    English,
    Punjabi,
    Sindhi,
    Pashto,
    Saraiki,
    Balochi,
    Hindko,
}
