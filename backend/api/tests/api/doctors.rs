use nabz_api::identity::{Role, UserStatus};
use nabz_dev::accounts::Account;
use serde_json::{Value, json};

use crate::support::{TestApp, json::override_fields, professionals::submit_licence};

const MEHWISH: &str = "Mehwish Anwar";
const FAISAL: &str = "Faisal Qureshi";
const USMAN: &str = "Usman Khattak";

fn build_profile(changes: Value) -> Value {
    let profile = json!({
        "fee": 2000,
        "modes": ["virtual"],
        "gender": "female",
        "city": "lahore",
        "languages": ["urdu"],
        "experienceYears": 12,
    });
    override_fields(profile, changes)
}

async fn create_verified_doctor(app: &TestApp, name: &str, specialty: &str) -> Account {
    let doctor = app.create_account(Role::Doctor, UserStatus::Pending).await;
    doctor
        .patch("/me", json!({ "name": name }))
        .await
        .expect_status(200);
    submit_licence(
        &doctor,
        json!({ "licenceNo": "12345-P", "specialty": specialty }),
    )
    .await
    .expect_status(200);
    app.approve_first_submission(&doctor).await;
    doctor
}

/// An app with three listed doctors, and an account that searches them.
async fn start_search_app() -> (TestApp, Account) {
    let app = TestApp::start().await;
    let doctors = [
        (
            MEHWISH,
            "cardiology",
            json!({ "modes": ["virtual", "home"], "homeVisitFee": 4500 }),
        ),
        (
            FAISAL,
            "cardiology",
            json!({ "fee": 2500, "gender": "male", "experienceYears": 18 }),
        ),
        (
            USMAN,
            "dermatology",
            json!({ "fee": 900, "gender": "male", "city": "faisalabad" }),
        ),
    ];
    for (name, specialty, changes) in doctors {
        let doctor = create_verified_doctor(&app, name, specialty).await;
        doctor
            .put("/me/doctor-profile", build_profile(changes))
            .await
            .expect_status(200);
    }
    let patient = app.create_patient().await.account;
    (app, patient)
}

fn list_names(page: &Value) -> Vec<String> {
    let doctors = page["items"].as_array().unwrap().iter();
    doctors
        .map(|doctor| doctor["name"].as_str().unwrap().to_owned())
        .collect()
}

async fn search_names(account: &Account, parameters: &str) -> Vec<String> {
    list_names(
        &account
            .get(&format!("/doctors?{parameters}"))
            .await
            .expect_status(200),
    )
}

async fn assert_queries_find(queries: &[&str], expected_names: &[&str]) {
    let (_app, patient) = start_search_app().await;
    for query in queries {
        let names = search_names(&patient, &format!("query={query}&sort=fee")).await;
        assert_eq!(names, expected_names, "query {query}");
    }
}

#[tokio::test]
async fn name_search_ignores_title_case_order_and_spaces() {
    assert_queries_find(
        &["Dr. Mehwish", "dr.mehwish", "  ANWAR  meh ", "Doctor Anwar"],
        &[MEHWISH],
    )
    .await;
}

#[tokio::test]
async fn name_search_accepts_other_spellings_and_urdu_script() {
    assert_queries_find(
        &["Faysal Quraishi", "Kureshi", "ڈاکٹر فیصل قریشی", "فيصل"],
        &[FAISAL],
    )
    .await;
}

#[tokio::test]
async fn name_search_accepts_an_initial() {
    assert_queries_find(&["M. Anwar", "anwar m"], &[MEHWISH]).await;
}

#[tokio::test]
async fn name_search_needs_every_word_to_match() {
    assert_queries_find(&["Mehwish Qureshi", "Mehwish Anwar Khattak"], &[]).await;
}

#[tokio::test]
async fn name_search_with_a_common_prefix_lists_only_its_matches() {
    let (app, patient) = start_search_app().await;
    for number in 0..250 {
        sqlx::query(
            "INSERT INTO doctor_search_terms (term, doctor_id)
             SELECT ?, user_id FROM doctor_profiles WHERE account_name = ?",
        )
        .bind(format!("anwar{number}"))
        .bind(MEHWISH)
        .execute(&app.state.pool)
        .await
        .unwrap();
    }

    assert_eq!(search_names(&patient, "query=anwar").await, [MEHWISH]);
}

#[tokio::test]
async fn text_search_finds_a_specialty_by_its_everyday_names() {
    assert_queries_find(
        &[
            "cardiologist",
            "Cardio",
            "heart specialist",
            "دل کا ڈاکٹر",
            "ماہر امراض قلب",
        ],
        &[MEHWISH, FAISAL],
    )
    .await;
}

#[tokio::test]
async fn text_search_reads_a_city_and_a_gender() {
    assert_queries_find(&["male doctor in Faisalabad", "فیصل آباد"], &[USMAN]).await;
}

#[tokio::test]
async fn text_search_treats_sql_and_wildcards_as_text() {
    assert_queries_find(&["m_hwish", "x%25", "' OR 1=1 --"], &[]).await;
}

#[tokio::test]
async fn each_filter_narrows_the_results() {
    let (_app, patient) = start_search_app().await;

    for (parameters, expected_name) in [
        ("specialty=dermatology", USMAN),
        ("mode=home", MEHWISH),
        ("city=faisalabad", USMAN),
        ("gender=female", MEHWISH),
        ("maxFee=900", USMAN),
        ("gender=male&city=lahore", FAISAL),
    ] {
        assert_eq!(
            search_names(&patient, parameters).await,
            [expected_name],
            "{parameters}"
        );
    }
}

#[tokio::test]
async fn max_fee_applies_to_the_home_visit_fee_in_a_home_search() {
    let (_app, patient) = start_search_app().await;

    assert!(
        search_names(&patient, "mode=home&maxFee=4499")
            .await
            .is_empty()
    );
}

#[tokio::test]
async fn pages_follow_the_sort_order_through_ties() {
    let (_app, patient) = start_search_app().await;

    for (sort, expected_names) in [
        ("fee", [USMAN, MEHWISH, FAISAL]),
        ("experience", [FAISAL, USMAN, MEHWISH]),
        ("rating", [USMAN, FAISAL, MEHWISH]),
    ] {
        let first_page = patient
            .get(&format!("/doctors?sort={sort}&limit=2"))
            .await
            .expect_status(200);
        let cursor = first_page["nextCursor"].as_str().unwrap();
        let last_names = search_names(&patient, &format!("sort={sort}&cursor={cursor}")).await;

        assert_eq!(
            [list_names(&first_page), last_names].concat(),
            expected_names,
            "{sort}"
        );
    }
}

#[tokio::test]
async fn total_count_covers_every_page() {
    let (_app, patient) = start_search_app().await;

    let response = patient
        .get("/doctors?specialty=cardiology&limit=1&includeTotalCount=true")
        .await;

    assert_eq!(response.expect_status(200)["totalCount"], 2);
}

#[tokio::test]
async fn doctor_who_is_not_active_is_not_listed() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    for status in ["pending", "rejected", "suspended", "deleted"] {
        app.overwrite_user_status(&app.create_doctor().await, status)
            .await;
    }

    assert!(search_names(&patient, "").await.is_empty());
}

#[tokio::test]
async fn doctor_without_a_fee_is_not_listed() {
    let app = TestApp::start().await;
    let doctor = create_verified_doctor(&app, MEHWISH, "cardiology").await;

    assert!(search_names(&doctor, "").await.is_empty());
    doctor
        .get(&format!("/doctors/{}", doctor.id))
        .await
        .expect_status(404);
}

#[tokio::test]
async fn invalid_profile_names_its_field() {
    let app = TestApp::start().await;
    let doctor = app.create_doctor().await;

    for (changes, field, code) in [
        (json!({ "modes": ["home"] }), "homeVisitFee", "required"),
        (json!({ "modes": ["clinic"] }), "clinicAddress", "required"),
        (json!({ "modes": [] }), "modes", "invalid"),
        (json!({ "fee": 99 }), "fee", "invalid"),
        (json!({ "fee": 1500.5 }), "fee", "invalid"),
    ] {
        doctor
            .put("/me/doctor-profile", build_profile(changes))
            .await
            .expect_field_error(field, code);
    }
}
