import pytest

from tests.support.api_user import sign_in
from tests.support.factories import (
    add_member,
    create_list,
    create_task,
    read_json,
    update_list,
    update_task,
)


@pytest.fixture
def open_list(connect_socket):
    async def connect_and_join(user, todo_list):
        socket = await connect_socket(user)
        assert await socket.call("list:join", {"listId": todo_list["id"]}) == {"ok": True}
        return socket

    return connect_and_join


def describe_next_version(todo_list):
    return {"listId": todo_list["id"], "version": todo_list["version"] + 1}


async def test_member_receives_a_tick_without_joining(maya, jonas, connect_socket):
    task = await create_task(maya, await create_list(maya, members=[jonas]))
    socket = await connect_socket(jonas)

    result = await update_task(maya, task, done=True)

    del result["rejectedFields"]
    assert await socket.get_events("task:changed") == [result]


async def test_member_receives_a_deletion(maya, jonas, connect_socket):
    task = await create_task(maya, await create_list(maya, members=[jonas]))
    socket = await connect_socket(jonas)

    await maya.delete(f"/tasks/{task['id']}")

    assert (await socket.wait_for("task:changed"))["deletedTaskIds"] == [task["id"]]


async def test_member_in_the_room_of_a_public_list_receives_one_copy(maya, jonas, open_list):
    todo_list = await create_list(maya, members=[jonas], visibility="public")
    socket = await open_list(jonas, todo_list)

    await create_task(maya, todo_list)

    assert len(await socket.get_events("task:changed")) == 1


async def test_non_member_follows_a_public_list_only_while_joined(maya, priya, open_list):
    todo_list = await create_list(maya, visibility="public")
    socket = await open_list(priya, todo_list)

    await create_task(maya, todo_list, title="Joined")
    await socket.call("list:leave", {"listId": todo_list["id"]})
    await create_task(maya, todo_list, title="Left")

    events = await socket.get_events("task:changed")
    assert [event["tasks"][0]["title"] for event in events] == ["Joined"]


async def test_non_member_cannot_join_a_private_list(maya, priya, connect_socket):
    todo_list = await create_list(maya)
    socket = await connect_socket(priya)

    ack = await socket.call("list:join", {"listId": todo_list["id"]})

    assert (ack["error"]["status"], ack["error"]["code"]) == (404, "not_found")


async def test_new_member_learns_of_the_list(maya, jonas, connect_socket):
    todo_list = await create_list(maya)
    socket = await connect_socket(jonas)

    await add_member(maya, todo_list, jonas)

    assert await socket.get_events("member:changed") == [describe_next_version(todo_list)]


async def test_shift_is_one_event_without_content(maya, jonas, connect_socket):
    todo_list = await create_list(maya, members=[jonas], deadline="2027-06-10")
    await create_task(maya, todo_list, dueDate="2027-06-05")
    socket = await connect_socket(jonas)

    updated = await update_list(maya, todo_list, deadline="2027-06-13")

    expected_event = {"listId": todo_list["id"], "version": updated["version"]}
    assert await socket.get_events("list:changed") == [expected_event]
    assert await socket.get_events("task:changed") == []


async def test_removed_member_is_told_and_then_receives_nothing(maya, jonas, open_list):
    todo_list = await create_list(maya, members=[jonas])
    socket = await open_list(jonas, todo_list)

    await maya.delete(f"/lists/{todo_list['id']}/members/{jonas.id}")
    await create_task(maya, todo_list)
    await update_list(maya, todo_list, title="Secret")

    assert await socket.get_events("member:changed") == [describe_next_version(todo_list)]
    assert await socket.get_events("task:changed") == []
    assert await socket.get_events("list:changed") == []


async def test_viewer_is_told_of_a_list_turning_private_and_then_receives_nothing(
    maya, priya, open_list
):
    todo_list = await create_list(maya, visibility="public")
    socket = await open_list(priya, todo_list)

    await update_list(maya, todo_list, visibility="private")
    await create_task(maya, todo_list)

    assert await socket.get_events("list:changed") == [describe_next_version(todo_list)]
    assert await socket.get_events("task:changed") == []


@pytest.mark.parametrize(
    ("method", "body"), [("PATCH", {"visibility": "private"}), ("DELETE", None)]
)
async def test_user_who_favorited_a_list_learns_of_its_loss(
    maya, priya, connect_socket, method, body
):
    todo_list = await create_list(maya, visibility="public")
    await priya.put(f"/lists/{todo_list['id']}/favorite")
    socket = await connect_socket(priya)

    await maya.request(method, f"/lists/{todo_list['id']}", json=body)

    assert await socket.get_events("list:changed") == [describe_next_version(todo_list)]
    assert read_json(await priya.get("/lists"))["items"] == []


async def test_favorite_reaches_only_the_users_own_devices(client, maya, jonas, connect_socket):
    todo_list = await create_list(maya, members=[jonas])
    other_phone = await connect_socket(await sign_in(client, "jonas"))
    owner_socket = await connect_socket(maya)

    await jonas.put(f"/lists/{todo_list['id']}/favorite")

    assert len(await other_phone.get_events("list:changed")) == 1
    assert await owner_socket.get_events("list:changed") == []


async def test_new_list_reaches_the_owners_other_device(client, maya, connect_socket):
    other_phone = await connect_socket(await sign_in(client, "maya"))

    todo_list = await create_list(maya)

    assert (await other_phone.wait_for("list:changed"))["listId"] == todo_list["id"]
