use bytes::Bytes;
use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::RecordType;

pub const MAX_LABEL_CHARACTERS: usize = 200;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct File {
    pub id: Uuid,
    pub owner_patient_id: Option<Uuid>,
    pub uploader_id: Uuid,
    pub mime: String,
    pub size: u32,
    pub label: String,
    pub created_at: DateTime<Utc>,
}

#[derive(ToSchema)]
pub struct FileUpload {
    /// JPEG, PNG or PDF, at most 10 MiB.
    #[schema(value_type = String, format = Binary)]
    pub file: Bytes,
    #[schema(required = false)]
    pub label: String,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct NewPatientFile {
    /// An unattached upload of the caller.
    #[garde(skip)]
    pub file_id: Uuid,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct FileChanges {
    #[garde(length(chars, min = 1, max = MAX_LABEL_CHARACTERS))]
    pub label: String,
}

#[derive(Clone, Copy)]
pub enum FileParent {
    Patient {
        patient_id: Uuid,
    },
    LabOrder {
        lab_order_id: Uuid,
        patient_id: Uuid,
    },
    Verification {
        user_id: Uuid,
    },
    Thread {
        thread_id: Uuid,
    },
}

pub struct FileRow {
    pub id: Uuid,
    pub uploader_id: Uuid,
    pub parent_type: Option<RecordType>,
    pub parent_id: Option<Uuid>,
    pub patient_id: Option<Uuid>,
    pub mime: String,
    pub size: u32,
    pub ciphertext: Vec<u8>,
    pub created_at: DateTime<Utc>,
}
