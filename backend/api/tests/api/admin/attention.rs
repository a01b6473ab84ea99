use chrono::TimeDelta;
use nabz_dev::accounts::Account;
use serde_json::json;

use crate::support::{TestApp, appointments::start_booking_app, json::collect_field};

async fn fail_mail_job(app: &TestApp, attempt_count: u32) {
    let request = json!({ "email": app.create_patient().await.details.email });
    app.anonymous.post("/auth/reset-code", request).await;
    app.fakes.mailer.set_failing(true);
    for _ in 0..attempt_count {
        app.advance_time(TimeDelta::minutes(1));
        app.run_due_jobs().await;
    }
    app.fakes.mailer.set_failing(false);
}

async fn retry_mail_job(admin: &Account) {
    let page = admin.get("/failing-jobs").await.expect_status(200);
    assert_eq!(collect_field(&page["items"], "kind"), json!(["send_mail"]));
    let job_id = page["items"][0]["id"].as_str().unwrap();
    admin
        .post(&format!("/failing-jobs/{job_id}/retry"), json!({}))
        .await
        .expect_status(204);
}

#[tokio::test]
async fn summary_counts_deletions_reports_and_failing_jobs() {
    let (app, patient, doctor) = start_booking_app().await;
    let booking = app
        .book_confirmed_appointment(&patient, &doctor, "2027-03-01 10:00:00")
        .await;
    patient
        .post("/deletion-requests", json!({}))
        .await
        .expect_status(201);
    fail_mail_job(&app, 3).await;
    app.set_time("2027-03-01 12:00:00");
    patient
        .post(
            &booking.build_path("report"),
            json!({ "reason": "doctor_absent" }),
        )
        .await;

    let summary = app
        .create_admin()
        .await
        .get("/attention-summary")
        .await
        .expect_status(200);

    let expected = json!({
        "verifications": { "count": 0, "oldestAt": null },
        "deletions": { "count": 1, "nextDueAt": "2027-03-31T04:00:00Z" },
        "reports": { "count": 1, "oldestAt": "2027-03-01T07:00:00Z" },
        "failingJobs": { "count": 1, "oldestAt": "2027-03-01T04:01:00Z" },
    });
    assert_eq!(summary, expected);
}

#[tokio::test]
async fn job_with_two_attempts_is_not_listed() {
    let app = TestApp::start().await;
    fail_mail_job(&app, 2).await;

    let page = app
        .create_admin()
        .await
        .get("/failing-jobs")
        .await
        .expect_status(200);

    assert_eq!(page["items"], json!([]));
}

#[tokio::test]
async fn retry_runs_a_failing_job_before_its_backoff_ends() {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;
    fail_mail_job(&app, 3).await;

    retry_mail_job(&admin).await;
    app.run_due_jobs().await;

    assert_eq!(app.fakes.mailer.list_sent_mail().len(), 1);
}

#[tokio::test]
async fn retry_is_audited() {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;
    fail_mail_job(&app, 3).await;

    retry_mail_job(&admin).await;

    assert_eq!(
        app.count_rows("audit_entries WHERE action = 'retry'").await,
        1
    );
}

#[tokio::test]
async fn retry_does_not_start_a_job_that_another_instance_is_running() {
    let app = TestApp::start().await;
    fail_mail_job(&app, 3).await;
    // The state of a claimed job: no error, and a run_at in the future.
    sqlx::query("UPDATE outbox_jobs SET last_error = NULL")
        .execute(&app.state.pool)
        .await
        .unwrap();

    retry_mail_job(&app.create_admin().await).await;
    app.run_due_jobs().await;

    assert_eq!(app.fakes.mailer.list_sent_mail().len(), 0);
}
