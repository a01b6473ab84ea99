//! Chat between a patient account and a doctor or pharmacy. Threads and history are read over
//! HTTP; messages and read receipts are written over the socket.

mod membership;
mod message_repository;
mod models;
mod routes;
mod service;
mod thread_repository;

pub use models::{MarkReadRequest, Message, ReadReceipt, SendMessageRequest};
pub use service::{delete_sent_messages, mark_messages_read, send_message};

pub fn create_module() -> crate::Module {
    crate::Module::new(routes::create_router())
}
