use std::net::SocketAddr;

use axum::{
    Router,
    body::{Body, Bytes, to_bytes},
    extract::ConnectInfo,
    http::{HeaderMap, Method, Request, StatusCode, request::Builder},
};
use futures_util::future::BoxFuture;
use serde_json::Value;
use tower::ServiceExt;

/// Builds requests that go straight to the router. Awaiting a request sends it.
#[derive(Clone)]
pub struct Client {
    router: Router,
    token: Option<String>,
}

impl Client {
    pub fn new(router: Router, token: Option<String>) -> Self {
        Self { router, token }
    }

    pub fn request(&self, method: Method, path: impl AsRef<str>) -> TestRequest {
        let peer = SocketAddr::from(([127, 0, 0, 1], 50_000));
        let mut builder = Request::builder()
            .method(method)
            .uri(path.as_ref())
            .extension(ConnectInfo(peer));
        if let Some(token) = &self.token {
            builder = builder.header("authorization", format!("Bearer {token}"));
        }
        TestRequest {
            router: self.router.clone(),
            builder,
            body: Body::empty(),
        }
    }

    pub fn get(&self, path: impl AsRef<str>) -> TestRequest {
        self.request(Method::GET, path)
    }

    pub fn post(&self, path: impl AsRef<str>) -> TestRequest {
        self.request(Method::POST, path)
    }

    pub fn put(&self, path: impl AsRef<str>) -> TestRequest {
        self.request(Method::PUT, path)
    }

    pub fn patch(&self, path: impl AsRef<str>) -> TestRequest {
        self.request(Method::PATCH, path)
    }

    pub fn delete(&self, path: impl AsRef<str>) -> TestRequest {
        self.request(Method::DELETE, path)
    }
}

#[must_use = "a request is sent when it is awaited"]
pub struct TestRequest {
    router: Router,
    builder: Builder,
    body: Body,
}

impl TestRequest {
    pub fn header(self, name: &str, value: impl ToString) -> Self {
        Self {
            builder: self.builder.header(name, value.to_string()),
            ..self
        }
    }

    pub fn body(self, body: impl Into<Body>) -> Self {
        Self {
            body: body.into(),
            ..self
        }
    }

    pub fn json(self, value: impl serde::Serialize) -> Self {
        self.header("content-type", "application/json")
            .body(serde_json::to_vec(&value).unwrap())
    }
}

impl IntoFuture for TestRequest {
    type Output = TestResponse;
    type IntoFuture = BoxFuture<'static, TestResponse>;

    fn into_future(self) -> Self::IntoFuture {
        Box::pin(async move {
            let request = self.builder.body(self.body).unwrap();
            let (parts, body) = self.router.oneshot(request).await.unwrap().into_parts();
            let body = to_bytes(body, usize::MAX).await.unwrap();
            TestResponse {
                status: parts.status,
                headers: parts.headers,
                body,
            }
        })
    }
}

#[derive(Debug)]
pub struct TestResponse {
    pub status: StatusCode,
    pub headers: HeaderMap,
    pub body: Bytes,
}

impl TestResponse {
    #[track_caller]
    pub fn assert_status(&self, expected_status: u16) -> &Self {
        assert_eq!(
            self.status,
            expected_status,
            "{}",
            String::from_utf8_lossy(&self.body)
        );
        self
    }

    #[track_caller]
    pub fn assert_error(&self, expected_status: u16, expected_code: &str) -> &Self {
        assert_eq!(
            self.assert_status(expected_status).parse_json()["code"],
            expected_code
        );
        self
    }

    #[track_caller]
    pub fn assert_invalid_field(&self, expected_field: &str) {
        let body = self.assert_error(422, "validation_failed").parse_json();
        assert_eq!(body["field"], expected_field, "{body}");
    }

    #[track_caller]
    pub fn parse_json(&self) -> Value {
        serde_json::from_slice(&self.body).unwrap()
    }

    #[track_caller]
    pub fn get_header(&self, name: &str) -> &str {
        self.headers[name].to_str().unwrap()
    }
}
