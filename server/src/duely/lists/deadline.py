"""The deadline shift: a list's due dates move by as many days as its deadline."""

from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date

from asyncpg import CheckViolationError
from sqlalchemy import BigInteger, Integer, bindparam, func, update
from sqlalchemy.exc import IntegrityError

from duely.context import RequestContext
from duely.errors import ErrorCode, FieldErrorCode, InvalidInputError
from duely.field_timestamps import get_field_timestamp, set_field_timestamp
from duely.lists.locking import LockedList
from duely.notifications.schemas import MAX_MOVED_TASK_IDS, NotificationPayload, NotificationType
from duely.notifications.service import notify_users
from duely.schemas import MAX_DATE, MIN_DATE
from duely.tasks.models import TaskModel

# Null stays null, so undated tasks are unaffected.
SHIFTED_DUE_DATE = TaskModel.due_date + bindparam("delta_days", type_=Integer)

# Every dated task moves, whatever its timestamp, and no timestamp is lowered.
SHIFT_DUE_DATES = (
    update(TaskModel)
    .where(TaskModel.list_id == bindparam("shifted_list_id"), TaskModel.due_date.is_not(None))
    .values(
        due_date=SHIFTED_DUE_DATE,
        field_timestamps=set_field_timestamp(
            TaskModel.field_timestamps,
            "due_date",
            func.greatest(
                get_field_timestamp(TaskModel.field_timestamps, "due_date"),
                bindparam("updated_at_ms", type_=BigInteger),
            ),
        ),
    )
    .returning(TaskModel.id, TaskModel.assignee_id)
)


def get_delta_days(old_date: date | None, new_date: date | None) -> int | None:
    """None when a date was set for the first time or cleared."""
    return (new_date - old_date).days if old_date and new_date else None


@contextmanager
def report_shift_out_of_range() -> Iterator[None]:
    """Wrap a statement that writes `SHIFTED_DUE_DATE`; no other check can fail in it."""
    try:
        yield
    except IntegrityError as error:
        if not isinstance(error.driver_exception, CheckViolationError):
            raise
        raise InvalidInputError(
            f"deadline would move a due date outside {MIN_DATE} to {MAX_DATE}",
            code=ErrorCode.SHIFT_OUT_OF_RANGE,
            field_errors={"deadline": FieldErrorCode.OUT_OF_RANGE},
        ) from error


async def apply_deadline_change(
    context: RequestContext,
    locked_list: LockedList,
    *,
    new_deadline: date | None,
    list_title: str,
    updated_at_ms: int,
) -> None:
    """Shift the due dates and notify the members. `locked_list` holds the old deadline."""
    delta_days = get_delta_days(locked_list.deadline, new_deadline)
    moved_tasks = []
    if delta_days:
        with report_shift_out_of_range():
            result = await context.connection.execute(
                SHIFT_DUE_DATES,
                {
                    "shifted_list_id": locked_list.id,
                    "delta_days": delta_days,
                    "updated_at_ms": updated_at_ms,
                },
            )
        moved_tasks = list(result.all())

    moved_task_ids = [str(task.id) for task in moved_tasks]
    payload = NotificationPayload(
        list_id=locked_list.id,
        list_title=list_title,
        old_date=locked_list.deadline,
        new_date=new_deadline,
        delta_days=delta_days,
        moved_task_count=len(moved_tasks),
        own_task_count=0,
        moved_task_ids=moved_task_ids if len(moved_task_ids) <= MAX_MOVED_TASK_IDS else None,
    )
    own_task_counts = Counter(task.assignee_id for task in moved_tasks if task.assignee_id)
    await notify_users(
        context,
        NotificationType.DUE_CHANGE,
        locked_list.member_ids,
        payload,
        payload_overrides={
            user_id: {"own_task_count": count} for user_id, count in own_task_counts.items()
        },
    )
