//! JazzCash's messages: flat fields, signed with `pp_SecureHash`.

use std::collections::BTreeMap;

use anyhow::{Context, Result, anyhow};
use hmac::{Hmac, KeyInit, Mac};
use serde_json::Value;
use sha2::Sha256;

pub const HASH_FIELD: &str = "pp_SecureHash";

/// Ordered by name in byte order, as the signature requires.
pub type Fields = BTreeMap<String, String>;

pub fn get_field<'a>(fields: &'a Fields, name: &str) -> Result<&'a str> {
    let value = fields.get(name).filter(|value| !value.is_empty());
    value
        .map(String::as_str)
        .with_context(|| format!("the JazzCash message has no {name}"))
}

pub fn parse_form_fields(body: &[u8]) -> Fields {
    url::form_urlencoded::parse(body).into_owned().collect()
}

pub fn parse_json_fields(body: &[u8]) -> Result<Fields> {
    let values: BTreeMap<String, Value> = serde_json::from_slice(body)
        .map_err(|_| anyhow!("the JazzCash message is not a JSON object"))?;
    let fields = values.into_iter().filter_map(|(name, value)| match value {
        Value::Null => None,
        Value::String(text) => Some((name, text)),
        other => Some((name, other.to_string())),
    });
    Ok(fields.collect())
}

pub fn sign_fields(integrity_salt: &str, entries: &[(&str, &str)]) -> Fields {
    let mut fields: Fields = entries
        .iter()
        .map(|&(name, value)| (name.to_owned(), value.to_owned()))
        .collect();
    let hash = build_mac(integrity_salt, &fields).finalize().into_bytes();
    fields.insert(HASH_FIELD.to_owned(), hex::encode_upper(hash));
    fields
}

pub fn verify_signature(integrity_salt: &str, fields: &Fields) -> Result<()> {
    let hash = hex::decode(get_field(fields, HASH_FIELD)?)?;
    build_mac(integrity_salt, fields)
        .verify_slice(&hash)
        .with_context(|| format!("{HASH_FIELD} does not match"))
}

fn build_mac(integrity_salt: &str, fields: &Fields) -> Hmac<Sha256> {
    let mut mac =
        Hmac::new_from_slice(integrity_salt.as_bytes()).expect("HMAC accepts a key of any length");
    Mac::update(&mut mac, integrity_salt.as_bytes());
    for (name, value) in fields {
        if name.starts_with("pp") && name != HASH_FIELD && !value.is_empty() {
            Mac::update(&mut mac, b"&");
            Mac::update(&mut mac, value.as_bytes());
        }
    }
    mac
}

#[cfg(test)]
mod tests {
    use super::*;

    const SALT: &str = "0F5DD14AE2";
    const PUBLISHED_HASH: &str = "c7689cda7474eb1adcd343fd0c0b676bad0ba66361cc46db589bdb0da4c1c867";

    fn parse_example(amount: u32) -> Fields {
        let message = serde_json::json!({
            "pp_MerchantID": "MER123",
            "pp_OrderInfo": "A48cvE28",
            "pp_Amount": amount,
            "pp_BankID": null,
            "ppmpf_1": "",
            HASH_FIELD: PUBLISHED_HASH,
        });
        parse_json_fields(message.to_string().as_bytes()).unwrap()
    }

    #[test]
    fn signature_matches_the_published_example() {
        let fields = sign_fields(
            SALT,
            &[
                ("pp_MerchantID", "MER123"),
                ("pp_OrderInfo", "A48cvE28"),
                ("pp_Amount", "2995"),
            ],
        );

        assert_eq!(fields[HASH_FIELD], PUBLISHED_HASH.to_uppercase());
    }

    #[test]
    fn verification_ignores_null_and_empty_fields() {
        assert!(verify_signature(SALT, &parse_example(2995)).is_ok());
    }

    #[test]
    fn verification_fails_for_a_changed_value() {
        assert!(verify_signature(SALT, &parse_example(1)).is_err());
    }
}
