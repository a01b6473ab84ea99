pub mod create_admin;
pub mod migrate;
pub mod rotate_key;
pub mod serve;
