//! Each line of `routes.txt` is a method, a path and, where the route takes one, a valid body.

use std::collections::BTreeSet;

use nabz_api::server::build_openapi;
use nabz_dev::client::{ApiClient, ApiResponse, send_request};

use super::fixture::FullRecord;

const RECORD_PATH_PREFIXES: [&str; 5] = [
    "/patients/{id}",
    "/lab-orders/{id}",
    "/prescriptions/{id}",
    "/files/{id}",
    "/appointments/{id}/note",
];

#[derive(Debug)]
pub struct RecordRoute {
    pub method: &'static str,
    pub path: &'static str,
    body: &'static str,
}

impl RecordRoute {
    pub async fn send_as(&self, client: &ApiClient, record: &FullRecord) -> ApiResponse {
        self.send_to_path(self.path, client, record).await
    }

    pub async fn send_to_path(
        &self,
        path: &str,
        client: &ApiClient,
        record: &FullRecord,
    ) -> ApiResponse {
        let request = client
            .build_request(self.method.parse().unwrap(), &record.fill_ids(path))
            .header("content-type", "application/json")
            .body(record.fill_ids(self.body));
        send_request(request).await
    }
}

pub fn list_record_routes() -> impl Iterator<Item = RecordRoute> {
    include_str!("routes.txt").lines().filter_map(|line| {
        let (method, target) = line.split_once(' ')?;
        let target = target.trim_start();
        let (path, body) = target.split_once(' ').unwrap_or((target, ""));
        Some(RecordRoute { method, path, body })
    })
}

/// Drops the query string and the names of path parameters.
fn format_operation(method: &str, path: &str) -> String {
    let segments: Vec<&str> = path
        .split_once('?')
        .map_or(path, |(path, _)| path)
        .split('/')
        .map(|segment| {
            if segment.starts_with('{') {
                "{}"
            } else {
                segment
            }
        })
        .collect();
    format!("{} {}", method.to_uppercase(), segments.join("/"))
}

#[test]
fn table_lists_every_record_operation() {
    let document = serde_json::to_value(build_openapi()).unwrap();
    let mut operations = BTreeSet::new();
    for (path, item) in document["paths"].as_object().unwrap() {
        if RECORD_PATH_PREFIXES
            .iter()
            .any(|prefix| path.starts_with(prefix))
        {
            let methods = item.as_object().unwrap().keys();
            operations.extend(methods.map(|method| format_operation(method, path)));
        }
    }

    let listed: BTreeSet<String> = list_record_routes()
        .map(|route| format_operation(route.method, route.path))
        .collect();

    let mismatches: Vec<_> = operations.symmetric_difference(&listed).collect();
    assert!(
        mismatches.is_empty(),
        "routes.txt and the API differ in {mismatches:?}"
    );
}
