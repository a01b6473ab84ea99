use nabz_dev::accounts::Account;
use serde_json::{Value, json};

use super::{check_drugs, search_entries};
use crate::support::TestApp;

fn build_rule(drug_a: &str, drug_b: &str) -> Value {
    json!({
        "drugsA": [drug_a],
        "drugsB": [drug_b],
        "severity": "minor",
        "note": "Clinical note",
        "patientNote": { "en": "Plain note", "ur": "سادہ نوٹ" },
        "source": "Formulary committee",
    })
}

/// Changes one field of the shipped rule for lamotrigine with valproate, and returns its path.
async fn edit_shipped_rule(admin: &Account, field: &str, value: Value) -> String {
    let mut rule = search_entries(admin, "interaction-rules", "lamotrigine")
        .await
        .remove(0);
    let path = format!("/interaction-rules/{}", rule["id"].as_str().unwrap());
    rule[field] = value;
    assert_eq!(
        admin.put(&path, rule).await.expect_status(200)["origin"],
        "edited"
    );
    path
}

#[tokio::test]
async fn added_rule_applies_to_the_next_check() {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;

    admin
        .post("/interaction-rules", build_rule("Glucophage", "nsaids"))
        .await
        .expect_status(201);

    let check = check_drugs(&admin, &["metformin", "naproxen"]).await;
    assert_eq!(check["interactions"][0]["note"], "Clinical note");
}

#[tokio::test]
async fn added_rule_is_audited() {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;

    admin
        .post("/interaction-rules", build_rule("Glucophage", "nsaids"))
        .await
        .expect_status(201);

    assert_eq!(
        app.count_rows("audit_entries WHERE target_type = 'interaction_rule'")
            .await,
        1
    );
}

#[tokio::test]
async fn rule_with_a_misspelled_term_is_refused() {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;

    let response = admin
        .post("/interaction-rules", build_rule("aspirin", "warfrin"))
        .await;

    response.expect_field_error("drugsB", "unknown_drug_term");
    assert_eq!(app.count_rows("interaction_rules").await, 0);
}

#[tokio::test]
async fn edit_of_a_shipped_rule_is_stored_and_replaces_it() {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;

    edit_shipped_rule(&admin, "severity", json!("minor")).await;

    let check = check_drugs(&admin, &["lamotrigine", "valproate"]).await;
    assert_eq!(check["interactions"].as_array().unwrap().len(), 1);
    assert_eq!(check["interactions"][0]["severity"], "minor");
    assert_eq!(app.count_rows("interaction_rules").await, 1);
}

#[tokio::test]
async fn disabled_rule_no_longer_matches() {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;

    edit_shipped_rule(&admin, "isDisabled", json!(true)).await;

    let check = check_drugs(&admin, &["lamotrigine", "valproate"]).await;
    assert_eq!(check["interactions"], json!([]));
}

#[tokio::test]
async fn deleting_an_edit_restores_the_shipped_rule() {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;
    let path = edit_shipped_rule(&admin, "severity", json!("minor")).await;

    admin.delete(&path).await.expect_status(204);

    let rule = admin.get(&path).await.expect_status(200);
    assert_eq!(rule["severity"], "major");
    assert_eq!(rule["origin"], "shipped");
}

#[tokio::test]
async fn rule_search_finds_a_brand_through_its_class() {
    let app = TestApp::start().await;

    let rules = search_entries(&app.create_admin().await, "interaction-rules", "Angised").await;

    assert_eq!(rules.len(), 1);
    assert_eq!(rules[0]["drugsA"], json!(["nitrates"]));
}

#[tokio::test]
async fn added_brand_resolves_to_known_and_new_ingredients() {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;
    let brand = json!({ "name": "Dardnil", "ingredients": ["Acetaminophen", "Thiocolchicoside"] });

    admin.post("/drug-brands", brand).await.expect_status(201);

    let check = check_drugs(&admin, &["dardnil 500", "thiocolchicoside"]).await;
    assert_eq!(
        check["drugs"][0]["ingredients"],
        json!(["paracetamol", "thiocolchicoside"])
    );
    assert_eq!(check["unknownDrugs"], json!([]));
}

#[tokio::test]
async fn deleted_brand_is_unknown_again() {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;
    let brand = json!({ "name": "Dardnil", "ingredients": ["aspirin"] });
    let id = admin.post("/drug-brands", brand).await.expect_created_id();

    admin
        .delete(&format!("/drug-brands/{id}"))
        .await
        .expect_status(204);

    let check = check_drugs(&admin, &["Dardnil", "warfarin"]).await;
    assert_eq!(check["unknownDrugs"], json!(["Dardnil"]));
}

#[tokio::test]
async fn brand_cannot_take_the_name_of_another_brand_or_an_ingredient() {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;

    for name in ["PANADOL 500", "Warfarin"] {
        let brand = json!({ "name": name, "ingredients": ["aspirin"] });
        admin
            .post("/drug-brands", brand)
            .await
            .expect_field_error("name", "drug_name_taken");
    }
}
