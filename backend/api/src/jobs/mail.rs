use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};

use super::{Job, enqueue_job};
use crate::{
    ApiResult, AppState,
    database::Transaction,
    ports::{Mail, call_with_timeout},
};

const DELIVERY_PERIOD: TimeDelta = TimeDelta::days(3);

/// Holds a copy of an address, which must not outlive its account, so undelivered mail expires.
#[derive(Serialize, Deserialize)]
pub struct SendMail {
    mail: Mail,
    expires_at: DateTime<Utc>,
}

impl Job for SendMail {
    const KIND: &'static str = "send_mail";

    async fn run(self, state: AppState) -> ApiResult<()> {
        if state.now() >= self.expires_at {
            return Ok(());
        }
        Ok(call_with_timeout(state.ports.mailer.send_mail(self.mail)).await?)
    }
}

pub async fn enqueue_mail(transaction: &mut Transaction<'_>, mail: Mail) -> ApiResult<()> {
    let expires_at = transaction.now() + DELIVERY_PERIOD;
    enqueue_job(transaction, &SendMail { mail, expires_at }).await
}
