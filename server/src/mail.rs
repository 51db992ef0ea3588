//! Outgoing mail through `SMTP_URL`.

use anyhow::{Context, anyhow};
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, header::ContentType},
};

use crate::config::Config;

#[derive(Clone)]
pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    /// Returns `None` when mail is not configured.
    pub fn from_config(config: &Config) -> anyhow::Result<Option<Self>> {
        let (Some(url), Some(sender)) = (&config.smtp_url, &config.mail_from) else {
            return Ok(None);
        };
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(url.as_str())
            .context("SMTP_URL is invalid")?
            .build();
        Ok(Some(Self {
            transport,
            sender: sender.clone(),
        }))
    }

    pub async fn send_text(
        &self,
        recipient: &str,
        subject: &str,
        text: String,
    ) -> anyhow::Result<()> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(Mailbox::new(None, recipient.parse()?))
            .subject(subject)
            .message_id(None)
            .header(ContentType::TEXT_PLAIN)
            .body(text)?;
        // The text of an SMTP refusal often quotes the recipient, who must stay out of the log.
        self.transport
            .send(message)
            .await
            .map_err(|error| match error.status() {
                Some(status) => anyhow!("the SMTP server refused the message with status {status}"),
                None => error.into(),
            })?;
        Ok(())
    }
}
