use std::{
    mem,
    sync::{Mutex, MutexGuard, PoisonError},
    time::Duration,
};

use axum::http::StatusCode;

/// Inclusive upper bounds. The last bucket also counts every slower request.
pub const LATENCY_BUCKET_BOUNDS_MS: [u32; 12] =
    [1, 2, 5, 10, 25, 50, 100, 250, 500, 1_000, 5_000, 15_000];

type CountsByBucket = [RequestCounts; LATENCY_BUCKET_BOUNDS_MS.len()];

#[derive(Clone, Copy, Default)]
pub struct RequestCounts {
    pub request_count: u64,
    /// Responses with a 5xx status.
    pub error_count: u64,
}

/// This instance's responses since the counts were last taken.
#[derive(Default)]
pub struct RequestStats(Mutex<CountsByBucket>);

impl RequestStats {
    pub fn record_response(&self, status: StatusCode, latency: Duration) {
        let bucket_index = LATENCY_BUCKET_BOUNDS_MS
            .partition_point(|&bound| Duration::from_millis(bound.into()) < latency)
            .min(LATENCY_BUCKET_BOUNDS_MS.len() - 1);
        let counts = &mut self.lock_counts()[bucket_index];
        counts.request_count += 1;
        counts.error_count += u64::from(status.is_server_error());
    }

    pub fn take_counts(&self) -> CountsByBucket {
        mem::take(&mut self.lock_counts())
    }

    /// Adds back counts that were taken but could not be stored.
    pub fn restore_counts(&self, taken_counts: CountsByBucket) {
        for (counts, taken) in self.lock_counts().iter_mut().zip(taken_counts) {
            counts.request_count += taken.request_count;
            counts.error_count += taken.error_count;
        }
    }

    fn lock_counts(&self) -> MutexGuard<'_, CountsByBucket> {
        self.0.lock().unwrap_or_else(PoisonError::into_inner)
    }
}
