CREATE TYPE rider_status AS ENUM ('ok', 'needs_pickup', 'needs_help');

-- Every recent session of a user that the live API has seen. Holds no coordinates: after the end
-- of live, the row is the tombstone that keeps a delayed position from reviving the rider.
CREATE TABLE live_sessions (
    user_id               uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    session_id            uuid NOT NULL,
    -- Of two phones, the session with the higher value wins.
    arrival_order         bigint GENERATED ALWAYS AS IDENTITY,
    is_replaced           boolean NOT NULL DEFAULT false,
    -- The token that started publishing. Its logout ends the session.
    token_id              uuid,
    -- Positions up to this number are ignored, also after the session has resumed.
    ended_sequence_number integer NOT NULL DEFAULT -1,
    ended_at              timestamptz,
    updated_at            timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, session_id)
);

-- Each row is rewritten every 5 s. Free space in the page and the absence of an index on a
-- changing column keep those updates heap-only (HOT).
CREATE TABLE live_positions (
    user_id         uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    session_id      uuid NOT NULL,
    sequence_number integer NOT NULL DEFAULT -1,
    sport           sport NOT NULL,
    started_at      timestamptz NOT NULL,
    updated_at      timestamptz NOT NULL,
    lat             double precision NOT NULL,
    lon             double precision NOT NULL,
    accuracy_m      double precision,
    alt_m           double precision,
    speed_ms        double precision,
    climb_ms        double precision,
    avg_speed_ms    double precision NOT NULL DEFAULT 0,
    distance_m      double precision NOT NULL DEFAULT 0,
    ascent_m        double precision NOT NULL DEFAULT 0,
    descent_m       double precision NOT NULL DEFAULT 0,
    max_speed_ms    double precision NOT NULL DEFAULT 0,
    max_alt_m       double precision,
    max_climb_ms    double precision NOT NULL DEFAULT 0,
    battery_pct     smallint,
    rider_status    rider_status NOT NULL DEFAULT 'ok',
    -- Live ended with a status other than 'ok', so only friends and the link see the position.
    is_ended        boolean NOT NULL DEFAULT false
) WITH (fillfactor = 70);

CREATE TABLE live_track_points (
    user_id         uuid NOT NULL REFERENCES live_positions ON DELETE CASCADE,
    t               timestamptz NOT NULL,
    lat             double precision NOT NULL,
    lon             double precision NOT NULL,
    sequence_number integer NOT NULL,
    alt_m           real,
    speed_ms        real,
    PRIMARY KEY (user_id, sequence_number)
);
