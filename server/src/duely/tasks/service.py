from collections.abc import Sequence
from datetime import date
from uuid import UUID

from duely.context import RequestContext
from duely.errors import ConflictError, ErrorCode, InvalidInputError
from duely.field_timestamps import (
    merge_fields,
)
from duely.lists.deadline import get_delta_days
from duely.lists.events import build_content_audience
from duely.lists.locking import LockedList, create_task_not_found_error, lock_list, lock_task_list
from duely.notifications.schemas import NotificationPayload, NotificationType
from duely.notifications.service import notify_users
from duely.tasks.positions import move_task
from duely.tasks.schemas import (
    MAX_TASKS_PER_LIST,
    TaskBatchUpdate,
    TaskChanged,
    TaskCreate,
    TaskUpdate,
    TaskUpdateResult,
)
from duely.tasks.statements import (
    DELETE_TASKS,
    INSERT_TASKS,
    SELECT_CHANGE,
    SELECT_EDITABLE_FIELDS,
    SET_TASKS_DONE,
    UPDATE_TASK,
)


async def queue_task_change(
    context: RequestContext,
    locked_list: LockedList,
    *,
    task_ids: Sequence[UUID] = (),
    deleted_task_ids: Sequence[UUID] = (),
) -> TaskChanged:
    """Read the written tasks and the list's counts, and queue them as `task:changed`."""
    result = await context.connection.execute(
        SELECT_CHANGE, {"parent_list_id": locked_list.id, "task_ids": task_ids}
    )
    event = TaskChanged(
        list_id=locked_list.id,
        version=locked_list.version,
        deleted_task_ids=list(deleted_task_ids),
        **result.mappings().one(),
    )
    context.outbox.add_event(
        event,
        build_content_audience(locked_list.id, locked_list.visibility, locked_list.member_ids),
    )
    return event


def resolve_assignee(locked_list: LockedList, assignee_id: UUID | None) -> UUID | None:
    """An offline edit may name someone who has left since. The rest of that edit still holds."""
    return assignee_id if assignee_id in locked_list.member_ids else None


async def create_tasks(
    context: RequestContext, list_id: UUID, new_tasks: list[TaskCreate]
) -> TaskChanged:
    """Append the tasks. A task that is already in the list stays as it is."""
    locked_list = await lock_list(context, list_id)
    for task in new_tasks:
        task.assignee_id = resolve_assignee(locked_list, task.assignee_id)
    rows = [
        {**task.model_dump(mode="json"), "number": number}
        for number, task in enumerate(new_tasks, start=1)
    ]
    await context.connection.execute(INSERT_TASKS, {"parent_list_id": list_id, "new_tasks": rows})

    change = await queue_task_change(context, locked_list, task_ids=[task.id for task in new_tasks])
    if len(change.tasks) < len(new_tasks):
        raise ConflictError("a task id is repeated in tasks, or is in use in another list")
    if change.task_count > MAX_TASKS_PER_LIST:
        raise InvalidInputError(
            f"a list can have at most {MAX_TASKS_PER_LIST} tasks", code=ErrorCode.TASK_LIMIT_REACHED
        )
    return change


async def update_task(context: RequestContext, task_id: UUID, edit: TaskUpdate) -> TaskUpdateResult:
    connection = context.connection
    locked_list = await lock_task_list(context, task_id)
    result = await connection.execute(SELECT_EDITABLE_FIELDS, {"task_id": task_id})
    stored_task = result.mappings().first()
    if stored_task is None:
        # The task was deleted while this request waited for the lock.
        raise create_task_not_found_error(task_id)

    edited_values = edit.model_dump(exclude_unset=True, exclude={"updated_at", "after_task_id"})
    if "assignee_id" in edited_values:
        edited_values["assignee_id"] = resolve_assignee(locked_list, edit.assignee_id)
    merge = merge_fields(stored_task, edited_values, edit.updated_at_ms)
    values = {**merge.changes, "field_timestamps": merge.field_timestamps}
    if "done" in merge.changes:
        values["done_at"] = edit.updated_at if edit.done else None
    await connection.execute(UPDATE_TASK, {"task_id": task_id, **values})

    changed_ids = [task_id]
    if "after_task_id" in edit.model_fields_set:
        changed_ids += await move_task(connection, locked_list.id, task_id, edit.after_task_id)
    change = await queue_task_change(context, locked_list, task_ids=changed_ids)

    if "due_date" in merge.changes:
        task_title = merge.changes.get("title", stored_task["title"])
        await notify_due_date_change(
            context, locked_list, task_id, task_title, stored_task["due_date"], edit.due_date
        )
    return TaskUpdateResult(**dict(change), rejected_fields=merge.rejected_fields)


async def notify_due_date_change(
    context: RequestContext,
    locked_list: LockedList,
    task_id: UUID,
    task_title: str,
    old_date: date | None,
    new_date: date | None,
) -> None:
    payload = NotificationPayload(
        list_id=locked_list.id,
        list_title=locked_list.title,
        task_id=task_id,
        task_title=task_title,
        old_date=old_date,
        new_date=new_date,
        delta_days=get_delta_days(old_date, new_date),
    )
    await notify_users(context, NotificationType.DUE_CHANGE, locked_list.member_ids, payload)


async def set_tasks_done(
    context: RequestContext, list_id: UUID, edit: TaskBatchUpdate
) -> TaskChanged:
    """A task whose `done` has a newer edit keeps it, and is returned with its current state."""
    locked_list = await lock_list(context, list_id)
    await context.connection.execute(
        SET_TASKS_DONE,
        {
            "parent_list_id": list_id,
            "task_ids": edit.task_ids,
            "new_done": edit.done,
            "edit_time": edit.updated_at,
            "updated_at_ms": edit.updated_at_ms,
        },
    )
    return await queue_task_change(context, locked_list, task_ids=edit.task_ids)


async def delete_from_list(
    context: RequestContext, locked_list: LockedList, task_ids: list[UUID]
) -> TaskChanged:
    deleted_ids = await context.connection.scalars(
        DELETE_TASKS, {"parent_list_id": locked_list.id, "task_ids": task_ids}
    )
    return await queue_task_change(context, locked_list, deleted_task_ids=deleted_ids.all())


async def delete_task(context: RequestContext, task_id: UUID) -> TaskChanged:
    return await delete_from_list(context, await lock_task_list(context, task_id), [task_id])


async def delete_tasks(context: RequestContext, list_id: UUID, task_ids: list[UUID]) -> TaskChanged:
    return await delete_from_list(context, await lock_list(context, list_id), task_ids)
