import asyncio
from collections.abc import Awaitable, Callable, Collection
from dataclasses import dataclass
from functools import partial
from uuid import UUID

import socketio
import structlog

from duely.notifications.push import PushSender
from duely.notifications.schemas import Notification
from duely.realtime.rooms import get_list_room, get_session_room, get_user_room
from duely.schemas import ServerEvent

logger = structlog.get_logger()

# An unresponsive Redis would otherwise block forever. Local sockets are served before Redis.
SOCKET_TIMEOUT_SECONDS = 1
PUSH_TIMEOUT_SECONDS = 10

Delivery = Callable[[], Awaitable[None]]


async def attempt_delivery(delivery: Delivery, timeout_seconds: float) -> None:
    try:
        async with asyncio.timeout(timeout_seconds):
            await delivery()
    except Exception:
        logger.exception("delivery_failed")


@dataclass(frozen=True)
class Audience:
    user_ids: Collection[UUID]
    list_id: UUID | None = None
    """Adds the list's room. Set it only for a public list: the room may hold non-members."""

    def get_rooms(self) -> list[str]:
        rooms = [get_user_room(user_id) for user_id in self.user_ids]
        return [*rooms, get_list_room(self.list_id)] if self.list_id else rooms


class Outbox:
    """Collects a request's events and pushes, which are sent only after its commit."""

    def __init__(self, socket_server: socketio.AsyncServer, push_sender: PushSender) -> None:
        self._socket_server = socket_server
        self._push_sender = push_sender
        self._socket_deliveries: list[Delivery] = []
        self._push_deliveries: list[Delivery] = []

    def add_event(self, event: ServerEvent, audience: Audience) -> None:
        self._socket_deliveries.append(partial(self._emit_event, event, audience))

    def add_push(self, user_id: UUID, notification: Notification) -> None:
        send = partial(self._push_sender.send, user_id, notification.type, notification)
        self._push_deliveries.append(send)

    def disconnect_session(self, session_id: UUID) -> None:
        self._close_room(get_session_room(session_id))

    def disconnect_user(self, user_id: UUID) -> None:
        self._close_room(get_user_room(user_id))

    async def deliver(self) -> None:
        """Never raises: the write has been committed, whatever happens here."""
        # Events go first, so that a slow push sender does not delay them.
        for delivery in self._socket_deliveries:
            await attempt_delivery(delivery, SOCKET_TIMEOUT_SECONDS)
        for delivery in self._push_deliveries:
            await attempt_delivery(delivery, PUSH_TIMEOUT_SECONDS)

    def _close_room(self, room: str) -> None:
        self._socket_deliveries.append(partial(self._socket_server.close_room, room))

    async def _emit_event(self, event: ServerEvent, audience: Audience) -> None:
        # python-socketio sends to every client when the list of rooms is empty.
        if rooms := audience.get_rooms():
            payload = event.model_dump(mode="json", by_alias=True)
            await self._socket_server.emit(event.event_name, payload, to=rooms)
