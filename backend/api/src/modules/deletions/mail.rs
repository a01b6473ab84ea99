use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};

use crate::{
    ApiResult, AppState,
    jobs::Job,
    modules::users::{Language, User},
    ports::Mail,
};

const DELIVERY_PERIOD: TimeDelta = TimeDelta::days(3);

/// Holds the last copy of the account's address, so it expires when the mail cannot be delivered.
#[derive(Serialize, Deserialize)]
pub struct SendDeletionMail {
    mail: Mail,
    expires_at: DateTime<Utc>,
}

impl SendDeletionMail {
    pub fn new(user: &User, now: DateTime<Utc>) -> Self {
        Self {
            mail: compose_confirmation_mail(user),
            expires_at: now + DELIVERY_PERIOD,
        }
    }
}

impl Job for SendDeletionMail {
    const KIND: &'static str = "send_deletion_mail";

    async fn run(self, state: AppState) -> ApiResult<()> {
        if state.now() >= self.expires_at {
            return Ok(());
        }
        self.mail.run(state).await
    }
}

fn compose_confirmation_mail(user: &User) -> Mail {
    let (subject, body) = match user.language {
        Language::En => (
            "Your Nabz account has been deleted",
            "As you asked, your account and contact details have been deleted.\n\n\
             This is the last email that we'll send you.",
        ),
        Language::Ur => (
            "آپ کا نبض اکاؤنٹ حذف کر دیا گیا ہے",
            "آپ کی درخواست پر آپ کا اکاؤنٹ اور رابطے کی تفصیلات حذف کر دی گئی ہیں۔\n\n\
             یہ ہماری طرف سے آخری ای میل ہے۔",
        ),
    };
    Mail {
        to: user.email.clone(),
        subject: subject.to_owned(),
        body: body.to_owned(),
    }
}
