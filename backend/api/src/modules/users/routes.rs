use futures_util::FutureExt;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{
    models::{UpdateUserRequest, User},
    repository, service,
};
use crate::{
    ApiResult, AppState,
    http::{ANY_ROLE, Json, Session, UNVERIFIED},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_current_user, update_current_user))
}

#[utoipa::path(get, path = "/me", responses((status = OK, body = User)))]
async fn get_current_user(
    Session { user, mut context }: Session<{ ANY_ROLE | UNVERIFIED }>,
) -> ApiResult<Json<User>> {
    repository::get_user(&mut context, user.id).await.map(Json)
}

#[utoipa::path(patch, path = "/me", responses((status = OK, body = User)))]
async fn update_current_user(
    Session { user, mut context }: Session<{ ANY_ROLE | UNVERIFIED }>,
    Json(changes): Json<UpdateUserRequest>,
) -> ApiResult<Json<User>> {
    context
        .run_transaction(|transaction| service::update_user(transaction, &user, &changes).boxed())
        .await?;
    repository::get_user(&mut context, user.id).await.map(Json)
}
