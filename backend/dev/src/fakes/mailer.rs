use std::sync::{
    Arc, Mutex,
    atomic::{AtomicBool, Ordering},
};

use anyhow::ensure;
use async_trait::async_trait;
use axum::{
    Json, Router,
    response::NoContent,
    routing::{get, put},
};
use nabz_api::ports::{Mail, Mailer};
use serde::Deserialize;
use serde_json::json;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SetFailingRequest {
    is_failing: bool,
}

#[derive(Default)]
pub struct FakeMailer {
    sent_mail: Mutex<Vec<Mail>>,
    is_failing: AtomicBool,
}

impl FakeMailer {
    pub fn list_sent_mail(&self) -> Vec<Mail> {
        self.sent_mail.lock().unwrap().clone()
    }

    pub fn set_failing(&self, is_failing: bool) {
        self.is_failing.store(is_failing, Ordering::Relaxed);
    }

    pub fn create_router(self: Arc<Self>) -> Router {
        let mailer = self.clone();
        let set_failing = move |Json(request): Json<SetFailingRequest>| async move {
            mailer.set_failing(request.is_failing);
            NoContent
        };
        let list_mail = move || async move {
            Json(json!({ "items": self.list_sent_mail(), "nextCursor": null }))
        };
        Router::new()
            .route("/dev/mail", get(list_mail))
            .route("/dev/mailer", put(set_failing))
    }
}

#[async_trait]
impl Mailer for FakeMailer {
    async fn send_mail(&self, mail: Mail) -> anyhow::Result<()> {
        ensure!(
            !self.is_failing.load(Ordering::Relaxed),
            "the fake mailer is set to fail"
        );
        println!("Mail to {}: {}\n{}", mail.to, mail.subject, mail.body);
        self.sent_mail.lock().unwrap().push(mail);
        Ok(())
    }
}
