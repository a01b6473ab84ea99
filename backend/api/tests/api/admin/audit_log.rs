use nabz_dev::accounts::Account;
use serde_json::{Value, json};

use super::change_status;
use crate::support::{TestApp, json::collect_field};

/// The admin suspends on 1 March at 23:59:59 and restores at midnight. A doctor is denied a read
/// on 3 March at midnight.
async fn start_app_with_entries() -> (TestApp, Account) {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;
    let patient = app.create_patient().await;
    app.set_time("2027-03-01 23:59:59");
    change_status(&admin, patient.id, "suspend").await;
    app.set_time("2027-03-02 00:00:00");
    change_status(&admin, patient.id, "restore").await;
    app.set_time("2027-03-03 00:00:00");
    app.create_doctor()
        .await
        .get(&patient.build_path("allergies"))
        .await;
    (app, admin)
}

async fn list_entries(admin: &Account, query: &str) -> Value {
    admin
        .get(&format!("/audit-entries?{query}"))
        .await
        .expect_status(200)
}

#[tokio::test]
async fn filters_by_actor() {
    let (_app, admin) = start_app_with_entries().await;

    let page = list_entries(&admin, &format!("actorId={}", admin.id)).await;

    assert_eq!(
        collect_field(&page["items"], "action"),
        json!(["restore", "suspend"])
    );
}

#[tokio::test]
async fn filters_by_action() {
    let (_app, admin) = start_app_with_entries().await;

    let page = list_entries(&admin, "action=suspend").await;

    assert_eq!(
        collect_field(&page["items"], "reason"),
        json!(["Complaint 41"])
    );
}

#[tokio::test]
async fn filters_by_inclusive_pakistan_dates() {
    let (_app, admin) = start_app_with_entries().await;

    let page = list_entries(&admin, "fromDate=2027-03-02&toDate=2027-03-02").await;

    assert_eq!(collect_field(&page["items"], "action"), json!(["restore"]));
}

#[tokio::test]
async fn next_page_continues_after_the_cursor() {
    let (_app, admin) = start_app_with_entries().await;
    let first_page = list_entries(&admin, "limit=1").await;

    let cursor = first_page["nextCursor"].as_str().unwrap();
    let page = list_entries(&admin, &format!("cursor={cursor}")).await;

    assert_eq!(
        collect_field(&page["items"], "action"),
        json!(["restore", "suspend"])
    );
}

#[tokio::test]
async fn entry_of_a_record_read_names_the_actor_and_not_the_patient() {
    let (_app, admin) = start_app_with_entries().await;

    let entry = &list_entries(&admin, "action=read").await["items"][0];

    assert_eq!(entry["actorName"], "Test Doctor");
    assert_eq!(entry["isDenied"], true);
    assert!(entry["targetId"].is_null());
    assert!(entry["targetName"].is_null());
}
