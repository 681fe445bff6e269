"""The production and development entry points, run as real processes."""

import json
import os
import signal
import subprocess
import sys

import httpx

from tests.support.api_user import sign_in
from tests.support.factories import generate_id
from tests.support.processes import TIMEOUT_SECONDS, ManagedProcess, find_free_port

SETTING_NAMES = ("DATABASE_URL", "GOOGLE_CLIENT_IDS", "REDIS_URL", "HOST", "PORT")


def build_environment(**settings):
    return {
        name: value for name, value in os.environ.items() if name not in SETTING_NAMES
    } | settings


def run_module(name, **settings):
    return subprocess.run(
        [sys.executable, "-m", name],
        env=build_environment(**settings),
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )


class EntryPointProcess(ManagedProcess):
    def __init__(self, directory, *arguments, **settings):
        port = find_free_port()
        environment = build_environment(HOST="127.0.0.1", PORT=str(port), **settings)
        command = [sys.executable, "-m", *arguments]
        super().__init__(command, directory / "server.log", env=environment)
        self.client = httpx.AsyncClient(base_url=f"http://127.0.0.1:{port}", trust_env=False)

    async def __aexit__(self, *_):
        await self.client.aclose()
        await self.stop()

    async def is_ready(self):
        try:
            return (await self.client.get("/health")).is_success
        except httpx.TransportError:
            return False


def test_production_refuses_to_start_without_its_settings():
    result = run_module("duely.main")

    assert result.returncode == 1
    assert "DATABASE_URL" in result.stderr
    assert "GOOGLE_CLIENT_IDS" in result.stderr


async def test_production_has_no_test_login_or_development_route(tmp_path, database_url):
    settings = {"DATABASE_URL": database_url, "GOOGLE_CLIENT_IDS": "ios, android"}
    body = {"idToken": "dev-token:maya", "nonce": "nonce"}

    async with EntryPointProcess(tmp_path, "duely.main", **settings) as server:
        assert (await server.client.post("/auth/google", json=body)).status_code == 401
        assert (await server.client.get("/dev/push-intents")).status_code == 404


def test_development_explains_an_unreachable_database_in_one_line():
    result = run_module("dev", DATABASE_URL=f"postgresql://127.0.0.1:{find_free_port()}/duely")

    [line] = result.stderr.splitlines()
    assert "set DATABASE_URL" in line


async def test_temporary_database_is_dropped_on_sigterm(tmp_path, database_url, admin):
    # The application name identifies this server's connections, and thereby its database.
    application_name = generate_id()
    url = str(httpx.URL(database_url).copy_add_param("application_name", application_name))

    async with EntryPointProcess(
        tmp_path, "dev", "--temporary-database", DATABASE_URL=url
    ) as server:
        name = await admin.fetchval(
            "SELECT datname FROM pg_stat_activity WHERE application_name = $1", application_name
        )
        await server.stop(signal.SIGTERM)

    assert name.startswith("duely_temporary_")
    assert await admin.fetchval("SELECT count(*) FROM pg_database WHERE datname = $1", name) == 0


async def test_logs_are_json_with_request_ids_and_without_tokens_or_user_text(
    tmp_path, database_url, client
):
    async with EntryPointProcess(
        tmp_path, "dev", DATABASE_URL=database_url, LOG_LEVEL="info"
    ) as server:
        user = await sign_in(server.client, "secret")
        await user.get("/users?query=secret")
        await user.get("/handles/secret")
        response = await user.post("/lists", json={"id": "secret", "title": "secret"})

    output = server.log_path.read_text()
    _, *log_lines = output.splitlines()
    *_, last_entry = map(json.loads, log_lines)
    assert last_entry["request_id"] == response.headers["X-Request-Id"]
    assert user.token not in output
    assert "secret" not in output
