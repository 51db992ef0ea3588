WITH accepted AS (
    SELECT input.*
    FROM unnest(
        $1::uuid[], $2::uuid[], $3::timestamptz[], $4::uuid[], $5::integer[], $6::sport[],
        $7::float8[], $8::float8[], $9::float8[], $10::float8[], $11::float8[], $12::float8[],
        $13::float8[], $14::float8[], $15::float8[], $16::float8[],
        $17::float8[], $18::float8[], $19::float8[], $20::float8[]
    ) AS input (
        user_id, token_id, updated_at, session_id, sequence_number, sport,
        lat, lon, accuracy_m, alt_m, speed_ms, climb_ms,
        avg_speed_ms, distance_m, ascent_m, descent_m,
        max_speed_ms, max_alt_m, max_climb_ms, battery_pct
    )
    JOIN valid_tokens AS token ON token.id = input.token_id AND token.user_id = input.user_id
    JOIN live_positions AS stored ON stored.user_id = input.user_id
    WHERE stored.session_id = input.session_id
        AND stored.sequence_number < input.sequence_number
        AND NOT stored.is_ended
    FOR NO KEY UPDATE OF stored SKIP LOCKED
), moved AS (
    UPDATE live_positions AS stored SET
        updated_at = accepted.updated_at,
        sequence_number = accepted.sequence_number,
        sport = accepted.sport,
        lat = accepted.lat,
        lon = accepted.lon,
        accuracy_m = accepted.accuracy_m,
        alt_m = accepted.alt_m,
        speed_ms = accepted.speed_ms,
        climb_ms = accepted.climb_ms,
        avg_speed_ms = accepted.avg_speed_ms,
        distance_m = accepted.distance_m,
        ascent_m = accepted.ascent_m,
        descent_m = accepted.descent_m,
        max_speed_ms = accepted.max_speed_ms,
        max_alt_m = accepted.max_alt_m,
        max_climb_ms = accepted.max_climb_ms,
        battery_pct = accepted.battery_pct
    FROM accepted
    WHERE stored.user_id = accepted.user_id
    RETURNING accepted.*
)
INSERT INTO live_track_points (user_id, sequence_number, t, lat, lon, alt_m, speed_ms)
SELECT user_id, sequence_number, updated_at, lat, lon, alt_m, speed_ms FROM moved
RETURNING user_id
