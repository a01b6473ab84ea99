use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

/// What an admin writes.
#[derive(Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct PlanDetails {
    #[garde(length(chars, min = 1, max = 60))]
    pub name: String,
    #[garde(range(min = 1, max = 500_000))]
    pub price_pkr: u32,
    #[garde(range(min = 1, max = 730))]
    pub period_days: u32,
    #[garde(skip)]
    pub includes_home_visit: bool,
    /// A retired plan cannot be bought. Its subscriptions run to their end.
    #[garde(skip)]
    #[serde(default)]
    pub is_retired: bool,
}

#[derive(Serialize, ToSchema)]
pub struct Plan {
    pub id: Uuid,
    #[serde(flatten)]
    pub details: PlanDetails,
}
