use nabz_api::ports::ChargeStatus;
use nabz_dev::{accounts::Account, client::ApiResponse};
use serde_json::json;
use uuid::Uuid;

use crate::support::appointments::{
    WEDNESDAY_SLOT, start_app_with_appointment, start_app_with_hold, start_booking_app,
};

async fn block_wednesday(doctor: &Account, cancelled_ids: &[Uuid]) -> ApiResponse {
    let request = json!({
        "fromDate": "2027-03-03",
        "toDate": "2027-03-03",
        "cancelledAppointmentIds": cancelled_ids,
    });
    doctor.post("/me/blocked-dates", request).await
}

#[tokio::test]
async fn blocked_date_cannot_be_booked() {
    let (_app, patient, doctor) = start_booking_app().await;

    block_wednesday(&doctor, &[]).await.expect_status(204);

    patient
        .request_slot(&doctor, WEDNESDAY_SLOT)
        .await
        .expect_status(409);
}

#[tokio::test]
async fn unblocked_date_has_slots_again() {
    let (_app, patient, doctor) = start_booking_app().await;
    block_wednesday(&doctor, &[]).await.expect_status(204);

    doctor
        .delete("/me/blocked-dates/2027-03-03")
        .await
        .expect_status(204);

    assert!(patient.is_slot_listed(&doctor, WEDNESDAY_SLOT).await);
}

#[tokio::test]
async fn overlapping_ranges_list_each_date_once() {
    let (_app, _, doctor) = start_booking_app().await;
    block_wednesday(&doctor, &[]).await.expect_status(204);

    let range = json!({ "fromDate": "2027-03-03", "toDate": "2027-03-04" });
    doctor
        .post("/me/blocked-dates", range)
        .await
        .expect_status(204);

    let page = doctor.get("/me/blocked-dates").await.expect_status(200);
    assert_eq!(
        page["items"],
        json!([{ "date": "2027-03-03" }, { "date": "2027-03-04" }])
    );
}

#[tokio::test]
async fn appointment_that_the_request_does_not_name_prevents_every_cancellation() {
    let (app, patient, doctor, named_booking) = start_app_with_appointment().await;
    app.book_confirmed_appointment(&patient, &doctor, "2027-03-03 11:00:00")
        .await;

    block_wednesday(&doctor, &[named_booking.id])
        .await
        .expect_problem(409, "date_has_appointments");

    assert_eq!(
        app.count_rows("appointments WHERE status = 'confirmed'")
            .await,
        2
    );
    assert_eq!(app.count_rows("blocked_dates").await, 0);
}

#[tokio::test]
async fn named_appointment_is_cancelled_and_refunded_even_on_the_day() {
    let (app, patient, doctor, booking) = start_app_with_appointment().await;
    app.set_time("2027-03-03 08:00:00");

    block_wednesday(&doctor, &[booking.id])
        .await
        .expect_status(204);
    app.run_due_jobs().await;

    assert_eq!(
        patient.get_appointment(booking.id).await["status"],
        "cancelled"
    );
    assert_eq!(
        patient.get_payment(booking.payment_id).await["status"],
        "refunded"
    );
}

#[tokio::test]
async fn payment_for_a_hold_on_a_date_blocked_meanwhile_is_refunded() {
    let (app, patient, doctor, hold) = start_app_with_hold().await;
    block_wednesday(&doctor, &[]).await.expect_status(204);

    app.send_callback(hold.payment_id, ChargeStatus::Paid).await;
    app.run_due_jobs().await;

    assert_eq!(
        patient.get_payment(hold.payment_id).await["status"],
        "refunded"
    );
}

#[tokio::test]
async fn past_reversed_and_distant_ranges_are_refused() {
    let (_app, _, doctor) = start_booking_app().await;

    for (from_date, to_date, field) in [
        ("2027-02-28", "2027-03-03", "fromDate"),
        ("2027-03-04", "2027-03-03", "toDate"),
        ("2027-03-03", "2028-03-03", "toDate"),
    ] {
        let range = json!({ "fromDate": from_date, "toDate": to_date });
        doctor
            .post("/me/blocked-dates", range)
            .await
            .expect_field_error(field, "date_not_blockable");
    }
}
