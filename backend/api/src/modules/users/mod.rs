//! Accounts: their contact details and password hashes.

mod contact;
mod models;
mod password;
mod repository;
mod routes;
mod service;

pub use contact::{normalize_email, normalize_mobile_number, normalize_name};
pub use models::{Credentials, Language, NewUser, UpdateUserRequest, User};
pub use password::{hash_password, validate_password, verify_password};
pub use repository::{
    find_credentials, get_user, lock_password_hash, lock_user_status, set_password_hash,
};
pub use service::{
    create_user, lock_active_user, lock_undeleted_user, set_user_status, update_user,
};

pub fn create_module() -> crate::Module {
    crate::Module::new(routes::create_router())
}
