use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;

use crate::support::TestApp;

#[tokio::test]
async fn sign_out_ends_the_session() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;

    patient
        .post("/auth/logout", json!({}))
        .await
        .expect_status(204);

    patient
        .get("/me")
        .await
        .expect_problem(401, "unauthenticated");
}

#[tokio::test]
async fn session_expires_after_90_days() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;

    app.advance_time(TimeDelta::days(90));

    patient
        .get("/me")
        .await
        .expect_problem(401, "unauthenticated");
}

#[tokio::test]
async fn maintenance_deletes_expired_sessions() {
    let app = TestApp::start().await;
    app.create_admin().await;
    app.set_time("2027-06-01 09:00:00");

    app.run_scheduled_task("delete_expired_rows").await;

    assert_eq!(app.count_rows("sessions").await, 0);
}

#[tokio::test]
async fn database_outage_is_503_and_not_401() {
    let app = TestApp::start().await;
    let patient = app.create_patient().await;

    app.state.pool.close().await;

    patient.get("/me").await.expect_problem(503, "unavailable");
}

#[tokio::test]
async fn concurrent_requests_each_get_their_own_user() {
    let app = TestApp::start().await;
    let accounts = join_all((0..5).map(|_| app.create_admin())).await;

    let responses = join_all(accounts.iter().map(|account| account.get("/me"))).await;

    for (account, response) in accounts.iter().zip(responses) {
        assert_eq!(response.expect_status(200)["id"], account.id.to_string());
    }
}

#[tokio::test]
async fn ended_session_is_refused_beside_a_concurrent_live_one() {
    let app = TestApp::start().await;
    let (signed_in, signed_out) = (app.create_admin().await, app.create_admin().await);
    signed_out
        .post("/auth/logout", json!({}))
        .await
        .expect_status(204);

    let responses = tokio::join!(signed_in.get("/me"), signed_out.get("/me"));

    responses.0.expect_status(200);
    responses.1.expect_status(401);
}
