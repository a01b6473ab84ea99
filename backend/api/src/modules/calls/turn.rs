use base64::{Engine, prelude::BASE64_STANDARD};
use chrono::{DateTime, Utc};
use hmac::{Hmac, KeyInit, Mac};
use sha1::Sha1;
use uuid::Uuid;

use super::models::IceServer;
use crate::config::TurnConfig;

/// A time-limited credential in the format of coturn's `use-auth-secret`.
pub fn create_ice_server(turn: &TurnConfig, user_id: Uuid, expires_at: DateTime<Utc>) -> IceServer {
    let username = format!("{}:{user_id}", expires_at.timestamp());
    let signature = Hmac::<Sha1>::new_from_slice(turn.secret.as_bytes())
        .expect("HMAC accepts a key of any length")
        .chain_update(&username)
        .finalize();
    IceServer {
        urls: turn.urls.clone(),
        username,
        credential: BASE64_STANDARD.encode(signature.into_bytes()),
    }
}
