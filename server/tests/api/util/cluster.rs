use std::{
    os::unix::{fs::chown, process::CommandExt},
    path::PathBuf,
    process::Command,
};

use nix::unistd::{User, geteuid};
use tempfile::TempDir;

/// A PostgreSQL cluster of the test's own, reachable only through a socket in its directory.
/// Needs `pg_config` on the `PATH`.
pub struct PrivateCluster {
    directory: TempDir,
    binary_directory: PathBuf,
    /// PostgreSQL refuses to run as root, so root runs it as the `postgres` user.
    owner: Option<User>,
}

impl PrivateCluster {
    pub fn create() -> Self {
        let output = Command::new("pg_config")
            .arg("--bindir")
            .output()
            .expect("pg_config failed");
        let cluster = Self {
            directory: TempDir::new().unwrap(),
            binary_directory: str::from_utf8(&output.stdout).unwrap().trim().into(),
            owner: geteuid()
                .is_root()
                .then(|| User::from_name("postgres").unwrap().unwrap()),
        };
        if let Some(owner) = &cluster.owner {
            chown(cluster.directory.path(), Some(owner.uid.as_raw()), None).unwrap();
        }
        cluster.run_pg_ctl(&[
            "init",
            "-o",
            "-U postgres -A trust -E UTF8 --no-locale --no-sync",
        ]);
        cluster.start();
        cluster
    }

    pub fn get_url(&self) -> String {
        format!(
            "postgres:///postgres?user=postgres&port=5432&host={}",
            self.directory.path().display()
        )
    }

    pub fn start(&self) {
        let options = format!("-h '' -p 5432 -k {}", self.directory.path().display());
        self.run_pg_ctl(&["start", "--log=postgres.log", "-o", &options]);
    }

    /// Stops without a checkpoint, so that the next start has to recover from the WAL.
    pub fn crash(&self) {
        self.run_pg_ctl(&["stop", "--mode=immediate"]);
    }

    fn run_pg_ctl(&self, arguments: &[&str]) {
        let output = self.build_pg_ctl(arguments).output().unwrap();
        assert!(
            output.status.success(),
            "pg_ctl {arguments:?} failed: {output:?}"
        );
    }

    fn build_pg_ctl(&self, arguments: &[&str]) -> Command {
        let mut command = Command::new(self.binary_directory.join("pg_ctl"));
        command
            .current_dir(&self.directory)
            .arg("--pgdata=data")
            .args(arguments);
        if let Some(owner) = &self.owner {
            command.uid(owner.uid.as_raw()).gid(owner.gid.as_raw());
        }
        command
    }
}

impl Drop for PrivateCluster {
    fn drop(&mut self) {
        // Fails harmlessly when the cluster is already stopped.
        let _ = self.build_pg_ctl(&["stop", "--mode=immediate"]).output();
    }
}
