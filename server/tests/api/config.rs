use gustline_server::config::{Config, ConfigError};

const REQUIRED_VARIABLES: [(&str, &str); 3] = [
    ("DATABASE_URL", "postgres://127.0.0.1/gustline"),
    ("JWT_SECRET", "0123456789abcdef0123456789abcdef"),
    ("MEDIA_URL", "s3://photos"),
];

fn load_config(name: &str, value: &str) -> Result<Config, ConfigError> {
    Config::from_lookup(|requested_name| {
        let mut variables = [(name, value)].into_iter().chain(REQUIRED_VARIABLES);
        variables
            .find(|(name, _)| *name == requested_name)
            .map(|(_, value)| value.to_owned())
    })
}

fn load_error_message(name: &str, value: &str) -> String {
    load_config(name, value)
        .err()
        .expect("the configuration is accepted")
        .to_string()
}

#[test]
fn defaults_listen_on_loopback_and_trust_nobody() {
    let config = load_config("BIND_ADDRESS", "").unwrap();

    assert_eq!(config.bind_address.to_string(), "127.0.0.1:4000");
    assert_eq!(config.auth_rate_limit_per_minute.get(), 20);
    assert_eq!(config.trusted_proxy_count, 0);
    assert!(config.cors_origins.is_empty());
}

#[test]
fn public_url_defaults_to_the_bind_address() {
    let config = load_config("BIND_ADDRESS", "127.0.0.1:4100").unwrap();

    assert_eq!(config.get_public_url(), "http://127.0.0.1:4100");
}

#[test]
fn missing_variable_is_named() {
    for (name, _) in REQUIRED_VARIABLES {
        assert_eq!(load_error_message(name, ""), format!("{name} is required"));
    }
}

#[test]
fn invalid_variable_is_named_without_its_value() {
    for (name, value) in [
        ("DATABASE_URL", "mysql://root:hunter2@127.0.0.1/gustline"),
        ("JWT_SECRET", "0123456789abcdef0123456789abcde"),
        ("MEDIA_URL", "/var/photos"),
        ("BIND_ADDRESS", "4000"),
        ("PUBLIC_URL", "gustline.example"),
        ("AUTH_RATE_LIMIT_PER_MINUTE", "0"),
        ("USER_RATE_LIMIT_PER_MINUTE", "many"),
        ("TRUSTED_PROXY_COUNT", "-1"),
        ("CORS_ORIGINS", "*"),
        ("SMTP_URL", "https://mail.example"),
        ("MAIL_FROM", "nobody"),
    ] {
        let message = load_error_message(name, value);

        assert!(
            message.starts_with(&format!("{name} is invalid: ")),
            "{message}"
        );
        assert!(!message.contains(value), "{message}");
    }
}

#[test]
fn smtp_url_requires_a_sender() {
    assert_eq!(
        load_error_message("SMTP_URL", "smtp://127.0.0.1:2525"),
        "MAIL_FROM is required"
    );
}
