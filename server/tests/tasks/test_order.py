import asyncio
from uuid import UUID

import pytest
from hypothesis import given
from hypothesis import strategies as st

from duely.tasks.positions import plan_move
from tests.support.factories import (
    create_list,
    create_task,
    create_tasks,
    generate_id,
    get_list,
    get_task_values,
    update_task,
)


@pytest.fixture
async def todo_list(maya, jonas):
    return await create_list(maya, members=[jonas])


@pytest.fixture
async def tasks(maya, todo_list):
    created = await create_tasks(maya, todo_list, [{"title": title} for title in "PQR"])
    return {task["title"]: task for task in created}


async def get_order(user, todo_list):
    return "".join(await get_task_values(user, todo_list, "title"))


@pytest.mark.parametrize(
    ("moved", "after", "expected_order"),
    [
        ("R", None, "RPQ"),
        ("P", "Q", "QPR"),
        ("P", "R", "QRP"),
        ("Q", "P", "PQR"),
        ("Q", "Q", "PQR"),
    ],
)
async def test_move_puts_the_task_behind_its_anchor(
    maya, todo_list, tasks, moved, after, expected_order
):
    await update_task(maya, tasks[moved], afterTaskId=after and tasks[after]["id"])

    assert await get_order(maya, todo_list) == expected_order


async def test_move_behind_a_deleted_task_keeps_the_position(maya, todo_list, tasks):
    await update_task(maya, tasks["P"], afterTaskId=generate_id())

    assert await get_order(maya, todo_list) == "PQR"


async def test_tasks_added_after_a_move_go_last_in_arrival_order(maya, jonas, todo_list, tasks):
    await update_task(maya, tasks["R"], afterTaskId=None)

    await create_task(maya, todo_list, title="S")
    await create_task(jonas, todo_list, title="T")

    assert await get_order(jonas, todo_list) == "RPQST"


async def test_responses_carry_every_changed_position_through_a_renumbering(maya, todo_list, tasks):
    cached_tasks = {task["id"]: task for task in tasks.values()}

    # Each move halves the gap behind P, until none is left.
    for title in "RQ" * 7:
        change = await update_task(maya, tasks[title], afterTaskId=tasks["P"]["id"])
        cached_tasks |= {task["id"]: task for task in change["tasks"]}

    cached_order = sorted(cached_tasks.values(), key=lambda task: task["position"])
    assert cached_order == (await get_list(maya, todo_list))["tasks"]
    assert await get_order(maya, todo_list) == "PQR"


async def test_concurrent_additions_get_distinct_positions(maya, todo_list):
    tasks = await asyncio.gather(*(create_task(maya, todo_list) for _ in range(8)))

    assert len({task["position"] for task in tasks}) == 8


@given(st.data(), st.sets(st.integers(-8, 8), min_size=2))
def test_planned_move_changes_only_the_moved_tasks_rank(data, old_positions):
    positions = {UUID(int=index): value for index, value in enumerate(sorted(old_positions))}
    task_id = data.draw(st.sampled_from(list(positions)))
    other_ids = [other_id for other_id in positions if other_id != task_id]
    index = data.draw(st.integers(0, len(other_ids)))

    new_positions = positions | plan_move(positions, task_id, [None, *other_ids][index])

    expected_order = [*other_ids[:index], task_id, *other_ids[index:]]
    assert sorted(new_positions, key=new_positions.get) == expected_order
    assert len(set(new_positions.values())) == len(positions)
