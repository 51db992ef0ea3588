//! The live rows of "Who sees what" in docs/api.md. Each test checks every kind of viewer.

use serde_json::{Value, json};
use sqlx::PgPool;

use crate::util::{LiveSession, TestApp, TestUser};
use Access::{Full, Hidden, PositionOnly};

#[derive(Debug, PartialEq)]
enum Access {
    Hidden,
    /// Position, statistics and track.
    PositionOnly,
    /// Also battery and rider status.
    Full,
}

#[derive(Debug, PartialEq)]
struct AccessByViewer {
    stranger: Access,
    follower: Access,
    followee: Access,
    friend: Access,
    link: Access,
    own: Access,
}

const EVERYONE: AccessByViewer = AccessByViewer {
    stranger: PositionOnly,
    follower: PositionOnly,
    followee: PositionOnly,
    ..FRIENDS_AND_LINK
};
const FRIENDS_AND_LINK: AccessByViewer = AccessByViewer {
    friend: Full,
    link: Full,
    own: Full,
    ..NOBODY
};
const NOBODY: AccessByViewer = AccessByViewer {
    stranger: Hidden,
    follower: Hidden,
    followee: Hidden,
    friend: Hidden,
    link: Hidden,
    own: Hidden,
};

struct Fixture {
    app: TestApp,
    rider: TestUser,
    stranger: TestUser,
    follower: TestUser,
    followee: TestUser,
    friend: TestUser,
    link: String,
}

impl Fixture {
    async fn create(pool: PgPool) -> Self {
        let app = TestApp::new(pool);
        let rider = app.create_user("Rider").await;
        let stranger = app.create_user("Stranger").await;
        let follower = app.create_user("Follower").await;
        let followee = app.create_user("Followee").await;
        let friend = app.create_user("Friend").await;
        follower.follow(&rider).await;
        rider.follow(&followee).await;
        rider.befriend(&friend).await;
        let link = rider.enable_follow_link().await;
        Self {
            app,
            rider,
            stranger,
            follower,
            followee,
            friend,
            link,
        }
    }

    async fn fetch_access_by_viewer(&self) -> AccessByViewer {
        AccessByViewer {
            stranger: self.fetch_access(&self.stranger).await,
            follower: self.fetch_access(&self.follower).await,
            followee: self.fetch_access(&self.followee).await,
            friend: self.fetch_access(&self.friend).await,
            link: classify_access(&self.app.get(&self.link).await.parse_json()),
            own: self.fetch_access(&self.rider).await,
        }
    }

    /// Also asserts that the list shows exactly what the detail shows.
    async fn fetch_access(&self, viewer: &TestUser) -> Access {
        let response = viewer.get_rider(&self.rider).await;
        let detail = response.parse_json();
        let access = classify_access(&detail);
        response.assert_status(if access == Hidden { 404 } else { 200 });

        let list = viewer.get("/live").await.assert_status(200).parse_json();
        assert_eq!(list["riders"][0], detail["position"]);
        assert_eq!(list["totalCount"], usize::from(access != Hidden));
        access
    }
}

fn classify_access(detail: &Value) -> Access {
    let position = &detail["position"];
    let fields = [
        &position["lat"],
        &detail["track"][0],
        &position["batteryPct"],
        &position["riderStatus"],
    ];
    match fields.map(|field| !field.is_null()) {
        [false, false, false, false] => Hidden,
        [true, true, false, false] => PositionOnly,
        [true, true, true, true] => Full,
        _ => panic!("the response mixes access levels: {detail}"),
    }
}

#[sqlx::test]
async fn live_rider_shows_position_to_everyone_and_details_to_friends_and_link(pool: PgPool) {
    let fixture = Fixture::create(pool).await;

    LiveSession::start(&fixture.rider).await;

    assert_eq!(fixture.fetch_access_by_viewer().await, EVERYONE);
}

#[sqlx::test]
async fn friends_only_rider_reaches_friends_and_link(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    LiveSession::start(&fixture.rider).await;

    fixture
        .rider
        .update_settings(json!({ "liveVisibility": "friends" }))
        .await;

    assert_eq!(fixture.fetch_access_by_viewer().await, FRIENDS_AND_LINK);
}

#[sqlx::test]
async fn position_under_10_minutes_old_reaches_everyone(pool: PgPool) {
    let fixture = Fixture::create(pool).await;

    LiveSession::start_with(&fixture.rider, json!({ "fixAgeS": 8 * 60 })).await;

    assert_eq!(fixture.fetch_access_by_viewer().await, EVERYONE);
}

#[sqlx::test]
async fn last_known_position_reaches_only_friends_and_link_for_24_hours(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    LiveSession::start(&fixture.rider).await;

    for interval in ["10 minutes", "23 hours 45 minutes"] {
        fixture.app.age_live_data(interval).await;
        assert_eq!(fixture.fetch_access_by_viewer().await, FRIENDS_AND_LINK);
    }
}

#[sqlx::test]
async fn position_reaches_nobody_after_24_hours(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    LiveSession::start(&fixture.rider).await;

    fixture.app.age_live_data("24 hours").await;

    assert_eq!(fixture.fetch_access_by_viewer().await, NOBODY);
}

#[sqlx::test]
async fn ended_session_reaches_nobody(pool: PgPool) {
    let fixture = Fixture::create(pool).await;

    LiveSession::start(&fixture.rider).await.end(0).await;

    assert_eq!(fixture.fetch_access_by_viewer().await, NOBODY);
}

#[sqlx::test]
async fn session_ended_while_needing_help_reaches_friends_and_link(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let session = LiveSession::start(&fixture.rider).await;
    session.set_status("needs_help").await.assert_status(204);

    session.end(0).await;

    assert_eq!(fixture.fetch_access_by_viewer().await, FRIENDS_AND_LINK);
}

#[sqlx::test]
async fn rider_erases_a_last_known_position(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let session = LiveSession::start(&fixture.rider).await;
    fixture.app.age_live_data("3 hours").await;

    session.end(0).await;

    assert_eq!(fixture.fetch_access_by_viewer().await, NOBODY);
}

#[sqlx::test]
async fn block_in_either_direction_hides_the_rider(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    LiveSession::start(&fixture.rider).await;

    fixture.rider.block(&fixture.friend).await;
    fixture.stranger.block(&fixture.rider).await;

    let expected = AccessByViewer {
        friend: Hidden,
        stranger: Hidden,
        ..EVERYONE
    };
    assert_eq!(fixture.fetch_access_by_viewer().await, expected);
}

#[sqlx::test]
async fn removed_follower_does_not_regain_friendship_by_following_again(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    LiveSession::start(&fixture.rider).await;

    fixture
        .rider
        .delete(format!("/followers/{}", fixture.friend.id))
        .await
        .assert_status(204);
    fixture.friend.follow(&fixture.rider).await;

    assert_eq!(fixture.fetch_access(&fixture.friend).await, PositionOnly);
}

#[sqlx::test]
async fn suspended_rider_is_hidden_from_friends_and_link(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    LiveSession::start(&fixture.rider).await;

    fixture.app.suspend_user(&fixture.rider).await;

    assert_eq!(fixture.fetch_access(&fixture.friend).await, Hidden);
    fixture.app.get(&fixture.link).await.assert_status(404);
}
