//! AES-256-GCM for everything clinical or identifying.
//!
//! A ciphertext is `key id (1 byte) | nonce (12) | encrypted bytes | tag (16)`. Its table and row
//! id are the associated data, so it cannot be moved to another row. Key rotation finds
//! ciphertexts by convention: the column's name ends in `ciphertext`, and the row id is `id`.

use std::{
    collections::{BTreeMap, BTreeSet},
    str::FromStr,
    sync::Arc,
};

use anyhow::{Context, Result, anyhow, ensure};
use aws_lc_rs::aead::{AES_256_GCM, Aad, RandomizedNonceKey};
use base64::{Engine, prelude::BASE64_STANDARD};
use serde::{Serialize, de::DeserializeOwned};
use uuid::Uuid;

const NONCE_LENGTH: usize = 12;
/// 32 random bytes have about 30 distinct values.
const MIN_DISTINCT_KEY_BYTES: usize = 16;

/// Encrypts with its first key, and decrypts with any key.
#[derive(Clone)]
pub struct Keyring {
    active_key_id: u8,
    ciphers: BTreeMap<u8, Arc<RandomizedNonceKey>>,
}

impl Keyring {
    pub fn is_encrypted_with_active_key(&self, ciphertext: &[u8]) -> bool {
        ciphertext.first() == Some(&self.active_key_id)
    }

    pub fn encrypt_bytes(&self, table: &str, id: Uuid, plaintext: &[u8]) -> Result<Vec<u8>> {
        let cipher = &self.ciphers[&self.active_key_id];
        let mut encrypted = plaintext.to_vec();
        let nonce = cipher
            .seal_in_place_append_tag(build_associated_data(table, id), &mut encrypted)
            .map_err(|_| anyhow!("cannot encrypt {table} {id}"))?;
        Ok([&[self.active_key_id][..], nonce.as_ref(), &encrypted].concat())
    }

    pub fn decrypt_bytes(&self, table: &str, id: Uuid, ciphertext: &[u8]) -> Result<Vec<u8>> {
        let (&[key_id, ref nonce @ ..], encrypted) = ciphertext
            .split_first_chunk::<{ 1 + NONCE_LENGTH }>()
            .with_context(|| format!("the ciphertext of {table} {id} is truncated"))?;
        let cipher = self
            .ciphers
            .get(&key_id)
            .with_context(|| format!("{table} {id} needs key {key_id}, which is not configured"))?;
        let mut buffer = encrypted.to_vec();
        let plaintext_length = cipher
            .open_in_place(nonce.into(), build_associated_data(table, id), &mut buffer)
            .map_err(|_| anyhow!("the ciphertext of {table} {id} failed authentication"))?
            .len();
        buffer.truncate(plaintext_length);
        Ok(buffer)
    }

    pub fn encrypt_json(&self, table: &str, id: Uuid, value: &impl Serialize) -> Result<Vec<u8>> {
        self.encrypt_bytes(table, id, &serde_json::to_vec(value)?)
    }

    pub fn decrypt_json<T: DeserializeOwned>(
        &self,
        table: &str,
        id: Uuid,
        ciphertext: &[u8],
    ) -> Result<T> {
        // serde's message can quote the plaintext, so it must not reach the log.
        serde_json::from_slice(&self.decrypt_bytes(table, id, ciphertext)?)
            .map_err(|_| anyhow!("the plaintext of {table} {id} does not match its type"))
    }
}

/// Parses comma-separated `id:base64` entries, each holding a 32-byte key.
impl FromStr for Keyring {
    type Err = anyhow::Error;

    fn from_str(entries: &str) -> Result<Self> {
        let mut active_key_id = None;
        let mut ciphers = BTreeMap::new();
        for entry in entries.split(',') {
            let (key_id, key) = entry
                .trim()
                .split_once(':')
                .context("an entry is not id:base64")?;
            let key_id: u8 = key_id
                .parse()
                .context("a key id is not a number from 0 to 255")?;
            let key = BASE64_STANDARD
                .decode(key)
                .map_err(|_| anyhow!("key {key_id} is not base64"))?;
            let cipher = RandomizedNonceKey::new(&AES_256_GCM, &key)
                .map_err(|_| anyhow!("key {key_id} has {} bytes, not 32", key.len()))?;
            let distinct_byte_count = key.iter().collect::<BTreeSet<_>>().len();
            ensure!(
                distinct_byte_count >= MIN_DISTINCT_KEY_BYTES,
                "key {key_id} is not random"
            );
            active_key_id.get_or_insert(key_id);
            ensure!(
                ciphers.insert(key_id, Arc::new(cipher)).is_none(),
                "key id {key_id} is repeated"
            );
        }
        Ok(Self {
            active_key_id: active_key_id.context("there is no key")?,
            ciphers,
        })
    }
}

fn build_associated_data(table: &str, id: Uuid) -> Aad<Vec<u8>> {
    Aad::from([table.as_bytes(), id.as_bytes()].concat())
}
