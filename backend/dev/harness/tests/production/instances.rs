//! Two instances, joined by Redis.

use std::process::Command;

use anyhow::Result;
use nabz_dev::socket_client::SocketClient;
use nabz_harness::{
    deployment::Instance,
    process::{ServerProcess, wait_until},
};
use serde_json::json;
use uuid::Uuid;

use crate::support::{Checkout, create_deployment};

/// The patient uses the checkout's instance, and the doctor's socket is on the other one.
struct Cluster {
    doctor_socket: SocketClient,
    _second_instance: Instance,
    redis: ServerProcess,
    checkout: Checkout,
}

async fn start_cluster() -> Result<Cluster> {
    let mut deployment = create_deployment().await?;
    let redis = deployment.add_redis().await?;
    let checkout = Checkout::open(deployment).await?;
    let second_instance = checkout.deployment.start_instance().await?;
    let doctor_socket =
        SocketClient::connect(&second_instance.create_client(&checkout.doctor)).await;
    checkout.pay_and_send_ipn("121").await?;
    Ok(Cluster {
        doctor_socket,
        _second_instance: second_instance,
        redis,
        checkout,
    })
}

#[tokio::test]
async fn live_update_crosses_instances() -> Result<()> {
    let mut cluster = start_cluster().await?;

    let change = cluster.doctor_socket.wait_for_event("record:changed").await;

    assert_eq!(change["id"], cluster.checkout.appointment_id);
    Ok(())
}

#[tokio::test]
async fn chat_message_crosses_instances() -> Result<()> {
    let mut cluster = start_cluster().await?;
    let Checkout {
        patient,
        appointment_id,
        ..
    } = &cluster.checkout;
    let thread = patient
        .post("/threads", json!({ "appointmentId": appointment_id }))
        .await;
    let thread_id = serde_json::from_value(thread.body["id"].clone())?;

    SocketClient::connect(patient)
        .await
        .send_message(thread_id, "Salaam")
        .await
        .unwrap();

    assert_eq!(
        cluster.doctor_socket.wait_for_event("message:new").await["text"],
        "Salaam"
    );
    Ok(())
}

#[tokio::test]
async fn call_signal_crosses_instances() -> Result<()> {
    let mut cluster = start_cluster().await?;
    let Checkout {
        patient,
        appointment_id,
        deployment,
        ..
    } = &cluster.checkout;
    sqlx::query(
        "UPDATE appointments
         SET start_at = UTC_TIMESTAMP(), end_at = UTC_TIMESTAMP() + INTERVAL 30 MINUTE",
    )
    .execute(&deployment.connect_pool().await?)
    .await?;
    let signal = json!({ "appointmentId": appointment_id, "joinId": Uuid::now_v7(), "signal": { "type": "join" } });

    SocketClient::connect(patient)
        .await
        .send_request("call:signal", signal)
        .await
        .unwrap();

    assert_eq!(
        cluster.doctor_socket.wait_for_event("call:signal").await["signal"]["type"],
        "join"
    );
    Ok(())
}

#[tokio::test]
async fn sign_out_closes_the_socket_on_another_instance() -> Result<()> {
    let mut cluster = start_cluster().await?;

    cluster
        .checkout
        .doctor
        .post("/auth/logout", json!({}))
        .await
        .expect_status(204);

    assert_eq!(cluster.doctor_socket.wait_for_close().await, 4401);
    Ok(())
}

#[tokio::test]
async fn event_is_sent_again_after_a_failed_publish() -> Result<()> {
    let mut cluster = start_cluster().await?;
    cluster.doctor_socket.wait_for_event("record:changed").await;
    // A push that ran later would be the failed publish.
    let pool = cluster.checkout.deployment.connect_pool().await?;
    wait_until("the pushes are sent", async || {
        let query = sqlx::query("SELECT 1 FROM outbox_jobs WHERE kind = 'send_push'");
        Ok(query.fetch_optional(&pool).await?.is_none())
    })
    .await?;
    // A subscriber's type is `pubsub`, so only the publishing connections close.
    let output = Command::new("redis-cli")
        .args(["-p", &cluster.redis.port.to_string()])
        .args(["CLIENT", "KILL", "TYPE", "normal"])
        .output()?;
    assert_eq!(String::from_utf8(output.stdout)?.trim(), "2");

    let doctor = &cluster.checkout.doctor;
    doctor
        .post("/auth/logout", json!({}))
        .await
        .expect_status(204);

    assert_eq!(cluster.doctor_socket.wait_for_close().await, 4401);
    Ok(())
}
