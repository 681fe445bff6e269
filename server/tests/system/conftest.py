"""A deployment of two server processes on a private PostgreSQL and a private Redis.

The shared fixtures (`maya`, `connect_socket`) use the first process.
"""

import tempfile
from contextlib import AsyncExitStack
from dataclasses import dataclass, replace
from pathlib import Path

import asyncpg
import pytest

from tests.support.processes import PostgresProcess, RedisProcess, ServerProcess
from tests.support.socket_client import SocketClient


@dataclass(frozen=True)
class Deployment:
    postgres: PostgresProcess
    redis: RedisProcess
    first_server: ServerProcess
    second_server: ServerProcess

    async def execute_sql(self, statement):
        connection = await asyncpg.connect(self.postgres.url)
        try:
            await connection.execute(statement)
        finally:
            await connection.close()


@pytest.fixture(scope="session")
async def deployment():
    async with AsyncExitStack() as stack:
        # pytest's own temporary directory is unreadable for the user that PostgreSQL may run as.
        directory = Path(stack.enter_context(tempfile.TemporaryDirectory(prefix="duely-")))
        redis = await stack.enter_async_context(RedisProcess(directory))
        postgres = await stack.enter_async_context(PostgresProcess(directory))
        servers = [
            await stack.enter_async_context(
                ServerProcess(
                    directory, postgres.url, redis_url=redis.url, rate_limits_enabled=True
                )
            )
            for _ in range(2)
        ]
        yield Deployment(postgres, redis, *servers)


@pytest.fixture
async def client(deployment):
    """Also restarts whatever the test stopped."""
    async with deployment.first_server.create_client() as client:
        yield client
    for process in vars(deployment).values():
        await process.start()
    await deployment.execute_sql("DELETE FROM users")


@pytest.fixture
async def use_second_server(deployment):
    """Return the same session of a user, sending its requests to the second process."""
    async with deployment.second_server.create_client() as client:
        yield lambda user: replace(user, client=client)


@pytest.fixture
async def connect_socket():
    """Connect to the process that the user's requests go to."""
    async with AsyncExitStack() as stack:

        async def connect(user):
            socket = SocketClient()
            stack.push_async_callback(socket.close)
            await socket.connect(str(user.client.base_url), {"token": user.token})
            return socket

        yield connect


@pytest.fixture
async def remote_socket(deployment, jonas, use_second_server, connect_socket):
    """Jonas's socket on the second process, once both processes listen to Redis."""
    await connect_socket(jonas)
    socket = await connect_socket(use_second_server(jonas))
    await deployment.redis.wait_for_subscribers(2)
    return socket
