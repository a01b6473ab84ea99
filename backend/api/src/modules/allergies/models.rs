use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::access::RecordIds;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum AllergySeverity {
    Mild,
    Moderate,
    Severe,
}

/// What a client writes, and the encrypted part of the row.
#[derive(Clone, Serialize, Deserialize, ToSchema, Validate)]
pub struct AllergyDetails {
    #[garde(length(chars, min = 1, max = 100))]
    pub substance: String,
    #[garde(length(chars, max = 500))]
    pub reaction: String,
    #[garde(skip)]
    pub severity: AllergySeverity,
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Allergy {
    #[serde(flatten)]
    pub ids: RecordIds,
    #[serde(flatten)]
    pub details: AllergyDetails,
}

/// Every allergy. With no items and no declaration, allergies are "not recorded".
#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AllergySummary {
    pub items: Vec<Allergy>,
    pub has_no_known_allergies: bool,
    /// Who declared `hasNoKnownAllergies`. No other doctor can withdraw it.
    pub declaration_author_id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct AllergyDeclaration {
    #[garde(skip)]
    pub has_no_known_allergies: bool,
}
