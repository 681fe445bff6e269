"""Pure ASGI middleware, listed from outermost to innermost."""

import time
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.requests import ClientDisconnect, Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from duely.database import retry_on_deadlock
from duely.error_responses import create_error_response
from duely.error_translation import translate_error
from duely.errors import PayloadTooLargeError

logger = structlog.get_logger()

MAX_BODY_BYTES = 4 * 1024 * 1024
REQUEST_ID_HEADER = "X-Request-Id"
SERVER_TIME_HEADER = "X-Server-Time"


class HttpMiddleware:
    """Passes WebSocket and lifespan scopes through unchanged."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        handle = self.handle_request if scope["type"] == "http" else self.app
        await handle(scope, receive, send)

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        raise NotImplementedError


class RequestLogMiddleware(HttpMiddleware):
    """Logs each request under an id, and adds that id and the server's time to the response."""

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        request_id = uuid4().hex
        start_time = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers.append(REQUEST_ID_HEADER, request_id)
                headers.append(SERVER_TIME_HEADER, str(time.time_ns() // 1_000_000))
                # The route's name, because a path or query string can contain users' text.
                logger.info(
                    "request",
                    method=scope["method"],
                    route=scope["route"].name if "route" in scope else None,
                    status=message["status"],
                    duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                )
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            await self.app(scope, receive, send_and_log)


class ErrorMiddleware(HttpMiddleware):
    """Answers every exception with the API's error JSON."""

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        try:
            await self.app(scope, receive, send)
        except ClientDisconnect:
            logger.info("client_disconnected")
        except Exception as error:
            await create_error_response(translate_error(error))(scope, receive, send)


class DeadlockRetryMiddleware(HttpMiddleware):
    """Buffers the body, up to its size limit, so that a deadlocked request can run again."""

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        body = await read_limited_body(Request(scope, receive))

        async def run_request() -> None:
            unread_messages: list[Message] = [{"type": "http.request", "body": body}]

            async def replay_body() -> Message:
                return unread_messages.pop() if unread_messages else await receive()

            await self.app(scope, replay_body, send)

        await retry_on_deadlock(run_request)


async def read_limited_body(request: Request) -> bytes:
    """Starlette's own limit answers in plain text, which the app could not translate."""
    body = bytearray()
    async for chunk in request.stream():
        body += chunk
        if len(body) > MAX_BODY_BYTES:
            raise PayloadTooLargeError(f"the request body must be at most {MAX_BODY_BYTES} bytes")
    return bytes(body)
