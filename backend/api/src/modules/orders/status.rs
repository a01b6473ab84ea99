use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum OrderType {
    Pickup,
    Delivery,
}

/// Declared in the sequence in which an order moves.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum OrderStatus {
    Received,
    Preparing,
    Ready,
    OutForDelivery,
    Completed,
    Rejected,
    Cancelled,
}

impl OrderStatus {
    pub fn is_open(self) -> bool {
        self < Self::Completed
    }

    /// An open order moves only forward, and may skip steps.
    pub fn can_move_to(self, next: Self, order_type: OrderType) -> bool {
        let is_applicable = match next {
            Self::OutForDelivery => order_type == OrderType::Delivery,
            Self::Cancelled => self == Self::Received,
            _ => true,
        };
        self.is_open() && next > self && is_applicable
    }
}
