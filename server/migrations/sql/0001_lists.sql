CREATE TABLE lists (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 80),
    description text CHECK (char_length(description) <= 500),
    deadline date CHECK (deadline BETWEEN '1970-01-01' AND '2199-12-31'),
    visibility text NOT NULL DEFAULT 'private' CHECK (visibility IN ('private', 'public')),
    published_at timestamptz,
    version integer NOT NULL DEFAULT 1,
    task_count integer NOT NULL DEFAULT 0,
    done_count integer NOT NULL DEFAULT 0,
    up_count integer NOT NULL DEFAULT 0,
    down_count integer NOT NULL DEFAULT 0,
    comment_count integer NOT NULL DEFAULT 0,
    field_timestamps jsonb NOT NULL DEFAULT '{}',
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON lists (owner_id);

CREATE TABLE memberships (
    list_id uuid NOT NULL REFERENCES lists ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    role text NOT NULL CHECK (role IN ('owner', 'editor')),
    added_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    PRIMARY KEY (list_id, user_id)
);
CREATE INDEX ON memberships (user_id, list_id);

CREATE TABLE favorites (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    list_id uuid NOT NULL REFERENCES lists ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, list_id)
);
CREATE INDEX ON favorites (list_id);

-- Policies use this as `list_id IN (SELECT get_member_list_ids())`, which PostgreSQL evaluates
-- once per statement instead of once per row.
CREATE FUNCTION get_member_list_ids() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp ROWS 50 AS $$
BEGIN
    RETURN QUERY SELECT list_id FROM memberships WHERE user_id = get_current_user_id();
END $$;

ALTER TABLE lists ENABLE ROW LEVEL SECURITY;
GRANT SELECT, DELETE,
    INSERT (id, owner_id, title, description, deadline, visibility),
    UPDATE (title, description, deadline, visibility, field_timestamps, updated_at)
    ON lists TO duely_app;
-- The owner term admits a new list before the trigger has added its owner's membership.
CREATE POLICY read_visible ON lists FOR SELECT USING (
    owner_id = (SELECT get_current_user_id())
    OR (visibility = 'public' AND (SELECT get_current_user_id()) IS NOT NULL)
    OR id IN (SELECT get_member_list_ids())
);
CREATE POLICY insert_as_owner ON lists FOR INSERT
    WITH CHECK (owner_id = (SELECT get_current_user_id()));
CREATE POLICY update_as_owner ON lists FOR UPDATE
    USING (owner_id = (SELECT get_current_user_id()));
CREATE POLICY delete_as_owner ON lists FOR DELETE
    USING (owner_id = (SELECT get_current_user_id()));

ALTER TABLE memberships ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT (list_id, user_id, role), DELETE ON memberships TO duely_app;
CREATE POLICY read_visible ON memberships FOR SELECT USING (
    list_id IN (SELECT get_member_list_ids())
    OR EXISTS (SELECT FROM lists WHERE lists.id = list_id)
);
CREATE POLICY share_as_owner ON memberships FOR INSERT WITH CHECK (
    role = 'editor'
    AND EXISTS (SELECT FROM lists WHERE lists.id = list_id AND owner_id = get_current_user_id())
);
CREATE POLICY leave_or_remove_as_owner ON memberships FOR DELETE USING (
    role = 'editor'
    AND (
        user_id = (SELECT get_current_user_id())
        OR EXISTS (SELECT FROM lists WHERE lists.id = list_id AND owner_id = get_current_user_id())
    )
);

ALTER TABLE favorites ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT (user_id, list_id), DELETE ON favorites TO duely_app;
CREATE POLICY manage_own ON favorites
    USING (user_id = (SELECT get_current_user_id()))
    WITH CHECK (
        user_id = (SELECT get_current_user_id())
        AND EXISTS (SELECT FROM lists WHERE lists.id = list_id)
    );

-- Locks the list for a member's write. Returns no row for anyone else.
-- A function, because an UPDATE policy that admitted editors would let them edit the metadata.
CREATE FUNCTION increment_list_version(target_list_id uuid)
RETURNS TABLE (
    id uuid, version integer, role text, title text, deadline date, visibility text,
    member_ids uuid[]
)
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp ROWS 1 AS $$
BEGIN
    UPDATE lists SET version = lists.version + 1
    FROM memberships
    WHERE lists.id = target_list_id
        AND memberships.list_id = target_list_id
        AND memberships.user_id = get_current_user_id();
    IF NOT FOUND THEN
        RETURN;
    END IF;

    -- A second statement, so that it sees what the previous holder of the lock committed.
    RETURN QUERY
    SELECT lists.id, lists.version, caller.role, lists.title, lists.deadline,
        lists.visibility, ARRAY(SELECT user_id FROM memberships WHERE list_id = target_list_id)
    FROM lists
    JOIN memberships AS caller
        ON caller.list_id = lists.id AND caller.user_id = get_current_user_id()
    WHERE lists.id = target_list_id;
END $$;

-- The users to tell when a list changes or disappears. Only members get an answer.
CREATE FUNCTION get_list_favoriter_ids(target_list_id uuid) RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN QUERY
    SELECT user_id FROM favorites
    WHERE list_id = target_list_id AND target_list_id IN (SELECT get_member_list_ids());
END $$;

CREATE FUNCTION add_owner_membership() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO memberships (list_id, user_id, role, added_at)
    VALUES (NEW.id, NEW.owner_id, 'owner', NEW.created_at);
    RETURN NULL;
END $$;
CREATE TRIGGER add_owner_membership AFTER INSERT ON lists
    FOR EACH ROW EXECUTE FUNCTION add_owner_membership();

CREATE FUNCTION set_published_at() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    NEW.published_at := CASE WHEN NEW.visibility = 'public' THEN coalesce(NEW.published_at, now()) END;
    RETURN NEW;
END $$;
CREATE TRIGGER set_published_at BEFORE INSERT OR UPDATE OF visibility ON lists
    FOR EACH ROW EXECUTE FUNCTION set_published_at();

CREATE FUNCTION delete_former_member_favorite() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    DELETE FROM favorites USING lists
    WHERE favorites.user_id = OLD.user_id AND favorites.list_id = OLD.list_id
        AND lists.id = OLD.list_id AND lists.visibility = 'private';
    RETURN NULL;
END $$;
CREATE TRIGGER delete_former_member_favorite AFTER DELETE ON memberships
    FOR EACH ROW EXECUTE FUNCTION delete_former_member_favorite();

CREATE FUNCTION delete_non_member_favorites() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    DELETE FROM favorites
    WHERE list_id = NEW.id
        AND user_id NOT IN (SELECT user_id FROM memberships WHERE list_id = NEW.id);
    RETURN NULL;
END $$;
CREATE TRIGGER delete_non_member_favorites AFTER UPDATE OF visibility ON lists
    FOR EACH ROW WHEN (OLD.visibility = 'public' AND NEW.visibility = 'private')
    EXECUTE FUNCTION delete_non_member_favorites();
