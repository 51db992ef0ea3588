//! Tests through the router against PostgreSQL. They form one binary, so that linking runs once.
//! `DATABASE_URL` must name a role that can create databases.

mod auth;
mod openapi;
mod util;
