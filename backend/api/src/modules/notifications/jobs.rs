//! Both jobs read the notification when they run, and skip one that was read or deleted.

use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::{
    repository,
    texts::{get_mail_footer, get_text},
};
use crate::{
    ApiResult, AppState,
    database::Context,
    jobs::Job,
    ports::{Mail, PushNotification, call_with_timeout},
};

#[derive(Serialize, Deserialize)]
pub struct SendPush {
    pub notification_id: Uuid,
}

impl Job for SendPush {
    const KIND: &'static str = "send_push";

    async fn run(self, state: AppState) -> ApiResult<()> {
        let mut context = Context::acquire(&state).await?;
        let Some(unread) =
            repository::find_unread_notification(&mut context, self.notification_id).await?
        else {
            return Ok(());
        };
        context.release();

        let text = get_text(unread.kind, unread.language)?;
        let push = PushNotification {
            id: self.notification_id,
            user_id: unread.user_id,
            kind: unread.kind,
            target_id: unread.target_id,
            title: text.title.clone(),
            body: text.body.clone(),
        };
        Ok(call_with_timeout(
            state
                .ports
                .notifier
                .send_notification(push, &unread.push_tokens),
        )
        .await?)
    }
}

/// A push cannot wake a closed app, so a time-critical notification is also emailed.
#[derive(Serialize, Deserialize)]
pub struct SendFallbackMail {
    pub notification_id: Uuid,
}

impl Job for SendFallbackMail {
    const KIND: &'static str = "send_fallback_mail";

    async fn run(self, state: AppState) -> ApiResult<()> {
        let mut context = Context::acquire(&state).await?;
        let Some(unread) =
            repository::find_unread_notification(&mut context, self.notification_id).await?
        else {
            return Ok(());
        };
        let text = get_text(unread.kind, unread.language)?;
        let mail = Mail {
            to: unread.email,
            subject: text.title.clone(),
            body: format!("{}\n\n{}", text.body, get_mail_footer(unread.language)),
        };
        context.release();
        Ok(call_with_timeout(state.ports.mailer.send_mail(mail)).await?)
    }
}
