CREATE TABLE conversations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_a_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    user_b_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    last_sequence integer NOT NULL DEFAULT 1,
    last_message_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    -- Ordering the ids gives each pair one representation, so the pair is unique.
    CONSTRAINT conversations_ordered_users CHECK (user_a_id < user_b_id),
    UNIQUE (user_a_id, user_b_id)
);
CREATE INDEX conversations_by_user_b ON conversations (user_b_id);

CREATE TABLE messages (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    sequence integer NOT NULL,
    sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    recipient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    client_id uuid NOT NULL,
    body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 2000),
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    read_at timestamptz,
    UNIQUE (conversation_id, sequence),
    UNIQUE (sender_id, client_id)
);
CREATE INDEX messages_by_recipient ON messages (recipient_id);
CREATE INDEX unread_messages ON messages (conversation_id, recipient_id) WHERE read_at IS NULL;

ALTER TABLE conversations ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT (user_a_id, user_b_id), UPDATE (last_sequence, last_message_at)
ON conversations TO duely_app;

CREATE POLICY participants_manage ON conversations
USING (user_a_id = (SELECT get_current_user_id()) OR user_b_id = (SELECT get_current_user_id()))
WITH CHECK (
    (SELECT get_current_user_id()) IN (user_a_id, user_b_id)
    AND user_a_id NOT IN (SELECT get_blocked_user_ids())
    AND user_b_id NOT IN (SELECT get_blocked_user_ids())
);

ALTER TABLE messages ENABLE ROW LEVEL SECURITY;
GRANT SELECT,
    INSERT (conversation_id, sequence, sender_id, recipient_id, client_id, body),
    UPDATE (read_at)
ON messages TO duely_app;

CREATE POLICY participants_read ON messages FOR SELECT
USING (sender_id = (SELECT get_current_user_id()) OR recipient_id = (SELECT get_current_user_id()));

CREATE POLICY sender_inserts ON messages FOR INSERT
WITH CHECK (
    sender_id = (SELECT get_current_user_id())
    AND recipient_id NOT IN (SELECT get_blocked_user_ids())
    AND EXISTS (
        SELECT FROM conversations
        WHERE conversations.id = messages.conversation_id
            AND user_a_id = least(sender_id, recipient_id)
            AND user_b_id = greatest(sender_id, recipient_id)
    )
);

CREATE POLICY recipient_marks_read ON messages FOR UPDATE
USING (recipient_id = (SELECT get_current_user_id()));
