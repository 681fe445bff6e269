import signal

import pytest

from tests.support.factories import create_list, create_task, get_list
from tests.support.social import emit_message, get_error, send_message
from tests.support.write_load import WriteLoad


async def assert_each_write_applied_once(user, todo_list, load):
    detail = await get_list(user, todo_list)
    assert sorted(task["id"] for task in detail["tasks"]) == sorted(load.acknowledged_ids)
    assert detail["taskCount"] == len(load.acknowledged_ids)
    assert detail["version"] == todo_list["version"] + len(load.acknowledged_ids)


async def test_killed_server_loses_no_acknowledged_write(deployment, maya):
    todo_list = await create_list(maya)

    async with WriteLoad(maya, todo_list) as load:
        await deployment.first_server.stop(signal.SIGKILL)
        await load.wait_for_failures()
        await deployment.first_server.start()
        await load.wait_for_writes()

    await assert_each_write_applied_once(maya, todo_list, load)


@pytest.mark.parametrize(
    "stop_signal", [signal.SIGINT, signal.SIGQUIT], ids=["fast shutdown", "crash recovery"]
)
async def test_postgres_restart_loses_no_acknowledged_write(deployment, maya, stop_signal):
    todo_list = await create_list(maya)

    async with WriteLoad(maya, todo_list) as load:
        await deployment.postgres.stop(stop_signal)
        await load.wait_for_failures()
        await deployment.postgres.start()
        await load.wait_for_writes()

    assert set(load.failures) == {503}
    await assert_each_write_applied_once(maya, todo_list, load)


@pytest.mark.parametrize("path", ["/health", "/lists"])
async def test_stopped_database_answers_503(deployment, maya, path):
    await deployment.postgres.stop()

    # The first request finds a broken connection in the pool, and the second cannot connect.
    responses = [await maya.get(path), await maya.get(path)]

    assert [get_error(response) for response in responses] == [(503, "unavailable")] * 2


async def test_socket_stays_usable_across_a_database_outage(
    deployment, maya, jonas, connect_socket
):
    socket = await connect_socket(maya)
    await deployment.postgres.stop()
    refusal = await emit_message(socket, jonas)
    await deployment.postgres.start()

    message = await send_message(socket, jonas)

    assert (refusal["error"]["status"], message["sequence"]) == (503, 1)


async def test_redis_outage_fails_no_write(deployment, maya):
    todo_list = await create_list(maya)

    async with WriteLoad(maya, todo_list) as load:
        await deployment.redis.stop(signal.SIGKILL)
        await load.wait_for_writes()
        await deployment.redis.start()
        await load.wait_for_writes()

    assert load.failures == {}
    await assert_each_write_applied_once(maya, todo_list, load)


async def test_events_cross_processes_again_after_a_redis_outage(
    deployment, maya, jonas, remote_socket
):
    todo_list = await create_list(maya, [jonas])
    await deployment.redis.stop(signal.SIGKILL)
    await deployment.redis.start()
    await deployment.redis.wait_for_subscribers(2)

    task = await create_task(maya, todo_list)

    assert (await remote_socket.wait_for("task:changed"))["tasks"] == [task]


@pytest.fixture(params=["stopped", "unresponsive"])
async def redis_outage(request, deployment, jonas):
    if request.param == "stopped":
        await deployment.redis.stop(signal.SIGKILL)
        yield
    else:
        deployment.redis.send_signal(signal.SIGSTOP)
        yield
        deployment.redis.send_signal(signal.SIGCONT)


async def test_chat_works_within_a_process_without_redis(maya, jonas, connect_socket, redis_outage):
    recipient_socket = await connect_socket(jonas)

    message = await send_message(await connect_socket(maya), jonas)

    assert await recipient_socket.wait_for("message:new") == {"message": message}
