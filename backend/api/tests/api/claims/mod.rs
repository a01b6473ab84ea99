mod codes;
mod merging;
mod ownership;

use nabz_api::identity::{Role, UserStatus};
use nabz_dev::{accounts::Account, client::ApiResponse};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{
    TestApp,
    patients::{TestPatient, build_full_patient_request},
    prescriptions::build_item,
};

const DOB: &str = "2025-09-01";
const WRONG_DOB: &str = "2025-01-09";

/// A patient that a doctor created, with its claim code.
struct UnclaimedPatient {
    doctor: Account,
    id: Uuid,
    code: String,
}

impl UnclaimedPatient {
    async fn create(app: &TestApp) -> Self {
        let doctor = app.create_doctor().await;
        let id = create_patient_with_records(&doctor, "Clinic record").await;
        let prescription = json!({ "items": [build_item("Metformin")] });
        doctor
            .post(&format!("/patients/{id}/prescriptions"), prescription)
            .await
            .expect_status(201);
        let code = issue_code(&doctor, id).await.expect_status(200)["code"]
            .as_str()
            .unwrap()
            .to_owned();
        Self { doctor, id, code }
    }

    fn build_claim(&self, dob: &str) -> Value {
        json!({ "code": self.code, "dob": dob })
    }

    async fn claim_as(&self, account: &Account, dob: &str) -> ApiResponse {
        account.post("/claims", self.build_claim(dob)).await
    }

    async fn merge_as(&self, account: &Account, target_id: Uuid) -> ApiResponse {
        let claim = json!({ "code": self.code, "dob": DOB, "mergeIntoPatientId": target_id });
        account.post("/claims", claim).await
    }
}

async fn issue_code(doctor: &Account, patient_id: Uuid) -> ApiResponse {
    doctor
        .put(&format!("/patients/{patient_id}/claim-code"), json!({}))
        .await
}

async fn create_patient_with_records(author: &Account, text: &str) -> Uuid {
    let request = build_full_patient_request(author, text).await;
    let id = author.post("/patients", request).await.expect_created_id();
    let records = [
        (
            "growth-entries",
            json!({ "date": "2027-02-01", "weightKg": 10.2 }),
        ),
        ("milestones", json!({ "name": "walks" })),
    ];
    for (collection, body) in records {
        author
            .post(&format!("/patients/{id}/{collection}"), body)
            .await
            .expect_status(201);
    }
    id
}

/// The claimant's own profile has records too, and the same birth date.
async fn start_claim_app() -> (TestApp, UnclaimedPatient, TestPatient) {
    let app = TestApp::start().await;
    let unclaimed = UnclaimedPatient::create(&app).await;
    let account = app.create_account(Role::Patient, UserStatus::Active).await;
    let patient_id = create_patient_with_records(&account, "Own record").await;
    (
        app,
        unclaimed,
        TestPatient {
            account,
            patient_id,
        },
    )
}
