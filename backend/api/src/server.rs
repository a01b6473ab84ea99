use std::net::SocketAddr;

use axum::{Router, serve::ListenerExt};
use tokio::net::TcpListener;

use crate::{
    AppState,
    http::{apply_middleware, complete_openapi},
    jobs::{run_outbox_worker, start_scheduler},
    modules::merge_modules,
};

pub fn build_router(state: &AppState) -> Router {
    apply_middleware(merge_modules().router.into(), state)
}

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    complete_openapi(merge_modules().router.into_openapi())
}

/// Starts the outbox worker and the scheduled tasks. They stop on `state.shutdown`.
pub async fn start_background_work(state: &AppState) -> anyhow::Result<()> {
    let modules = merge_modules();
    state
        .tasks
        .spawn(run_outbox_worker(state.clone(), modules.job_handlers));
    let mut scheduler = start_scheduler(state, modules.scheduled_tasks).await?;
    let shutdown = state.shutdown.clone();
    state.tasks.spawn(async move {
        shutdown.cancelled().await;
        scheduler.shutdown().await
    });
    Ok(())
}

/// Serves until `state.shutdown` is cancelled, then waits for running requests and jobs.
pub async fn serve_requests(
    state: AppState,
    router: Router,
    listener: TcpListener,
) -> anyhow::Result<()> {
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::warn!("cannot set TCP_NODELAY: {error}");
        }
    });
    axum::serve(
        listener,
        router.into_make_service_with_connect_info::<SocketAddr>(),
    )
    .with_graceful_shutdown(state.shutdown.clone().cancelled_owned())
    .await?;
    state.tasks.close();
    state.tasks.wait().await;
    Ok(())
}
