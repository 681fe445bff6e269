import logging
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Any, TypeVar
from uuid import UUID, uuid4

import socketio
import structlog
from pydantic import ValidationError
from sqlalchemy import Uuid, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY

from duely.context import RequestContext, Resources
from duely.database import retry_on_deadlock
from duely.error_translation import translate_error, translate_validation_errors
from duely.errors import RateLimitedError, UnauthorizedError
from duely.realtime.managers import create_client_manager
from duely.realtime.rooms import get_session_room, get_user_room
from duely.realtime.schemas import ErrorAck, SocketAuth, SocketError
from duely.schemas import ApiModel

logger = structlog.get_logger()

MAX_SOCKET_PAYLOAD_BYTES = 64 * 1024

FIND_ENDED_SESSIONS = select(func.find_ended_sessions(bindparam("session_ids", type_=ARRAY(Uuid))))

PayloadT = TypeVar("PayloadT", bound=ApiModel)


@dataclass(frozen=True)
class SocketContext(RequestContext):
    socket_server: socketio.AsyncServer
    socket_id: str


@dataclass(frozen=True)
class SocketSession:
    id: UUID
    token: str


def create_socket_server(redis_url: str | None) -> socketio.AsyncServer:
    return socketio.AsyncServer(
        async_mode="asgi",
        client_manager=create_client_manager(redis_url),
        transports=["websocket"],
        # A token authenticates the socket, not a cookie, so the Origin header proves nothing.
        cors_allowed_origins=[],
        max_http_buffer_size=MAX_SOCKET_PAYLOAD_BYTES,
        # Handle each socket's events in order, so that its messages keep their order.
        async_handlers=False,
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
    )


def create_socket_error(error: Exception) -> SocketError:
    api_error = translate_error(error)
    return SocketError(
        status=api_error.status,
        code=api_error.code,
        message=api_error.message,
        retry_after_seconds=(
            api_error.retry_after_seconds if isinstance(api_error, RateLimitedError) else None
        ),
    )


def parse_payload(payload_type: type[PayloadT], data: object) -> PayloadT:
    try:
        return payload_type.model_validate(data)
    except ValidationError as error:
        raise translate_validation_errors(error.errors()) from None


def parse_token(auth: object) -> str:
    try:
        return SocketAuth.model_validate(auth).token
    except ValidationError:
        raise UnauthorizedError("the handshake needs auth.token") from None


class SocketRouter:
    """Authenticates sockets, and runs each client event like an HTTP request."""

    def __init__(self, resources: Resources) -> None:
        self._resources = resources
        self._server = resources.socket_server
        self._sessions: dict[str, SocketSession] = {}
        self._server.on("connect", self._handle_connect)
        self._server.on("disconnect", self._handle_disconnect)

    def add_handler(
        self,
        event_name: str,
        payload_type: type[PayloadT],
        handler: Callable[[SocketContext, PayloadT], Awaitable[ApiModel]],
    ) -> None:
        """The handler's result, or its error, is the event's acknowledgement."""

        async def run_transaction(socket_id: str, token: str, data: object) -> ApiModel:
            async with self._resources.open_context(token) as context:
                socket_context = SocketContext(
                    **vars(context), socket_server=self._server, socket_id=socket_id
                )
                ack = await handler(socket_context, parse_payload(payload_type, data))
            await context.outbox.deliver()
            return ack

        async def handle_event(socket_id: str, data: object = None, *_: object) -> dict[str, Any]:
            token = self._sessions[socket_id].token
            with structlog.contextvars.bound_contextvars(request_id=uuid4().hex):
                try:
                    ack = await retry_on_deadlock(lambda: run_transaction(socket_id, token, data))
                except Exception as error:
                    ack = ErrorAck(error=create_socket_error(error))
                status = ack.error.status if isinstance(ack, ErrorAck) else 200
                logger.info("socket_event", name=event_name, status=status)
            return ack.model_dump(mode="json", by_alias=True)

        self._server.on(event_name, handle_event)

    async def disconnect_ended_sessions(self) -> None:
        """Catch what no request announced: expiry, operator commands and lost Redis messages."""
        session_ids = list({session.id for session in self._sessions.values()})
        if not session_ids:
            return
        async with self._resources.engine.connect() as connection:
            ended_ids = await connection.scalars(FIND_ENDED_SESSIONS, {"session_ids": session_ids})
        for session_id in ended_ids:
            await self._server.close_room(get_session_room(session_id))

    async def _handle_connect(self, socket_id: str, _: object, auth: object) -> None:
        try:
            token = parse_token(auth)
            async with self._resources.open_context(token) as context:
                await self._server.enter_room(socket_id, get_session_room(context.session_id))
                await self._server.enter_room(socket_id, get_user_room(context.user_id))
        except Exception as error:
            refusal = create_socket_error(error)
            raise socketio.exceptions.ConnectionRefusedError(
                refusal.code, refusal.model_dump(mode="json", by_alias=True)
            ) from None
        self._sessions[socket_id] = SocketSession(context.session_id, token)

    async def _handle_disconnect(self, socket_id: str, _: str) -> None:
        # A socket that is revoked during its handshake has no entry yet.
        self._sessions.pop(socket_id, None)
