use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Deserialize, ToSchema, Validate)]
pub struct CreateRatingRequest {
    #[garde(range(min = 1, max = 5))]
    pub stars: u8,
}

#[derive(Serialize, ToSchema)]
pub struct AppointmentRating {
    /// Null until the appointment is rated.
    pub stars: Option<u8>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RatingDistribution {
    /// The number of ratings with one, two, three, four and five stars.
    pub counts_by_stars: [i64; 5],
}

pub struct RatedAppointment {
    pub doctor_id: Uuid,
    pub is_completed: bool,
    pub stars: Option<u8>,
}
