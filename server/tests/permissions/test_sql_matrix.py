"""The policies and grants by themselves: SQL as the application role, without the API."""

from string import Template

import asyncpg
import pytest

VIEWER_STATEMENTS = {
    "read list": "SELECT FROM lists WHERE id = '$list_id'",
    "read tasks": "SELECT FROM tasks WHERE list_id = '$list_id'",
    "read members": "SELECT FROM memberships WHERE list_id = '$list_id'",
    "add favorite": "INSERT INTO favorites (user_id, list_id) "
    "VALUES (get_current_user_id(), '$list_id')",
}
MEMBER_STATEMENTS = {
    "lock list": "SELECT FROM increment_list_version('$list_id')",
    "add task": "INSERT INTO tasks (id, list_id, title, position) "
    "VALUES (gen_random_uuid(), '$list_id', 'a', 1)",
    "edit task": "UPDATE tasks SET done = true WHERE id = '$task_id'",
    "delete task": "DELETE FROM tasks WHERE id = '$task_id'",
}
OWNER_STATEMENTS = {
    "edit list": "UPDATE lists SET title = 'a' WHERE id = '$list_id'",
    "delete list": "DELETE FROM lists WHERE id = '$list_id'",
    "share": "INSERT INTO memberships (list_id, user_id, role) "
    "VALUES ('$list_id', '$non_member_id', 'editor')",
    "remove member": "DELETE FROM memberships WHERE user_id = '$other_editor_id'",
}
FORBIDDEN_STATEMENTS = {
    "transfer list": "UPDATE lists SET owner_id = '$editor_id' WHERE id = '$list_id'",
    "set version": "UPDATE lists SET version = 1 WHERE id = '$list_id'",
    "change role": "UPDATE memberships SET role = 'owner' WHERE user_id = '$editor_id'",
    "add owner": "INSERT INTO memberships (list_id, user_id, role) "
    "VALUES ('$list_id', '$invitee_id', 'owner')",
    "remove owner": "DELETE FROM memberships WHERE user_id = '$owner_id'",
    "move task to a list": "UPDATE tasks SET list_id = '$list_id' WHERE id = '$task_id'",
    "create list for another": "INSERT INTO lists (id, owner_id, title) "
    "VALUES (gen_random_uuid(), '$invitee_id', 'a')",
    "add favorite for another": "INSERT INTO favorites (user_id, list_id) "
    "VALUES ('$other_editor_id', '$list_id')",
    "edit another profile": "UPDATE users SET display_name = 'aa' WHERE id = '$invitee_id'",
    "delete another user": "DELETE FROM users WHERE id = '$invitee_id'",
    "read auth subject": "SELECT auth_subject FROM users",
    "read token hash": "SELECT token_hash FROM sessions",
    "read another session": "SELECT id FROM sessions WHERE user_id = '$invitee_id'",
    "delete another session": "DELETE FROM sessions WHERE user_id = '$invitee_id'",
    "read another feed": "SELECT FROM notifications WHERE recipient_id = '$other_editor_id'",
    "mark another feed": "UPDATE notifications SET read_at = now() "
    "WHERE recipient_id = '$other_editor_id'",
    "insert notification": "INSERT INTO notifications (recipient_id, actor_id, type) "
    "VALUES (get_current_user_id(), '$invitee_id', 'follow')",
    "set another's preferences": "INSERT INTO notification_prefs VALUES ('$invitee_id')",
    "use another's idempotency key": "INSERT INTO idempotency_keys (user_id, key) "
    "VALUES ('$invitee_id', 'a')",
}
STATEMENTS = VIEWER_STATEMENTS | MEMBER_STATEMENTS | OWNER_STATEMENTS | FORBIDDEN_STATEMENTS
LEAVE_LIST = "DELETE FROM memberships WHERE user_id = get_current_user_id()"


async def is_allowed(connection, statement):
    """A refusal is either an error or a statement that affects no row."""
    await connection.execute("SAVEPOINT attempt")
    try:
        command_tag = await connection.execute(statement)
    except asyncpg.InsufficientPrivilegeError:
        return False
    finally:
        await connection.execute("ROLLBACK TO attempt")
    return not command_tag.endswith(" 0")


@pytest.mark.parametrize(
    ("role", "visibility", "expected_statements"),
    [
        ("owner", "private", VIEWER_STATEMENTS | MEMBER_STATEMENTS | OWNER_STATEMENTS),
        ("owner", "public", VIEWER_STATEMENTS | MEMBER_STATEMENTS | OWNER_STATEMENTS),
        ("editor", "private", VIEWER_STATEMENTS | MEMBER_STATEMENTS),
        ("editor", "public", VIEWER_STATEMENTS | MEMBER_STATEMENTS),
        ("non_member", "public", VIEWER_STATEMENTS),
        ("non_member", "private", {}),
        ("signed_out", "public", {}),
        ("signed_out", "private", {}),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
async def test_exactly_the_expected_statements_are_allowed(
    scenario, sql_as, role, expected_statements
):
    async with sql_as(scenario.users.get(role)) as connection:
        allowed_names = {
            name
            for name, statement in STATEMENTS.items()
            if await is_allowed(connection, Template(statement).substitute(scenario.ids))
        }

    assert allowed_names == set(expected_statements)


@pytest.mark.parametrize("visibility", ["private"])
@pytest.mark.parametrize(("role", "expected"), [("editor", True), ("owner", False)])
async def test_only_an_editor_may_leave(scenario, sql_as, role, expected):
    async with sql_as(scenario.users[role]) as connection:
        assert await is_allowed(connection, LEAVE_LIST) is expected


@pytest.mark.parametrize("visibility", ["public"])
@pytest.mark.parametrize("table", ["favorites", "push_tokens", "notification_prefs"])
async def test_personal_rows_are_hidden_from_the_lists_owner(scenario, sql_as, admin, table):
    editor = scenario.users["editor"]
    await editor.put(f"/lists/{scenario.ids['list_id']}/favorite")
    await editor.put("/me/push-token", json={"token": "token", "platform": "ios"})
    await editor.patch("/me/notification-prefs", json={"chat": False})

    async with sql_as(scenario.users["owner"]) as connection:
        assert await is_allowed(connection, f"SELECT FROM {table}") is False
    assert await admin.fetchval(f"SELECT count(*) FROM {table}") == 1
