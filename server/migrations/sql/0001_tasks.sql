CREATE TABLE tasks (
    id uuid PRIMARY KEY,
    list_id uuid NOT NULL REFERENCES lists ON DELETE CASCADE,
    title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 120),
    notes text CHECK (char_length(notes) <= 5000),
    due_date date CONSTRAINT due_date_in_range CHECK (due_date BETWEEN '1970-01-01' AND '2199-12-31'),
    assignee_id uuid,
    done boolean NOT NULL DEFAULT false,
    done_at timestamptz,
    position bigint NOT NULL,
    field_timestamps jsonb NOT NULL DEFAULT '{}',
    updated_at timestamptz NOT NULL DEFAULT now(),
    -- An assignee is always a member: leaving the list clears their assignments in it.
    FOREIGN KEY (list_id, assignee_id) REFERENCES memberships (list_id, user_id)
        ON DELETE SET NULL (assignee_id)
);
CREATE INDEX ON tasks (list_id, position, id);
CREATE INDEX ON tasks (list_id, assignee_id) WHERE assignee_id IS NOT NULL;

ALTER TABLE tasks ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE,
    UPDATE (title, notes, due_date, assignee_id, done, done_at, position, field_timestamps, updated_at)
    ON tasks TO duely_app;
CREATE POLICY read_visible ON tasks FOR SELECT USING (
    list_id IN (SELECT get_member_list_ids())
    OR EXISTS (SELECT FROM lists WHERE lists.id = list_id)
);
CREATE POLICY insert_as_member ON tasks FOR INSERT
    WITH CHECK (list_id IN (SELECT get_member_list_ids()));
CREATE POLICY update_as_member ON tasks FOR UPDATE
    USING (list_id IN (SELECT get_member_list_ids()));
CREATE POLICY delete_as_member ON tasks FOR DELETE
    USING (list_id IN (SELECT get_member_list_ids()));

-- These triggers keep lists.task_count and lists.done_count exact, so that the home screen reads
-- no tasks. They run once per statement, so a bulk write updates its list once.
CREATE FUNCTION count_inserted_or_deleted_tasks() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    direction integer := CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END;
    change record;
BEGIN
    FOR change IN
        SELECT list_id, count(*) AS task_count, count(*) FILTER (WHERE done) AS done_count
        FROM affected_tasks GROUP BY list_id
    LOOP
        UPDATE lists
        SET task_count = task_count + direction * change.task_count,
            done_count = done_count + direction * change.done_count
        WHERE id = change.list_id;
    END LOOP;
    RETURN NULL;
END $$;
CREATE TRIGGER count_inserted_tasks AFTER INSERT ON tasks REFERENCING NEW TABLE AS affected_tasks
    FOR EACH STATEMENT EXECUTE FUNCTION count_inserted_or_deleted_tasks();
CREATE TRIGGER count_deleted_tasks AFTER DELETE ON tasks REFERENCING OLD TABLE AS affected_tasks
    FOR EACH STATEMENT EXECUTE FUNCTION count_inserted_or_deleted_tasks();

CREATE FUNCTION count_updated_tasks() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    change record;
BEGIN
    FOR change IN
        SELECT list_id, sum(delta) AS done_count
        FROM (
            SELECT list_id, 1 AS delta FROM new_tasks WHERE done
            UNION ALL
            SELECT list_id, -1 FROM old_tasks WHERE done
        ) AS deltas
        GROUP BY list_id HAVING sum(delta) <> 0
    LOOP
        UPDATE lists SET done_count = done_count + change.done_count WHERE id = change.list_id;
    END LOOP;
    RETURN NULL;
END $$;
CREATE TRIGGER count_updated_tasks AFTER UPDATE ON tasks
    REFERENCING OLD TABLE AS old_tasks NEW TABLE AS new_tasks
    FOR EACH STATEMENT EXECUTE FUNCTION count_updated_tasks();
