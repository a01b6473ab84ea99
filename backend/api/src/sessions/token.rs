use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::build_unauthenticated_error;
use crate::ApiResult;

#[derive(Clone, Serialize, Deserialize)]
struct Claims {
    sid: Uuid,
}

pub struct TokenCodec {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenCodec {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        let mut validation = Validation::new(Algorithm::HS256);
        // The session row holds the expiry, so the token has no `exp` claim.
        validation.required_spec_claims.clear();
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
        })
    }

    pub fn encode_token(&self, session_id: Uuid) -> anyhow::Result<String> {
        let claims = Claims { sid: session_id };
        Ok(jsonwebtoken::encode(
            &Header::new(Algorithm::HS256),
            &claims,
            &self.encoding_key,
        )?)
    }

    pub fn decode_session_id(&self, token: &str) -> ApiResult<Uuid> {
        jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation)
            .map(|decoded| decoded.claims.sid)
            .map_err(|_| build_unauthenticated_error("the bearer token is invalid"))
    }
}
