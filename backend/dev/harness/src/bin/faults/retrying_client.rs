use std::{
    collections::BTreeMap,
    sync::Mutex,
    time::{Duration, Instant},
};

use anyhow::{Result, ensure};
use nabz_dev::client::ApiClient;
use nabz_harness::deployment::Instance;
use rand::seq::IndexedRandom;
use reqwest::{RequestBuilder, StatusCode};
use serde_json::Value;
use uuid::Uuid;

const RETRY_DELAY: Duration = Duration::from_millis(100);
const RETRY_TIMEOUT: Duration = Duration::from_secs(120);

/// Stands for a load balancer and a user who taps "Try again": it repeats a request on a random
/// instance, with the same idempotency key, until the reply is final.
pub struct RetryingClient {
    instance_clients: Vec<ApiClient>,
    /// `None` counts attempts that got no reply.
    pub attempt_count_by_status: Mutex<BTreeMap<Option<StatusCode>, usize>>,
}

pub struct Reply {
    pub status: StatusCode,
    pub text: String,
}

impl Reply {
    pub fn parse_success(&self) -> Result<Value> {
        ensure!(
            self.status.is_success(),
            "unexpected {}: {}",
            self.status,
            self.text
        );
        Ok(serde_json::from_str(&self.text)?)
    }
}

impl RetryingClient {
    pub fn new(instances: &[Instance]) -> Self {
        Self {
            instance_clients: instances
                .iter()
                .map(|instance| instance.client.clone())
                .collect(),
            attempt_count_by_status: Mutex::default(),
        }
    }

    pub async fn send_request(
        &self,
        account: &ApiClient,
        build_request: impl Fn(&ApiClient) -> RequestBuilder,
    ) -> Result<Reply> {
        let idempotency_key = Uuid::now_v7().to_string();
        let started_at = Instant::now();
        loop {
            let instance_client = self.instance_clients.choose(&mut rand::rng()).unwrap();
            let request = build_request(instance_client)
                .bearer_auth(account.token.as_ref().unwrap())
                .header("idempotency-key", &idempotency_key);
            let reply = send_once(request).await.ok();
            let status = reply.as_ref().map(|reply| reply.status);
            *self
                .attempt_count_by_status
                .lock()
                .unwrap()
                .entry(status)
                .or_default() += 1;
            if let Some(reply) = reply.filter(|reply| is_final(reply.status)) {
                return Ok(reply);
            }
            ensure!(
                started_at.elapsed() < RETRY_TIMEOUT,
                "a request still failed after {RETRY_TIMEOUT:?}"
            );
            tokio::time::sleep(RETRY_DELAY).await;
        }
    }
}

fn is_final(status: StatusCode) -> bool {
    !status.is_server_error() && status != StatusCode::TOO_MANY_REQUESTS
}

async fn send_once(request: RequestBuilder) -> reqwest::Result<Reply> {
    let response = request.send().await?;
    Ok(Reply {
        status: response.status(),
        text: response.text().await?,
    })
}
