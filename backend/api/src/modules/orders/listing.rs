//! The order lists of a patient account and of a pharmacy, newest first.

use std::collections::BTreeSet;

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::{
    models::{OrderCounts, OrderSummary},
    status::{OrderStatus, OrderType},
};
use crate::{
    ApiResult, RecordType,
    audit::{AuditAction::Read, NewAuditEntry, write_audit_entries},
    database::Context,
    http::{Page, PageQuery, TimeCursor},
    modules::patients::decrypt_demographics,
    time::get_start_of_day,
};

struct SummaryRow {
    id: Uuid,
    number: u32,
    prescription_id: Uuid,
    patient_id: Uuid,
    patient_ciphertext: Vec<u8>,
    pharmacy_id: Uuid,
    pharmacy_name: Option<String>,
    order_type: OrderType,
    status: OrderStatus,
    prescription_version: u32,
    acknowledged_version: u32,
    scheduled_at: Option<DateTime<Utc>>,
    total_pkr: Option<u32>,
    created_at: DateTime<Utc>,
}

/// SQLx checks only literal SQL, so the queries share their columns through a macro.
macro_rules! select_summary_page {
    ($page:expr, $condition:literal, $($argument:expr),+ $(,)?) => {{
        let cursor = $page.decode_time_cursor()?.unwrap_or(TimeCursor::MAX);
        sqlx::query_as!(
            SummaryRow,
            "SELECT orders.id, number, prescription_id, patient_id, pharmacy_id, pharmacy_name,
                    patients.ciphertext AS patient_ciphertext, type AS `order_type: OrderType`,
                    orders.status AS `status: OrderStatus`, prescription_version,
                    acknowledged_version, scheduled_at, total_pkr, orders.created_at
             FROM orders
             JOIN patients ON patients.id = patient_id
             LEFT JOIN pharmacy_profiles ON pharmacy_profiles.user_id = pharmacy_id
             WHERE " + $condition + "
               AND (orders.created_at < ? OR (orders.created_at = ? AND orders.id < ?))
             ORDER BY orders.created_at DESC, orders.id DESC LIMIT ?",
            $($argument),+, cursor.at, cursor.at, cursor.id, $page.fetch_limit(),
        )
    }};
}

pub async fn list_placed_orders(
    context: &mut Context,
    user_id: Uuid,
    status: Option<OrderStatus>,
    page: &PageQuery,
) -> ApiResult<Page<OrderSummary>> {
    let rows = select_summary_page!(
        page,
        "orders.user_id = ? AND (? IS NULL OR orders.status = ?)",
        user_id,
        status,
        status
    )
    .fetch_all(context.connection())
    .await?;
    build_summary_page(context, rows, page)
}

/// Audits one read for each patient that the page names.
pub async fn list_pharmacy_orders(
    context: &mut Context,
    pharmacy_id: Uuid,
    status: Option<OrderStatus>,
    page: &PageQuery,
) -> ApiResult<Page<OrderSummary>> {
    let rows = select_summary_page!(
        page,
        "pharmacy_id = ? AND ((? IS NULL AND closed_at IS NULL) OR orders.status = ?)",
        pharmacy_id,
        status,
        status
    )
    .fetch_all(context.connection())
    .await?;
    let summaries = build_summary_page(context, rows, page)?;
    audit_reads(context, pharmacy_id, &summaries.items).await?;
    Ok(summaries)
}

async fn audit_reads(
    context: &mut Context,
    pharmacy_id: Uuid,
    orders: &[OrderSummary],
) -> ApiResult<()> {
    let patient_ids: BTreeSet<Uuid> = orders.iter().map(|order| order.patient_id).collect();
    let entries: Vec<_> = patient_ids
        .into_iter()
        .map(|patient_id| NewAuditEntry {
            patient_id: Some(patient_id),
            ..NewAuditEntry::new(pharmacy_id, Read, RecordType::Order, patient_id)
        })
        .collect();
    write_audit_entries(context, &entries).await
}

fn build_summary_page(
    context: &Context,
    rows: Vec<SummaryRow>,
    page: &PageQuery,
) -> ApiResult<Page<OrderSummary>> {
    let get_sort_key = |row: &SummaryRow| TimeCursor::new(row.created_at, row.id);
    Page::from_rows(rows, page, get_sort_key).try_map(|row| {
        let patient =
            decrypt_demographics(context.keyring(), row.patient_id, &row.patient_ciphertext)?;
        Ok(OrderSummary {
            id: row.id,
            number: row.number,
            prescription_id: row.prescription_id,
            patient_id: row.patient_id,
            patient_name: patient.name,
            pharmacy_id: row.pharmacy_id,
            pharmacy_name: row.pharmacy_name,
            order_type: row.order_type,
            status: row.status,
            needs_acknowledgement: row.status.is_open()
                && row.acknowledged_version < row.prescription_version,
            scheduled_at: row.scheduled_at,
            total_pkr: row.total_pkr,
            created_at: row.created_at,
        })
    })
}

pub async fn count_orders(context: &mut Context, pharmacy_id: Uuid) -> ApiResult<OrderCounts> {
    let query = sqlx::query_as!(
        OrderCounts,
        "SELECT COUNT(IF(status = 'received', 1, NULL)) AS received,
                COUNT(IF(status = 'preparing', 1, NULL)) AS preparing,
                COUNT(IF(status = 'ready', 1, NULL)) AS ready,
                COUNT(IF(status = 'out_for_delivery', 1, NULL)) AS out_for_delivery,
                COUNT(IF(status = 'completed', 1, NULL)) AS completed_today,
                COUNT(IF(closed_at IS NULL AND acknowledged_version < prescription_version, 1, NULL))
                    AS unacknowledged
         FROM orders WHERE pharmacy_id = ? AND (closed_at IS NULL OR closed_at >= ?)",
        pharmacy_id,
        get_start_of_day(context.today()),
    );
    Ok(query.fetch_one(context.connection()).await?)
}
