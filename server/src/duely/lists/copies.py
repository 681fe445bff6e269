from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, insert, select

from duely.comments.locking import lock_visible_list
from duely.context import RequestContext
from duely.lists.deadline import SHIFTED_DUE_DATE, get_delta_days, report_shift_out_of_range
from duely.lists.models import ListModel
from duely.lists.schemas import ListCopy, ListCreate
from duely.lists.service import create_list
from duely.rate_limits import RateLimit
from duely.tasks.models import TaskModel
from duely.tasks.positions import POSITION_STEP
from duely.tasks.queries import TASK_ORDER

SELECT_SOURCE = select(ListModel.title, ListModel.description, ListModel.deadline).where(
    ListModel.id == bindparam("source_id")
)
COPY_TASKS = insert(TaskModel).from_select(
    ["id", "list_id", "title", "notes", "due_date", "position"],
    select(
        func.gen_random_uuid(),
        bindparam("copy_id", type_=Uuid),
        TaskModel.title,
        TaskModel.notes,
        SHIFTED_DUE_DATE,
        func.row_number().over(order_by=TASK_ORDER) * POSITION_STEP,
    ).where(TaskModel.list_id == bindparam("source_id")),
)


async def copy_list(context: RequestContext, source_id: UUID, copy: ListCopy) -> None:
    """Create a private list of the caller's, with the source's tasks unticked and unassigned."""
    await context.enforce_rate_limit(RateLimit.COPY)
    # The deadline and the due dates are read separately, so no shift may commit in between.
    await lock_visible_list(context, source_id)
    result = await context.connection.execute(SELECT_SOURCE, {"source_id": source_id})
    source = result.mappings().one()
    new_list = ListCreate.model_validate({**source, **copy.model_dump(exclude_unset=True)})
    if await create_list(context, new_list):
        delta_days = get_delta_days(source["deadline"], new_list.deadline) or 0
        with report_shift_out_of_range():
            await context.connection.execute(
                COPY_TASKS, {"source_id": source_id, "copy_id": copy.id, "delta_days": delta_days}
            )
