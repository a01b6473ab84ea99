use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::identity::Role;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum DeletionStatus {
    Open,
    Done,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeletionRequest {
    pub id: Uuid,
    pub user_id: Uuid,
    pub status: DeletionStatus,
    pub requested_at: DateTime<Utc>,
    pub due_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
pub struct OwnDeletionRequest {
    pub request: Option<DeletionRequest>,
}

/// An open request. It can be completed once its three counts are zero.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QueuedDeletionRequest {
    pub id: Uuid,
    pub user_id: Uuid,
    pub name: String,
    pub email: String,
    pub role: Role,
    pub requested_at: DateTime<Utc>,
    pub due_at: DateTime<Utc>,
    /// Requested, confirmed, or reported and not yet reviewed.
    pub open_appointment_count: i64,
    pub open_order_count: i64,
    /// Charges and refunds whose result is not yet known.
    pub open_payment_count: i64,
}
