-- Requests run as duely_app, which owns nothing and therefore cannot bypass a policy.
-- Roles are cluster-wide: another database may have created it, possibly at this moment.
DO $$
BEGIN
    IF to_regrole('duely_app') IS NULL THEN
        CREATE ROLE duely_app NOLOGIN;
    END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
END $$;

DO $$
BEGIN
    GRANT duely_app TO CURRENT_USER;
EXCEPTION WHEN unique_violation THEN NULL;
END $$;

GRANT USAGE ON SCHEMA public TO duely_app;
ALTER DEFAULT PRIVILEGES REVOKE EXECUTE ON FUNCTIONS FROM PUBLIC;
ALTER DEFAULT PRIVILEGES GRANT EXECUTE ON FUNCTIONS TO duely_app;

-- Null until authenticate_session succeeds in this transaction, and then no policy passes.
CREATE FUNCTION get_current_user_id() RETURNS uuid
LANGUAGE sql STABLE
RETURN nullif(current_setting('duely.user_id', true), '')::uuid;
