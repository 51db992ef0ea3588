use sqlx::PgPool;

use super::start_app;
use crate::util::{Client, Examples, list_routes};

const PUBLIC_OPERATION_IDS: [&str; 7] = [
    "confirmPasswordReset",
    "getHealth",
    "getPublicLiveRider",
    "getWebConfig",
    "logIn",
    "requestPasswordReset",
    "signUp",
];

/// Sends every example through `client`, and returns the operations that do not answer 401.
async fn list_accessible_operations(client: &Client, examples: &Examples) -> Vec<String> {
    let mut operation_ids = Vec::new();
    for route in list_routes() {
        let input = examples.get_input(&route.operation_id);
        if route.build_request(client, input).await.status != 401 {
            operation_ids.push(route.operation_id);
        }
    }
    operation_ids.sort();
    operation_ids
}

#[sqlx::test]
async fn all_but_the_public_routes_answer_401_without_a_token(pool: PgPool) {
    let (app, _smtp_server) = start_app(pool).await;
    let examples = Examples::create(&app).await;

    assert_eq!(
        list_accessible_operations(&app, &examples).await,
        PUBLIC_OPERATION_IDS
    );
}

#[sqlx::test]
async fn all_but_the_public_routes_answer_401_to_a_revoked_token(pool: PgPool) {
    let (app, _smtp_server) = start_app(pool).await;
    let examples = Examples::create(&app).await;

    examples.user.post("/auth/logout").await.assert_status(204);

    assert_eq!(
        list_accessible_operations(&examples.user, &examples).await,
        PUBLIC_OPERATION_IDS
    );
}

#[test]
fn document_declares_exactly_the_public_routes() {
    let public_routes = list_routes()
        .into_iter()
        .filter(|route| route.is_declared_public);

    let mut operation_ids: Vec<_> = public_routes.map(|route| route.operation_id).collect();

    operation_ids.sort();
    assert_eq!(operation_ids, PUBLIC_OPERATION_IDS);
}
