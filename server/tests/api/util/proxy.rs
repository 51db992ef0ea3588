use std::sync::{
    Arc,
    atomic::{AtomicUsize, Ordering},
};

use axum::{
    Router,
    body::{Body, to_bytes},
    extract::Request,
    http::StatusCode,
    response::{IntoResponse, Response},
};

use super::{Client, ServerProcess, TestUser};

impl TestUser {
    /// The same user, with requests sent over HTTP to each of `servers` in turn.
    /// A request whose connection fails gets 502, as from a load balancer.
    pub fn connect_to(&self, servers: &[&ServerProcess]) -> TestUser {
        let urls: Vec<_> = servers.iter().map(|server| server.url.clone()).collect();
        let request_count = Arc::new(AtomicUsize::new(0));
        let http_client = reqwest::Client::builder().no_proxy().build().unwrap();
        let router = Router::new().fallback(async move |request: Request| {
            let url = &urls[request_count.fetch_add(1, Ordering::Relaxed) % urls.len()];
            let result = forward_request(&http_client, url, request).await;
            result.unwrap_or_else(|_| StatusCode::BAD_GATEWAY.into_response())
        });
        TestUser {
            id: self.id,
            email: self.email.clone(),
            token: self.token.clone(),
            client: Client::new(router, Some(self.token.clone())),
        }
    }
}

async fn forward_request(
    http_client: &reqwest::Client,
    url: &str,
    request: Request,
) -> reqwest::Result<Response> {
    let (parts, body) = request.into_parts();
    let response = http_client
        .request(parts.method, format!("{url}{}", parts.uri))
        .headers(parts.headers)
        .body(to_bytes(body, usize::MAX).await.unwrap())
        .send()
        .await?;
    Ok(Response::from(response).map(Body::new))
}
