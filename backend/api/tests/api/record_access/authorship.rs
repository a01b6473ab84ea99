//! Whose entries a treating doctor and the patient's account may edit or delete.

use super::{
    fixture::{FullRecord, start_app_with_record},
    route_table::{RecordRoute, list_record_routes},
};

const COLLECTIONS: [&str; 6] = [
    "medications",
    "vitals",
    "allergies",
    "family-history",
    "growth-entries",
    "milestones",
];

fn find_route(method: &str, collection: &str) -> RecordRoute {
    list_record_routes()
        .find(|route| route.method == method && route.path.contains(collection))
        .unwrap()
}

/// Returns the new entry's path.
async fn create_doctor_entry(record: &FullRecord, collection: &str) -> String {
    let route = find_route("POST", collection);
    let response = route.send_as(&record.doctor, record).await;
    format!("{}/{}", route.path, response.expect_created_id())
}

#[tokio::test]
async fn treating_doctor_cannot_edit_or_delete_what_someone_else_entered() {
    let (app, record) = start_app_with_record().await;
    let doctor = app.create_doctor().await;
    app.insert_appointment(&record.patient, &doctor, "confirmed")
        .await;

    for route in list_record_routes().filter(|route| matches!(route.method, "PATCH" | "DELETE")) {
        let response = route.send_as(&doctor, &record).await;
        assert_eq!(response.status, 403, "{route:?}: {}", response.body);
    }
}

#[tokio::test]
async fn treating_doctor_edits_their_own_entries() {
    let (_app, record) = start_app_with_record().await;
    for collection in COLLECTIONS {
        let path = create_doctor_entry(&record, collection).await;

        let response = find_route("PATCH", collection)
            .send_to_path(&path, &record.doctor, &record)
            .await;

        response.expect_status(200);
    }
}

#[tokio::test]
async fn patient_deletes_entries_that_a_doctor_made() {
    let (_app, record) = start_app_with_record().await;
    for collection in COLLECTIONS {
        let path = create_doctor_entry(&record, collection).await;

        let response = record.patient.delete(&record.fill_ids(&path)).await;

        response.expect_status(204);
    }
}
