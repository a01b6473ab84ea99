use nabz_dev::{accounts::Account, client::ApiResponse};
use serde_json::json;
use uuid::Uuid;

use crate::support::{TestApp, appointments::start_booking_app, patients::TestPatient};

async fn post_rating(account: &Account, appointment_id: Uuid, stars: u8) -> ApiResponse {
    account
        .post(
            &format!("/appointments/{appointment_id}/rating"),
            json!({ "stars": stars }),
        )
        .await
}

async fn rate_appointments(app: &TestApp, patient: &TestPatient, doctor: &Account, ratings: &[u8]) {
    for &stars in ratings {
        let appointment_id = app.insert_appointment(patient, doctor, "completed").await;
        post_rating(patient, appointment_id, stars)
            .await
            .expect_status(201);
    }
}

#[tokio::test]
async fn profile_shows_the_average_to_one_decimal() {
    let (app, patient, doctor) = start_booking_app().await;

    rate_appointments(&app, &patient, &doctor, &[5, 5, 4]).await;

    let profile = patient
        .get(&format!("/doctors/{}", doctor.id))
        .await
        .expect_status(200);
    assert_eq!(profile["rating"], 4.7);
    assert_eq!(profile["ratingCount"], 3);
}

#[tokio::test]
async fn distribution_counts_each_number_of_stars() {
    let (app, patient, doctor) = start_booking_app().await;

    rate_appointments(&app, &patient, &doctor, &[5, 1, 5]).await;

    let distribution = patient
        .get(&format!("/doctors/{}/ratings", doctor.id))
        .await
        .expect_status(200);
    assert_eq!(distribution["countsByStars"], json!([1, 0, 0, 0, 2]));
}

#[tokio::test]
async fn search_orders_by_average_and_then_by_count() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    for ratings in [&[5, 5][..], &[5], &[4, 4, 5], &[]] {
        rate_appointments(&app, &patient, &app.create_doctor().await, ratings).await;
    }

    let page = patient.get("/doctors").await.expect_status(200);

    let counts = [0, 1, 2, 3].map(|index| page["items"][index]["ratingCount"].clone());
    assert_eq!(counts, [2, 1, 3, 0]);
}

#[tokio::test]
async fn concurrent_ratings_of_one_appointment_count_once() {
    let (app, patient, doctor) = start_booking_app().await;
    let id = app.insert_appointment(&patient, &doctor, "completed").await;

    let (first, second) = tokio::join!(post_rating(&patient, id, 5), post_rating(&patient, id, 1));

    let mut statuses = [first.status, second.status];
    statuses.sort_unstable();
    assert_eq!(statuses, [201, 409]);
    assert_eq!(
        app.count_rows("doctor_profiles WHERE rating_count = 1")
            .await,
        1
    );
}

#[tokio::test]
async fn appointment_that_is_not_completed_cannot_be_rated() {
    let (app, patient, doctor) = start_booking_app().await;

    for status in ["confirmed", "cancelled", "no_show"] {
        let id = app.insert_appointment(&patient, &doctor, status).await;
        post_rating(&patient, id, 5)
            .await
            .expect_problem(409, "rating_not_open");
    }
}

#[tokio::test]
async fn another_patient_cannot_rate_the_appointment() {
    let (app, patient, doctor) = start_booking_app().await;
    let id = app.insert_appointment(&patient, &doctor, "completed").await;
    let other_patient = app.create_patient().await;

    post_rating(&other_patient, id, 1).await.expect_status(404);
}

#[tokio::test]
async fn stars_outside_one_to_five_are_refused() {
    let (app, patient, doctor) = start_booking_app().await;
    let id = app.insert_appointment(&patient, &doctor, "completed").await;

    for stars in [0, 6] {
        post_rating(&patient, id, stars)
            .await
            .expect_field_error("stars", "invalid");
    }
}
