use proptest::{
    collection::vec, prelude::*, sample::select, strategy::ValueTree, test_runner::TestRunner,
};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::start_app;
use crate::util::{Examples, Route, TestResponse, list_routes};

const RANDOM_CASE_COUNT: usize = 20;

fn list_extreme_values() -> Vec<Value> {
    let numbers = json!([
        0,
        -1,
        0.5,
        32_768,
        i32::MAX,
        i32::MIN,
        u64::MAX,
        1e308,
        -1e308,
        5e-324
    ]);
    let texts = json!([
        "",
        " ",
        "a\0b",
        "%\\",
        "'; --",
        "🪁\u{202e}İ",
        "a".repeat(5000),
        "NaN",
        "inf,-inf",
        "1e308,1e308,1e308,1e308",
        Uuid::nil(),
        format!("{}_{}", i64::MIN / 2000, Uuid::nil()),
    ]);
    let times = json!([
        "9999-12-31T23:59:60Z",
        "0000-01-01T00:00:00Z",
        "-200000-01-01T00:00:00Z",
        "+200000-01-01T00:00:00Z",
    ]);
    let other_types = json!([null, true, [], {}]);
    [numbers, texts, times, other_types]
        .iter()
        .flat_map(|values| values.as_array().unwrap().clone())
        .collect()
}

/// The JSON pointers of all values below `pointer`. The last element stands for its array.
fn list_pointers(value: &Value, pointer: &str) -> Vec<String> {
    let children: Vec<_> = match value {
        Value::Object(members) => members
            .iter()
            .map(|(key, child)| (key.clone(), child))
            .collect(),
        Value::Array(items) => vec![((items.len() - 1).to_string(), &items[items.len() - 1])],
        _ => Vec::new(),
    };
    let mut pointers = Vec::new();
    for (key, child) in children {
        let child_pointer = format!("{pointer}/{key}");
        pointers.extend(list_pointers(child, &child_pointer));
        pointers.push(child_pointer);
    }
    pointers
}

/// Sends the route's example with the values at the given pointers replaced.
async fn send_edited_example(route: &Route, examples: &Examples, edits: &[(String, Value)]) {
    let mut input = examples.get_input(&route.operation_id).clone();
    // The server skips a write that repeats a stored ID.
    let id_pointer = if route.operation_id == "publishLivePosition" {
        "/body/sessionId"
    } else {
        "/body/id"
    };
    for (pointer, value) in [&[(id_pointer.to_owned(), json!(Uuid::new_v4()))], edits].concat() {
        if let Some(target) = input.pointer_mut(&pointer) {
            *target = value;
        }
    }
    let response = route.build_request(&examples.user, &input).await;
    assert_handled(route, &response, &format!("{edits:?}"));
}

/// A request is handled when it succeeds or is refused with the API's error shape.
fn assert_handled(route: &Route, response: &TestResponse, case: &str) {
    let has_error_shape = || route.method == "HEAD" || response.parse_json()["code"].is_string();
    let is_handled =
        response.status.is_success() || (response.status.is_client_error() && has_error_shape());
    assert!(
        is_handled,
        "{} with {case:.300}: {response:?}",
        route.operation_id
    );
}

fn generate_value() -> impl Strategy<Value = Value> {
    prop_oneof![
        select(list_extreme_values()),
        any::<i32>().prop_map(Value::from),
        any::<f64>().prop_map(Value::from),
        (-200.0..200.0).prop_map(Value::from),
        "(?s).{0,30}".prop_map(Value::from),
    ]
}

fn generate_sample<T>(runner: &mut TestRunner, strategy: impl Strategy<Value = T>) -> T {
    strategy.new_tree(runner).unwrap().current()
}

#[sqlx::test]
async fn no_extreme_value_in_any_field_gives_a_server_error(pool: PgPool) {
    let (app, _smtp_server) = start_app(pool).await;
    let template = Examples::create(&app).await;

    for route in list_routes() {
        for pointer in list_pointers(template.get_input(&route.operation_id), "") {
            // An accepted value can change the password or end the live session.
            let examples = Examples::create(&app).await;
            for value in list_extreme_values() {
                send_edited_example(&route, &examples, &[(pointer.clone(), value)]).await;
            }
        }
    }
}

#[sqlx::test]
async fn no_random_combination_of_values_gives_a_server_error(pool: PgPool) {
    let (app, _smtp_server) = start_app(pool).await;
    let mut runner = TestRunner::deterministic();

    for route in list_routes() {
        let examples = Examples::create(&app).await;
        let pointers = list_pointers(examples.get_input(&route.operation_id), "");
        if pointers.is_empty() {
            continue;
        }
        for _ in 0..RANDOM_CASE_COUNT {
            let edits = generate_sample(
                &mut runner,
                vec((select(pointers.clone()), generate_value()), 1..4),
            );
            send_edited_example(&route, &examples, &edits).await;
        }
    }
}

#[sqlx::test]
async fn no_malformed_or_oversized_body_gives_a_server_error(pool: PgPool) {
    let (app, _smtp_server) = start_app(pool).await;
    let mut runner = TestRunner::deterministic();

    for route in list_routes() {
        let examples = Examples::create(&app).await;
        let input = examples.get_input(&route.operation_id);
        let json = input["body"].to_string().into_bytes();
        let bodies = [
            Vec::new(),
            json[..generate_sample(&mut runner, 0..json.len())].to_vec(),
            generate_sample(&mut runner, vec(any::<u8>(), 1..200)),
            br#"{"lat": 1e999, "title": "\ud800"}"#.to_vec(),
            vec![b'['; 10_000],
            vec![b' '; 11 << 20],
        ];
        for (index, body) in bodies.into_iter().enumerate() {
            let response = route.build_request(&examples.user, input).body(body).await;
            assert_handled(&route, &response, &format!("body {index}"));
        }
    }
}
