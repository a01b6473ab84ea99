use nabz_dev::client::ApiClient;
use serde_json::Value;
use uuid::Uuid;

use crate::support::appointments::{WEDNESDAY_SLOT, start_app_with_appointment, start_booking_app};

fn read_ids(page: &Value) -> Vec<Uuid> {
    let items = page["items"].as_array().unwrap();
    items
        .iter()
        .map(|item| item["id"].as_str().unwrap().parse().unwrap())
        .collect()
}

async fn list_ids(client: &ApiClient, query: &str) -> Vec<Uuid> {
    read_ids(
        &client
            .get(&format!("/appointments?{query}"))
            .await
            .expect_status(200),
    )
}

#[tokio::test]
async fn today_is_the_day_in_pakistan() {
    let (app, patient, doctor) = start_booking_app().await;
    // The fixture's appointment starts an hour after the clock.
    app.set_time("2027-03-05 19:00:00");
    app.insert_appointment(&patient, &doctor, "confirmed").await;
    let second = app
        .book_confirmed_appointment(&patient, &doctor, "2027-03-06 09:00:00")
        .await;

    app.set_time("2027-03-06 01:00:00");

    assert_eq!(list_ids(&doctor, "scope=today").await, [second.id]);
}

#[tokio::test]
async fn unpaid_hold_is_hidden_from_the_doctor() {
    let (_app, patient, doctor) = start_booking_app().await;

    let booking = patient.hold_slot(&doctor, WEDNESDAY_SLOT).await;

    assert_eq!(list_ids(&patient, "scope=upcoming").await, [booking.id]);
    assert!(list_ids(&doctor, "").await.is_empty());
    doctor
        .get(&format!("/appointments/{}", booking.id))
        .await
        .expect_status(403);
}

#[tokio::test]
async fn past_has_ended_and_cancelled_appointments_but_no_abandoned_hold() {
    let (app, patient, doctor) = start_booking_app().await;
    let ended = app
        .book_confirmed_appointment(&patient, &doctor, "2027-03-01 10:00:00")
        .await;
    let cancelled = app
        .book_confirmed_appointment(&patient, &doctor, WEDNESDAY_SLOT)
        .await;
    app.book_confirmed_appointment(&patient, &doctor, "2027-03-04 10:00:00")
        .await;
    cancelled
        .post_transition(&patient, "cancel")
        .await
        .expect_status(200);
    patient.hold_slot(&doctor, "2027-03-05 10:00:00").await;

    app.set_time("2027-03-01 12:00:00");

    assert_eq!(
        list_ids(&patient, "scope=past").await,
        [cancelled.id, ended.id]
    );
}

#[tokio::test]
async fn upcoming_has_no_ended_or_cancelled_appointment_and_no_abandoned_hold() {
    let (app, patient, doctor) = start_booking_app().await;
    app.book_confirmed_appointment(&patient, &doctor, "2027-03-01 10:00:00")
        .await;
    let cancelled = app
        .book_confirmed_appointment(&patient, &doctor, WEDNESDAY_SLOT)
        .await;
    let upcoming = app
        .book_confirmed_appointment(&patient, &doctor, "2027-03-04 10:00:00")
        .await;
    cancelled
        .post_transition(&patient, "cancel")
        .await
        .expect_status(200);
    patient.hold_slot(&doctor, "2027-03-05 10:00:00").await;

    app.set_time("2027-03-01 12:00:00");

    assert_eq!(list_ids(&patient, "scope=upcoming").await, [upcoming.id]);
}

#[tokio::test]
async fn cursor_continues_a_list_in_either_order() {
    let (app, patient, doctor) = start_booking_app().await;
    let first = app
        .book_confirmed_appointment(&patient, &doctor, WEDNESDAY_SLOT)
        .await
        .id;
    let second = app
        .book_confirmed_appointment(&patient, &doctor, "2027-03-04 10:00:00")
        .await
        .id;

    for (query, expected_ids) in [
        ("scope=upcoming&limit=1", [first, second]),
        ("limit=1", [second, first]),
    ] {
        let page = patient
            .get(&format!("/appointments?{query}"))
            .await
            .expect_status(200);
        let cursor = page["nextCursor"].as_str().unwrap();
        let next_ids = list_ids(&patient, &format!("{query}&cursor={cursor}")).await;
        assert_eq!([read_ids(&page), next_ids].concat(), expected_ids);
    }
}

#[tokio::test]
async fn patient_filter_does_not_reach_another_account() {
    let (app, patient, doctor) = start_booking_app().await;
    app.book_confirmed_appointment(&patient, &doctor, WEDNESDAY_SLOT)
        .await;
    let other_patient = app.create_patient().await;
    app.book_confirmed_appointment(&other_patient, &doctor, "2027-03-04 10:00:00")
        .await;

    let ids = list_ids(&other_patient, &format!("patientId={}", patient.patient_id)).await;

    assert!(ids.is_empty());
}

#[tokio::test]
async fn list_and_detail_reads_by_a_doctor_are_audited() {
    let (app, _, doctor, booking) = start_app_with_appointment().await;

    list_ids(&doctor, "").await;
    doctor
        .get(&format!("/appointments/{}", booking.id))
        .await
        .expect_status(200);

    assert_eq!(
        app.count_rows("audit_entries WHERE action = 'read'").await,
        2
    );
}
