import asyncio
import socket
import time

import asyncpg
import httpx
import pytest

from dev.fake_token_verifier import FakeTokenVerifier
from duely.app import create_app
from duely.auth.sessions import hash_token
from duely.logs import format_exception
from tests.support.factories import create_list, create_tasks, generate_id, read_json


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_health_answers_without_a_session(client, method):
    assert (await client.request(method, "/health")).status_code == 200


@pytest.mark.parametrize("path", ["/health", "/me"])
async def test_unreachable_database_is_503(settings, path):
    # A bound socket that does not listen refuses connections.
    with socket.socket() as closed_port:
        closed_port.bind(("127.0.0.1", 0))
        database_url = f"postgresql://127.0.0.1:{closed_port.getsockname()[1]}/duely"
        app = create_app(
            settings.model_copy(update={"database_url": database_url}), FakeTokenVerifier()
        )
        async with httpx.AsyncClient(transport=httpx.ASGITransport(app)) as client:
            response = await client.get(
                f"http://duely{path}", headers={"Authorization": "Bearer a"}
            )

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


@pytest.mark.parametrize(
    ("method", "path", "content", "expected_status", "expected_code"),
    [
        ("GET", "/unknown", None, 404, "not_found"),
        ("PUT", "/lists", None, 405, "method_not_allowed"),
        ("GET", "/lists/not-a-uuid", None, 422, "invalid_input"),
        ("POST", "/lists", None, 422, "invalid_input"),
        ("POST", "/lists", b"{", 422, "invalid_input"),
        ("POST", "/lists", b"[]", 422, "invalid_input"),
        ("POST", "/lists", b'"\xff"', 422, "invalid_input"),
        pytest.param("POST", "/lists", b"[" * 100_000, 422, "invalid_input", id="deep nesting"),
    ],
)
async def test_bad_request_gets_the_error_shape(
    maya, method, path, content, expected_status, expected_code
):
    response = await maya.request(
        method, path, content=content, headers={"Content-Type": "application/json"}
    )

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)
    assert response.json()["message"]


@pytest.mark.parametrize("path", ["/health", "/me", "/unknown"])
async def test_every_response_has_the_server_time(client, path):
    earliest_ms = time.time_ns() // 1_000_000

    response = await client.get(path)

    assert earliest_ms <= int(response.headers["X-Server-Time"]) <= time.time_ns() // 1_000_000


async def test_large_response_is_compressed(maya):
    todo_list = await create_list(maya)
    await create_tasks(maya, todo_list, [{}] * 50)

    response = await maya.get(f"/lists/{todo_list['id']}", headers={"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"
    assert len(response.json()["tasks"]) == 50


async def test_deadlocked_request_is_retried(maya, sql_as, wait_for_lock):
    todo_list = await create_list(maya)
    body = {"tasks": [{"id": generate_id(), "title": "Milk"}]}

    # The request holds its key and waits for the list. This transaction holds the list and then
    # waits for the key. PostgreSQL aborts the request, which began to wait first.
    async with sql_as(maya) as connection:
        await connection.execute("SELECT FROM increment_list_version($1)", todo_list["id"])
        request = asyncio.create_task(
            maya.post(
                f"/lists/{todo_list['id']}/tasks", json=body, headers={"Idempotency-Key": "k"}
            )
        )
        await wait_for_lock()
        await connection.execute(
            "SELECT FROM authenticate_session($1, 'k')", hash_token(maya.token)
        )

    assert read_json(await request)["taskCount"] == 1


async def test_logged_database_error_quotes_no_value(admin):
    with pytest.raises(asyncpg.DataError, match="secret") as caught:
        await admin.execute("SELECT $1::text::integer", "SECRET".lower())

    logged_text = format_exception((caught.type, caught.value, caught.tb))

    assert logged_text.endswith("InvalidTextRepresentationError")
    assert "secret" not in logged_text
