use super::models::{FamilyHistory, FamilyHistoryDetails};
use crate::{RecordType, access::RecordTable};

pub static FAMILY_HISTORY: RecordTable<FamilyHistoryDetails, FamilyHistory> = RecordTable {
    name: "family_history",
    record_type: RecordType::FamilyHistory,
    build_record: |ids, details| FamilyHistory { ids, details },
};
