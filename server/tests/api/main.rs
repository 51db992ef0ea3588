//! Tests through the router against PostgreSQL. They form one binary, so that linking runs once.
//! `DATABASE_URL` must name a role that can create databases.

mod auth;
mod config;
mod database_restart;
mod follow_page;
mod follows;
mod http;
mod live;
mod openapi;
mod process;
mod rate_limits;
mod settings;
mod util;
