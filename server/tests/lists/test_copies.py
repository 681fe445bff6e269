import asyncio

import pytest

from tests.support.factories import (
    create_list,
    create_task,
    create_tasks,
    generate_id,
    get_list,
    read_json,
    update_list,
    update_task,
)


async def post_copy(user, source, **fields):
    return await user.post(f"/lists/{source['id']}/copies", json={"id": generate_id(), **fields})


async def test_copy_is_a_private_list_with_only_its_creator(maya, jonas, priya):
    source = await create_list(maya, [priya], title="Move", description="Plan", visibility="public")

    copy = read_json(await post_copy(jonas, source))

    assert (copy["title"], copy["description"], copy["visibility"]) == ("Move", "Plan", "private")
    assert [member["id"] for member in copy["members"]] == [jonas.id]


async def test_copied_task_keeps_its_text_and_is_unticked_and_unassigned(maya):
    source = await create_list(maya)
    await create_task(maya, source, title="Pack", notes="Boxes", done=True, assigneeId=maya.id)

    [task] = read_json(await post_copy(maya, source))["tasks"]

    assert (task["title"], task["notes"]) == ("Pack", "Boxes")
    assert (task["done"], task["doneAt"], task["assigneeId"]) == (False, None, None)


async def test_copy_keeps_the_task_order(maya):
    source = await create_list(maya)
    tasks = await create_tasks(maya, source, [{"title": title} for title in "PQR"])
    await update_task(maya, tasks[2], afterTaskId=None)

    copy = read_json(await post_copy(maya, source))

    assert [task["title"] for task in copy["tasks"]] == ["R", "P", "Q"]


@pytest.mark.parametrize(
    ("source_deadline", "fields", "expected_deadline", "expected_date"),
    [
        ("2027-06-10", {"deadline": "2027-07-10"}, "2027-07-10", "2027-07-05"),
        ("2027-06-10", {}, "2027-06-10", "2027-06-05"),
        ("2027-06-10", {"deadline": None}, None, "2027-06-05"),
        (None, {"deadline": "2027-07-10"}, "2027-07-10", "2027-06-05"),
    ],
)
async def test_copy_shifts_due_dates_only_between_two_deadlines(
    maya, source_deadline, fields, expected_deadline, expected_date
):
    source = await create_list(maya, deadline=source_deadline)
    await create_tasks(maya, source, [{"dueDate": "2027-06-05"}, {}])

    copy = read_json(await post_copy(maya, source, **fields))

    assert copy["deadline"] == expected_deadline
    assert [task["dueDate"] for task in copy["tasks"]] == [expected_date, None]


async def test_copy_leaves_the_source_unchanged(maya):
    source = await create_list(maya, deadline="2027-06-10")
    await create_task(maya, source, dueDate="2027-06-05")
    original = await get_list(maya, source)

    await post_copy(maya, source, title="Next month", deadline="2027-07-10")

    assert await get_list(maya, source) == original


async def test_copy_shifted_out_of_range_creates_nothing(maya):
    source = await create_list(maya, deadline="2027-06-10")
    await create_task(maya, source, dueDate="2027-06-11")

    response = await post_copy(maya, source, deadline="2199-12-31")

    assert response.json()["code"] == "shift_out_of_range"
    assert len(read_json(await maya.get("/lists"))["items"]) == 1


async def test_copy_during_shifts_keeps_the_distance_to_the_deadline(maya, jonas):
    source = await create_list(maya, [jonas], deadline="2027-06-10")
    await create_task(maya, source, dueDate="2027-06-10")

    async def shift_repeatedly():
        for day in range(11, 21):
            await update_list(maya, source, deadline=f"2027-06-{day}")

    async def copy_repeatedly():
        return [read_json(await post_copy(jonas, source, deadline="2027-08-01")) for _ in range(10)]

    _, copies = await asyncio.gather(shift_repeatedly(), copy_repeatedly())

    assert {copy["tasks"][0]["dueDate"] for copy in copies} == {"2027-08-01"}
