use serde_json::{Value, json};

use super::check_drugs;
use crate::support::TestApp;

async fn check_as_patient(drugs: &[&str]) -> Value {
    let app = TestApp::start().await;
    check_drugs(&app.create_patient().await.account, drugs).await
}

#[tokio::test]
async fn warfarin_with_aspirin_is_major_on_an_empty_database() {
    let check = check_as_patient(&["warfarin", "aspirin"]).await;

    let interaction = &check["interactions"][0];
    assert_eq!(interaction["drugA"], "warfarin");
    assert_eq!(interaction["drugB"], "aspirin");
    assert_eq!(interaction["severity"], "major");
    assert!(interaction["note"].as_str().unwrap().contains("bleeding"));
    assert!(
        interaction["patientNote"]["ur"]
            .as_str()
            .unwrap()
            .contains("خون")
    );
    assert_eq!(check["unknownDrugs"], json!([]));
}

#[tokio::test]
async fn class_rule_covers_members_in_either_order() {
    for drugs in [["ramipril", "etoricoxib"], ["etoricoxib", "ramipril"]] {
        let check = check_as_patient(&drugs).await;
        assert_eq!(check["interactions"][0]["severity"], "moderate");
    }
}

#[tokio::test]
async fn typed_names_resolve_to_their_ingredients() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    let cases = [
        ("  WARFARIN  sodium 5 mg ", json!(["warfarin"])),
        ("Tab. Panadol500mg", json!(["paracetamol"])),
        ("Brufen ۴۰۰", json!(["ibuprofen"])),
        ("Lowplat", json!(["clopidogrel"])),
        ("lowplat-plus 75/75", json!(["clopidogrel", "aspirin"])),
        ("Ponstan Forte", json!(["mefenamic acid"])),
        (
            "co trimoxazole",
            json!(["sulfamethoxazole", "trimethoprim"]),
        ),
        ("amlodipine/valsartan", json!(["amlodipine", "valsartan"])),
        ("Klaricid (clarithromycin)", json!(["clarithromycin"])),
        ("St. John’s Wort", json!(["st john's wort"])),
        (
            "Calcium with Vitamin D3",
            json!(["calcium carbonate", "colecalciferol"]),
        ),
        ("Metformin extended-release", json!(["metformin"])),
        ("iron tablets", json!(["iron"])),
        ("وارفرين", json!(["warfarin"])),
        ("Vitamin B12", json!(["cyanocobalamin"])),
        ("ڈسپرین", json!(["aspirin"])),
        ("ڈِسپرین", json!(["aspirin"])),
    ];

    for (name, expected) in cases {
        let check = check_drugs(&patient, &[name, "metformin"]).await;
        assert_eq!(check["drugs"][0]["ingredients"], expected, "{name}");
        assert_eq!(check["unknownDrugs"], json!([]), "{name}");
    }
}

#[tokio::test]
async fn misspelled_name_is_unknown_and_its_suggestion_is_not_applied() {
    let check = check_as_patient(&["warfrin", "aspirin"]).await;

    assert_eq!(check["interactions"], json!([]));
    assert_eq!(check["unknownDrugs"], json!(["warfrin"]));
    assert_eq!(check["drugs"][0]["suggestions"][0]["name"], "warfarin");
}

#[tokio::test]
async fn brand_with_an_unknown_suffix_is_checked_and_also_listed_as_unknown() {
    let check = check_as_patient(&["Brufen Night", "warfarin"]).await;

    assert_eq!(check["interactions"][0]["severity"], "major");
    assert_eq!(check["unknownDrugs"], json!(["Brufen Night"]));
}

#[tokio::test]
async fn two_drugs_typed_as_one_name_are_checked_against_each_other() {
    let check = check_as_patient(&["warfarin and Disprin", "Panadol"]).await;

    assert_eq!(check["interactions"][0]["drugA"], "warfarin");
    assert_eq!(check["interactions"][0]["drugB"], "aspirin");
}

#[tokio::test]
async fn combination_brand_does_not_interact_with_itself() {
    let check = check_as_patient(&["Lowplat Plus", "Panadol"]).await;

    assert_eq!(check["interactions"], json!([]));
}

#[tokio::test]
async fn pair_without_a_rule_is_listed_as_having_no_data() {
    let check = check_as_patient(&["Panadol", "Glucophage"]).await;

    assert_eq!(
        check["pairsWithoutData"],
        json!([{ "drugA": "Panadol", "drugB": "Glucophage" }])
    );
}

#[tokio::test]
async fn two_brands_of_one_ingredient_are_a_duplicate() {
    let check = check_as_patient(&["Brufen", "Arinac"]).await;

    assert_eq!(check["duplicates"][0]["ingredient"], "ibuprofen");
    assert_eq!(check["interactions"], json!([]));
}

#[tokio::test]
async fn interactions_are_sorted_most_severe_first() {
    let check = check_as_patient(&["Norvasc", "Zocor", "Klaricid"]).await;

    assert_eq!(check["interactions"][0]["severity"], "major");
    assert_eq!(check["interactions"][1]["severity"], "moderate");
}

#[tokio::test]
async fn check_refuses_fewer_than_two_or_more_than_ten_drugs() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;

    for drug_count in [1, 11] {
        let request = json!({ "drugs": vec!["aspirin"; drug_count] });
        patient
            .post("/interaction-checks", request)
            .await
            .expect_field_error("drugs", "invalid");
    }
}

#[tokio::test]
async fn name_search_completes_an_ingredient_and_lists_its_brands() {
    let app = TestApp::start().await;
    let doctor = app.create_doctor().await;

    let response = doctor
        .post("/drug-names/search", json!({ "query": "Clarith" }))
        .await;

    assert_eq!(
        response.expect_status(200)["suggestions"],
        json!([
            { "name": "clarithromycin", "ingredients": ["clarithromycin"] },
            { "name": "Klaricid", "ingredients": ["clarithromycin"] },
        ])
    );
}

#[tokio::test]
async fn mineral_listed_beside_a_drug_is_reported_as_unknown() {
    let names = ["spironolactone + potassium", "levothyroxine with calcium"];

    let check = check_as_patient(&names).await;

    assert_eq!(check["unknownDrugs"].as_array().unwrap().len(), 2);
}
