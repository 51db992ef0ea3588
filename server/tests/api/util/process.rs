use std::{
    fs::{self, File},
    process::{Child, Command, ExitStatus},
    time::Duration,
};

use nix::{
    sys::signal::{Signal, kill},
    unistd::Pid,
};
use tempfile::TempDir;

pub const JWT_SECRET: &str = "a test secret of at least 32 bytes";
const WAIT_TIMEOUT: Duration = Duration::from_mins(2);
const POLL_INTERVAL: Duration = Duration::from_millis(20);

/// The server binary on a free loopback port. Dropping it kills the process.
pub struct ServerProcess {
    pub url: String,
    child: Child,
    /// Holds the log and the photos.
    directory: TempDir,
}

impl ServerProcess {
    /// `variables` are environment variables that override the test configuration.
    pub async fn start(database_url: &str, variables: &[(&str, &str)]) -> Self {
        let directory = TempDir::new().unwrap();
        let child = Command::new(env!("CARGO_BIN_EXE_gustline-server"))
            .arg("serve")
            .env_clear()
            .env("DATABASE_URL", database_url)
            .env("JWT_SECRET", JWT_SECRET)
            .env(
                "MEDIA_URL",
                format!("file://{}", directory.path().display()),
            )
            .env("BIND_ADDRESS", "127.0.0.1:0")
            .envs(variables.iter().copied())
            .stderr(File::create(directory.path().join("server.log")).unwrap())
            .spawn()
            .unwrap();
        let mut server = Self {
            url: String::new(),
            child,
            directory,
        };
        server.url = wait_until("the server listens", async || {
            assert!(
                server.child.try_wait().unwrap().is_none(),
                "{}",
                server.read_log()
            );
            let log = server.read_log();
            let (url, _) = log.split_once("listening on ")?.1.split_once('\n')?;
            Some(url.to_owned())
        })
        .await;
        server
    }

    pub fn get_process_id(&self) -> u32 {
        self.child.id()
    }

    pub fn read_log(&self) -> String {
        fs::read_to_string(self.directory.path().join("server.log")).unwrap()
    }

    pub fn request_shutdown(&self) {
        let process_id = Pid::from_raw(self.get_process_id().cast_signed());
        kill(process_id, Signal::SIGTERM).unwrap();
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        wait_until("the server exits", async || self.child.try_wait().unwrap()).await
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().unwrap();
        self.child.wait().unwrap();
    }
}

/// Polls until `probe` returns a value.
pub async fn wait_until<T>(condition: &str, mut probe: impl AsyncFnMut() -> Option<T>) -> T {
    let poll = async {
        loop {
            if let Some(value) = probe().await {
                return value;
            }
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    };
    let result = tokio::time::timeout(WAIT_TIMEOUT, poll).await;
    result.unwrap_or_else(|_| panic!("timed out waiting until {condition}"))
}
