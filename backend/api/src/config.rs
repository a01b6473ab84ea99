use url::Url;

use crate::encryption::Keyring;

pub struct Config {
    /// The address at which phones and the payment gateway reach this server.
    pub public_url: Url,
    pub session_secret: String,
    pub keyring: Keyring,
    pub bcrypt_cost: u32,
    /// An IP address may use this many times an account's rate limit, because mobile carriers
    /// put many subscribers behind one address.
    pub accounts_per_ip: u32,
    /// The number of reverse proxies in front of the server that append to `X-Forwarded-For`.
    pub trusted_proxy_count: usize,
    pub turn: Option<TurnConfig>,
}

/// The operator's coturn server, which relays video calls.
pub struct TurnConfig {
    pub urls: Vec<String>,
    /// coturn's `static-auth-secret`.
    pub secret: String,
}
