"""Each test process has one migrated temporary database and one app, emptied between tests."""

import asyncio
from contextlib import AsyncExitStack, asynccontextmanager

import asyncpg
import httpx
import pytest
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from dev.config import DevSettings
from dev.database import create_temporary_database
from dev.fake_token_verifier import FakeTokenVerifier
from duely.app import create_app
from duely.auth.sessions import hash_token
from duely.database import APPLICATION_ROLE
from duely.logs import configure_logging
from duely.serving import create_server
from tests.support.api_user import sign_in
from tests.support.fake_push_sender import FakePushSender
from tests.support.servers import run_on_loopback
from tests.support.socket_client import SocketClient

hypothesis_settings.register_profile(
    "duely",
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
hypothesis_settings.load_profile("duely")
configure_logging()


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(DevSettings().database_url) as url:
        yield url


@pytest.fixture(scope="session")
def settings(database_url):
    return DevSettings(
        database_url=database_url, redis_url=None, rate_limits_enabled=False, database_pool_size=5
    )


@pytest.fixture(scope="session")
def app(settings):
    return create_app(settings, FakeTokenVerifier(), FakePushSender())


@pytest.fixture(scope="session")
async def server_url(app, settings):
    async with run_on_loopback(create_server(app, settings)) as url:
        yield url


@pytest.fixture(scope="session")
async def admin(database_url):
    """A connection as the tables' owner, to which no policy applies."""
    connection = await asyncpg.connect(database_url)
    yield connection
    await connection.close()


@pytest.fixture
def push_sender(app):
    sender = app.state.resources.push_sender
    sender.reset()
    return sender


@pytest.fixture
async def client(app, server_url, admin, push_sender):
    """An anonymous client. It calls the app in-process, and so waits for background tasks."""
    async with httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url=server_url) as client:
        yield client
    # Every other row cascades from a user.
    await admin.execute("DELETE FROM users")


@pytest.fixture
def create_user(client):
    async def create(name):
        user = await sign_in(client, name)
        (await user.patch("/me", json={"handle": name})).raise_for_status()
        user.handle = name
        return user

    return create


@pytest.fixture
async def maya(create_user):
    return await create_user("maya")


@pytest.fixture
async def jonas(create_user):
    return await create_user("jonas")


@pytest.fixture
async def priya(create_user):
    return await create_user("priya")


@pytest.fixture
def sql_as(database_url):
    """Open a transaction as the application role and `user` (None for nobody), and roll it back."""

    @asynccontextmanager
    async def open_transaction(user):
        connection = await asyncpg.connect(database_url, server_settings={"role": APPLICATION_ROLE})
        try:
            await connection.execute("BEGIN")
            if user is not None:
                await connection.execute("SELECT authenticate_session($1)", hash_token(user.token))
            yield connection
        finally:
            await connection.close()

    return open_transaction


@pytest.fixture
async def connect_socket(server_url):
    async with AsyncExitStack() as stack:

        async def connect(user):
            socket = SocketClient()
            stack.push_async_callback(socket.close)
            await socket.connect(server_url, {"token": user.token})
            return socket

        yield connect


@pytest.fixture
def rate_limits(app, monkeypatch):
    """Turn the rate limits on."""
    monkeypatch.setattr(app.state.resources.rate_limiter, "is_enabled", True)


@pytest.fixture
def wait_for_lock(admin):
    """Wait until some transaction in the test's database is blocked by another."""
    query = """
        SELECT count(*) FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'
    """

    async def wait():
        async with asyncio.timeout(10):
            while not await admin.fetchval(query):
                pass

    return wait
