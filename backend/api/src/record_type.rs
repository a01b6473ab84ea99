use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// The kind of record that an audit entry, a live update or an access check is about.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum RecordType {
    Allergy,
    AppVersion,
    Appointment,
    AuditEntry,
    DeletionRequest,
    Doctor,
    Dose,
    DrugBrand,
    FamilyHistory,
    FeedPost,
    File,
    GrowthEntry,
    InteractionRule,
    Job,
    LabOrder,
    Medication,
    Milestone,
    Notification,
    Order,
    Patient,
    Payment,
    Pharmacy,
    Plan,
    Prescription,
    SafetyCheck,
    Schedule,
    Session,
    Subscription,
    Thread,
    Timeline,
    User,
    Verification,
    VisitNote,
    Vital,
}
