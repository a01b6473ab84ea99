use nabz_dev::client::ApiClient;
use serde_json::{Value, json};

use crate::support::{TestApp, json::list_field, socket::TestThread};

async fn start_with_three_messages() -> (TestApp, TestThread) {
    let app = TestApp::start().await;
    let mut thread = app.create_thread().await;
    thread.send_texts(&["First", "Second", "Third"]).await;
    (app, thread)
}

async fn get_unread_count(client: &ApiClient) -> Value {
    client.get("/threads/unread-count").await.expect_status(200)["count"].take()
}

#[tokio::test]
async fn messages_are_unread_for_the_recipient_only() {
    let (_app, thread) = start_with_three_messages().await;

    assert_eq!(get_unread_count(&thread.doctor).await, 3);
    assert_eq!(get_unread_count(&thread.patient).await, 0);
}

#[tokio::test]
async fn receipt_covers_the_messages_up_to_its_sequence() {
    let (_app, mut thread) = start_with_three_messages().await;

    thread.mark_read(2).await;

    let readers = list_field(&thread.patient, &thread.build_path("/messages"), "readBy").await;
    assert_eq!(readers, json!([[], [thread.doctor.id], [thread.doctor.id]]));
    assert_eq!(get_unread_count(&thread.doctor).await, 1);
}

#[tokio::test]
async fn receipt_reaches_the_sender() {
    let (_app, mut thread) = start_with_three_messages().await;

    thread.mark_read(3).await;

    assert_eq!(
        thread.patient_socket.wait_for_event("message:read").await,
        json!({ "threadId": thread.id, "userId": thread.doctor.id, "sequence": 3 })
    );
}

#[tokio::test]
async fn earlier_receipt_does_not_make_messages_unread_again() {
    let (_app, mut thread) = start_with_three_messages().await;
    thread.mark_read(3).await;

    thread.mark_read(1).await;

    assert_eq!(get_unread_count(&thread.doctor).await, 0);
}

#[tokio::test]
async fn receipt_beyond_the_last_message_does_not_cover_a_later_one() {
    let (_app, mut thread) = start_with_three_messages().await;
    thread.mark_read(u32::MAX).await;

    thread.send_texts(&["Fourth"]).await;

    let path = thread.build_path("/messages?limit=1");
    assert_eq!(
        list_field(&thread.patient, &path, "readBy").await,
        json!([[]])
    );
}

#[tokio::test]
async fn unread_messages_share_one_notification_without_their_text() {
    let (_app, thread) = start_with_three_messages().await;

    let bodies = list_field(&thread.doctor, "/notifications", "body").await;

    assert_eq!(bodies, json!(["Open the chat to read it."]));
}

#[tokio::test]
async fn reading_a_thread_removes_its_notification() {
    let (app, mut thread) = start_with_three_messages().await;

    thread.mark_read(3).await;

    assert_eq!(app.count_rows("notifications").await, 0);
}
