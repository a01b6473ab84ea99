use std::ops::RangeInclusive;

use chrono::NaiveDate;
use garde::{Path, Report, Validate};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    modules::{
        drugs::InteractionSeverity, medications::MedicationDetails, prescriptions::IssuedItem,
    },
    validation::validate_year,
};

pub const MAX_ITEM_COUNT: usize = 50;
const MAX_NOTES_LENGTH: usize = 2000;
const MAX_REASON_LENGTH: usize = 500;
const MAX_REFILL_COUNT: u32 = 12;
const QUANTITY_RANGE: RangeInclusive<u32> = 1..=100_000;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PrescriptionItemRequest {
    /// In an edit, the item that this one continues. Absent for a new item.
    pub id: Option<Uuid>,
    /// In a new prescription, the doctor's earlier open-ended item that this one renews.
    pub renewed_item_id: Option<Uuid>,
    #[serde(flatten)]
    pub details: MedicationDetails,
    /// Used only when the schedule and the dates do not give a quantity.
    pub quantity: Option<u32>,
}

/// The derived implementation would add `details` to the path of a flattened field's error.
impl Validate for PrescriptionItemRequest {
    type Context = ();

    fn validate_into(&self, context: &(), parent: &mut dyn FnMut() -> Path, report: &mut Report) {
        self.details.validate_into(context, parent, report);
        if self
            .quantity
            .is_some_and(|quantity| !QUANTITY_RANGE.contains(&quantity))
        {
            let error = garde::Error::new(format!("quantity is outside {QUANTITY_RANGE:?}"));
            report.append(parent().join("quantity"), error);
        }
    }
}

impl PrescriptionItemRequest {
    pub fn to_issued_item(&self, renewal_date: Option<NaiveDate>) -> IssuedItem {
        IssuedItem {
            id: self.id.unwrap_or_else(Uuid::now_v7),
            details: self.details.clone(),
            quantity: self.details.calculate_quantity().or(self.quantity),
            discontinued_at: None,
            renewal_date,
        }
    }
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct CreatePrescriptionRequest {
    #[garde(skip)]
    pub appointment_id: Option<Uuid>,
    #[garde(length(min = 1, max = MAX_ITEM_COUNT), dive)]
    pub items: Vec<PrescriptionItemRequest>,
    #[garde(length(chars, max = MAX_NOTES_LENGTH))]
    #[serde(default)]
    pub notes: String,
    #[garde(range(max = MAX_REFILL_COUNT))]
    #[serde(default)]
    pub refill_count: u32,
    /// Required when the safety check has a major alert.
    #[garde(length(chars, max = MAX_REASON_LENGTH))]
    #[serde(default)]
    pub override_reason: String,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct UpdatePrescriptionRequest {
    /// The version that the edit is based on.
    #[garde(skip)]
    pub version: u32,
    /// Replaces the items that are not discontinued.
    #[garde(length(min = 1, max = MAX_ITEM_COUNT), dive)]
    pub items: Vec<PrescriptionItemRequest>,
    #[garde(length(chars, max = MAX_NOTES_LENGTH))]
    pub notes: Option<String>,
    #[garde(range(max = MAX_REFILL_COUNT))]
    pub refill_count: Option<u32>,
    /// Required when the safety check has a major alert, also if an earlier version had a reason.
    #[garde(length(chars, max = MAX_REASON_LENGTH))]
    #[serde(default)]
    pub override_reason: String,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct DiscontinueItemRequest {
    #[garde(skip)]
    pub item_id: Uuid,
}

/// The part of an item that the safety check reads.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct DrugCourse {
    #[garde(length(chars, max = 100))]
    pub drug: String,
    #[garde(custom(validate_year))]
    pub start_date: NaiveDate,
    #[garde(inner(custom(validate_year)))]
    pub stop_date: Option<NaiveDate>,
    #[garde(skip)]
    pub renewed_item_id: Option<Uuid>,
}

impl DrugCourse {
    pub fn overlaps(&self, other: &Self) -> bool {
        self.stop_date.is_none_or(|date| date >= other.start_date)
            && other.stop_date.is_none_or(|date| date >= self.start_date)
    }
}

impl From<&MedicationDetails> for DrugCourse {
    fn from(details: &MedicationDetails) -> Self {
        Self {
            drug: details.drug.clone(),
            start_date: details.start_date,
            stop_date: details.stop_date,
            renewed_item_id: None,
        }
    }
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct SafetyCheckRequest {
    /// The prescription being edited. `items` replaces its medications in the check.
    #[garde(skip)]
    pub prescription_id: Option<Uuid>,
    #[garde(length(max = MAX_ITEM_COUNT), dive)]
    pub items: Vec<DrugCourse>,
}

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SafetyAlertKind {
    Allergy,
    Interaction,
    Duplicate,
}

#[derive(PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SafetyAlert {
    pub kind: SafetyAlertKind,
    pub severity: InteractionSeverity,
    /// The conflicting ingredient or allergen. An alert reveals nothing else of the record.
    pub substance: String,
    /// False when `substance` is an allergen or is in another item of the same prescription.
    pub is_current_medication: bool,
    pub note: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CheckedItem {
    pub drug: String,
    /// False when there is no data for the name, or for a part of it.
    pub is_known: bool,
    /// Most severe first. A conflict between two items is listed on the later one.
    pub alerts: Vec<SafetyAlert>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SafetyCheck {
    /// In the order of the request.
    pub items: Vec<CheckedItem>,
    /// Allergies with an unknown name. Each is null for a doctor without an active appointment.
    pub unchecked_allergies: Vec<Option<String>>,
    /// Current medications with an unknown name, withheld in the same way.
    pub unchecked_medications: Vec<Option<String>>,
}
