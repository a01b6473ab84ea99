use chrono::TimeDelta;
use futures_util::FutureExt;
use nabz_api::{
    database::Context,
    identity::{Role, UserStatus},
    modules::notifications::{
        NotificationKind::{self, LabResulted, OrderReady},
        create_notification,
    },
    server::build_openapi,
};
use nabz_dev::{accounts::Account, socket_client::SocketClient};
use serde_json::json;
use uuid::Uuid;

use crate::support::{TestApp, json::list_field, socket::drain_payloads};

async fn start_with_account() -> (TestApp, Account) {
    let app = TestApp::start().await;
    let account = app.create_account(Role::Patient, UserStatus::Active).await;
    (app, account)
}

async fn notify_account(app: &TestApp, account: &Account, kind: NotificationKind) {
    let mut context = Context::acquire(&app.state).await.unwrap();
    context
        .run_transaction(|transaction| {
            create_notification(transaction, account.id, kind, Uuid::nil()).boxed()
        })
        .await
        .unwrap();
}

async fn run_jobs_after(app: &TestApp, delay: TimeDelta) {
    app.advance_time(delay);
    app.run_due_jobs().await;
}

/// The path that marks the account's newest notification read.
async fn get_read_path(account: &Account) -> String {
    let ids = list_field(account, "/notifications", "id").await;
    format!("/notifications/{}/read", ids[0].as_str().unwrap())
}

#[tokio::test]
async fn every_kind_has_a_text() {
    let (app, account) = start_with_account().await;
    let mut document = serde_json::to_value(build_openapi()).unwrap();
    let kinds = document["components"]["schemas"]["NotificationKind"]["enum"].take();
    let parsed_kinds: Vec<NotificationKind> = serde_json::from_value(kinds.clone()).unwrap();

    for kind in parsed_kinds.into_iter().rev() {
        notify_account(&app, &account, kind).await;
    }

    assert_eq!(
        list_field(&account, "/notifications?limit=100", "kind").await,
        kinds
    );
}

#[tokio::test]
async fn list_is_in_the_requested_language() {
    let (app, account) = start_with_account().await;
    notify_account(&app, &account, OrderReady).await;

    let titles = list_field(&account, "/notifications?language=ur", "title").await;

    assert_eq!(titles, json!(["آپ کا آرڈر تیار ہے"]));
}

#[tokio::test]
async fn push_is_in_the_language_of_the_account() {
    let (app, account) = start_with_account().await;
    account
        .patch("/me", json!({ "language": "ur" }))
        .await
        .expect_status(200);

    notify_account(&app, &account, OrderReady).await;
    app.run_due_jobs().await;

    assert_eq!(
        app.fakes.notifier.list_sent_notifications()[0].title,
        "آپ کا آرڈر تیار ہے"
    );
}

#[tokio::test]
async fn marking_one_notification_read_leaves_the_others_unread() {
    let (app, account) = start_with_account().await;
    notify_account(&app, &account, LabResulted).await;
    notify_account(&app, &account, OrderReady).await;

    account
        .post(&get_read_path(&account).await, json!({}))
        .await
        .expect_status(204);

    assert_eq!(
        list_field(&account, "/notifications", "isRead").await,
        json!([true, false])
    );
}

#[tokio::test]
async fn another_user_cannot_mark_a_notification_read() {
    let (app, account) = start_with_account().await;
    notify_account(&app, &account, OrderReady).await;

    app.create_admin()
        .await
        .post(&get_read_path(&account).await, json!({}))
        .await;

    assert_eq!(
        account.get("/notifications/unread-count").await.body["count"],
        1
    );
}

#[tokio::test]
async fn push_reaches_only_a_registered_device() {
    let (app, account) = start_with_account().await;
    let other_device = app.open_second_session(&account).await;
    let mut registered_socket = SocketClient::connect(&account).await;
    let mut other_socket = SocketClient::connect(&other_device).await;
    account
        .put("/me/push-device", json!({}))
        .await
        .expect_status(204);

    notify_account(&app, &account, OrderReady).await;
    app.run_due_jobs().await;

    assert_eq!(
        drain_payloads(&mut registered_socket, "notification:push")
            .await
            .len(),
        1
    );
    assert!(
        drain_payloads(&mut other_socket, "notification:push")
            .await
            .is_empty()
    );
}

#[tokio::test]
async fn sign_out_deletes_the_push_token() {
    let (app, account) = start_with_account().await;
    account
        .put("/me/push-device", json!({}))
        .await
        .expect_status(204);

    account
        .post("/auth/logout", json!({}))
        .await
        .expect_status(204);

    assert_eq!(app.count_rows("push_devices").await, 0);
}

#[tokio::test]
async fn time_critical_notification_is_emailed_after_five_unread_minutes() {
    let (app, account) = start_with_account().await;
    notify_account(&app, &account, OrderReady).await;

    run_jobs_after(&app, TimeDelta::seconds(299)).await;
    let early_mail = app.fakes.mailer.list_sent_mail();
    run_jobs_after(&app, TimeDelta::seconds(1)).await;

    assert!(early_mail.is_empty());
    let mail = &app.fakes.mailer.list_sent_mail()[0];
    assert_eq!(mail.to, account.details.email);
    assert_eq!(mail.subject, "Your order is ready");
}

#[tokio::test]
async fn read_notification_is_not_emailed() {
    let (app, account) = start_with_account().await;
    notify_account(&app, &account, OrderReady).await;

    account
        .post("/notifications/read", json!({}))
        .await
        .expect_status(204);
    run_jobs_after(&app, TimeDelta::minutes(5)).await;

    assert!(app.fakes.mailer.list_sent_mail().is_empty());
}

#[tokio::test]
async fn notification_that_is_not_time_critical_is_not_emailed() {
    let (app, account) = start_with_account().await;
    notify_account(&app, &account, LabResulted).await;

    run_jobs_after(&app, TimeDelta::minutes(5)).await;

    assert!(app.fakes.mailer.list_sent_mail().is_empty());
}
