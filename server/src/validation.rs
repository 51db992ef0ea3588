//! Rules for request fields. Each failure is a 422 that names the field.

use std::{fmt::Display, ops::RangeInclusive};

use chrono::{DateTime, Datelike, Utc};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

const DISPLAY_NAME_LENGTH: RangeInclusive<usize> = 3..=24;
const PASSWORD_LENGTH: RangeInclusive<usize> = 8..=128;
const MAX_EMAIL_BYTE_COUNT: usize = 254;
const YEAR_RANGE: RangeInclusive<i32> = 1970..=9999;

/// Returns the trimmed text. `length` counts characters, not bytes.
pub fn validate_text<'a>(
    field: &str,
    text: &'a str,
    length: RangeInclusive<usize>,
) -> ApiResult<&'a str> {
    let text = text.trim();
    validate_length(field, text, length)?;
    if text.chars().any(char::is_control) {
        return Err(ApiError::invalid_field(
            field,
            "must not contain control characters",
        ));
    }
    Ok(text)
}

pub fn validate_display_name(display_name: &str) -> ApiResult<&str> {
    validate_text("displayName", display_name, DISPLAY_NAME_LENGTH)
}

pub fn validate_password(field: &str, password: &str) -> ApiResult<()> {
    validate_length(field, password, PASSWORD_LENGTH)
}

/// Returns the address as it is stored: trimmed and in lower case.
pub fn normalize_email(email: &str) -> ApiResult<String> {
    let email = email.trim().to_lowercase();
    let is_valid = email.len() <= MAX_EMAIL_BYTE_COUNT
        && !email.chars().any(char::is_control)
        && email.parse::<lettre::Address>().is_ok();
    if !is_valid {
        return Err(ApiError::invalid_field(
            "email",
            "must be a valid e-mail address",
        ));
    }
    Ok(email)
}

pub fn ensure_other_user(caller_id: Uuid, user_id: Uuid) -> ApiResult<()> {
    if user_id == caller_id {
        return Err(ApiError::invalid_field(
            "userId",
            "must not be the caller's ID",
        ));
    }
    Ok(())
}

/// Refuses NaN too.
pub fn validate_range<T: PartialOrd + Display>(
    field: &str,
    value: T,
    range: RangeInclusive<T>,
) -> ApiResult<T> {
    if !range.contains(&value) {
        let requirement = format!("must be between {} and {}", range.start(), range.end());
        return Err(ApiError::invalid_field(field, requirement));
    }
    Ok(value)
}

pub fn validate_coordinates(lat: f64, lon: f64) -> ApiResult<()> {
    validate_range("lat", lat, -90.0..=90.0)?;
    validate_range("lon", lon, -180.0..=180.0)?;
    Ok(())
}

/// chrono parses years that neither PostgreSQL nor RFC 3339 can represent.
pub fn validate_timestamp(field: &str, timestamp: DateTime<Utc>) -> ApiResult<()> {
    if !YEAR_RANGE.contains(&timestamp.year()) {
        let requirement = format!(
            "must be in the years {} to {}",
            YEAR_RANGE.start(),
            YEAR_RANGE.end()
        );
        return Err(ApiError::invalid_field(field, requirement));
    }
    Ok(())
}

fn validate_length(field: &str, text: &str, length: RangeInclusive<usize>) -> ApiResult<()> {
    if !length.contains(&text.chars().count()) {
        let requirement = format!(
            "must have {} to {} characters",
            length.start(),
            length.end()
        );
        return Err(ApiError::invalid_field(field, requirement));
    }
    Ok(())
}
