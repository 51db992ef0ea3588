/** Append only: entry N takes the schema from `user_version` N to N + 1. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    owner_id TEXT,
    sport TEXT NOT NULL,
    title TEXT NOT NULL,
    status TEXT NOT NULL,
    was_live INTEGER NOT NULL,
    started_at_ms INTEGER NOT NULL,
    ended_at_ms INTEGER NOT NULL,
    recorded_started_at_ms INTEGER,
    recorded_ended_at_ms INTEGER,
    point_count INTEGER NOT NULL,
    distance_m REAL NOT NULL,
    moving_time_s REAL NOT NULL,
    avg_speed_ms REAL NOT NULL,
    max_speed_ms REAL NOT NULL,
    max_alt_m REAL,
    max_climb_ms REAL NOT NULL,
    ascent_m REAL NOT NULL,
    descent_m REAL NOT NULL,
    thumbnail_polyline TEXT NOT NULL,
    is_on_server INTEGER NOT NULL,
    needs_download INTEGER NOT NULL,
    upload_error_code TEXT
  );
  CREATE INDEX sessions_by_start ON sessions (started_at_ms DESC);

  CREATE TABLE track_points (
    session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    timestamp_ms INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    alt_m REAL,
    accuracy_m REAL,
    speed_ms REAL,
    PRIMARY KEY (session_id, timestamp_ms)
  ) WITHOUT ROWID;

  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    lat REAL,
    lon REAL,
    taken_at_ms INTEGER NOT NULL,
    byte_count INTEGER NOT NULL,
    has_file INTEGER NOT NULL,
    upload_state TEXT NOT NULL,
    upload_id TEXT,
    bytes_sent INTEGER NOT NULL,
    upload_error_code TEXT
  );
  CREATE INDEX photos_by_session ON photos (session_id, taken_at_ms);

  CREATE TABLE orphaned_photo_files (photo_id TEXT PRIMARY KEY) WITHOUT ROWID;
  CREATE TRIGGER record_orphaned_photo_file AFTER DELETE ON photos BEGIN
    INSERT OR IGNORE INTO orphaned_photo_files VALUES (old.id);
  END;

  CREATE TABLE tombstones (
    id TEXT PRIMARY KEY,
    owner_id TEXT NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE live_session (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    state TEXT NOT NULL
  );

  CREATE TABLE pending_requests (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    owner_id TEXT NOT NULL,
    resource TEXT NOT NULL,
    kind TEXT NOT NULL,
    payload TEXT NOT NULL
  )
  `,
  `
  CREATE TABLE packed_tracks (
    session_id TEXT PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
    points BLOB NOT NULL
  )
  `,
];
