use chrono::{TimeDelta, Utc};
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::util::{SessionBuilder, TestApp, TestUser, collect_field, parse_time};

async fn create_ranked_user(app: &TestApp, display_name: &str, speed_ms: f64) -> TestUser {
    let user = app.create_user(display_name).await;
    SessionBuilder::default()
        .with_speed_ms(speed_ms)
        .upload(&user)
        .await;
    user
}

/// Adds `copy_count` copies of the user's one session, each with its speed score.
async fn copy_session(pool: &PgPool, user: &TestUser, copy_count: i32) {
    sqlx::query(
        "WITH copies AS (
             INSERT INTO sessions
             SELECT copy.* FROM sessions, generate_series(1, $2) AS index,
                 jsonb_populate_record(sessions, jsonb_build_object('id', md5(index::text))) AS copy
             WHERE sessions.user_id = $1
             RETURNING *
         )
         INSERT INTO scores (user_id, session_id, value, achieved_at, discipline, sport)
         SELECT user_id, id, max_speed_ms, started_at, 'max_speed', sport FROM copies",
    )
    .bind(user.id)
    .bind(copy_count)
    .execute(pool)
    .await
    .unwrap();
}

#[sqlx::test]
async fn acceptance_check_8_lists_a_kite_session_under_kite_and_all(pool: PgPool) {
    let app = TestApp::new(pool);
    let (rider, viewer) = (app.create_user("Mia").await, app.create_user("Tom").await);
    let session = SessionBuilder::default()
        .with_speed_ms(15.0)
        .upload(&rider)
        .await;

    let entry = json!({
        "rank": 1, "sessionId": session.id, "userId": rider.id, "displayName": "Mia",
        "sport": "kite", "discipline": "max_speed", "value": 15.0, "achievedAt": session.started_at,
    });
    for filter in ["sport=kite", ""] {
        let scores = viewer.fetch_speed_scores(filter).await;
        assert_eq!(scores, json!({ "entries": [entry], "ownBest": null }));
    }
}

#[sqlx::test]
async fn each_discipline_ranks_its_own_statistic(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Mia").await;
    let session = SessionBuilder::default().send(&user).await.parse_json();

    for (discipline, key) in [
        ("max_speed", "maxSpeedMs"),
        ("max_altitude", "maxAltM"),
        ("max_climb", "maxClimbMs"),
        ("distance", "distanceM"),
        ("ascent", "ascentM"),
    ] {
        let scores = user
            .fetch_json(format!("/scores?discipline={discipline}"))
            .await;
        assert_eq!(
            collect_field(&scores["entries"], "value"),
            json!([session[key]])
        );
    }
}

#[sqlx::test]
async fn session_without_altitudes_has_no_altitude_entry(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Mia").await;
    let mut body = SessionBuilder::default().build_body();
    for point in body["points"].as_array_mut().unwrap() {
        point["altM"] = Value::Null;
    }
    user.post("/sessions").json(body).await.assert_status(201);

    let scores = user.fetch_json("/scores?discipline=max_altitude").await;

    assert_eq!(scores["entries"], json!([]));
}

#[sqlx::test]
async fn ranks_every_session_by_descending_value(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Mia").await;
    for speed_ms in [12.0, 20.0, 8.0] {
        SessionBuilder::default()
            .with_speed_ms(speed_ms)
            .upload(&user)
            .await;
    }

    let scores = user.fetch_speed_scores("").await;

    assert_eq!(
        collect_field(&scores["entries"], "value"),
        json!([20.0, 12.0, 8.0])
    );
    assert_eq!(collect_field(&scores["entries"], "rank"), json!([1, 2, 3]));
    assert_eq!(scores["ownBest"], scores["entries"][0]);
}

#[sqlx::test]
async fn earlier_session_wins_a_tie(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Mia").await;
    let later = SessionBuilder::default()
        .with_age(TimeDelta::days(1))
        .upload(&user)
        .await;
    let earlier = SessionBuilder::default()
        .with_age(TimeDelta::days(2))
        .upload(&user)
        .await;

    let scores = user.fetch_speed_scores("").await;

    assert_eq!(
        collect_field(&scores["entries"], "sessionId"),
        json!([earlier.id, later.id])
    );
}

#[sqlx::test]
async fn session_dated_in_the_future_is_achieved_at_its_upload(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Mia").await;
    SessionBuilder::default()
        .with_age(TimeDelta::days(-365))
        .upload(&user)
        .await;

    let scores = user.fetch_speed_scores("").await;

    assert!(parse_time(&scores["ownBest"]["achievedAt"]) < Utc::now() + TimeDelta::days(1));
}

#[sqlx::test]
async fn periods_roll_back_from_now(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Mia").await;
    for (speed_ms, age_hours) in [
        (1.0, 23),
        (2.0, 25),
        (3.0, 29 * 24),
        (4.0, 31 * 24),
        (5.0, 364 * 24),
        (6.0, 366 * 24),
    ] {
        let session = SessionBuilder::default().with_age(TimeDelta::hours(age_hours));
        session.with_speed_ms(speed_ms).upload(&user).await;
    }

    assert_eq!(user.list_ranked_speeds("period=day").await, json!([1.0]));
    assert_eq!(
        user.list_ranked_speeds("period=month").await,
        json!([3.0, 2.0, 1.0])
    );
    assert_eq!(
        user.list_ranked_speeds("period=year").await,
        json!([5.0, 4.0, 3.0, 2.0, 1.0])
    );
}

#[sqlx::test]
async fn following_scope_has_the_caller_and_the_followed_users(pool: PgPool) {
    let app = TestApp::new(pool);
    let viewer = create_ranked_user(&app, "Mia", 10.0).await;
    viewer
        .follow(&create_ranked_user(&app, "Tom", 12.0).await)
        .await;
    create_ranked_user(&app, "Ada", 14.0)
        .await
        .follow(&viewer)
        .await;

    assert_eq!(
        viewer.list_ranked_speeds("scope=following").await,
        json!([12.0, 10.0])
    );
}

#[sqlx::test]
async fn block_hides_the_scores_in_both_directions(pool: PgPool) {
    let app = TestApp::new(pool);
    let blocker = create_ranked_user(&app, "Mia", 10.0).await;
    let blocked_user = create_ranked_user(&app, "Tom", 12.0).await;

    blocker.block(&blocked_user).await;

    assert_eq!(blocker.list_ranked_speeds("").await, json!([10.0]));
    assert_eq!(blocked_user.list_ranked_speeds("").await, json!([12.0]));
}

#[sqlx::test]
async fn own_best_outside_the_top_100_has_its_rank(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    copy_session(&pool, &create_ranked_user(&app, "Tom", 20.0).await, 149).await;
    let viewer = create_ranked_user(&app, "Mia", 10.0).await;
    SessionBuilder::default()
        .with_speed_ms(8.0)
        .upload(&viewer)
        .await;

    let scores = viewer.fetch_speed_scores("").await;

    assert_eq!(scores["entries"].as_array().unwrap().len(), 100);
    assert_eq!(scores["ownBest"]["value"], 10.0);
    assert_eq!(scores["ownBest"]["rank"], 151);
}

#[sqlx::test]
async fn own_rank_counts_only_the_visible_scores_that_win_under_the_filter(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    let rival = create_ranked_user(&app, "Tom", 10.0).await;
    copy_session(&pool, &rival, 99).await;
    let viewer = app.create_user("Mia").await;
    SessionBuilder::default()
        .with_age(TimeDelta::days(2))
        .upload(&viewer)
        .await;
    SessionBuilder::default()
        .with_age(TimeDelta::days(1))
        .upload(&rival)
        .await;
    SessionBuilder::default()
        .with_sport("wind")
        .with_speed_ms(20.0)
        .upload(&rival)
        .await;
    viewer
        .block(&create_ranked_user(&app, "Ada", 20.0).await)
        .await;

    let scores = viewer.fetch_speed_scores("sport=kite").await;

    assert_eq!(scores["ownBest"]["rank"], 101);
}

#[sqlx::test]
async fn own_rank_is_null_past_10_000(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    copy_session(&pool, &create_ranked_user(&app, "Tom", 20.0).await, 9998).await;
    let last_ranked_user = create_ranked_user(&app, "Mia", 12.0).await;
    let unranked_user = create_ranked_user(&app, "Ada", 10.0).await;

    let last_best = &last_ranked_user.fetch_speed_scores("").await["ownBest"];
    let unranked_best = &unranked_user.fetch_speed_scores("").await["ownBest"];

    assert_eq!(last_best["rank"], 10_000);
    assert_eq!(
        (&unranked_best["rank"], &unranked_best["value"]),
        (&Value::Null, &json!(10.0))
    );
}

#[sqlx::test]
async fn refuses_an_unknown_discipline(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Mia").await;

    user.get("/scores?discipline=style")
        .await
        .assert_invalid_field("discipline");
}
