use nabz_dev::socket_client::SocketClient;
use serde_json::json;
use uuid::Uuid;

use crate::support::{TestApp, json::list_field, socket::open_thread};

async fn set_appointment_status(app: &TestApp, appointment_id: Uuid, status: &str) {
    sqlx::query("UPDATE appointments SET status = ?, completed_at = ? WHERE id = ?")
        .bind(status)
        .bind((status == "completed").then(|| app.state.now()))
        .bind(appointment_id)
        .execute(&app.state.pool)
        .await
        .unwrap();
}

#[tokio::test]
async fn unpaid_hold_opens_no_thread() {
    let app = TestApp::start().await;
    let (patient, doctor) = (app.create_patient().await, app.create_doctor().await);
    let appointment_id = app.insert_appointment(&patient, &doctor, "requested").await;

    let response = patient
        .post("/threads", json!({ "appointmentId": appointment_id }))
        .await;

    response.expect_problem(403, "thread_closed");
    assert_eq!(app.count_rows("threads").await, 0);
}

#[tokio::test]
async fn thread_closes_seven_days_after_a_completed_appointment() {
    let app = TestApp::start().await;
    let mut thread = app.create_thread().await;
    set_appointment_status(&app, thread.appointment_id, "completed").await;

    app.set_time("2027-03-08 08:59:59");
    let last_reply = thread.patient_socket.send_message(thread.id, "Hello").await;
    app.set_time("2027-03-08 09:00:00");
    let late_reply = thread.patient_socket.send_message(thread.id, "Hello").await;

    assert!(last_reply.is_ok());
    assert_eq!(late_reply.unwrap_err()["code"], "thread_closed");
}

#[tokio::test]
async fn thread_reports_the_end_of_its_follow_up_period() {
    let app = TestApp::start().await;
    let thread = app.create_thread().await;

    set_appointment_status(&app, thread.appointment_id, "completed").await;

    let body = thread.patient.get(&thread.build_path("")).await.body;
    assert_eq!(body["followUpEndsAt"], "2027-03-08T04:00:00Z");
}

#[tokio::test]
async fn cancellation_leaves_the_thread_read_only() {
    let app = TestApp::start().await;
    let mut thread = app.create_thread().await;
    thread.send_texts(&["Before"]).await;

    set_appointment_status(&app, thread.appointment_id, "cancelled").await;

    let reply = thread.doctor_socket.send_message(thread.id, "After").await;
    assert_eq!(reply.unwrap_err()["code"], "thread_closed");
    let texts = list_field(&thread.doctor, &thread.build_path("/messages"), "text").await;
    assert_eq!(texts, json!(["Before"]));
}

#[tokio::test]
async fn resent_message_is_acknowledged_after_the_thread_closed() {
    let app = TestApp::start().await;
    let mut thread = app.create_thread().await;
    let fields = json!({ "clientId": "a", "text": "Hello" });
    let stored = thread.send_fields(fields.clone()).await;
    set_appointment_status(&app, thread.appointment_id, "cancelled").await;

    thread.patient_socket = SocketClient::connect(&thread.patient).await;

    assert_eq!(thread.send_fields(fields).await, Ok(stored.unwrap()));
}

#[tokio::test]
async fn pharmacy_thread_is_open_only_while_an_order_is() {
    let app = TestApp::start().await;
    let order = app.create_order().await;
    let request = json!({ "orderId": order.get_detail().await["id"] });
    let thread_id = open_thread(&order.prescribed.patient, request).await;
    let mut socket = SocketClient::connect(&order.pharmacist).await;

    let reply_while_open = socket.send_message(thread_id, "Hello").await;
    order.request_status("rejected").await;
    let reply_after_rejection = socket.send_message(thread_id, "Hello").await;

    assert!(reply_while_open.is_ok());
    assert_eq!(reply_after_rejection.unwrap_err()["code"], "thread_closed");
}
