CREATE TABLE follows (
    follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    followee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (follower_id, followee_id),
    CONSTRAINT follows_distinct_users CHECK (follower_id <> followee_id)
);
CREATE INDEX follows_by_followee ON follows (followee_id, created_at, follower_id);
CREATE INDEX follows_by_follower ON follows (follower_id, created_at, followee_id);

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (blocker_id, blocked_id),
    CONSTRAINT blocks_distinct_users CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_by_blocked ON blocks (blocked_id, blocker_id);

-- The users that the caller blocks or is blocked by.
CREATE FUNCTION get_blocked_user_ids() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE ROWS 10 SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    caller_id uuid := get_current_user_id();
BEGIN
    RETURN QUERY
    SELECT blocked_id FROM blocks WHERE blocker_id = caller_id
    UNION ALL
    SELECT blocker_id FROM blocks WHERE blocked_id = caller_id;
END $$;

-- A block has no effect on a list that both users are members of.
CREATE FUNCTION are_both_members(target_list_id uuid, first_user_id uuid, second_user_id uuid)
RETURNS boolean LANGUAGE sql STABLE AS $$
    SELECT count(*) = 2 FROM memberships
    WHERE list_id = target_list_id AND user_id IN (first_user_id, second_user_id)
$$;

CREATE FUNCTION is_blocked_on_list(target_list_id uuid, other_user_id uuid)
RETURNS boolean LANGUAGE sql STABLE AS $$
    SELECT other_user_id IN (SELECT get_blocked_user_ids())
        AND NOT are_both_members(target_list_id, get_current_user_id(), other_user_id)
$$;

CREATE FUNCTION delete_follows_of_block() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    DELETE FROM follows
    WHERE (follower_id, followee_id)
        IN ((NEW.blocker_id, NEW.blocked_id), (NEW.blocked_id, NEW.blocker_id));
    RETURN NULL;
END $$;

CREATE TRIGGER delete_follows AFTER INSERT ON blocks
FOR EACH ROW EXECUTE FUNCTION delete_follows_of_block();

ALTER TABLE follows ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT (follower_id, followee_id), DELETE ON follows TO duely_app;

CREATE POLICY signed_in_users_read ON follows FOR SELECT
USING ((SELECT get_current_user_id()) IS NOT NULL);

CREATE POLICY follower_inserts ON follows FOR INSERT
WITH CHECK (
    follower_id = (SELECT get_current_user_id())
    AND followee_id NOT IN (SELECT get_blocked_user_ids())
);

CREATE POLICY either_user_deletes ON follows FOR DELETE
USING ((SELECT get_current_user_id()) IN (follower_id, followee_id));

ALTER TABLE blocks ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT (blocker_id, blocked_id), DELETE ON blocks TO duely_app;

CREATE POLICY blocker_manages ON blocks
USING (blocker_id = (SELECT get_current_user_id()));

CREATE POLICY block_prevents_sharing ON memberships AS RESTRICTIVE FOR INSERT
WITH CHECK (user_id NOT IN (SELECT get_blocked_user_ids()));
