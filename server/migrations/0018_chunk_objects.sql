-- Chunks are staged in the object store, because their WAL delayed the commits of live positions.
-- `data` holds the chunks of uploads that began before this migration.
ALTER TABLE photo_chunks
    ADD COLUMN object_id uuid,
    ALTER COLUMN data DROP NOT NULL,
    ADD CHECK (num_nonnulls(object_id, data) = 1);

CREATE TRIGGER photo_chunks_record_orphaned_object AFTER DELETE ON photo_chunks
FOR EACH ROW WHEN (OLD.object_id IS NOT NULL) EXECUTE FUNCTION record_orphaned_object();

-- The finished file, or the chunks of an incomplete upload.
CREATE FUNCTION list_object_ids(photo photos) RETURNS uuid[] LANGUAGE sql STABLE
RETURN array_remove(
    ARRAY(SELECT object_id FROM photo_chunks WHERE upload_id = photo.upload_id) || photo.object_id,
    NULL
);
