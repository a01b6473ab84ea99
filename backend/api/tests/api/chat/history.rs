use chrono::TimeDelta;
use futures_util::FutureExt;
use nabz_api::{database::Context, modules::chat::delete_sent_messages};
use serde_json::{Value, json};
use sqlx::{MySql, QueryBuilder};
use uuid::Uuid;

use crate::support::{TestApp, json::list_field, socket::TestThread};

async fn insert_messages(app: &TestApp, thread: &TestThread, message_count: u32) {
    let sequences = Vec::from_iter(1..=message_count);
    for batch in sequences.chunks(1000) {
        let mut query = QueryBuilder::<MySql>::new(
            "INSERT INTO messages (id, thread_id, sequence, sender_id, client_id, ciphertext, sent_at) ",
        );
        query.push_values(batch, |mut row, sequence| {
            let id = Uuid::now_v7();
            let ciphertext = app
                .state
                .config
                .keyring
                .encrypt_json("messages", id, &"Hello");
            row.push_bind(id)
                .push_bind(thread.id)
                .push_bind(sequence)
                .push_bind(thread.patient.id)
                .push_bind(sequence.to_string())
                .push_bind(ciphertext.unwrap())
                .push_bind(app.state.now());
        });
        query.build().execute(&app.state.pool).await.unwrap();
    }
}

#[tokio::test]
async fn thread_of_10000_messages_opens_with_its_newest_page() {
    let app = TestApp::start().await;
    let thread = app.create_thread().await;
    insert_messages(&app, &thread, 10_000).await;

    let path = thread.build_path("/messages?limit=100");
    let sequences = list_field(&thread.doctor, &path, "sequence").await;

    assert_eq!(sequences, Value::from_iter((9901..=10_000).rev()));
}

#[tokio::test]
async fn older_page_is_not_shifted_by_a_new_message() {
    let app = TestApp::start().await;
    let mut thread = app.create_thread().await;
    thread.send_texts(&["First", "Second", "Third"]).await;
    let first_page = thread
        .doctor
        .get(&thread.build_path("/messages?limit=2"))
        .await
        .body;

    thread.send_texts(&["Fourth"]).await;

    let cursor = first_page["nextCursor"].as_str().unwrap();
    let path = thread.build_path(&format!("/messages?cursor={cursor}"));
    assert_eq!(
        list_field(&thread.doctor, &path, "text").await,
        json!(["First"])
    );
}

#[tokio::test]
async fn list_has_the_threads_with_a_message_most_recent_first() {
    let app = TestApp::start().await;
    let doctor = app.create_doctor().await;
    let mut first_thread = app.create_thread_with(doctor.clone()).await;
    let mut second_thread = app.create_thread_with(doctor.clone()).await;
    app.create_thread_with(doctor.clone()).await;

    second_thread.send_texts(&["Earlier"]).await;
    app.advance_time(TimeDelta::minutes(1));
    first_thread.send_texts(&["Later"]).await;

    assert_eq!(
        list_field(&doctor, "/threads", "lastMessage").await,
        json!([
            { "senderId": first_thread.patient.id, "text": "Later" },
            { "senderId": second_thread.patient.id, "text": "Earlier" },
        ])
    );
}

#[tokio::test]
async fn deleting_sent_messages_keeps_those_of_the_other_member() {
    let app = TestApp::start().await;
    let mut thread = app.create_thread().await;
    thread
        .doctor_socket
        .send_message(thread.id, "Question")
        .await
        .unwrap();
    thread.send_texts(&["Answer"]).await;

    let mut context = Context::acquire(&app.state).await.unwrap();
    context
        .run_transaction(|transaction| delete_sent_messages(transaction, thread.patient.id).boxed())
        .await
        .unwrap();

    let texts = list_field(&thread.doctor, &thread.build_path("/messages"), "text").await;
    assert_eq!(texts, json!(["Question"]));
}

#[tokio::test]
async fn deleting_sent_messages_clears_the_other_members_unread_count() {
    let app = TestApp::start().await;
    let mut thread = app.create_thread().await;
    thread.send_texts(&["Answer"]).await;

    let mut context = Context::acquire(&app.state).await.unwrap();
    context
        .run_transaction(|transaction| delete_sent_messages(transaction, thread.patient.id).boxed())
        .await
        .unwrap();

    assert_eq!(
        list_field(&thread.doctor, "/threads", "unreadCount").await,
        json!([0])
    );
}
