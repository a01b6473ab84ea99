use futures_util::FutureExt;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{
    models::{Pharmacy, PharmacySearchQuery, UpdatePharmacyRequest},
    repository,
};
use crate::{
    ApiResult, AppState,
    http::{ANY_ROLE, Json, PHARMACIST, Page, PageQuery, Query, Session},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_pharmacies))
        .routes(routes!(get_own_pharmacy, update_own_pharmacy))
}

#[utoipa::path(
    get,
    path = "/pharmacies",
    params(PharmacySearchQuery, PageQuery),
    responses((status = OK, body = Page<Pharmacy>)),
)]
async fn list_pharmacies(
    Session { mut context, .. }: Session<ANY_ROLE>,
    Query(search): Query<PharmacySearchQuery>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Pharmacy>>> {
    repository::list_pharmacies(&mut context, &search, &page)
        .await
        .map(Json)
}

#[utoipa::path(get, path = "/me/pharmacy-profile", responses((status = OK, body = Pharmacy)))]
async fn get_own_pharmacy(
    Session { user, mut context }: Session<PHARMACIST>,
) -> ApiResult<Json<Pharmacy>> {
    repository::get_pharmacy(&mut context, user.id)
        .await
        .map(Json)
}

#[utoipa::path(put, path = "/me/pharmacy-profile", responses((status = OK, body = Pharmacy)))]
async fn update_own_pharmacy(
    Session { user, mut context }: Session<PHARMACIST>,
    Json(changes): Json<UpdatePharmacyRequest>,
) -> ApiResult<Json<Pharmacy>> {
    context
        .run_transaction(|transaction| {
            repository::update_pharmacy(transaction, user.id, &changes).boxed()
        })
        .await?;
    repository::get_pharmacy(&mut context, user.id)
        .await
        .map(Json)
}
