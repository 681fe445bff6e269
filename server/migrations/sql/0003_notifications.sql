CREATE TABLE notifications (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    recipient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    actor_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    type text NOT NULL
        CHECK (type IN ('share', 'comment', 'due_change', 'follow', 'reaction', 'chat')),
    -- Real foreign keys, so that a notification is deleted with whatever it quotes.
    list_id uuid REFERENCES lists ON DELETE CASCADE,
    comment_id uuid REFERENCES comments ON DELETE CASCADE,
    conversation_id uuid REFERENCES conversations ON DELETE CASCADE,
    message_id uuid REFERENCES messages ON DELETE CASCADE,
    target_type text NOT NULL GENERATED ALWAYS AS (
        CASE
            WHEN conversation_id IS NOT NULL THEN 'conversation'
            WHEN comment_id IS NOT NULL THEN 'comment'
            WHEN list_id IS NOT NULL THEN 'list'
            ELSE 'user'
        END
    ) STORED,
    target_id uuid NOT NULL
        GENERATED ALWAYS AS (coalesce(conversation_id, comment_id, list_id, actor_id)) STORED,
    payload jsonb NOT NULL DEFAULT '{}',
    is_pushed boolean NOT NULL DEFAULT false,
    read_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    CHECK (recipient_id <> actor_id)
);
-- A large payload is mostly random task ids, which cost time to compress and barely shrink.
ALTER TABLE notifications ALTER payload SET STORAGE EXTERNAL;
CREATE INDEX ON notifications (recipient_id, created_at, id);
CREATE INDEX ON notifications (recipient_id) WHERE read_at IS NULL;
CREATE INDEX ON notifications (actor_id, recipient_id);
CREATE INDEX ON notifications (list_id, recipient_id) WHERE list_id IS NOT NULL;
CREATE INDEX ON notifications (comment_id) WHERE comment_id IS NOT NULL;
CREATE INDEX ON notifications (conversation_id) WHERE conversation_id IS NOT NULL;
CREATE INDEX ON notifications (message_id) WHERE message_id IS NOT NULL;

ALTER TABLE notifications ENABLE ROW LEVEL SECURITY;
GRANT SELECT, UPDATE (read_at) ON notifications TO duely_app;
CREATE POLICY manage_own ON notifications USING (recipient_id = (SELECT get_current_user_id()));

CREATE TABLE notification_prefs (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    share boolean NOT NULL DEFAULT true,
    comment boolean NOT NULL DEFAULT true,
    due_change boolean NOT NULL DEFAULT true,
    follow boolean NOT NULL DEFAULT true,
    reaction boolean NOT NULL DEFAULT true,
    chat boolean NOT NULL DEFAULT true
);

ALTER TABLE notification_prefs ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON notification_prefs TO duely_app;
CREATE POLICY manage_own ON notification_prefs USING (user_id = (SELECT get_current_user_id()));

-- The recipient's preference is on, and no reaction on this target was pushed in the last
-- 10 minutes. Not a definer: only create_notifications can read another user's rows through it.
CREATE FUNCTION should_push(to_user_id uuid, new_type text, new_target_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
    IF EXISTS (
        SELECT FROM notification_prefs AS prefs
        WHERE prefs.user_id = to_user_id AND to_jsonb(prefs) -> new_type = 'false'
    ) THEN
        RETURN false;
    END IF;
    IF new_type <> 'reaction' THEN
        RETURN true;
    END IF;
    RETURN NOT EXISTS (
        SELECT FROM notifications
        WHERE recipient_id = to_user_id AND created_at > now() - interval '10 minutes'
            AND type = 'reaction' AND target_id = new_target_id AND is_pushed
    );
END $$;

-- Records one notification from the current user for each other recipient who can see the list.
-- `payload_overrides` maps a recipient's id to the payload fields that differ for them.
CREATE FUNCTION create_notifications(
    new_type text, recipient_ids uuid[], shared_payload jsonb, payload_overrides jsonb,
    new_list_id uuid, new_comment_id uuid, new_conversation_id uuid, new_message_id uuid
) RETURNS TABLE (
    id uuid, recipient_id uuid, target_type text, target_id uuid, is_pushed boolean,
    created_at timestamptz, unread_count bigint
)
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp ROWS 5 AS $$
DECLARE
    reaction_target_id uuid := coalesce(new_comment_id, new_list_id);
BEGIN
    IF new_type = 'reaction' THEN
        -- Concurrent reactions must see each other, or each would send a push.
        PERFORM pg_advisory_xact_lock(hashtextextended(reaction_target_id::text, 0));
    END IF;

    RETURN QUERY
    WITH created AS (
        INSERT INTO notifications AS item (
            recipient_id, actor_id, type, list_id, comment_id, conversation_id, message_id,
            payload, is_pushed
        )
        SELECT users.id, get_current_user_id(), new_type, new_list_id, new_comment_id,
            new_conversation_id, new_message_id,
            shared_payload || coalesce(payload_overrides -> users.id::text, '{}'),
            should_push(users.id, new_type, reaction_target_id)
        FROM users
        WHERE users.id = ANY (recipient_ids)
            AND users.id <> get_current_user_id()
            AND (
                new_list_id IS NULL
                OR users.id IN (SELECT user_id FROM memberships WHERE list_id = new_list_id)
                OR EXISTS (SELECT FROM lists WHERE lists.id = new_list_id AND visibility = 'public')
            )
        -- Skips a recipient whose account is being deleted, instead of failing on the foreign key.
        FOR KEY SHARE OF users
        RETURNING item.id, item.recipient_id, item.target_type, item.target_id, item.is_pushed,
            item.created_at
    )
    -- The subquery's snapshot does not include the new row.
    SELECT created.*, 1 + (
        SELECT count(*) FROM notifications AS earlier
        WHERE earlier.recipient_id = created.recipient_id AND earlier.read_at IS NULL
    )
    FROM created;
END $$;

-- The three triggers below delete notifications that quote what their recipient can no longer see.
CREATE FUNCTION delete_former_member_notifications() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    DELETE FROM notifications USING lists
    WHERE notifications.recipient_id = OLD.user_id AND notifications.list_id = OLD.list_id
        AND lists.id = OLD.list_id AND lists.visibility = 'private';

    -- A block takes effect on a list once one of its two users has left that list.
    DELETE FROM notifications USING blocks
    WHERE notifications.list_id = OLD.list_id AND OLD.user_id IN (blocker_id, blocked_id)
        AND (actor_id, recipient_id) IN ((blocker_id, blocked_id), (blocked_id, blocker_id));
    RETURN NULL;
END $$;
CREATE TRIGGER delete_former_member_notifications AFTER DELETE ON memberships
    FOR EACH ROW EXECUTE FUNCTION delete_former_member_notifications();

CREATE FUNCTION delete_non_member_notifications() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    DELETE FROM notifications
    WHERE list_id = NEW.id
        AND recipient_id NOT IN (SELECT user_id FROM memberships WHERE list_id = NEW.id);
    RETURN NULL;
END $$;
CREATE TRIGGER delete_non_member_notifications AFTER UPDATE OF visibility ON lists
    FOR EACH ROW WHEN (OLD.visibility = 'public' AND NEW.visibility = 'private')
    EXECUTE FUNCTION delete_non_member_notifications();

-- A list that both users are members of keeps its notifications.
CREATE FUNCTION delete_blocked_notifications() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    DELETE FROM notifications
    WHERE (actor_id, recipient_id)
            IN ((NEW.blocker_id, NEW.blocked_id), (NEW.blocked_id, NEW.blocker_id))
        AND NOT are_both_members(list_id, NEW.blocker_id, NEW.blocked_id);

    -- The blocked user's comments on the blocker's public lists are hidden from everyone.
    DELETE FROM notifications USING lists
    WHERE notifications.actor_id = NEW.blocked_id AND notifications.type = 'comment'
        AND lists.id = notifications.list_id
        AND lists.owner_id = NEW.blocker_id AND lists.visibility = 'public'
        AND NOT are_both_members(lists.id, NEW.blocker_id, NEW.blocked_id);
    RETURN NULL;
END $$;
CREATE TRIGGER delete_blocked_notifications AFTER INSERT ON blocks
    FOR EACH ROW EXECUTE FUNCTION delete_blocked_notifications();

-- Precedes the deletion of the caller's account, whose cascade would not name the recipients.
CREATE FUNCTION delete_caused_notifications() RETURNS TABLE (recipient_id uuid, unread_count bigint)
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
    WITH deleted AS (
        DELETE FROM notifications WHERE actor_id = get_current_user_id() RETURNING recipient_id
    )
    -- The subquery's snapshot still includes the deleted rows.
    SELECT recipient_id, (
        SELECT count(*) FROM notifications AS remaining
        WHERE remaining.recipient_id = deleted.recipient_id AND remaining.read_at IS NULL
            AND remaining.actor_id <> get_current_user_id()
    )
    FROM deleted GROUP BY recipient_id;
$$;
