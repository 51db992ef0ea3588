use chrono::{DateTime, TimeDelta, Utc};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{Client, TestRequest, collect_field};

const METRES_PER_DEGREE: f64 = 111_195.08;
const POINT_INTERVAL_S: i32 = 5;

/// A physically consistent session: due north at a constant speed, climbing at 1 m/s from 400 m.
#[derive(Clone, Copy)]
pub struct SessionBuilder {
    pub id: Uuid,
    pub sport: &'static str,
    pub started_at: DateTime<Utc>,
    pub speed_ms: f64,
    pub point_count: i32,
}

impl Default for SessionBuilder {
    /// A kite session of 60 s at 10 m/s.
    fn default() -> Self {
        Self {
            id: Uuid::new_v4(),
            sport: "kite",
            started_at: "2024-06-01T10:00:00Z".parse().unwrap(),
            speed_ms: 10.0,
            point_count: 13,
        }
    }
}

impl SessionBuilder {
    pub fn with_sport(self, sport: &'static str) -> Self {
        Self { sport, ..self }
    }

    pub fn with_speed_ms(self, speed_ms: f64) -> Self {
        Self { speed_ms, ..self }
    }

    pub fn with_point_count(self, point_count: i32) -> Self {
        Self {
            point_count,
            ..self
        }
    }

    pub fn with_age(self, age: TimeDelta) -> Self {
        Self {
            started_at: Utc::now() - age,
            ..self
        }
    }

    pub fn build_body(&self) -> Value {
        let points: Vec<_> = (0..self.point_count)
            .map(|index| self.build_point(index))
            .collect();
        json!({
            "id": self.id, "sport": self.sport, "title": "Evening ride", "live": false,
            "startedAt": self.started_at, "endedAt": points.last().unwrap()["t"], "points": points,
        })
    }

    pub fn send(&self, client: &Client) -> TestRequest {
        client.post("/sessions").json(self.build_body())
    }

    pub async fn upload(self, client: &Client) -> Self {
        self.send(client).await.assert_status(201);
        self
    }

    pub fn get_path(&self) -> String {
        format!("/sessions/{}", self.id)
    }

    fn build_point(&self, index: i32) -> Value {
        let elapsed_s = index * POINT_INTERVAL_S;
        json!({
            "t": self.started_at + TimeDelta::seconds(elapsed_s.into()),
            "lat": 46.0 + self.speed_ms * f64::from(elapsed_s) / METRES_PER_DEGREE, "lon": 7.0,
            "altM": 400.0 + f64::from(elapsed_s), "accuracyM": 4.0, "speedMs": self.speed_ms,
        })
    }
}

impl Client {
    pub async fn fetch_json(&self, path: impl AsRef<str>) -> Value {
        self.get(path).await.assert_status(200).parse_json()
    }

    /// The `max_speed` ranking. `filter` holds further query parameters.
    pub async fn fetch_speed_scores(&self, filter: &str) -> Value {
        self.fetch_json(format!("/scores?discipline=max_speed&{filter}"))
            .await
    }

    pub async fn list_ranked_speeds(&self, filter: &str) -> Value {
        collect_field(&self.fetch_speed_scores(filter).await["entries"], "value")
    }
}
