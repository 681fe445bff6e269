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

-- The comments that the caller does not see: their author is blocked by the caller or, while the
-- list is public, by its owner. Only the two definer functions below can read this view.
CREATE VIEW hidden_comments WITH (security_invoker = true) AS
SELECT DISTINCT comments.id, comments.list_id
FROM comments
JOIN lists ON lists.id = comments.list_id
JOIN blocks ON blocks.blocked_id = comments.author_id
WHERE blocks.blocker_id IN (
        get_current_user_id(), CASE WHEN lists.visibility = 'public' THEN lists.owner_id END
    )
    AND comments.author_id <> get_current_user_id()
    AND NOT are_both_members(comments.list_id, blocks.blocker_id, comments.author_id);

CREATE FUNCTION is_comment_hidden(target_comment_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN EXISTS (SELECT FROM hidden_comments WHERE id = target_comment_id);
END $$;

CREATE FUNCTION count_hidden_comments(target_list_id uuid) RETURNS integer
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN (SELECT count(*) FROM hidden_comments WHERE list_id = target_list_id);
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
        AND NOT is_comment_hidden(id)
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
