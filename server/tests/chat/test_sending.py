import asyncio

import pytest

from tests.support.factories import generate_id, get_notifications
from tests.support.social import emit_message, get_items, get_values, send_message


@pytest.fixture
async def maya_socket(maya, connect_socket):
    return await connect_socket(maya)


@pytest.fixture
async def jonas_socket(jonas, connect_socket):
    return await connect_socket(jonas)


async def test_message_reaches_both_users_and_nobody_else(
    jonas, priya, maya_socket, jonas_socket, connect_socket
):
    priya_socket = await connect_socket(priya)

    message = await send_message(maya_socket, jonas)

    assert await jonas_socket.get_events("message:new") == [{"message": message}]
    assert await maya_socket.get_events("message:new") == [{"message": message}]
    assert await priya_socket.get_events("message:new") == []


async def test_message_notifies_the_recipient(jonas, maya_socket, push_sender):
    message = await send_message(maya_socket, jonas, body="Van is booked")

    [notification] = await get_notifications(jonas, "chat")
    assert notification["targetId"] == message["conversationId"]
    assert notification["payload"]["excerpt"] == "Van is booked"
    assert [push.user_id for push in push_sender.pushes] == [jonas.id]


async def test_repeated_client_id_is_delivered_once(jonas, maya_socket, jonas_socket):
    message = await send_message(maya_socket, jonas)

    repeated_message = await send_message(maya_socket, jonas, clientId=message["clientId"])

    assert repeated_message == message
    assert len(await jonas_socket.get_events("message:new")) == 1
    assert len(await get_notifications(jonas)) == 1


async def test_concurrent_repeats_leave_no_gap(maya, jonas, connect_socket):
    sockets = [await connect_socket(maya) for _ in range(3)]
    client_id = generate_id()
    await asyncio.gather(*(send_message(socket, jonas, clientId=client_id) for socket in sockets))

    next_message = await send_message(sockets[0], jonas)

    assert next_message["sequence"] == 2


async def test_client_id_from_another_conversation_is_a_conflict(jonas, priya, maya_socket):
    message = await send_message(maya_socket, jonas)

    ack = await emit_message(maya_socket, priya, clientId=message["clientId"])

    assert ack["error"]["status"] == 409


async def test_simultaneous_first_messages_share_a_conversation(
    maya, jonas, maya_socket, jonas_socket
):
    messages = await asyncio.gather(
        send_message(maya_socket, jonas), send_message(jonas_socket, maya)
    )

    assert sorted(message["sequence"] for message in messages) == [1, 2]
    assert len(await get_items(maya, "/conversations")) == 1


async def test_both_users_see_the_servers_order(maya, jonas, maya_socket, connect_socket):
    first_message = await send_message(maya_socket, jonas, body="1")
    reconnected_socket = await connect_socket(jonas)
    await asyncio.gather(*(send_message(reconnected_socket, maya, body=body) for body in "23"))
    await send_message(maya_socket, jonas, body="4")

    path = f"/conversations/{first_message['conversationId']}/messages"
    assert await get_values(maya, path, "body") == list("4321")
    assert await get_values(jonas, path, "body") == list("4321")


async def test_longest_body_is_accepted(jonas, maya_socket):
    message = await send_message(maya_socket, jonas, body="🎉" * 2000)

    assert message["body"] == "🎉" * 2000


@pytest.mark.parametrize(
    "body", [" \n", "🎉" * 2001, "a\x00b", "\ud800"], ids=["blank", "too long", "NUL", "surrogate"]
)
async def test_invalid_body_is_refused(jonas, maya_socket, body):
    ack = await emit_message(maya_socket, jonas, body=body)

    assert ack["error"]["status"] == 422


async def test_message_to_oneself_is_refused(maya, maya_socket):
    assert (await emit_message(maya_socket, maya))["error"]["status"] == 422


async def test_message_to_a_deleted_user_is_not_found(jonas, maya_socket):
    await jonas.delete("/me")

    assert (await emit_message(maya_socket, jonas))["error"]["status"] == 404
