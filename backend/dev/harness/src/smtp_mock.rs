//! An SMTP server that keeps every message, and refuses only [`UNKNOWN_MAILBOX`].

use std::sync::{Arc, Mutex};

use anyhow::Result;
use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::{TcpListener, TcpStream},
};

pub const UNKNOWN_MAILBOX: &str = "unknown@example.com";

#[derive(Clone)]
pub struct SmtpMock {
    pub url: String,
    messages: Arc<Mutex<Vec<String>>>,
}

impl SmtpMock {
    pub async fn start() -> Result<Self> {
        let listener = TcpListener::bind("127.0.0.1:0").await?;
        let mock = Self {
            url: format!("smtp://{}", listener.local_addr()?),
            messages: Arc::default(),
        };
        let server = mock.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(server.clone().serve_connection(stream));
            }
        });
        Ok(mock)
    }

    /// Each message with its headers.
    pub fn list_messages(&self) -> Vec<String> {
        self.messages.lock().unwrap().clone()
    }

    async fn serve_connection(self, stream: TcpStream) -> Result<()> {
        let (reader, mut writer) = stream.into_split();
        let mut lines = BufReader::new(reader).lines();
        writer.write_all(b"220 ready\r\n").await?;
        while let Some(command) = lines.next_line().await? {
            if command.contains(UNKNOWN_MAILBOX) {
                writer.write_all(b"550 5.1.1 no such user\r\n").await?;
                continue;
            }
            if command == "DATA" {
                writer.write_all(b"354 continue\r\n").await?;
                let mut message_lines = Vec::new();
                while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                    message_lines.push(line);
                }
                self.messages.lock().unwrap().push(message_lines.join("\n"));
            }
            writer.write_all(b"250 ok\r\n").await?;
        }
        Ok(())
    }
}
