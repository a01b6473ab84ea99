//! Downsampling by minimum and maximum. An average would hide a single dangerous reading.

use chrono::{DateTime, TimeDelta, Utc};
use uuid::Uuid;

use super::models::{Vital, VitalDetails};

const BUCKET_COUNT: i64 = 30;
/// A bucket of blood pressures has up to four extremes.
pub const MAX_TREND_POINTS: usize = BUCKET_COUNT as usize * 4;

/// The ids of the readings with the lowest and highest value, and the same for diastolic.
pub fn find_extreme_ids(vitals: &[Vital]) -> Vec<Uuid> {
    let mut ids = find_min_and_max(vitals, |details| Some(details.normalize_value()));
    ids.extend(find_min_and_max(vitals, |details| details.diastolic));
    ids
}

/// `vitals` are in time order, within `duration` after `from`.
pub fn downsample_vitals(vitals: &[Vital], from: DateTime<Utc>, duration: TimeDelta) -> Vec<Vital> {
    let get_bucket_index = |vital: &Vital| {
        let offset = vital.details.taken_at - from;
        (offset.num_seconds() * BUCKET_COUNT / duration.num_seconds()).min(BUCKET_COUNT - 1)
    };
    vitals
        .chunk_by(|first, second| get_bucket_index(first) == get_bucket_index(second))
        .flat_map(|bucket| {
            let extreme_ids = find_extreme_ids(bucket);
            bucket
                .iter()
                .filter(move |vital| extreme_ids.contains(&vital.id))
        })
        .cloned()
        .collect()
}

fn find_min_and_max(vitals: &[Vital], get_value: fn(&VitalDetails) -> Option<f64>) -> Vec<Uuid> {
    let values = vitals
        .iter()
        .filter_map(|vital| Some((get_value(&vital.details)?, vital.id)));
    let min = values
        .clone()
        .min_by(|first, second| first.0.total_cmp(&second.0));
    let max = values.max_by(|first, second| first.0.total_cmp(&second.0));
    [min, max].into_iter().flatten().map(|(_, id)| id).collect()
}
