-- Searches the small `users_suspended_idx` instead of reading the user's row for every request.
CREATE OR REPLACE VIEW valid_tokens AS
SELECT id, user_id
FROM tokens
WHERE expires_at > now()
    AND NOT EXISTS (SELECT FROM users WHERE users.id = tokens.user_id AND suspended_at IS NOT NULL);
