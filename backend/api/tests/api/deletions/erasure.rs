use chrono::TimeDelta;
use serde_json::json;
use uuid::Uuid;

use super::{
    scenario::{PATIENT_PHONE, Scenario},
    stored_text::find_columns_with_text,
};
use crate::support::{PASSWORD, TestApp};

const NO_COLUMNS: [&str; 0] = [];

async fn list_file_ids(app: &TestApp) -> Vec<Uuid> {
    sqlx::query_scalar("SELECT id FROM files")
        .fetch_all(&app.state.pool)
        .await
        .unwrap()
}

#[tokio::test]
async fn deletion_leaves_the_name_email_phone_and_birth_date_in_no_column() {
    let scenario = Scenario::start().await;
    let email = &scenario.patient.details.email;
    let identifiers = [
        "Sana",
        "Zoya",
        "Tariq",
        email,
        PATIENT_PHONE,
        "1980-06-15",
        "Canal Road",
    ];
    for text in identifiers {
        assert_ne!(
            find_columns_with_text(&scenario.app, text).await,
            NO_COLUMNS,
            "{text}"
        );
    }

    scenario.delete_account(&scenario.patient).await;

    for text in identifiers {
        assert_eq!(
            find_columns_with_text(&scenario.app, text).await,
            NO_COLUMNS,
            "{text}"
        );
    }
}

#[tokio::test]
async fn deletion_removes_every_row_that_the_patient_authored() {
    let scenario = Scenario::start().await;
    let tables: Vec<String> = sqlx::query_scalar(
        "SELECT CAST(table_name AS CHAR) FROM information_schema.columns
         WHERE table_schema = DATABASE() AND column_name = 'author_id'",
    )
    .fetch_all(&scenario.app.state.pool)
    .await
    .unwrap();

    scenario.delete_account(&scenario.patient).await;

    for table in tables {
        let source = format!(
            "{table} WHERE author_id = 0x{}",
            scenario.patient.id.simple()
        );
        assert_eq!(scenario.app.count_rows(&source).await, 0, "{table}");
    }
}

#[tokio::test]
async fn deletion_removes_the_patients_files_and_keeps_the_doctors() {
    let scenario = Scenario::start().await;
    let file_ids = list_file_ids(&scenario.app).await;

    scenario.delete_account(&scenario.patient).await;

    assert_eq!(
        list_file_ids(&scenario.app).await,
        [scenario.doctor_file_id]
    );
    for file_id in file_ids {
        let content = scenario
            .app
            .state
            .ports
            .file_store
            .get_object(file_id)
            .await;
        assert_eq!(content.is_ok(), file_id == scenario.doctor_file_id);
    }
}

#[tokio::test]
async fn deletion_leaves_the_doctors_earnings_unchanged() {
    let scenario = Scenario::start().await;
    let earnings_before = scenario.doctor.get("/earnings").await.expect_status(200);

    scenario.delete_account(&scenario.patient).await;

    let earnings = scenario.doctor.get("/earnings").await.expect_status(200);
    assert_eq!(earnings, earnings_before);
    assert_eq!(earnings["netPaisa"], 180_000);
}

#[tokio::test]
async fn professionals_still_read_their_records_of_a_deleted_patient() {
    let scenario = Scenario::start().await;

    scenario.delete_account(&scenario.patient).await;

    for path in [
        format!("/appointments/{}", scenario.appointment_id),
        format!("/appointments/{}/note", scenario.appointment_id),
        format!("/prescriptions/{}", scenario.prescription_id),
        format!("/lab-orders/{}", scenario.lab_order_id),
        "/threads".to_owned(),
    ] {
        scenario.doctor.get(&path).await.expect_status(200);
    }
    scenario
        .pharmacist
        .get(&format!("/orders/{}", scenario.order_id))
        .await
        .expect_status(200);
}

#[tokio::test]
async fn deletion_keeps_only_the_doctors_message() {
    let scenario = Scenario::start().await;

    scenario.delete_account(&scenario.patient).await;

    assert_eq!(scenario.app.count_rows("messages").await, 1);
}

#[tokio::test]
async fn deleted_doctors_name_and_licence_stay_only_on_prescriptions() {
    let scenario = Scenario::start().await;

    scenario.delete_account(&scenario.doctor).await;

    for text in ["Test Doctor", "12345-P"] {
        let columns = find_columns_with_text(&scenario.app, text).await;
        assert_eq!(columns, ["prescription_versions.ciphertext"], "{text}");
    }
}

#[tokio::test]
async fn deleted_doctors_clinic_address_stays_in_no_column() {
    let scenario = Scenario::start().await;
    assert_eq!(
        find_columns_with_text(&scenario.app, "14 Main Boulevard").await,
        [
            "doctor_profiles.clinic_address",
            "prescription_versions.ciphertext"
        ]
    );

    scenario.delete_account(&scenario.doctor).await;

    assert_eq!(
        find_columns_with_text(&scenario.app, "14 Main Boulevard").await,
        NO_COLUMNS
    );
}

#[tokio::test]
async fn undeliverable_confirmation_keeps_the_email_for_only_3_days() {
    let scenario = Scenario::start().await;
    let Scenario { app, patient, .. } = &scenario;
    app.fakes.mailer.set_failing(true);
    scenario.delete_account(patient).await;
    assert_eq!(
        find_columns_with_text(app, &patient.details.email).await,
        ["outbox_jobs.ciphertext"]
    );

    app.advance_time(TimeDelta::days(3));
    app.run_due_jobs().await;

    assert_eq!(
        find_columns_with_text(app, &patient.details.email).await,
        NO_COLUMNS
    );
}

#[tokio::test]
async fn patient_keeps_the_records_of_deleted_professionals() {
    let scenario = Scenario::start().await;

    scenario.delete_account(&scenario.doctor).await;
    scenario.delete_account(&scenario.pharmacist).await;

    for path in [
        format!("/appointments/{}", scenario.appointment_id),
        format!("/prescriptions/{}", scenario.prescription_id),
        format!("/files/{}/content", scenario.doctor_file_id),
        format!("/orders/{}", scenario.order_id),
    ] {
        scenario.patient.get(&path).await.expect_status(200);
    }
}

#[tokio::test]
async fn deleted_user_gets_a_confirmation_mail() {
    let scenario = Scenario::start().await;
    let email = &scenario.patient.details.email;

    scenario.delete_account(&scenario.patient).await;

    let sent_mail = scenario.app.fakes.mailer.list_sent_mail();
    assert!(
        sent_mail
            .iter()
            .any(|mail| mail.to == *email && mail.subject == "Your Nabz account has been deleted")
    );
}

#[tokio::test]
async fn email_of_a_deleted_user_signs_up_as_a_new_account() {
    let scenario = Scenario::start().await;
    let email = &scenario.patient.details.email;

    scenario.delete_account(&scenario.patient).await;

    let account = json!({
        "role": "patient",
        "name": "Sana Tariq",
        "email": email,
        "phone": PATIENT_PHONE,
        "password": PASSWORD,
    });
    let session = scenario
        .app
        .anonymous
        .post("/auth/signup", account)
        .await
        .expect_status(201);
    assert!(session["user"]["patientId"].is_null());
}

#[tokio::test]
async fn timeline_keeps_a_deleted_prescribers_name() {
    let scenario = Scenario::start().await;

    scenario.delete_account(&scenario.doctor).await;

    let path = scenario.patient.build_path("timeline");
    let timeline = scenario.patient.get(&path).await.expect_status(200);
    assert!(timeline.to_string().contains("Test Doctor"));
}
