use nabz_api::ports::ChargeStatus;
use nabz_dev::accounts::Account;
use serde_json::{Value, json};

use crate::support::{TestApp, appointments::start_booking_app, professionals::build_hours};

async fn set_fee(app: &TestApp, fee: u32) {
    sqlx::query("UPDATE doctor_profiles SET fee = ?")
        .bind(fee)
        .execute(&app.state.pool)
        .await
        .unwrap();
}

async fn get_earnings(doctor: &Account, query: &str) -> Value {
    doctor
        .get(&format!("/earnings?{query}"))
        .await
        .expect_status(200)
}

#[tokio::test]
async fn totals_leave_out_refunded_and_failed_payments() {
    let (app, patient, doctor) = start_booking_app().await;
    let refunded = app
        .book_confirmed_appointment(&patient, &doctor, "2027-03-03 09:00:00")
        .await;
    refunded
        .post_transition(&doctor, "cancel")
        .await
        .expect_status(200);
    set_fee(&app, 1255).await;
    app.book_confirmed_appointment(&patient, &doctor, "2027-03-03 10:00:00")
        .await;
    set_fee(&app, 1500).await;
    app.book_confirmed_appointment(&patient, &doctor, "2027-03-04 10:00:00")
        .await;
    let failed = patient.hold_slot(&doctor, "2027-03-05 10:00:00").await;
    app.send_callback(failed.payment_id, ChargeStatus::Failed)
        .await;
    app.run_due_jobs().await;

    let earnings = get_earnings(&doctor, "period=month").await;

    assert_eq!(earnings["consultationCount"], 2);
    assert_eq!(earnings["grossPaisa"], 275_500);
    assert_eq!(earnings["platformFeePaisa"], 27_550);
    assert_eq!(earnings["netPaisa"], 247_950);
}

#[tokio::test]
async fn late_cancellation_keeps_the_fee() {
    let (app, patient, doctor) = start_booking_app().await;
    let booking = app
        .book_confirmed_appointment(&patient, &doctor, "2027-03-01 15:00:00")
        .await;

    booking
        .post_transition(&patient, "cancel")
        .await
        .expect_status(200);

    assert_eq!(
        get_earnings(&doctor, "period=week").await["netPaisa"],
        180_000
    );
}

#[tokio::test]
async fn period_is_the_calendar_week_month_or_year_of_the_date() {
    let app = TestApp::start().await;
    let doctor = app.create_doctor().await;
    for (period, from_date, to_date, bucket_count) in [
        ("week", "2028-02-07", "2028-02-13", 7),
        ("month", "2028-02-01", "2028-02-29", 29),
        ("year", "2028-01-01", "2028-12-31", 12),
    ] {
        let earnings = get_earnings(&doctor, &format!("period={period}&date=2028-02-13")).await;

        assert_eq!(earnings["fromDate"], from_date);
        assert_eq!(earnings["toDate"], to_date);
        assert_eq!(earnings["buckets"].as_array().unwrap().len(), bucket_count);
    }
}

#[tokio::test]
async fn appointment_after_midnight_counts_on_its_pakistan_date() {
    let (app, patient, doctor) = start_booking_app().await;
    let hours = json!({ "items": [build_hours(2, "00:00", "02:00", "virtual")] });
    doctor
        .put("/me/weekly-hours", hours)
        .await
        .expect_status(204);
    app.book_confirmed_appointment(&patient, &doctor, "2027-03-02 00:30:00")
        .await;

    let earnings = get_earnings(&doctor, "period=week").await;

    assert_eq!(
        earnings["buckets"][1],
        json!({ "fromDate": "2027-03-02", "netPaisa": 180_000 })
    );
}

#[tokio::test]
async fn consultation_list_holds_only_the_doctors_own_appointments_of_the_period() {
    let (app, patient, doctor) = start_booking_app().await;
    let other_doctor = app.create_doctor_with_hours().await;
    let booking = app
        .book_confirmed_appointment(&patient, &doctor, "2027-03-07 10:00:00")
        .await;
    app.book_confirmed_appointment(&patient, &doctor, "2027-03-08 10:00:00")
        .await;
    app.book_confirmed_appointment(&patient, &other_doctor, "2027-03-03 10:00:00")
        .await;

    let page = doctor
        .get("/earnings/consultations?period=week")
        .await
        .expect_status(200);

    let expected = json!([{
        "id": booking.id,
        "patientName": "Sana Tariq",
        "start": "2027-03-07T05:00:00Z",
        "mode": "virtual",
        "status": "confirmed",
        "grossPaisa": 200_000,
        "netPaisa": 180_000,
    }]);
    assert_eq!(page["items"], expected);
}

#[tokio::test]
async fn reading_the_consultation_list_is_audited() {
    let app = TestApp::start().await;

    app.create_doctor()
        .await
        .get("/earnings/consultations")
        .await
        .expect_status(200);

    assert_eq!(
        app.count_rows("audit_entries WHERE action = 'read'").await,
        1
    );
}
