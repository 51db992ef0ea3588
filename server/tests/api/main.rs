//! Tests through the router against PostgreSQL. They form one binary, so that linking runs once.
//! `DATABASE_URL` must name a role that can create databases.

mod account_deletion;
mod auth;
mod config;
mod database_restart;
mod faults;
mod follow_page;
mod follows;
mod http;
mod live;
mod migrations;
mod moderation;
mod openapi;
mod password_reset;
mod photos;
mod process;
mod profiles;
mod rate_limits;
mod routes;
mod scores;
mod sessions;
mod settings;
mod statistics;
mod util;
