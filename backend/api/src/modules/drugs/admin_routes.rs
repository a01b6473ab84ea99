use axum::response::NoContent;
use futures_util::FutureExt;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    editing::{self, Edit},
    models::{
        DrugBrandDetails, DrugDataEntry, DrugName, DrugSearchRequest, InteractionRuleDetails,
    },
    search,
};
use crate::{
    ApiResult, AppState,
    audit::AuditAction::{Create, Delete, Update},
    http::{ADMIN, Created, Json, Page, PageQuery, Path, Query, Session},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_drug_classes))
        .routes(routes!(search_interaction_rules))
        .routes(routes!(create_interaction_rule))
        .routes(routes!(
            get_interaction_rule,
            update_interaction_rule,
            delete_interaction_rule
        ))
        .routes(routes!(search_drug_brands))
        .routes(routes!(create_drug_brand))
        .routes(routes!(
            get_drug_brand,
            update_drug_brand,
            delete_drug_brand
        ))
}

#[utoipa::path(
    get,
    path = "/drug-classes",
    params(PageQuery),
    responses((status = OK, body = Page<DrugName>)),
)]
async fn list_drug_classes(
    _: Session<ADMIN>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<DrugName>>> {
    search::list_classes(&page).map(Json)
}

#[utoipa::path(
    post,
    path = "/interaction-rules/search",
    params(PageQuery),
    responses((status = OK, body = Page<DrugDataEntry<InteractionRuleDetails>>)),
)]
async fn search_interaction_rules(
    Session { mut context, .. }: Session<ADMIN>,
    Query(page): Query<PageQuery>,
    Json(request): Json<DrugSearchRequest>,
) -> ApiResult<Json<Page<DrugDataEntry<InteractionRuleDetails>>>> {
    search::search_rules(&mut context, &request.query, &page)
        .await
        .map(Json)
}

#[utoipa::path(
    get,
    path = "/interaction-rules/{id}",
    responses((status = OK, body = DrugDataEntry<InteractionRuleDetails>)),
)]
async fn get_interaction_rule(
    Session { mut context, .. }: Session<ADMIN>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<DrugDataEntry<InteractionRuleDetails>>> {
    search::get_rule(&mut context, id).await.map(Json)
}

#[utoipa::path(
    post,
    path = "/interaction-rules",
    responses((status = CREATED, body = DrugDataEntry<InteractionRuleDetails>)),
)]
async fn create_interaction_rule(
    Session { user, mut context }: Session<ADMIN>,
    Json(details): Json<InteractionRuleDetails>,
) -> ApiResult<Created<DrugDataEntry<InteractionRuleDetails>>> {
    let id = context
        .run_idempotent_transaction(|transaction, id| {
            editing::save_rule(transaction, Edit::new(user.id, Create, id), &details).boxed()
        })
        .await?;
    search::get_rule(&mut context, id).await.map(Created)
}

#[utoipa::path(
    put,
    path = "/interaction-rules/{id}",
    responses((status = OK, body = DrugDataEntry<InteractionRuleDetails>)),
)]
async fn update_interaction_rule(
    Session { user, mut context }: Session<ADMIN>,
    Path(id): Path<Uuid>,
    Json(details): Json<InteractionRuleDetails>,
) -> ApiResult<Json<DrugDataEntry<InteractionRuleDetails>>> {
    let existing = search::get_rule(&mut context, id).await?;
    let edit = Edit::new(user.id, Update, existing.id);
    context
        .run_transaction(|transaction| editing::save_rule(transaction, edit, &details).boxed())
        .await?;
    search::get_rule(&mut context, id).await.map(Json)
}

/// Deletes an added rule, or restores an edited one to its shipped content.
#[utoipa::path(delete, path = "/interaction-rules/{id}", responses((status = NO_CONTENT)))]
async fn delete_interaction_rule(
    Session { user, mut context }: Session<ADMIN>,
    Path(id): Path<Uuid>,
) -> ApiResult<NoContent> {
    let edit = Edit::new(user.id, Delete, id);
    context
        .run_transaction(|transaction| editing::delete_rule_edit(transaction, edit).boxed())
        .await?;
    Ok(NoContent)
}

#[utoipa::path(
    post,
    path = "/drug-brands/search",
    params(PageQuery),
    responses((status = OK, body = Page<DrugDataEntry<DrugBrandDetails>>)),
)]
async fn search_drug_brands(
    Session { mut context, .. }: Session<ADMIN>,
    Query(page): Query<PageQuery>,
    Json(request): Json<DrugSearchRequest>,
) -> ApiResult<Json<Page<DrugDataEntry<DrugBrandDetails>>>> {
    search::search_brands(&mut context, &request.query, &page)
        .await
        .map(Json)
}

#[utoipa::path(
    get,
    path = "/drug-brands/{id}",
    responses((status = OK, body = DrugDataEntry<DrugBrandDetails>)),
)]
async fn get_drug_brand(
    Session { mut context, .. }: Session<ADMIN>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<DrugDataEntry<DrugBrandDetails>>> {
    search::get_brand(&mut context, id).await.map(Json)
}

#[utoipa::path(
    post,
    path = "/drug-brands",
    responses((status = CREATED, body = DrugDataEntry<DrugBrandDetails>)),
)]
async fn create_drug_brand(
    Session { user, mut context }: Session<ADMIN>,
    Json(details): Json<DrugBrandDetails>,
) -> ApiResult<Created<DrugDataEntry<DrugBrandDetails>>> {
    let id = context
        .run_idempotent_transaction(|transaction, id| {
            editing::save_brand(transaction, Edit::new(user.id, Create, id), &details).boxed()
        })
        .await?;
    search::get_brand(&mut context, id).await.map(Created)
}

#[utoipa::path(
    put,
    path = "/drug-brands/{id}",
    responses((status = OK, body = DrugDataEntry<DrugBrandDetails>)),
)]
async fn update_drug_brand(
    Session { user, mut context }: Session<ADMIN>,
    Path(id): Path<Uuid>,
    Json(details): Json<DrugBrandDetails>,
) -> ApiResult<Json<DrugDataEntry<DrugBrandDetails>>> {
    let existing = search::get_brand(&mut context, id).await?;
    let edit = Edit::new(user.id, Update, existing.id);
    context
        .run_transaction(|transaction| editing::save_brand(transaction, edit, &details).boxed())
        .await?;
    search::get_brand(&mut context, id).await.map(Json)
}

/// Deletes an added brand, or restores an edited one to its shipped content.
#[utoipa::path(delete, path = "/drug-brands/{id}", responses((status = NO_CONTENT)))]
async fn delete_drug_brand(
    Session { user, mut context }: Session<ADMIN>,
    Path(id): Path<Uuid>,
) -> ApiResult<NoContent> {
    let edit = Edit::new(user.id, Delete, id);
    context
        .run_transaction(|transaction| editing::delete_brand_edit(transaction, edit).boxed())
        .await?;
    Ok(NoContent)
}
