//! An order with everything that its screen shows, in one response and one audited read.

use serde::Serialize;
use utoipa::ToSchema;

use super::models::Order;
use crate::{
    ApiError, ApiResult,
    access::PatientAccess,
    database::Context,
    modules::{
        pharmacies::{Pharmacy, get_pharmacy},
        prescriptions::{Prescription, PrescriptionDocument, get_shared_prescription},
    },
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrderDetail {
    #[serde(flatten)]
    order: Order,
    /// Null when the pharmacy is no longer verified.
    pharmacy: Option<Pharmacy>,
    /// Version `prescriptionVersion`, as it prints.
    prescription: PrescriptionDocument,
    /// Version `acknowledgedVersion`, when that is an earlier one.
    acknowledged_prescription: Option<Prescription>,
}

pub async fn get_order_detail(
    context: &mut Context,
    access: &PatientAccess,
    order: Order,
) -> ApiResult<OrderDetail> {
    let id = order.prescription_id;
    let is_open = order.status.is_open();
    let prescription =
        get_shared_prescription(context, access, id, order.prescription_version, is_open).await?;
    let acknowledged_prescription = if order.acknowledged_version < order.prescription_version {
        let document =
            get_shared_prescription(context, access, id, order.acknowledged_version, is_open)
                .await?;
        Some(document.prescription)
    } else {
        None
    };
    let pharmacy = match get_pharmacy(context, order.pharmacy_id).await {
        Err(ApiError::Refused {
            code: "not_found", ..
        }) => None,
        result => Some(result?),
    };
    Ok(OrderDetail {
        order,
        pharmacy,
        prescription,
        acknowledged_prescription,
    })
}
