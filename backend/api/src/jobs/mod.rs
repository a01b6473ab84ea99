//! Background work: the outbox, and tasks that run on a schedule. Every instance runs both, so
//! each job and task must be safe to run twice and concurrently.

mod mail;
mod outbox;
mod scheduler;
mod worker;

pub use mail::{SendMail, enqueue_mail};
pub use outbox::{Job, JobHandler, enqueue_delayed_job, enqueue_job};
pub use scheduler::{EVERY_HOUR, EVERY_MINUTE, ScheduledTask, start_scheduler};
pub use worker::{run_due_jobs, run_outbox_worker};
