use anyhow::{Context, Result, ensure};
use async_trait::async_trait;
use clap::Args;
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, header::ContentType},
};
use nabz_api::ports::{Mail, Mailer};
use url::Url;

/// The enhanced status code of RFC 3463.
const UNKNOWN_MAILBOX_CODE: &str = "5.1.1";

#[derive(Args)]
pub struct SmtpSettings {
    /// smtps://user:password@host, or smtp://user:password@host?tls=required for STARTTLS.
    #[arg(long, env, hide_env_values = true)]
    smtp_url: String,
    /// The sender, as in `Nabz <no-reply@example.com>`.
    #[arg(long, env)]
    mail_from: Mailbox,
}

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpMailer {
    pub fn new(settings: SmtpSettings) -> Result<Self> {
        let url = Url::parse(&settings.smtp_url).context("SMTP_URL is not a URL")?;
        let requires_tls = url.scheme() == "smtps" || url.query() == Some("tls=required");
        ensure!(
            requires_tls || url.host_str() == Some("127.0.0.1"),
            "SMTP_URL must use smtps or tls=required"
        );
        let builder = AsyncSmtpTransport::<Tokio1Executor>::from_url(url.as_str())
            .context("SMTP_URL is invalid")?;
        Ok(Self {
            transport: builder.build(),
            sender: settings.mail_from,
        })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send_mail(&self, mail: Mail) -> Result<()> {
        // Sign-up does not verify an address. No retry can deliver to an invalid or unknown one.
        let Ok(recipient) = mail.to.parse() else {
            tracing::warn!("mail dropped: the recipient is not a valid SMTP address");
            return Ok(());
        };
        let message = Message::builder()
            .message_id(None)
            .from(self.sender.clone())
            .to(Mailbox::new(None, recipient))
            .subject(mail.subject)
            .header(ContentType::TEXT_PLAIN)
            .body(mail.body)?;
        let Err(error) = self.transport.send(message).await else {
            return Ok(());
        };
        // The server's reply can quote the recipient, so only its status code is reported.
        match error.status() {
            Some(code)
                if error.is_permanent() && error.to_string().contains(UNKNOWN_MAILBOX_CODE) =>
            {
                tracing::warn!("mail dropped: the SMTP server replied {code}, unknown mailbox");
                Ok(())
            }
            Some(code) => anyhow::bail!("the SMTP server replied {code}"),
            None => Err(error.into()),
        }
    }
}
