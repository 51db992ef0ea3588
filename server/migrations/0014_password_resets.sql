-- The user's latest reset code.
CREATE TABLE password_resets (
    user_id       uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code_hash     text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    created_at    timestamptz NOT NULL DEFAULT now()
);
