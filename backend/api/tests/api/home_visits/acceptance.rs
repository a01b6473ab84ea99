use nabz_api::ports::ChargeStatus::{Failed, Paid};

use super::{HomeRequest, MONDAY_WINDOW, VISIT_START, WEDNESDAY_WINDOW};

#[tokio::test]
async fn accepted_visit_is_confirmed_by_paying_the_home_visit_fee() {
    let request = HomeRequest::create(WEDNESDAY_WINDOW).await;
    request.accept_at(VISIT_START).await.expect_status(200);

    request.settle_payment(Paid).await;

    assert_eq!(request.get_field("status").await, "confirmed");
    assert_eq!(
        request
            .app
            .count_rows("payments WHERE amount_pkr = 4000")
            .await,
        1
    );
}

#[tokio::test]
async fn visit_in_progress_hides_the_slots_until_its_end() {
    let request = HomeRequest::create(WEDNESDAY_WINDOW).await;
    request.accept_at(VISIT_START).await.expect_status(200);
    request.settle_payment(Paid).await;

    request.app.set_time("2027-03-03 10:10:00");

    assert!(
        !request
            .patient
            .is_slot_listed(&request.doctor, "2027-03-03 11:00:00")
            .await
    );
    assert!(
        request
            .patient
            .is_slot_listed(&request.doctor, "2027-03-03 11:30:00")
            .await
    );
}

#[tokio::test]
async fn acceptance_that_overlaps_a_hold_is_refused() {
    let request = HomeRequest::create(WEDNESDAY_WINDOW).await;
    request
        .patient
        .hold_slot(&request.doctor, "2027-03-03 11:00:00")
        .await;

    request
        .accept_at(VISIT_START)
        .await
        .expect_problem(409, "slot_taken");
}

#[tokio::test]
async fn acceptance_at_the_end_of_the_window_is_refused() {
    let request = HomeRequest::create(WEDNESDAY_WINDOW).await;

    request
        .accept_at("2027-03-03 12:00:00")
        .await
        .expect_field_error("start", "outside_window");
}

#[tokio::test]
async fn patient_has_two_hours_to_pay() {
    let request = HomeRequest::create(WEDNESDAY_WINDOW).await;

    request.accept_at(VISIT_START).await.expect_status(200);

    assert_eq!(
        request.get_field("holdExpiresAt").await,
        "2027-03-01T06:00:00Z"
    );
}

#[tokio::test]
async fn time_to_pay_ends_at_the_start_of_the_visit() {
    let request = HomeRequest::create(MONDAY_WINDOW).await;

    request
        .accept_at("2027-03-01 10:00:00")
        .await
        .expect_status(200);

    assert_eq!(
        request.get_field("holdExpiresAt").await,
        "2027-03-01T05:00:00Z"
    );
}

#[tokio::test]
async fn failed_payment_keeps_the_hold_of_an_accepted_visit() {
    let request = HomeRequest::create(WEDNESDAY_WINDOW).await;
    request.accept_at(VISIT_START).await.expect_status(200);

    request.settle_payment(Failed).await;

    assert_eq!(request.get_field("status").await, "requested");
}

#[tokio::test]
async fn new_booking_keeps_the_hold_of_an_accepted_visit() {
    let request = HomeRequest::create(WEDNESDAY_WINDOW).await;
    request.accept_at(VISIT_START).await.expect_status(200);

    request
        .patient
        .hold_slot(&request.doctor, "2027-03-04 10:00:00")
        .await;

    assert_eq!(request.get_field("status").await, "requested");
}
