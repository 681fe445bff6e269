import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from functools import partial
from importlib.metadata import version

import socketio
from fastapi import FastAPI
from starlette.middleware import Middleware
from starlette.middleware.gzip import GZipMiddleware

from duely import maintenance
from duely.account.router import router as account_router
from duely.auth.identity import TokenVerifier
from duely.auth.router import router as auth_router
from duely.chat import service as chat_service
from duely.chat.router import router as chat_router
from duely.chat.schemas import MessageSend
from duely.comments.router import router as comments_router
from duely.config import Settings
from duely.context import Resources
from duely.contract import get_operation_id
from duely.database import create_engine
from duely.discover.router import router as discover_router
from duely.error_responses import add_exception_handlers
from duely.errors import ErrorResponse
from duely.follows.router import router as follows_router
from duely.health import router as health_router
from duely.lists import events as list_events
from duely.lists.router import router as lists_router
from duely.lists.schemas import ListSubscription
from duely.middleware import DeadlockRetryMiddleware, ErrorMiddleware, RequestLogMiddleware
from duely.moderation.router import router as moderation_router
from duely.notifications.push import PushSender, RecordingPushSender
from duely.notifications.router import router as notifications_router
from duely.rate_limits import RateLimiter
from duely.reactions.router import router as reactions_router
from duely.realtime.server import SocketRouter, create_socket_server
from duely.tasks.router import router as tasks_router
from duely.users.router import router as users_router

# Routes are matched in this order, so the most frequent come first.
ROUTERS = (
    tasks_router,
    lists_router,
    health_router,
    notifications_router,
    chat_router,
    comments_router,
    reactions_router,
    discover_router,
    follows_router,
    users_router,
    auth_router,
    moderation_router,
    account_router,
)

MIDDLEWARE = (
    Middleware(RequestLogMiddleware),
    # Level 1 already shrinks this JSON about fivefold, at a fraction of the default's CPU time.
    Middleware(GZipMiddleware, minimum_size=2_048, compresslevel=1),
    Middleware(ErrorMiddleware),
    Middleware(DeadlockRetryMiddleware),
)


def create_socket_router(resources: Resources) -> SocketRouter:
    sockets = SocketRouter(resources)
    sockets.add_handler("list:join", ListSubscription, list_events.join_list)
    sockets.add_handler("list:leave", ListSubscription, list_events.leave_list)
    sockets.add_handler("message:send", MessageSend, chat_service.send_message)
    return sockets


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    resources: Resources = app.state.resources
    sockets: SocketRouter = app.state.socket_router
    jobs = asyncio.gather(
        maintenance.run_periodically(
            sockets.disconnect_ended_sessions, maintenance.SESSION_CHECK_INTERVAL_SECONDS
        ),
        maintenance.run_periodically(
            partial(maintenance.prune_expired_rows, resources.engine),
            maintenance.PRUNE_INTERVAL_SECONDS,
        ),
    )
    yield
    jobs.cancel()
    with suppress(asyncio.CancelledError):
        await jobs
    await resources.socket_server.shutdown()
    await resources.engine.dispose()


def create_app(
    settings: Settings, token_verifier: TokenVerifier, push_sender: PushSender | None = None
) -> FastAPI:
    """Without a `push_sender`, pushes are recorded in the database and not delivered."""
    engine = create_engine(settings.database_url, settings.database_pool_size)
    resources = Resources(
        engine=engine,
        socket_server=create_socket_server(settings.redis_url),
        push_sender=push_sender or RecordingPushSender(engine),
        rate_limiter=RateLimiter(settings.redis_url, is_enabled=settings.rate_limits_enabled),
    )
    app = FastAPI(
        title="Duely",
        version=version("duely"),
        # The contract is the committed openapi.json, which `duely.openapi` writes.
        openapi_url=None,
        redirect_slashes=False,
        generate_unique_id_function=get_operation_id,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        middleware=MIDDLEWARE,
        lifespan=run_lifespan,
    )
    app.state.resources = resources
    app.state.token_verifier = token_verifier
    app.state.socket_router = create_socket_router(resources)

    add_exception_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    app.router.add_websocket_route("/socket.io/", socketio.ASGIApp(resources.socket_server))
    return app
