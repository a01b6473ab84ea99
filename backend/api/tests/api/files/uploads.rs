use chrono::TimeDelta;

use crate::support::{PDF_CONTENT, PNG_CONTENT, TestApp, upload_pdf};

const TEN_MIB: usize = 10 * 1024 * 1024;

fn build_pdf(size: usize) -> Vec<u8> {
    let mut content = PDF_CONTENT.to_vec();
    content.resize(size, b' ');
    content
}

#[tokio::test]
async fn uploader_downloads_the_same_bytes() {
    let app = TestApp::start().await;
    let doctor = app.create_doctor().await;
    let file_id = upload_pdf(&doctor, "Report").await;

    let response = doctor.get(&format!("/files/{file_id}/content")).await;

    assert_eq!(response.bytes, PDF_CONTENT);
}

#[tokio::test]
async fn another_user_cannot_download_an_unattached_file() {
    let app = TestApp::start().await;
    let file_id = app
        .create_patient()
        .await
        .upload_file("Report", PDF_CONTENT)
        .await
        .expect_created_id();

    let response = app
        .create_pharmacist()
        .await
        .get(&format!("/files/{file_id}/content"))
        .await;

    response.expect_problem(403, "access_denied");
}

#[tokio::test]
async fn type_is_detected_from_the_content() {
    let app = TestApp::start().await;

    let response = app
        .create_patient()
        .await
        .upload_file("scan.pdf", PNG_CONTENT)
        .await;

    assert_eq!(response.expect_status(201)["mime"], "image/png");
}

#[tokio::test]
async fn unsupported_type_is_415() {
    let app = TestApp::start().await;

    let response = app
        .create_patient()
        .await
        .upload_file("Page", b"<html></html>")
        .await;

    response.expect_problem(415, "unsupported_file_type");
    assert_eq!(app.count_rows("files").await, 0);
}

#[tokio::test]
async fn file_of_exactly_10_mib_is_accepted() {
    let app = TestApp::start().await;

    app.create_patient()
        .await
        .upload_file("Report", &build_pdf(TEN_MIB))
        .await
        .expect_status(201);
}

#[tokio::test]
async fn file_over_10_mib_is_413() {
    let app = TestApp::start().await;

    let response = app
        .create_patient()
        .await
        .upload_file("Report", &build_pdf(TEN_MIB + 1))
        .await;

    response.expect_problem(413, "file_too_large");
}

#[tokio::test]
async fn unattached_file_is_deleted_after_30_days() {
    let app = TestApp::start().await;
    app.create_patient()
        .await
        .upload_file("Report", PDF_CONTENT)
        .await
        .expect_status(201);
    app.advance_time(TimeDelta::days(31));

    app.run_scheduled_task("delete_unattached_files").await;
    app.run_due_jobs().await;

    assert_eq!(app.count_stored_files(), 0);
}
