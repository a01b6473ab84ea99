use super::models::{GrowthEntry, GrowthEntryDetails, Milestone, MilestoneDetails};
use crate::{RecordType, access::RecordTable};

pub static GROWTH_ENTRIES: RecordTable<GrowthEntryDetails, GrowthEntry> = RecordTable {
    name: "growth_entries",
    record_type: RecordType::GrowthEntry,
    build_record: |ids, details| GrowthEntry { ids, details },
};

pub static MILESTONES: RecordTable<MilestoneDetails, Milestone> = RecordTable {
    name: "milestones",
    record_type: RecordType::Milestone,
    build_record: |ids, details| Milestone { ids, details },
};
