CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    auth_subject text NOT NULL UNIQUE,
    display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 2 AND 40),
    -- The C collation lets a prefix search use the index as a range.
    handle text COLLATE "C" UNIQUE CHECK (handle ~ '^[a-z0-9_]{3,20}$'),
    avatar_url text,
    created_at timestamptz NOT NULL DEFAULT now()
);

ALTER TABLE users ENABLE ROW LEVEL SECURITY;
GRANT SELECT (id, display_name, handle, avatar_url, created_at),
    UPDATE (display_name, handle), DELETE ON users TO duely_app;
CREATE POLICY read_when_signed_in ON users FOR SELECT
    USING ((SELECT get_current_user_id()) IS NOT NULL);
CREATE POLICY update_own ON users FOR UPDATE USING (id = (SELECT get_current_user_id()));
CREATE POLICY delete_own ON users FOR DELETE USING (id = (SELECT get_current_user_id()));

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    token_hash bytea NOT NULL UNIQUE,
    created_at timestamptz NOT NULL DEFAULT now(),
    last_used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

ALTER TABLE sessions ENABLE ROW LEVEL SECURITY;
GRANT SELECT (id, user_id, created_at, last_used_at), DELETE ON sessions TO duely_app;
CREATE POLICY manage_own ON sessions USING (user_id = (SELECT get_current_user_id()));

CREATE TABLE idempotency_keys (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    key text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, key)
);
CREATE INDEX ON idempotency_keys (created_at);

-- No grant and no policy: only authenticate_session uses this table.
ALTER TABLE idempotency_keys ENABLE ROW LEVEL SECURITY;

-- Sessions unused since this time have expired, and older rows of bookkeeping are pruned.
CREATE FUNCTION get_expiry_cutoff() RETURNS timestamptz
LANGUAGE sql STABLE
RETURN now() - interval '90 days';

-- Finds or creates the user of a verified identity, and starts a session.
CREATE FUNCTION create_session(
    subject text, initial_display_name text, current_avatar_url text, new_token_hash bytea
) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
    WITH account AS (
        INSERT INTO users (auth_subject, display_name, avatar_url)
        VALUES (subject, initial_display_name, current_avatar_url)
        ON CONFLICT (auth_subject) DO UPDATE SET avatar_url = excluded.avatar_url
        RETURNING id
    )
    INSERT INTO sessions (user_id, token_hash) SELECT id, new_token_hash FROM account;
$$;

-- Begins every request: sets the transaction's user and records a write's idempotency key.
-- Returns no row for an unknown or expired token.
CREATE FUNCTION authenticate_session(presented_token_hash bytea, idempotency_key text DEFAULT NULL)
RETURNS TABLE (session_id uuid, user_id uuid, is_repeated boolean)
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    found_session sessions;
BEGIN
    SELECT * INTO found_session FROM sessions
    WHERE token_hash = presented_token_hash AND last_used_at > get_expiry_cutoff();
    IF NOT FOUND THEN
        RETURN;
    END IF;

    -- Recording use at most hourly keeps nearly all reads free of writes and locks.
    IF found_session.last_used_at < now() - interval '1 hour' THEN
        UPDATE sessions SET last_used_at = now()
        WHERE id = (SELECT id FROM sessions WHERE id = found_session.id FOR UPDATE SKIP LOCKED);
    END IF;

    PERFORM set_config('duely.user_id', found_session.user_id::text, true);
    session_id := found_session.id;
    user_id := found_session.user_id;
    is_repeated := false;

    -- A concurrent request with the same key waits here until the first one ends.
    IF idempotency_key IS NOT NULL THEN
        INSERT INTO idempotency_keys (user_id, key) VALUES (found_session.user_id, idempotency_key)
        ON CONFLICT DO NOTHING;
        is_repeated := NOT FOUND;
    END IF;
    RETURN NEXT;
END $$;

CREATE FUNCTION find_ended_sessions(session_ids uuid[]) RETURNS SETOF uuid
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
    SELECT unnest(session_ids)
    EXCEPT
    SELECT id FROM sessions WHERE id = ANY (session_ids) AND last_used_at > get_expiry_cutoff();
$$;
