use utoipa::OpenApi;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    authorization::authorize_call_access,
    models::{CallConfiguration, RelayedCallSignal, RingCallParticipant, SendCallSignal},
    turn::create_ice_server,
};
use crate::{
    ApiResult, AppState,
    http::{DOCTOR, Json, PATIENT, Path, Session},
};

#[derive(OpenApi)]
#[openapi(components(schemas(SendCallSignal, RelayedCallSignal, RingCallParticipant)))]
struct CallFrames;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(CallFrames::openapi()).routes(routes!(get_call_configuration))
}

#[utoipa::path(
    get,
    path = "/appointments/{id}/call",
    responses((status = OK, body = CallConfiguration)),
)]
async fn get_call_configuration(
    Session { user, mut context }: Session<{ PATIENT | DOCTOR }>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<CallConfiguration>> {
    let access = authorize_call_access(&mut context, user.id, id).await?;
    let turn = context.state.config.turn.iter();
    let ice_servers = turn
        .map(|turn| create_ice_server(turn, user.id, access.closes_at))
        .collect();
    Ok(Json(CallConfiguration { ice_servers }))
}
