"""The server committed a write, the response was lost, and the app sends the write again."""

import asyncio
import json
from string import Template

import pytest

from duely.maintenance import prune_expired_rows
from tests.support.factories import (
    create_list,
    create_task,
    generate_id,
    get_notifications,
    get_task_values,
    read_json,
)

WRITES = {
    "create list": ("POST", "/lists", {"id": "$new_id", "title": "Trip"}),
    "shift deadline": ("PATCH", "/lists/$list_id", {"deadline": "2027-06-13"}),
    "copy list": ("POST", "/lists/$list_id/copies", {"id": "$new_id"}),
    "delete list": ("DELETE", "/lists/$list_id", None),
    "share": ("PUT", "/lists/$list_id/members/$priya_id", None),
    "remove member": ("DELETE", "/lists/$list_id/members/$jonas_id", None),
    "add favorite": ("PUT", "/lists/$list_id/favorite", None),
    "add task": ("POST", "/lists/$list_id/tasks", {"tasks": [{"id": "$new_id", "title": "a"}]}),
    "tick task": ("PATCH", "/tasks/$task_id", {"done": True}),
    "change due date": ("PATCH", "/tasks/$task_id", {"dueDate": "2027-06-01"}),
    "delete task": ("DELETE", "/tasks/$task_id", None),
    "tick tasks": ("PATCH", "/lists/$list_id/tasks", {"taskIds": ["$task_id"], "done": True}),
    "delete tasks": ("POST", "/lists/$list_id/task-deletions", {"taskIds": ["$task_id"]}),
    "move task": ("PATCH", "/tasks/$task_id", {"afterTaskId": "$last_task_id"}),
    "comment": ("POST", "/lists/$list_id/comments", {"id": "$new_id", "body": "Hi"}),
    "react": ("PUT", "/lists/$list_id/reaction", {"value": 1}),
    "follow": ("PUT", "/users/$jonas_id/follow", None),
}
TABLES = (
    "lists",
    "memberships",
    "favorites",
    "tasks",
    "comments",
    "reactions",
    "follows",
    "notifications",
)
BOOKKEEPING_COLUMNS = ["version", "updated_at", "field_timestamps"]
KEY_HEADER = {"Idempotency-Key": "mutation-1"}


@pytest.fixture
async def todo_list(maya, jonas):
    return await create_list(maya, members=[jonas], deadline="2027-06-10")


@pytest.fixture
async def send_write(maya, jonas, priya, todo_list):
    task = await create_task(maya, todo_list, dueDate="2027-06-05")
    last_task = await create_task(maya, todo_list)
    ids = {
        "list_id": todo_list["id"],
        "task_id": task["id"],
        "last_task_id": last_task["id"],
        "jonas_id": jonas.id,
        "priya_id": priya.id,
        "new_id": generate_id(),
    }

    async def send(name, headers=None):
        method, path, body = json.loads(Template(json.dumps(WRITES[name])).substitute(ids))
        return await maya.request(method, path, json=body, headers=headers)

    return send


async def read_rows(admin, ignored_columns=()):
    return [
        await admin.fetch(
            f"SELECT to_jsonb({table}) - $1::text[] FROM {table} ORDER BY 1", ignored_columns
        )
        for table in TABLES
    ]


@pytest.mark.parametrize("name", WRITES)
async def test_repeated_key_answers_204_and_writes_nothing(send_write, admin, name):
    (await send_write(name, KEY_HEADER)).raise_for_status()
    expected_rows = await read_rows(admin)

    response = await send_write(name, KEY_HEADER)

    assert response.status_code == 204
    assert await read_rows(admin) == expected_rows


@pytest.mark.parametrize("name", WRITES)
async def test_write_repeated_without_a_key_changes_no_data(send_write, admin, name):
    (await send_write(name)).raise_for_status()
    expected_rows = await read_rows(admin, BOOKKEEPING_COLUMNS)

    response = await send_write(name)

    is_gone = name in ("delete list", "delete task")
    assert response.status_code in ((404,) if is_gone else (200, 201, 204))
    assert await read_rows(admin, BOOKKEEPING_COLUMNS) == expected_rows


async def test_retry_does_not_restore_a_task_that_another_member_deleted(
    send_write, jonas, todo_list
):
    [new_task] = read_json(await send_write("add task", KEY_HEADER))["tasks"]
    await jonas.delete(f"/tasks/{new_task['id']}")

    await send_write("add task", KEY_HEADER)

    assert new_task["id"] not in await get_task_values(jonas, todo_list, "id")


async def test_concurrent_requests_with_one_key_write_once(send_write, jonas):
    responses = await asyncio.gather(*(send_write("shift deadline", KEY_HEADER) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 204, 204, 204]
    assert len(await get_notifications(jonas, "due_change")) == 1


async def test_refused_write_does_not_use_up_its_key(maya, send_write):
    await maya.delete(f"/tasks/{generate_id()}", headers=KEY_HEADER)

    assert (await send_write("add task", KEY_HEADER)).status_code == 201


async def test_keys_belong_to_one_user(jonas, send_write):
    await jonas.patch("/me", json={"displayName": "Jonas"}, headers=KEY_HEADER)

    assert (await send_write("add task", KEY_HEADER)).status_code == 201


@pytest.mark.parametrize(("length", "expected_status"), [(128, 201), (129, 422)])
async def test_key_length_limit(send_write, length, expected_status):
    response = await send_write("add task", {"Idempotency-Key": "k" * length})

    assert response.status_code == expected_status


@pytest.mark.parametrize(("age_days", "expected_count"), [(89, 1), (90, 0)])
async def test_keys_are_pruned_after_90_days(app, send_write, admin, age_days, expected_count):
    await send_write("add task", KEY_HEADER)
    await admin.execute(
        "UPDATE idempotency_keys SET created_at = now() - make_interval(days => $1)", age_days
    )

    await prune_expired_rows(app.state.resources.engine)

    assert await admin.fetchval("SELECT count(*) FROM idempotency_keys") == expected_count
