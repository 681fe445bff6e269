import asyncio

import pytest

from tests.support.factories import (
    create_list,
    create_task,
    create_tasks,
    generate_id,
    get_list,
    get_task_values,
    read_json,
    update_task,
)

EARLIER = "2020-01-01T00:00:00.000Z"
LATER = "2020-01-02T00:00:00.000Z"


@pytest.fixture
async def todo_list(maya, jonas):
    return await create_list(maya, members=[jonas])


@pytest.fixture
async def task(maya, todo_list):
    return await create_task(maya, todo_list)


async def set_tasks_done(user, todo_list, task_ids, **fields):
    body = {"taskIds": task_ids, **fields}
    return read_json(await user.patch(f"/lists/{todo_list['id']}/tasks", json=body))


async def test_write_and_read_give_the_same_task(maya, jonas, todo_list):
    fields = {"title": "Pack", "notes": "Boxes", "dueDate": "2027-07-20", "assigneeId": jonas.id}

    task = await create_task(maya, todo_list, **fields)

    assert task | fields == task
    assert (await get_list(jonas, todo_list))["tasks"] == [task]


async def test_tick_records_the_edit_time_and_the_counts(maya, task):
    change = await update_task(maya, task, done=True, updatedAt=EARLIER)

    assert (change["tasks"][0]["done"], change["tasks"][0]["doneAt"]) == (True, EARLIER)
    assert (change["doneCount"], change["taskCount"]) == (1, 1)


async def test_untick_clears_the_done_time(maya, task):
    await update_task(maya, task, done=True)

    change = await update_task(maya, task, done=False)

    assert (change["tasks"][0]["doneAt"], change["doneCount"]) == (None, 0)


@pytest.mark.parametrize("field", ["notes", "dueDate", "assigneeId"])
async def test_null_clears_an_optional_field(maya, todo_list, field):
    task = await create_task(maya, todo_list, notes="a", dueDate="2027-07-20", assigneeId=maya.id)

    change = await update_task(maya, task, **{field: None})

    assert change["tasks"][0][field] is None


async def test_edits_of_different_fields_both_hold(maya, jonas, task):
    await update_task(maya, task, dueDate="2027-07-20", updatedAt=LATER)

    change = await update_task(jonas, task, title="Oat milk", updatedAt=EARLIER)

    assert (change["tasks"][0]["title"], change["tasks"][0]["dueDate"]) == (
        "Oat milk",
        "2027-07-20",
    )
    assert change["rejectedFields"] == []


@pytest.mark.parametrize(
    ("first_time", "second_time", "expected_title", "expected_rejections"),
    [
        (EARLIER, LATER, "Second", []),
        (LATER, LATER, "Second", []),
        (LATER, EARLIER, "First", ["title"]),
    ],
)
async def test_newer_edit_of_a_field_wins(
    maya, jonas, task, first_time, second_time, expected_title, expected_rejections
):
    await update_task(maya, task, title="First", updatedAt=first_time)

    change = await update_task(jonas, task, title="Second", updatedAt=second_time)

    assert change["tasks"][0]["title"] == expected_title
    assert change["rejectedFields"] == expected_rejections


async def test_older_edit_with_the_same_value_is_not_reported(maya, jonas, task):
    await update_task(maya, task, done=True, updatedAt=LATER)

    change = await update_task(jonas, task, done=True, updatedAt=EARLIER)

    assert change["rejectedFields"] == []


async def test_future_timestamp_does_not_block_later_edits(maya, jonas, task):
    await update_task(maya, task, title="Fast clock", updatedAt="2999-01-01T00:00:00Z")

    change = await update_task(jonas, task, title="Later")

    assert change["tasks"][0]["title"] == "Later"


async def test_non_member_assignee_becomes_null_and_the_rest_holds(maya, priya, task):
    change = await update_task(maya, task, title="Oat milk", assigneeId=priya.id)

    assert (change["tasks"][0]["title"], change["tasks"][0]["assigneeId"]) == ("Oat milk", None)


async def test_new_task_with_a_non_member_assignee_is_unassigned(maya, priya, todo_list):
    task = await create_task(maya, todo_list, assigneeId=priya.id)

    assert task["assigneeId"] is None


async def test_delete_wins_over_an_edit(maya, jonas, task):
    await maya.delete(f"/tasks/{task['id']}")

    response = await jonas.patch(f"/tasks/{task['id']}", json={"title": "Oat milk"})

    assert response.status_code == 404


async def test_task_id_from_another_list_is_a_conflict(priya, task):
    own_list = await create_list(priya)
    body = {"tasks": [{"id": task["id"], "title": "Mine"}]}

    response = await priya.post(f"/lists/{own_list['id']}/tasks", json=body)

    assert response.status_code == 409


async def test_bulk_edit_changes_only_the_named_tasks(maya, todo_list):
    tasks = await create_tasks(maya, todo_list, [{"done": True}] * 3)

    change = await set_tasks_done(
        maya, todo_list, [tasks[0]["id"], tasks[1]["id"], generate_id()], done=False
    )

    assert await get_task_values(maya, todo_list, "done") == [False, False, True]
    assert [task["doneAt"] for task in change["tasks"]] == [None, None]
    assert change["doneCount"] == 1


async def test_bulk_edit_loses_to_a_newer_tick(maya, jonas, todo_list, task):
    await update_task(jonas, task, done=True, updatedAt=LATER)

    await set_tasks_done(maya, todo_list, [task["id"]], done=False, updatedAt=EARLIER)

    assert await get_task_values(maya, todo_list, "done") == [True]


async def test_older_tick_loses_to_a_bulk_edit(maya, jonas, todo_list, task):
    await set_tasks_done(maya, todo_list, [task["id"]], done=False, updatedAt=LATER)

    change = await update_task(jonas, task, done=True, updatedAt=EARLIER)

    assert change["rejectedFields"] == ["done"]


async def test_bulk_delete_skips_missing_ids_and_other_lists(maya, todo_list):
    deleted_task, _ = await create_tasks(maya, todo_list, [{"done": True}, {}])
    foreign_task = await create_task(maya, await create_list(maya))
    body = {"taskIds": [deleted_task["id"], foreign_task["id"], generate_id()]}

    change = read_json(await maya.post(f"/lists/{todo_list['id']}/task-deletions", json=body))

    assert change["deletedTaskIds"] == [deleted_task["id"]]
    assert (change["doneCount"], change["taskCount"]) == (0, 1)


async def test_concurrent_ticks_get_consecutive_versions_and_exact_counts(maya, jonas, todo_list):
    tasks = await create_tasks(maya, todo_list, [{}] * 10)
    version = (await get_list(maya, todo_list))["version"]

    changes = await asyncio.gather(*(update_task(jonas, task, done=True) for task in tasks))

    progress = sorted((change["version"] - version, change["doneCount"]) for change in changes)
    assert progress == [(count, count) for count in range(1, 11)]
