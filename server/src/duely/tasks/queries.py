from duely.sql import format_timestamp, label_fields
from duely.tasks.models import TaskModel

TASK_ORDER = (TaskModel.position, TaskModel.id)

# The fields of `duely.tasks.schemas.Task`.
TASK_COLUMNS = label_fields(
    id=TaskModel.id,
    list_id=TaskModel.list_id,
    title=TaskModel.title,
    notes=TaskModel.notes,
    due_date=TaskModel.due_date,
    assignee_id=TaskModel.assignee_id,
    done=TaskModel.done,
    done_at=format_timestamp(TaskModel.done_at),
    position=TaskModel.position,
    updated_at=format_timestamp(TaskModel.updated_at),
)
