mod checker;
mod editing;
mod shipped_data;

use nabz_dev::accounts::Account;
use serde_json::{Value, json};

async fn check_drugs(account: &Account, drugs: &[&str]) -> Value {
    account
        .post("/interaction-checks", json!({ "drugs": drugs }))
        .await
        .expect_status(200)
}

/// Follows `nextCursor` to the end of `/{collection}/search`.
async fn search_entries(admin: &Account, collection: &str, query: &str) -> Vec<Value> {
    let mut entries = Vec::new();
    let mut path = format!("/{collection}/search");
    loop {
        let page = admin
            .post(&path, json!({ "query": query }))
            .await
            .expect_status(200);
        entries.extend(page["items"].as_array().unwrap().clone());
        match page["nextCursor"].as_str() {
            Some(cursor) => path = format!("/{collection}/search?cursor={cursor}"),
            None => return entries,
        }
    }
}
