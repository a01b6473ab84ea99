//! Runs random sequences of requests against a table of the allowed transitions.

use rand::{RngExt, SeedableRng, rngs::StdRng};
use serde_json::json;

use crate::support::{
    TestApp,
    json::collect_field,
    orders::{TestOrder, build_order_request},
};

const SEED_COUNT: u64 = 40;
const STEP_COUNT: u32 = 8;
/// Early statuses repeat, so that most sequences stay open for several steps.
const REQUESTED_STATUSES: [&str; 11] = [
    "received",
    "preparing",
    "preparing",
    "preparing",
    "ready",
    "ready",
    "out_for_delivery",
    "out_for_delivery",
    "completed",
    "rejected",
    "cancelled",
];

struct OrderModel {
    is_delivery: bool,
    history: Vec<&'static str>,
    version: u32,
    needs_acknowledgement: bool,
}

impl OrderModel {
    fn get_status(&self) -> &'static str {
        self.history[self.history.len() - 1]
    }

    fn list_successors(&self) -> &'static [&'static str] {
        match self.get_status() {
            "received" => &[
                "preparing",
                "ready",
                "out_for_delivery",
                "completed",
                "rejected",
                "cancelled",
            ],
            "preparing" => &["ready", "out_for_delivery", "completed", "rejected"],
            "ready" => &["out_for_delivery", "completed", "rejected"],
            "out_for_delivery" => &["completed", "rejected"],
            _ => &[],
        }
    }

    fn apply_edit(&mut self) {
        if !self.list_successors().is_empty() {
            self.version += 1;
            self.needs_acknowledgement = self.get_status() != "received";
        }
    }

    /// Returns the expected HTTP status.
    fn apply_request(&mut self, status: &'static str) -> u16 {
        let is_allowed = self.list_successors().contains(&status)
            && (status != "out_for_delivery" || self.is_delivery)
            && (status == "rejected" || !self.needs_acknowledgement);
        if is_allowed {
            self.history.push(status);
        }
        if status == self.get_status() {
            200
        } else {
            409
        }
    }
}

async fn create_order(app: &TestApp, is_delivery: bool) -> TestOrder {
    let prescribed = app.create_prescribed_patient().await;
    let pharmacist = app.create_pharmacist().await;
    let mut request = build_order_request(prescribed.get_prescription_id(), &pharmacist);
    request["type"] = json!(if is_delivery { "delivery" } else { "pickup" });
    let id = prescribed
        .patient
        .post("/orders", request)
        .await
        .expect_created_id();
    TestOrder {
        prescribed,
        pharmacist,
        path: format!("/orders/{id}"),
    }
}

#[tokio::test]
async fn random_requests_make_only_allowed_transitions_with_one_notification_each() {
    let app = TestApp::start().await;
    let mut transition_count = 0;
    for seed in 0..SEED_COUNT {
        let mut rng = StdRng::seed_from_u64(seed);
        let mut model = OrderModel {
            is_delivery: rng.random(),
            history: vec!["received"],
            version: 1,
            needs_acknowledgement: false,
        };
        let order = create_order(&app, model.is_delivery).await;

        for step in 1..=STEP_COUNT {
            if rng.random_bool(0.25) {
                order
                    .prescribed
                    .edit_item(json!({ "dose": format!("{step} mg") }))
                    .await;
                model.apply_edit();
            }
            if model.needs_acknowledgement && rng.random_bool(0.4) {
                order
                    .post_as_pharmacist("acknowledge", json!({ "version": model.version }))
                    .await
                    .expect_status(200);
                model.needs_acknowledgement = false;
            }
            let status = REQUESTED_STATUSES[rng.random_range(0..REQUESTED_STATUSES.len())];
            let response = order.request_status(status).await;
            assert_eq!(
                response.status,
                model.apply_request(status),
                "seed {seed}, step {step}"
            );
        }

        let history = collect_field(&order.get_detail().await["history"], "status");
        assert_eq!(history, json!(model.history), "seed {seed}");
        transition_count += model.history.len() as i64;
        let notifications =
            "notifications WHERE kind LIKE 'order%' AND kind <> 'order_prescription_changed'";
        assert_eq!(
            app.count_rows(notifications).await,
            transition_count,
            "seed {seed}"
        );
    }
}
