use sqlx::AssertSqlSafe;
use uuid::Uuid;

use crate::support::TestApp;

/// Every `table.column` that holds `text` in any letter case, encrypted or not. It reads the
/// schema, so it covers tables that are added later.
pub async fn find_columns_with_text(app: &TestApp, text: &str) -> Vec<String> {
    let columns: Vec<(String, String)> = sqlx::query_as(
        "SELECT CAST(table_name AS CHAR), CAST(column_name AS CHAR) FROM information_schema.columns
         WHERE table_schema = DATABASE()
            AND (character_set_name IS NOT NULL OR column_name LIKE '%ciphertext')
         ORDER BY 1, 2",
    )
    .fetch_all(&app.state.pool)
    .await
    .unwrap();

    let mut matches = Vec::new();
    for (table, column) in columns {
        let content = read_column(app, &table, &column).await.concat();
        if String::from_utf8_lossy(&content)
            .to_lowercase()
            .contains(&text.to_lowercase())
        {
            matches.push(format!("{table}.{column}"));
        }
    }
    matches
}

async fn read_column(app: &TestApp, table: &str, column: &str) -> Vec<Vec<u8>> {
    let source = format!("FROM `{table}` WHERE `{column}` IS NOT NULL");
    if !column.ends_with("ciphertext") {
        let query = AssertSqlSafe(format!("SELECT CAST(`{column}` AS BINARY) {source}"));
        return sqlx::query_scalar(query)
            .fetch_all(&app.state.pool)
            .await
            .unwrap();
    }
    let query = AssertSqlSafe(format!("SELECT id, `{column}` {source}"));
    let rows: Vec<(Uuid, Vec<u8>)> = sqlx::query_as(query)
        .fetch_all(&app.state.pool)
        .await
        .unwrap();
    let keyring = &app.state.config.keyring;
    rows.iter()
        .map(|(id, ciphertext)| keyring.decrypt_bytes(table, *id, ciphertext).unwrap())
        .collect()
}
