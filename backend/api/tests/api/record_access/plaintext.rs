use std::{fs, path::PathBuf, sync::Arc};

use nabz_dev::socket_client::SocketClient;
use serde_json::json;
use sqlx::AssertSqlSafe;
use uuid::Uuid;

use super::{fixture::FullRecord, route_table::list_record_routes};
use crate::support::{TestApp, appointments::WEDNESDAY_SLOT};

const MARKER: &str = "plaintextmarker";

/// Writes the marker to every clinical field, and reads every record.
async fn store_and_read_marker(app: &TestApp) {
    let record = FullRecord::create(app, MARKER).await;
    let FullRecord {
        patient, doctor, ..
    } = &record;

    let mut booking = patient.build_booking(doctor, WEDNESDAY_SLOT);
    booking["reason"] = json!(MARKER);
    patient
        .post("/appointments", booking)
        .await
        .expect_status(201);

    let pharmacist = app.create_pharmacist().await;
    let order_path = format!("/orders/{}", record.create_order(&pharmacist, MARKER).await);
    pharmacist
        .patch(&order_path, json!({ "note": MARKER }))
        .await
        .expect_status(200);
    pharmacist
        .post(&format!("{order_path}/reject"), json!({ "reason": MARKER }))
        .await
        .expect_status(200);

    let thread_request = json!({ "appointmentId": record.fill_ids("{appointment}") });
    let thread = patient.post("/threads", thread_request).await.body;
    let message = json!({ "threadId": thread["id"], "clientId": Uuid::now_v7(), "text": MARKER });
    let mut socket = SocketClient::connect(patient).await;
    socket.send_request("message:send", message).await.unwrap();

    let allergy = json!({ "substance": MARKER, "reaction": MARKER, "severity": MARKER });
    patient
        .post(&patient.build_path("allergies"), allergy)
        .await
        .expect_status(422);
    let entry = json!({ "relation": MARKER, "condition": MARKER });
    patient
        .post_with_idempotency_key(&patient.build_path("family-history"), MARKER, entry)
        .await
        .expect_status(201);
    doctor
        .post("/patient-searches", json!({ "name": MARKER }))
        .await
        .expect_status(200);
    for route in list_record_routes().filter(|route| route.method == "GET") {
        route.send_as(doctor, &record).await;
    }
}

/// Every `table.column` in which some row contains `text`.
async fn find_columns_containing(app: &TestApp, text: &str) -> Vec<String> {
    let columns: Vec<(String, String)> = sqlx::query_as(
        "SELECT CAST(table_name AS CHAR), CAST(column_name AS CHAR)
         FROM information_schema.columns WHERE table_schema = DATABASE()",
    )
    .fetch_all(&app.state.pool)
    .await
    .unwrap();

    let mut matches = Vec::new();
    for (table, column) in columns {
        let query = format!("SELECT 1 FROM `{table}` WHERE INSTR(HEX(`{column}`), HEX(?)) LIMIT 1");
        let row = sqlx::query(AssertSqlSafe(query))
            .bind(text)
            .fetch_optional(&app.state.pool)
            .await
            .unwrap();
        if row.is_some() {
            matches.push(format!("{table}.{column}"));
        }
    }
    matches
}

#[tokio::test]
async fn column_scan_finds_plaintext() {
    let app = TestApp::start().await;
    app.create_admin().await;

    assert_eq!(
        find_columns_containing(&app, "Test Admin").await,
        ["users.name"]
    );
}

#[tokio::test]
async fn marker_is_in_no_table() {
    let app = TestApp::start().await;

    store_and_read_marker(&app).await;

    assert_eq!(find_columns_containing(&app, MARKER).await, [""; 0]);
}

#[tokio::test]
async fn marker_is_in_no_stored_file() {
    let app = TestApp::start().await;

    store_and_read_marker(&app).await;

    let has_marker_by_file: Vec<bool> = fs::read_dir(&app.file_directory)
        .unwrap()
        .map(|entry| fs::read(entry.unwrap().path()).unwrap())
        .map(|content| String::from_utf8_lossy(&content).contains(MARKER))
        .collect();
    assert_eq!(has_marker_by_file, [false, false]);
}

#[tokio::test]
async fn marker_is_in_no_push_notification() {
    let app = TestApp::start().await;

    store_and_read_marker(&app).await;
    app.run_due_jobs().await;

    let notifications = json!(app.fakes.notifier.list_sent_notifications()).to_string();
    assert!(notifications.contains("lab_ordered"));
    assert!(!notifications.contains(MARKER), "{notifications}");
}

#[tokio::test]
async fn marker_is_in_no_log_line_at_any_level() {
    let app = TestApp::start().await;
    let log_path =
        PathBuf::from(env!("CARGO_TARGET_TMPDIR")).join(format!("{}.log", Uuid::now_v7()));
    let subscriber = tracing_subscriber::fmt()
        .with_max_level(tracing::Level::TRACE)
        .with_writer(Arc::new(fs::File::create(&log_path).unwrap()))
        .finish();
    // The test's runtime has one thread, so this subscriber also receives the server's events.
    let _subscriber_guard = tracing::subscriber::set_default(subscriber);

    store_and_read_marker(&app).await;
    app.run_due_jobs().await;

    let log = fs::read_to_string(&log_path).unwrap();
    fs::remove_file(log_path).unwrap();
    assert!(log.contains("/patients/{id}/timeline"));
    assert_eq!(log.lines().find(|line| line.contains(MARKER)), None);
}
