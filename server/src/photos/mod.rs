//! Session photos: resumable uploads, whose chunks and finished files are in the object store.

mod assembly;
mod cleanup;
mod handlers;
mod queries;
mod staging;
mod store;
mod upload;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use cleanup::{delete_abandoned_uploads, delete_orphaned_objects, try_delete_objects};
pub use queries::{Photo, delete_photos, fetch_photos};
pub use store::PhotoStore;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::create_photo_upload))
        .routes(routes!(handlers::get_photo, handlers::delete_photo))
        .routes(routes!(upload::get_photo_upload_offset))
}

pub fn build_upload_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(upload::append_photo_chunk))
}
