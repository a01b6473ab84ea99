use nabz_dev::socket_client::SocketClient;
use serde_json::json;

use crate::support::{
    PNG_CONTENT, TestApp,
    socket::{TestThread, open_thread},
};

/// Returns the path of the image's content.
async fn send_image(thread: &mut TestThread) -> String {
    let file_id = thread
        .patient
        .upload_file("Photo", PNG_CONTENT)
        .await
        .expect_created_id();
    thread
        .send_fields(json!({ "clientId": "a", "fileId": file_id }))
        .await
        .unwrap();
    format!("/files/{file_id}/content")
}

#[tokio::test]
async fn non_member_cannot_read_a_thread_or_its_messages() {
    let app = TestApp::start().await;
    let thread = app.create_thread().await;
    let non_member = app.create_doctor().await;

    for suffix in ["", "/messages"] {
        let response = non_member.get(&thread.build_path(suffix)).await;

        response.expect_problem(403, "access_denied");
    }
}

#[tokio::test]
async fn non_member_cannot_send_to_a_thread() {
    let app = TestApp::start().await;
    let thread = app.create_thread().await;

    for non_member in [app.create_doctor().await, app.create_admin().await] {
        let mut socket = SocketClient::connect(&non_member).await;
        let problem = socket.send_message(thread.id, "Hello").await.unwrap_err();

        assert_eq!(problem["code"], "access_denied");
    }
    assert_eq!(app.count_rows("messages").await, 0);
}

#[tokio::test]
async fn non_member_cannot_mark_a_thread_read() {
    let app = TestApp::start().await;
    let thread = app.create_thread().await;
    let non_member = app.create_doctor().await;
    let mut socket = SocketClient::connect(&non_member).await;

    let receipt = json!({ "threadId": thread.id, "sequence": 1 });
    let reply = socket.send_request("message:read", receipt).await;

    assert_eq!(reply.unwrap_err()["code"], "access_denied");
}

#[tokio::test]
async fn non_member_cannot_fetch_an_image_of_a_thread() {
    let app = TestApp::start().await;
    let path = send_image(&mut app.create_thread().await).await;

    for non_member in [app.create_doctor().await, app.create_admin().await] {
        non_member
            .get(&path)
            .await
            .expect_problem(403, "access_denied");
    }
}

#[tokio::test]
async fn recipient_fetches_an_image_of_the_thread() {
    let app = TestApp::start().await;
    let mut thread = app.create_thread().await;

    let path = send_image(&mut thread).await;

    assert_eq!(thread.doctor.get(&path).await.bytes, PNG_CONTENT);
}

#[tokio::test]
async fn non_member_cannot_open_the_thread_of_an_appointment() {
    let app = TestApp::start().await;
    let thread = app.create_thread().await;
    let non_member = app.create_patient().await;

    let request = json!({ "appointmentId": thread.appointment_id });
    let response = non_member.post("/threads", request).await;

    response.expect_problem(403, "access_denied");
}

#[tokio::test]
async fn members_who_open_a_thread_at_once_get_the_same_one() {
    let app = TestApp::start().await;
    let (patient, doctor) = (app.create_patient().await, app.create_doctor().await);
    let appointment_id = app.insert_appointment(&patient, &doctor, "confirmed").await;
    let request = json!({ "appointmentId": appointment_id });

    let (patient_thread_id, doctor_thread_id) = tokio::join!(
        open_thread(&patient, request.clone()),
        open_thread(&doctor, request.clone()),
    );

    assert_eq!(patient_thread_id, doctor_thread_id);
}
