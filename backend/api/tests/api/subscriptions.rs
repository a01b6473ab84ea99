use nabz_api::ports::ChargeStatus::{Failed, Paid};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestApp, patients::TestPatient, subscriptions::build_plan};

async fn start_app_with_plan() -> (TestApp, TestPatient, Uuid) {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let plan_id = app.create_plan(build_plan()).await;
    (app, patient, plan_id)
}

async fn update_plan(app: &TestApp, plan_id: Uuid, field: &str, value: Value) {
    let mut plan = build_plan();
    plan[field] = value;
    let admin = app.create_admin().await;
    admin
        .put(&format!("/admin/plans/{plan_id}"), plan)
        .await
        .expect_status(200);
}

async fn build_transition_path(patient: &TestPatient, transition: &str) -> String {
    let subscription = patient.get_subscription().await;
    format!(
        "/subscriptions/{}/{transition}",
        subscription["id"].as_str().unwrap()
    )
}

#[tokio::test]
async fn failed_payment_starts_no_subscription() {
    let (app, patient, plan_id) = start_app_with_plan().await;

    app.send_callback(patient.start_purchase(plan_id).await, Failed)
        .await;

    assert_eq!(patient.get_subscription().await, Value::Null);
}

#[tokio::test]
async fn early_renewal_extends_from_the_current_end() {
    let (app, patient, plan_id) = start_app_with_plan().await;
    app.buy_plan(&patient, plan_id).await;
    app.set_time("2027-03-20 15:00:00");

    app.buy_plan(&patient, plan_id).await;

    assert_eq!(
        patient.get_subscription().await["endsAt"],
        "2027-04-30T04:00:00Z"
    );
}

#[tokio::test]
async fn renewal_after_the_end_counts_from_the_payment() {
    let (app, patient, plan_id) = start_app_with_plan().await;
    app.buy_plan(&patient, plan_id).await;
    app.set_time("2027-04-10 15:00:00");

    app.buy_plan(&patient, plan_id).await;

    assert_eq!(
        patient.get_subscription().await["endsAt"],
        "2027-05-10T10:00:00Z"
    );
}

#[tokio::test]
async fn plan_without_home_visits_does_not_extend_one_with_them() {
    let (app, patient, plan_id) = start_app_with_plan().await;
    app.buy_plan(&patient, plan_id).await;
    let basic_plan =
        json!({ "name": "Basic", "pricePkr": 100, "periodDays": 7, "includesHomeVisit": false });

    app.buy_plan(&patient, app.create_plan(basic_plan).await)
        .await;

    assert_eq!(
        patient.get_subscription().await["endsAt"],
        "2027-03-31T04:00:00Z"
    );
}

#[tokio::test]
async fn subscription_reads_as_expired_without_a_job() {
    let (app, patient, plan_id) = start_app_with_plan().await;
    app.buy_plan(&patient, plan_id).await;

    app.set_time("2027-03-31 09:00:00");

    assert_eq!(patient.get_subscription().await["status"], "expired");
}

#[tokio::test]
async fn expiry_is_notified_once() {
    let (app, patient, plan_id) = start_app_with_plan().await;
    app.buy_plan(&patient, plan_id).await;
    app.set_time("2027-03-31 09:00:00");

    app.run_scheduled_task("expire_subscriptions").await;
    app.run_scheduled_task("expire_subscriptions").await;

    assert_eq!(
        app.count_notifications_of_kind("subscription_expired")
            .await,
        1
    );
}

#[tokio::test]
async fn price_change_leaves_a_past_payment_unchanged() {
    let (app, patient, plan_id) = start_app_with_plan().await;
    let payment_id = app.buy_plan(&patient, plan_id).await;

    update_plan(&app, plan_id, "pricePkr", json!(1500)).await;

    assert_eq!(patient.get_payment(payment_id).await["amountPkr"], 990);
}

#[tokio::test]
async fn purchase_keeps_the_period_that_was_offered_at_checkout() {
    let (app, patient, plan_id) = start_app_with_plan().await;
    let payment_id = patient.start_purchase(plan_id).await;
    update_plan(&app, plan_id, "periodDays", json!(7)).await;

    app.send_callback(payment_id, Paid).await;

    assert_eq!(
        patient.get_subscription().await["endsAt"],
        "2027-03-31T04:00:00Z"
    );
}

#[tokio::test]
async fn retired_plan_is_not_listed() {
    let (app, patient, plan_id) = start_app_with_plan().await;

    update_plan(&app, plan_id, "isRetired", json!(true)).await;

    assert_eq!(
        patient.get("/plans").await.expect_status(200)["items"],
        json!([])
    );
}

#[tokio::test]
async fn retired_plan_cannot_be_purchased() {
    let (app, patient, plan_id) = start_app_with_plan().await;

    update_plan(&app, plan_id, "isRetired", json!(true)).await;

    let response = patient
        .post(&format!("/plans/{plan_id}/purchases"), json!({}))
        .await;
    response.expect_problem(409, "plan_retired");
}

#[tokio::test]
async fn subscriber_cancels_a_subscription() {
    let (app, patient, plan_id) = start_app_with_plan().await;
    app.buy_plan(&patient, plan_id).await;
    let path = build_transition_path(&patient, "cancel").await;

    let response = patient.post(&path, json!({})).await;

    assert_eq!(response.expect_status(200)["status"], "cancelled");
}

#[tokio::test]
async fn another_patient_cannot_cancel_a_subscription() {
    let (app, patient, plan_id) = start_app_with_plan().await;
    app.buy_plan(&patient, plan_id).await;
    let path = build_transition_path(&patient, "cancel").await;

    let response = app.create_patient().await.post(&path, json!({})).await;

    response.expect_problem(403, "access_denied");
}

#[tokio::test]
async fn admin_adds_days_to_a_subscription() {
    let (app, patient, plan_id) = start_app_with_plan().await;
    app.buy_plan(&patient, plan_id).await;
    let path = format!("/admin{}", build_transition_path(&patient, "extend").await);

    let request = json!({ "dayCount": 5, "reason": "Outage" });
    let response = app.create_admin().await.post(&path, request).await;

    assert_eq!(
        response.expect_status(200)["endsAt"],
        "2027-04-05T04:00:00Z"
    );
}

#[tokio::test]
async fn extension_is_audited_with_its_reason() {
    let (app, patient, plan_id) = start_app_with_plan().await;
    app.buy_plan(&patient, plan_id).await;
    let path = format!("/admin{}", build_transition_path(&patient, "extend").await);

    let request = json!({ "dayCount": 5, "reason": "Outage" });
    app.create_admin().await.post(&path, request).await;

    assert_eq!(
        app.count_rows("audit_entries WHERE reason = 'Outage'")
            .await,
        1
    );
}

#[tokio::test]
async fn subscription_that_an_admin_cancels_leaves_the_active_list() {
    let (app, patient, plan_id) = start_app_with_plan().await;
    app.buy_plan(&patient, plan_id).await;
    let admin = app.create_admin().await;
    let path = format!("/admin{}", build_transition_path(&patient, "cancel").await);

    admin
        .post(&path, json!({ "reason": "Asked by phone" }))
        .await
        .expect_status(200);

    let page = admin
        .get("/admin/subscriptions?status=active")
        .await
        .expect_status(200);
    assert_eq!(page["items"], json!([]));
}
