use serde_json::json;

use crate::support::appointments::{WEDNESDAY_SLOT, start_app_with_appointment};

#[tokio::test]
async fn doctor_completes_from_the_start_time() {
    let (app, _, doctor, booking) = start_app_with_appointment().await;

    app.set_time("2027-03-03 09:59:59");
    let early_response = booking.post_transition(&doctor, "complete").await;
    app.set_time("2027-03-03 10:00:00");
    let response = booking.post_transition(&doctor, "complete").await;

    early_response.expect_problem(409, "appointment_not_due");
    assert_eq!(response.expect_status(200)["status"], "completed");
}

#[tokio::test]
async fn doctor_marks_no_show_from_15_minutes_after_the_start() {
    let (app, _, doctor, booking) = start_app_with_appointment().await;

    app.set_time("2027-03-03 10:14:59");
    let early_response = booking.post_transition(&doctor, "no-show").await;
    app.set_time("2027-03-03 10:15:00");
    let response = booking.post_transition(&doctor, "no-show").await;

    early_response.expect_problem(409, "appointment_not_due");
    assert_eq!(response.expect_status(200)["status"], "no_show");
}

#[tokio::test]
async fn cancelled_appointment_cannot_be_completed() {
    let (app, patient, doctor, booking) = start_app_with_appointment().await;
    booking
        .post_transition(&patient, "cancel")
        .await
        .expect_status(200);
    app.set_time(WEDNESDAY_SLOT);

    let response = booking.post_transition(&doctor, "complete").await;

    response.expect_problem(409, "appointment_changed");
}

#[tokio::test]
async fn appointment_without_records_is_refunded_72_hours_after_its_end() {
    let (app, patient, _, booking) = start_app_with_appointment().await;

    for (now, expected_status) in [
        ("2027-03-06 10:29:59", "paid"),
        ("2027-03-06 10:30:00", "refund_pending"),
    ] {
        app.set_time(now);
        app.run_scheduled_task("close_overdue_appointments").await;
        assert_eq!(
            patient.get_payment(booking.payment_id).await["status"],
            expected_status
        );
    }
}

#[tokio::test]
async fn appointment_with_a_note_is_completed_72_hours_after_its_end() {
    let (app, patient, doctor, booking) = start_app_with_appointment().await;
    app.set_time(WEDNESDAY_SLOT);
    let note = json!({ "complaint": "Headache", "diagnosis": "Migraine", "advice": "Rest" });
    doctor
        .put(&booking.build_path("note"), note)
        .await
        .expect_status(200);

    app.set_time("2027-03-06 10:30:00");
    app.run_scheduled_task("close_overdue_appointments").await;

    assert_eq!(
        patient.get_appointment(booking.id).await["status"],
        "completed"
    );
}
