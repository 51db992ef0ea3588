use chrono::{DateTime, Utc};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{TestApp, TestRequest, TestUser};

/// One recording on one phone.
pub struct LiveSession<'a> {
    pub id: Uuid,
    user: &'a TestUser,
}

impl<'a> LiveSession<'a> {
    pub fn new(user: &'a TestUser) -> Self {
        Self {
            id: Uuid::new_v4(),
            user,
        }
    }

    /// A session that has published position 0.
    pub async fn start(user: &'a TestUser) -> Self {
        Self::start_with(user, json!({})).await
    }

    pub async fn start_with(user: &'a TestUser, overrides: Value) -> Self {
        let session = Self::new(user);
        session.publish_with(0, overrides).await.assert_status(204);
        session
    }

    pub fn publish(&self, sequence_number: i32) -> TestRequest {
        self.publish_with(sequence_number, json!({}))
    }

    pub fn publish_with(&self, sequence_number: i32, overrides: Value) -> TestRequest {
        self.user
            .put("/live")
            .json(build_position_body(self.id, sequence_number, overrides))
    }

    pub async fn end(&self, sequence_number: i32) {
        let path = format!(
            "/live?sessionId={}&sequenceNumber={sequence_number}",
            self.id
        );
        self.user.delete(path).await.assert_status(204);
    }

    pub fn set_status(&self, rider_status: &str) -> TestRequest {
        let body = json!({ "sessionId": self.id, "riderStatus": rider_status });
        self.user.put("/live/rider-status").json(body)
    }
}

impl TestUser {
    pub fn get_rider(&self, rider: &TestUser) -> TestRequest {
        self.get(format!("/live/{}", rider.id))
    }

    /// The caller's own position and track.
    pub async fn fetch_own_detail(&self) -> Value {
        self.get_rider(self).await.assert_status(200).parse_json()
    }

    pub async fn list_rider_names(&self, query: &str) -> Vec<String> {
        let list = self
            .get(format!("/live?{query}"))
            .await
            .assert_status(200)
            .parse_json();
        serde_json::from_value(collect_field(&list["riders"], "displayName")).unwrap()
    }

    pub async fn follow(&self, other: &TestUser) {
        self.put(format!("/follows/{}", other.id))
            .await
            .assert_status(204);
    }

    pub async fn befriend(&self, other: &TestUser) {
        self.follow(other).await;
        other.follow(self).await;
    }

    pub async fn block(&self, other: &TestUser) {
        self.put(format!("/blocks/{}", other.id))
            .await
            .assert_status(204);
    }

    pub async fn update_settings(&self, settings: Value) -> Value {
        self.patch("/me")
            .json(settings)
            .await
            .assert_status(200)
            .parse_json()
    }

    /// Switches `publicFollow` on, and returns the API path that the follow page polls.
    pub async fn enable_follow_link(&self) -> String {
        let user = self.update_settings(json!({ "publicFollow": true })).await;
        let (_, follow_key) = user["followUrl"].as_str().unwrap().split_once('#').unwrap();
        format!("/public/live/{}?followKey={follow_key}", self.id)
    }
}

impl TestApp {
    /// Moves all live data into the past by `interval`, in PostgreSQL's syntax.
    pub async fn age_live_data(&self, interval: &str) {
        sqlx::query(
            "WITH positions AS (UPDATE live_positions SET updated_at = updated_at - $1::interval),
                 withdrawals AS (UPDATE live_withdrawals SET created_at = created_at - $1::interval)
             UPDATE live_sessions
             SET updated_at = updated_at - $1::interval, ended_at = ended_at - $1::interval",
        )
        .bind(interval)
        .execute(&self.state.pool)
        .await
        .unwrap();
    }
}

pub fn build_position_body(session_id: Uuid, sequence_number: i32, overrides: Value) -> Value {
    let mut body = json!({
        "sessionId": session_id, "sequenceNumber": sequence_number, "sport": "kite",
        "startedAt": "2026-06-01T10:00:00Z", "fixAgeS": 0,
        "lat": 46.5, "lon": 7.25, "accuracyM": 4.0, "altM": 430.0, "speedMs": 9.5,
        "climbMs": -0.25, "avgSpeedMs": 7.5, "distanceM": 1200.0, "ascentM": 12.0,
        "descentM": 8.0, "maxSpeedMs": 14.0, "maxAltM": 436.0, "maxClimbMs": 1.5,
        "batteryPct": 64,
    });
    for (field, value) in overrides.as_object().unwrap() {
        body[field] = value.clone();
    }
    body
}

/// The value of `field` in each element of a JSON array.
pub fn collect_field(array: &Value, field: &str) -> Value {
    array
        .as_array()
        .unwrap()
        .iter()
        .map(|element| element[field].clone())
        .collect()
}

pub fn parse_time(value: &Value) -> DateTime<Utc> {
    value.as_str().unwrap().parse().unwrap()
}
