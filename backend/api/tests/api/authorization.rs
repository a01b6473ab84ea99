//! Every operation against every role and status. The table is the files in `authorization/`:
//! each line is a method, a path and the callers that pass the role and status check. A caller is
//! `public`, a role, or `unverified` (pending and rejected professionals of the listed roles).

use std::{collections::BTreeSet, fs};

use nabz_api::{
    identity::{Role, UserStatus},
    server::build_openapi,
};
use nabz_dev::client::{ApiClient, send_request};
use serde_json::json;
use uuid::Uuid;

use crate::support::TestApp;

const TABLE_DIRECTORY: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/tests/api/authorization");
const REFUSAL_CODES: [&str; 3] = ["unauthenticated", "role_not_allowed", "account_not_active"];
const ALL_ROLES: [Role; 4] = [Role::Patient, Role::Doctor, Role::Pharmacist, Role::Admin];
const PROFESSIONAL_ROLES: [Role; 2] = [Role::Doctor, Role::Pharmacist];

struct Row {
    method: String,
    path: String,
    callers: Vec<String>,
}

impl Row {
    fn has_caller(&self, caller: &str) -> bool {
        self.callers
            .iter()
            .any(|listed| listed.eq_ignore_ascii_case(caller))
    }

    fn get_expected_refusal(&self, role: Role, status: UserStatus) -> Option<&'static str> {
        if self.has_caller("public") {
            None
        } else if matches!(status, UserStatus::Suspended | UserStatus::Deleted) {
            Some("unauthenticated")
        } else if !self.has_caller(&format!("{role:?}")) {
            Some("role_not_allowed")
        } else if status != UserStatus::Active && !self.has_caller("unverified") {
            Some("account_not_active")
        } else {
            None
        }
    }

    async fn fetch_refusal(&self, client: &ApiClient) -> Option<&'static str> {
        let unknown_id = Uuid::nil().to_string();
        let segments: Vec<&str> = self
            .path
            .split('/')
            .map(|segment| {
                if segment.starts_with('{') {
                    &unknown_id
                } else {
                    segment
                }
            })
            .collect();
        let mut request = client.build_request(self.method.parse().unwrap(), &segments.join("/"));
        if self.method != "GET" {
            request = request.json(&json!({}));
        }
        let response = send_request(request).await;
        assert!(
            response.status < 500,
            "{} {} failed",
            self.method,
            self.path
        );
        REFUSAL_CODES
            .into_iter()
            .find(|code| response.body["code"] == *code)
    }
}

fn read_table() -> Vec<Row> {
    let mut rows = Vec::new();
    for entry in fs::read_dir(TABLE_DIRECTORY).unwrap() {
        for line in fs::read_to_string(entry.unwrap().path()).unwrap().lines() {
            let mut words = line.split_whitespace().map(str::to_owned);
            if let (Some(method), Some(path)) = (words.next(), words.next()) {
                rows.push(Row {
                    method,
                    path,
                    callers: words.collect(),
                });
            }
        }
    }
    // Signing out ends the session that the other rows use.
    rows.sort_by_key(|row| row.path == "/auth/logout");
    rows
}

async fn assert_table_holds(roles: &[Role], status: UserStatus) {
    let app = TestApp::start().await;
    for &role in roles {
        let account = app.create_account(role, status).await;
        for row in read_table() {
            assert_eq!(
                row.fetch_refusal(&account).await,
                row.get_expected_refusal(role, status),
                "{} {} as {status:?} {role:?}",
                row.method,
                row.path
            );
        }
    }
}

#[test]
fn table_has_a_row_for_every_operation() {
    let document = serde_json::to_value(build_openapi()).unwrap();
    let mut operations = BTreeSet::new();
    for (path, item) in document["paths"].as_object().unwrap() {
        for method in item.as_object().unwrap().keys() {
            operations.insert(format!("{} {path}", method.to_uppercase()));
        }
    }

    let rows: BTreeSet<String> = read_table()
        .iter()
        .map(|row| format!("{} {}", row.method, row.path))
        .collect();

    let mismatches: Vec<_> = operations.symmetric_difference(&rows).collect();
    assert!(
        mismatches.is_empty(),
        "operations and rows differ in {mismatches:?}"
    );
}

#[tokio::test]
async fn anonymous_client_reaches_only_public_operations() {
    let app = TestApp::start().await;
    for row in read_table() {
        let expected = (!row.has_caller("public")).then_some("unauthenticated");
        assert_eq!(
            row.fetch_refusal(&app.anonymous).await,
            expected,
            "{} {}",
            row.method,
            row.path
        );
    }
}

#[tokio::test]
async fn active_account_reaches_only_the_operations_of_its_role() {
    assert_table_holds(&ALL_ROLES, UserStatus::Active).await;
}

#[tokio::test]
async fn pending_professional_reaches_only_unverified_operations() {
    assert_table_holds(&PROFESSIONAL_ROLES, UserStatus::Pending).await;
}

#[tokio::test]
async fn rejected_professional_reaches_only_unverified_operations() {
    assert_table_holds(&PROFESSIONAL_ROLES, UserStatus::Rejected).await;
}

#[tokio::test]
async fn suspended_account_reaches_only_public_operations() {
    assert_table_holds(&ALL_ROLES, UserStatus::Suspended).await;
}

#[tokio::test]
async fn deleted_account_reaches_only_public_operations() {
    assert_table_holds(&ALL_ROLES, UserStatus::Deleted).await;
}
