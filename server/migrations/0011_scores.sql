CREATE TYPE discipline AS ENUM ('max_speed', 'max_altitude', 'max_climb', 'distance', 'ascent');

-- Derived from `sessions`. A partition per discipline gives the planner separate statistics
-- for `value`, whose scale differs between disciplines.
CREATE TABLE scores (
    user_id     uuid NOT NULL,
    session_id  uuid NOT NULL,
    -- The upper bound also refuses NaN, which PostgreSQL sorts above every number.
    value       double precision NOT NULL CHECK (value BETWEEN -500 AND 1e14),
    achieved_at timestamptz NOT NULL,
    discipline  discipline NOT NULL,
    sport       sport NOT NULL,
    -- The included columns serve the `following` scope and a user's own bests.
    PRIMARY KEY (user_id, session_id, discipline) INCLUDE (sport, value, achieved_at),
    FOREIGN KEY (user_id, session_id) REFERENCES sessions ON DELETE CASCADE
) PARTITION BY LIST (discipline);

CREATE TABLE scores_max_speed PARTITION OF scores FOR VALUES IN ('max_speed');
CREATE TABLE scores_max_altitude PARTITION OF scores FOR VALUES IN ('max_altitude');
CREATE TABLE scores_max_climb PARTITION OF scores FOR VALUES IN ('max_climb');
CREATE TABLE scores_distance PARTITION OF scores FOR VALUES IN ('distance');
CREATE TABLE scores_ascent PARTITION OF scores FOR VALUES IN ('ascent');

-- Each index holds every column, so that all filters are answered by an index-only scan.
CREATE INDEX scores_ranking_idx ON scores (value DESC, achieved_at, session_id, user_id)
    INCLUDE (discipline, sport);
CREATE INDEX scores_sport_ranking_idx ON scores (sport, value DESC, achieved_at, session_id, user_id)
    INCLUDE (discipline);
CREATE INDEX scores_period_idx ON scores (achieved_at)
    INCLUDE (value, session_id, user_id, discipline, sport);

CREATE INDEX users_suspended_idx ON users (id) WHERE suspended_at IS NOT NULL;

-- The planner inlines this function and drops the conditions whose parameter is NULL.
CREATE FUNCTION filter_scores(
    only_discipline   discipline,
    only_sport        sport,
    achieved_after    timestamptz,
    only_user_ids     uuid[],
    excluded_user_ids uuid[]
) RETURNS SETOF scores LANGUAGE sql STABLE AS $$
    SELECT * FROM scores
    WHERE discipline = only_discipline
        AND (only_sport IS NULL OR sport = only_sport)
        AND (achieved_after IS NULL OR achieved_at > achieved_after)
        AND (only_user_ids IS NULL OR user_id = ANY (only_user_ids))
        AND user_id <> ALL (excluded_user_ids)
$$;
