CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Folds letter case and accents, so that "jose" finds "José".
CREATE FUNCTION normalize_name(name text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lower(unaccent('unaccent', normalize(name, NFKC)));

ALTER TABLE users ADD COLUMN normalized_name text NOT NULL
    GENERATED ALWAYS AS (normalize_name(display_name)) STORED;
CREATE INDEX users_normalized_name_idx ON users USING gin (normalized_name gin_trgm_ops);
