use std::io::stdin;

use anyhow::{Context, Result};
use clap::Args;
use nabz_api::modules::admin::{NewAdminRequest, create_first_admin};

use super::serve;

#[derive(Args)]
#[group(skip)]
pub struct Settings {
    #[arg(long)]
    name: String,
    #[arg(long)]
    email: String,
    #[arg(long)]
    phone: String,
    #[command(flatten)]
    server: Box<serve::Settings>,
}

pub async fn run_command(settings: Settings) -> Result<()> {
    let Settings {
        name,
        email,
        phone,
        server,
    } = settings;
    let state = serve::build_state(*server).await?;
    let password = stdin()
        .lines()
        .next()
        .context("standard input has no password")??;
    let admin = create_first_admin(
        &state,
        NewAdminRequest {
            name,
            email,
            phone,
            password,
        },
    )
    .await?;
    println!("Created the admin {}.", admin.email);
    Ok(())
}
