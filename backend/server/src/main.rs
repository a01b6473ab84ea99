mod adapters;
mod commands;
mod settings;
mod telemetry;

use std::process::ExitCode;

use clap::Parser;

use commands::{create_admin, migrate, rotate_key, serve};

#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

/// The Nabz server. Every option can be set through the environment variable shown beside it.
#[derive(Parser)]
#[command(version)]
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

#[tokio::main]
async fn main() -> ExitCode {
    let result = match Command::parse() {
        Command::Serve(settings) => serve::run_command(*settings).await,
        Command::Migrate(settings) => migrate::run_command(settings).await,
        Command::CreateAdmin(settings) => create_admin::run_command(settings).await,
        Command::RotateKey(settings) => rotate_key::run_command(*settings).await,
    };
    match result {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}
