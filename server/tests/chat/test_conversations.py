import pytest

from tests.support.factories import read_json
from tests.support.social import get_items, get_paged_values, get_values, send_message


@pytest.fixture
async def conversation_path(maya, jonas, connect_socket):
    """A conversation in which Jonas has sent Maya the messages 1, 2 and 3."""
    socket = await connect_socket(jonas)
    messages = [await send_message(socket, maya, body=body) for body in "123"]
    return f"/conversations/{messages[0]['conversationId']}"


async def get_unread_count(user, conversation_path):
    return read_json(await user.get(conversation_path))["unreadCount"]


async def test_conversation_has_the_other_user_and_last_message(maya, conversation_path):
    [conversation] = await get_items(maya, "/conversations")

    assert conversation["otherUser"]["handle"] == "jonas"
    assert (conversation["lastMessage"]["body"], conversation["unreadCount"]) == ("3", 3)


async def test_sent_messages_are_not_unread(jonas, conversation_path):
    assert await get_unread_count(jonas, conversation_path) == 0


async def test_conversations_are_sorted_by_latest_message(maya, jonas, priya, connect_socket):
    socket = await connect_socket(maya)
    for recipient in (jonas, priya, jonas):
        await send_message(socket, recipient)

    other_users = await get_paged_values(maya, "/conversations", "otherUser", limit=1)

    assert [user["handle"] for user in other_users] == ["jonas", "priya"]


async def test_history_is_paged_newest_first(maya, conversation_path):
    sequences = await get_paged_values(maya, f"{conversation_path}/messages", "sequence", limit=2)

    assert sequences == [3, 2, 1]


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("GET", "/messages"), ("POST", "/read")]
)
async def test_conversation_is_not_found_for_a_third_user(priya, conversation_path, method, suffix):
    assert (await priya.request(method, conversation_path + suffix)).status_code == 404


@pytest.mark.parametrize(
    ("body", "expected_count"), [(None, 0), ({}, 0), ({"sequence": 2}, 1), ({"sequence": 99}, 0)]
)
async def test_reading_marks_messages_up_to_the_sequence(
    maya, conversation_path, body, expected_count
):
    await maya.post(f"{conversation_path}/read", json=body)

    assert await get_unread_count(maya, conversation_path) == expected_count
    assert read_json(await maya.get("/notifications"))["unreadCount"] == expected_count


async def test_sender_cannot_mark_messages_read(maya, jonas, conversation_path):
    await jonas.post(f"{conversation_path}/read")

    assert await get_unread_count(maya, conversation_path) == 3


async def test_reading_clears_the_readers_other_phone(maya, conversation_path, connect_socket):
    other_phone = await connect_socket(maya)

    await maya.post(f"{conversation_path}/read")

    assert (await other_phone.wait_for("message:read"))["readerId"] == maya.id
    assert await other_phone.wait_for("notification:read") == {"unreadCount": 0}


async def test_sender_is_told_of_a_reading_once(maya, jonas, conversation_path, connect_socket):
    socket = await connect_socket(jonas)

    await maya.post(f"{conversation_path}/read")
    await maya.post(f"{conversation_path}/read")

    [event] = await socket.get_events("message:read")
    assert event["sequence"] == 3
    assert (
        await get_values(jonas, f"{conversation_path}/messages", "readAt") == [event["readAt"]] * 3
    )
