use nabz_api::identity::{Role, UserStatus};
use nabz_dev::accounts::Account;
use serde_json::{Value, json};

use crate::support::{TestApp, json::list_field, professionals::submit_licence};

async fn create_pending_pharmacy(app: &TestApp) -> Account {
    let pharmacist = app
        .create_account(Role::Pharmacist, UserStatus::Pending)
        .await;
    let licence = json!({
        "licenceNo": "DSL-100",
        "pharmacyName": "D. Watson's Chemists",
        "address": "Shop 4, Block 8",
        "city": "karachi",
    });
    submit_licence(&pharmacist, licence)
        .await
        .expect_status(200);
    pharmacist
}

async fn list_names(account: &Account, parameters: &str) -> Value {
    list_field(
        account,
        &format!("/pharmacies?{parameters}"),
        "pharmacyName",
    )
    .await
}

#[tokio::test]
async fn pending_and_suspended_pharmacies_are_not_listed() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    create_pending_pharmacy(&app).await;
    app.overwrite_user_status(&app.create_pharmacist().await, "suspended")
        .await;

    assert_eq!(list_names(&patient, "").await, json!([]));
}

#[tokio::test]
async fn approved_pharmacy_is_found_by_name_address_or_city() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    app.create_pharmacist().await;

    app.approve_first_submission(&create_pending_pharmacy(&app).await)
        .await;

    for parameters in [
        "query=CHEMIST",
        "query=d  watson",
        "query=watson's",
        "query=watsons karachi",
        "query=block ۸",
        "city=karachi",
    ] {
        assert_eq!(
            list_names(&patient, parameters).await,
            json!(["D. Watson's Chemists"]),
            "{parameters}"
        );
    }
}

#[tokio::test]
async fn second_page_continues_after_a_pharmacy_of_the_same_name() {
    let app = TestApp::start().await;
    let pharmacist = app.create_pharmacist().await;
    app.create_pharmacist().await;
    let first_page = pharmacist
        .get("/pharmacies?limit=1")
        .await
        .expect_status(200);
    let cursor = first_page["nextCursor"].as_str().unwrap();

    assert_eq!(
        list_names(&pharmacist, &format!("cursor={cursor}")).await,
        json!(["Sehat Pharmacy"])
    );
}

#[tokio::test]
async fn pharmacist_turns_delivery_off() {
    let app = TestApp::start().await;
    let pharmacist = app.create_pharmacist().await;

    let changes = json!({ "offersDelivery": false, "openingHours": "Open 24 hours" });
    let response = pharmacist.put("/me/pharmacy-profile", changes).await;

    assert_eq!(response.expect_status(200)["offersDelivery"], false);
}

#[tokio::test]
async fn name_typed_on_an_arabic_keyboard_is_found_in_urdu_letters() {
    let app = TestApp::start().await;
    let pharmacist = app
        .create_account(Role::Pharmacist, UserStatus::Pending)
        .await;
    let licence = json!({
        "licenceNo": "DSL-100",
        "pharmacyName": "كريم",
        "address": "Shop 4, Block 8",
        "city": "karachi",
    });
    submit_licence(&pharmacist, licence)
        .await
        .expect_status(200);
    app.approve_first_submission(&pharmacist).await;

    let names = list_names(&app.create_patient().await.account, "query=کریم").await;

    assert_eq!(names, json!(["كريم"]));
}

#[tokio::test]
async fn new_pharmacy_offers_no_delivery() {
    let app = TestApp::start().await;
    let pharmacist = create_pending_pharmacy(&app).await;

    app.approve_first_submission(&pharmacist).await;

    let response = pharmacist.get("/me/pharmacy-profile").await;
    assert_eq!(response.expect_status(200)["offersDelivery"], false);
}
