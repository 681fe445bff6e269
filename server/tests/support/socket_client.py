import asyncio
from collections import defaultdict

import socketio

from tests.support.factories import generate_id

TIMEOUT_SECONDS = 10


class SocketClient:
    """A real Socket.IO client that records the events it receives."""

    def __init__(self):
        self.refusal = None
        self._client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self._events = defaultdict(list)
        self._unread_events = defaultdict(asyncio.Queue)
        self._disconnected = asyncio.Event()
        self._client.on("*", self._record_event)
        self._client.on("connect_error", self._record_refusal)
        self._client.on("disconnect", lambda _: self._disconnected.set())

    async def connect(self, server_url, auth):
        await self._client.connect(
            server_url, auth=auth, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
        )

    async def close(self):
        await self._client.disconnect()

    async def call(self, event, data):
        """Emit the event and return its acknowledgement."""
        return await self._client.call(event, data, timeout=TIMEOUT_SECONDS)

    async def emit(self, event, data):
        await self._client.emit(event, data)

    async def wait_for(self, event):
        """Return the next payload of `event` that this method has not returned yet."""
        return await asyncio.wait_for(self._unread_events[event].get(), TIMEOUT_SECONDS)

    async def get_events(self, event):
        """Return every payload of `event` sent so far, so that a test can assert an absence."""
        # The acknowledgement arrives behind everything that the server had already sent.
        await self.call("list:leave", {"listId": generate_id()})
        return list(self._events[event])

    async def wait_for_disconnect(self):
        await asyncio.wait_for(self._disconnected.wait(), TIMEOUT_SECONDS)

    def _record_event(self, event, payload):
        self._events[event].append(payload)
        self._unread_events[event].put_nowait(payload)

    def _record_refusal(self, refusal):
        self.refusal = refusal
