//! Real servers from PATH: `mysqld`, `redis-server` and SeaweedFS's `weed`.

use std::{path::Path, process::Command};

use anyhow::{Result, ensure};
use serde_json::json;

use crate::process::{ServerProcess, find_free_port, wait_until};

pub const S3_BUCKET: &str = "nabz";
pub const S3_ACCESS_KEY_ID: &str = "test-access-key";
pub const S3_SECRET_ACCESS_KEY: &str = "test-secret-key";

/// A new MySQL server with default durability.
pub async fn start_mysql(directory: &Path, options: &[&str]) -> Result<ServerProcess> {
    let build_command = || {
        let mut command = Command::new("mysqld");
        // mysqld ignores --user unless it is started as root.
        command
            .args(["--no-defaults", "--user=root"])
            .arg(format!("--datadir={}/mysql", directory.display()));
        command
    };
    let output = build_command().arg("--initialize-insecure").output()?;
    ensure!(
        output.status.success(),
        "mysqld on PATH must be MySQL 8.4: {}",
        String::from_utf8_lossy(&output.stderr)
    );

    let port = find_free_port()?;
    let mut command = build_command();
    command
        .args([
            "--mysqlx=OFF",
            "--bind-address=127.0.0.1",
            "--socket=mysql.sock",
        ])
        .arg(format!("--port={port}"))
        .args(options);
    ServerProcess::start(command, port, directory).await
}

pub async fn start_redis(directory: &Path) -> Result<ServerProcess> {
    let port = find_free_port()?;
    let mut command = Command::new("redis-server");
    command
        .args([
            "--bind",
            "127.0.0.1",
            "--save",
            "",
            "--port",
            &port.to_string(),
        ])
        .current_dir(directory);
    ServerProcess::start(command, port, directory).await
}

/// An S3 server that checks signatures, with an empty [`S3_BUCKET`].
pub async fn start_s3(directory: &Path) -> Result<ServerProcess> {
    let identities = json!({ "identities": [{
        "name": "nabz",
        "credentials": [{ "accessKey": S3_ACCESS_KEY_ID, "secretKey": S3_SECRET_ACCESS_KEY }],
        "actions": ["Admin", "Read", "Write"],
    }] });
    std::fs::write(directory.join("s3.json"), identities.to_string())?;

    let (s3_port, filer_port) = (find_free_port()?, find_free_port()?);
    let mut command = Command::new("weed");
    command
        .current_dir(directory)
        .args([
            "server",
            "-dir=.",
            "-ip=127.0.0.1",
            "-ip.bind=127.0.0.1",
            "-master.telemetry=false",
        ])
        .args([
            "-master.volumeSizeLimitMB=64",
            "-volume.max=100",
            "-s3",
            "-s3.port.iceberg=0",
            "-s3.config=s3.json",
        ])
        .args([
            format!("-s3.port={s3_port}"),
            format!("-filer.port={filer_port}"),
        ]);
    for flag in [
        "master.port",
        "master.port.grpc",
        "volume.port",
        "volume.port.grpc",
        "filer.port.grpc",
        "s3.port.grpc",
    ] {
        command.arg(format!("-{flag}={}", find_free_port()?));
    }
    let process = ServerProcess::start(command, s3_port, directory).await?;

    // A directory under /buckets is a bucket. The second write waits out the first seconds, in
    // which SeaweedFS creates no further volume.
    let http = reqwest::Client::builder().no_proxy().build()?;
    for path in [&format!("buckets/{S3_BUCKET}/marker"), "marker"] {
        let url = format!("http://127.0.0.1:{filer_port}/{path}");
        wait_until("SeaweedFS accepts a write", async || {
            let response = http.put(&url).body("marker").send().await;
            Ok(response.is_ok_and(|response| response.status().is_success()))
        })
        .await?;
    }
    Ok(process)
}
