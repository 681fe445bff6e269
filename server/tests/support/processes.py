"""Servers that a test starts on free loopback ports, and may therefore stop."""

import asyncio
import os
import shutil
import signal
import socket
import subprocess
import sys
from pathlib import Path

import asyncpg
import httpx
import pytest
import redis.asyncio as redis

SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


async def wait_until(condition):
    """Poll an async `condition` of another process, which has no event to wait on."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not await condition():  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def report_missing_program(name):
    report = pytest.fail if os.environ.get("CI") == "true" else pytest.skip
    report(f"{name} is not installed")


def find_postgres_program(name):
    """Debian keeps the server's programs out of PATH, in the directory that pg_config names."""
    directories = [os.environ["PATH"]]
    if shutil.which("pg_config"):
        directories.append(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
    return shutil.which(name, path=os.pathsep.join(directories)) or report_missing_program(name)


class ManagedProcess:
    stop_signal = signal.SIGTERM

    def __init__(self, command, log_path, **popen_options):
        self.log_path = log_path
        self._command = command
        self._popen_options = popen_options
        self._process = None

    async def __aenter__(self):
        try:
            await self.start()
        except BaseException:
            await self.stop()
            raise
        return self

    async def __aexit__(self, *_):
        await self.stop()

    async def is_ready(self):
        raise NotImplementedError

    @property
    def is_running(self):
        return self._process is not None and self._process.returncode is None

    async def start(self):
        """Start the process unless it is running, and wait until it answers."""
        if not self.is_running:
            with self.log_path.open("a") as log_file:
                self._process = await asyncio.create_subprocess_exec(
                    *self._command, stdout=log_file, stderr=log_file, **self._popen_options
                )

        async def has_started():
            assert self.is_running, self.log_path.read_text()
            return await self.is_ready()

        await wait_until(has_started)

    def send_signal(self, signal_number):
        self._process.send_signal(signal_number)

    async def stop(self, signal_number=None):
        if self.is_running:
            self.send_signal(signal_number or self.stop_signal)
            await self._process.wait()


class PostgresProcess(ManagedProcess):
    # PostgreSQL's fast shutdown. SIGTERM would wait for the clients to disconnect.
    stop_signal = signal.SIGINT

    def __init__(self, directory):
        # PostgreSQL refuses to run as root.
        user = "nobody" if os.geteuid() == 0 else None
        if user:
            shutil.chown(directory, user)
        data_directory, port = directory / "data", find_free_port()
        initdb_options = ["--username=duely", "--auth=trust", "--encoding=UTF8", "--locale=C"]
        subprocess.run(
            [find_postgres_program("initdb"), *initdb_options, "--no-sync", data_directory],
            user=user,
            cwd=directory,
            check=True,
            capture_output=True,
        )
        # fsync protects against a failure of the operating system, which no test causes.
        options = [f"--port={port}", "--unix_socket_directories=", "--fsync=off"]
        command = [find_postgres_program("postgres"), "-D", data_directory, *options]
        super().__init__(command, directory / "postgres.log", user=user, cwd=directory)
        self.url = f"postgresql://duely@127.0.0.1:{port}/postgres"

    async def is_ready(self):
        try:
            await (await asyncpg.connect(self.url)).close()
        except (OSError, asyncpg.CannotConnectNowError):
            return False
        return True


class RedisProcess(ManagedProcess):
    def __init__(self, directory):
        program = shutil.which("redis-server") or report_missing_program("redis-server")
        port = find_free_port()
        command = [program, "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
        super().__init__(command, directory / "redis.log", cwd=directory)
        self.url = f"redis://127.0.0.1:{port}"

    async def is_ready(self):
        try:
            async with redis.from_url(self.url) as client:
                return await client.ping()
        except redis.ConnectionError:
            return False

    async def wait_for_subscribers(self, expected_count):
        """A server process subscribes in the background, after its first socket connects."""
        async with redis.from_url(self.url) as client:

            async def has_subscribers():
                return await client.pubsub_numsub("duely") == [(b"duely", expected_count)]

            await wait_until(has_subscribers)


class ServerProcess(ManagedProcess):
    """Duely's development server."""

    def __init__(self, directory, database_url, *, redis_url="", rate_limits_enabled=False):
        port = find_free_port()
        environment = os.environ | {
            "HOST": "127.0.0.1",
            "PORT": str(port),
            "DATABASE_URL": database_url,
            "DATABASE_POOL_SIZE": "5",
            "LOG_LEVEL": "info",
            "REDIS_URL": redis_url,
            "RATE_LIMITS_ENABLED": str(rate_limits_enabled),
        }
        log_path = directory / f"server-{port}.log"
        command = [sys.executable, "-m", "dev"]
        super().__init__(command, log_path, env=environment, cwd=SERVER_DIRECTORY)
        self.url = f"http://127.0.0.1:{port}"

    def create_client(self):
        return httpx.AsyncClient(base_url=self.url, timeout=10, trust_env=False)

    async def is_ready(self):
        try:
            async with self.create_client() as client:
                return (await client.get("/health")).is_success
        except httpx.TransportError:
            return False
