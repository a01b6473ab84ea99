use nabz_dev::socket_client::SocketClient;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{PNG_CONTENT, TestApp, json::list_field, socket::drain_payloads, upload_pdf};

async fn send_messages(socket: &mut SocketClient, thread_id: Uuid, message_count: u32) {
    for _ in 0..message_count {
        socket.send_message(thread_id, "Hello").await.unwrap();
    }
}

#[tokio::test]
async fn recipient_receives_the_acknowledged_message() {
    let app = TestApp::start().await;
    let mut thread = app.create_thread().await;

    let reply = thread
        .patient_socket
        .send_message(thread.id, "جی، شکریہ 🙂")
        .await;

    let received = thread.doctor_socket.wait_for_event("message:new").await;
    assert_eq!(received["text"], "جی، شکریہ 🙂");
    assert_eq!(reply, Ok(received));
}

#[tokio::test]
async fn resend_after_a_lost_acknowledgement_delivers_one_message() {
    let app = TestApp::start().await;
    let mut thread = app.create_thread().await;
    let fields = json!({ "clientId": "a", "text": "Hello" });

    thread.send_fields(fields.clone()).await.unwrap();
    thread.send_fields(fields).await.unwrap();

    assert_eq!(app.count_rows("messages").await, 1);
    assert_eq!(
        drain_payloads(&mut thread.doctor_socket, "message:new")
            .await
            .len(),
        1
    );
}

#[tokio::test]
async fn one_client_id_sent_on_two_sockets_at_once_is_stored_once() {
    let app = TestApp::start().await;
    let mut thread = app.create_thread().await;
    let mut second_socket = SocketClient::connect(&thread.patient).await;
    let request = json!({ "threadId": thread.id, "clientId": "a", "text": "Hello" });

    let (first_reply, second_reply) = tokio::join!(
        thread
            .patient_socket
            .send_request("message:send", request.clone()),
        second_socket.send_request("message:send", request.clone()),
    );

    assert_eq!(
        first_reply.unwrap()["message"],
        second_reply.unwrap()["message"]
    );
}

#[tokio::test]
async fn two_senders_may_use_the_same_client_id() {
    let app = TestApp::start().await;
    let mut thread = app.create_thread().await;
    let request = json!({ "threadId": thread.id, "clientId": "a", "text": "Hello" });

    thread.send_fields(request.clone()).await.unwrap();
    thread
        .doctor_socket
        .send_request("message:send", request)
        .await
        .unwrap();

    assert_eq!(app.count_rows("messages").await, 2);
}

#[tokio::test]
async fn concurrent_senders_get_consecutive_sequence_numbers() {
    let app = TestApp::start().await;
    let mut thread = app.create_thread().await;

    tokio::join!(
        send_messages(&mut thread.patient_socket, thread.id, 10),
        send_messages(&mut thread.doctor_socket, thread.id, 10),
    );

    let sequences = list_field(&thread.doctor, &thread.build_path("/messages"), "sequence").await;
    assert_eq!(sequences, Value::from_iter((1..=20).rev()));
}

#[tokio::test]
async fn text_is_stored_only_as_ciphertext() {
    let app = TestApp::start().await;

    app.create_thread().await.send_texts(&["Chest pain"]).await;

    assert_eq!(
        app.count_rows("messages WHERE ciphertext NOT LIKE '%Chest pain%'")
            .await,
        1
    );
}

#[tokio::test]
async fn text_may_have_4000_characters_and_no_more() {
    let app = TestApp::start().await;
    let mut thread = app.create_thread().await;
    let socket = &mut thread.patient_socket;

    let reply_at_limit = socket.send_message(thread.id, &"🙂".repeat(4000)).await;
    let reply_over_limit = socket.send_message(thread.id, &"a".repeat(4001)).await;

    assert!(reply_at_limit.is_ok());
    assert_eq!(reply_over_limit.unwrap_err()["errors"][0]["field"], "text");
}

#[tokio::test]
async fn message_without_content_is_refused() {
    let app = TestApp::start().await;
    let mut thread = app.create_thread().await;

    for text in [Value::Null, json!(" \n ")] {
        let reply = thread
            .send_fields(json!({ "clientId": "a", "text": text }))
            .await;

        assert_eq!(reply.unwrap_err()["errors"][0]["field"], "text");
    }
}

#[tokio::test]
async fn file_that_is_not_an_image_is_refused_and_stays_unattached() {
    let app = TestApp::start().await;
    let mut thread = app.create_thread().await;
    let file_id = upload_pdf(&thread.patient, "Report").await;

    let reply = thread
        .send_fields(json!({ "clientId": "a", "fileId": file_id }))
        .await;

    assert_eq!(reply.unwrap_err()["errors"][0]["field"], "fileId");
    assert_eq!(app.count_rows("files WHERE parent_id IS NOT NULL").await, 0);
}

#[tokio::test]
async fn upload_of_another_user_is_refused() {
    let app = TestApp::start().await;
    let mut thread = app.create_thread().await;
    let file_id = thread
        .doctor
        .upload_file("Photo", PNG_CONTENT)
        .await
        .expect_created_id();

    let reply = thread
        .send_fields(json!({ "clientId": "a", "fileId": file_id }))
        .await;

    assert_eq!(reply.unwrap_err()["code"], "file_not_attachable");
}

#[tokio::test]
async fn burst_of_messages_is_rate_limited() {
    let app = TestApp::start().await;
    let mut thread = app.create_thread().await;

    let mut reply = Ok(Value::Null);
    for _ in 0..500 {
        reply = thread
            .send_fields(json!({ "clientId": "a", "text": "Hello" }))
            .await;
        if reply.is_err() {
            break;
        }
    }

    assert_eq!(reply.unwrap_err()["code"], "rate_limited");
}
