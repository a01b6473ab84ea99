mod adapters;
mod commands;
mod settings;
mod telemetry;

use std::{num::NonZero, process::ExitCode, thread::available_parallelism};

use anyhow::Result;
use clap::{Parser, Subcommand};
use tokio::runtime;

use commands::{create_admin, migrate, rotate_key, serve};

#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

/// The Nabz server. Every option can be set through the environment variable shown beside it.
#[derive(Parser)]
#[command(version)]
struct Options {
    /// The threads that handle requests. By default, half of the cores and at least two.
    #[arg(long, env, global = true)]
    worker_threads: Option<NonZero<usize>>,
    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Serve the API until SIGTERM or SIGINT.
    Serve(Box<serve::Settings>),
    /// Bring the database's schema up to date.
    Migrate(settings::DatabaseSettings),
    /// Create an admin account. The password is read from standard input.
    CreateAdmin(create_admin::Settings),
    /// Re-encrypt every row and file with the first key in ENCRYPTION_KEYS.
    RotateKey(Box<rotate_key::Settings>),
}

/// Leaves cores to password hashing and to a MySQL on the same machine. With a thread on every
/// core, they preempt one another and throughput falls.
fn calculate_default_worker_count() -> usize {
    (available_parallelism().map_or(1, NonZero::get) / 2).max(2)
}

fn run_command(options: Options) -> Result<()> {
    let worker_count = options
        .worker_threads
        .map_or_else(calculate_default_worker_count, NonZero::get);
    let runtime = runtime::Builder::new_multi_thread()
        .worker_threads(worker_count)
        .enable_all()
        .build()?;
    match options.command {
        Command::Serve(settings) => runtime.block_on(serve::run_command(*settings)),
        Command::Migrate(settings) => runtime.block_on(migrate::run_command(settings)),
        Command::CreateAdmin(settings) => runtime.block_on(create_admin::run_command(settings)),
        Command::RotateKey(settings) => runtime.block_on(rotate_key::run_command(*settings)),
    }
}

fn main() -> ExitCode {
    match run_command(Options::parse()) {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}
