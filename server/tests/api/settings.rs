use serde_json::json;
use sqlx::PgPool;

use crate::util::TestApp;

#[sqlx::test]
async fn new_account_has_the_default_settings(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Mia").await;

    let account = user.get("/me").await.parse_json();

    let expected = json!({
        "id": user.id, "email": user.email, "displayName": "Mia", "createdAt": account["createdAt"],
        "units": "metric", "batteryWarnPct": 20, "publicFollow": false, "followUrl": null,
        "liveVisibility": "everyone", "speedInKnots": false, "theme": "system", "keepScreenOn": false,
    });
    assert_eq!(account, expected);
}

#[sqlx::test]
async fn update_changes_only_the_given_field(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Mia").await;
    let mut expected = user.get("/me").await.parse_json();

    for (field, value) in [
        ("displayName", json!("Мия")),
        ("units", json!("imperial")),
        ("batteryWarnPct", json!(30)),
        ("liveVisibility", json!("friends")),
        ("speedInKnots", json!(true)),
        ("theme", json!("daylight")),
        ("keepScreenOn", json!(true)),
    ] {
        expected[field] = value.clone();
        assert_eq!(
            user.update_settings(json!({ field: value })).await,
            expected
        );
    }
}

#[sqlx::test]
async fn update_names_the_invalid_field(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Mia").await;

    for (field, value) in [
        ("displayName", json!("ab")),
        ("batteryWarnPct", json!(9)),
        ("batteryWarnPct", json!(31)),
        ("units", json!("nautical")),
    ] {
        user.patch("/me")
            .json(json!({ field: value }))
            .await
            .assert_invalid_field(field);
    }
}

#[sqlx::test]
async fn follow_url_carries_a_128_bit_key_in_its_fragment(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Mia").await;

    let account = user.update_settings(json!({ "publicFollow": true })).await;

    let (page_url, follow_key) = account["followUrl"]
        .as_str()
        .unwrap()
        .split_once('#')
        .unwrap();
    assert_eq!(
        page_url,
        format!("https://gustline.test/follow/{}", user.id)
    );
    assert_eq!(follow_key.len(), 32);
    assert!(u128::from_str_radix(follow_key, 16).is_ok());
}
