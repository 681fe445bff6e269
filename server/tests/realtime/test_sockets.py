from uuid import uuid4

import pytest
import socketio

from duely.lists.schemas import ListChanged
from duely.realtime.outbox import Audience, Outbox
from tests.support.api_user import sign_in
from tests.support.factories import create_list, generate_id, get_list
from tests.support.socket_client import SocketClient


@pytest.mark.parametrize(
    "auth", [None, {}, {"token": "unknown"}, {"token": 5}, {"token": "\ud800"}]
)
async def test_handshake_without_a_valid_token_is_refused(client, server_url, auth):
    socket = SocketClient()

    with pytest.raises(socketio.exceptions.ConnectionError):
        await socket.connect(server_url, auth)

    assert socket.refusal["data"]["status"] == 401


@pytest.mark.parametrize("payload", [None, "text", [], {}, {"listId": "a"}, ({}, {})])
async def test_malformed_payload_is_acknowledged_with_422(maya, connect_socket, payload):
    socket = await connect_socket(maya)

    ack = await socket.call("list:join", payload)

    assert (ack["error"]["status"], ack["error"]["code"]) == (422, "invalid_input")


async def test_sign_out_disconnects_only_that_sessions_sockets(client, maya, connect_socket):
    socket = await connect_socket(maya)
    other_phone = await connect_socket(await sign_in(client, "maya"))

    await maya.delete("/auth/session")

    await socket.wait_for_disconnect()
    assert await other_phone.call("list:leave", {"listId": generate_id()}) == {"ok": True}


async def test_each_event_authenticates_again(maya, admin, connect_socket):
    todo_list = await create_list(maya)
    socket = await connect_socket(maya)
    await admin.execute("DELETE FROM sessions")

    ack = await socket.call("list:join", {"listId": todo_list["id"]})

    assert ack["error"]["status"] == 401


async def test_periodic_check_disconnects_only_ended_sessions(
    app, maya, jonas, admin, connect_socket
):
    expired_socket = await connect_socket(maya)
    live_socket = await connect_socket(jonas)
    await admin.execute(
        "UPDATE sessions SET last_used_at = now() - interval '90 days' WHERE user_id = $1", maya.id
    )

    await app.state.socket_router.disconnect_ended_sessions()

    await expired_socket.wait_for_disconnect()
    assert await live_socket.call("list:leave", {"listId": generate_id()}) == {"ok": True}


async def test_event_for_an_empty_audience_reaches_nobody(app, maya, push_sender, connect_socket):
    socket = await connect_socket(maya)
    outbox = Outbox(app.state.resources.socket_server, push_sender)
    outbox.add_event(ListChanged(list_id=uuid4(), version=1), Audience([]))

    await outbox.deliver()

    assert await socket.get_events("list:changed") == []


async def test_failing_emit_does_not_fail_the_request(app, maya, monkeypatch):
    async def raise_error(*_, **__):
        raise ConnectionError("the message queue is down")

    monkeypatch.setattr(app.state.resources.socket_server, "emit", raise_error)

    todo_list = await create_list(maya)

    assert await get_list(maya, todo_list) == todo_list
