use anyhow::anyhow;
use chrono::TimeDelta;
use futures_util::FutureExt;
use nabz_api::{
    ApiResult,
    database::{Context, Transaction},
    jobs::enqueue_mail,
    ports::Mail,
};

use crate::support::TestApp;

async fn enqueue_test_mail(transaction: &mut Transaction<'_>) -> ApiResult<()> {
    let mail = Mail {
        to: "sana@example.com".to_owned(),
        subject: "Subject".to_owned(),
        body: "Body".to_owned(),
    };
    enqueue_mail(transaction, mail).await
}

async fn enqueue_mail_and_fail(transaction: &mut Transaction<'_>) -> ApiResult<()> {
    enqueue_test_mail(transaction).await?;
    Err(anyhow!("failure after the insert").into())
}

async fn start_app_with_enqueued_mail() -> TestApp {
    let app = TestApp::start().await;
    let mut context = Context::acquire(&app.state).await.unwrap();
    context
        .run_transaction(|transaction| enqueue_test_mail(transaction).boxed())
        .await
        .unwrap();
    app
}

async fn fail_first_attempt(app: &TestApp) {
    app.fakes.mailer.set_failing(true);
    app.run_due_jobs().await;
    app.fakes.mailer.set_failing(false);
}

#[tokio::test]
async fn concurrent_workers_run_a_job_once() {
    let app = start_app_with_enqueued_mail().await;

    tokio::join!(app.run_due_jobs(), app.run_due_jobs(), app.run_due_jobs());

    assert_eq!(app.fakes.mailer.list_sent_mail().len(), 1);
}

#[tokio::test]
async fn job_of_a_failed_transaction_is_not_stored() {
    let app = TestApp::start().await;
    let mut context = Context::acquire(&app.state).await.unwrap();

    context
        .run_transaction(|transaction| enqueue_mail_and_fail(transaction).boxed())
        .await
        .unwrap_err();

    assert_eq!(app.count_rows("outbox_jobs").await, 0);
}

#[tokio::test]
async fn failed_job_waits_for_its_retry_delay() {
    let app = start_app_with_enqueued_mail().await;
    fail_first_attempt(&app).await;

    app.advance_time(TimeDelta::seconds(9));
    app.run_due_jobs().await;

    assert!(app.fakes.mailer.list_sent_mail().is_empty());
}

#[tokio::test]
async fn failed_job_runs_again_after_its_retry_delay() {
    let app = start_app_with_enqueued_mail().await;
    fail_first_attempt(&app).await;

    app.advance_time(TimeDelta::seconds(10));
    app.run_due_jobs().await;

    assert_eq!(app.fakes.mailer.list_sent_mail().len(), 1);
}

#[tokio::test]
async fn jobs_beyond_one_batch_all_run() {
    let app = TestApp::start().await;
    let mut context = Context::acquire(&app.state).await.unwrap();
    for _ in 0..40 {
        context
            .run_transaction(|transaction| enqueue_test_mail(transaction).boxed())
            .await
            .unwrap();
    }

    app.run_due_jobs().await;

    assert_eq!(app.fakes.mailer.list_sent_mail().len(), 40);
}
