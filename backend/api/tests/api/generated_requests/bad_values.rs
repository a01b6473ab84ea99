use serde_json::{Value, json};

pub fn list_bad_strings() -> Vec<Value> {
    let mut strings = [
        "",
        " ",
        "\0",
        "' OR 1=1 --",
        "%_\\",
        "<b>&amp;</b>",
        "😀𝔘",
        "۷۲٫۵",
        "\u{202E}İß",
        "line\r\nbreak",
        "NaN",
        "1e999 mg",
        "99999999999999999999.0.0",
        "24:00",
        "23:59:60",
        "0000-01-01",
        "1900-01-01",
        "2027-02-30",
        "2200-12-31",
        "+262142-12-31",
        "-262143-01-01",
        "1900-01-01T00:00:00Z",
        "2016-12-31T23:59:60Z",
        "2200-12-31T23:59:59.999999999-23:59",
        "+262142-12-31T23:59:59Z",
        "00000000-0000-0000-0000-000000000000",
        "ffffffff-ffff-ffff-ffff-ffffffffffff",
    ]
    .map(Value::from)
    .to_vec();
    // Lengths at the usual limits, in characters that are long as UTF-8 or as escaped JSON.
    for length in [32, 100, 300, 500, 2_000, 4_001] {
        strings.push("😀".repeat(length).into());
        strings.push("\u{1}".repeat(length).into());
    }
    strings
}

pub fn list_bad_numbers() -> Vec<Value> {
    vec![
        json!(-1),
        json!(0),
        json!(0.5),
        json!(255),
        json!(65_535),
        json!(i32::MAX),
        json!(u32::MAX),
        json!(i64::MIN),
        json!(u64::MAX),
        json!(1e-300),
        json!(1e308),
    ]
}

pub fn list_wrong_types() -> Vec<Value> {
    vec![
        json!(null),
        json!(true),
        json!(7),
        json!("text"),
        json!([]),
        json!([null]),
        json!({}),
    ]
}
