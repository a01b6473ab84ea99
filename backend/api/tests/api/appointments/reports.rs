use nabz_dev::client::ApiResponse;
use serde_json::json;

use crate::support::{
    TestApp,
    appointments::{TestBooking, start_app_with_appointment},
    patients::TestPatient,
};

async fn post_report(patient: &TestPatient, booking: TestBooking) -> ApiResponse {
    patient
        .post(
            &booking.build_path("report"),
            json!({ "reason": "doctor_absent" }),
        )
        .await
}

async fn post_decision(app: &TestApp, booking: TestBooking, decision: &str) -> ApiResponse {
    let path = format!("/admin/appointment-reports/{}/{decision}", booking.id);
    app.create_admin()
        .await
        .post(&path, json!({ "reason": "Spoke to both" }))
        .await
}

async fn start_app_with_reported_no_show() -> (TestApp, TestPatient, TestBooking) {
    let (app, patient, doctor, booking) = start_app_with_appointment().await;
    app.set_time("2027-03-03 10:15:00");
    booking
        .post_transition(&doctor, "no-show")
        .await
        .expect_status(200);
    post_report(&patient, booking).await.expect_status(200);
    (app, patient, booking)
}

#[tokio::test]
async fn report_is_refused_outside_its_period() {
    let (app, patient, _, booking) = start_app_with_appointment().await;

    for now in ["2027-03-03 10:14:59", "2027-03-17 10:00:00"] {
        app.set_time(now);
        post_report(&patient, booking)
            .await
            .expect_problem(409, "report_not_allowed");
    }
}

#[tokio::test]
async fn open_report_is_listed_for_admins() {
    let (app, _, _) = start_app_with_reported_no_show().await;

    let response = app
        .create_admin()
        .await
        .get("/admin/appointment-reports")
        .await;

    assert_eq!(
        response.expect_status(200)["items"][0]["reason"],
        "doctor_absent"
    );
}

#[tokio::test]
async fn admin_refunds_a_reported_appointment() {
    let (app, patient, booking) = start_app_with_reported_no_show().await;

    post_decision(&app, booking, "refund")
        .await
        .expect_status(204);

    assert_eq!(
        patient.get_payment(booking.payment_id).await["status"],
        "refund_pending"
    );
}

#[tokio::test]
async fn refund_is_audited_with_its_reason() {
    let (app, _, booking) = start_app_with_reported_no_show().await;

    post_decision(&app, booking, "refund")
        .await
        .expect_status(204);

    let entries = "audit_entries WHERE action = 'refund' AND reason = 'Spoke to both'";
    assert_eq!(app.count_rows(entries).await, 1);
}

#[tokio::test]
async fn dismissed_report_is_final() {
    let (app, patient, booking) = start_app_with_reported_no_show().await;

    post_decision(&app, booking, "dismiss")
        .await
        .expect_status(204);

    post_report(&patient, booking)
        .await
        .expect_problem(409, "report_not_allowed");
    post_decision(&app, booking, "refund")
        .await
        .expect_problem(409, "report_not_open");
    assert_eq!(
        patient.get_payment(booking.payment_id).await["status"],
        "paid"
    );
}

#[tokio::test]
async fn automatic_refund_closes_an_open_report() {
    let (app, patient, _, booking) = start_app_with_appointment().await;
    app.set_time("2027-03-03 10:15:00");
    post_report(&patient, booking).await.expect_status(200);
    app.set_time("2027-03-07 10:00:00");

    app.run_scheduled_task("close_overdue_appointments").await;

    assert_eq!(
        patient.get_appointment(booking.id).await["reportStatus"],
        "refunded"
    );
}
