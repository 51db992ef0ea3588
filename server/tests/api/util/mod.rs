mod app;
mod cluster;
mod live;
mod process;
mod request;

pub use app::{PASSWORD, TestApp, TestUser};
pub use cluster::PrivateCluster;
pub use live::{LiveSession, build_position_body, collect_field, parse_time};
pub use process::{ServerProcess, wait_until};
pub use request::{Client, TestRequest, TestResponse};
