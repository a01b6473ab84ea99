use anyhow::Result;
use nabz_dev::client::send_request;
use nabz_harness::{jazzcash_mock::parse_hidden_inputs, process::wait_until};
use reqwest::Method;
use serde_json::json;

use crate::support::{Checkout, create_deployment};

async fn open_checkout() -> Result<Checkout> {
    Checkout::open(create_deployment().await?).await
}

async fn wait_for_payment_status(checkout: &Checkout, status: &str) -> Result<()> {
    wait_until(&format!("the payment is {status}"), async || {
        Ok(checkout.fetch_payment_status().await == status)
    })
    .await
}

#[tokio::test]
async fn browser_return_confirms_the_booking() -> Result<()> {
    let checkout = open_checkout().await?;
    let form = checkout.pay()?.build_browser_return("000");

    send_request(
        checkout
            .instance
            .client
            .build_request(Method::POST, "/gateway/return")
            .form(&form),
    )
    .await;

    assert_eq!(checkout.fetch_appointment_status().await, "confirmed");
    Ok(())
}

#[tokio::test]
async fn ipn_with_code_121_confirms_the_booking() -> Result<()> {
    let checkout = open_checkout().await?;

    let reply = checkout.pay_and_send_ipn("121").await?;

    assert_eq!(reply["pp_ResponseMessage"], "IPN received successfully");
    assert_eq!(checkout.fetch_appointment_status().await, "confirmed");
    Ok(())
}

#[tokio::test]
async fn ipn_with_a_decline_code_fails_the_payment() -> Result<()> {
    let checkout = open_checkout().await?;

    checkout.pay_and_send_ipn("004").await?;

    assert_eq!(checkout.fetch_payment_status().await, "failed");
    Ok(())
}

#[tokio::test]
async fn ipn_with_an_unknown_code_leaves_the_payment_pending() -> Result<()> {
    let checkout = open_checkout().await?;

    checkout.pay_and_send_ipn("777").await?;

    assert_eq!(checkout.fetch_payment_status().await, "pending");
    Ok(())
}

#[tokio::test]
async fn ipn_with_a_changed_code_is_refused() -> Result<()> {
    let checkout = open_checkout().await?;
    let mut ipn = checkout.pay()?.build_ipn("004");
    ipn["pp_ResponseCode"] = json!("121");

    let response = checkout
        .instance
        .client
        .post("/gateway/callback", ipn)
        .await;

    response.expect_problem(400, "invalid_callback");
    Ok(())
}

#[tokio::test]
async fn checkout_request_sent_back_as_a_callback_is_refused() -> Result<()> {
    let checkout = open_checkout().await?;
    // The new name sorts to the same position, so the hash stays valid.
    let mut fields = parse_hidden_inputs(&checkout.page);
    let signed_value = fields.remove("pp_ReturnURL").unwrap();
    fields.insert("pp_ResponseCode".into(), signed_value);

    let response = checkout
        .instance
        .client
        .post("/gateway/callback", json!(fields))
        .await;

    response.expect_problem(400, "invalid_callback");
    Ok(())
}

#[tokio::test]
async fn inquiry_finds_a_payment_whose_callbacks_were_lost() -> Result<()> {
    let checkout = open_checkout().await?;
    checkout.pay()?;

    // The binary has the system clock, so the test makes the inquiry due instead.
    let pool = checkout.deployment.connect_pool().await?;
    sqlx::query("UPDATE outbox_jobs SET run_at = created_at")
        .execute(&pool)
        .await?;
    wait_for_payment_status(&checkout, "paid").await?;

    assert_eq!(checkout.fetch_appointment_status().await, "confirmed");
    Ok(())
}

#[tokio::test]
async fn cancellation_refunds_the_charge_once() -> Result<()> {
    let checkout = open_checkout().await?;
    checkout.pay_and_send_ipn("121").await?;

    let cancel_path = format!("/appointments/{}/cancel", checkout.appointment_id);
    checkout
        .patient
        .post(&cancel_path, json!({}))
        .await
        .expect_status(200);
    wait_for_payment_status(&checkout, "refunded").await?;

    assert_eq!(
        checkout.deployment.jazzcash.list_paid_charges()[0].refund_count,
        1
    );
    Ok(())
}
