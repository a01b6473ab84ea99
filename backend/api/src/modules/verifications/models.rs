use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    identity::Role,
    modules::{
        doctors::{City, Specialty},
        files::File,
        users::User,
    },
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum VerificationStatus {
    Pending,
    Approved,
    Rejected,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LicenceSubmission {
    /// Increases with each submission.
    pub version: u32,
    pub status: VerificationStatus,
    pub licence_no: String,
    pub licence_file_id: Uuid,
    pub specialty: Option<Specialty>,
    pub pharmacy_name: Option<String>,
    pub address: Option<String>,
    pub city: Option<City>,
    pub rejection_reason: Option<String>,
    pub submitted_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OwnVerification {
    /// Null until the first submission.
    pub submission: Option<LicenceSubmission>,
    pub licence_file: Option<File>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VerificationReview {
    pub user: User,
    pub submission: LicenceSubmission,
    pub licence_file: Option<File>,
    /// Another account has submitted the same licence number and was not rejected.
    pub is_duplicate_licence: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PendingVerification {
    /// The professional's user id.
    pub id: Uuid,
    pub name: String,
    pub role: Role,
    pub licence_no: String,
    pub specialty: Option<Specialty>,
    pub pharmacy_name: Option<String>,
    pub version: u32,
    pub submitted_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct SubmitVerificationRequest {
    /// Renames the account to the name on the licence.
    #[garde(length(chars, min = 2, max = 100))]
    pub name: Option<String>,
    #[garde(length(chars, min = 3, max = 32))]
    pub licence_no: String,
    #[garde(skip)]
    pub licence_file_id: Uuid,
    /// Required of a doctor.
    #[garde(skip)]
    pub specialty: Option<Specialty>,
    /// Required of a pharmacist, as are `address` and `city`.
    #[garde(length(chars, min = 2, max = 100))]
    pub pharmacy_name: Option<String>,
    #[garde(length(chars, min = 5, max = 300))]
    pub address: Option<String>,
    #[garde(skip)]
    pub city: Option<City>,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct ApproveVerificationRequest {
    /// The version of the submission that the admin reviewed.
    #[garde(skip)]
    pub version: u32,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct RejectVerificationRequest {
    /// The version of the submission that the admin reviewed.
    #[garde(skip)]
    pub version: u32,
    #[garde(length(chars, min = 3, max = 500))]
    pub reason: String,
}
