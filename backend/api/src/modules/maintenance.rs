//! Deletes expired infrastructure rows.

use futures_util::FutureExt;

use crate::{
    ApiResult, AppState, Module,
    database::{Context, delete_expired_idempotency_keys},
    jobs::EVERY_HOUR,
    rate_limits::delete_expired_attempt_counters,
    sessions::delete_expired_sessions,
};

pub fn create_module() -> Module {
    Module::default().with_scheduled_task("delete_expired_rows", EVERY_HOUR, |state| {
        delete_expired_rows(state).boxed()
    })
}

async fn delete_expired_rows(state: AppState) -> ApiResult<()> {
    state.rate_limiters.remove_idle_keys();
    let mut context = Context::acquire(&state).await?;
    delete_expired_attempt_counters(&mut context).await?;
    delete_expired_idempotency_keys(&mut context).await?;
    delete_expired_sessions(&mut context).await
}
