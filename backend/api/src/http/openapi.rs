use utoipa::{
    OpenApi,
    openapi::{
        self, Content, Ref, ResponseBuilder,
        security::{Http, HttpAuthScheme, SecurityScheme},
    },
};

use crate::{error::Problem, events::RecordChanged};

#[derive(OpenApi)]
#[openapi(
    info(title = "Nabz API", description = "A creating POST accepts an `Idempotency-Key` header."),
    components(schemas(Problem, RecordChanged)),
    security(("session" = [])),
)]
struct BaseDocument;

/// Adds what every operation shares: the security scheme and the problem response.
pub fn complete_openapi(routes: openapi::OpenApi) -> openapi::OpenApi {
    let mut document = BaseDocument::openapi().merge_from(routes);
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "session",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );

    let problem = ResponseBuilder::new()
        .description("The request failed")
        .content(
            "application/problem+json",
            Content::new(Some(Ref::from_schema_name("Problem"))),
        )
        .build();
    for item in document.paths.paths.values_mut() {
        let operations = [
            &mut item.get,
            &mut item.post,
            &mut item.put,
            &mut item.patch,
            &mut item.delete,
        ];
        for operation in operations.into_iter().flatten() {
            operation
                .responses
                .responses
                .insert("default".to_owned(), problem.clone().into());
        }
    }
    document
}
