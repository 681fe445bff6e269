import pytest

from tests.support.api_user import sign_in
from tests.support.factories import create_list, create_task, get_list, read_json
from tests.support.social import (
    create_comment,
    create_public_list,
    favorite_list,
    follow_user,
    get_items,
    react_to_comment,
    react_to_list,
    send_message,
)

SELECT_TABLE_NAMES = """
    SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'alembic_version'
"""


async def dump_tables(admin):
    """Return the text of every row of every table in the catalog, by table name."""
    return {
        name: await admin.fetchval(
            f"SELECT coalesce(string_agg(t::text, '' ORDER BY t::text), '') FROM {name} AS t"
        )
        for (name,) in await admin.fetch(SELECT_TABLE_NAMES)
    }


def find_tables_with_traces(tables, user):
    """Maya's subject, display name and handle all contain her first name."""
    traces = (user.id, "maya", "okafor")
    return {name for name, text in tables.items() if any(trace in text.lower() for trace in traces)}


@pytest.fixture
async def failing_commit(admin):
    """Fail the transaction that deletes a user, after every cascade has run."""
    await admin.execute("""
        CREATE FUNCTION raise_error() RETURNS trigger LANGUAGE plpgsql
            AS $$ BEGIN RAISE 'injected failure'; END $$;
        CREATE CONSTRAINT TRIGGER raise_error AFTER DELETE ON users INITIALLY DEFERRED
            FOR EACH ROW EXECUTE FUNCTION raise_error();
    """)
    yield
    await admin.execute("DROP FUNCTION raise_error CASCADE")


async def test_fixture_leaves_a_trace_in_every_table(active_maya, admin):
    """Fails for a new table, until the fixture writes to it and the next test thus covers it."""
    tables = await dump_tables(admin)

    assert find_tables_with_traces(tables, active_maya) == set(tables)


async def test_deletion_leaves_no_trace_in_any_table(active_maya, admin):
    response = await active_maya.delete("/me")

    assert response.status_code == 204
    assert find_tables_with_traces(await dump_tables(admin), active_maya) == set()


async def test_failed_deletion_changes_nothing(active_maya, admin, failing_commit):
    expected_tables = await dump_tables(admin)

    response = await active_maya.delete("/me")

    assert response.status_code == 500
    assert await dump_tables(admin) == expected_tables


async def test_failed_deletion_emits_nothing(maya, jonas, connect_socket, failing_commit):
    await create_list(maya, [jonas])
    sockets = [await connect_socket(maya), await connect_socket(jonas)]

    await maya.delete("/me")

    assert [await socket.get_events("list:changed") for socket in sockets] == [[], []]


async def test_deletion_ends_the_sessions_of_every_device(maya, client, connect_socket):
    other_device = await sign_in(client, "maya")
    socket = await connect_socket(other_device)

    await maya.delete("/me")

    await socket.wait_for_disconnect()
    assert (await other_device.get("/me")).status_code == 401


async def test_retry_after_a_lost_response_is_unauthorized(maya):
    await maya.delete("/me")

    assert (await maya.delete("/me")).status_code == 401


async def test_signing_in_again_creates_an_empty_profile(active_maya, client):
    await active_maya.delete("/me")

    new_user = await sign_in(client, "maya")

    assert (new_user.id != active_maya.id, new_user.handle) == (True, None)
    assert await get_items(new_user, "/lists") == []


@pytest.mark.parametrize("relation", ["member", "favoriter", "viewer"])
async def test_others_are_told_to_drop_the_list(maya, jonas, connect_socket, relation):
    todo_list = await create_public_list(maya, [jonas] if relation == "member" else [])
    if relation == "favoriter":
        await favorite_list(jonas, todo_list)
    socket = await connect_socket(jonas)
    if relation == "viewer":
        await socket.call("list:join", {"listId": todo_list["id"]})

    await maya.delete("/me")

    assert await socket.get_events("list:changed") == [
        {"listId": todo_list["id"], "version": todo_list["version"] + 1}
    ]
    assert (await jonas.get(f"/lists/{todo_list['id']}")).status_code == 404


async def test_other_participant_is_told_to_drop_the_conversation(maya, jonas, connect_socket):
    socket = await connect_socket(jonas)
    message = await send_message(socket, maya)

    await maya.delete("/me")

    event = await socket.wait_for("conversation:deleted")
    assert event == {"conversationId": message["conversationId"]}


async def test_notified_user_is_told_the_remaining_unread_count(maya, jonas, priya, connect_socket):
    await follow_user(maya, jonas)
    await follow_user(priya, jonas)
    socket = await connect_socket(jonas)

    await maya.delete("/me")

    assert await socket.get_events("notification:read") == [{"unreadCount": 1}]


async def test_list_of_another_owner_keeps_the_task_unassigned(maya, jonas):
    todo_list = await create_list(jonas, [maya])
    await create_task(maya, todo_list, assigneeId=maya.id)
    version = (await get_list(jonas, todo_list))["version"]

    await maya.delete("/me")

    detail = await get_list(jonas, todo_list)
    assert [task["assigneeId"] for task in detail["tasks"]] == [None]
    assert (detail["memberCount"], detail["version"]) == (1, version + 1)


async def test_totals_lose_the_users_comments_and_reactions(maya, jonas):
    todo_list = await create_public_list(jonas)
    await react_to_comment(maya, await create_comment(jonas, todo_list))
    await react_to_comment(jonas, await create_comment(maya, todo_list))
    await react_to_list(maya, todo_list)

    await maya.delete("/me")

    detail = await get_list(jonas, todo_list)
    [comment] = await get_items(jonas, f"/lists/{todo_list['id']}/comments")
    assert (detail["upCount"], detail["commentCount"], comment["upCount"]) == (0, 1, 0)


async def test_summary_counts_owned_lists_and_each_other_member_once(maya, jonas, priya):
    await create_list(maya, [jonas])
    await create_list(maya, [jonas])
    await create_list(maya)
    await create_list(priya, [maya])

    summary = read_json(await maya.get("/me/deletion-summary"))

    assert summary == {"listCount": 3, "affectedUserCount": 1}
