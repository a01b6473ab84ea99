use crate::support::TestApp;

#[tokio::test]
async fn deletion_removes_the_prescription_and_its_medications_from_the_lists() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;

    fixture
        .doctor
        .delete(&fixture.path)
        .await
        .expect_status(204);

    assert!(fixture.list_records("prescriptions").await.is_empty());
    assert!(fixture.list_records("medications").await.is_empty());
}

#[tokio::test]
async fn deletion_notifies_the_patient() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;

    fixture
        .doctor
        .delete(&fixture.path)
        .await
        .expect_status(204);

    assert_eq!(
        app.count_notifications_of_kind("prescription_deleted")
            .await,
        1
    );
}

#[tokio::test]
async fn deleted_prescription_is_still_readable() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;

    fixture
        .doctor
        .delete(&fixture.path)
        .await
        .expect_status(204);

    assert_eq!(
        fixture.patient.get(&fixture.path).await.expect_status(200)["deleted"],
        true
    );
}

#[tokio::test]
async fn deletion_is_audited() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;

    fixture
        .doctor
        .delete(&fixture.path)
        .await
        .expect_status(204);

    let source =
        "audit_entries WHERE action = 'delete' AND target_id IN (SELECT id FROM prescriptions)";
    assert_eq!(app.count_rows(source).await, 1);
}

#[tokio::test]
async fn deleted_prescription_cannot_be_edited() {
    let app = TestApp::start().await;
    let fixture = app.create_prescribed_patient().await;
    fixture
        .doctor
        .delete(&fixture.path)
        .await
        .expect_status(204);

    fixture
        .edit_dose("850 mg")
        .await
        .expect_problem(404, "not_found");
}
