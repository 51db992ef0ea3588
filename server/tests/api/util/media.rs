use std::env;

use futures_util::TryStreamExt;
use tempfile::TempDir;
use uuid::Uuid;

/// All are required, because the S3 client otherwise contacts AWS or the instance-metadata address.
const S3_VARIABLE_NAMES: [&str; 4] = [
    "AWS_ENDPOINT",
    "AWS_ALLOW_HTTP",
    "AWS_ACCESS_KEY_ID",
    "AWS_SECRET_ACCESS_KEY",
];

/// The object store of one test: a temporary directory, or a new prefix in the bucket at
/// `TEST_MEDIA_URL`.
pub struct TestMedia {
    pub url: String,
    _directory: TempDir,
    s3_variables: Vec<(&'static str, String)>,
}

impl TestMedia {
    pub fn create() -> Self {
        let directory = TempDir::new().unwrap();
        let Ok(bucket_url) = env::var("TEST_MEDIA_URL") else {
            let url = format!("file://{}", directory.path().display());
            return Self {
                url,
                _directory: directory,
                s3_variables: Vec::new(),
            };
        };
        let read_variable = |name| {
            (
                name,
                env::var(name).unwrap_or_else(|_| panic!("TEST_MEDIA_URL requires {name}")),
            )
        };
        let s3_variables = S3_VARIABLE_NAMES.map(read_variable).into();
        Self {
            url: format!("{bucket_url}/{}", Uuid::new_v4()),
            _directory: directory,
            s3_variables,
        }
    }

    /// The environment that makes a server process use this store.
    pub fn get_variables(&self) -> Vec<(&str, &str)> {
        let s3_variables = self
            .s3_variables
            .iter()
            .map(|(name, value)| (*name, value.as_str()));
        s3_variables
            .chain([("MEDIA_URL", self.url.as_str())])
            .collect()
    }

    pub async fn count_objects(&self) -> usize {
        let options = self
            .s3_variables
            .iter()
            .map(|(name, value)| (name.to_lowercase(), value));
        let (store, prefix) =
            object_store::parse_url_opts(&self.url.parse().unwrap(), options).unwrap();
        store
            .list(Some(&prefix))
            .try_collect::<Vec<_>>()
            .await
            .unwrap()
            .len()
    }
}
