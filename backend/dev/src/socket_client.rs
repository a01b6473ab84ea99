//! A WebSocket client for the seed and the integration tests. It panics on a transport error.

use std::{mem, time::Duration};

use futures_util::{SinkExt, StreamExt};
use serde::Deserialize;
use serde_json::{Value, json};
use tokio::{net::TcpStream, time::timeout};
use tokio_tungstenite::{
    MaybeTlsStream, WebSocketStream, connect_async_with_config, tungstenite::Message,
};
use uuid::Uuid;

use crate::client::ApiClient;

const READ_TIMEOUT: Duration = Duration::from_secs(30);

#[derive(Debug, Deserialize)]
pub struct Frame {
    pub event: String,
    pub data: Value,
}

pub struct SocketClient {
    stream: WebSocketStream<MaybeTlsStream<TcpStream>>,
    /// Frames that arrived while the client waited for another.
    buffered_frames: Vec<Frame>,
    request_count: u32,
}

impl SocketClient {
    /// Opens a socket and authenticates it with the client's token.
    pub async fn connect(client: &ApiClient) -> Self {
        let mut socket = Self::connect_unauthenticated(client).await;
        let credentials = json!({ "token": client.token });
        socket.send_frame("session:authenticate", credentials).await;
        socket.wait_for_event("session:ready").await;
        socket
    }

    pub async fn connect_unauthenticated(client: &ApiClient) -> Self {
        let url = format!("ws://{}/socket", client.base_url.authority());
        let disable_nagle = true;
        let (stream, _) = connect_async_with_config(url, None, disable_nagle)
            .await
            .expect("the server accepts the socket");
        Self {
            stream,
            buffered_frames: Vec::new(),
            request_count: 0,
        }
    }

    pub async fn send_text(&mut self, text: &str) {
        let result = self.stream.send(Message::text(text)).await;
        result.expect("the socket is open");
    }

    pub async fn send_frame(&mut self, event: &str, data: Value) {
        let frame = json!({ "event": event, "data": data });
        self.send_text(&frame.to_string()).await;
    }

    /// Returns the payload of `request:succeeded`, or the problem of `request:failed`.
    pub async fn send_request(&mut self, event: &str, data: Value) -> Result<Value, Value> {
        self.request_count += 1;
        let request_id = self.request_count;
        let frame = json!({ "event": event, "data": data, "requestId": request_id });
        self.send_text(&frame.to_string()).await;
        let mut reply = self
            .wait_for_frame(|frame| frame.data["requestId"] == request_id)
            .await;
        match reply.event.as_str() {
            "request:succeeded" => Ok(reply.data),
            _ => Err(reply.data["problem"].take()),
        }
    }

    /// Sends a chat message with a new client id. Returns the stored message, or the problem.
    pub async fn send_message(&mut self, thread_id: Uuid, text: &str) -> Result<Value, Value> {
        let request = json!({ "threadId": thread_id, "clientId": Uuid::now_v7(), "text": text });
        Ok(self.send_request("message:send", request).await?["message"].take())
    }

    /// Returns the payload of the next frame of `event`.
    pub async fn wait_for_event(&mut self, event: &str) -> Value {
        self.wait_for_frame(|frame| frame.event == event).await.data
    }

    /// Returns every frame published so far: the server writes those before it reads a request.
    pub async fn drain_frames(&mut self) -> Vec<Frame> {
        let reply = self.send_request("session:heartbeat", Value::Null).await;
        reply.expect("the session is valid");
        mem::take(&mut self.buffered_frames)
    }

    /// Returns the close code.
    pub async fn wait_for_close(&mut self) -> u16 {
        loop {
            if let Message::Close(Some(frame)) = self.read_message().await {
                return frame.code.into();
            }
        }
    }

    async fn wait_for_frame(&mut self, predicate: impl Fn(&Frame) -> bool) -> Frame {
        loop {
            if let Some(index) = self.buffered_frames.iter().position(&predicate) {
                return self.buffered_frames.remove(index);
            }
            if let Message::Text(text) = self.read_message().await {
                let frame = serde_json::from_str(&text).expect("the frame is valid JSON");
                self.buffered_frames.push(frame);
            }
        }
    }

    async fn read_message(&mut self) -> Message {
        match timeout(READ_TIMEOUT, self.stream.next()).await {
            Ok(Some(Ok(message))) => message,
            result => panic!("read returned {result:?} after {:?}", self.buffered_frames),
        }
    }
}
