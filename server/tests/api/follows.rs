use axum::http::Method;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::util::{TestApp, TestUser, collect_field};

async fn create_two_users(pool: PgPool) -> (TestApp, TestUser, TestUser) {
    let app = TestApp::new(pool);
    let mia = app.create_user("Mia").await;
    let noah = app.create_user("Noah").await;
    (app, mia, noah)
}

fn build_summary(user: &TestUser, name: &str, is_following: bool, is_follower: bool) -> Value {
    json!({ "id": user.id, "displayName": name, "isFollowing": is_following, "isFollower": is_follower })
}

#[sqlx::test]
async fn lists_following_and_followers_with_friends_in_both(pool: PgPool) {
    let (app, mia, noah) = create_two_users(pool).await;
    let ana = app.create_user("ana").await;
    let zoe = app.create_user("Zoe").await;
    mia.befriend(&noah).await;
    mia.follow(&ana).await;
    zoe.follow(&mia).await;

    let list = mia.get("/follows").await.parse_json();

    let friend = build_summary(&noah, "Noah", true, true);
    let expected = json!({
        "following": [build_summary(&ana, "ana", true, false), friend],
        "followers": [friend, build_summary(&zoe, "Zoe", false, true)],
    });
    assert_eq!(list, expected);
}

#[sqlx::test]
async fn follow_is_idempotent(pool: PgPool) {
    let (app, mia, noah) = create_two_users(pool).await;

    mia.follow(&noah).await;
    mia.follow(&noah).await;

    assert_eq!(app.count_rows("follows").await, 1);
}

#[sqlx::test]
async fn unfollow_keeps_the_opposite_follow(pool: PgPool) {
    let (_, mia, noah) = create_two_users(pool).await;
    mia.befriend(&noah).await;

    mia.delete(format!("/follows/{}", noah.id))
        .await
        .assert_status(204);

    let expected =
        json!({ "following": [], "followers": [build_summary(&noah, "Noah", false, true)] });
    assert_eq!(mia.get("/follows").await.parse_json(), expected);
}

#[sqlx::test]
async fn removing_a_follower_removes_both_follows(pool: PgPool) {
    let (app, mia, noah) = create_two_users(pool).await;
    mia.befriend(&noah).await;

    mia.delete(format!("/followers/{}", noah.id))
        .await
        .assert_status(204);

    assert_eq!(app.count_rows("follows").await, 0);
}

#[sqlx::test]
async fn refuses_the_callers_own_id(pool: PgPool) {
    let (_, mia, _) = create_two_users(pool).await;

    for (method, resource) in [
        (Method::PUT, "follows"),
        (Method::DELETE, "follows"),
        (Method::DELETE, "followers"),
        (Method::PUT, "blocks"),
        (Method::DELETE, "blocks"),
    ] {
        mia.request(method, format!("/{resource}/{}", mia.id))
            .await
            .assert_invalid_field("userId");
    }
}

#[sqlx::test]
async fn refuses_to_follow_or_block_an_unknown_user(pool: PgPool) {
    let (_, mia, _) = create_two_users(pool).await;

    for resource in ["follows", "blocks"] {
        mia.put(format!("/{resource}/{}", Uuid::new_v4()))
            .await
            .assert_error(404, "not_found");
    }
}

#[sqlx::test]
async fn block_removes_both_follows(pool: PgPool) {
    let (app, mia, noah) = create_two_users(pool).await;
    mia.befriend(&noah).await;

    mia.block(&noah).await;

    assert_eq!(app.count_rows("follows").await, 0);
}

#[sqlx::test]
async fn block_prevents_following_in_both_directions(pool: PgPool) {
    let (_, mia, noah) = create_two_users(pool).await;

    mia.block(&noah).await;

    noah.put(format!("/follows/{}", mia.id))
        .await
        .assert_error(404, "not_found");
    mia.put(format!("/follows/{}", noah.id))
        .await
        .assert_error(404, "not_found");
}

#[sqlx::test]
async fn block_wins_a_race_with_a_follow(pool: PgPool) {
    let (app, mia, _) = create_two_users(pool).await;

    for _ in 0..10 {
        let other = app.create_user("Other").await;
        tokio::join!(
            other.put(format!("/follows/{}", mia.id)).into_future(),
            mia.block(&other)
        );
    }

    assert_eq!(app.count_rows("follows").await, 0);
}

#[sqlx::test]
async fn only_the_blocker_sees_the_block(pool: PgPool) {
    let (_, mia, noah) = create_two_users(pool).await;

    mia.block(&noah).await;

    assert_eq!(
        collect_field(&mia.get("/blocks").await.parse_json(), "id"),
        json!([noah.id])
    );
    assert_eq!(noah.get("/blocks").await.parse_json(), json!([]));
}

#[sqlx::test]
async fn only_the_blocker_removes_the_block(pool: PgPool) {
    let (app, mia, noah) = create_two_users(pool).await;
    mia.block(&noah).await;

    noah.delete(format!("/blocks/{}", mia.id))
        .await
        .assert_status(204);
    assert_eq!(app.count_rows("blocks").await, 1);
    mia.delete(format!("/blocks/{}", noah.id))
        .await
        .assert_status(204);
    assert_eq!(app.count_rows("blocks").await, 0);
}

#[sqlx::test]
async fn suspended_user_is_in_neither_list(pool: PgPool) {
    let (app, mia, noah) = create_two_users(pool).await;
    mia.befriend(&noah).await;

    app.suspend_user(&noah).await;

    assert_eq!(
        mia.get("/follows").await.parse_json(),
        json!({ "following": [], "followers": [] })
    );
}
