//! Properties of every route in `openapi.json`.

mod authentication;
mod invalid_input;

use sqlx::PgPool;

use crate::util::{Examples, FakeSmtpServer, HIGH_RATE_LIMITS, TestApp, list_routes};

/// A server with mail, whose rate limits do not keep requests from the handlers.
async fn start_app(pool: PgPool) -> (TestApp, FakeSmtpServer) {
    let smtp_server = FakeSmtpServer::start().await;
    (
        TestApp::with_variables(
            pool,
            &[smtp_server.get_variables(), HIGH_RATE_LIMITS].concat(),
        ),
        smtp_server,
    )
}

/// The other tests of this module rely on the examples reaching the handlers.
#[sqlx::test]
async fn every_route_accepts_its_example(pool: PgPool) {
    let (app, _smtp_server) = start_app(pool).await;

    for route in list_routes() {
        let examples = Examples::create(&app).await;
        let input = examples.get_input(&route.operation_id);
        let response = route.build_request(&examples.user, input).await;
        assert!(
            response.status.is_success(),
            "{}: {response:?}",
            route.operation_id
        );
    }
}
