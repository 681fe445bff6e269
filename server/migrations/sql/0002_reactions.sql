-- The target is the comment if comment_id is set, and otherwise the list.
CREATE TABLE reactions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    list_id uuid NOT NULL REFERENCES lists ON DELETE CASCADE,
    comment_id uuid,
    value smallint NOT NULL CHECK (value IN (1, -1)),
    created_at timestamptz NOT NULL DEFAULT now(),
    FOREIGN KEY (comment_id, list_id) REFERENCES comments (id, list_id) ON DELETE CASCADE,
    UNIQUE NULLS NOT DISTINCT (user_id, list_id, comment_id)
);
CREATE INDEX reactions_by_target ON reactions (list_id, comment_id);

-- Read under the list's lock, so a higher revision always belongs to newer totals.
CREATE SEQUENCE reaction_revisions;
GRANT USAGE ON SEQUENCE reaction_revisions TO duely_app;

CREATE FUNCTION update_reaction_counts() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    target_list_id uuid := coalesce(NEW.list_id, OLD.list_id);
    target_comment_id uuid := coalesce(NEW.comment_id, OLD.comment_id);
    up_delta integer := (NEW.value = 1 IS TRUE)::integer - (OLD.value = 1 IS TRUE)::integer;
    down_delta integer := (NEW.value = -1 IS TRUE)::integer - (OLD.value = -1 IS TRUE)::integer;
BEGIN
    IF target_comment_id IS NULL THEN
        UPDATE lists SET up_count = up_count + up_delta, down_count = down_count + down_delta
        WHERE id = target_list_id;
    ELSE
        UPDATE comments SET up_count = up_count + up_delta, down_count = down_count + down_delta
        WHERE id = target_comment_id;
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER update_reaction_counts AFTER INSERT OR UPDATE OR DELETE ON reactions
FOR EACH ROW EXECUTE FUNCTION update_reaction_counts();

ALTER TABLE reactions ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT (user_id, list_id, comment_id, value), UPDATE (value), DELETE
ON reactions TO duely_app;

-- Other users read only the totals on the target's row.
CREATE POLICY user_manages ON reactions
USING (user_id = (SELECT get_current_user_id()))
WITH CHECK (
    user_id = (SELECT get_current_user_id())
    AND EXISTS (
        SELECT FROM lists
        WHERE lists.id = reactions.list_id AND NOT is_blocked_on_list(lists.id, lists.owner_id)
    )
    AND (
        comment_id IS NULL
        OR EXISTS (
            SELECT FROM comments
            WHERE comments.id = reactions.comment_id
                AND NOT is_blocked_on_list(comments.list_id, comments.author_id)
        )
    )
);
