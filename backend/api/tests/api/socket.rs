use chrono::TimeDelta;
use nabz_api::{
    RecordType,
    events::{Audience, Event, RecordChanged},
    identity::{Role, UserStatus},
};
use nabz_dev::{accounts::Account, socket_client::SocketClient};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestApp, socket::drain_payloads};

async fn connect_patient() -> (TestApp, Account, SocketClient) {
    let app = TestApp::start().await;
    let patient = app.create_account(Role::Patient, UserStatus::Active).await;
    let socket = SocketClient::connect(&patient).await;
    (app, patient, socket)
}

fn publish_change(app: &TestApp, audience: Audience) {
    let change = RecordChanged {
        record_type: RecordType::Plan,
        id: Uuid::nil(),
    };
    let event = Event::from_frame(audience, &change);
    app.state.ports.event_bus.publish_event(event);
}

#[tokio::test]
async fn invalid_token_closes_the_socket_as_unauthenticated() {
    let app = TestApp::start().await;
    let mut socket = SocketClient::connect_unauthenticated(&app.anonymous).await;

    socket
        .send_frame("session:authenticate", json!({ "token": "invalid" }))
        .await;

    assert_eq!(socket.wait_for_close().await, 4401);
}

#[tokio::test]
async fn frame_before_authentication_closes_the_socket() {
    let app = TestApp::start().await;
    let mut socket = SocketClient::connect_unauthenticated(&app.anonymous).await;

    socket.send_frame("session:heartbeat", Value::Null).await;

    assert_eq!(socket.wait_for_close().await, 4401);
}

#[tokio::test]
async fn committed_change_reaches_its_user_without_content() {
    let (_app, patient, mut socket) = connect_patient().await;

    patient
        .patch("/me", json!({ "name": "Sana Tariq" }))
        .await
        .expect_status(200);

    assert_eq!(
        socket.wait_for_event("record:changed").await,
        json!({ "recordType": "user", "id": patient.id })
    );
}

#[tokio::test]
async fn change_for_another_user_or_role_is_not_delivered() {
    let (app, _patient, mut socket) = connect_patient().await;

    publish_change(&app, Audience::User(Uuid::now_v7()));
    publish_change(&app, Audience::Role(Role::Admin));

    assert!(socket.drain_frames().await.is_empty());
}

#[tokio::test]
async fn pending_professional_receives_live_updates() {
    let app = TestApp::start().await;
    let doctor = app.create_account(Role::Doctor, UserStatus::Pending).await;
    let mut socket = SocketClient::connect(&doctor).await;

    publish_change(&app, Audience::User(doctor.id));

    assert_eq!(drain_payloads(&mut socket, "record:changed").await.len(), 1);
}

#[tokio::test]
async fn pending_professional_cannot_send_a_message() {
    let app = TestApp::start().await;
    let doctor = app.create_account(Role::Doctor, UserStatus::Pending).await;
    let mut socket = SocketClient::connect(&doctor).await;

    let problem = socket.send_message(Uuid::nil(), "Hello").await.unwrap_err();

    assert_eq!(problem["code"], "account_not_active");
}

#[tokio::test]
async fn sign_out_closes_the_socket() {
    let (_app, patient, mut socket) = connect_patient().await;

    patient
        .post("/auth/logout", json!({}))
        .await
        .expect_status(204);

    assert_eq!(socket.wait_for_close().await, 4401);
}

#[tokio::test]
async fn sign_out_on_another_device_leaves_the_socket_subscribed() {
    let (app, patient, mut socket) = connect_patient().await;
    let other_device = app.open_second_session(&patient).await;

    other_device
        .post("/auth/logout", json!({}))
        .await
        .expect_status(204);
    socket.drain_frames().await;
    publish_change(&app, Audience::User(patient.id));

    assert_eq!(drain_payloads(&mut socket, "record:changed").await.len(), 1);
}

#[tokio::test]
async fn heartbeat_closes_the_socket_of_an_expired_session() {
    let (app, _patient, mut socket) = connect_patient().await;
    app.advance_time(TimeDelta::days(91));

    socket.send_frame("session:heartbeat", Value::Null).await;

    assert_eq!(socket.wait_for_close().await, 4401);
}

#[tokio::test]
async fn database_outage_is_not_reported_as_an_ended_session() {
    let (app, _patient, mut socket) = connect_patient().await;
    app.state.pool.close().await;

    let reply = socket.send_request("session:heartbeat", Value::Null).await;

    assert_eq!(reply.unwrap_err()["status"], 503);
}

#[tokio::test]
async fn shutdown_closes_the_socket_with_the_restart_code() {
    let (app, _patient, mut socket) = connect_patient().await;

    app.state.shutdown.cancel();

    assert_eq!(socket.wait_for_close().await, 1012);
}

#[tokio::test]
async fn buffer_overflow_closes_the_socket_with_the_retry_code() {
    let (app, patient, mut socket) = connect_patient().await;

    // The test runtime has one thread, so the socket's task cannot drain its buffer meanwhile.
    (0..257).for_each(|_| publish_change(&app, Audience::User(patient.id)));

    assert_eq!(socket.wait_for_close().await, 1013);
}

#[tokio::test]
async fn frame_over_64_kib_closes_the_socket() {
    let (_app, _patient, mut socket) = connect_patient().await;

    socket.send_text(&"x".repeat(65_537)).await;

    assert_eq!(socket.wait_for_close().await, 1008);
}

#[tokio::test]
async fn each_malformed_frame_gets_an_error_frame_on_the_same_socket() {
    let (_app, _patient, mut socket) = connect_patient().await;
    let cases = [
        ("", "invalid_frame"),
        ("{not json", "invalid_frame"),
        (r#"{"data":{}}"#, "invalid_frame"),
        (r#"{"event":"message:edit"}"#, "invalid_frame"),
        (r#"{"event":"message:send"}"#, "invalid_fields"),
        (
            r#"{"event":"message:read","data":{"sequence":-1}}"#,
            "invalid_fields",
        ),
        (r#"{"event":"call:signal","data":{}}"#, "invalid_fields"),
    ];

    for (text, expected_code) in cases {
        socket.send_text(text).await;

        let failure = socket.wait_for_event("request:failed").await;
        assert_eq!(failure["problem"]["code"], expected_code, "{text}");
    }
}
