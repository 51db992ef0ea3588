use std::io::IsTerminal;

use clap::{Parser, Subcommand};
use gustline_server::{
    config::{self, Config},
    database,
    moderation::ModerationCommand,
    openapi, server,
};
use tracing_subscriber::EnvFilter;

// glibc's allocator keeps the 19 MiB buffer of every password hash resident.
#[global_allocator]
static ALLOCATOR: tikv_jemallocator::Jemalloc = tikv_jemallocator::Jemalloc;

/// With one arena, any thread reuses the photo buffers that another has freed. Unused pages
/// return to the system after 1 s instead of 10 s.
// SAFETY: jemalloc declares this symbol as a pointer to a NUL-terminated string.
#[unsafe(export_name = "_rjem_malloc_conf")]
static ALLOCATOR_OPTIONS: &[u8; 30] = b"narenas:1,dirty_decay_ms:1000\0";

#[derive(Parser)]
#[command(version, about)]
struct Cli {
    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Apply the migrations, then serve the API. Configured by environment variables.
    Serve,
    /// Print the OpenAPI document.
    Openapi,
    #[command(flatten)]
    Moderation(ModerationCommand),
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let cli = Cli::parse();
    init_logging();
    match cli.command {
        Command::Serve => server::serve(Config::from_env()?).await?,
        Command::Openapi => println!("{}", openapi::build_document().to_pretty_json()?),
        Command::Moderation(command) => {
            let pool = database::connect(config::read_database_options()?).await?;
            println!("{}", command.run(&pool).await?);
        }
    }
    Ok(())
}

fn init_logging() {
    let filter = EnvFilter::try_from_default_env()
        .unwrap_or_else(|_| EnvFilter::new("warn,gustline_server=info"));
    tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_writer(std::io::stderr)
        .with_ansi(std::io::stderr().is_terminal())
        .init();
}
