use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::{modules::users::Language, ports::NotificationKind};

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
    pub push_tokens: Vec<Uuid>,
}
