use futures_util::FutureExt;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    models::{ClaimCode, ClaimPreview, ClaimRequest},
    repository, service,
};
use crate::{
    ApiError, ApiResult, AppState, RecordType,
    access::authorize_patient_access,
    audit::AuditAction::{Claim, Read},
    http::{ClientIp, Created, DOCTOR, Json, PATIENT, Path, Session},
    modules::patients::{self, Patient},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(issue_claim_code))
        .routes(routes!(preview_claim))
        .routes(routes!(claim_patient))
}

/// Replaces the patient's code with a new one.
#[utoipa::path(
    put,
    path = "/patients/{id}/claim-code",
    responses((status = OK, body = ClaimCode)),
)]
async fn issue_claim_code(
    Session { user, mut context }: Session<DOCTOR>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<ClaimCode>> {
    let access =
        authorize_patient_access(&mut context, &user, id, Claim, RecordType::Patient).await?;
    context
        .run_transaction(|transaction| service::issue_claim_code(transaction, &access).boxed())
        .await
        .map(Json)
}

/// Names the patient that a code and birth date would claim, without using the code.
#[utoipa::path(post, path = "/claims/preview", responses((status = OK, body = ClaimPreview)))]
async fn preview_claim(
    Session { user, mut context }: Session<PATIENT>,
    ClientIp(ip): ClientIp,
    Json(request): Json<ClaimRequest>,
) -> ApiResult<Json<ClaimPreview>> {
    service::count_claim_attempt(&mut context, &user, ip, &request).await?;
    context
        .run_transaction(|transaction| service::preview_claim(transaction, &request).boxed())
        .await
        .map(Json)
}

#[utoipa::path(post, path = "/claims", responses((status = CREATED, body = Patient)))]
async fn claim_patient(
    Session { user, mut context }: Session<PATIENT>,
    ClientIp(ip): ClientIp,
    Json(request): Json<ClaimRequest>,
) -> ApiResult<Created<Patient>> {
    service::count_claim_attempt(&mut context, &user, ip, &request).await?;
    let result = context
        .run_idempotent_transaction(|transaction, claim_id| {
            service::claim_patient(transaction, &user, claim_id, &request).boxed()
        })
        .await;
    // A wrong code or dob is `InvalidFields`. Any other refusal is not a wrong guess.
    if let Err(ApiError::Refused { .. }) = result {
        service::restore_claim_attempt(&mut context, &request).await?;
    }
    let id = repository::get_claimed_patient_id(&mut context, result?).await?;
    let access =
        authorize_patient_access(&mut context, &user, id, Read, RecordType::Patient).await?;
    patients::get_patient(&mut context, &access)
        .await
        .map(Created)
}
