"""The statements of `duely.tasks.service`. Each runs under the lock of its list."""

from sqlalchemy import (
    BigInteger,
    Boolean,
    Date,
    DateTime,
    Integer,
    Text,
    Uuid,
    bindparam,
    case,
    column,
    delete,
    func,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import JSONB, insert

from duely.field_timestamps import get_field_timestamp, set_field_timestamp
from duely.lists.models import ListModel
from duely.sql import label_fields, match_any_id, select_json_array
from duely.tasks.models import TaskModel
from duely.tasks.positions import POSITION_STEP
from duely.tasks.queries import TASK_COLUMNS, TASK_ORDER

LIST_ID = bindparam("parent_list_id", type_=Uuid)
IS_IN_LIST = TaskModel.list_id == LIST_ID
# IS NOT DISTINCT FROM cannot use an index, so PostgreSQL looks the tasks up by id instead of
# comparing every task of a large list with every id.
IS_SELECTED = match_any_id(TaskModel.id, "task_ids") & TaskModel.list_id.is_not_distinct_from(
    LIST_ID
)
IS_REQUESTED_TASK = TaskModel.id == bindparam("task_id")

# The new tasks arrive as one JSON array, so that one prepared statement serves any batch size.
NEW_TASKS = (
    func.jsonb_to_recordset(bindparam("new_tasks", type_=JSONB))
    .table_valued(
        column("id", Uuid),
        column("title", Text),
        column("notes", Text),
        column("due_date", Date),
        column("assignee_id", Uuid),
        column("done", Boolean),
        column("number", Integer),
    )
    .render_derived(with_types=True)
)
LAST_POSITION = (
    select(TaskModel.position)
    .where(IS_IN_LIST)
    .order_by(TaskModel.position.desc())
    .limit(1)
    .scalar_subquery()
)
INSERT_TASKS = (
    insert(TaskModel)
    .from_select(
        [
            "id",
            "title",
            "notes",
            "due_date",
            "assignee_id",
            "done",
            "done_at",
            "list_id",
            "position",
        ],
        select(
            *NEW_TASKS.c["id", "title", "notes", "due_date", "assignee_id", "done"],
            case((NEW_TASKS.c.done, func.now())),
            LIST_ID,
            func.coalesce(LAST_POSITION, 0) + NEW_TASKS.c.number * POSITION_STEP,
        ),
    )
    .on_conflict_do_nothing()
)

SELECT_EDITABLE_FIELDS = select(
    TaskModel.title,
    TaskModel.notes,
    TaskModel.due_date,
    TaskModel.assignee_id,
    TaskModel.done,
    TaskModel.field_timestamps,
).where(IS_REQUESTED_TASK)
UPDATE_TASK = update(TaskModel).where(IS_REQUESTED_TASK)
DELETE_TASKS = delete(TaskModel).where(IS_SELECTED).returning(TaskModel.id)

NEW_DONE = bindparam("new_done", type_=TaskModel.done.type)
UPDATED_AT_MS = bindparam("updated_at_ms", type_=BigInteger)
SET_TASKS_DONE = (
    update(TaskModel)
    .where(IS_SELECTED, get_field_timestamp(TaskModel.field_timestamps, "done") <= UPDATED_AT_MS)
    .values(
        done=NEW_DONE,
        done_at=case(
            (
                NEW_DONE,
                func.coalesce(
                    TaskModel.done_at, bindparam("edit_time", type_=DateTime(timezone=True))
                ),
            )
        ),
        field_timestamps=set_field_timestamp(TaskModel.field_timestamps, "done", UPDATED_AT_MS),
    )
)

SELECT_CHANGE = select(
    *label_fields(
        tasks=select_json_array(select(*TASK_COLUMNS).where(IS_SELECTED).order_by(*TASK_ORDER)),
        task_count=ListModel.task_count,
        done_count=ListModel.done_count,
    )
).where(ListModel.id == LIST_ID)
