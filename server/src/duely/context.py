from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from uuid import UUID

import socketio
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from duely.auth.sessions import authenticate_session
from duely.notifications.push import PushSender
from duely.rate_limits import RateLimit, RateLimiter
from duely.realtime.outbox import Outbox


@dataclass(frozen=True)
class RequestContext:
    """The authenticated transaction of one HTTP request or socket event. Services never commit."""

    connection: AsyncConnection
    user_id: UUID
    session_id: UUID
    outbox: Outbox
    rate_limiter: RateLimiter

    async def enforce_rate_limit(self, limit: RateLimit) -> None:
        await self.rate_limiter.enforce(limit, str(self.user_id))


@dataclass(frozen=True)
class Resources:
    """What all requests of one process share."""

    engine: AsyncEngine
    socket_server: socketio.AsyncServer
    push_sender: PushSender
    rate_limiter: RateLimiter

    @asynccontextmanager
    async def open_context(
        self, token: str, idempotency_key: str | None = None
    ) -> AsyncIterator[RequestContext]:
        """Commit on a normal exit. The caller then delivers the context's outbox."""
        async with self.engine.begin() as connection:
            session_id, user_id = await authenticate_session(connection, token, idempotency_key)
            outbox = Outbox(self.socket_server, self.push_sender)
            yield RequestContext(connection, user_id, session_id, outbox, self.rate_limiter)
