//! Test databases. Creating the schema is slow, so a test leases one of a few databases through
//! a MySQL named lock, which also keeps other processes and checkouts out of it.

use std::hash::{DefaultHasher, Hash, Hasher};

use nabz_api::database::MIGRATOR;
use sqlx::{AssertSqlSafe, Connection, MySqlConnection, MySqlPool};
use url::Url;

const DEFAULT_SERVER_URL: &str = "mysql://root@127.0.0.1:3306";

pub struct TestDatabase {
    pub pool: MySqlPool,
    /// Closing this connection releases the lease.
    _lock_connection: MySqlConnection,
}

impl TestDatabase {
    pub async fn lease() -> Self {
        let server_url = std::env::var("DATABASE_URL").unwrap_or(DEFAULT_SERVER_URL.to_owned());
        let mut url = Url::parse(&server_url).expect("DATABASE_URL is a URL");
        url.set_path("");
        let mut lock_connection = MySqlConnection::connect(url.as_str())
            .await
            .expect("MySQL accepts the login in DATABASE_URL");

        let name = lock_free_database_name(&mut lock_connection).await;
        url.set_path(&name);
        let pool = nabz_dev::create_database(url.as_str()).await.unwrap();
        delete_all_rows(&mut lock_connection, &name).await;
        Self {
            pool,
            _lock_connection: lock_connection,
        }
    }
}

async fn lock_free_database_name(connection: &mut MySqlConnection) -> String {
    let mut hasher = DefaultHasher::new();
    MIGRATOR
        .iter()
        .for_each(|migration| migration.checksum.hash(&mut hasher));
    let schema_hash = hasher.finish();

    let mut index = 0;
    loop {
        let name = format!("nabz_test_{schema_hash:x}_{index}");
        let lock_result: Option<i64> = sqlx::query_scalar("SELECT GET_LOCK(?, 0)")
            .bind(&name)
            .fetch_one(&mut *connection)
            .await
            .unwrap();
        if lock_result == Some(1) {
            return name;
        }
        index += 1;
    }
}

async fn delete_all_rows(connection: &mut MySqlConnection, database_name: &str) {
    let table_names: Vec<String> = sqlx::query_scalar(
        "SELECT CAST(table_name AS CHAR) FROM information_schema.tables
         WHERE table_schema = ? AND table_name <> '_sqlx_migrations'",
    )
    .bind(database_name)
    .fetch_all(&mut *connection)
    .await
    .unwrap();

    let mut statements = String::from("SET foreign_key_checks = 0; BEGIN;");
    for table_name in table_names {
        statements += &format!("DELETE FROM `{database_name}`.`{table_name}`;");
    }
    statements += "COMMIT";
    sqlx::raw_sql(AssertSqlSafe(statements))
        .execute(connection)
        .await
        .unwrap();
}
