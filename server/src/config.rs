//! Configuration from environment variables.

use std::{fmt::Display, net::SocketAddr, num::NonZeroU32, path::PathBuf, str::FromStr};

use axum::http::HeaderValue;
use lettre::message::Mailbox;
use sqlx::postgres::PgConnectOptions;
use url::Url;

const MIN_JWT_SECRET_BYTE_COUNT: usize = 32;
const DEFAULT_BIND_ADDRESS: &str = "127.0.0.1:4000";

/// Has no `Debug` implementation, because several values are secrets.
#[derive(Clone)]
pub struct Config {
    pub database: PgConnectOptions,
    pub jwt_secret: String,
    pub media_url: Url,
    pub bind_address: SocketAddr,
    public_url: Option<Url>,
    pub auth_rate_limit_per_minute: NonZeroU32,
    pub user_rate_limit_per_minute: NonZeroU32,
    pub trusted_proxy_count: usize,
    pub cors_origins: Vec<HeaderValue>,
    pub smtp_url: Option<Url>,
    pub mail_from: Option<Mailbox>,
    pub google_maps_web_api_key: Option<String>,
    pub web_directory: Option<PathBuf>,
}

/// Names the variable but never its value, which may be a secret.
#[derive(Debug, thiserror::Error)]
pub enum ConfigError {
    #[error("{0} is required")]
    Missing(&'static str),
    #[error("{name} is invalid: {reason}")]
    Invalid { name: &'static str, reason: String },
}

impl Config {
    pub fn from_env() -> Result<Self, ConfigError> {
        Self::from_lookup(|name| std::env::var(name).ok())
    }

    pub fn from_lookup(lookup: impl Fn(&str) -> Option<String>) -> Result<Self, ConfigError> {
        let variables = Variables(&lookup);
        let smtp_url = variables.read("SMTP_URL", |text| parse_url(text, &["smtp", "smtps"]))?;
        let mail_from = variables.read("MAIL_FROM", str::parse)?;
        if smtp_url.is_some() && mail_from.is_none() {
            return Err(ConfigError::Missing("MAIL_FROM"));
        }
        Ok(Self {
            database: variables.require("DATABASE_URL", parse_database_url)?,
            jwt_secret: variables.require("JWT_SECRET", parse_jwt_secret)?,
            media_url: variables.require("MEDIA_URL", |text| parse_url(text, &["file", "s3"]))?,
            bind_address: variables.read_or("BIND_ADDRESS", DEFAULT_BIND_ADDRESS, str::parse)?,
            public_url: variables.read("PUBLIC_URL", parse_http_url)?,
            auth_rate_limit_per_minute: variables.read_or(
                "AUTH_RATE_LIMIT_PER_MINUTE",
                "20",
                str::parse,
            )?,
            user_rate_limit_per_minute: variables.read_or(
                "USER_RATE_LIMIT_PER_MINUTE",
                "3000",
                str::parse,
            )?,
            trusted_proxy_count: variables.read_or("TRUSTED_PROXY_COUNT", "0", str::parse)?,
            cors_origins: variables
                .read("CORS_ORIGINS", parse_origins)?
                .unwrap_or_default(),
            smtp_url,
            mail_from,
            google_maps_web_api_key: variables.read("GOOGLE_MAPS_WEB_API_KEY", str::parse)?,
            web_directory: variables.read("WEB_DIRECTORY", str::parse)?,
        })
    }

    /// The base of the follow links, without a trailing slash.
    pub fn get_public_url(&self) -> String {
        match &self.public_url {
            Some(url) => url.as_str().trim_end_matches('/').to_owned(),
            None => format!("http://{}", self.bind_address),
        }
    }
}

/// Reads `DATABASE_URL` alone, for the subcommands that need nothing else.
pub fn read_database_options() -> Result<PgConnectOptions, ConfigError> {
    Variables(&|name| std::env::var(name).ok()).require("DATABASE_URL", parse_database_url)
}

struct Variables<'a>(&'a dyn Fn(&str) -> Option<String>);

impl Variables<'_> {
    /// An empty variable counts as unset.
    fn read<T, E: Display>(
        &self,
        name: &'static str,
        parse: impl Fn(&str) -> Result<T, E>,
    ) -> Result<Option<T>, ConfigError> {
        let text = (self.0)(name).filter(|text| !text.trim().is_empty());
        text.map(|text| parse_variable(name, &text, parse))
            .transpose()
    }

    fn read_or<T, E: Display>(
        &self,
        name: &'static str,
        default: &str,
        parse: impl Fn(&str) -> Result<T, E>,
    ) -> Result<T, ConfigError> {
        self.read(name, &parse)?
            .map_or_else(|| parse_variable(name, default, parse), Ok)
    }

    fn require<T, E: Display>(
        &self,
        name: &'static str,
        parse: impl Fn(&str) -> Result<T, E>,
    ) -> Result<T, ConfigError> {
        self.read(name, parse)?.ok_or(ConfigError::Missing(name))
    }
}

fn parse_variable<T, E: Display>(
    name: &'static str,
    text: &str,
    parse: impl Fn(&str) -> Result<T, E>,
) -> Result<T, ConfigError> {
    parse(text.trim()).map_err(|error| ConfigError::Invalid {
        name,
        reason: error.to_string(),
    })
}

fn parse_url(text: &str, schemes: &[&str]) -> anyhow::Result<Url> {
    let url = Url::parse(text)?;
    anyhow::ensure!(
        schemes.contains(&url.scheme()),
        "the URL scheme must be {}",
        schemes.join(" or ")
    );
    Ok(url)
}

fn parse_http_url(text: &str) -> anyhow::Result<Url> {
    parse_url(text, &["http", "https"])
}

fn parse_database_url(text: &str) -> anyhow::Result<PgConnectOptions> {
    parse_url(text, &["postgres", "postgresql"])?;
    Ok(PgConnectOptions::from_str(text)?)
}

fn parse_jwt_secret(text: &str) -> anyhow::Result<String> {
    anyhow::ensure!(
        text.len() >= MIN_JWT_SECRET_BYTE_COUNT,
        "it must have at least {MIN_JWT_SECRET_BYTE_COUNT} bytes"
    );
    Ok(text.to_owned())
}

fn parse_origins(text: &str) -> anyhow::Result<Vec<HeaderValue>> {
    text.split(',')
        .map(|origin| {
            Ok(parse_http_url(origin.trim())?
                .origin()
                .ascii_serialization()
                .parse()?)
        })
        .collect()
}
