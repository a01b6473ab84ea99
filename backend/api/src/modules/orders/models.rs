use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::status::{OrderStatus, OrderType};
use crate::validation::validate_year;

/// Why the server, not the pharmacist, rejected an order.
#[derive(Clone, Copy, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum OrderRejectionCode {
    PrescriptionDeleted,
    AccountUnavailable,
}

#[derive(Serialize, Deserialize, ToSchema)]
pub struct OrderStatusChange {
    pub status: OrderStatus,
    pub at: DateTime<Utc>,
}

/// The encrypted part of an order row.
#[derive(Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrderContent {
    /// E.164. Null after the account was deleted.
    pub phone: Option<String>,
    pub address: Option<String>,
    /// From the pharmacist to the patient.
    pub note: String,
    pub rejection_reason: Option<String>,
    pub rejection_code: Option<OrderRejectionCode>,
    pub history: Vec<OrderStatusChange>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Order {
    pub id: Uuid,
    pub number: u32,
    pub prescription_id: Uuid,
    pub patient_id: Uuid,
    /// The account that shared the prescription.
    pub user_id: Uuid,
    pub pharmacy_id: Uuid,
    #[serde(rename = "type")]
    pub order_type: OrderType,
    pub status: OrderStatus,
    pub prescription_version: u32,
    /// The order cannot advance while this is below `prescriptionVersion`.
    pub acknowledged_version: u32,
    pub scheduled_at: Option<DateTime<Utc>>,
    pub total_pkr: Option<u32>,
    pub created_at: DateTime<Utc>,
    pub closed_at: Option<DateTime<Utc>>,
    #[serde(flatten)]
    pub content: OrderContent,
}

/// A row of a list. It has no clinical content, so a pharmacist's phone may cache it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrderSummary {
    pub id: Uuid,
    pub number: u32,
    pub prescription_id: Uuid,
    pub patient_id: Uuid,
    pub patient_name: String,
    pub pharmacy_id: Uuid,
    /// Null after the pharmacist's account was deleted.
    pub pharmacy_name: Option<String>,
    #[serde(rename = "type")]
    pub order_type: OrderType,
    pub status: OrderStatus,
    pub needs_acknowledgement: bool,
    pub scheduled_at: Option<DateTime<Utc>>,
    pub total_pkr: Option<u32>,
    pub created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrderCounts {
    pub received: i64,
    pub preparing: i64,
    pub ready: i64,
    pub out_for_delivery: i64,
    pub completed_today: i64,
    pub unacknowledged: i64,
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct OrderFilter {
    /// Without it, a patient gets every order and a pharmacist gets the open ones.
    #[garde(skip)]
    #[param(inline)]
    pub status: Option<OrderStatus>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct CreateOrderRequest {
    #[garde(skip)]
    pub prescription_id: Uuid,
    #[garde(skip)]
    pub pharmacy_id: Uuid,
    #[serde(rename = "type")]
    #[garde(skip)]
    pub order_type: OrderType,
    #[garde(length(chars, max = 32))]
    pub phone: String,
    /// Required for a delivery, and not stored for a pickup.
    #[garde(length(chars, max = 300))]
    pub address: Option<String>,
    /// The patient agreed to share the prescription and these contact details.
    #[garde(skip)]
    pub has_consented: bool,
}

/// What the pharmacist tells the patient. An absent field keeps its value.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct OrderQuote {
    #[garde(inner(custom(validate_year)))]
    pub scheduled_at: Option<DateTime<Utc>>,
    #[garde(range(max = 1_000_000))]
    pub total_pkr: Option<u32>,
    #[garde(length(chars, max = 500))]
    pub note: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AdvanceOrderRequest {
    /// `preparing`, `ready`, `out_for_delivery` or `completed`.
    pub status: OrderStatus,
    /// The version on the pharmacist's screen. The request is refused when a newer one exists.
    pub prescription_version: Option<u32>,
    #[serde(flatten)]
    pub quote: OrderQuote,
}

/// The derived `dive` would report the flattened fields under `quote`.
impl Validate for AdvanceOrderRequest {
    type Context = ();

    fn validate_into(
        &self,
        context: &(),
        parent: &mut dyn FnMut() -> garde::Path,
        report: &mut garde::Report,
    ) {
        self.quote.validate_into(context, parent, report);
    }
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct RejectOrderRequest {
    #[garde(length(chars, min = 1, max = 500))]
    pub reason: String,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct AcknowledgeOrderRequest {
    /// The prescription version that the pharmacist read.
    #[garde(skip)]
    pub version: u32,
}
