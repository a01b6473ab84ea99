use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::values::{FlaggedLabValue, LabValue};
use crate::{modules::files::File, validation::validate_year};

const MAX_TEST_NAME_LENGTH: usize = 100;
const MAX_INSTRUCTIONS_LENGTH: usize = 1000;
const MAX_VALUE_COUNT: usize = 50;
const MAX_FILE_COUNT: usize = 10;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum LabOrderStatus {
    Ordered,
    SampleTaken,
    Resulted,
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct LabOrderFilter {
    #[garde(skip)]
    #[param(inline)]
    pub status: Option<LabOrderStatus>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct NewLabOrder {
    #[garde(length(chars, min = 1, max = MAX_TEST_NAME_LENGTH))]
    pub test_name: String,
    #[serde(default)]
    #[garde(length(chars, max = MAX_INSTRUCTIONS_LENGTH))]
    pub instructions: String,
}

/// A result has at least one value or one file.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct NewLabResult {
    /// Required for a new result without an order. A doctor's order keeps its own name.
    #[garde(length(chars, min = 1, max = MAX_TEST_NAME_LENGTH))]
    pub test_name: Option<String>,
    /// Today by default.
    #[garde(inner(custom(validate_year)))]
    pub tested_on: Option<NaiveDate>,
    #[serde(default)]
    #[garde(length(max = MAX_VALUE_COUNT), dive)]
    pub result_values: Vec<LabValue>,
    #[serde(default)]
    #[garde(length(max = MAX_FILE_COUNT))]
    pub file_ids: Vec<Uuid>,
}

/// The encrypted part of a row.
#[derive(Default, Serialize, Deserialize)]
pub struct LabContent {
    pub test_name: String,
    pub instructions: String,
    pub tested_on: Option<NaiveDate>,
    pub result_values: Vec<LabValue>,
    pub file_ids: Vec<Uuid>,
}

/// A decrypted row.
pub struct LabRecord {
    pub id: Uuid,
    pub patient_id: Uuid,
    pub doctor_id: Option<Uuid>,
    pub author_id: Uuid,
    pub result_author_id: Option<Uuid>,
    pub status: LabOrderStatus,
    pub ordered_at: DateTime<Utc>,
    pub content: LabContent,
}

impl LabRecord {
    /// Anyone with access adds the first result. Its author or the ordering doctor corrects it.
    pub fn can_write_result(&self, user_id: Uuid) -> bool {
        self.result_author_id.is_none_or(|id| id == user_id) || self.doctor_id == Some(user_id)
    }

    /// A doctor's order stays once it has a result.
    pub fn can_delete(&self, user_id: Uuid) -> bool {
        self.author_id == user_id
            && (self.doctor_id.is_none() || self.status != LabOrderStatus::Resulted)
    }

    pub fn into_lab_order(self, user_id: Uuid, doctor_name: Option<String>) -> LabOrder {
        LabOrder {
            can_write_result: self.can_write_result(user_id),
            can_delete: self.can_delete(user_id),
            id: self.id,
            patient_id: self.patient_id,
            doctor_id: self.doctor_id,
            doctor_name,
            status: self.status,
            ordered_at: self.ordered_at,
            test_name: self.content.test_name,
            instructions: self.content.instructions,
            tested_on: self.content.tested_on,
            result_values: self
                .content
                .result_values
                .into_iter()
                .map(Into::into)
                .collect(),
            file_ids: self.content.file_ids,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LabOrder {
    pub id: Uuid,
    pub patient_id: Uuid,
    /// Null for a result that no doctor ordered.
    pub doctor_id: Option<Uuid>,
    pub doctor_name: Option<String>,
    pub status: LabOrderStatus,
    /// Without an ordering doctor, an instant on `testedOn`.
    pub ordered_at: DateTime<Utc>,
    pub test_name: String,
    pub instructions: String,
    pub tested_on: Option<NaiveDate>,
    pub result_values: Vec<FlaggedLabValue>,
    pub file_ids: Vec<Uuid>,
    pub can_write_result: bool,
    pub can_delete: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LabOrderDetail {
    #[serde(flatten)]
    pub order: LabOrder,
    pub patient_name: String,
    pub files: Vec<File>,
}
