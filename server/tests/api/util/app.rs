use std::{collections::HashMap, ops::Deref};

use axum::Router;
use gustline_server::{
    auth::token::{self, Claims},
    config::Config,
    router::build_router,
    state::AppState,
};
use sqlx::PgPool;
use tokio::sync::OnceCell;
use uuid::Uuid;

use super::{Client, TestMedia, process::JWT_SECRET};

/// The password of every user from `TestApp::create_user`.
pub const PASSWORD: &str = "correct horse battery";

/// Environment variables that keep the rate limits from refusing any request.
pub const HIGH_RATE_LIMITS: [(&str, &str); 2] = [
    ("AUTH_RATE_LIMIT_PER_MINUTE", "1000000"),
    ("USER_RATE_LIMIT_PER_MINUTE", "1000000"),
];

/// One replica of the server. Its own request methods send no token.
pub struct TestApp {
    pub state: AppState,
    pub media: TestMedia,
    router: Router,
    anonymous_client: Client,
}

/// Its request methods send its token.
pub struct TestUser {
    pub id: Uuid,
    pub email: String,
    pub token: String,
    pub(super) client: Client,
}

impl TestApp {
    pub fn new(pool: PgPool) -> Self {
        Self::with_variables(pool, &[])
    }

    /// `variables` are environment variables that override the test configuration.
    pub fn with_variables(pool: PgPool, variables: &[(&str, &str)]) -> Self {
        let media = TestMedia::create();
        let mut environment = HashMap::from([
            ("DATABASE_URL", "postgres://127.0.0.1/unused"),
            ("JWT_SECRET", JWT_SECRET),
            ("MEDIA_URL", media.url.as_str()),
            ("PUBLIC_URL", "https://gustline.test"),
        ]);
        environment.extend(variables.iter().copied());
        let config =
            Config::from_lookup(|name| environment.get(name).map(ToString::to_string)).unwrap();

        let state = AppState::new(config, pool).unwrap();
        let router = build_router(state.clone());
        let anonymous_client = Client::new(router.clone(), None);
        Self {
            state,
            media,
            router,
            anonymous_client,
        }
    }

    /// Inserts a signed-in user, bypassing the rate limit and the password hash of sign-up.
    pub async fn create_user(&self, display_name: &str) -> TestUser {
        static PASSWORD_HASH: OnceCell<String> = OnceCell::const_new();
        let password_hash = PASSWORD_HASH
            .get_or_try_init(|| {
                self.state
                    .password_hasher
                    .hash_password(PASSWORD.to_owned())
            })
            .await
            .unwrap();
        let id = Uuid::new_v4();
        let email = format!("{id}@example.com");
        sqlx::query(
            "INSERT INTO users (id, email, password_hash, display_name) VALUES ($1, $2, $3, $4)",
        )
        .bind(id)
        .bind(&email)
        .bind(password_hash)
        .bind(display_name)
        .execute(&self.state.pool)
        .await
        .unwrap();
        self.issue_token(id, email).await
    }

    /// The same account with a token of its own, as on a second phone.
    pub async fn add_device(&self, user: &TestUser) -> TestUser {
        self.issue_token(user.id, user.email.clone()).await
    }

    pub fn create_client(&self, token: &str) -> Client {
        Client::new(self.router.clone(), Some(token.to_owned()))
    }

    /// Runs SQL whose only parameter, `$1`, is the user's ID.
    pub async fn execute_for_user(&self, user: &TestUser, sql: &'static str) {
        sqlx::query(sql)
            .bind(user.id)
            .execute(&self.state.pool)
            .await
            .unwrap();
    }

    pub async fn suspend_user(&self, user: &TestUser) {
        self.execute_for_user(user, "UPDATE users SET suspended_at = now() WHERE id = $1")
            .await;
    }

    pub async fn count_rows(&self, table: &'static str) -> i64 {
        sqlx::query_scalar(sqlx::AssertSqlSafe(format!("SELECT count(*) FROM {table}")))
            .fetch_one(&self.state.pool)
            .await
            .unwrap()
    }

    async fn issue_token(&self, id: Uuid, email: String) -> TestUser {
        let claims = Claims::new(id, Uuid::new_v4());
        token::insert_token(&self.state.pool, &claims)
            .await
            .unwrap();
        let token = self.state.token_codec.encode_token(&claims).unwrap();
        TestUser {
            id,
            email,
            client: self.create_client(&token),
            token,
        }
    }
}

impl Deref for TestApp {
    type Target = Client;

    fn deref(&self) -> &Client {
        &self.anonymous_client
    }
}

impl Deref for TestUser {
    type Target = Client;

    fn deref(&self) -> &Client {
        &self.client
    }
}
