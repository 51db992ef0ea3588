use futures_util::future::join_all;
use geo_types::Coord;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::util::{SessionBuilder, TestApp, TestResponse};

async fn upload_edited_session(pool: PgPool, edit: impl FnOnce(&mut Value)) -> TestResponse {
    let user = TestApp::new(pool).create_user("Mia").await;
    let mut body = SessionBuilder::default().build_body();
    edit(&mut body);
    user.post("/sessions").json(body).await
}

#[sqlx::test]
async fn computes_the_statistics_from_the_points(pool: PgPool) {
    let session = upload_edited_session(pool, |_| {})
        .await
        .assert_status(201)
        .parse_json();

    for (key, expected) in [
        ("pointCount", 13.0),
        ("durationS", 60.0),
        ("movingTimeS", 60.0),
        ("distanceM", 600.0),
        ("avgSpeedMs", 10.0),
        ("maxSpeedMs", 10.0),
        ("maxAltM", 460.0),
        ("maxClimbMs", 1.0),
        ("ascentM", 60.0),
        ("descentM", 0.0),
    ] {
        assert!(
            (session[key].as_f64().unwrap() - expected).abs() < 0.001,
            "{key}: {session}"
        );
    }
}

#[sqlx::test]
async fn forged_statistics_change_no_score(pool: PgPool) {
    let app = TestApp::new(pool);
    let (honest_user, forging_user) = (app.create_user("Mia").await, app.create_user("Tom").await);
    let mut body = SessionBuilder::default()
        .upload(&honest_user)
        .await
        .build_body();
    for key in [
        "maxSpeedMs",
        "maxAltM",
        "maxClimbMs",
        "distanceM",
        "ascentM",
    ] {
        body[key] = json!(9000);
    }

    forging_user
        .post("/sessions")
        .json(body)
        .await
        .assert_status(201);

    for discipline in [
        "max_speed",
        "max_altitude",
        "max_climb",
        "distance",
        "ascent",
    ] {
        let scores = honest_user
            .fetch_json(format!("/scores?discipline={discipline}"))
            .await;
        assert_eq!(
            scores["entries"][0]["value"], scores["entries"][1]["value"],
            "{discipline}"
        );
    }
}

#[sqlx::test]
async fn repeated_upload_returns_the_stored_session(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Mia").await;
    let session = SessionBuilder::default();
    let first_response = session.send(&user).await;

    let second_response = session.with_speed_ms(20.0).send(&user).await;

    assert_eq!(
        second_response.assert_status(200).parse_json(),
        first_response.parse_json()
    );
}

#[sqlx::test]
async fn concurrent_uploads_store_one_session(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Mia").await;
    let session = SessionBuilder::default();

    let responses = join_all((0..4).map(|_| session.send(&user).into_future())).await;

    let mut statuses: Vec<_> = responses.iter().map(|response| response.status).collect();
    statuses.sort();
    assert_eq!(statuses, [200, 200, 200, 201]);
    assert_eq!(app.count_rows("scores").await, 5);
}

#[sqlx::test]
async fn acceptance_check_7_refuses_a_session_of_40_s(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Mia").await;

    let response = SessionBuilder::default()
        .with_point_count(9)
        .send(&user)
        .await;

    response.assert_error(422, "session_too_short");
}

#[sqlx::test]
async fn refuses_a_session_with_two_usable_points(pool: PgPool) {
    let response = upload_edited_session(pool, |body| {
        for point in &mut body["points"].as_array_mut().unwrap()[2..] {
            point["accuracyM"] = json!(31);
        }
    });

    response.await.assert_error(422, "session_too_short");
}

#[sqlx::test]
async fn refuses_points_out_of_order(pool: PgPool) {
    let response = upload_edited_session(pool, |body| {
        body["points"].as_array_mut().unwrap().swap(3, 4)
    });

    response.await.assert_invalid_field("points");
}

#[sqlx::test]
async fn refuses_a_point_before_the_start(pool: PgPool) {
    let response = upload_edited_session(pool, |body| {
        body["points"][0]["t"] = json!("2024-06-01T09:59:59Z")
    });

    response.await.assert_invalid_field("points");
}

#[sqlx::test]
async fn refuses_a_point_after_the_end(pool: PgPool) {
    let response = upload_edited_session(pool, |body| {
        body["points"][12]["t"] = json!("2024-06-01T10:01:01Z")
    });

    response.await.assert_invalid_field("points");
}

#[sqlx::test]
async fn counts_the_title_in_characters_after_trimming(pool: PgPool) {
    let title = "風".repeat(60);

    let response = upload_edited_session(pool, |body| body["title"] = json!(format!(" {title} ")));

    assert_eq!(
        response.await.assert_status(201).parse_json()["title"],
        title
    );
}

#[sqlx::test]
async fn refuses_a_title_of_61_characters(pool: PgPool) {
    let response = upload_edited_session(pool, |body| body["title"] = json!("a".repeat(61)));

    response.await.assert_invalid_field("title");
}

#[sqlx::test]
async fn refuses_a_title_with_a_control_character(pool: PgPool) {
    let response = upload_edited_session(pool, |body| body["title"] = json!("a\0b"));

    response.await.assert_invalid_field("title");
}

#[sqlx::test]
async fn accepts_at_most_50_000_points(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Mia").await;
    let session = SessionBuilder::default();

    let response_over_limit = session.with_point_count(50_001).send(&user).await;
    let response_at_limit = session.with_point_count(50_000).send(&user).await;

    response_over_limit.assert_error(422, "limit_exceeded");
    response_at_limit.assert_status(201);
}

#[sqlx::test]
async fn names_the_field_of_an_invalid_point(pool: PgPool) {
    let response = upload_edited_session(pool, |body| body["points"][2]["lat"] = json!("north"));

    response.await.assert_invalid_field("points[2].lat");
}

#[sqlx::test]
async fn accepts_only_the_json_content_type(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Mia").await;

    for (content_type, expected_status) in [
        ("text/plain", 415),
        ("Application/JSON; charset=utf-8", 201),
    ] {
        let request = user.post("/sessions").header("content-type", content_type);
        let body = SessionBuilder::default().build_body().to_string();
        request.body(body).await.assert_status(expected_status);
    }
}

#[sqlx::test]
async fn refuses_a_body_over_10_mib(pool: PgPool) {
    let response = upload_edited_session(pool, |body| body["title"] = json!(" ".repeat(10 << 20)));

    response.await.assert_error(413, "payload_too_large");
}

fn decode_thumbnail(response: &TestResponse) -> Vec<Coord> {
    let session = response.assert_status(201).parse_json();
    let encoded = session["thumbnailPolyline"].as_str().unwrap();
    polyline::decode_polyline(encoded, 5).unwrap().0
}

#[sqlx::test]
async fn thumbnail_keeps_a_one_point_turn_within_100_points(pool: PgPool) {
    let response = upload_edited_session(pool, |body| {
        *body = SessionBuilder::default()
            .with_point_count(1000)
            .build_body();
        body["points"][333]["lon"] = json!(7.001);
    });

    let thumbnail = decode_thumbnail(&response.await);
    assert_eq!(thumbnail.len(), 100);
    assert_eq!(thumbnail[0].x_y(), (7.0, 46.0));
    assert!(thumbnail.is_sorted_by_key(|coordinate| coordinate.y));
    assert!(thumbnail.iter().any(|coordinate| coordinate.x > 7.0009));
}

#[sqlx::test]
async fn thumbnail_keeps_a_turn_of_a_track_along_the_antimeridian(pool: PgPool) {
    let response = upload_edited_session(pool, |body| {
        *body = SessionBuilder::default()
            .with_point_count(1000)
            .build_body();
        let points = body["points"].as_array_mut().unwrap();
        for (point, lon) in points
            .iter_mut()
            .zip([179.999_99, -179.999_99].iter().cycle())
        {
            point["lon"] = json!(lon);
        }
        points[333]["lon"] = json!(-179.999);
    });

    let thumbnail = decode_thumbnail(&response.await);
    assert!(
        thumbnail
            .iter()
            .any(|coordinate| coordinate.x.abs() < 179.9991)
    );
}
