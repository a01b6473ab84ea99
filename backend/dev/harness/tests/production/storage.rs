use std::{fs::File, process::Command};

use anyhow::{Result, ensure};
use nabz_harness::{
    accounts::{PDF_CONTENT, Patient, create_patient},
    deployment::{Deployment, ENCRYPTION_KEY},
};
use sqlx::{MySql, migrate::MigrateDatabase};
use url::Url;
use uuid::Uuid;

use crate::support::create_deployment;

const NEW_ENCRYPTION_KEY: &str = "2:QUJDREVGR0hJSktMTU5PUFFSU1RVVldYWVowMTIzNDU=";

/// A patient and their upload, written by an instance that has since stopped.
struct StoredRecords {
    patient: Patient,
    file_id: Uuid,
}

impl StoredRecords {
    async fn write(deployment: &Deployment) -> Result<Self> {
        let instance = deployment.start_instance().await?;
        let patient = create_patient(&instance).await;
        let file_id = patient
            .upload_file("Report", PDF_CONTENT)
            .await
            .expect_created_id();
        Ok(Self { patient, file_id })
    }

    async fn assert_readable(&self, deployment: &Deployment) -> Result<()> {
        let instance = deployment.start_instance().await?;
        let client = instance.create_client(&self.patient);
        let patient = client
            .get(&format!("/patients/{}", self.patient.patient_id))
            .await;
        assert_eq!(patient.expect_status(200)["name"], "Sara Khan");
        assert_eq!(
            client
                .get(&format!("/files/{}/content", self.file_id))
                .await
                .bytes,
            PDF_CONTENT
        );
        Ok(())
    }
}

fn build_mysql_command(program: &str, database_url: &Url) -> Command {
    let mut command = Command::new(program);
    command
        .arg("--no-defaults")
        .arg(format!("--host={}", database_url.host_str().unwrap()))
        .arg(format!("--port={}", database_url.port().unwrap_or(3306)))
        .arg(format!("--user={}", database_url.username()))
        .arg(database_url.path().trim_start_matches('/'))
        .env("MYSQL_PWD", database_url.password().unwrap_or_default());
    command
}

#[tokio::test]
async fn s3_store_serves_a_file_to_another_instance() -> Result<()> {
    let mut deployment = create_deployment().await?;
    let _s3 = deployment.add_s3().await?;

    let records = StoredRecords::write(&deployment).await?;

    records.assert_readable(&deployment).await
}

#[tokio::test]
async fn rotated_records_open_without_the_old_key() -> Result<()> {
    let mut deployment = create_deployment().await?;
    let records = StoredRecords::write(&deployment).await?;

    deployment.settings.insert(
        "ENCRYPTION_KEYS",
        format!("{NEW_ENCRYPTION_KEY},{ENCRYPTION_KEY}"),
    );
    deployment.run_command(&["rotate-key"], "")?;
    deployment
        .settings
        .insert("ENCRYPTION_KEYS", NEW_ENCRYPTION_KEY.into());

    records.assert_readable(&deployment).await
}

#[tokio::test]
async fn rotation_counts_an_unreadable_upload_as_skipped() -> Result<()> {
    let deployment = create_deployment().await?;
    StoredRecords::write(&deployment).await?;
    std::fs::remove_dir_all(deployment.directory.path().join("files"))?;

    let output = deployment.run_command(&["rotate-key"], "")?;

    assert!(
        output.ends_with("file contents: 0 re-encrypted, 1 skipped\n"),
        "{output}"
    );
    Ok(())
}

#[tokio::test]
async fn dump_restores_a_dropped_database() -> Result<()> {
    let deployment = create_deployment().await?;
    let records = StoredRecords::write(&deployment).await?;
    let database_url = Url::parse(&deployment.settings["DATABASE_URL"])?;
    let dump_path = deployment.directory.path().join("nabz.sql");
    let mut dump = build_mysql_command("mysqldump", &database_url);
    dump.args(["--single-transaction", "--hex-blob", "--no-tablespaces"])
        .stdout(File::create(&dump_path)?);
    ensure!(dump.status()?.success());
    MySql::drop_database(database_url.as_str()).await?;

    MySql::create_database(database_url.as_str()).await?;
    ensure!(
        build_mysql_command("mysql", &database_url)
            .stdin(File::open(&dump_path)?)
            .status()?
            .success()
    );

    records.assert_readable(&deployment).await
}
