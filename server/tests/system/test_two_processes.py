import asyncio

import pytest

from duely.moderation.__main__ import main as run_moderation_command
from duely.rate_limits import RATES, RateLimit
from tests.support.factories import create_list, create_task
from tests.support.social import create_public_list, send_message


async def test_task_event_reaches_a_member_on_the_other_process(maya, jonas, remote_socket):
    task = await create_task(maya, await create_list(maya, [jonas]))

    assert (await remote_socket.wait_for("task:changed"))["tasks"] == [task]


async def test_task_event_reaches_a_viewer_on_the_other_process(maya, remote_socket):
    todo_list = await create_public_list(maya)
    await remote_socket.call("list:join", {"listId": todo_list["id"]})

    task = await create_task(maya, todo_list)

    assert (await remote_socket.wait_for("task:changed"))["tasks"] == [task]


async def test_message_reaches_the_other_process(maya, jonas, remote_socket, connect_socket):
    message = await send_message(await connect_socket(maya), jonas)

    assert await remote_socket.wait_for("message:new") == {"message": message}


async def test_removed_member_receives_no_content_on_the_other_process(maya, jonas, remote_socket):
    todo_list, other_list = await create_list(maya, [jonas]), await create_list(maya, [jonas])
    await remote_socket.call("list:join", {"listId": todo_list["id"]})
    await maya.delete(f"/lists/{todo_list['id']}/members/{jonas.id}")

    await create_task(maya, todo_list)
    await create_task(maya, other_list)

    assert (await remote_socket.wait_for("task:changed"))["listId"] == other_list["id"]


@pytest.mark.parametrize("path", ["/auth/session", "/me"])
async def test_revocation_applies_on_the_other_process(
    jonas, remote_socket, use_second_server, path
):
    await jonas.delete(path)

    await remote_socket.wait_for_disconnect()
    assert (await use_second_server(jonas).get("/me")).status_code == 401


async def test_rate_limit_is_shared_between_processes(maya, use_second_server):
    sessions = [maya, use_second_server(maya)]
    limit = RATES[RateLimit.EXPORT].amount

    responses = [await sessions[index % 2].get("/me/export") for index in range(limit + 2)]

    assert [response.status_code for response in responses] == [200] * limit + [429, 429]


async def test_operator_removal_reaches_the_server_processes(
    deployment, maya, jonas, remote_socket, monkeypatch
):
    monkeypatch.setenv("DATABASE_URL", deployment.postgres.url)
    monkeypatch.setenv("REDIS_URL", deployment.redis.url)
    await maya.post("/reports", json={"targetType": "user", "targetId": jonas.id, "reason": "spam"})
    [report] = (await maya.get("/me/export")).json()["reports"]

    await asyncio.to_thread(run_moderation_command, ["remove-account", report["id"]])

    await remote_socket.wait_for_disconnect()
