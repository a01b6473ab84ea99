use nabz_dev::accounts::Account;
use serde_json::json;
use uuid::Uuid;

use crate::support::{
    TestApp,
    patients::{TestPatient, build_medication_with_text},
};

/// A patient with one record of every type, and the doctor of their confirmed appointment.
pub struct FullRecord {
    pub patient: TestPatient,
    pub doctor: Account,
    ids_by_placeholder: Vec<(&'static str, Uuid)>,
}

/// Placeholder, list and JSON pointer of the ids that `POST /patients` does not return.
const LISTED_IDS: [(&str, &str, &str); 6] = [
    ("{vital}", "vitals", "/items/0/id"),
    ("{allergy}", "allergies", "/items/0/id"),
    ("{family_history}", "family-history", "/items/0/id"),
    ("{medication}", "medications", "/items/0/id"),
    ("{file}", "files", "/items/0/id"),
    ("{lab_file}", "lab-orders", "/items/0/fileIds/0"),
];

impl FullRecord {
    /// Every free-text field and file holds `text`.
    pub async fn create(app: &TestApp, text: &str) -> Self {
        let patient = app.create_patient_with_records(text).await;
        let patient_id = patient.patient_id;
        let doctor = app.create_doctor_with_hours().await;
        let appointment_id = app.insert_appointment(&patient, &doctor, "confirmed").await;

        let mut record = Self {
            patient,
            doctor,
            ids_by_placeholder: vec![("{patient}", patient_id), ("{appointment}", appointment_id)],
        };
        record.read_listed_ids().await;
        record.add_doctor_records(text).await;
        record.add_dose().await;
        record
    }

    /// Replaces placeholders such as `{allergy}` with the ids of this patient's records.
    pub fn fill_ids(&self, template: &str) -> String {
        self.ids_by_placeholder
            .iter()
            .fold(template.to_owned(), |text, (placeholder, id)| {
                text.replace(placeholder, &id.to_string())
            })
    }

    /// Shares the prescription for delivery to `address`.
    pub async fn create_order(&self, pharmacist: &Account, address: &str) -> Uuid {
        let order = json!({
            "prescriptionId": self.fill_ids("{prescription}"),
            "pharmacyId": pharmacist.id,
            "type": "delivery",
            "phone": "03001234567",
            "address": address,
            "hasConsented": true,
        });
        self.patient
            .post("/orders", order)
            .await
            .expect_created_id()
    }

    async fn read_listed_ids(&mut self) {
        for (placeholder, collection, pointer) in LISTED_IDS {
            let page = self
                .patient
                .get(&self.patient.build_path(collection))
                .await
                .expect_status(200);
            let id = page.pointer(pointer).unwrap().as_str().unwrap();
            self.ids_by_placeholder
                .push((placeholder, id.parse().unwrap()));
        }
    }

    async fn add_doctor_records(&mut self, text: &str) {
        let items = [build_medication_with_text(text)];
        let requests = [
            (
                "{growth_entry}",
                "growth-entries",
                json!({ "date": "2027-02-01", "weightKg": 10.2 }),
            ),
            ("{milestone}", "milestones", json!({ "name": text })),
            (
                "{lab_order}",
                "lab-orders",
                json!({ "testName": text, "instructions": text }),
            ),
            (
                "{prescription}",
                "prescriptions",
                json!({ "items": items, "notes": text, "overrideReason": text }),
            ),
        ];
        for (placeholder, collection, body) in requests {
            let response = self
                .doctor
                .post(&self.patient.build_path(collection), body)
                .await;
            self.ids_by_placeholder
                .push((placeholder, response.expect_created_id()));
        }
        let note = json!({ "complaint": text, "diagnosis": text, "advice": text });
        let note_path = self.fill_ids("/appointments/{appointment}/note");
        self.doctor.put(&note_path, note).await.expect_status(200);
    }

    async fn add_dose(&self) {
        let dose = json!({
            "medicationId": self.fill_ids("{medication}"),
            "date": "2027-03-01",
            "slot": 0,
            "status": "taken",
        });
        self.patient
            .put(&self.patient.build_path("doses"), dose)
            .await
            .expect_status(204);
    }
}

pub async fn start_app_with_record() -> (TestApp, FullRecord) {
    let app = TestApp::start().await;
    let record = FullRecord::create(&app, "Sample text").await;
    (app, record)
}
