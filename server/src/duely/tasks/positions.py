"""Task order. Positions leave gaps, so that a move usually writes one row."""

from uuid import UUID

from sqlalchemy import BigInteger, Uuid, bindparam, column, func, select, update
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncConnection

from duely.tasks.models import TaskModel
from duely.tasks.queries import TASK_ORDER

POSITION_STEP = 1024

SELECT_POSITIONS = (
    select(TaskModel.id, TaskModel.position)
    .where(TaskModel.list_id == bindparam("list_id"))
    .order_by(*TASK_ORDER)
)
NEW_POSITIONS = (
    func.unnest(
        bindparam("task_ids", type_=ARRAY(Uuid)), bindparam("positions", type_=ARRAY(BigInteger))
    )
    .table_valued(column("id", Uuid), column("position", BigInteger))
    .render_derived()
)
UPDATE_POSITIONS = (
    update(TaskModel)
    .where(TaskModel.id == NEW_POSITIONS.c.id)
    .values(position=NEW_POSITIONS.c.position)
)


def plan_move(
    positions: dict[UUID, int], task_id: UUID, after_task_id: UUID | None
) -> dict[UUID, int]:
    """Return the positions that change. `positions` holds the list's tasks in order.

    Nothing changes when the task `after_task_id` no longer exists.
    """
    old_order = list(positions)
    new_order = [other_id for other_id in old_order if other_id != task_id]
    if after_task_id is not None and after_task_id not in new_order:
        return {}
    index = 0 if after_task_id is None else new_order.index(after_task_id) + 1
    new_order.insert(index, task_id)
    if new_order == old_order:
        return {}

    if index == 0:
        return {task_id: positions[new_order[1]] - POSITION_STEP}
    previous_position = positions[new_order[index - 1]]
    if index == len(new_order) - 1:
        return {task_id: previous_position + POSITION_STEP}
    next_position = positions[new_order[index + 1]]
    if next_position - previous_position > 1:
        return {task_id: (previous_position + next_position) // 2}

    # The gap is used up, so the whole list is renumbered.
    return {
        moved_id: number * POSITION_STEP
        for number, moved_id in enumerate(new_order, start=1)
        if positions[moved_id] != number * POSITION_STEP
    }


async def move_task(
    connection: AsyncConnection, list_id: UUID, task_id: UUID, after_task_id: UUID | None
) -> list[UUID]:
    """Return the ids of the tasks whose position changed. The caller holds the list's lock."""
    rows = await connection.execute(SELECT_POSITIONS, {"list_id": list_id})
    changes = plan_move(dict(rows.all()), task_id, after_task_id)
    await connection.execute(
        UPDATE_POSITIONS, {"task_ids": list(changes), "positions": list(changes.values())}
    )
    return list(changes)
