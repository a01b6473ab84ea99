use nabz_dev::accounts::Account;
use serde_json::{Value, json};

use crate::support::{PASSWORD, TestApp, json::collect_field};

async fn search_names(admin: &Account, search: Value) -> Value {
    collect_field(
        &admin
            .post("/user-searches", search)
            .await
            .expect_status(200)["items"],
        "name",
    )
}

#[tokio::test]
async fn search_matches_a_name_email_or_phone_as_typed() {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;
    let account = json!({
        "role": "patient",
        "name": "Hina Noor Baig",
        "email": "hina@example.com",
        "phone": "03217654321",
        "password": PASSWORD,
    });
    app.anonymous
        .post("/auth/signup", account)
        .await
        .expect_status(201);

    for query in [
        "baig",
        "noor b",
        " HINA  noor ",
        "Hina@Example",
        "+92 321 7654321",
        "۰۳۲۱۷۶۵۴۳۲۱",
    ] {
        assert_eq!(
            search_names(&admin, json!({ "query": query })).await,
            json!(["Hina Noor Baig"]),
            "{query}"
        );
    }
}

#[tokio::test]
async fn search_ignores_a_doctors_title() {
    let app = TestApp::start().await;
    app.create_doctor().await;

    let names = search_names(
        &app.create_admin().await,
        json!({ "query": "Dr. Test Doc" }),
    )
    .await;

    assert_eq!(names, json!(["Test Doctor"]));
}

#[tokio::test]
async fn search_keeps_a_title_in_an_email() {
    let app = TestApp::start().await;
    let account = json!({
        "role": "doctor",
        "name": "Sana Mirza",
        "email": "dr.mirza@example.com",
        "phone": "03217654321",
        "password": PASSWORD,
    });
    app.anonymous
        .post("/auth/signup", account)
        .await
        .expect_status(201);

    let search = json!({ "query": "dr.mirza@example.com" });
    let names = search_names(&app.create_admin().await, search).await;

    assert_eq!(names, json!(["Sana Mirza"]));
}

#[tokio::test]
async fn search_treats_a_wildcard_as_text() {
    let app = TestApp::start().await;

    assert_eq!(
        search_names(&app.create_admin().await, json!({ "query": "%" })).await,
        json!([])
    );
}

#[tokio::test]
async fn search_filters_by_role() {
    let app = TestApp::start().await;
    app.create_doctor().await;

    let names = search_names(&app.create_admin().await, json!({ "role": "doctor" })).await;

    assert_eq!(names, json!(["Test Doctor"]));
}

#[tokio::test]
async fn detail_shows_a_professionals_licence() {
    let app = TestApp::start().await;
    let path = format!("/users/{}", app.create_pharmacist().await.id);

    let user = app.create_admin().await.get(&path).await.expect_status(200);

    assert_eq!(user["licenceNo"], "DSL-4471");
}
