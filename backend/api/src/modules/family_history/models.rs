use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::access::RecordIds;

/// What a client writes, and the encrypted part of the row.
#[derive(Clone, Serialize, Deserialize, ToSchema, Validate)]
pub struct FamilyHistoryDetails {
    #[garde(length(chars, min = 1, max = 50))]
    pub relation: String,
    #[garde(length(chars, min = 1, max = 200))]
    pub condition: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FamilyHistory {
    #[serde(flatten)]
    pub ids: RecordIds,
    #[serde(flatten)]
    pub details: FamilyHistoryDetails,
}
