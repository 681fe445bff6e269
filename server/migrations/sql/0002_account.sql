-- The lists whose members, comments or totals change when the caller's account is deleted.
CREATE FUNCTION get_account_list_ids() RETURNS SETOF uuid LANGUAGE sql STABLE AS $$
    SELECT get_member_list_ids()
    UNION SELECT list_id FROM comments WHERE author_id = get_current_user_id()
    UNION SELECT list_id FROM reactions WHERE user_id = get_current_user_id()
$$;

-- Prepares the deletion of the caller's account: locks it, increments the version of each list
-- that the deletion changes, and returns the users who have those lists cached.
CREATE FUNCTION lock_account()
RETURNS TABLE (list_id uuid, version integer, user_ids uuid[])
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    -- Other writers lock a list before they reference a user, so the same order is used here.
    PERFORM FROM lists WHERE id IN (SELECT get_account_list_ids()) ORDER BY id FOR NO KEY UPDATE;
    PERFORM FROM users WHERE id = get_current_user_id() FOR UPDATE;

    -- The ids are read again to include a list that was shared before the user's row was locked.
    RETURN QUERY
    UPDATE lists SET version = lists.version + 1
    WHERE id IN (SELECT get_account_list_ids())
    RETURNING lists.id, lists.version, ARRAY(
        SELECT user_id FROM memberships WHERE memberships.list_id = lists.id
        UNION
        SELECT user_id FROM favorites WHERE favorites.list_id = lists.id
    );
END $$;
