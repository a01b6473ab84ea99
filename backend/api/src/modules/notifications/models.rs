use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::modules::users::Language;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum NotificationKind {
    // The target is the professional's user id.
    VerificationSubmitted,
    VerificationApproved,
    VerificationRejected,
    // The target is an appointment.
    AppointmentBooked,
    AppointmentConfirmed,
    AppointmentRescheduled,
    AppointmentCancelled,
    AppointmentCompleted,
    AppointmentMissed,
    AppointmentReported,
    VisitNoteAdded,
    CallParticipantWaiting,
    HomeVisitRequested,
    HomeVisitAccepted,
    HomeVisitDeclined,
    HomeVisitExpired,
    // The target is a payment.
    PaymentRefunded,
    LatePaymentRefundStarted,
    // The target is a subscription.
    SubscriptionActivated,
    SubscriptionCancelled,
    SubscriptionExpired,
    // The target is a lab order.
    LabOrdered,
    LabResulted,
    // The target is a prescription.
    PrescriptionIssued,
    PrescriptionChanged,
    PrescriptionDeleted,
    // The target is an order.
    OrderReceived,
    OrderUpdated,
    OrderReady,
    OrderRejected,
    OrderCancelled,
    OrderPrescriptionChanged,
    // The target is a thread.
    MessageReceived,
    // The target is a feed post.
    FeedPostPublished,
    // The target is a deletion request.
    DeletionRequested,
}

impl NotificationKind {
    /// Whether the notification is also emailed when it stays unread.
    pub fn is_time_critical(self) -> bool {
        matches!(
            self,
            Self::AppointmentCancelled
                | Self::AppointmentRescheduled
                | Self::HomeVisitAccepted
                | Self::PrescriptionChanged
                | Self::PrescriptionDeleted
                | Self::OrderReady
        )
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Notification {
    pub id: Uuid,
    pub kind: NotificationKind,
    /// The record that the notification is about. `kind` gives its type.
    pub target_id: Uuid,
    pub title: &'static str,
    pub body: &'static str,
    pub is_read: bool,
    pub created_at: DateTime<Utc>,
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct NotificationListQuery {
    /// The account's language by default.
    #[garde(skip)]
    #[param(inline)]
    pub language: Option<Language>,
}

#[derive(Serialize, ToSchema)]
pub struct UnreadNotificationCount {
    /// At most 100: a badge shows no larger number.
    pub count: i64,
}

/// What a push or an email needs of a notification and its recipient.
pub struct UnreadNotification {
    pub user_id: Uuid,
    pub kind: NotificationKind,
    pub target_id: Uuid,
    pub email: String,
    pub language: Language,
}
