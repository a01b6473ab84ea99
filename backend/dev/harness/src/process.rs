use std::{
    fs::File,
    net::TcpListener,
    ops::Range,
    path::{Path, PathBuf},
    process::{Child, Command, ExitStatus},
    sync::{LazyLock, Mutex},
    time::{Duration, Instant},
};

use anyhow::{Context, Result, ensure};
use tokio::net::TcpStream;

const WAIT_TIMEOUT: Duration = Duration::from_secs(180);
const POLL_INTERVAL: Duration = Duration::from_millis(50);
const FIRST_EPHEMERAL_PORT: u16 = 32_768;

/// Returns each port once, from below the kernel's ephemeral range. An ephemeral port could be
/// assigned to another socket before the child process binds it.
pub fn find_free_port() -> Result<u16> {
    static UNUSED_PORTS: LazyLock<Mutex<Range<u16>>> =
        LazyLock::new(|| Mutex::new(rand::random_range(10_000..30_000)..FIRST_EPHEMERAL_PORT));
    UNUSED_PORTS
        .lock()
        .expect("the port search does not panic")
        .find(|&port| TcpListener::bind(("127.0.0.1", port)).is_ok())
        .context("no free port below the ephemeral range")
}

pub async fn wait_until(
    description: &str,
    mut is_done: impl AsyncFnMut() -> Result<bool>,
) -> Result<()> {
    let started_at = Instant::now();
    while !is_done().await? {
        ensure!(
            started_at.elapsed() < WAIT_TIMEOUT,
            "timed out waiting until {description}"
        );
        tokio::time::sleep(POLL_INTERVAL).await;
    }
    Ok(())
}

/// A child process that listens on a loopback port. Dropping it kills the process.
pub struct ServerProcess {
    command: Command,
    child: Child,
    pub port: u16,
    log_path: PathBuf,
}

impl ServerProcess {
    pub async fn start(mut command: Command, port: u16, log_directory: &Path) -> Result<Self> {
        let log_path = log_directory.join(format!("{port}.log"));
        let log = File::options().create(true).append(true).open(&log_path)?;
        command.stdout(log.try_clone()?).stderr(log);
        let child = command
            .spawn()
            .with_context(|| format!("cannot run {}", command.get_program().display()))?;
        let mut process = Self {
            command,
            child,
            port,
            log_path,
        };
        process.wait_until_listening().await?;
        Ok(process)
    }

    pub fn id(&self) -> u32 {
        self.child.id()
    }

    pub fn read_log(&self) -> Result<String> {
        Ok(std::fs::read_to_string(&self.log_path)?)
    }

    /// `signal_name` is as for `kill -s`, such as `STOP`.
    pub fn send_signal(&self, signal_name: &str) -> Result<()> {
        let status = Command::new("kill")
            .args(["-s", signal_name, &self.id().to_string()])
            .status()?;
        ensure!(
            status.success(),
            "cannot send {signal_name} to process {}",
            self.id()
        );
        Ok(())
    }

    pub async fn stop(&mut self, signal_name: &str) -> Result<ExitStatus> {
        self.send_signal(signal_name)?;
        wait_until("the process exits", async || {
            Ok(self.child.try_wait()?.is_some())
        })
        .await?;
        Ok(self.child.wait()?)
    }

    pub async fn restart(&mut self) -> Result<()> {
        self.child = self.command.spawn()?;
        self.wait_until_listening().await
    }

    async fn wait_until_listening(&mut self) -> Result<()> {
        wait_until("the process listens", async || {
            ensure!(
                self.child.try_wait()?.is_none(),
                "the process exited: {}",
                self.read_log()?
            );
            Ok(TcpStream::connect(("127.0.0.1", self.port)).await.is_ok())
        })
        .await
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        if std::thread::panicking() {
            eprintln!("{}", self.read_log().unwrap_or_default());
        }
        self.child.kill().and_then(|()| self.child.wait()).ok();
    }
}
