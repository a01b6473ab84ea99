//! The JazzCash mobile wallet: hosted checkout, browser return, IPN, status inquiry and refund.

mod fields;
mod response_codes;

use anyhow::{Result, ensure};
use askama::Template;
use async_trait::async_trait;
use chrono::{DateTime, TimeDelta, Utc};
use clap::{Args, builder::NonEmptyStringValueParser};
use nabz_api::{
    ports::{
        CHECKOUT_RETURN_PATH, Callback, CallbackChannel, Charge, ChargeDetails, ChargeResult,
        ChargeStatus, PaymentGateway, PaymentPurpose,
    },
    time::PAKISTAN_OFFSET,
};
use serde_json::json;
use url::Url;
use uuid::Uuid;

use crate::settings::ensure_https_url;
use fields::{
    Fields, HASH_FIELD, get_field, parse_form_fields, parse_json_fields, sign_fields,
    verify_signature,
};
use response_codes::{CONFIRMED, SUCCESS, classify_code};

/// JazzCash requires one day, so a payment can arrive long after our hold has expired.
const CHARGE_LIFETIME: TimeDelta = TimeDelta::days(1);
const REQUIRED_EMPTY_FIELDS: [&str; 8] = [
    "pp_SubMerchantID",
    "pp_BankID",
    "pp_ProductID",
    "ppmpf_1",
    "ppmpf_2",
    "ppmpf_3",
    "ppmpf_4",
    "ppmpf_5",
];

/// JazzCash issues all of these to the merchant. Its hosts differ between merchants.
#[derive(Args)]
pub struct JazzCashSettings {
    #[arg(long, env)]
    jazzcash_checkout_url: Url,
    #[arg(long, env)]
    jazzcash_inquiry_url: Url,
    #[arg(long, env)]
    jazzcash_refund_url: Url,
    #[arg(long, env, value_parser = NonEmptyStringValueParser::new())]
    jazzcash_merchant_id: String,
    #[arg(long, env, hide_env_values = true, value_parser = NonEmptyStringValueParser::new())]
    jazzcash_password: String,
    #[arg(long, env, hide_env_values = true, value_parser = NonEmptyStringValueParser::new())]
    jazzcash_integrity_salt: String,
    #[arg(long, env, hide_env_values = true, value_parser = NonEmptyStringValueParser::new())]
    jazzcash_merchant_mpin: String,
    #[arg(long, env, default_value = "MWALLET")]
    jazzcash_transaction_type: String,
}

#[derive(Template)]
#[template(path = "jazzcash_checkout.html")]
struct CheckoutPage<'a> {
    checkout_url: &'a Url,
    fields: Fields,
}

pub struct JazzCashGateway {
    settings: JazzCashSettings,
    public_url: Url,
    return_url: Url,
    http: reqwest::Client,
}

impl JazzCashGateway {
    pub fn new(settings: JazzCashSettings, public_url: &Url) -> Result<Self> {
        ensure_https_url("JAZZCASH_CHECKOUT_URL", &settings.jazzcash_checkout_url)?;
        ensure_https_url("JAZZCASH_INQUIRY_URL", &settings.jazzcash_inquiry_url)?;
        ensure_https_url("JAZZCASH_REFUND_URL", &settings.jazzcash_refund_url)?;
        Ok(Self {
            settings,
            public_url: public_url.clone(),
            return_url: public_url.join(CHECKOUT_RETURN_PATH)?,
            // A redirect would send the merchant's credentials to another address.
            http: reqwest::Client::builder()
                .redirect(reqwest::redirect::Policy::none())
                .build()?,
        })
    }

    /// Signs `entries` together with the fields that every request carries.
    fn build_request(&self, charge: &ChargeDetails, entries: &[(&str, &str)]) -> Fields {
        let shared_entries = [
            ("pp_MerchantID", self.settings.jazzcash_merchant_id.as_str()),
            ("pp_Password", &self.settings.jazzcash_password),
            ("pp_TxnRefNo", &charge.gateway_ref),
        ];
        sign_fields(
            &self.settings.jazzcash_integrity_salt,
            &[&shared_entries, entries].concat(),
        )
    }

    /// Field names are not signed, so no value here may come from a user.
    fn build_checkout_request(&self, charge: &ChargeDetails) -> Fields {
        let description = match charge.purpose {
            PaymentPurpose::Consultation => "Nabz visit",
            PaymentPurpose::Subscription => "Nabz plan",
        };
        let mut fields = self.build_request(
            charge,
            &[
                ("pp_Version", "1.1"),
                ("pp_Language", "EN"),
                ("pp_TxnType", &self.settings.jazzcash_transaction_type),
                ("pp_TxnCurrency", "PKR"),
                ("pp_Amount", &charge.amount_paisa().to_string()),
                ("pp_TxnDateTime", &format_timestamp(charge.created_at)),
                (
                    "pp_TxnExpiryDateTime",
                    &format_timestamp(charge.created_at + CHARGE_LIFETIME),
                ),
                ("pp_BillReference", &charge.gateway_ref),
                ("pp_Description", description),
                ("pp_ReturnURL", self.return_url.as_str()),
            ],
        );
        fields.extend(REQUIRED_EMPTY_FIELDS.map(|name| (name.to_owned(), String::new())));
        fields
    }

    /// JazzCash reports errors with HTTP 200, sometimes as HTML.
    async fn call_api(&self, url: &Url, request: &Fields) -> Result<Fields> {
        let response = self
            .http
            .post(url.clone())
            .json(request)
            .send()
            .await?
            .error_for_status()?;
        let reply = parse_json_fields(&response.bytes().await?)?;
        let code = get_field(&reply, "pp_ResponseCode")?;
        ensure!(
            code == SUCCESS,
            "JazzCash replied with pp_ResponseCode {code}"
        );
        Ok(reply)
    }
}

#[async_trait]
impl PaymentGateway for JazzCashGateway {
    fn create_charge(&self, _: u32, _: Uuid, _: PaymentPurpose) -> Result<Charge> {
        Charge::generate(&self.public_url)
    }

    async fn render_checkout_page(&self, charge: &ChargeDetails) -> Result<String> {
        let page = CheckoutPage {
            checkout_url: &self.settings.jazzcash_checkout_url,
            fields: self.build_checkout_request(charge),
        };
        Ok(page.render()?)
    }

    fn parse_gateway_ref(&self, callback: &Callback) -> Result<String> {
        Ok(get_field(&parse_callback(callback)?, "pp_TxnRefNo")?.to_owned())
    }

    fn verify_callback(&self, callback: &Callback, charge: &ChargeDetails) -> Result<ChargeResult> {
        let fields = parse_callback(callback)?;
        verify_signature(&self.settings.jazzcash_integrity_salt, &fields)?;
        // The payer's browser saw our signed request, and could send it back with other names.
        let request_hash = &self.build_checkout_request(charge)[HASH_FIELD];
        ensure!(
            !fields[HASH_FIELD].eq_ignore_ascii_case(request_hash),
            "the callback carries the checkout request's own hash"
        );

        let paid_code = match callback.channel {
            CallbackChannel::BrowserReturn => SUCCESS,
            CallbackChannel::Server => CONFIRMED,
        };
        Ok(ChargeResult {
            status: classify_code(get_field(&fields, "pp_ResponseCode")?, paid_code),
            amount_paisa: get_field(&fields, "pp_Amount")
                .ok()
                .map(str::parse)
                .transpose()?,
        })
    }

    fn build_callback_reply(&self) -> serde_json::Value {
        let entries = [
            ("pp_ResponseCode", SUCCESS),
            ("pp_ResponseMessage", "IPN received successfully"),
        ];
        json!(sign_fields(
            &self.settings.jazzcash_integrity_salt,
            &entries
        ))
    }

    async fn fetch_charge_status(&self, charge: &ChargeDetails) -> Result<ChargeStatus> {
        let reply = self
            .call_api(
                &self.settings.jazzcash_inquiry_url,
                &self.build_request(charge, &[]),
            )
            .await?;
        let payment_code = get_field(&reply, "pp_PaymentResponseCode").unwrap_or_default();
        Ok(classify_code(payment_code, CONFIRMED))
    }

    async fn refund_charge(&self, charge: &ChargeDetails) -> Result<()> {
        let request = self.build_request(
            charge,
            &[
                ("pp_Amount", &charge.amount_paisa().to_string()),
                ("pp_TxnCurrency", "PKR"),
                ("pp_MerchantMPIN", &self.settings.jazzcash_merchant_mpin),
            ],
        );
        self.call_api(&self.settings.jazzcash_refund_url, &request)
            .await?;
        Ok(())
    }
}

fn parse_callback(callback: &Callback) -> Result<Fields> {
    match callback.channel {
        CallbackChannel::BrowserReturn => Ok(parse_form_fields(&callback.body)),
        CallbackChannel::Server => parse_json_fields(&callback.body),
    }
}

fn format_timestamp(instant: DateTime<Utc>) -> String {
    instant
        .with_timezone(&PAKISTAN_OFFSET)
        .format("%Y%m%d%H%M%S")
        .to_string()
}
