//! The object store at `MEDIA_URL`.

use std::time::Duration;

use anyhow::{Context, anyhow};
use axum::body::Body;
use futures_util::{StreamExt, TryStreamExt, stream};
use object_store::{
    GetResultPayload, ObjectStore, ObjectStoreExt, PutPayload, RetryConfig, aws::AmazonS3Builder,
    local::LocalFileSystem, path::Path, prefix::PrefixStore,
};
use tokio::sync::{Semaphore, SemaphorePermit};
use tokio_util::io::ReaderStream;
use url::Url;
use uuid::Uuid;

use crate::error::{ApiError, ErrorCode};

const MAX_CONCURRENT_STAGING_COUNT: usize = 2;
/// The total size of the photos that are assembled at once. A larger photo is assembled alone.
const ASSEMBLY_BUDGET_BYTE_COUNT: u32 = 16 * 1024 * 1024;
/// Each assembly also takes a database connection, so at most four run at once.
const MIN_ASSEMBLY_BYTE_COUNT: u32 = ASSEMBLY_BUDGET_BYTE_COUNT / 4;
/// The app retries too, so a request need not wait for the default of 3 minutes.
const RETRY_TIMEOUT: Duration = Duration::from_secs(10);
/// `object_store` would read a file in pieces of 8 KiB, each on a blocking thread.
const FILE_BUFFER_BYTE_COUNT: usize = 256 * 1024;

pub struct PhotoStore {
    objects: Box<dyn ObjectStore>,
    staging_semaphore: Semaphore,
    assembly_semaphore: Semaphore,
}

impl PhotoStore {
    pub fn new(media_url: &Url) -> anyhow::Result<Self> {
        let objects = match media_url.scheme() {
            "file" => open_directory(media_url),
            _ => open_bucket(media_url),
        };
        Ok(Self {
            objects: objects.context("MEDIA_URL is invalid")?,
            staging_semaphore: Semaphore::new(MAX_CONCURRENT_STAGING_COUNT),
            assembly_semaphore: Semaphore::new(ASSEMBLY_BUDGET_BYTE_COUNT as usize),
        })
    }

    /// Keeps chunks from taking the database connections that live requests need.
    pub(super) async fn acquire_staging_permit(&self) -> anyhow::Result<SemaphorePermit<'_>> {
        Ok(self.staging_semaphore.acquire().await?)
    }

    /// Bounds the memory that whole photos take.
    pub(super) async fn acquire_assembly_permit(
        &self,
        byte_count: i32,
    ) -> anyhow::Result<SemaphorePermit<'_>> {
        let permit_count =
            u32::try_from(byte_count)?.clamp(MIN_ASSEMBLY_BYTE_COUNT, ASSEMBLY_BUDGET_BYTE_COUNT);
        Ok(self.assembly_semaphore.acquire_many(permit_count).await?)
    }

    pub async fn put_object(&self, object_id: Uuid, data: PutPayload) -> object_store::Result<()> {
        self.objects.put(&build_path(object_id), data).await?;
        Ok(())
    }

    /// Returns the object's size in bytes and a stream of its content.
    pub async fn get_object(&self, object_id: Uuid) -> object_store::Result<(u64, Body)> {
        let object = self.objects.get(&build_path(object_id)).await?;
        let body = match object.payload {
            GetResultPayload::File(file, _) => {
                let file = tokio::fs::File::from_std(file);
                Body::from_stream(ReaderStream::with_capacity(file, FILE_BUFFER_BYTE_COUNT))
            }
            GetResultPayload::Stream(stream) => Body::from_stream(stream),
        };
        Ok((object.meta.size, body))
    }

    /// A missing object counts as deleted.
    pub async fn delete_objects(&self, object_ids: &[Uuid]) -> object_store::Result<()> {
        let paths: Vec<_> = object_ids.iter().map(|&id| Ok(build_path(id))).collect();
        self.objects
            .delete_stream(stream::iter(paths).boxed())
            .map(|result| match result {
                Ok(_) | Err(object_store::Error::NotFound { .. }) => Ok(()),
                Err(error) => Err(error),
            })
            .try_collect()
            .await
    }
}

impl From<object_store::Error> for ApiError {
    fn from(error: object_store::Error) -> Self {
        tracing::error!(%error, "object store request failed");
        Self::new(
            ErrorCode::ServiceUnavailable,
            "the photo store is unavailable",
        )
    }
}

fn build_path(object_id: Uuid) -> Path {
    Path::from(format!("photos/{object_id}.jpg"))
}

fn open_directory(url: &Url) -> anyhow::Result<Box<dyn ObjectStore>> {
    let directory = url
        .to_file_path()
        .map_err(|()| anyhow!("the path must be absolute"))?;
    std::fs::create_dir_all(&directory)?;
    // The staged chunks are deleted after the write, so it must survive a power failure.
    Ok(Box::new(
        LocalFileSystem::new_with_prefix(directory)?.with_fsync(true),
    ))
}

/// Reads the endpoint, region and credentials from the `AWS_*` environment variables.
fn open_bucket(url: &Url) -> anyhow::Result<Box<dyn ObjectStore>> {
    let bucket = AmazonS3Builder::from_env()
        .with_url(url.as_str())
        .with_retry(RetryConfig {
            retry_timeout: RETRY_TIMEOUT,
            ..RetryConfig::default()
        })
        .build()?;
    Ok(Box::new(PrefixStore::new(
        bucket,
        Path::from_url_path(url.path())?,
    )))
}
