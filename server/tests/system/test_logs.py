import json

import pytest

from tests.support.factories import create_list, create_task
from tests.support.social import create_comment, emit_message, post_comment

PRIVATE_TEXT = "confidential"


def read_log_entries(server):
    """Every line but the development server's greeting."""
    lines = server.log_path.read_text().splitlines()
    return [json.loads(line) for line in lines if not line.startswith("Duely's development server")]


@pytest.fixture
async def failing_comments(deployment):
    """Fail each new comment with a database error that quotes its text."""
    await deployment.execute_sql("""
        CREATE FUNCTION raise_error() RETURNS trigger LANGUAGE plpgsql
            AS $$ BEGIN RAISE 'cannot store %', NEW.body; END $$;
        CREATE TRIGGER raise_error BEFORE INSERT ON comments
            FOR EACH ROW EXECUTE FUNCTION raise_error();
    """)
    yield
    await deployment.execute_sql("DROP FUNCTION raise_error CASCADE")


async def test_request_is_logged_under_its_id(deployment, maya):
    request_id = (await maya.get("/lists")).headers["X-Request-Id"]

    entries = read_log_entries(deployment.first_server)

    [entry] = [entry for entry in entries if entry.get("request_id") == request_id]
    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "get_lists", 200)


async def test_log_has_no_token_or_user_text(deployment, client, maya, jonas, connect_socket):
    todo_list = await create_list(maya, [jonas], title=PRIVATE_TEXT)
    await create_task(maya, todo_list, notes=PRIVATE_TEXT)
    await create_comment(maya, todo_list, body=PRIVATE_TEXT)
    await maya.get("/discover/search", params={"query": PRIVATE_TEXT})
    await maya.get(f"/handles/{PRIVATE_TEXT}")
    await maya.patch("/me", json={"displayName": PRIVATE_TEXT * 10})
    await client.post("/auth/google", json={"idToken": PRIVATE_TEXT, "nonce": PRIVATE_TEXT})
    socket = await connect_socket(maya)
    await socket.emit(PRIVATE_TEXT, PRIVATE_TEXT)
    await emit_message(socket, jonas, body=PRIVATE_TEXT)
    await emit_message(socket, jonas, clientId=PRIVATE_TEXT)

    log_text = deployment.first_server.log_path.read_text()

    assert [text for text in (PRIVATE_TEXT, maya.token, "dev-token") if text in log_text] == []


async def test_unhandled_error_is_logged_without_its_text(deployment, maya, failing_comments):
    response = await post_comment(maya, await create_list(maya), body=PRIVATE_TEXT)

    entries = read_log_entries(deployment.first_server)

    request_id = response.headers["X-Request-Id"]
    error_entry, _ = [entry for entry in entries if entry.get("request_id") == request_id]
    assert "create_comment" in error_entry["exception"]
    assert PRIVATE_TEXT not in json.dumps(entries)
