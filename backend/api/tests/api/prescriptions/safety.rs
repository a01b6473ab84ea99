use serde_json::{Value, json};

use crate::support::{
    TestApp,
    json::collect_field,
    prescriptions::{PrescribedPatient, build_item},
};

impl PrescribedPatient {
    async fn check_drugs(&self, drugs: &[&str]) -> Value {
        let items: Vec<_> = drugs.iter().copied().map(build_item).collect();
        self.post_safety_check(json!({ "items": items }))
            .await
            .expect_status(200)
    }

    async fn add_own_medication(&self, drug: &str) {
        let path = self.patient.build_path("medications");
        self.patient
            .post(&path, build_item(drug))
            .await
            .expect_status(201);
    }
}

#[tokio::test]
async fn amoxicillin_is_a_major_alert_for_a_penicillin_allergy() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;
    fixture.add_allergy("Penicillin").await;

    let check = fixture.check_drugs(&["Amoxicillin"]).await;

    let alert = &check["items"][0]["alerts"][0];
    assert_eq!(alert["kind"], "allergy");
    assert_eq!(alert["severity"], "major");
    assert_eq!(alert["substance"], "Penicillin");
}

#[tokio::test]
async fn major_alert_without_a_reason_is_refused() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;
    fixture.add_allergy("Penicillin").await;

    let body = json!({ "items": [build_item("Augmentin")], "overrideReason": "  " });
    let response = fixture.post_prescription(body).await;

    response.expect_field_error("overrideReason", "override_reason_required");
    assert_eq!(app.count_rows("prescriptions").await, 1);
}

#[tokio::test]
async fn reason_is_recorded_with_the_conflicts_that_it_overrides() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;
    let items = [build_item("Warfarin"), build_item("Loprin")];

    let body = json!({ "items": items, "overrideReason": "Mechanical valve" });
    let prescription = fixture.post_prescription(body).await.expect_status(201);

    assert_eq!(
        prescription["safetyOverride"],
        json!({ "reason": "Mechanical valve", "conflicts": [["Loprin", "warfarin"]] })
    );
}

#[tokio::test]
async fn edit_runs_the_check_again() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;
    app.mark_appointments_completed(&fixture.doctor).await;
    fixture.add_allergy("Glucophage").await;

    let response = fixture.edit_dose("850 mg").await;

    response.expect_field_error("overrideReason", "override_reason_required");
}

#[tokio::test]
async fn item_is_checked_against_a_self_entered_medication() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;
    fixture.add_own_medication("Zocor").await;

    let check = fixture.check_drugs(&["Klaricid 500 mg"]).await;

    let alert = &check["items"][0]["alerts"][0];
    assert_eq!(alert["severity"], "major");
    assert_eq!(alert["substance"], "simvastatin");
    assert_eq!(alert["isCurrentMedication"], true);
}

#[tokio::test]
async fn brand_of_a_current_ingredient_is_a_duplicate() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;

    let check = fixture.check_drugs(&["Janumet"]).await;

    let alert = &check["items"][0]["alerts"][0];
    assert_eq!(alert["kind"], "duplicate");
    assert_eq!(alert["substance"], "metformin");
}

#[tokio::test]
async fn edited_prescription_is_not_a_duplicate_of_itself() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;

    let body =
        json!({ "prescriptionId": fixture.prescription["id"], "items": [build_item("Metformin")] });
    let check = fixture.post_safety_check(body).await.expect_status(200);

    assert_eq!(check["items"][0]["alerts"], json!([]));
}

/// Prednisolone in three steps, which are not in date order.
fn build_tapering_course() -> Value {
    let steps = [("5 mg", 17, 19), ("20 mg", 11, 13), ("10 mg", 14, 16)];
    let items = steps.map(|(dose, start_day, stop_day)| {
        let mut item = build_item("Prednisolone");
        item["dose"] = json!(dose);
        item["startDate"] = json!(format!("2027-03-{start_day}"));
        item["stopDate"] = json!(format!("2027-03-{stop_day}"));
        item
    });
    json!({ "items": items })
}

#[tokio::test]
async fn tapering_course_has_no_duplicate_alert() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;

    let response = fixture.post_safety_check(build_tapering_course()).await;

    let check = response.expect_status(200);
    assert_eq!(
        collect_field(&check["items"], "alerts"),
        json!([[], [], []])
    );
}

#[tokio::test]
async fn tapering_course_is_stored_in_date_order() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;

    let response = fixture.post_prescription(build_tapering_course()).await;

    let prescription = response.expect_status(201);
    assert_eq!(
        collect_field(&prescription["items"], "dose"),
        json!(["20 mg", "10 mg", "5 mg"])
    );
}

#[tokio::test]
async fn unknown_names_are_reported_as_not_checked() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;
    fixture.add_allergy("Peanuts").await;
    fixture.add_own_medication("Joshanda").await;

    let check = fixture.check_drugs(&["Zorbexin"]).await;

    assert_eq!(check["items"][0]["isKnown"], false);
    assert_eq!(check["uncheckedAllergies"], json!(["Peanuts"]));
    assert_eq!(check["uncheckedMedications"], json!(["Joshanda"]));
}

#[tokio::test]
async fn after_the_appointment_the_check_names_only_the_conflict() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;
    app.mark_appointments_completed(&fixture.doctor).await;
    fixture.add_allergy("Peanuts").await;
    fixture.add_own_medication("Marevan").await;

    let body =
        json!({ "prescriptionId": fixture.prescription["id"], "items": [build_item("Brufen")] });
    let check = fixture.post_safety_check(body).await.expect_status(200);

    assert_eq!(check["items"][0]["alerts"][0]["substance"], "warfarin");
    assert_eq!(check["uncheckedAllergies"], json!([null]));
}

#[tokio::test]
async fn after_the_appointment_the_check_is_audited() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;
    app.mark_appointments_completed(&fixture.doctor).await;

    let body =
        json!({ "prescriptionId": fixture.prescription["id"], "items": [build_item("Brufen")] });
    fixture.post_safety_check(body).await.expect_status(200);

    assert_eq!(
        app.count_rows("audit_entries WHERE target_type = 'safety_check'")
            .await,
        1
    );
}

#[tokio::test]
async fn after_the_appointment_a_check_needs_the_doctors_own_prescription() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;
    app.mark_appointments_completed(&fixture.doctor).await;

    let response = fixture
        .post_safety_check(json!({ "items": [build_item("Brufen")] }))
        .await;

    response.expect_problem(403, "access_denied");
}

#[tokio::test]
async fn allergy_with_a_misspelled_second_drug_is_reported_as_not_checked() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;
    for substance in ["Sulpha drugs", "NSAIDs and Flagyl", "Brufen, ogmentin"] {
        fixture.add_allergy(substance).await;
    }

    let check = fixture.check_drugs(&["Amoxil"]).await;

    assert_eq!(check["uncheckedAllergies"], json!(["Brufen, ogmentin"]));
}

#[tokio::test]
async fn two_drugs_in_one_item_are_checked_against_each_other() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;

    let check = fixture.check_drugs(&["Tramal + Xanax"]).await;

    assert_eq!(check["items"][0]["alerts"][0]["severity"], "major");
}

#[tokio::test]
async fn refused_check_is_audited_as_denied() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;
    app.mark_appointments_completed(&fixture.doctor).await;

    let response = fixture.post_safety_check(json!({ "items": [] })).await;

    response.expect_status(403);
    assert_eq!(app.count_rows("audit_entries WHERE is_denied").await, 1);
}
