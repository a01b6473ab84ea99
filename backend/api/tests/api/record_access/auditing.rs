use nabz_dev::accounts::Account;

use super::{
    fixture::{FullRecord, start_app_with_record},
    route_table::list_record_routes,
};
use crate::support::TestApp;

async fn count_audit_entries(
    app: &TestApp,
    record: &FullRecord,
    actor: &Account,
    is_denied: bool,
) -> i64 {
    let query = "SELECT COUNT(*) FROM audit_entries
                 WHERE patient_id = ? AND actor_id = ? AND is_denied = ?";
    sqlx::query_scalar(query)
        .bind(record.patient.patient_id)
        .bind(actor.id)
        .bind(is_denied)
        .fetch_one(&app.state.pool)
        .await
        .unwrap()
}

async fn assert_every_read_is_audited(
    app: &TestApp,
    record: &FullRecord,
    doctor: &Account,
    expected_status: u16,
) {
    let is_denied = expected_status == 403;
    // Only patient accounts pass the access log's role check.
    let reads = list_record_routes()
        .filter(|route| route.method == "GET" && !route.path.ends_with("access-log"));
    for route in reads {
        let count_before = count_audit_entries(app, record, doctor, is_denied).await;
        route
            .send_as(doctor, record)
            .await
            .expect_status(expected_status);
        let count_after = count_audit_entries(app, record, doctor, is_denied).await;
        assert_eq!(count_after - count_before, 1, "{route:?}");
    }
}

#[tokio::test]
async fn every_read_by_the_treating_doctor_is_audited() {
    let (app, record) = start_app_with_record().await;

    assert_every_read_is_audited(&app, &record, &record.doctor, 200).await;
}

#[tokio::test]
async fn every_denied_read_by_a_doctor_is_audited() {
    let (app, record) = start_app_with_record().await;

    assert_every_read_is_audited(&app, &record, &app.create_doctor().await, 403).await;
}

#[tokio::test]
async fn read_of_an_order_by_its_pharmacist_is_audited() {
    let (app, record) = start_app_with_record().await;
    let pharmacist = app.create_pharmacist().await;
    let order_id = record
        .create_order(&pharmacist, "House 12, Model Town")
        .await;

    pharmacist
        .get(&format!("/orders/{order_id}"))
        .await
        .expect_status(200);

    assert_eq!(
        count_audit_entries(&app, &record, &pharmacist, false).await,
        1
    );
}

#[tokio::test]
async fn refused_change_of_another_authors_record_is_audited_only_as_denied() {
    let (app, record) = start_app_with_record().await;
    let doctor = app.create_doctor().await;
    app.insert_appointment(&record.patient, &doctor, "confirmed")
        .await;
    let changes = list_record_routes().filter(|route| match route.method {
        "PATCH" => true,
        "PUT" => route.path.ends_with("/note"),
        // Only patient accounts pass the role check of a patient's deletion.
        "DELETE" => route.path != "/patients/{patient}",
        _ => false,
    });

    for (expected_count, route) in (1..).zip(changes) {
        route.send_as(&doctor, &record).await.expect_status(403);

        let denied_count = count_audit_entries(&app, &record, &doctor, true).await;
        let allowed_count = count_audit_entries(&app, &record, &doctor, false).await;
        assert_eq!(
            (denied_count, allowed_count),
            (expected_count, 0),
            "{route:?}"
        );
    }
}
