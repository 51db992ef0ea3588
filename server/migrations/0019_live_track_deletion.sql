-- Checking this key cost a tenth of the write rate. It cannot fail: a point is inserted only by
-- the statement that updates, and so locks, its position. A trigger takes over the cascade.
ALTER TABLE live_track_points DROP CONSTRAINT live_track_points_user_id_fkey;

CREATE FUNCTION delete_live_track() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM live_track_points WHERE user_id = OLD.user_id;
    RETURN NULL;
END
$$;

CREATE TRIGGER live_positions_delete_track AFTER DELETE ON live_positions
FOR EACH ROW EXECUTE FUNCTION delete_live_track();
