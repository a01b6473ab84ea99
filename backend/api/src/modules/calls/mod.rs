//! Video visits. The server keeps no call state: it authorizes each signal and relays it through
//! the event bus, so the two participants may be connected to different instances.

mod authorization;
mod models;
mod routes;
mod signalling;
mod turn;

pub use signalling::handle_call_frame;

pub fn create_module() -> crate::Module {
    crate::Module::new(routes::create_router())
}
