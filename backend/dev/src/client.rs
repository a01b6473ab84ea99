//! A small HTTP client for the seed and the integration tests. It panics on a transport error.

use bytes::Bytes;
use reqwest::{
    Method, RequestBuilder,
    header::HeaderMap,
    multipart::{Form, Part},
};
use serde_json::Value;
use url::Url;
use uuid::Uuid;

#[derive(Clone)]
pub struct ApiClient {
    http: reqwest::Client,
    pub base_url: Url,
    pub token: Option<String>,
}

#[derive(Debug)]
pub struct ApiResponse {
    pub url: Url,
    pub status: u16,
    pub headers: HeaderMap,
    pub bytes: Bytes,
    /// Null when the body is not JSON.
    pub body: Value,
}

impl ApiClient {
    pub fn new(base_url: Url) -> Self {
        let http = reqwest::Client::builder()
            .no_proxy()
            .redirect(reqwest::redirect::Policy::none())
            // The dev server speaks plain HTTP, and loading the system's certificates is slow.
            .tls_certs_only([])
            .build()
            .expect("the client configuration is valid");
        Self {
            http,
            base_url,
            token: None,
        }
    }

    pub fn with_token(&self, token: &str) -> Self {
        Self {
            token: Some(token.to_owned()),
            ..self.clone()
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let url = self.base_url.join(path).expect("path is a valid URL path");
        let request = self.http.request(method, url);
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> ApiResponse {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> ApiResponse {
        send_request(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn post_with_idempotency_key(
        &self,
        path: &str,
        key: &str,
        body: Value,
    ) -> ApiResponse {
        let request = self
            .build_request(Method::POST, path)
            .header("idempotency-key", key);
        send_request(request.json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> ApiResponse {
        send_request(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> ApiResponse {
        send_request(self.build_request(Method::PATCH, path).json(&body)).await
    }

    pub async fn delete(&self, path: &str) -> ApiResponse {
        send_request(self.build_request(Method::DELETE, path)).await
    }

    pub async fn upload_file(&self, label: &str, content: &[u8]) -> ApiResponse {
        let form = Form::new()
            .text("label", label.to_owned())
            .part("file", Part::bytes(content.to_vec()).file_name("upload"));
        send_request(self.build_request(Method::POST, "/files").multipart(form)).await
    }
}

pub async fn send_request(request: RequestBuilder) -> ApiResponse {
    let response = request.send().await.expect("the server is reachable");
    let url = response.url().clone();
    let status = response.status().as_u16();
    let headers = response.headers().clone();
    let bytes = response
        .bytes()
        .await
        .expect("the response body is complete");
    let body = serde_json::from_slice(&bytes).unwrap_or_default();
    ApiResponse {
        url,
        status,
        headers,
        bytes,
        body,
    }
}

impl ApiResponse {
    /// Returns the body, or panics with it when the status is another one.
    #[track_caller]
    pub fn expect_status(self, expected_status: u16) -> Value {
        assert_eq!(
            self.status,
            expected_status,
            "{} returned {}",
            self.url.path(),
            self.body
        );
        self.body
    }

    /// Returns the `id` of a 201 response.
    #[track_caller]
    pub fn expect_created_id(self) -> Uuid {
        serde_json::from_value(self.expect_status(201)["id"].take()).expect("the body has an id")
    }

    #[track_caller]
    pub fn expect_problem(self, expected_status: u16, expected_code: &str) {
        assert_eq!(self.expect_status(expected_status)["code"], expected_code);
    }

    #[track_caller]
    pub fn expect_field_error(self, expected_field: &str, expected_code: &str) {
        let body = self.expect_status(422);
        assert_eq!(body["errors"][0]["field"], expected_field, "{body}");
        assert_eq!(body["errors"][0]["code"], expected_code, "{body}");
    }
}
