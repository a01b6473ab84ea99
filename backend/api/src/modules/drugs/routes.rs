use utoipa_axum::{router::OpenApiRouter, routes};

use super::{
    checker,
    models::{DrugSearchRequest, DrugSuggestions, InteractionCheck, InteractionCheckRequest},
    names::NameIndex,
    rules::RuleSet,
};
use crate::{
    ApiResult, AppState,
    http::{ANY_ROLE, Json, Session},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(check_interactions))
        .routes(routes!(suggest_drug_names))
}

#[utoipa::path(
    post,
    path = "/interaction-checks",
    responses((status = OK, body = InteractionCheck)),
)]
async fn check_interactions(
    Session { mut context, .. }: Session<ANY_ROLE>,
    Json(request): Json<InteractionCheckRequest>,
) -> ApiResult<Json<InteractionCheck>> {
    let names = NameIndex::load(&mut context).await?;
    let rules = RuleSet::load(&mut context).await?;
    Ok(Json(checker::check_interactions(
        &names,
        &rules,
        &request.drugs,
    )))
}

/// A POST, so that no drug name appears in a URL.
#[utoipa::path(
    post,
    path = "/drug-names/search",
    responses((status = OK, body = DrugSuggestions)),
)]
async fn suggest_drug_names(
    Session { mut context, .. }: Session<ANY_ROLE>,
    Json(request): Json<DrugSearchRequest>,
) -> ApiResult<Json<DrugSuggestions>> {
    let names = NameIndex::load(&mut context).await?;
    Ok(Json(names.suggest_names(&request.query)))
}
