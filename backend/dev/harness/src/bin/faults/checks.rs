use std::collections::{BTreeMap, BTreeSet};

use anyhow::Result;
use nabz_dev::socket_client::SocketClient;
use nabz_harness::process::wait_until;
use reqwest::StatusCode;
use serde_json::json;
use sqlx::MySqlPool;
use uuid::Uuid;

use crate::{
    Cluster,
    load::{Ledger, Load},
};

/// Each kind of violation, with the number found.
pub async fn count_violations(
    cluster: &Cluster,
    load: &Load,
) -> Result<Vec<(&'static str, usize)>> {
    let pool = cluster.deployment.connect_pool().await?;
    println!("Waiting for refunds. One that a killed process had claimed waits for its lease.");
    wait_until("every refund is finished", async || {
        Ok(count_rows(
            &pool,
            "SELECT 1 FROM payments WHERE status = 'refund_pending'",
        )
        .await?
            == 0)
    })
    .await?;

    let ledger = std::mem::take(&mut *load.lock_ledger());
    let attempt_counts = load.client.attempt_count_by_status.lock().unwrap().clone();
    let count_replies = |status| attempt_counts.get(&Some(status)).copied().unwrap_or(0);
    let charges = cluster.deployment.jazzcash.list_paid_charges();
    println!("Attempts by status: {attempt_counts:?}");
    println!(
        "Acknowledged: {} records, {} files, {} paid bookings, {} of them refunded",
        ledger.vital_ids.len(),
        ledger.uploads.len(),
        charges.len(),
        charges
            .iter()
            .filter(|charge| charge.refund_count > 0)
            .count(),
    );

    let overlap_query = "SELECT 1 FROM appointments a JOIN appointments b
         ON a.doctor_id = b.doctor_id AND a.id < b.id
            AND a.start_at < b.end_at AND b.start_at < a.end_at
         WHERE a.status = 'confirmed' AND b.status = 'confirmed'";
    check_live_updates(cluster, load).await;
    Ok(vec![
        (
            "Records lost or duplicated",
            count_record_differences(&pool, &ledger).await?,
        ),
        (
            "Files lost or changed",
            count_damaged_files(load, &ledger).await?,
        ),
        (
            "Appointments lost, duplicated or in the wrong status",
            count_appointment_differences(&pool, &ledger).await?,
        ),
        (
            "Overlapping appointments",
            count_rows(&pool, overlap_query).await?,
        ),
        (
            "Charges neither kept for a visit nor refunded once",
            count_unsettled_charges(&pool, cluster).await?,
        ),
        (
            "Replies that signed a user out (401)",
            count_replies(StatusCode::UNAUTHORIZED),
        ),
        (
            "Internal errors (500)",
            count_replies(StatusCode::INTERNAL_SERVER_ERROR),
        ),
    ])
}

async fn count_rows(pool: &MySqlPool, query: &'static str) -> Result<usize> {
    Ok(sqlx::query(query).fetch_all(pool).await?.len())
}

async fn count_record_differences(pool: &MySqlPool, ledger: &Ledger) -> Result<usize> {
    let stored_ids: Vec<Uuid> = sqlx::query_scalar("SELECT id FROM vitals")
        .fetch_all(pool)
        .await?;
    Ok(BTreeSet::from_iter(stored_ids)
        .symmetric_difference(&ledger.vital_ids)
        .count())
}

async fn count_damaged_files(load: &Load, ledger: &Ledger) -> Result<usize> {
    let mut damaged_count = 0;
    for upload in &ledger.uploads {
        let reply = load
            .get(
                &load.patients[upload.patient_index],
                &format!("/files/{}/content", upload.file_id),
            )
            .await?;
        damaged_count += usize::from(reply.text != upload.content);
    }
    Ok(damaged_count)
}

async fn count_appointment_differences(pool: &MySqlPool, ledger: &Ledger) -> Result<usize> {
    let rows: Vec<(Uuid, String)> = sqlx::query_as("SELECT id, status FROM appointments")
        .fetch_all(pool)
        .await?;
    let stored: BTreeSet<_> = rows
        .iter()
        .map(|(id, status)| (*id, status.as_str()))
        .collect();
    let expected: BTreeSet<_> = ledger
        .status_by_appointment_id
        .clone()
        .into_iter()
        .collect();
    Ok(stored.symmetric_difference(&expected).count())
}

async fn count_unsettled_charges(pool: &MySqlPool, cluster: &Cluster) -> Result<usize> {
    let rows: Vec<(String, String)> = sqlx::query_as(
        "SELECT gateway_ref, CONCAT(payments.status, ' ', appointments.status)
         FROM payments JOIN appointments ON appointments.id = payments.ref_id",
    )
    .fetch_all(pool)
    .await?;
    let statuses_by_ref = BTreeMap::from_iter(rows);
    let charges = cluster.deployment.jazzcash.list_paid_charges();
    let unsettled_charges = charges.iter().filter(|charge| {
        let statuses = statuses_by_ref.get(&charge.gateway_ref).map(String::as_str);
        !matches!(
            (statuses, charge.refund_count),
            (Some("paid confirmed"), 0) | (Some("refunded cancelled"), 1)
        )
    });
    Ok(unsettled_charges.count())
}

/// Panics unless a change on one instance reaches a socket on the other through the new Redis.
async fn check_live_updates(cluster: &Cluster, load: &Load) {
    let [first_client, second_client] = cluster
        .instances
        .each_ref()
        .map(|instance| instance.create_client(&load.patients[0]));
    let mut socket = SocketClient::connect(&second_client).await;
    first_client
        .patch("/me", json!({ "language": "ur" }))
        .await
        .expect_status(200);
    while socket.wait_for_event("record:changed").await["recordType"] != "user" {}
}
