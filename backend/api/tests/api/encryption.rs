use nabz_api::encryption::Keyring;
use uuid::Uuid;

const FIRST_KEY: &str = "1:MDEyMzQ1Njc4OWFiY2RlZjAxMjM0NTY3ODlhYmNkZWY=";
const SECOND_KEY: &str = "2:ZmVkY2JhOTg3NjU0MzIxMGZlZGNiYTk4NzY1NDMyMTA=";
const ROW_ID: Uuid = Uuid::nil();

fn parse_keyring(keys: &[&str]) -> Keyring {
    keys.join(",").parse().unwrap()
}

fn encrypt_allergy(keys: &[&str]) -> Vec<u8> {
    parse_keyring(keys)
        .encrypt_bytes("allergies", ROW_ID, b"penicillin")
        .unwrap()
}

#[test]
fn ciphertext_of_an_older_key_still_decrypts() {
    let ciphertext = encrypt_allergy(&[FIRST_KEY]);

    let plaintext =
        parse_keyring(&[SECOND_KEY, FIRST_KEY]).decrypt_bytes("allergies", ROW_ID, &ciphertext);

    assert_eq!(plaintext.unwrap(), b"penicillin");
}

#[test]
fn first_key_encrypts() {
    assert_eq!(encrypt_allergy(&[FIRST_KEY, SECOND_KEY])[0], 1);
}

#[test]
fn ciphertext_is_bound_to_its_row() {
    let ciphertext = encrypt_allergy(&[FIRST_KEY]);

    assert!(
        parse_keyring(&[FIRST_KEY])
            .decrypt_bytes("allergies", Uuid::max(), &ciphertext)
            .is_err()
    );
}

#[test]
fn ciphertext_is_bound_to_its_table() {
    let ciphertext = encrypt_allergy(&[FIRST_KEY]);

    assert!(
        parse_keyring(&[FIRST_KEY])
            .decrypt_bytes("vitals", ROW_ID, &ciphertext)
            .is_err()
    );
}

#[test]
fn short_key_is_refused_with_its_length() {
    let error = "1:c2hvcnQ=".parse::<Keyring>().err().unwrap();

    assert_eq!(error.to_string(), "key 1 has 5 bytes, not 32");
}
