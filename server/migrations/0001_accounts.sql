CREATE TYPE sport AS ENUM (
    'kite', 'wind', 'paragliding', 'hang_gliding', 'ski', 'snowboard', 'bike', 'run', 'hike', 'other'
);
CREATE TYPE units AS ENUM ('metric', 'imperial');
CREATE TYPE theme AS ENUM ('system', 'dark', 'daylight');
CREATE TYPE live_visibility AS ENUM ('everyone', 'friends');

CREATE TABLE users (
    id               uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Trimmed and lower-cased by the server.
    email            text NOT NULL CONSTRAINT users_email_key UNIQUE,
    password_hash    text NOT NULL,
    display_name     text NOT NULL,
    units            units NOT NULL DEFAULT 'metric',
    battery_warn_pct smallint NOT NULL DEFAULT 20 CHECK (battery_warn_pct BETWEEN 10 AND 30),
    -- The secret of the follow link. NULL while publicFollow is off.
    follow_key       text,
    live_visibility  live_visibility NOT NULL DEFAULT 'everyone',
    speed_in_knots   boolean NOT NULL DEFAULT false,
    theme            theme NOT NULL DEFAULT 'system',
    keep_screen_on   boolean NOT NULL DEFAULT false,
    suspended_at     timestamptz,
    created_at       timestamptz NOT NULL DEFAULT now()
);

-- One row per signed-in device. Deleting the row revokes the JWT whose `jti` is its ID.
CREATE TABLE tokens (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX tokens_user_id_idx ON tokens (user_id);

CREATE VIEW valid_tokens AS
SELECT tokens.id, tokens.user_id
FROM tokens
JOIN users ON users.id = tokens.user_id
WHERE tokens.expires_at > now() AND users.suspended_at IS NULL;

CREATE TABLE follows (
    follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    followee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at  timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (follower_id, followee_id),
    CHECK (follower_id <> followee_id)
);
CREATE INDEX follows_followee_id_idx ON follows (followee_id);

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_id_idx ON blocks (blocked_id);

-- A block hides each of the two users from the other.
CREATE VIEW hidden_users (viewer_id, user_id) AS
SELECT blocker_id, blocked_id FROM blocks
UNION ALL
SELECT blocked_id, blocker_id FROM blocks;
