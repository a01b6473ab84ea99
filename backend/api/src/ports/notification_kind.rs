use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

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
