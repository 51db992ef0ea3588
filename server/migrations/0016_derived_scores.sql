-- What `scores` holds for each session. `least` keeps a session dated in the future from staying
-- in the period filters.
CREATE VIEW derived_scores AS
SELECT user_id, id AS session_id, value, least(started_at, uploaded_at) AS achieved_at, discipline, sport
FROM sessions, LATERAL (VALUES
    ('max_speed'::discipline, max_speed_ms),
    ('max_altitude', max_alt_m),
    ('max_climb', max_climb_ms),
    ('distance', distance_m),
    ('ascent', ascent_m)
) AS results (discipline, value)
WHERE is_ranked AND value IS NOT NULL;

-- An index-only scan reads the table for rows that no vacuum has seen. Those are the newest rows,
-- which the period filters select, so vacuum after 1 % of growth instead of the default 20 %.
ALTER TABLE scores_max_speed SET (autovacuum_vacuum_insert_scale_factor = 0.01);
ALTER TABLE scores_max_altitude SET (autovacuum_vacuum_insert_scale_factor = 0.01);
ALTER TABLE scores_max_climb SET (autovacuum_vacuum_insert_scale_factor = 0.01);
ALTER TABLE scores_distance SET (autovacuum_vacuum_insert_scale_factor = 0.01);
ALTER TABLE scores_ascent SET (autovacuum_vacuum_insert_scale_factor = 0.01);
