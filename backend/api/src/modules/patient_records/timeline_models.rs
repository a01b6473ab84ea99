use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::modules::{
    doctors::AppointmentMode, labs::LabOrder, medications::MedicationDetails,
    visit_notes::VisitNote, vitals::Vital,
};

#[derive(Serialize, ToSchema)]
pub struct TimelineEntry {
    /// The record's own id.
    pub id: Uuid,
    pub at: DateTime<Utc>,
    #[serde(flatten)]
    pub record: TimelineRecord,
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "type", content = "record", rename_all = "snake_case")]
pub enum TimelineRecord {
    Appointment(TimelineAppointment),
    Vital(Vital),
    /// A medication that no prescription lists.
    Medication(MedicationDetails),
    Prescription(TimelinePrescription),
    LabOrder(LabOrder),
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TimelineAppointment {
    pub doctor_id: Uuid,
    pub doctor_name: String,
    pub mode: AppointmentMode,
    pub is_completed: bool,
    pub note: Option<VisitNote>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TimelinePrescription {
    pub doctor_name: String,
    pub drugs: Vec<String>,
}
