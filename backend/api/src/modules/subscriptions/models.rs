use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum SubscriptionStatus {
    Active,
    Expired,
    Cancelled,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Subscription {
    pub id: Uuid,
    pub user_id: Uuid,
    pub user_name: String,
    /// The plan that was bought last.
    pub plan_id: Uuid,
    pub plan_name: String,
    pub includes_home_visit: bool,
    pub status: SubscriptionStatus,
    pub ends_at: DateTime<Utc>,
}

impl Subscription {
    /// A read does not wait for the scheduled task that stores the expiry.
    pub fn apply_expiry(mut self, now: DateTime<Utc>) -> Self {
        if self.status == SubscriptionStatus::Active && self.ends_at <= now {
            self.status = SubscriptionStatus::Expired;
        }
        self
    }
}

/// A plan's terms at the time of a payment.
pub struct PlanPurchase {
    pub plan_id: Uuid,
    pub period_days: u32,
    pub includes_home_visit: bool,
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct SubscriptionFilter {
    #[garde(skip)]
    #[param(inline)]
    pub status: Option<SubscriptionStatus>,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct RevokeSubscriptionRequest {
    /// Stored in the audit log.
    #[garde(length(chars, min = 1, max = 500))]
    pub reason: String,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct ExtendSubscriptionRequest {
    #[garde(range(min = 1, max = 365))]
    pub day_count: u32,
    /// Stored in the audit log.
    #[garde(length(chars, min = 1, max = 500))]
    pub reason: String,
}
