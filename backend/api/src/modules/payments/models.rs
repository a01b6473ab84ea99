use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::ports::{ChargeDetails, PaymentPurpose};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum PaymentStatus {
    Pending,
    Paid,
    Failed,
    Expired,
    RefundPending,
    Refunded,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Payment {
    pub id: Uuid,
    pub user_id: Uuid,
    pub purpose: PaymentPurpose,
    /// The appointment or the plan purchase.
    pub ref_id: Uuid,
    pub amount_pkr: u32,
    pub status: PaymentStatus,
    pub gateway_ref: String,
    pub checkout_url: String,
    pub expires_at: DateTime<Utc>,
    pub paid_at: Option<DateTime<Utc>>,
    pub refunded_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
    /// Set for a consultation.
    pub doctor_name: Option<String>,
    /// Set for a consultation.
    pub appointment_start: Option<DateTime<Utc>>,
    /// Set for a subscription, as it was at the purchase.
    pub plan_name: Option<String>,
    /// Set for a subscription, as it was at the purchase.
    pub period_days: Option<u32>,
}

impl Payment {
    /// A read does not wait for the scheduled task that stores the expiry.
    pub(super) fn apply_expiry(mut self, now: DateTime<Utc>) -> Self {
        if self.status == PaymentStatus::Pending && self.expires_at <= now {
            self.status = PaymentStatus::Expired;
        }
        self
    }
}

pub struct NewPayment {
    pub id: Uuid,
    pub user_id: Uuid,
    pub purpose: PaymentPurpose,
    pub ref_id: Uuid,
    pub amount_pkr: u32,
    pub expires_at: DateTime<Utc>,
}

/// A payment, as the gateway's messages identify it.
pub struct StoredCharge {
    pub payment_id: Uuid,
    pub user_id: Uuid,
    pub ref_id: Uuid,
    pub status: PaymentStatus,
    pub details: ChargeDetails,
}

impl From<Payment> for StoredCharge {
    fn from(payment: Payment) -> Self {
        Self {
            payment_id: payment.id,
            user_id: payment.user_id,
            ref_id: payment.ref_id,
            status: payment.status,
            details: ChargeDetails {
                gateway_ref: payment.gateway_ref,
                amount_pkr: payment.amount_pkr,
                purpose: payment.purpose,
                created_at: payment.created_at,
            },
        }
    }
}
