//! Request rate limits. Each replica counts on its own.

use std::{
    hash::Hash,
    net::{IpAddr, Ipv6Addr, SocketAddr},
    num::NonZeroU32,
};

use anyhow::Context;
use axum::{
    extract::{ConnectInfo, FromRequestParts},
    http::{HeaderMap, request::Parts},
};
use governor::{DefaultKeyedRateLimiter, Quota, clock::Clock};
use uuid::Uuid;

use crate::{
    config::Config,
    error::{ApiError, ApiResult},
    state::AppState,
};

pub struct RateLimits {
    /// Sign-up, login and password reset.
    pub auth_by_address: RateLimit<IpAddr>,
    /// Password attempts, keyed by normalized e-mail address.
    pub auth_by_account: RateLimit<String>,
    /// The follow link, which has no user.
    pub public_by_address: RateLimit<IpAddr>,
    /// Counted before the revocation check, so a revoked token cannot use up its user's limit.
    pub requests_by_token: RateLimit<Uuid>,
    pub requests_by_user: RateLimit<Uuid>,
}

impl RateLimits {
    pub fn new(config: &Config) -> Self {
        Self {
            auth_by_address: RateLimit::new("client address", config.auth_rate_limit_per_minute),
            auth_by_account: RateLimit::new("account", config.auth_rate_limit_per_minute),
            public_by_address: RateLimit::new("client address", config.user_rate_limit_per_minute),
            requests_by_token: RateLimit::new("token", config.user_rate_limit_per_minute),
            requests_by_user: RateLimit::new("user", config.user_rate_limit_per_minute),
        }
    }

    pub fn prune_idle_keys(&self) {
        self.auth_by_address.limiter.retain_recent();
        self.auth_by_account.limiter.retain_recent();
        self.public_by_address.limiter.retain_recent();
        self.requests_by_token.limiter.retain_recent();
        self.requests_by_user.limiter.retain_recent();
    }
}

pub struct RateLimit<Key: Clone + Eq + Hash> {
    subject: &'static str,
    limit_per_minute: NonZeroU32,
    limiter: DefaultKeyedRateLimiter<Key>,
}

impl<Key: Clone + Eq + Hash> RateLimit<Key> {
    fn new(subject: &'static str, limit_per_minute: NonZeroU32) -> Self {
        let limiter = DefaultKeyedRateLimiter::keyed(Quota::per_minute(limit_per_minute));
        Self {
            subject,
            limit_per_minute,
            limiter,
        }
    }

    /// Counts one request, and fails with 429 when `key` is over its limit.
    pub fn count_request(&self, key: &Key) -> ApiResult<()> {
        self.limiter
            .check_key(key)
            .map_err(|refusal| ApiError::RateLimited {
                subject: self.subject,
                limit_per_minute: self.limit_per_minute.get(),
                retry_after_s: refusal.wait_time_from(self.limiter.clock().now()).as_secs() + 1,
            })
    }
}

/// Extracting this applies the per-address limit of sign-up, login and password reset.
pub struct AuthRateLimit;

impl FromRequestParts<AppState> for AuthRateLimit {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let network = get_client_network(parts, state.config.trusted_proxy_count)?;
        state.rate_limits.auth_by_address.count_request(&network)?;
        Ok(Self)
    }
}

/// Extracting this applies the per-address limit of the follow link.
pub struct PublicRateLimit;

impl FromRequestParts<AppState> for PublicRateLimit {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let network = get_client_network(parts, state.config.trusted_proxy_count)?;
        state
            .rate_limits
            .public_by_address
            .count_request(&network)?;
        Ok(Self)
    }
}

/// The client's IPv4 address, or its IPv6 /64 prefix, since one subscriber holds the whole prefix.
fn get_client_network(parts: &Parts, trusted_proxy_count: usize) -> anyhow::Result<IpAddr> {
    let ConnectInfo(peer) = parts
        .extensions
        .get::<ConnectInfo<SocketAddr>>()
        .context("the router is served without ConnectInfo")?;
    let address = find_forwarded_address(&parts.headers, trusted_proxy_count).unwrap_or(peer.ip());
    Ok(match address.to_canonical() {
        IpAddr::V6(address) => Ipv6Addr::from_bits(address.to_bits() >> 64 << 64).into(),
        address => address,
    })
}

/// Counts from the right: each proxy appends its peer, and the client controls what precedes.
fn find_forwarded_address(headers: &HeaderMap, trusted_proxy_count: usize) -> Option<IpAddr> {
    let entry = headers
        .get_all("x-forwarded-for")
        .iter()
        .flat_map(|value| value.as_bytes().split(|&byte| byte == b','))
        .nth_back(trusted_proxy_count.checked_sub(1)?)?;
    str::from_utf8(entry).ok()?.trim().parse().ok()
}
