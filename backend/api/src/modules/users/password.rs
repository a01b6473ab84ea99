use crate::AppState;

const MIN_PASSWORD_CHARACTERS: usize = 8;
/// bcrypt reads 72 bytes, including a terminator.
const MAX_PASSWORD_BYTES: usize = 71;

/// A garde rule for a new password.
pub fn validate_password(password: &str, _: &()) -> garde::Result {
    if password.chars().count() < MIN_PASSWORD_CHARACTERS {
        return Err(garde::Error::new(format!(
            "password has fewer than {MIN_PASSWORD_CHARACTERS} characters"
        )));
    }
    if password.len() > MAX_PASSWORD_BYTES {
        return Err(garde::Error::new(format!(
            "password exceeds {MAX_PASSWORD_BYTES} bytes"
        )));
    }
    Ok(())
}

/// The caller holds no database connection.
pub async fn hash_password(state: &AppState, password: String) -> anyhow::Result<String> {
    let cost = state.config.bcrypt_cost;
    let _permit = state.password_hash_permits.acquire().await?;
    Ok(tokio::task::spawn_blocking(move || bcrypt::non_truncating_hash(password, cost)).await??)
}

/// Without a `password_hash` it still hashes, so the response time does not reveal whether an
/// account exists. The caller holds no database connection.
pub async fn verify_password(
    state: &AppState,
    password: String,
    password_hash: Option<String>,
) -> anyhow::Result<bool> {
    if password.len() > MAX_PASSWORD_BYTES {
        return Ok(false);
    }
    let Some(password_hash) = password_hash else {
        hash_password(state, password).await?;
        return Ok(false);
    };
    let _permit = state.password_hash_permits.acquire().await?;
    let verification = tokio::task::spawn_blocking(move || {
        bcrypt::non_truncating_verify(password, &password_hash)
    });
    Ok(verification.await??)
}
