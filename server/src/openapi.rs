//! The OpenAPI document, from which the app's API types are generated.

use heck::ToLowerCamelCase;
use utoipa::{
    OpenApi,
    openapi::{
        self, Content, Ref, ResponseBuilder,
        path::Operation,
        security::{Http, HttpAuthScheme, SecurityScheme},
    },
};

use crate::{error::ErrorBody, live, router, scores};

/// `components` lists the schemas that no request or response body refers to.
#[derive(OpenApi)]
#[openapi(
    info(title = "Gustline API"),
    security(("bearer" = [])),
    components(schemas(ErrorBody, live::LiveScope, live::LiveSort, scores::ScorePeriod, scores::ScoreScope))
)]
struct BaseDocument;

pub fn build_document() -> openapi::OpenApi {
    let mut document = BaseDocument::openapi();
    document.info.license = None;
    document.merge(router::build_api_router().into_openapi());
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "bearer",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );

    for item in document.paths.paths.values_mut() {
        [
            &mut item.get,
            &mut item.head,
            &mut item.post,
            &mut item.put,
            &mut item.patch,
            &mut item.delete,
        ]
        .into_iter()
        .flatten()
        .for_each(complete_operation);
    }
    document
}

/// Derives `operationId` from the handler's name, and adds the error responses of all routes.
fn complete_operation(operation: &mut Operation) {
    operation.operation_id = operation
        .operation_id
        .as_deref()
        .map(ToLowerCamelCase::to_lower_camel_case);
    for (status_range, description) in [("4XX", "Refused request"), ("5XX", "Server failure")] {
        let content = Content::new(Some(Ref::from_schema_name("ErrorBody")));
        let response = ResponseBuilder::new()
            .description(description)
            .content("application/json", content);
        operation
            .responses
            .responses
            .insert(status_range.to_owned(), response.build().into());
    }
}
