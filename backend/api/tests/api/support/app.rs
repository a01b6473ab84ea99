use std::path::PathBuf;

use chrono::{DateTime, NaiveDateTime, TimeDelta, Utc};
use nabz_api::{
    AppState,
    config::TurnConfig,
    identity::{Role, UserStatus},
    jobs::run_due_jobs,
    modules::merge_modules,
    server::serve_requests,
    time::to_instant,
};
use nabz_dev::{
    DevServer, DevServerOptions,
    accounts::{Account, AccountDetails, create_account},
    client::{ApiClient, ApiResponse},
    fakes::Fakes,
};
use serde_json::json;
use sqlx::AssertSqlSafe;
use tokio::net::TcpListener;
use uuid::Uuid;

use super::database::TestDatabase;

pub const PASSWORD: &str = "correct horse battery";
/// A Monday.
const START_TIME: &str = "2027-03-01 09:00:00";

/// Its clock is frozen at [`START_TIME`], and no job runs unless the test runs it.
pub struct TestApp {
    pub state: AppState,
    pub fakes: Fakes,
    pub anonymous: ApiClient,
    pub file_directory: PathBuf,
    _database: TestDatabase,
}

impl TestApp {
    pub async fn start() -> Self {
        // Only the first test of a process installs the subscriber.
        tracing_subscriber::fmt()
            .with_test_writer()
            .with_max_level(tracing::Level::WARN)
            .try_init()
            .ok();
        let database = TestDatabase::lease().await;
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let file_directory =
            PathBuf::from(env!("CARGO_TARGET_TMPDIR")).join(Uuid::now_v7().to_string());
        let DevServer {
            state,
            fakes,
            router,
        } = DevServer::new(DevServerOptions {
            pool: database.pool.clone(),
            public_url: format!("http://{}", listener.local_addr().unwrap())
                .parse()
                .unwrap(),
            file_directory: file_directory.clone(),
            accounts_per_ip: 3,
            turn: Some(TurnConfig {
                urls: vec!["turn:127.0.0.1:3478".to_owned()],
                secret: "test-turn-secret".to_owned(),
            }),
        })
        .await
        .unwrap();
        tokio::spawn(serve_requests(state.clone(), router, listener));

        fakes.clock.freeze_at(parse_pakistan_time(START_TIME));
        let anonymous = ApiClient::new(state.config.public_url.clone());
        Self {
            state,
            fakes,
            anonymous,
            file_directory,
            _database: database,
        }
    }

    pub async fn create_account(&self, role: Role, status: UserStatus) -> Account {
        let details = AccountDetails {
            role,
            status,
            email: format!("{}@example.com", Uuid::now_v7().simple()),
            password: PASSWORD.to_owned(),
            name: format!("Test {role:?}"),
        };
        create_account(&self.state, details).await.unwrap()
    }

    pub async fn create_admin(&self) -> Account {
        self.create_account(Role::Admin, UserStatus::Active).await
    }

    pub async fn sign_in(&self, email: &str, password: &str) -> ApiResponse {
        let credentials = json!({ "email": email, "password": password });
        self.anonymous.post("/auth/login", credentials).await
    }

    /// A session of `account` on a device named Pixel 8.
    pub async fn open_second_session(&self, account: &Account) -> ApiClient {
        let email = &account.details.email;
        let request = json!({ "email": email, "password": PASSWORD, "deviceName": "Pixel 8" });
        let response = self.anonymous.post("/auth/login", request).await;
        account.with_token(response.expect_status(200)["token"].as_str().unwrap())
    }

    /// `pakistan_time` is `YYYY-MM-DD HH:MM:SS`.
    pub fn set_time(&self, pakistan_time: &str) {
        self.fakes
            .clock
            .freeze_at(parse_pakistan_time(pakistan_time));
    }

    pub fn advance_time(&self, duration: TimeDelta) {
        self.fakes.clock.freeze_at(self.state.now() + duration);
    }

    pub async fn run_due_jobs(&self) {
        run_due_jobs(&self.state, &merge_modules().job_handlers)
            .await
            .unwrap();
    }

    pub async fn run_scheduled_task(&self, name: &str) {
        let task = merge_modules()
            .scheduled_tasks
            .into_iter()
            .find(|task| task.name == name);
        let task = task.unwrap_or_else(|| panic!("no scheduled task is named {name}"));
        (task.run)(self.state.clone()).await.unwrap();
    }

    pub fn count_stored_files(&self) -> usize {
        std::fs::read_dir(&self.file_directory).unwrap().count()
    }

    /// `source` is a table name with an optional `WHERE` clause.
    pub async fn count_rows(&self, source: &str) -> i64 {
        let query = AssertSqlSafe(format!("SELECT COUNT(*) FROM {source}"));
        sqlx::query_scalar(query)
            .fetch_one(&self.state.pool)
            .await
            .unwrap()
    }
}

impl Drop for TestApp {
    fn drop(&mut self) {
        std::fs::remove_dir_all(&self.file_directory).ok();
    }
}

/// `text` is `YYYY-MM-DD HH:MM:SS`.
pub fn parse_pakistan_time(text: &str) -> DateTime<Utc> {
    let local = NaiveDateTime::parse_from_str(text, "%Y-%m-%d %H:%M:%S").unwrap();
    to_instant(local.date(), local.time())
}
