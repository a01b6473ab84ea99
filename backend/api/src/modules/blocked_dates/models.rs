use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::{modules::doctors::AppointmentMode, validation::validate_year};

#[derive(Serialize, ToSchema)]
pub struct BlockedDate {
    pub date: NaiveDate,
}

/// A confirmed appointment that blocking its date would cancel.
#[derive(Serialize, ToSchema)]
pub struct BlockedDateConflict {
    pub id: Uuid,
    pub start: DateTime<Utc>,
    pub mode: AppointmentMode,
}

pub struct OccupyingAppointment {
    pub id: Uuid,
    pub start_at: DateTime<Utc>,
    pub mode: AppointmentMode,
    /// Otherwise it is a hold that waits for payment.
    pub is_confirmed: bool,
}

#[derive(Deserialize, IntoParams, Validate)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct BlockedDateConflictsQuery {
    #[garde(custom(validate_year))]
    pub from_date: NaiveDate,
    /// Inclusive.
    #[garde(custom(validate_year))]
    pub to_date: NaiveDate,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct BlockDatesRequest {
    #[garde(custom(validate_year))]
    pub from_date: NaiveDate,
    /// Inclusive.
    #[garde(custom(validate_year))]
    pub to_date: NaiveDate,
    /// Must name every confirmed appointment on the dates. Each is cancelled and refunded.
    #[garde(length(max = 5000))]
    #[serde(default)]
    pub cancelled_appointment_ids: Vec<Uuid>,
}
