//! Limits on load. Each instance counts in its own memory.

use std::{net::IpAddr, num::NonZeroU32};

use governor::{DefaultKeyedRateLimiter, Quota, clock::Clock};
use uuid::Uuid;

use crate::{ApiError, ApiResult};

const UPLOADS_PER_MINUTE: u32 = 30;
const MESSAGES_PER_MINUTE: u32 = 120;
/// A call sends 20 presence signals a minute, and a few dozen candidates for each attempt.
const CALL_FRAMES_PER_MINUTE: u32 = 300;

pub struct RateLimiters {
    pub uploads: RateLimiter,
    pub messages: RateLimiter,
    pub call_frames: RateLimiter,
}

impl RateLimiters {
    pub fn new(accounts_per_ip: u32) -> Self {
        Self {
            uploads: RateLimiter::new("upload", UPLOADS_PER_MINUTE, accounts_per_ip),
            messages: RateLimiter::new("message", MESSAGES_PER_MINUTE, accounts_per_ip),
            call_frames: RateLimiter::new("call frame", CALL_FRAMES_PER_MINUTE, accounts_per_ip),
        }
    }

    pub fn remove_idle_keys(&self) {
        for limiter in [&self.uploads, &self.messages, &self.call_frames] {
            limiter.by_account.retain_recent();
            limiter.by_ip.retain_recent();
        }
    }
}

pub struct RateLimiter {
    name: &'static str,
    by_account: DefaultKeyedRateLimiter<Uuid>,
    by_ip: DefaultKeyedRateLimiter<IpAddr>,
}

impl RateLimiter {
    fn new(name: &'static str, per_minute: u32, accounts_per_ip: u32) -> Self {
        let build_quota =
            |count| Quota::per_minute(NonZeroU32::new(count).unwrap_or(NonZeroU32::MIN));
        Self {
            name,
            by_account: governor::RateLimiter::keyed(build_quota(per_minute)),
            by_ip: governor::RateLimiter::keyed(build_quota(
                per_minute.saturating_mul(accounts_per_ip),
            )),
        }
    }

    pub fn count_request(&self, user_id: Uuid, ip: IpAddr) -> ApiResult<()> {
        self.by_account
            .check_key(&user_id)
            .and_then(|()| self.by_ip.check_key(&ip))
            .map_err(|not_until| ApiError::RateLimited {
                limit_name: self.name,
                retry_after: not_until.wait_time_from(self.by_account.clock().now()),
            })
    }
}
