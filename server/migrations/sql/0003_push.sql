CREATE TABLE push_tokens (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    token text NOT NULL UNIQUE,
    platform text NOT NULL CHECK (platform IN ('ios', 'android')),
    updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON push_tokens (user_id);
CREATE INDEX ON push_tokens (session_id);

ALTER TABLE push_tokens ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON push_tokens TO duely_app;
CREATE POLICY read_own ON push_tokens FOR SELECT USING (user_id = (SELECT get_current_user_id()));

-- A token identifies a phone, so it moves to whoever signed in there last.
CREATE FUNCTION register_push_token(own_session_id uuid, new_token text, new_platform text)
RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
    DELETE FROM push_tokens
    WHERE session_id = own_session_id AND user_id = get_current_user_id() AND token <> new_token;

    INSERT INTO push_tokens (user_id, session_id, token, platform)
    SELECT user_id, id, new_token, new_platform FROM sessions
    WHERE id = own_session_id AND user_id = get_current_user_id()
    ON CONFLICT (token) DO UPDATE
    SET user_id = excluded.user_id, session_id = excluded.session_id,
        platform = excluded.platform, updated_at = now();
$$;

-- An intent refers to its notification instead of copying it, so both are erased together.
CREATE TABLE push_intents (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    notification_id uuid NOT NULL REFERENCES notifications ON DELETE CASCADE,
    type text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON push_intents (user_id);
CREATE INDEX ON push_intents (notification_id);
CREATE INDEX ON push_intents (created_at);

ALTER TABLE push_intents ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON push_intents TO duely_app;
CREATE POLICY read_own ON push_intents FOR SELECT USING (user_id = (SELECT get_current_user_id()));

-- Records nothing when the notification has been deleted in the meantime.
CREATE FUNCTION record_push_intent(to_user_id uuid, push_type text, pushed_notification_id uuid)
RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO push_intents (user_id, notification_id, type)
    SELECT to_user_id, id, push_type FROM notifications
    WHERE id = pushed_notification_id AND recipient_id = to_user_id
    FOR KEY SHARE;
END $$;

CREATE FUNCTION prune_expired_rows() RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
    DELETE FROM sessions WHERE last_used_at <= get_expiry_cutoff();
    DELETE FROM idempotency_keys WHERE created_at <= get_expiry_cutoff();
    DELETE FROM push_intents WHERE created_at <= get_expiry_cutoff();
$$;
