import asyncio
import json

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from websockets.asyncio.client import connect

from duely.chat.schemas import MessageAck
from duely.realtime.schemas import ErrorAck
from tests.support.factories import generate_id
from tests.support.social import send_message
from tests.support.socket_client import TIMEOUT_SECONDS

EVENTS = ["list:join", "list:leave", "message:send"]

JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers(-(2**63), 2**63) | st.text(st.characters()),
    lambda children: (
        st.lists(children, max_size=3) | st.dictionaries(st.text(), children, max_size=3)
    ),
    max_leaves=5,
)

# Engine.IO and Socket.IO frames that a client library would never send.
MALFORMED_FRAMES = [
    "",
    "9",
    "4",
    "49",
    "42",
    "42{",
    "42[]",
    "42{}",
    "42[null]",
    "42[[]]",
    '42["connect",{}]',
    '42["disconnect"]',
    '42["unknown:event",{}]',
    '42/other,["list:join",{}]',
    '451-["message:send",{"_placeholder":true,"num":5}]',
    "42" + "[" * 20_000,
    b"\x00\xff",
]


@pytest.fixture
async def socket(maya, connect_socket):
    return await connect_socket(maya)


@pytest.mark.parametrize("event", EVENTS)
@pytest.mark.parametrize(
    "payload",
    [None, 1, "text", [], {}, b"bytes", ("two", "arguments"), {"listId": 1, "recipientId": 1}],
    ids=repr,
)
async def test_malformed_payload_is_acknowledged_with_422(socket, event, payload):
    ack = ErrorAck.model_validate(await socket.call(event, payload))

    assert ack.error.status == 422


@settings(max_examples=60)
@given(field=st.sampled_from(["recipientId", "clientId", "body"]), value=JSON_VALUES)
async def test_any_field_value_is_accepted_or_refused_as_invalid(socket, jonas, field, value):
    payload = {"recipientId": jonas.id, "clientId": generate_id(), "body": "Hi", field: value}

    ack = await socket.call("message:send", payload)

    if "error" in ack:
        assert ErrorAck.model_validate(ack).error.status == 422
    else:
        assert MessageAck.model_validate(ack).message.body


async def send_frame(server_url, user, frame):
    """Complete the handshake on a raw WebSocket, and send `frame`."""
    url = server_url.replace("http", "ws") + "/socket.io/?EIO=4&transport=websocket"
    async with asyncio.timeout(TIMEOUT_SECONDS), connect(url, proxy=None) as websocket:
        await websocket.recv()
        await websocket.send("40" + json.dumps({"token": user.token}))
        await websocket.recv()
        await websocket.send(frame)


@pytest.mark.parametrize("frame", MALFORMED_FRAMES, ids=lambda frame: repr(frame[:30]))
async def test_malformed_frame_does_not_affect_other_sockets(
    server_url, maya, jonas, socket, frame
):
    await send_frame(server_url, jonas, frame)

    assert (await send_message(socket, jonas))["sequence"] == 1
