//! A misspelled name in the shipped files would silently never match.

use nabz_api::modules::drugs::{Allergen, InteractionSeverity, NameIndex};
use serde_json::Value;

use super::search_entries;
use crate::support::TestApp;

fn is_ingredient(names: &NameIndex, term: &Value) -> bool {
    let term = term.as_str().unwrap();
    names.resolve_drug(term).ingredients == [term]
}

#[tokio::test]
async fn every_rule_term_is_an_ingredient_or_a_class() {
    let app = TestApp::start().await;
    let admin = app.create_admin().await;
    let names = NameIndex::without_brands();
    let page = admin
        .get("/drug-classes?limit=100")
        .await
        .expect_status(200);
    let classes = page["items"].as_array().unwrap();

    let rules = search_entries(&admin, "interaction-rules", "").await;

    assert!(!rules.is_empty());
    for side in rules
        .iter()
        .flat_map(|rule| [&rule["drugsA"], &rule["drugsB"]])
    {
        for term in side.as_array().unwrap() {
            let is_class = classes.iter().any(|class| class["name"] == *term);
            assert!(is_class || is_ingredient(&names, term), "{term}");
        }
    }
}

#[tokio::test]
async fn every_brand_has_only_listed_ingredients() {
    let app = TestApp::start().await;
    let names = NameIndex::without_brands();

    let brands = search_entries(&app.create_admin().await, "drug-brands", "").await;

    assert!(!brands.is_empty());
    for brand in brands {
        for ingredient in brand["ingredients"].as_array().unwrap() {
            assert!(is_ingredient(&names, ingredient), "{ingredient}");
        }
    }
}

#[test]
fn allergy_conflicts_with_the_members_of_its_group() {
    use InteractionSeverity::{Major, Moderate};
    let names = NameIndex::without_brands();
    let cases = [
        ("Penicillin", "amoxicillin", Some(Major)),
        ("پینسلین", "ampicillin", Some(Major)),
        ("penicillin", "cefixime", Some(Moderate)),
        ("ceftriaxone", "amoxicillin", Some(Moderate)),
        ("Cephalosporins", "cefradine", Some(Major)),
        ("Sulpha drugs", "co-trimoxazole", Some(Major)),
        ("erythromycin", "azithromycin", Some(Major)),
        ("quinolones", "levofloxacin", Some(Major)),
        ("tetracycline", "doxycycline", Some(Major)),
        ("aspirin", "diclofenac", Some(Major)),
        ("NSAIDs", "aspirin", Some(Major)),
        ("codeine", "tramadol", Some(Major)),
        ("ACE-inhibitors", "ramipril", Some(Major)),
        ("metformin", "metformin 500 mg", Some(Major)),
        ("penicillin", "azithromycin", None),
        ("sulfa", "ferrous sulfate", None),
    ];

    for (substance, drug, expected) in cases {
        let allergen = Allergen::resolve(&names, substance).unwrap();
        let severity = allergen.find_conflict_severity(&names.resolve_drug(drug));
        assert_eq!(severity, expected, "{substance} with {drug}");
    }
}
