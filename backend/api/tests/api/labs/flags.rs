use nabz_api::modules::labs::{
    LabFlag::{High, Low, Normal},
    LabValue,
};
use serde_json::json;

#[test]
fn value_is_flagged_against_its_inclusive_range() {
    let cases = [
        ("3.9", Some(Low)),
        ("4", Some(Normal)),
        ("5.60", Some(Normal)),
        ("5.7", Some(High)),
        ("۷", Some(High)),
        ("< 4", Some(Low)),
        (">14", Some(High)),
        (">5", None),
        ("Negative", None),
        ("NaN", None),
    ];
    for (text, expected_flag) in cases {
        let value = json!({ "name": "HbA1c", "value": text, "range": { "low": 4, "high": 5.6 } });
        let value: LabValue = serde_json::from_value(value).unwrap();
        assert_eq!(value.calculate_flag(), expected_flag, "{text}");
    }
}
