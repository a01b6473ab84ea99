use nabz_dev::{accounts::Account, client::ApiClient, socket_client::SocketClient};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{TestApp, patients::TestPatient};

/// The thread of a confirmed appointment, with a socket for each member.
pub struct TestThread {
    pub id: Uuid,
    pub appointment_id: Uuid,
    pub patient: TestPatient,
    pub doctor: Account,
    pub patient_socket: SocketClient,
    pub doctor_socket: SocketClient,
}

impl TestThread {
    pub fn build_path(&self, suffix: &str) -> String {
        format!("/threads/{}{suffix}", self.id)
    }

    /// Sends `message:send` as the patient. `fields` need no `threadId`.
    pub async fn send_fields(&mut self, mut fields: Value) -> Result<Value, Value> {
        fields["threadId"] = json!(self.id);
        let reply = self.patient_socket.send_request("message:send", fields);
        Ok(reply.await?["message"].take())
    }

    /// Sends each text as the patient.
    pub async fn send_texts(&mut self, texts: &[&str]) {
        for text in texts {
            self.patient_socket
                .send_message(self.id, text)
                .await
                .unwrap();
        }
    }

    /// Sends a read receipt as the doctor.
    pub async fn mark_read(&mut self, sequence: u32) {
        let receipt = json!({ "threadId": self.id, "sequence": sequence });
        let reply = self.doctor_socket.send_request("message:read", receipt);
        reply.await.unwrap();
    }
}

impl TestApp {
    pub async fn create_thread(&self) -> TestThread {
        self.create_thread_with(self.create_doctor().await).await
    }

    /// With a new patient.
    pub async fn create_thread_with(&self, doctor: Account) -> TestThread {
        let patient = self.create_patient().await;
        let appointment_id = self
            .insert_appointment(&patient, &doctor, "confirmed")
            .await;
        TestThread {
            id: open_thread(&patient, json!({ "appointmentId": appointment_id })).await,
            appointment_id,
            patient_socket: SocketClient::connect(&patient).await,
            doctor_socket: SocketClient::connect(&doctor).await,
            patient,
            doctor,
        }
    }
}

pub async fn open_thread(client: &ApiClient, request: Value) -> Uuid {
    let mut thread = client.post("/threads", request).await.expect_status(200);
    serde_json::from_value(thread["id"].take()).unwrap()
}

/// The payloads of the frames of `event` that were published so far.
pub async fn drain_payloads(socket: &mut SocketClient, event: &str) -> Vec<Value> {
    let frames = socket.drain_frames().await.into_iter();
    frames
        .filter(|frame| frame.event == event)
        .map(|frame| frame.data)
        .collect()
}
