//! JazzCash's side of the protocol, as its merchant guides describe it. It shares no code with the
//! adapter, so a mistake in one does not hide in the other.

use std::{
    collections::BTreeMap,
    sync::{
        Arc, Mutex,
        atomic::{AtomicBool, Ordering},
    },
    time::Duration,
};

use anyhow::{Context, Result, ensure};
use axum::{
    Json, Router,
    extract::State,
    response::{Html, IntoResponse, Response},
    routing::post,
};
use chrono::{NaiveDateTime, TimeDelta, Utc};
use hmac::{Hmac, KeyInit, Mac};
use serde_json::{Value, json};
use sha2::Sha256;
use tokio::net::TcpListener;

pub const MERCHANT_ID: &str = "MC10001";
pub const PASSWORD: &str = "mock-password";
pub const INTEGRITY_SALT: &str = "0F5DD14AE2";
pub const MERCHANT_MPIN: &str = "4321";

type Fields = BTreeMap<String, String>;

#[derive(Clone)]
pub struct MockCharge {
    pub gateway_ref: String,
    pub amount_paisa: String,
    /// Like JazzCash, the mock does not refuse a repeated refund.
    pub refund_count: u32,
}

#[derive(Default)]
pub struct JazzCashMock {
    pub url: String,
    paid_charges: Mutex<BTreeMap<String, MockCharge>>,
    is_stalling: AtomicBool,
}

impl JazzCashMock {
    pub async fn start() -> Result<Arc<Self>> {
        let listener = TcpListener::bind("127.0.0.1:0").await?;
        let mock = Arc::new(Self {
            url: format!("http://{}", listener.local_addr()?),
            ..Self::default()
        });
        let router = Router::new()
            .route("/inquiry", post(handle_inquiry))
            .route("/refund", post(handle_refund));
        tokio::spawn(axum::serve(listener, router.with_state(mock.clone())).into_future());
        Ok(mock)
    }

    /// While stalling, the mock carries out each API call and then withholds the reply.
    pub fn set_stalling(&self, is_stalling: bool) {
        self.is_stalling.store(is_stalling, Ordering::Relaxed);
    }

    pub fn list_paid_charges(&self) -> Vec<MockCharge> {
        self.paid_charges
            .lock()
            .unwrap()
            .values()
            .cloned()
            .collect()
    }

    /// Checks the form on our checkout page as JazzCash would, and takes the payer's money.
    pub fn pay_checkout(&self, checkout_page: &str) -> Result<MockCharge> {
        let fields = parse_hidden_inputs(checkout_page);
        ensure!(checkout_page.contains(&format!(r#"action="{}/checkout""#, self.url)));
        ensure!(
            is_authentic(&fields),
            "the checkout request is not authentic"
        );
        for (name, expected) in [
            ("pp_Version", "1.1"),
            ("pp_TxnType", "MWALLET"),
            ("pp_TxnCurrency", "PKR"),
            ("pp_BankID", ""),
            ("ppmpf_5", ""),
        ] {
            ensure!(
                fields.get(name).context(name)? == expected,
                "{name} is not {expected:?}"
            );
        }
        let gateway_ref = &fields["pp_TxnRefNo"];
        ensure!(gateway_ref.len() <= 20 && gateway_ref.chars().all(char::is_alphanumeric));
        let parse_time = |name: &str| NaiveDateTime::parse_from_str(&fields[name], "%Y%m%d%H%M%S");
        let pakistan_time = Utc::now().naive_utc() + TimeDelta::hours(5);
        ensure!((pakistan_time - parse_time("pp_TxnDateTime")?).abs() < TimeDelta::minutes(10));
        ensure!(
            parse_time("pp_TxnExpiryDateTime")? - parse_time("pp_TxnDateTime")?
                == TimeDelta::days(1)
        );

        let charge = MockCharge {
            gateway_ref: gateway_ref.clone(),
            amount_paisa: fields["pp_Amount"].clone(),
            refund_count: 0,
        };
        let previous = self
            .paid_charges
            .lock()
            .unwrap()
            .insert(gateway_ref.clone(), charge.clone());
        ensure!(
            previous.is_none(),
            "pp_TxnRefNo {gateway_ref} is not unique"
        );
        Ok(charge)
    }

    async fn send_reply(&self, reply: Value) -> Response {
        if self.is_stalling.load(Ordering::Relaxed) {
            tokio::time::sleep(Duration::from_secs(30)).await;
            return Html("<h1>Gateway error</h1>").into_response();
        }
        Json(reply).into_response()
    }
}

impl MockCharge {
    pub fn build_browser_return(&self, response_code: &str) -> Fields {
        sign_entries(&[
            ("pp_TxnRefNo", &self.gateway_ref),
            ("pp_Amount", &self.amount_paisa),
            ("pp_ResponseCode", response_code),
            ("ppmpf_1", ""),
        ])
    }

    /// An IPN has nulls, and no amount.
    pub fn build_ipn(&self, response_code: &str) -> Value {
        let mut ipn = json!(sign_entries(&[
            ("pp_TxnRefNo", &self.gateway_ref),
            ("pp_ResponseCode", response_code)
        ]));
        ipn["pp_BankID"] = Value::Null;
        ipn
    }
}

async fn handle_inquiry(
    State(mock): State<Arc<JazzCashMock>>,
    Json(request): Json<Fields>,
) -> Response {
    if !is_authentic(&request) {
        return mock.send_reply(json!({ "pp_ResponseCode": "115" })).await;
    }
    let payment_code = match mock
        .paid_charges
        .lock()
        .unwrap()
        .get(&request["pp_TxnRefNo"])
    {
        None => "157",
        Some(charge) if charge.refund_count == 0 => "121",
        Some(_) => "131",
    };
    mock.send_reply(json!({ "pp_ResponseCode": "000", "pp_PaymentResponseCode": payment_code }))
        .await
}

async fn handle_refund(
    State(mock): State<Arc<JazzCashMock>>,
    Json(request): Json<Fields>,
) -> Response {
    let is_authorized = is_authentic(&request) && request["pp_MerchantMPIN"] == MERCHANT_MPIN;
    let response_code = match mock
        .paid_charges
        .lock()
        .unwrap()
        .get_mut(&request["pp_TxnRefNo"])
    {
        Some(charge) if is_authorized && charge.amount_paisa == request["pp_Amount"] => {
            charge.refund_count += 1;
            "000"
        }
        _ => "110",
    };
    mock.send_reply(json!({ "pp_ResponseCode": response_code }))
        .await
}

pub fn parse_hidden_inputs(page: &str) -> Fields {
    let inputs = page
        .split(r#"<input type="hidden" name=""#)
        .skip(1)
        .filter_map(|input| {
            let (name, rest) = input.split_once(r#"" value=""#)?;
            Some((name.to_owned(), rest.split_once('"')?.0.to_owned()))
        });
    inputs.collect()
}

fn is_authentic(request: &Fields) -> bool {
    request.get("pp_SecureHash") == Some(&calculate_hash(request).to_uppercase())
        && request["pp_MerchantID"] == MERCHANT_ID
        && request["pp_Password"] == PASSWORD
}

fn sign_entries(entries: &[(&str, &str)]) -> Fields {
    let mut fields: Fields = entries
        .iter()
        .map(|&(name, value)| (name.into(), value.into()))
        .collect();
    fields.insert("pp_SecureHash".into(), calculate_hash(&fields));
    fields
}

fn calculate_hash(fields: &Fields) -> String {
    let mut message_parts = vec![INTEGRITY_SALT];
    let signed_fields = fields
        .iter()
        .filter(|(name, value)| *name != "pp_SecureHash" && !value.is_empty());
    message_parts.extend(signed_fields.map(|(_, value)| value.as_str()));
    let mac = Hmac::<Sha256>::new_from_slice(INTEGRITY_SALT.as_bytes()).unwrap();
    hex::encode(
        mac.chain_update(message_parts.join("&"))
            .finalize()
            .into_bytes(),
    )
}
