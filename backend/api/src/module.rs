use futures_util::future::BoxFuture;
use utoipa_axum::router::OpenApiRouter;

use crate::{
    ApiResult, AppState,
    jobs::{Job, JobHandler, ScheduledTask},
};

/// What a feature adds to the server.
#[derive(Default)]
pub struct Module {
    pub router: OpenApiRouter<AppState>,
    pub job_handlers: Vec<JobHandler>,
    pub scheduled_tasks: Vec<ScheduledTask>,
}

impl Module {
    pub fn new(router: OpenApiRouter<AppState>) -> Self {
        Self {
            router,
            ..Self::default()
        }
    }

    pub fn with_job<J: Job>(mut self) -> Self {
        self.job_handlers.push(JobHandler::new::<J>());
        self
    }

    pub fn with_scheduled_task(
        mut self,
        name: &'static str,
        cron_expression: &'static str,
        run: fn(AppState) -> BoxFuture<'static, ApiResult<()>>,
    ) -> Self {
        self.scheduled_tasks.push(ScheduledTask {
            name,
            cron_expression,
            run,
        });
        self
    }

    pub fn merge(mut self, other: Self) -> Self {
        self.router = self.router.merge(other.router);
        self.job_handlers.extend(other.job_handlers);
        self.scheduled_tasks.extend(other.scheduled_tasks);
        self
    }
}
