//! Seeded bad requests and socket frames, derived from the OpenAPI document and sent to the seeded
//! server as every role. None may cause a server error. A panic counts, because it becomes a 500.

mod bad_values;
mod generator;

use std::collections::{BTreeMap, BTreeSet};

use nabz_api::server::build_openapi;
use nabz_dev::{
    accounts::read_dev_accounts,
    client::{ApiClient, send_request},
    seed::seed_empty_database,
    socket_client::SocketClient,
};
use reqwest::RequestBuilder;
use serde_json::Value;

use crate::support::TestApp;
use generator::Generator;

const SEED: u64 = 1;
const REQUEST_COUNT: usize = 10_000;
const FRAME_COUNT: usize = 1_000;
/// These would end the sessions that send the other requests.
const EXCLUDED_PATH_PARTS: [&str; 3] = ["/logout", "/sessions/", "/suspend"];
/// Each event that a client sends, and the schema of its payload.
const CLIENT_FRAMES: [(&str, &str); 4] = [
    ("message:send", "SendMessageRequest"),
    ("message:read", "MarkReadRequest"),
    ("call:signal", "SendCallSignal"),
    ("call:ring", "RingCallParticipant"),
];

struct Operation {
    method: String,
    path: String,
    definition: Value,
}

/// An account, with a generator that knows the ids in the replies that the account received.
struct Caller {
    client: ApiClient,
    generator: Generator,
    refused_operation_indexes: BTreeSet<usize>,
}

async fn start_seeded_app(document: &Value) -> (TestApp, Vec<Caller>) {
    let app = TestApp::start().await;
    app.fakes.clock.freeze_at(chrono::Utc::now());
    seed_empty_database(app.state.pool.clone(), app.file_directory.clone(), 1_000)
        .await
        .unwrap();

    let mut accounts = read_dev_accounts();
    accounts.dedup_by_key(|account| (account.role, account.status));
    let mut callers = Vec::new();
    for (seed, account) in (SEED..).zip(accounts) {
        let session = app
            .sign_in(&account.email, &account.password)
            .await
            .expect_status(200);
        callers.push(Caller {
            client: app.anonymous.with_token(session["token"].as_str().unwrap()),
            generator: Generator::new(seed, document.clone()),
            refused_operation_indexes: BTreeSet::new(),
        });
    }
    (app, callers)
}

fn list_operations(document: &Value) -> Vec<Operation> {
    let mut operations = Vec::new();
    for (path, item) in document["paths"].as_object().unwrap() {
        for (method, definition) in item.as_object().unwrap() {
            operations.push(Operation {
                method: method.to_uppercase(),
                path: path.clone(),
                definition: definition.clone(),
            });
        }
    }
    operations.retain(|operation| {
        !EXCLUDED_PATH_PARTS
            .iter()
            .any(|part| operation.path.contains(part))
    });
    operations
}

fn format_parameter(value: &Value) -> String {
    let text = value
        .as_str()
        .map_or_else(|| value.to_string(), str::to_owned);
    text.chars().take(2_000).collect()
}

impl Caller {
    fn build_request(&mut self, operation: &Operation, is_corrupted: bool) -> RequestBuilder {
        let mut input = self
            .generator
            .generate_input(&operation.path, &operation.definition);
        if is_corrupted {
            self.generator.corrupt_input(&mut input);
        }
        let mut path = operation.path.clone();
        for (name, value) in &input.path_parameters {
            let encoded: String =
                url::form_urlencoded::byte_serialize(format_parameter(value).as_bytes()).collect();
            path = path.replace(&format!("{{{name}}}"), &encoded);
        }
        let query: Vec<_> = input
            .query_parameters
            .iter()
            .map(|(name, value)| (name, format_parameter(value)))
            .collect();
        let request = self
            .client
            .build_request(operation.method.parse().unwrap(), &path)
            .query(&query);
        match input.body {
            Some(body) => request.json(&body),
            None => request,
        }
    }

    /// Reads every list, so that bad requests name real records and pass the access checks.
    async fn collect_ids(&mut self, operations: &[Operation]) {
        for _ in 0..3 {
            for operation in operations
                .iter()
                .filter(|operation| operation.method == "GET")
            {
                let response = send_request(self.build_request(operation, false)).await;
                self.generator.collect_ids(&operation.path, &response.body);
            }
        }
    }
}

#[tokio::test]
async fn generated_bad_requests_cause_no_server_error() {
    let document = serde_json::to_value(build_openapi()).unwrap();
    let mut operations = list_operations(&document);
    let (_app, mut callers) = start_seeded_app(&document).await;
    for caller in &mut callers {
        caller.collect_ids(&operations).await;
    }
    operations.retain(|operation| {
        ["parameters", "requestBody"]
            .iter()
            .any(|name| operation.definition.get(name).is_some())
    });

    let mut failures = BTreeMap::new();
    let mut sent_count = 0;
    while sent_count < REQUEST_COUNT {
        for (index, operation) in operations.iter().enumerate() {
            for caller in callers
                .iter_mut()
                .filter(|caller| !caller.refused_operation_indexes.contains(&index))
            {
                let response = send_request(caller.build_request(operation, true)).await;
                sent_count += 1;
                if response.body["code"] == "role_not_allowed"
                    || response.body["code"] == "account_not_active"
                {
                    caller.refused_operation_indexes.insert(index);
                } else if response.status >= 500 {
                    failures.insert((&operation.method, &operation.path), response.status);
                }
            }
        }
    }

    assert_eq!(failures, BTreeMap::new());
    // An ended session would have turned every later request into a harmless 401.
    for caller in callers {
        caller.client.get("/me").await.expect_status(200);
    }
}

#[tokio::test]
async fn generated_bad_socket_frames_cause_no_server_error() {
    let document = serde_json::to_value(build_openapi()).unwrap();
    let (_app, mut callers) = start_seeded_app(&document).await;
    let patient = &mut callers[0];
    patient.collect_ids(&list_operations(&document)).await;
    let mut socket = SocketClient::connect(&patient.client).await;

    for (event, schema_name) in CLIENT_FRAMES.iter().cycle().take(FRAME_COUNT) {
        let mut payload = patient
            .generator
            .generate_value(&document["components"]["schemas"][schema_name], "");
        patient.generator.corrupt_value(&mut payload);

        if let Err(problem) = socket.send_request(event, payload).await {
            assert!(
                problem["status"].as_u64().unwrap() < 500,
                "{event}: {problem}"
            );
        }
    }
}
