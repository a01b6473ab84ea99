use sqlx::{MySql, QueryBuilder};
use uuid::Uuid;

/// Appends `(?, ?, …)`, which SQLx's checked macros cannot bind on MySQL. `ids` is not empty.
pub fn push_id_list(sql: &mut QueryBuilder<MySql>, ids: &[Uuid]) {
    // Each length of the list is another prepared statement, so it is padded to a power of two.
    let padded_ids = ids.iter().cycle().take(ids.len().next_power_of_two());
    let mut values = sql.push("(").separated(", ");
    for id in padded_ids {
        values.push_bind(*id);
    }
    sql.push(")");
}
