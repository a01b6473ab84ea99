use std::sync::{Arc, Mutex};

use axum::{Json, Router, response::NoContent, routing::put};
use chrono::{DateTime, TimeDelta, Utc};
use nabz_api::ports::Clock;
use serde::Deserialize;

enum Setting {
    Offset(TimeDelta),
    Frozen(DateTime<Utc>),
}

pub struct AdjustableClock(Mutex<Setting>);

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SetOffsetRequest {
    offset_seconds: i32,
}

impl AdjustableClock {
    /// Lets the clock run at `offset` from system time.
    pub fn set_offset(&self, offset: TimeDelta) {
        *self.0.lock().unwrap() = Setting::Offset(offset);
    }

    pub fn freeze_at(&self, instant: DateTime<Utc>) {
        *self.0.lock().unwrap() = Setting::Frozen(instant);
    }

    pub fn create_router(self: Arc<Self>) -> Router {
        let set_offset = move |Json(request): Json<SetOffsetRequest>| async move {
            self.set_offset(TimeDelta::seconds(request.offset_seconds.into()));
            NoContent
        };
        Router::new().route("/dev/clock", put(set_offset))
    }
}

impl Default for AdjustableClock {
    fn default() -> Self {
        Self(Mutex::new(Setting::Offset(TimeDelta::zero())))
    }
}

impl Clock for AdjustableClock {
    fn now(&self) -> DateTime<Utc> {
        match *self.0.lock().unwrap() {
            Setting::Offset(offset) => Utc::now() + offset,
            Setting::Frozen(instant) => instant,
        }
    }
}
