use std::{
    mem,
    sync::{Mutex, PoisonError},
    time::Duration,
};

use axum::http::StatusCode;

/// Inclusive upper bounds. The last bucket also counts every slower request.
pub const LATENCY_BUCKET_BOUNDS_MS: [u32; 12] =
    [1, 2, 5, 10, 25, 50, 100, 250, 500, 1_000, 5_000, 15_000];

#[derive(Default)]
pub struct RequestCounts {
    pub server_error_count: u64,
    pub count_by_latency_bucket: [u64; LATENCY_BUCKET_BOUNDS_MS.len()],
}

/// This instance's responses since the counts were last taken.
#[derive(Default)]
pub struct RequestStats(Mutex<RequestCounts>);

impl RequestStats {
    pub fn record_response(&self, status: StatusCode, latency: Duration) {
        let bucket_index = LATENCY_BUCKET_BOUNDS_MS
            .partition_point(|&bound| Duration::from_millis(bound.into()) < latency)
            .min(LATENCY_BUCKET_BOUNDS_MS.len() - 1);
        let mut counts = self.0.lock().unwrap_or_else(PoisonError::into_inner);
        counts.count_by_latency_bucket[bucket_index] += 1;
        counts.server_error_count += u64::from(status.is_server_error());
    }

    pub fn take_counts(&self) -> RequestCounts {
        mem::take(&mut self.0.lock().unwrap_or_else(PoisonError::into_inner))
    }
}
