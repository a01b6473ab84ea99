//! A code is ten characters of Crockford's base 32, which omits letters that resemble digits.

use sha2::{Digest, Sha256};

use crate::text::normalize_digits;

const ALPHABET: &[u8] = b"0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const GROUP_LENGTH: usize = 5;

pub fn generate_code() -> String {
    format!("{}-{}", generate_group(), generate_group())
}

/// Ignores letter case and separators, and reads O as 0, and I and L as 1.
pub fn hash_code(typed_code: &str) -> Vec<u8> {
    let code: String = normalize_digits(typed_code)
        .chars()
        .filter(char::is_ascii_alphanumeric)
        .map(|character| match character.to_ascii_uppercase() {
            'O' => '0',
            'I' | 'L' => '1',
            other => other,
        })
        .collect();
    Sha256::digest(code).to_vec()
}

fn generate_group() -> String {
    (0..GROUP_LENGTH)
        .map(|_| char::from(ALPHABET[rand::random_range(0..ALPHABET.len())]))
        .collect()
}
