use std::cmp::Reverse;

use uuid::Uuid;

use super::models::{
    CheckedItem, DrugCourse, PrescriptionItemRequest, SafetyAlert, SafetyAlertKind, SafetyCheck,
};
use crate::{
    ApiError, ApiResult,
    access::PatientAccess,
    database::{Context, Transaction},
    modules::{
        drugs::{Allergen, Interaction, InteractionSeverity, NameIndex, ResolvedDrug, RuleSet},
        medications::list_current_medications,
        patients::lock_patient,
        prescriptions::{SafetyOverride, get_allergy_overview},
    },
};

struct ResolvedCourse {
    course: DrugCourse,
    drug: ResolvedDrug,
    is_current_medication: bool,
}

struct ResolvedAllergy {
    substance: String,
    allergen: Option<Allergen>,
}

/// Checks `items` against each other, the patient's allergies, and the current medications that
/// are not of the prescription `edited_id`.
pub async fn check_safety(
    context: &mut Context,
    access: &PatientAccess,
    edited_id: Option<Uuid>,
    items: Vec<DrugCourse>,
) -> ApiResult<SafetyCheck> {
    let names = NameIndex::load(context).await?;
    let rules = RuleSet::load(context).await?;
    let substances = get_allergy_overview(context, access).await?.substances;
    let mut medications = list_current_medications(context, access).await?;
    medications.retain(|medication| edited_id.is_none() || medication.prescription_id != edited_id);
    for medication in &mut medications {
        // Issuing ends a renewed item on the day before its renewal, so the two are no duplicate.
        if let Some(renewal) = items
            .iter()
            .find(|item| item.renewed_item_id == Some(medication.id))
        {
            let details = &mut medication.details;
            details.stop_date = details.stop_date.or(renewal.start_date.pred_opt());
        }
    }

    let allergies: Vec<_> = substances
        .into_iter()
        .map(|substance| ResolvedAllergy {
            allergen: Allergen::resolve(&names, &substance),
            substance,
        })
        .collect();
    let resolve_course = |course: DrugCourse, is_current_medication| ResolvedCourse {
        drug: names.resolve_drug(&course.drug),
        course,
        is_current_medication,
    };
    let mut others: Vec<_> = medications
        .iter()
        .map(|medication| resolve_course((&medication.details).into(), true))
        .collect();

    let disclose_name = |name: &String| access.author_filter().is_none().then(|| name.clone());
    let unchecked_allergies = allergies.iter().filter(|allergy| {
        allergy
            .allergen
            .as_ref()
            .is_none_or(|allergen| allergen.has_unknown_part(&names))
    });
    let unchecked_medications = others.iter().filter(|other| !other.drug.is_known);
    let mut check = SafetyCheck {
        items: Vec::new(),
        unchecked_allergies: unchecked_allergies
            .map(|allergy| disclose_name(&allergy.substance))
            .collect(),
        unchecked_medications: unchecked_medications
            .map(|other| disclose_name(&other.drug.name))
            .collect(),
    };
    for course in items {
        let item = resolve_course(course, false);
        check
            .items
            .push(check_item(&names, &rules, &item, &allergies, &others));
        others.push(item);
    }
    Ok(check)
}

/// Refuses items that have a major alert unless `reason` is given.
pub async fn require_override_reason(
    transaction: &mut Transaction<'_>,
    access: &PatientAccess,
    prescription_id: Uuid,
    items: &[PrescriptionItemRequest],
    reason: &str,
) -> ApiResult<Option<SafetyOverride>> {
    // Two concurrent prescriptions would otherwise not be checked against each other.
    lock_patient(transaction, access.patient_id()).await?;
    let courses = items.iter().map(|item| (&item.details).into()).collect();
    let check = check_safety(transaction, access, Some(prescription_id), courses).await?;
    let mut conflicts = Vec::new();
    for item in check.items {
        for alert in item.alerts {
            let conflict = [item.drug.clone(), alert.substance];
            if alert.severity == InteractionSeverity::Major && !conflicts.contains(&conflict) {
                conflicts.push(conflict);
            }
        }
    }
    if conflicts.is_empty() {
        return Ok(None);
    }
    if reason.is_empty() {
        let detail = format!(
            "overrideReason is empty and items has {} major alerts",
            conflicts.len()
        );
        return Err(ApiError::invalid_field(
            "overrideReason",
            "override_reason_required",
            detail,
        ));
    }
    Ok(Some(SafetyOverride {
        reason: reason.to_owned(),
        conflicts,
    }))
}

fn check_item(
    names: &NameIndex,
    rules: &RuleSet,
    item: &ResolvedCourse,
    allergies: &[ResolvedAllergy],
    others: &[ResolvedCourse],
) -> CheckedItem {
    let allergy_alerts = allergies
        .iter()
        .filter_map(|allergy| find_allergy_alert(&item.drug, allergy));
    let pair_alerts = others
        .iter()
        .flat_map(|other| list_pair_alerts(rules, item, other));
    let internal_alerts = rules
        .find_internal_interactions(names, &item.drug)
        .into_iter()
        .map(|interaction| build_interaction_alert(interaction, item));
    let mut alerts = Vec::new();
    for alert in allergy_alerts.chain(pair_alerts).chain(internal_alerts) {
        // Each step of a tapering course would raise the same alert.
        if !alerts.contains(&alert) {
            alerts.push(alert);
        }
    }
    alerts.sort_by_key(|alert| Reverse(alert.severity));
    CheckedItem {
        drug: item.drug.name.clone(),
        is_known: item.drug.is_known,
        alerts,
    }
}

fn find_allergy_alert(drug: &ResolvedDrug, allergy: &ResolvedAllergy) -> Option<SafetyAlert> {
    Some(SafetyAlert {
        kind: SafetyAlertKind::Allergy,
        severity: allergy.allergen.as_ref()?.find_conflict_severity(drug)?,
        substance: allergy.substance.clone(),
        is_current_medication: false,
        note: None,
    })
}

/// An interaction is reported whatever the dates, because many last for weeks after a course ends.
/// A duplicate needs overlapping dates, so the steps of a tapering course raise none.
fn list_pair_alerts(
    rules: &RuleSet,
    item: &ResolvedCourse,
    other: &ResolvedCourse,
) -> Vec<SafetyAlert> {
    let interactions = rules.find_interactions(&item.drug, &other.drug);
    let interaction_alerts = interactions
        .into_iter()
        .map(|interaction| build_interaction_alert(interaction, other));
    let duplicate_alert = item
        .drug
        .find_shared_ingredient(&other.drug)
        .filter(|_| item.course.overlaps(&other.course))
        .map(|ingredient| SafetyAlert {
            kind: SafetyAlertKind::Duplicate,
            severity: InteractionSeverity::Moderate,
            substance: ingredient.clone(),
            is_current_medication: other.is_current_medication,
            note: None,
        });
    interaction_alerts.chain(duplicate_alert).collect()
}

fn build_interaction_alert(interaction: Interaction, other: &ResolvedCourse) -> SafetyAlert {
    SafetyAlert {
        kind: SafetyAlertKind::Interaction,
        severity: interaction.severity,
        substance: interaction.ingredient_b,
        is_current_medication: other.is_current_medication,
        note: Some(interaction.note),
    }
}
