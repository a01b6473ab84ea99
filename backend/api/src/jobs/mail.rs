use super::Job;
use crate::{
    ApiResult, AppState,
    ports::{Mail, call_with_timeout},
};

impl Job for Mail {
    const KIND: &'static str = "send_mail";

    async fn run(self, state: AppState) -> ApiResult<()> {
        Ok(call_with_timeout(state.ports.mailer.send_mail(self)).await?)
    }
}
