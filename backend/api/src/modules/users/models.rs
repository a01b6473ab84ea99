use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::identity::{Role, UserStatus};

#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum Language {
    #[default]
    En,
    Ur,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    pub role: Role,
    pub status: UserStatus,
    /// Without a title: the app adds "Dr." in the reader's language.
    pub name: String,
    pub email: String,
    /// E.164.
    pub phone: String,
    /// The language of the user's notifications and mail.
    pub language: Language,
    /// The account holder's own patient record. Null until onboarding is finished.
    pub patient_id: Option<Uuid>,
    pub created_at: DateTime<Utc>,
}

/// Contact details as typed: `create_user` normalizes them.
pub struct NewUser {
    pub role: Role,
    pub name: String,
    pub email: String,
    pub phone: String,
    pub language: Language,
    pub password_hash: String,
}

pub struct Credentials {
    pub id: Uuid,
    pub status: UserStatus,
    pub password_hash: String,
}

#[derive(Default, Deserialize, ToSchema, Validate)]
pub struct UpdateUserRequest {
    #[garde(length(chars, min = 2, max = 100))]
    pub name: Option<String>,
    #[garde(length(chars, max = 32))]
    pub phone: Option<String>,
    #[garde(skip)]
    pub language: Option<Language>,
}
