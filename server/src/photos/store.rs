//! The object store at `MEDIA_URL`.

use std::{num::NonZeroU32, time::Duration};

use anyhow::{Context, anyhow};
use axum::body::{Body, Bytes};
use futures_util::{StreamExt, TryStreamExt, stream};
use governor::{DefaultDirectRateLimiter, Quota, RateLimiter};
use object_store::{
    GetResultPayload, ObjectStore, ObjectStoreExt, PutPayload, RetryConfig, aws::AmazonS3Builder,
    local::LocalFileSystem, path::Path, prefix::PrefixStore,
};
use tokio::sync::{Mutex, Semaphore, SemaphorePermit};
use tokio_util::io::ReaderStream;
use url::Url;
use uuid::Uuid;

use crate::error::{ApiError, ErrorCode};

/// A directory store can share its disk with PostgreSQL, whose commits would wait behind a burst
/// of uploads. Each byte of a photo is written twice.
const WRITE_KIB_QUOTA: Quota = Quota::per_second(NonZeroU32::new(32 * 1024).unwrap())
    .allow_burst(NonZeroU32::new(2 * 1024).unwrap());
/// The total size of the photos that are assembled at once. A larger photo is assembled alone.
const ASSEMBLY_BUDGET_BYTE_COUNT: u32 = 16 * 1024 * 1024;
/// The app retries too, so a request need not wait for the default of 3 minutes.
const RETRY_TIMEOUT: Duration = Duration::from_secs(10);
/// `object_store` would read a file in pieces of 8 KiB, each on a blocking thread.
const FILE_BUFFER_BYTE_COUNT: usize = 256 * 1024;

pub struct PhotoStore {
    objects: Box<dyn ObjectStore>,
    write_kib_limiter: Mutex<DefaultDirectRateLimiter>,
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
            write_kib_limiter: Mutex::new(RateLimiter::direct(WRITE_KIB_QUOTA)),
            assembly_semaphore: Semaphore::new(ASSEMBLY_BUDGET_BYTE_COUNT as usize),
        })
    }

    /// Serves callers in the order of their arrival. Each part of `data` must fit the quota's burst.
    pub(super) async fn wait_for_write_quota(&self, data: &PutPayload) -> anyhow::Result<()> {
        let limiter = self.write_kib_limiter.lock().await;
        for part in data {
            let size_kib = u32::try_from(part.len().div_ceil(1024))?.try_into()?;
            limiter.until_n_ready(size_kib).await?;
        }
        Ok(())
    }

    /// Bounds the memory that whole photos take.
    pub(super) async fn acquire_assembly_permit(
        &self,
        byte_count: i32,
    ) -> anyhow::Result<SemaphorePermit<'_>> {
        let permit_count = u32::try_from(byte_count)?.min(ASSEMBLY_BUDGET_BYTE_COUNT);
        Ok(self.assembly_semaphore.acquire_many(permit_count).await?)
    }

    pub async fn put_object(&self, object_id: Uuid, data: PutPayload) -> object_store::Result<()> {
        self.objects.put(&build_path(object_id), data).await?;
        Ok(())
    }

    pub async fn read_object(&self, object_id: Uuid) -> object_store::Result<Bytes> {
        self.objects
            .get(&build_path(object_id))
            .await?
            .bytes()
            .await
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
    // A write is acknowledged to the app, so it must survive a power failure.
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
