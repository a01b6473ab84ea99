use anyhow::Result;
use nabz_dev::{client::send_request, socket_client::SocketClient};
use nabz_harness::{
    accounts::create_patient, deployment::Instance, process::wait_until, smtp_mock::UNKNOWN_MAILBOX,
};
use reqwest::Method;
use serde_json::{Value, json};

use crate::support::create_deployment;

#[tokio::test]
async fn missing_secret_is_named() -> Result<()> {
    let mut deployment = create_deployment().await?;
    deployment.settings.remove("SESSION_SECRET");

    let error = deployment
        .run_command(&["serve"], "")
        .unwrap_err()
        .to_string();

    assert!(
        error.contains("not provided:\n  --session-secret <SESSION_SECRET>"),
        "{error}"
    );
    Ok(())
}

#[tokio::test]
async fn unsafe_setting_is_named_without_its_value() -> Result<()> {
    let unsafe_settings = [
        ("SESSION_SECRET", "hunter2"),
        ("TURN_SECRET", "abababababababababababababababababababab"),
        (
            "ENCRYPTION_KEYS",
            "1:AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA=",
        ),
        ("PUBLIC_URL", "http://api.nabz.invalid"),
        ("SMTP_URL", "smtp://user:password@mail.nabz.invalid"),
    ];
    for (name, value) in unsafe_settings {
        let mut deployment = create_deployment().await?;
        deployment.settings.insert(name, value.into());

        let error = deployment
            .run_command(&["serve"], "")
            .unwrap_err()
            .to_string();

        assert!(
            error.contains(name) && !error.contains(value),
            "{name}: {error}"
        );
    }
    Ok(())
}

#[tokio::test]
async fn unmigrated_database_is_refused() -> Result<()> {
    let error = create_deployment()
        .await?
        .run_command(&["serve"], "")
        .unwrap_err();

    assert!(
        error.to_string().contains("run nabz-server migrate"),
        "{error}"
    );
    Ok(())
}

#[tokio::test]
async fn request_log_is_json_without_the_query_string() -> Result<()> {
    let deployment = create_deployment().await?;
    let instance = deployment.start_instance().await?;

    instance
        .client
        .get("/ready?query=private")
        .await
        .expect_status(200);

    let log = instance.process.read_log()?;
    let line: Value =
        serde_json::from_str(log.lines().find(|line| line.contains("/ready")).unwrap())?;
    assert_eq!(line["status"], 200);
    assert!(!log.contains("private"));
    Ok(())
}

#[tokio::test]
async fn metrics_are_served_only_on_their_own_address() -> Result<()> {
    let deployment = create_deployment().await?;
    let instance = deployment.start_instance().await?;

    instance.client.get("/metrics").await.expect_status(404);

    let metrics = instance.metrics_client.get("/metrics").await.bytes;
    assert!(str::from_utf8(&metrics)?.contains("http_request_duration_seconds_count"));
    Ok(())
}

#[tokio::test]
async fn sigterm_lets_a_running_request_finish() -> Result<()> {
    let deployment = create_deployment().await?;
    let instance = deployment.start_instance().await?;
    let patient = create_patient(&instance).await;
    let pool = deployment.connect_pool().await?;
    let mut blocker = pool.begin().await?;
    sqlx::query("SELECT id FROM users FOR UPDATE")
        .execute(&mut *blocker)
        .await?;
    let request =
        tokio::spawn(async move { patient.patch("/me", json!({ "language": "ur" })).await });
    wait_until("the request waits for the lock", async || {
        let query = "SELECT 1 FROM information_schema.processlist
                     WHERE db = DATABASE() AND info LIKE 'UPDATE users%'";
        Ok(sqlx::query(query).fetch_optional(&pool).await?.is_some())
    })
    .await?;

    instance.process.send_signal("TERM")?;
    wait_until("shutdown starts", async || {
        Ok(instance.process.read_log()?.contains("shutting down"))
    })
    .await?;
    blocker.rollback().await?;

    request.await?.expect_status(200);
    Ok(())
}

#[tokio::test]
async fn sigterm_exits_cleanly_with_an_open_socket() -> Result<()> {
    let deployment = create_deployment().await?;
    let mut instance = deployment.start_instance().await?;
    let _socket = SocketClient::connect(&create_patient(&instance).await.client).await;

    assert!(instance.process.stop("TERM").await?.success());
    Ok(())
}

async fn request_reset_code(instance: &Instance, index: u32, forwarded_for: &str) -> u16 {
    let request = instance
        .client
        .build_request(Method::POST, "/auth/reset-code")
        .header("x-forwarded-for", forwarded_for);
    send_request(request.json(&json!({ "email": format!("user{index}@example.com") })))
        .await
        .status
}

#[tokio::test]
async fn rate_limit_uses_the_address_that_the_trusted_proxy_added() -> Result<()> {
    let mut deployment = create_deployment().await?;
    deployment.settings.extend([
        ("TRUSTED_PROXY_COUNT", "1".into()),
        ("ACCOUNTS_PER_IP", "1".into()),
    ]);
    let instance = deployment.start_instance().await?;
    for index in 0..5 {
        request_reset_code(&instance, index, &format!("192.0.2.{index}, 203.0.113.1")).await;
    }

    assert_eq!(
        request_reset_code(&instance, 5, "192.0.2.5, 203.0.113.1").await,
        429
    );
    assert_eq!(request_reset_code(&instance, 6, "203.0.113.2").await, 204);
    Ok(())
}

#[tokio::test]
async fn reset_code_is_sent_over_smtp() -> Result<()> {
    let deployment = create_deployment().await?;
    let instance = deployment.start_instance().await?;
    let patient = create_patient(&instance).await;

    instance
        .client
        .post("/auth/reset-code", json!({ "email": patient.email }))
        .await
        .expect_status(204);
    wait_until("the mail arrives", async || {
        Ok(!deployment.smtp.list_messages().is_empty())
    })
    .await?;

    let message = &deployment.smtp.list_messages()[0];
    assert!(
        message.contains(&format!("To: {}", patient.email)) && message.contains("Your code is"),
        "{message}"
    );
    Ok(())
}

#[tokio::test]
async fn mail_to_an_unknown_mailbox_is_not_retried() -> Result<()> {
    let deployment = create_deployment().await?;
    let instance = deployment.start_instance().await?;
    create_patient(&instance).await;
    let pool = deployment.connect_pool().await?;
    sqlx::query("UPDATE users SET email = ?")
        .bind(UNKNOWN_MAILBOX)
        .execute(&pool)
        .await?;

    instance
        .client
        .post("/auth/reset-code", json!({ "email": UNKNOWN_MAILBOX }))
        .await
        .expect_status(204);
    wait_until("the outbox is empty", async || {
        Ok(sqlx::query("SELECT 1 FROM outbox_jobs")
            .fetch_optional(&pool)
            .await?
            .is_none())
    })
    .await?;

    assert!(instance.process.read_log()?.contains("mail dropped"));
    Ok(())
}
