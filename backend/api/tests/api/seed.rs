use nabz_dev::seed::seed_empty_database;
use sqlx::Executor;

use crate::support::TestApp;

#[tokio::test]
async fn database_of_an_interrupted_seed_is_refused() {
    let app = TestApp::start().await;
    let pool = &app.state.pool;
    pool.execute("CREATE TABLE IF NOT EXISTS unfinished_seed (id INT)")
        .await
        .unwrap();

    let result = seed_empty_database(pool.clone(), app.file_directory.clone(), 3).await;

    pool.execute("DROP TABLE unfinished_seed").await.unwrap();
    assert!(result.unwrap_err().to_string().contains("--reset"));
}
