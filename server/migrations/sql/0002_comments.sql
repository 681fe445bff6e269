CREATE TABLE comments (
    id uuid PRIMARY KEY,
    list_id uuid NOT NULL REFERENCES lists ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 1000),
    up_count integer NOT NULL DEFAULT 0,
    down_count integer NOT NULL DEFAULT 0,
    -- Read under the list's lock, so the thread's order is the order of the commits.
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    UNIQUE (id, list_id)
);
CREATE INDEX comments_by_list ON comments (list_id, created_at, id);
CREATE INDEX comments_by_author ON comments (author_id, list_id);

-- Serializes comments and reactions with the list's other writes. Unlike
-- increment_list_version, it accepts non-members and leaves the version unchanged.
CREATE FUNCTION lock_visible_list(target_list_id uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM FROM lists
    WHERE id = target_list_id AND (visibility = 'public' OR id IN (SELECT get_member_list_ids()))
    FOR NO KEY UPDATE;
END $$;

-- The users whose comments on the list the caller does not see: those blocked by the caller and,
-- while the list is public, those blocked by its owner.
CREATE FUNCTION get_hidden_author_ids(target_list_id uuid) RETURNS SETOF uuid
LANGUAGE plpgsql STABLE ROWS 1 SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    caller_id uuid := get_current_user_id();
    public_owner_id uuid := (
        SELECT owner_id FROM lists WHERE id = target_list_id AND visibility = 'public'
    );
BEGIN
    RETURN QUERY
    SELECT blocked_id FROM blocks
    WHERE blocker_id IN (caller_id, public_owner_id)
        AND blocked_id <> caller_id
        AND NOT are_both_members(target_list_id, blocker_id, blocked_id);
END $$;

CREATE FUNCTION count_hidden_comments(target_list_id uuid) RETURNS integer
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN (
        SELECT count(*) FROM comments
        WHERE list_id = target_list_id
            AND author_id IN (SELECT get_hidden_author_ids(target_list_id))
    );
END $$;

CREATE FUNCTION update_comment_count() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    UPDATE lists
    SET comment_count = comment_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
    WHERE id = coalesce(NEW.list_id, OLD.list_id);
    RETURN NULL;
END $$;

CREATE TRIGGER update_comment_count AFTER INSERT OR DELETE ON comments
FOR EACH ROW EXECUTE FUNCTION update_comment_count();

ALTER TABLE comments ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT (id, list_id, author_id, body), DELETE ON comments TO duely_app;

-- Authors read their own comments even on lists that they have left, for their data export.
CREATE POLICY list_viewers_read ON comments FOR SELECT
USING (
    author_id = (SELECT get_current_user_id())
    OR (
        (
            list_id IN (SELECT get_member_list_ids())
            OR EXISTS (SELECT FROM lists WHERE lists.id = comments.list_id)
        )
        AND author_id NOT IN (SELECT get_hidden_author_ids(list_id))
    )
);

CREATE POLICY list_viewers_insert ON comments FOR INSERT
WITH CHECK (
    author_id = (SELECT get_current_user_id())
    AND EXISTS (
        SELECT FROM lists
        WHERE lists.id = comments.list_id AND NOT is_blocked_on_list(lists.id, lists.owner_id)
    )
);

CREATE POLICY author_deletes ON comments FOR DELETE
USING (author_id = (SELECT get_current_user_id()));
