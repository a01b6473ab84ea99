use uuid::Uuid;

use super::{
    models::{CreateOrderRequest, Order, OrderContent},
    status::{OrderStatus, OrderType},
};
use crate::{
    ApiError, ApiResult, RecordType,
    access::PatientAccess,
    database::{Context, Transaction},
};

const TABLE: &str = "orders";

pub struct OrderState {
    pub id: Uuid,
    pub status: OrderStatus,
}

/// The caller authorizes the user before it returns any of the order.
pub async fn get_order(context: &mut Context, order_id: Uuid) -> ApiResult<Order> {
    let row = sqlx::query!(
        "SELECT number, prescription_id, patient_id, user_id, pharmacy_id,
                type AS `order_type: OrderType`, status AS `status: OrderStatus`,
                prescription_version, acknowledged_version, scheduled_at, total_pkr, ciphertext,
                created_at, closed_at
         FROM orders WHERE id = ?",
        order_id,
    )
    .fetch_optional(context.connection())
    .await?
    .ok_or_else(|| ApiError::not_found(RecordType::Order, order_id))?;
    Ok(Order {
        id: order_id,
        number: row.number,
        prescription_id: row.prescription_id,
        patient_id: row.patient_id,
        user_id: row.user_id,
        pharmacy_id: row.pharmacy_id,
        order_type: row.order_type,
        status: row.status,
        prescription_version: row.prescription_version,
        acknowledged_version: row.acknowledged_version,
        scheduled_at: row.scheduled_at,
        total_pkr: row.total_pkr,
        created_at: row.created_at,
        closed_at: row.closed_at,
        content: context
            .keyring()
            .decrypt_json(TABLE, order_id, &row.ciphertext)?,
    })
}

/// Locks the order's prescription, which guards all of its orders, and then reads.
pub async fn lock_order(transaction: &mut Transaction<'_>, order_id: Uuid) -> ApiResult<Order> {
    sqlx::query!(
        "SELECT id FROM prescriptions
         WHERE id = (SELECT prescription_id FROM orders WHERE orders.id = ?) FOR UPDATE",
        order_id,
    )
    .fetch_optional(transaction.connection())
    .await?;
    get_order(transaction, order_id).await
}

/// The caller has locked the prescription.
pub async fn list_prescription_orders(
    transaction: &mut Transaction<'_>,
    prescription_id: Uuid,
) -> ApiResult<Vec<OrderState>> {
    let query = sqlx::query_as!(
        OrderState,
        "SELECT id, status AS `status: OrderStatus` FROM orders WHERE prescription_id = ?",
        prescription_id,
    );
    Ok(query.fetch_all(transaction.connection()).await?)
}

/// The open orders that `user_id` placed or received.
pub async fn list_open_order_ids(context: &mut Context, user_id: Uuid) -> ApiResult<Vec<Uuid>> {
    let query = sqlx::query_scalar!(
        "SELECT id FROM orders WHERE user_id = ? AND closed_at IS NULL
         UNION ALL SELECT id FROM orders WHERE pharmacy_id = ? AND closed_at IS NULL",
        user_id,
        user_id,
    );
    Ok(query.fetch_all(context.connection()).await?)
}

pub async fn list_placed_order_ids(context: &mut Context, user_id: Uuid) -> ApiResult<Vec<Uuid>> {
    let query = sqlx::query_scalar!("SELECT id FROM orders WHERE user_id = ?", user_id);
    Ok(query.fetch_all(context.connection()).await?)
}

pub async fn insert_order(
    context: &mut Context,
    access: &PatientAccess,
    order_id: Uuid,
    request: &CreateOrderRequest,
    prescription_version: u32,
    content: &OrderContent,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO orders
            (id, prescription_id, patient_id, user_id, pharmacy_id, type, status,
             prescription_version, acknowledged_version, ciphertext, created_at)
         VALUES (?, ?, ?, ?, ?, ?, 'received', ?, ?, ?, ?)",
        order_id,
        request.prescription_id,
        access.patient_id(),
        access.user_id(),
        request.pharmacy_id,
        request.order_type,
        prescription_version,
        prescription_version,
        context.keyring().encrypt_json(TABLE, order_id, content)?,
        context.now(),
    )
    .execute(context.connection())
    .await?;
    recount_fills(context, request.prescription_id).await
}

pub async fn save_order(context: &mut Context, order: &Order) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE orders
         SET status = ?, prescription_version = ?, acknowledged_version = ?, scheduled_at = ?,
             total_pkr = ?, ciphertext = ?, closed_at = ?
         WHERE id = ?",
        order.status,
        order.prescription_version,
        order.acknowledged_version,
        order.scheduled_at,
        order.total_pkr,
        context
            .keyring()
            .encrypt_json(TABLE, order.id, &order.content)?,
        order.closed_at,
        order.id,
    )
    .execute(context.connection())
    .await?;
    recount_fills(context, order.prescription_id).await
}

async fn recount_fills(context: &mut Context, prescription_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE prescriptions p SET
            fill_count =
                (SELECT COUNT(*) FROM orders WHERE prescription_id = p.id AND status = 'completed'),
            open_order_id =
                (SELECT id FROM orders WHERE prescription_id = p.id AND closed_at IS NULL)
         WHERE p.id = ?",
        prescription_id,
    )
    .execute(context.connection())
    .await?;
    Ok(())
}

pub async fn has_dispensable_item(context: &mut Context, prescription_id: Uuid) -> ApiResult<bool> {
    let query = sqlx::query!(
        "SELECT id FROM medications
         WHERE prescription_id = ? AND discontinued_at IS NULL
           AND (stop_date IS NULL OR stop_date >= ?)
         LIMIT 1",
        prescription_id,
        context.today(),
    );
    Ok(query.fetch_optional(context.connection()).await?.is_some())
}

/// Returns `offers_delivery`, or `None` when the pharmacy is not verified. The lock keeps a
/// concurrent suspension, which rejects the pharmacy's open orders, from missing a new one.
pub async fn lock_active_pharmacy(
    transaction: &mut Transaction<'_>,
    pharmacy_id: Uuid,
) -> ApiResult<Option<bool>> {
    let query = sqlx::query_scalar!(
        "SELECT offers_delivery FROM users JOIN pharmacy_profiles ON user_id = users.id
         WHERE users.id = ? AND status = 'active' FOR UPDATE",
        pharmacy_id,
    );
    Ok(query.fetch_optional(transaction.connection()).await?)
}
