use nabz_dev::client::ApiClient;
use serde_json::Value;

/// The value of `field` in each element of the array `records`, as an array.
pub fn collect_field(records: &Value, field: &str) -> Value {
    let records = records.as_array().expect("records is an array");
    records.iter().map(|record| record[field].clone()).collect()
}

/// [`collect_field`] for the first page of the list at `path`.
pub async fn list_field(client: &ApiClient, path: &str, field: &str) -> Value {
    collect_field(&client.get(path).await.expect_status(200)["items"], field)
}

/// The object `base` with the fields of the object `overrides` replaced.
pub fn override_fields(mut base: Value, overrides: Value) -> Value {
    for (field, value) in overrides.as_object().expect("overrides is an object") {
        base[field] = value.clone();
    }
    base
}
