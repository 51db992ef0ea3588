use gustline_server::openapi::build_document;
use serde_json::Value;

#[test]
fn committed_document_matches_routes() {
    let committed: Value = serde_json::from_str(include_str!("../../openapi.json")).unwrap();

    let generated = serde_json::to_value(build_document()).unwrap();

    assert!(
        generated == committed,
        "openapi.json is stale: run `npm run generate:api`"
    );
}
