use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::modules::doctors::City;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Pharmacy {
    pub id: Uuid,
    pub pharmacy_name: String,
    pub licence_no: String,
    pub address: String,
    pub city: Option<City>,
    /// E.164.
    pub phone: String,
    pub offers_delivery: bool,
    pub opening_hours: String,
}

/// The details that a licence names. They change only through verification.
pub struct VerifiedPharmacy<'a> {
    pub pharmacy_name: &'a str,
    pub licence_no: &'a str,
    pub address: &'a str,
    pub city: Option<City>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct UpdatePharmacyRequest {
    #[garde(skip)]
    pub offers_delivery: bool,
    #[garde(length(chars, max = 100))]
    pub opening_hours: String,
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct PharmacySearchQuery {
    /// Words of a pharmacy's name, address and city, in that order.
    #[garde(length(chars, max = 100))]
    pub query: Option<String>,
    #[garde(skip)]
    pub city: Option<City>,
}
