use futures_util::{FutureExt, future::BoxFuture};
use tokio_cron_scheduler::{Job as CronJob, JobScheduler};

use crate::{ApiResult, AppState};

pub const EVERY_MINUTE: &str = "0 * * * * *";
pub const EVERY_HOUR: &str = "0 0 * * * *";

#[derive(Clone, Copy)]
pub struct ScheduledTask {
    pub name: &'static str,
    pub cron_expression: &'static str,
    pub run: fn(AppState) -> BoxFuture<'static, ApiResult<()>>,
}

pub async fn start_scheduler(
    state: &AppState,
    tasks: Vec<ScheduledTask>,
) -> anyhow::Result<JobScheduler> {
    let scheduler = JobScheduler::new().await?;
    for task in tasks {
        let state = state.clone();
        let cron_job = CronJob::new_async(task.cron_expression, move |_, _| {
            state
                .tasks
                .track_future(run_task(state.clone(), task))
                .boxed()
        })?;
        scheduler.add(cron_job).await?;
    }
    scheduler.start().await?;
    Ok(scheduler)
}

async fn run_task(state: AppState, task: ScheduledTask) {
    if let Err(error) = (task.run)(state).await {
        tracing::error!(task = task.name, "scheduled task failed: {error:#}");
    }
}
