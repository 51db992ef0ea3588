//! The Gustline API server. All state is in PostgreSQL and the object store.

pub mod auth;
pub mod config;
pub mod database;
pub mod error;
pub mod extract;
pub mod follow_page;
pub mod follows;
pub mod health;
pub mod jobs;
pub mod live;
pub mod mail;
pub mod middleware;
pub mod moderation;
pub mod openapi;
pub mod photos;
pub mod rate_limit;
pub mod reports;
pub mod router;
pub mod scores;
pub mod server;
pub mod sessions;
pub mod sport;
pub mod state;
pub mod statistics;
pub mod users;
pub mod validation;
