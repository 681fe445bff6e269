-- reported_user_id is the reported user, or the author of the reported content.
CREATE TABLE reports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    reported_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    list_id uuid REFERENCES lists ON DELETE CASCADE,
    comment_id uuid REFERENCES comments ON DELETE CASCADE,
    message_id uuid REFERENCES messages ON DELETE CASCADE,
    target_type text NOT NULL GENERATED ALWAYS AS (
        CASE
            WHEN list_id IS NOT NULL THEN 'list'
            WHEN comment_id IS NOT NULL THEN 'comment'
            WHEN message_id IS NOT NULL THEN 'message'
            ELSE 'user'
        END
    ) STORED,
    target_id uuid NOT NULL GENERATED ALWAYS AS (
        coalesce(list_id, comment_id, message_id, reported_user_id)
    ) STORED,
    reason text NOT NULL CHECK (reason IN ('spam', 'harassment', 'inappropriate', 'other')),
    details text CHECK (char_length(details) BETWEEN 1 AND 500),
    created_at timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT reports_one_target CHECK (num_nonnulls(list_id, comment_id, message_id) <= 1),
    UNIQUE (reporter_id, target_type, target_id)
);
CREATE INDEX reports_by_reported_user ON reports (reported_user_id);
CREATE INDEX reports_by_list ON reports (list_id) WHERE list_id IS NOT NULL;
CREATE INDEX reports_by_comment ON reports (comment_id) WHERE comment_id IS NOT NULL;
CREATE INDEX reports_by_message ON reports (message_id) WHERE message_id IS NOT NULL;

ALTER TABLE reports ENABLE ROW LEVEL SECURITY;
GRANT SELECT,
    INSERT (reporter_id, reported_user_id, list_id, comment_id, message_id, reason, details),
    UPDATE (reason, details)
ON reports TO duely_app;

-- Reported content must be visible to the reporter and written by reported_user_id.
CREATE POLICY reporter_manages ON reports
USING (reporter_id = (SELECT get_current_user_id()))
WITH CHECK (
    reporter_id = (SELECT get_current_user_id())
    AND reported_user_id = CASE
        WHEN list_id IS NOT NULL
            THEN (SELECT owner_id FROM lists WHERE lists.id = reports.list_id)
        WHEN comment_id IS NOT NULL
            THEN (SELECT author_id FROM comments WHERE comments.id = reports.comment_id)
        WHEN message_id IS NOT NULL
            THEN (SELECT sender_id FROM messages WHERE messages.id = reports.message_id)
        ELSE reported_user_id
    END
);
