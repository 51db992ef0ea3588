-- Session IDs come from the phone and are visible in GET /live, so they are scoped to their owner.
CREATE TABLE sessions (
    user_id            uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id                 uuid NOT NULL,
    sport              sport NOT NULL,
    title              text NOT NULL,
    started_at         timestamptz NOT NULL,
    ended_at           timestamptz NOT NULL,
    live               boolean NOT NULL,
    point_count        integer NOT NULL,
    distance_m         double precision NOT NULL,
    moving_time_s      double precision NOT NULL,
    avg_speed_ms       double precision NOT NULL,
    max_speed_ms       double precision NOT NULL,
    max_alt_m          double precision,
    max_climb_ms       double precision NOT NULL,
    ascent_m           double precision NOT NULL,
    descent_m          double precision NOT NULL,
    thumbnail_polyline text NOT NULL,
    -- False once an operator has removed the session from the scores.
    is_ranked          boolean NOT NULL DEFAULT true,
    uploaded_at        timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, id)
);
CREATE INDEX sessions_started_at_idx ON sessions (user_id, started_at, id);

-- Parallel arrays with one element per point: a quarter of the size of a row per point.
CREATE TABLE session_tracks (
    user_id      uuid NOT NULL,
    session_id   uuid NOT NULL,
    times        timestamptz[] NOT NULL,
    lats         double precision[] NOT NULL,
    lons         double precision[] NOT NULL,
    alts_m       double precision[] NOT NULL,
    accuracies_m double precision[] NOT NULL,
    speeds_ms    double precision[] NOT NULL,
    PRIMARY KEY (user_id, session_id),
    FOREIGN KEY (user_id, session_id) REFERENCES sessions ON DELETE CASCADE
);

-- Keeps a delayed or repeated upload from restoring a deleted session.
CREATE TABLE deleted_sessions (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    session_id uuid NOT NULL,
    PRIMARY KEY (user_id, session_id)
);
