use futures_util::future::try_join_all;
use uuid::Uuid;

use crate::support::{PDF_CONTENT, TestApp};

#[tokio::test]
async fn upload_is_503_when_the_write_fails() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;
    std::fs::remove_dir(&app.file_directory).unwrap();

    let response = patient.upload_file("Report", PDF_CONTENT).await;

    response.expect_problem(503, "file_store_unavailable");
}

#[tokio::test]
async fn concurrent_writes_of_one_object_leave_one_whole_content() {
    let app = TestApp::start().await;
    let store = &app.state.ports.file_store;
    let contents: Vec<Vec<u8>> = (0..8).map(|byte| vec![byte; 64 * 1024]).collect();

    let writes = contents
        .iter()
        .map(|content| store.put_object(Uuid::nil(), content.clone()));
    try_join_all(writes).await.unwrap();

    assert!(contents.contains(&store.get_object(Uuid::nil()).await.unwrap()));
}
