use nabz_dev::{accounts::Account, client::ApiResponse, socket_client::SocketClient};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestApp, appointments::start_booking_app};

/// A confirmed virtual appointment from 10:00 to 10:30, with the clock at 09:50.
struct TestCall {
    app: TestApp,
    patient: Account,
    doctor: Account,
    appointment_id: Uuid,
}

impl TestCall {
    async fn start() -> Self {
        let (app, patient, doctor) = start_booking_app().await;
        let booking = app
            .book_confirmed_appointment(&patient, &doctor, "2027-03-01 10:00:00")
            .await;
        app.set_time("2027-03-01 09:50:00");
        Self {
            app,
            patient: patient.account,
            doctor,
            appointment_id: booking.id,
        }
    }

    async fn get_configuration(&self, account: &Account) -> ApiResponse {
        account
            .get(&format!("/appointments/{}/call", self.appointment_id))
            .await
    }

    async fn send_signal(&self, account: &Account, signal: Value) -> Result<Value, Value> {
        let data = json!({
            "appointmentId": self.appointment_id,
            "joinId": Uuid::nil(),
            "signal": signal,
        });
        SocketClient::connect(account)
            .await
            .send_request("call:signal", data)
            .await
    }
}

#[tokio::test]
async fn signal_reaches_the_other_participant() {
    let call = TestCall::start().await;
    let mut patient_socket = SocketClient::connect(&call.patient).await;
    let candidate = json!({
        "type": "candidate",
        "connectionId": Uuid::nil(),
        "candidate": "candidate:1 1 udp 2122260223 127.0.0.1 50000 typ host",
        "sdpMid": "0",
        "sdpMLineIndex": 0,
    });

    call.send_signal(&call.doctor, candidate.clone())
        .await
        .unwrap();

    let frame = patient_socket.wait_for_event("call:signal").await;
    assert_eq!(frame["senderId"], json!(call.doctor.id));
    assert_eq!(frame["signal"], candidate);
}

#[tokio::test]
async fn join_also_reaches_the_senders_other_device() {
    let call = TestCall::start().await;
    let mut other_device = SocketClient::connect(&call.patient).await;

    call.send_signal(&call.patient, json!({ "type": "join" }))
        .await
        .unwrap();

    assert_eq!(
        other_device.wait_for_event("call:signal").await["signal"]["type"],
        "join"
    );
}

#[tokio::test]
async fn another_doctor_can_neither_join_nor_signal() {
    let call = TestCall::start().await;
    let other_doctor = call.app.create_doctor().await;
    let mut patient_socket = SocketClient::connect(&call.patient).await;

    let reply = call
        .send_signal(&other_doctor, json!({ "type": "join" }))
        .await;

    assert_eq!(reply.unwrap_err()["code"], "not_found");
    assert!(patient_socket.drain_frames().await.is_empty());
    call.get_configuration(&other_doctor)
        .await
        .expect_status(404);
}

#[tokio::test]
async fn call_opens_10_minutes_before_the_start() {
    let call = TestCall::start().await;
    call.get_configuration(&call.patient)
        .await
        .expect_status(200);

    call.app.set_time("2027-03-01 09:49:59");

    call.get_configuration(&call.patient)
        .await
        .expect_problem(409, "call_not_open");
}

#[tokio::test]
async fn call_closes_an_hour_after_the_end() {
    let call = TestCall::start().await;

    call.app.set_time("2027-03-01 11:30:00");

    call.get_configuration(&call.doctor)
        .await
        .expect_problem(409, "call_closed");
}

#[tokio::test]
async fn cancelled_appointment_relays_no_signal() {
    let call = TestCall::start().await;
    let cancel_path = format!("/appointments/{}/cancel", call.appointment_id);
    call.doctor
        .post(&cancel_path, json!({}))
        .await
        .expect_status(200);

    let reply = call
        .send_signal(&call.patient, json!({ "type": "join" }))
        .await;

    assert_eq!(reply.unwrap_err()["code"], "call_closed");
}

#[tokio::test]
async fn clinic_appointment_has_no_call() {
    let call = TestCall::start().await;

    sqlx::query("UPDATE appointments SET mode = 'clinic'")
        .execute(&call.app.state.pool)
        .await
        .unwrap();

    call.get_configuration(&call.patient)
        .await
        .expect_problem(409, "call_closed");
}

#[tokio::test]
async fn turn_username_expires_when_the_call_closes() {
    let call = TestCall::start().await;

    let configuration = call
        .get_configuration(&call.patient)
        .await
        .expect_status(200);

    // 2027-03-01 06:30:00 UTC.
    assert_eq!(
        configuration["iceServers"][0]["username"],
        format!("1803882600:{}", call.patient.id)
    );
}

#[tokio::test]
async fn repeated_ring_notifies_once() {
    let call = TestCall::start().await;
    let mut socket = SocketClient::connect(&call.patient).await;

    for _ in 0..2 {
        let data = json!({ "appointmentId": call.appointment_id });
        socket.send_request("call:ring", data).await.unwrap();
    }

    assert_eq!(
        call.app
            .count_notifications_of_kind("call_participant_waiting")
            .await,
        1
    );
}

#[tokio::test]
async fn burst_of_call_frames_is_rate_limited() {
    let call = TestCall::start().await;
    let mut socket = SocketClient::connect(&call.patient).await;
    let data = json!({ "appointmentId": call.appointment_id });

    let mut reply = Ok(Value::Null);
    for _ in 0..1000 {
        reply = socket.send_request("call:ring", data.clone()).await;
        if reply.is_err() {
            break;
        }
    }

    assert_eq!(reply.unwrap_err()["code"], "rate_limited");
}

#[tokio::test]
async fn unknown_signal_type_is_refused() {
    let call = TestCall::start().await;

    let reply = call
        .send_signal(&call.patient, json!({ "type": "record" }))
        .await;

    assert_eq!(reply.unwrap_err()["code"], "invalid_fields");
}
