use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::modules::{
    medications::{MedicationDetails, MedicationStatus},
    patients::PatientSummary,
};

/// The plain columns of a prescription, which authorization and locking need.
#[derive(Clone, Copy)]
pub struct PrescriptionHead {
    pub patient_id: Uuid,
    pub doctor_id: Uuid,
    pub version: u32,
    pub refill_count: u32,
    pub fill_count: u32,
    pub open_order_id: Option<Uuid>,
    pub deleted_at: Option<DateTime<Utc>>,
}

/// The first fill is not a refill.
pub fn count_remaining_fills(refill_count: u32, fill_count: u32) -> u32 {
    (refill_count + 1).saturating_sub(fill_count)
}

/// A copy made at issue, so that it outlives the doctor's account.
#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Prescriber {
    pub name: String,
    pub licence_no: String,
    pub specialty: String,
    pub clinic_address: Option<String>,
}

/// No substances without `has_no_known_allergies` means that nothing is recorded.
#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AllergyOverview {
    pub substances: Vec<String>,
    pub has_no_known_allergies: bool,
}

/// Why the doctor prescribed despite major alerts.
#[derive(Clone, Serialize, Deserialize, ToSchema)]
pub struct SafetyOverride {
    pub reason: String,
    /// Each prescribed drug with the substance that it conflicts with.
    pub conflicts: Vec<[String; 2]>,
}

#[derive(Clone, Serialize, Deserialize)]
pub struct IssuedItem {
    /// Also the id of the patient's medication. It is the same in every version.
    pub id: Uuid,
    pub details: MedicationDetails,
    pub quantity: Option<u32>,
    pub discontinued_at: Option<DateTime<Utc>>,
    pub renewal_date: Option<NaiveDate>,
}

/// The encrypted part of a version.
#[derive(Serialize, Deserialize)]
pub struct PrescriptionContent {
    pub prescriber: Prescriber,
    pub items: Vec<IssuedItem>,
    pub notes: String,
    pub refill_count: u32,
    /// As the prescriber last saw them.
    pub allergies: AllergyOverview,
    pub safety_override: Option<SafetyOverride>,
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PrescriptionItem {
    pub id: Uuid,
    #[serde(flatten)]
    pub details: MedicationDetails,
    /// In `doseUnit`, for one fill.
    pub quantity: Option<u32>,
    pub discontinued_at: Option<DateTime<Utc>>,
    /// For a renewal, the first day without the earlier item. An edit or a deletion of the renewal
    /// does not restart that item.
    pub renewal_date: Option<NaiveDate>,
    pub status: MedicationStatus,
}

impl PrescriptionItem {
    pub fn from_issued(item: IssuedItem, today: NaiveDate) -> Self {
        Self {
            id: item.id,
            status: match item.discontinued_at {
                Some(_) => MedicationStatus::Stopped,
                None => item.details.get_status(today),
            },
            details: item.details,
            quantity: item.quantity,
            discontinued_at: item.discontinued_at,
            renewal_date: item.renewal_date,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Prescription {
    pub id: Uuid,
    pub patient_id: Uuid,
    pub doctor_id: Uuid,
    pub appointment_id: Option<Uuid>,
    pub version: u32,
    pub latest_version: u32,
    pub prescriber: Prescriber,
    /// Ordered by start date.
    pub items: Vec<PrescriptionItem>,
    pub notes: String,
    pub refill_count: u32,
    /// The first fill and the refills, less the completed orders.
    pub remaining_fill_count: u32,
    pub open_order_id: Option<Uuid>,
    pub created_at: DateTime<Utc>,
    /// When `version` was issued.
    pub updated_at: DateTime<Utc>,
    pub deleted: bool,
}

/// A prescription as it prints.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PrescriptionDocument {
    #[serde(flatten)]
    pub prescription: Prescription,
    /// With the age on the version's date.
    pub patient: PatientSummary,
    pub allergies: AllergyOverview,
    /// Withheld from a pharmacy, because it can name a medication that was not shared.
    pub safety_override: Option<SafetyOverride>,
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct PrescriptionFilter {
    pub appointment_id: Option<Uuid>,
    pub doctor_id: Option<Uuid>,
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct VersionQuery {
    /// The latest by default.
    #[garde(range(min = 1))]
    pub version: Option<u32>,
}
