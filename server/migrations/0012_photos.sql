CREATE TABLE photos (
    upload_id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id             uuid NOT NULL,
    session_id          uuid NOT NULL,
    id                  uuid NOT NULL,
    lat                 double precision,
    lon                 double precision,
    taken_at            timestamptz NOT NULL,
    byte_count          integer NOT NULL,
    received_byte_count integer NOT NULL DEFAULT 0 CHECK (received_byte_count <= byte_count),
    -- Names the stored object. NULL while the upload is incomplete.
    object_id           uuid CHECK ((object_id IS NOT NULL) = (received_byte_count = byte_count)),
    updated_at          timestamptz NOT NULL DEFAULT now(),
    UNIQUE (user_id, session_id, id),
    FOREIGN KEY (user_id, session_id) REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX photos_incomplete_idx ON photos (upload_id) WHERE object_id IS NULL;

-- The parts of an S3 multipart upload have at least 5 MiB, so chunks are staged here.
CREATE TABLE photo_chunks (
    upload_id   uuid NOT NULL REFERENCES photos ON DELETE CASCADE,
    byte_offset integer NOT NULL,
    data        bytea NOT NULL,
    PRIMARY KEY (upload_id, byte_offset)
);
-- JPEG data does not compress.
ALTER TABLE photo_chunks ALTER COLUMN data SET STORAGE EXTERNAL;

-- Objects that may exist in the store although no photo refers to them: those being written and
-- those of deleted photos. After a crash, a job deletes what is listed here.
CREATE TABLE orphaned_objects (
    object_id  uuid PRIMARY KEY,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE FUNCTION record_orphaned_object() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO orphaned_objects (object_id) VALUES (OLD.object_id);
    RETURN NULL;
END
$$;

-- A trigger, so that deletions that cascade from a session or a user are covered too.
CREATE TRIGGER photos_record_orphaned_object AFTER DELETE ON photos
FOR EACH ROW WHEN (OLD.object_id IS NOT NULL) EXECUTE FUNCTION record_orphaned_object();
