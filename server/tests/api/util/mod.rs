mod app;
mod request;

pub use app::{PASSWORD, TestApp, TestUser};
pub use request::{Client, TestRequest, TestResponse};
