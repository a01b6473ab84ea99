use nabz_api::time::PAKISTAN_OFFSET;
use nabz_dev::{accounts::Account, client::ApiResponse};
use serde_json::{Value, json};

use crate::support::{
    TestApp,
    appointments::{WEDNESDAY_SLOT, start_app_with_appointment, start_booking_app},
    parse_pakistan_time,
    professionals::build_hours,
};

const SUNDAY: u8 = 0;
const FRIDAY: u8 = 5;
const SATURDAY: u8 = 6;

async fn replace_hours(doctor: &Account, items: &[Value]) -> ApiResponse {
    doctor
        .put("/me/weekly-hours", json!({ "items": items }))
        .await
}

/// `periods` are a weekday, a start time and an end time, for virtual visits.
async fn start_app_with_hours(periods: &[(u8, &str, &str)]) -> (TestApp, Account) {
    let app = TestApp::start().await;
    let doctor = app.create_doctor().await;
    let items: Vec<Value> = periods
        .iter()
        .map(|&(weekday, start, end)| build_hours(weekday, start, end, "virtual"))
        .collect();
    replace_hours(&doctor, &items).await.expect_status(204);
    (app, doctor)
}

/// The slots from Friday 5 March to Saturday 6 March, such as `Fri 23:00`.
async fn list_weekend_slots(doctor: &Account) -> Vec<String> {
    let path = format!(
        "/doctors/{}/open-slots?fromDate=2027-03-05&toDate=2027-03-06",
        doctor.id
    );
    let page = doctor.get(&path).await.expect_status(200);
    page["items"]
        .as_array()
        .unwrap()
        .iter()
        .map(format_slot)
        .collect()
}

fn format_slot(slot: &Value) -> String {
    let start = chrono::DateTime::parse_from_rfc3339(slot["start"].as_str().unwrap()).unwrap();
    start
        .with_timezone(&PAKISTAN_OFFSET)
        .format("%a %H:%M")
        .to_string()
}

#[tokio::test]
async fn hours_until_midnight_have_four_slots() {
    let (_app, doctor) = start_app_with_hours(&[(FRIDAY, "22:00", "24:00")]).await;

    assert_eq!(
        list_weekend_slots(&doctor).await,
        ["Fri 22:00", "Fri 22:30", "Fri 23:00", "Fri 23:30"]
    );
}

#[tokio::test]
async fn overnight_hours_have_four_slots() {
    let (_app, doctor) = start_app_with_hours(&[(FRIDAY, "23:00", "01:00")]).await;

    assert_eq!(
        list_weekend_slots(&doctor).await,
        ["Fri 23:00", "Fri 23:30", "Sat 00:00", "Sat 00:30"]
    );
}

#[tokio::test]
async fn slot_after_midnight_is_listed_and_booked_under_its_own_date() {
    let (app, doctor) = start_app_with_hours(&[(FRIDAY, "23:00", "01:00")]).await;
    let patient = app.create_patient().await;

    assert!(patient.is_slot_listed(&doctor, "2027-03-06 00:30:00").await);
    patient
        .request_slot(&doctor, "2027-03-06 00:30:00")
        .await
        .expect_status(201);
}

#[tokio::test]
async fn remainder_shorter_than_an_appointment_is_not_a_slot() {
    let (_app, doctor) = start_app_with_hours(&[(FRIDAY, "09:00", "09:50")]).await;

    assert_eq!(list_weekend_slots(&doctor).await, ["Fri 09:00"]);
}

#[tokio::test]
async fn blocked_date_is_a_pakistan_day() {
    let (_app, doctor) =
        start_app_with_hours(&[(FRIDAY, "23:00", "23:30"), (SATURDAY, "02:00", "02:30")]).await;

    let saturday = json!({ "fromDate": "2027-03-06", "toDate": "2027-03-06" });
    doctor
        .post("/me/blocked-dates", saturday)
        .await
        .expect_status(204);

    assert_eq!(list_weekend_slots(&doctor).await, ["Fri 23:00"]);
}

#[tokio::test]
async fn home_visit_under_way_hides_the_slots_that_it_overlaps() {
    let (app, patient, doctor) = start_booking_app().await;
    app.insert_appointment(&patient, &doctor, "confirmed").await;
    sqlx::query("UPDATE appointments SET mode = 'home', start_at = ?, end_at = ?")
        .bind(parse_pakistan_time("2027-03-01 10:00:00"))
        .bind(parse_pakistan_time("2027-03-01 11:30:00"))
        .execute(&app.state.pool)
        .await
        .unwrap();

    app.set_time("2027-03-01 10:10:00");

    assert!(!patient.is_slot_listed(&doctor, "2027-03-01 11:00:00").await);
    assert!(patient.is_slot_listed(&doctor, "2027-03-01 11:30:00").await);
}

#[tokio::test]
async fn slot_is_listed_from_30_days_until_15_minutes_before_its_start() {
    let (app, patient, doctor) = start_booking_app().await;

    for (now, is_expected) in [
        ("2027-03-01 09:59:59", false),
        ("2027-03-01 10:00:00", true),
        ("2027-03-31 09:45:00", true),
        ("2027-03-31 09:45:01", false),
    ] {
        app.set_time(now);
        assert_eq!(
            patient.is_slot_listed(&doctor, "2027-03-31 10:00:00").await,
            is_expected,
            "at {now}"
        );
    }
}

#[tokio::test]
async fn hours_of_a_mode_that_the_profile_does_not_offer_have_no_slots() {
    let (app, doctor) = start_app_with_hours(&[(FRIDAY, "09:00", "10:00")]).await;

    sqlx::query("UPDATE doctor_profiles SET offers_virtual = FALSE")
        .execute(&app.state.pool)
        .await
        .unwrap();

    assert!(list_weekend_slots(&doctor).await.is_empty());
}

#[tokio::test]
async fn suspended_doctor_has_no_slots() {
    let (app, patient, doctor) = start_booking_app().await;

    app.overwrite_user_status(&doctor, "suspended").await;

    assert!(!patient.is_slot_listed(&doctor, WEDNESDAY_SLOT).await);
}

#[tokio::test]
async fn next_open_slots_answer_for_each_doctor() {
    let (app, patient, booked_doctor) = start_booking_app().await;
    let free_doctor = app.create_doctor_with_hours().await;
    let doctor_without_hours = app.create_doctor().await;
    patient
        .hold_slot(&booked_doctor, "2027-03-01 09:30:00")
        .await;

    let path = format!(
        "/next-open-slots?doctorIds={},{},{}",
        booked_doctor.id, free_doctor.id, doctor_without_hours.id
    );
    let items = patient.get(&path).await.expect_status(200)["items"].take();

    assert_eq!(format_slot(&items[0]["slot"]), "Mon 10:00");
    assert_eq!(format_slot(&items[1]["slot"]), "Mon 09:30");
    assert_eq!(
        items[2],
        json!({ "doctorId": doctor_without_hours.id, "slot": null })
    );
}

#[tokio::test]
async fn removing_weekly_hours_leaves_a_booking_confirmed() {
    let (_app, patient, doctor, booking) = start_app_with_appointment().await;

    replace_hours(&doctor, &[]).await.expect_status(204);

    assert_eq!(
        patient.get_appointment(booking.id).await["status"],
        "confirmed"
    );
}

#[tokio::test]
async fn overlap_across_the_end_of_the_week_is_refused() {
    let (_app, doctor) = start_app_with_hours(&[(FRIDAY, "09:00", "09:30")]).await;
    let items = [
        build_hours(SATURDAY, "23:00", "01:00", "virtual"),
        build_hours(SUNDAY, "00:30", "02:00", "virtual"),
    ];

    replace_hours(&doctor, &items)
        .await
        .expect_field_error("items[1].startTime", "hours_overlap");

    assert_eq!(list_weekend_slots(&doctor).await, ["Fri 09:00"]);
}

#[tokio::test]
async fn adjacent_hours_do_not_overlap() {
    let (_app, doctor) =
        start_app_with_hours(&[(FRIDAY, "09:00", "09:30"), (FRIDAY, "09:30", "10:00")]).await;

    assert_eq!(
        list_weekend_slots(&doctor).await,
        ["Fri 09:00", "Fri 09:30"]
    );
}

#[tokio::test]
async fn invalid_hours_name_their_field() {
    let (_app, doctor) = start_app_with_hours(&[]).await;

    for (weekday, start, end, mode, field, code) in [
        (7, "09:00", "10:00", "clinic", "weekday", "invalid"),
        (1, "24:00", "10:00", "clinic", "startTime", "invalid"),
        (1, "09:00", "9 pm", "clinic", "endTime", "invalid"),
        (1, "09:00", "09:20", "clinic", "endTime", "hours_too_short"),
        (1, "09:00", "10:00", "home", "mode", "invalid"),
    ] {
        let response = replace_hours(&doctor, &[build_hours(weekday, start, end, mode)]).await;
        response.expect_field_error(&format!("items[0].{field}"), code);
    }
}
