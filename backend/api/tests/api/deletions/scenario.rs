use nabz_api::ports::ChargeStatus;
use nabz_dev::{accounts::Account, socket_client::SocketClient};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{post_transition, request_deletion};
use crate::support::{
    PNG_CONTENT, TestApp,
    appointments::{TestBooking, start_booking_app},
    patients::TestPatient,
    prescriptions::build_item,
    upload_pdf,
};

pub const PATIENT_PHONE: &str = "3217654321";

/// Sana Tariq has a daughter, records of every kind, and a completed visit with a chat, a note, a
/// lab order and a prescription, which she has shared for delivery. Her free text says "Sana".
pub struct Scenario {
    pub app: TestApp,
    pub admin: Account,
    pub patient: TestPatient,
    pub doctor: Account,
    pub pharmacist: Account,
    pub appointment_id: Uuid,
    pub prescription_id: Uuid,
    pub lab_order_id: Uuid,
    pub order_id: Uuid,
    pub doctor_file_id: Uuid,
}

impl Scenario {
    pub async fn start() -> Self {
        let (app, patient, doctor) = start_booking_app().await;
        let pharmacist = app.create_pharmacist().await;
        let contact = json!({ "name": "Sana Tariq", "phone": PATIENT_PHONE });
        patient.patch("/me", contact).await.expect_status(200);
        let daughter = json!({ "name": "Zoya Tariq", "dob": "2026-01-10", "sex": "female" });
        let daughter = TestPatient {
            patient_id: patient
                .post("/patients", daughter)
                .await
                .expect_created_id(),
            ..patient.clone()
        };
        enter_own_records(&patient).await;
        enter_own_records(&daughter).await;
        enter_child_records(&daughter).await;

        let mut request = patient.build_booking(&doctor, "2027-03-01 10:00:00");
        request["reason"] = json!("Sana has a headache");
        let booking: TestBooking = serde_json::from_value(
            patient
                .post("/appointments", request)
                .await
                .expect_status(201),
        )
        .unwrap();
        app.send_callback(booking.payment_id, ChargeStatus::Paid)
            .await;
        app.set_time("2027-03-01 10:10:00");

        let image_id = patient
            .upload_file("Sana", PNG_CONTENT)
            .await
            .expect_created_id();
        send_message(&patient, booking.id, json!({ "fileId": image_id })).await;
        send_message(&patient, booking.id, json!({ "text": "This is Sana" })).await;
        send_message(&doctor, booking.id, json!({ "text": "Keep resting" })).await;

        let note = json!({ "complaint": "Headache", "diagnosis": "Migraine", "advice": "Rest" });
        doctor
            .put(&booking.build_path("note"), note)
            .await
            .expect_status(200);
        let doctor_file_id = upload_pdf(&doctor, "ECG").await;
        create_record(
            &doctor,
            &patient,
            "files",
            json!({ "fileId": doctor_file_id }),
        )
        .await;
        let lab_order_id = create_record(
            &doctor,
            &patient,
            "lab-orders",
            json!({ "testName": "CBC" }),
        )
        .await;
        let result = json!({ "fileIds": [upload_pdf(&patient, "Sana CBC").await] });
        patient
            .put(&format!("/lab-orders/{lab_order_id}/result"), result)
            .await
            .expect_status(200);
        let prescription = json!({ "items": [build_item("Metformin")] });
        let prescription_id = create_record(&doctor, &patient, "prescriptions", prescription).await;
        booking
            .post_transition(&doctor, "complete")
            .await
            .expect_status(200);

        let order = json!({
            "prescriptionId": prescription_id,
            "pharmacyId": pharmacist.id,
            "type": "delivery",
            "phone": PATIENT_PHONE,
            "address": "Tariq House, 12 Canal Road, Lahore",
            "hasConsented": true,
        });
        Self {
            order_id: patient.post("/orders", order).await.expect_created_id(),
            admin: app.create_admin().await,
            appointment_id: booking.id,
            app,
            patient,
            doctor,
            pharmacist,
            prescription_id,
            lab_order_id,
            doctor_file_id,
        }
    }

    /// The admin first suspends the account with a reason that names its holder.
    pub async fn delete_account(&self, account: &Account) {
        let name = account.get("/me").await.expect_status(200)["name"].take();
        let request_id = request_deletion(account).await;
        let suspension_path = format!("/users/{}/suspend", account.id);
        self.admin
            .post(&suspension_path, json!({ "reason": name }))
            .await
            .expect_status(204);
        post_transition(&self.admin, request_id, "complete")
            .await
            .expect_status(204);
        self.app.run_due_jobs().await;
    }
}

async fn enter_own_records(patient: &TestPatient) {
    let mut medication = build_item("Vitamin D");
    medication["directions"] = json!("Sana gives it");
    let records = [
        (
            "allergies",
            json!({ "substance": "Dust", "reaction": "Sana saw a rash", "severity": "mild" }),
        ),
        (
            "vitals",
            json!({ "type": "hr", "value": 90, "unit": "bpm", "takenAt": "2027-03-01T03:00:00Z" }),
        ),
        (
            "family-history",
            json!({ "relation": "father", "condition": "Asthma (Tariq)" }),
        ),
        (
            "files",
            json!({ "fileId": upload_pdf(patient, "Sana report").await }),
        ),
        (
            "lab-results",
            json!({ "testName": "Sana HbA1c", "fileIds": [upload_pdf(patient, "Sana HbA1c").await] }),
        ),
    ];
    for (collection, record) in records {
        create_record(patient, patient, collection, record).await;
    }
    let medication_id = create_record(patient, patient, "medications", medication).await;
    let dose = json!({ "medicationId": medication_id, "date": "2027-03-01", "slot": 0, "status": "taken" });
    patient
        .put(&patient.build_path("doses"), dose)
        .await
        .expect_status(204);
}

async fn enter_child_records(child: &TestPatient) {
    create_record(
        child,
        child,
        "growth-entries",
        json!({ "date": "2027-02-01", "weightKg": 9.0 }),
    )
    .await;
    create_record(child, child, "milestones", json!({ "name": "walks" })).await;
}

async fn create_record(
    author: &Account,
    patient: &TestPatient,
    collection: &str,
    record: Value,
) -> Uuid {
    author
        .post(&patient.build_path(collection), record)
        .await
        .expect_created_id()
}

async fn send_message(sender: &Account, appointment_id: Uuid, mut message: Value) {
    let thread = sender
        .post("/threads", json!({ "appointmentId": appointment_id }))
        .await
        .body;
    message["threadId"] = thread["id"].clone();
    message["clientId"] = json!(Uuid::now_v7());
    let mut socket = SocketClient::connect(sender).await;
    socket.send_request("message:send", message).await.unwrap();
}
