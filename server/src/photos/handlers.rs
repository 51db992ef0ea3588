use axum::{
    Json,
    extract::State,
    http::{StatusCode, header},
    response::IntoResponse,
};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::cleanup;
use crate::{
    auth::AuthenticatedUser,
    error::{ApiError, ApiResult, ErrorCode},
    extract::{JsonBody, Path},
    state::AppState,
    users,
    validation::{validate_coordinates, validate_range, validate_timestamp},
};

const MAX_PHOTO_BYTE_COUNT: i32 = 30 * 1024 * 1024;
const MAX_PHOTO_COUNT: i64 = 200;

/// Raw bytes.
#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
#[expect(dead_code, reason = "only describes bodies in the OpenAPI document")]
pub struct BinaryData(Vec<u8>);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreatePhotoUploadRequest {
    id: Uuid,
    session_id: Uuid,
    /// Null, together with `lon`, when the photo has no position.
    lat: Option<f64>,
    lon: Option<f64>,
    taken_at: DateTime<Utc>,
    #[schema(minimum = 1, maximum = 31_457_280)]
    byte_count: i32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PhotoUpload {
    upload_id: Uuid,
}

/// Open the upload of a photo. Repeating the request gives the same upload.
///
/// Refuses with 422 `limit_exceeded` over 30 MiB or over 200 photos in the session.
#[utoipa::path(post, path = "/photos", tag = "photos", request_body = CreatePhotoUploadRequest,
    responses((status = CREATED, description = "The upload", body = PhotoUpload)))]
pub async fn create_photo_upload(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    JsonBody(request): JsonBody<CreatePhotoUploadRequest>,
) -> ApiResult<(StatusCode, Json<PhotoUpload>)> {
    validate_request(&request)?;
    let mut transaction = users::begin_with_caller_lock(&state.pool, user.id).await?;
    ensure_session_accepts_photo(&mut transaction, user.id, &request).await?;
    let upload = sqlx::query_as!(
        PhotoUpload,
        "INSERT INTO photos (user_id, session_id, id, lat, lon, taken_at, byte_count)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (user_id, session_id, id) DO UPDATE SET updated_at = now()
         RETURNING upload_id",
        user.id,
        request.session_id,
        request.id,
        request.lat,
        request.lon,
        request.taken_at,
        request.byte_count,
    )
    .fetch_one(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(upload)))
}

fn validate_request(request: &CreatePhotoUploadRequest) -> ApiResult<()> {
    validate_timestamp("takenAt", request.taken_at)?;
    if request.byte_count > MAX_PHOTO_BYTE_COUNT {
        let message = format!("byteCount exceeds the limit of {MAX_PHOTO_BYTE_COUNT} per photo");
        return Err(ApiError::for_field(
            ErrorCode::LimitExceeded,
            "byteCount",
            message,
        ));
    }
    validate_range("byteCount", request.byte_count, 1..=MAX_PHOTO_BYTE_COUNT)?;
    match (request.lat, request.lon) {
        (Some(lat), Some(lon)) => validate_coordinates(lat, lon),
        (None, None) => Ok(()),
        _ => Err(ApiError::invalid_field(
            "lat",
            "and lon must both be set or both be null",
        )),
    }
}

async fn ensure_session_accepts_photo(
    connection: &mut PgConnection,
    user_id: Uuid,
    request: &CreatePhotoUploadRequest,
) -> ApiResult<()> {
    let other_photo_count = sqlx::query_scalar!(
        r#"SELECT (SELECT count(*) FROM photos WHERE user_id = $1 AND session_id = $2 AND id <> $3)
               AS "count!"
           FROM sessions
           WHERE user_id = $1 AND id = $2"#,
        user_id,
        request.session_id,
        request.id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("session"))?;
    if other_photo_count >= MAX_PHOTO_COUNT {
        let message = format!("the session has reached the limit of {MAX_PHOTO_COUNT} photos");
        return Err(ApiError::new(ErrorCode::LimitExceeded, message));
    }
    Ok(())
}

/// Download one of the caller's photos.
#[utoipa::path(get, path = "/sessions/{id}/photos/{photoId}", tag = "photos",
    params(("id" = Uuid, Path), ("photoId" = Uuid, Path)),
    responses((status = OK, description = "The file as it was uploaded", body = BinaryData,
        content_type = "image/jpeg")))]
pub async fn get_photo(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path((session_id, photo_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<impl IntoResponse> {
    let object_id = sqlx::query_scalar!(
        "SELECT object_id FROM photos WHERE user_id = $1 AND session_id = $2 AND id = $3",
        user.id,
        session_id,
        photo_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .flatten()
    .ok_or_else(|| ApiError::not_found("photo"))?;
    let (byte_count, body) = match state.photo_store.get_object(object_id).await {
        Err(object_store::Error::NotFound { .. }) => return Err(ApiError::not_found("photo")),
        result => result?,
    };
    Ok((
        [
            (header::CONTENT_TYPE, "image/jpeg"),
            (header::X_CONTENT_TYPE_OPTIONS, "nosniff"),
        ],
        [(header::CONTENT_LENGTH, byte_count)],
        body,
    ))
}

/// Delete one of the caller's photos, or its incomplete upload.
#[utoipa::path(delete, path = "/sessions/{id}/photos/{photoId}", tag = "photos",
    params(("id" = Uuid, Path), ("photoId" = Uuid, Path)),
    responses((status = NO_CONTENT, description = "The photo does not exist any more")))]
pub async fn delete_photo(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path((session_id, photo_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<StatusCode> {
    let object_ids = sqlx::query_scalar!(
        r#"DELETE FROM photos WHERE user_id = $1 AND session_id = $2 AND id = $3
           RETURNING list_object_ids(photos) AS "object_ids!""#,
        user.id,
        session_id,
        photo_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .unwrap_or_default();
    cleanup::try_delete_objects(&state, &object_ids).await;
    Ok(StatusCode::NO_CONTENT)
}
