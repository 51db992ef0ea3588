use std::io;

use serde_json::json;
use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::{TcpListener, TcpStream},
    sync::mpsc::{self, UnboundedReceiver, UnboundedSender},
};

use super::{TestApp, TestResponse};

#[derive(Default)]
pub struct ReceivedMail {
    pub recipient: String,
    /// Headers and body.
    pub text: String,
}

/// Accepts every message on a loopback port.
pub struct FakeSmtpServer {
    url: String,
    pub mails: UnboundedReceiver<ReceivedMail>,
}

impl FakeSmtpServer {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let (sender, mails) = mpsc::unbounded_channel();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(stream, sender.clone()));
            }
        });
        Self { url, mails }
    }

    /// The environment that makes the server send its mail here.
    pub fn get_variables(&self) -> [(&str, &str); 2] {
        [
            ("SMTP_URL", &self.url),
            ("MAIL_FROM", "Gustline <no-reply@gustline.test>"),
        ]
    }
}

impl TestApp {
    /// Returns once the server has sent the mail, or has decided to send none.
    pub async fn request_password_reset(&self, email: &str) -> TestResponse {
        let response = self
            .post("/auth/password-reset")
            .json(json!({ "email": email }))
            .await;
        self.state.background_tasks.close();
        self.state.background_tasks.wait().await;
        response
    }
}

async fn serve_connection(
    stream: TcpStream,
    sender: UnboundedSender<ReceivedMail>,
) -> io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    let mut mail = ReceivedMail::default();
    writer.write_all(b"220 ready\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        if let Some(recipient) = command.strip_prefix("RCPT TO:") {
            recipient
                .trim_matches(['<', '>'])
                .clone_into(&mut mail.recipient);
        } else if command == "DATA" {
            writer.write_all(b"354 continue\r\n").await?;
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                mail.text += &format!("{line}\n");
            }
            sender
                .send(std::mem::take(&mut mail))
                .map_err(io::Error::other)?;
        }
        writer.write_all(b"250 ok\r\n").await?;
    }
    Ok(())
}
