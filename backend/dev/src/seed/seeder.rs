use anyhow::Result;
use chrono::{DateTime, NaiveDate, NaiveTime, TimeDelta, Utc};
use nabz_api::{
    AppState,
    identity::{Role, UserStatus},
    ports::ChargeStatus,
    time::{to_instant, to_pakistan_date},
};
use serde_json::Value;

use crate::{
    accounts::{Account, AccountDetails, create_account},
    fakes::Fakes,
};

/// The seed's server and the accounts created so far. Each feature sets the clock that it needs.
pub struct Seeder {
    pub state: AppState,
    pub fakes: Fakes,
    pub accounts: Vec<Account>,
}

impl Seeder {
    pub fn new(state: AppState, fakes: Fakes) -> Self {
        Self {
            state,
            fakes,
            accounts: Vec::new(),
        }
    }

    pub fn set_clock_days_ago(&self, day_count: i64) {
        self.fakes.clock.set_offset(-TimeDelta::days(day_count));
    }

    /// Relative to the real date, wherever the clock is set.
    pub fn get_date_days_ago(&self, day_count: i64) -> NaiveDate {
        to_pakistan_date(Utc::now()) - TimeDelta::days(day_count)
    }

    pub async fn add_account(&mut self, details: AccountDetails) -> Result<Account> {
        let account = create_account(&self.state, details).await?;
        // The session must stay valid wherever the seed moves the clock.
        sqlx::query("UPDATE sessions SET expires_at = '2200-01-01' WHERE user_id = ?")
            .bind(account.id)
            .execute(&self.state.pool)
            .await?;
        self.accounts.push(account.clone());
        Ok(account)
    }

    /// Adds `first.last@example.com`, with the password of the accounts in `accounts.json`.
    pub async fn add_named_account(
        &mut self,
        role: Role,
        status: UserStatus,
        name: &str,
    ) -> Result<Account> {
        let details = AccountDetails {
            role,
            status,
            email: format!("{}@example.com", name.to_lowercase().replace(' ', ".")),
            password: self.accounts[0].details.password.clone(),
            name: name.to_owned(),
        };
        self.add_account(details).await
    }

    pub fn get_account(&self, name: &str) -> Account {
        let account = self
            .accounts
            .iter()
            .find(|account| account.details.name == name);
        account
            .unwrap_or_else(|| panic!("no seeded account is named {name}"))
            .clone()
    }

    /// `time` is `HH:MM` in Pakistan, on the day that is `day_offset` days from today.
    pub fn get_instant(&self, day_offset: i64, time: &str) -> Result<DateTime<Utc>> {
        let time = NaiveTime::parse_from_str(time, "%H:%M")?;
        Ok(to_instant(self.get_date_days_ago(-day_offset), time))
    }

    pub async fn get_patient(&self, holder_name: &str, patient_name: &str) -> Value {
        let response = self.get_account(holder_name).get("/patients").await;
        let page = response.expect_status(200);
        let mut patients = page["items"].as_array().into_iter().flatten();
        patients
            .find(|patient| patient["name"] == patient_name)
            .unwrap_or_else(|| panic!("{holder_name} has no patient named {patient_name}"))
            .clone()
    }

    pub async fn pay_charge(&self, payment: &Value) {
        let gateway = &self.fakes.payment_gateway;
        gateway
            .send_callback(read_text(&payment["gatewayRef"]), ChargeStatus::Paid)
            .await
            .expect_status(200);
    }

    /// Sends `POST /appointments` and pays. Returns the appointment as it was created.
    pub async fn book_appointment(&self, account: &Account, request: Value) -> Value {
        let appointment = account
            .post("/appointments", request)
            .await
            .expect_status(201);
        let payment_path = format!("/payments/{}", read_text(&appointment["paymentId"]));
        let payment = account.get(&payment_path).await.expect_status(200);
        self.pay_charge(&payment).await;
        appointment
    }
}

pub fn read_text(value: &Value) -> &str {
    value.as_str().expect("the field is a string")
}
