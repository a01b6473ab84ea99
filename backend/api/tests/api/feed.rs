use chrono::TimeDelta;
use nabz_api::identity::{Role, UserStatus};
use nabz_dev::accounts::Account;
use serde_json::json;

use crate::support::TestApp;

/// Returns the post's path.
async fn publish_post(admin: &Account, title: &str) -> String {
    let post = json!({ "title": title, "body": "Use **paracetamol**.", "source": " " });
    format!(
        "/feed-posts/{}",
        admin.post("/feed-posts", post).await.expect_created_id()
    )
}

#[tokio::test]
async fn doctor_reads_a_published_post() {
    let app = TestApp::start().await;
    let path = publish_post(&app.create_admin().await, "Dengue").await;

    let post = app
        .create_doctor()
        .await
        .get(&path)
        .await
        .expect_status(200);

    assert_eq!(post["body"], "Use **paracetamol**.");
    assert!(post["source"].is_null());
}

#[tokio::test]
async fn list_pages_from_newest_to_oldest() {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;
    publish_post(&admin, "First").await;
    publish_post(&admin, "Second").await;
    app.advance_time(TimeDelta::hours(1));
    publish_post(&admin, "Third").await;

    let first_page = admin.get("/feed-posts?limit=2").await.expect_status(200);
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = admin
        .get(&format!("/feed-posts?cursor={cursor}"))
        .await
        .expect_status(200);

    assert_eq!(first_page["items"][0]["title"], "Third");
    assert_eq!(first_page["items"][1]["title"], "Second");
    assert_eq!(second_page["items"][0]["title"], "First");
}

#[tokio::test]
async fn publishing_notifies_each_verified_professional_once() {
    let app = TestApp::start().await;
    app.create_doctor().await;
    app.create_pharmacist().await;
    app.create_patient().await;
    app.create_account(Role::Doctor, UserStatus::Pending).await;

    publish_post(&app.create_admin().await, "Dengue").await;
    app.run_due_jobs().await;

    assert_eq!(
        app.count_notifications_of_kind("feed_post_published").await,
        2
    );
}

#[tokio::test]
async fn edit_keeps_the_publication_time() {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;
    let path = publish_post(&admin, "Dengue").await;
    app.set_time("2027-03-02 09:00:00");

    let post = admin
        .put(&path, json!({ "title": "Edited", "body": "Text" }))
        .await
        .expect_status(200);

    assert_eq!(post["title"], "Edited");
    assert_eq!(post["publishedAt"], "2027-03-01T04:00:00Z");
    assert_eq!(post["editedAt"], "2027-03-02T04:00:00Z");
}

#[tokio::test]
async fn deleted_post_is_not_found() {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;
    let path = publish_post(&admin, "Dengue").await;

    admin.delete(&path).await.expect_status(204);

    admin.get(&path).await.expect_status(404);
    admin.delete(&path).await.expect_status(404);
}

#[tokio::test]
async fn every_write_is_audited() {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;

    let path = publish_post(&admin, "Dengue").await;
    admin
        .put(&path, json!({ "title": "Edited", "body": "Text" }))
        .await;
    admin.delete(&path).await;

    assert_eq!(
        app.count_rows("audit_entries WHERE target_type = 'feed_post'")
            .await,
        3
    );
}

#[tokio::test]
async fn deleting_a_post_deletes_only_its_own_notifications() {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;
    app.create_doctor().await;
    let path = publish_post(&admin, "Dengue").await;
    publish_post(&admin, "Typhoid").await;
    app.run_due_jobs().await;

    admin.delete(&path).await.expect_status(204);

    assert_eq!(app.count_rows("notifications").await, 1);
}
