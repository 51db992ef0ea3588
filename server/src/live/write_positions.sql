WITH input AS (
    SELECT
        unnest($1::uuid[]) AS user_id,
        unnest($2::uuid[]) AS token_id,
        unnest($3::timestamptz[]) AS updated_at,
        unnest($4::uuid[]) AS session_id,
        unnest($5::integer[]) AS sequence_number,
        unnest($6::sport[]) AS sport,
        unnest($7::float8[]) AS lat,
        unnest($8::float8[]) AS lon,
        unnest($9::float8[]) AS accuracy_m,
        unnest($10::float8[]) AS alt_m,
        unnest($11::float8[]) AS speed_ms,
        unnest($12::float8[]) AS climb_ms,
        unnest($13::float8[]) AS avg_speed_ms,
        unnest($14::float8[]) AS distance_m,
        unnest($15::float8[]) AS ascent_m,
        unnest($16::float8[]) AS descent_m,
        unnest($17::float8[]) AS max_speed_ms,
        unnest($18::float8[]) AS max_alt_m,
        unnest($19::float8[]) AS max_climb_ms,
        unnest($20::float8[]) AS battery_pct
), accepted AS (
    SELECT input.*
    FROM input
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
    RETURNING stored.user_id, stored.sequence_number, stored.updated_at, stored.lat, stored.lon,
        stored.alt_m, stored.speed_ms
)
INSERT INTO live_track_points (user_id, sequence_number, t, lat, lon, alt_m, speed_ms)
SELECT user_id, sequence_number, updated_at, lat, lon, alt_m, speed_ms FROM moved
RETURNING user_id
