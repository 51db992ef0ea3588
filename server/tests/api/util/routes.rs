//! The routes of `openapi.json`.

use axum::http::Method;
use serde_json::Value;
use url::form_urlencoded::byte_serialize;

use super::{Client, TestRequest};

pub struct Route {
    pub operation_id: String,
    pub method: Method,
    pub path_template: String,
    pub is_declared_public: bool,
}

pub fn list_routes() -> Vec<Route> {
    let document: Value = serde_json::from_str(include_str!("../../../openapi.json")).unwrap();
    let mut routes = Vec::new();
    for (path_template, operations) in document["paths"].as_object().unwrap() {
        for (method, operation) in operations.as_object().unwrap() {
            routes.push(Route {
                operation_id: operation["operationId"].as_str().unwrap().to_owned(),
                method: method.to_uppercase().parse().unwrap(),
                path_template: path_template.clone(),
                is_declared_public: operation.get("security").is_some(),
            });
        }
    }
    routes
}

impl Route {
    /// `input` has the optional members `path`, `query`, `headers` and `body`.
    pub fn build_request(&self, client: &Client, input: &Value) -> TestRequest {
        let get_members = |key| input[key].as_object().into_iter().flatten();
        let mut uri = self.path_template.clone();
        for (name, value) in get_members("path") {
            uri = uri.replace(&format!("{{{name}}}"), &encode_parameter(value));
        }
        let query: Vec<_> = get_members("query")
            .map(|(name, value)| format!("{name}={}", encode_parameter(value)))
            .collect();
        let mut request = client.request(self.method.clone(), format!("{uri}?{}", query.join("&")));
        for (name, value) in get_members("headers") {
            request = request.header(name, format_parameter(value).escape_default());
        }
        match input.get("body") {
            Some(body) => request.json(body),
            None => request,
        }
    }
}

fn format_parameter(value: &Value) -> String {
    value
        .as_str()
        .map_or_else(|| value.to_string(), str::to_owned)
}

fn encode_parameter(value: &Value) -> String {
    byte_serialize(format_parameter(value).as_bytes()).collect()
}
