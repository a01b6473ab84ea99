use nabz_api::modules::medications::MedicationDetails;
use serde_json::{Value, json};

use crate::support::medications::build_medication;

fn parse_details(overrides: Value) -> MedicationDetails {
    serde_json::from_value(build_medication(overrides)).unwrap()
}

#[test]
fn dose_gains_a_leading_zero_and_loses_trailing_zeros() {
    for (typed, expected) in [
        (".5 tablet", "0.5 tablet"),
        ("5.0 mg", "5 mg"),
        ("10.00mg", "10mg"),
        ("2.50 mg/.5 ml", "2.5 mg/0.5 ml"),
        ("0.250 mg", "0.25 mg"),
        ("۔۵ mg", "0.5 mg"),
        ("۲٫۵۰   ml", "2.5 ml"),
    ] {
        assert_eq!(parse_details(json!({ "dose": typed })).dose, expected);
    }
}

#[test]
fn strength_in_a_drug_name_is_normalized() {
    let details = parse_details(json!({ "drug": "Tab. Xanax .50 mg" }));

    assert_eq!(details.drug, "Tab. Xanax 0.5 mg");
}

#[test]
fn dose_is_unchanged_where_a_full_stop_may_not_be_a_decimal_point() {
    for typed in ["500 mg", "tab.5 mg", "50.000 IU", "1.2.0", "10 i.u."] {
        assert_eq!(parse_details(json!({ "dose": typed })).dose, typed);
    }
}

#[test]
fn quantity_covers_a_seven_day_course() {
    for (schedule, expected) in [
        (
            json!({ "type": "daily", "amounts": { "morning": 1, "night": 1 } }),
            14,
        ),
        (json!({ "type": "daily", "amounts": { "night": 0.5 } }), 4),
        (
            json!({ "type": "weekdays", "weekdays": [0, 3], "amounts": { "noon": 3 } }),
            6,
        ),
        (
            json!({ "type": "every_n_days", "intervalDays": 3, "amounts": { "morning": 1 } }),
            3,
        ),
        (
            json!({ "type": "every_n_hours", "intervalHours": 8, "amount": 5 }),
            105,
        ),
    ] {
        let details = parse_details(json!({ "schedule": schedule }));
        assert_eq!(details.calculate_quantity(), Some(expected), "{schedule}");
    }
}

#[test]
fn quantity_is_not_calculated_without_an_end_or_fixed_doses() {
    for overrides in [
        json!({ "stopDate": null }),
        json!({ "stopDate": "2200-01-01" }),
        json!({ "schedule": null }),
        json!({ "schedule": { "type": "as_needed", "amount": 1 } }),
    ] {
        assert_eq!(parse_details(overrides).calculate_quantity(), None);
    }
}
