use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    identity::Role,
    modules::users::{Language, User, validate_password},
};

/// Only an admin creates an admin.
#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SignUpRole {
    Patient,
    Doctor,
    Pharmacist,
}

impl From<SignUpRole> for Role {
    fn from(role: SignUpRole) -> Self {
        match role {
            SignUpRole::Patient => Self::Patient,
            SignUpRole::Doctor => Self::Doctor,
            SignUpRole::Pharmacist => Self::Pharmacist,
        }
    }
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct SignUpRequest {
    #[garde(skip)]
    pub role: SignUpRole,
    #[garde(length(chars, min = 2, max = 100))]
    pub name: String,
    #[garde(email, length(max = 200))]
    pub email: String,
    #[garde(length(chars, max = 32))]
    pub phone: String,
    #[garde(custom(validate_password))]
    pub password: String,
    #[garde(skip)]
    pub language: Option<Language>,
    #[garde(length(chars, max = 100))]
    pub device_name: Option<String>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct SignInRequest {
    #[garde(length(min = 1, max = 254))]
    pub email: String,
    #[garde(length(min = 1))]
    pub password: String,
    #[garde(length(chars, max = 100))]
    pub device_name: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct AuthResponse {
    pub token: String,
    pub user: User,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct ResetCodeRequest {
    #[garde(email, length(max = 254))]
    pub email: String,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct ResetPasswordRequest {
    #[garde(email, length(max = 254))]
    pub email: String,
    #[garde(length(chars, min = 1, max = 32))]
    pub code: String,
    #[garde(custom(validate_password))]
    pub password: String,
}
