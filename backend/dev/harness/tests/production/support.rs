use anyhow::Result;
use nabz_harness::{
    accounts::{
        Patient, User, build_booking, create_admin, create_doctor, create_patient,
        get_checkout_path, get_text,
    },
    deployment::{Deployment, Instance},
    jazzcash_mock::MockCharge,
};
use serde_json::Value;
use url::Url;

/// Each test has its own database, named after the test, on the server in DATABASE_URL.
pub async fn create_deployment() -> Result<Deployment> {
    let server_url = std::env::var("DATABASE_URL").unwrap_or("mysql://root@127.0.0.1:3306".into());
    let mut database_url = Url::parse(&server_url)?;
    let test_name = std::thread::current()
        .name()
        .unwrap_or_default()
        .replace("::", "_");
    database_url.set_path(&format!("nabz_test_{test_name:.54}"));
    Deployment::new(database_url).await
}

/// An unpaid booking whose checkout page has been opened.
pub struct Checkout {
    pub instance: Instance,
    pub deployment: Deployment,
    pub patient: Patient,
    pub doctor: User,
    pub appointment_id: String,
    pub payment_path: String,
    pub page: String,
}

impl Checkout {
    pub async fn open(deployment: Deployment) -> Result<Self> {
        let instance = deployment.start_instance().await?;
        let doctor = create_doctor(&instance, &create_admin(&deployment, &instance).await?).await;
        let patient = create_patient(&instance).await;
        let appointment = patient
            .post("/appointments", build_booking(&patient, doctor.id, 0))
            .await
            .expect_status(201);
        let payment_path = format!("/payments/{}", get_text(&appointment, "paymentId"));
        let payment = patient.get(&payment_path).await.expect_status(200);
        let page = instance
            .client
            .get(&get_checkout_path(&payment))
            .await
            .bytes;
        Ok(Self {
            instance,
            deployment,
            patient,
            doctor,
            appointment_id: get_text(&appointment, "id").to_owned(),
            payment_path,
            page: String::from_utf8(page.to_vec())?,
        })
    }

    /// JazzCash takes the money, and has told nobody yet.
    pub fn pay(&self) -> Result<MockCharge> {
        self.deployment.jazzcash.pay_checkout(&self.page)
    }

    pub async fn pay_and_send_ipn(&self, response_code: &str) -> Result<Value> {
        let ipn = self.pay()?.build_ipn(response_code);
        Ok(self
            .instance
            .client
            .post("/gateway/callback", ipn)
            .await
            .expect_status(200))
    }

    pub async fn fetch_payment_status(&self) -> Value {
        self.patient
            .get(&self.payment_path)
            .await
            .expect_status(200)["status"]
            .take()
    }

    pub async fn fetch_appointment_status(&self) -> Value {
        let path = format!("/appointments/{}", self.appointment_id);
        self.patient.get(&path).await.expect_status(200)["status"].take()
    }
}
