-- Identifies a position without naming its user, so that a withdrawal can outlive the account.
ALTER TABLE live_positions ADD COLUMN id bigint GENERATED ALWAYS AS IDENTITY;

-- Positions that recently stopped being public. A replica's snapshot may still hold them.
-- Triggers fill the table, so that cascading deletions and operator commands are covered too.
CREATE TABLE live_withdrawals (
    position_id    bigint NOT NULL,
    transaction_id xid8 NOT NULL DEFAULT pg_current_xact_id(),
    created_at     timestamptz NOT NULL DEFAULT clock_timestamp()
);

CREATE FUNCTION withdraw_position() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO live_withdrawals (position_id) VALUES (OLD.id);
    RETURN NULL;
END
$$;

CREATE TRIGGER live_positions_withdraw_deleted AFTER DELETE ON live_positions
FOR EACH ROW EXECUTE FUNCTION withdraw_position();

CREATE TRIGGER live_positions_withdraw_ended AFTER UPDATE OF is_ended ON live_positions
FOR EACH ROW WHEN (NEW.is_ended AND NOT OLD.is_ended) EXECUTE FUNCTION withdraw_position();

CREATE FUNCTION withdraw_position_of_user() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO live_withdrawals (position_id) SELECT id FROM live_positions WHERE user_id = NEW.id;
    RETURN NULL;
END
$$;

CREATE TRIGGER users_withdraw_position AFTER UPDATE OF live_visibility, suspended_at ON users
FOR EACH ROW WHEN (
    OLD.live_visibility <> NEW.live_visibility OR OLD.suspended_at IS DISTINCT FROM NEW.suspended_at
)
EXECUTE FUNCTION withdraw_position_of_user();
