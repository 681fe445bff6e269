import asyncio
from datetime import date, timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.factories import (
    create_list,
    create_task,
    create_tasks,
    get_list,
    get_notifications,
    get_task_values,
    update_list,
    update_task,
)

# Any shift between two of these dates keeps a third one within the supported range.
DATES = st.dates(date(2020, 1, 1), date(2040, 12, 31))
DUE_DATES = st.lists(st.none() | DATES, min_size=1, max_size=8)


async def create_plan(owner, deadline, due_dates, members=()):
    todo_list = await create_list(owner, members, deadline=deadline and str(deadline))
    await create_tasks(owner, todo_list, [{"dueDate": day and str(day)} for day in due_dates])
    return todo_list


def get_due_dates(list_detail):
    return [task["dueDate"] for task in list_detail["tasks"]]


async def test_shift_moves_dated_tasks_and_skips_undated_ones(maya):
    todo_list = await create_plan(maya, "2027-06-10", ["2027-06-05", "2027-06-08", None])

    updated = await update_list(maya, todo_list, deadline="2027-06-13")

    assert get_due_dates(updated) == ["2027-06-08", "2027-06-11", None]


@pytest.mark.parametrize(
    ("old_deadline", "new_deadline", "due_date", "expected_date"),
    [
        pytest.param("2027-06-10", "2027-06-07", "2027-06-01", "2027-05-29", id="earlier"),
        pytest.param("2028-02-28", "2028-03-01", "2028-02-27", "2028-02-29", id="leap day"),
        pytest.param("2027-12-30", "2028-01-02", "2027-12-29", "2028-01-01", id="year end"),
        pytest.param("2027-09-26", "2027-09-27", "2027-09-25", "2027-09-26", id="23-hour day"),
        pytest.param("2027-06-10", "2027-06-11", "2027-07-01", "2027-07-02", id="after deadline"),
        pytest.param(None, "2027-06-10", "2027-06-05", "2027-06-05", id="first deadline"),
        pytest.param("2027-06-10", None, "2027-06-05", "2027-06-05", id="cleared deadline"),
        pytest.param("2027-06-10", "2027-06-10", "2027-06-05", "2027-06-05", id="same deadline"),
    ],
)
async def test_due_date_after_a_deadline_change(
    maya, old_deadline, new_deadline, due_date, expected_date
):
    todo_list = await create_plan(maya, old_deadline, [due_date])

    updated = await update_list(maya, todo_list, deadline=new_deadline)

    assert (updated["deadline"], get_due_dates(updated)) == (new_deadline, [expected_date])


async def test_shift_moves_done_tasks(maya):
    todo_list = await create_list(maya, deadline="2027-06-10")
    await create_task(maya, todo_list, dueDate="2027-06-05", done=True)

    updated = await update_list(maya, todo_list, deadline="2027-06-11")

    assert get_due_dates(updated) == ["2027-06-06"]


async def test_shift_leaves_other_lists_alone(maya):
    other_list = await create_plan(maya, "2027-06-10", ["2027-06-05"])
    todo_list = await create_plan(maya, "2027-06-10", ["2027-06-05"])

    await update_list(maya, todo_list, deadline="2027-06-13")

    assert await get_task_values(maya, other_list, "dueDate") == ["2027-06-05"]


@settings(max_examples=25)
@given(old_deadline=DATES, new_deadline=DATES, due_dates=DUE_DATES)
async def test_shift_keeps_each_tasks_distance_to_the_deadline(
    maya, old_deadline, new_deadline, due_dates
):
    todo_list = await create_plan(maya, old_deadline, due_dates)

    updated = await update_list(maya, todo_list, deadline=str(new_deadline))

    expected_dates = [day and str(new_deadline + (day - old_deadline)) for day in due_dates]
    assert get_due_dates(updated) == expected_dates


@settings(max_examples=25)
@given(old_deadline=DATES, new_deadline=DATES, due_dates=DUE_DATES)
async def test_shifting_back_restores_every_date(maya, old_deadline, new_deadline, due_dates):
    todo_list = await create_plan(maya, old_deadline, due_dates)
    await update_list(maya, todo_list, deadline=str(new_deadline))

    restored = await update_list(maya, todo_list, deadline=str(old_deadline))

    assert get_due_dates(restored) == [day and str(day) for day in due_dates]


async def test_two_shifts_of_150_tasks_add_up_and_notify_twice(maya, jonas):
    todo_list = await create_plan(maya, "2027-06-10", ["2027-06-01"] * 150, [jonas])

    await update_list(maya, todo_list, deadline="2027-06-24")
    updated = await update_list(maya, todo_list, deadline="2027-07-08")

    assert get_due_dates(updated) == ["2027-06-29"] * 150
    assert len(await get_notifications(jonas, "due_change")) == 2


@pytest.mark.parametrize(
    ("due_date", "new_deadline"), [("2199-12-31", "2027-06-11"), ("1970-01-01", "2027-06-09")]
)
async def test_shift_out_of_range_changes_nothing(maya, due_date, new_deadline):
    todo_list = await create_plan(maya, "2027-06-10", ["2027-06-05", due_date])
    original = await get_list(maya, todo_list)

    response = await maya.patch(f"/lists/{todo_list['id']}", json={"deadline": new_deadline})

    assert (response.status_code, response.json()["code"]) == (422, "shift_out_of_range")
    assert await get_list(maya, todo_list) == original


async def test_deadline_that_loses_to_a_newer_one_shifts_nothing(maya):
    todo_list = await create_plan(maya, "2027-06-10", ["2027-06-05"])
    await update_list(maya, todo_list, deadline="2027-06-11", updatedAt="2020-01-02T00:00:00Z")

    updated = await update_list(
        maya, todo_list, deadline="2027-06-20", updatedAt="2020-01-01T00:00:00Z"
    )

    assert (get_due_dates(updated), updated["rejectedFields"]) == (["2027-06-06"], ["deadline"])


@pytest.mark.parametrize(
    ("edit_time", "expected_date"),
    [("2020-01-03T00:00:00Z", "2027-07-01"), ("2020-01-01T00:00:00Z", "2027-06-08")],
    ids=["edited after the shift", "edited before the shift"],
)
async def test_replayed_due_date_competes_with_the_shifts_time(maya, edit_time, expected_date):
    todo_list = await create_list(maya, deadline="2027-06-10")
    task = await create_task(maya, todo_list, dueDate="2027-06-05")
    await update_list(maya, todo_list, deadline="2027-06-13", updatedAt="2020-01-02T00:00:00Z")

    await update_task(maya, task, dueDate="2027-07-01", updatedAt=edit_time)

    assert await get_task_values(maya, todo_list, "dueDate") == [expected_date]


async def test_older_shift_moves_a_newer_date_without_lowering_its_timestamp(maya):
    todo_list = await create_list(maya, deadline="2027-06-10")
    task = await create_task(maya, todo_list)
    await update_task(maya, task, dueDate="2027-06-05", updatedAt="2020-01-03T00:00:00Z")
    await update_list(maya, todo_list, deadline="2027-06-13", updatedAt="2020-01-01T00:00:00Z")

    await update_task(maya, task, dueDate="2027-07-01", updatedAt="2020-01-02T00:00:00Z")

    assert await get_task_values(maya, todo_list, "dueDate") == ["2027-06-08"]


async def test_concurrent_shifts_keep_the_distance_to_the_final_deadline(maya):
    todo_list = await create_plan(maya, "2027-06-10", ["2027-06-05"])

    await asyncio.gather(
        *(update_list(maya, todo_list, deadline=f"2027-06-{day}") for day in range(11, 21))
    )

    final = await get_list(maya, todo_list)
    expected_date = date.fromisoformat(final["deadline"]) - timedelta(days=5)
    assert get_due_dates(final) == [str(expected_date)]


async def test_concurrent_shift_and_task_edits_all_hold(maya, jonas):
    todo_list = await create_plan(maya, "2027-06-10", ["2027-06-05"] * 8, [jonas])
    tasks = (await get_list(maya, todo_list))["tasks"]
    writes = [update_task(jonas, task, title="Edited") for task in tasks]
    writes.insert(4, update_list(maya, todo_list, deadline="2027-06-13"))

    await asyncio.gather(*writes)

    final_tasks = (await get_list(maya, todo_list))["tasks"]
    assert {(task["title"], task["dueDate"]) for task in final_tasks} == {("Edited", "2027-06-08")}


@pytest.mark.parametrize(
    ("event", "table", "timing"),
    [
        pytest.param("UPDATE", "tasks", "", id="while moving tasks"),
        pytest.param("INSERT", "notifications", "", id="while notifying"),
        pytest.param("UPDATE", "tasks", "INITIALLY DEFERRED", id="at the commit"),
    ],
)
async def test_failure_mid_shift_changes_and_sends_nothing(
    maya, jonas, admin, connect_socket, push_sender, event, table, timing
):
    todo_list = await create_plan(maya, "2027-06-10", ["2027-06-05", "2027-06-08"], [jonas])
    original = await get_list(maya, todo_list)
    socket = await connect_socket(jonas)
    push_sender.reset()
    await admin.execute(
        f"""
        CREATE FUNCTION raise_error() RETURNS trigger LANGUAGE plpgsql
        AS 'BEGIN RAISE EXCEPTION ''injected failure''; END';
        CREATE CONSTRAINT TRIGGER raise_error AFTER {event} ON {table} {timing}
        FOR EACH ROW EXECUTE FUNCTION raise_error();
        """
    )

    try:
        response = await maya.patch(f"/lists/{todo_list['id']}", json={"deadline": "2027-06-13"})
    finally:
        await admin.execute("DROP FUNCTION raise_error CASCADE")

    assert response.status_code == 500
    assert await get_list(maya, todo_list) == original
    assert await get_notifications(jonas, "due_change") == []
    assert await socket.get_events("list:changed") == []
    assert await socket.get_events("notification:new") == []
    assert push_sender.pushes == []
