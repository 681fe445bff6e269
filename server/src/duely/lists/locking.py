"""Every write to a list, its tasks or its members starts by incrementing the list's version.

The row lock serializes the list's writers, and the version orders its events.
"""

from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Uuid, bindparam, column, func, select

from duely.context import RequestContext
from duely.errors import ApiError, ForbiddenError, NotFoundError
from duely.lists.models import ListModel, MembershipModel, Role, Visibility
from duely.tasks.models import TaskModel


@dataclass(frozen=True)
class LockedList:
    id: UUID
    version: int
    role: Role
    title: str
    deadline: date | None
    visibility: Visibility
    member_ids: list[UUID]


def build_lock_statement(list_id: ColumnElement[UUID]) -> Select[*tuple[Any, ...]]:
    role = column("role", MembershipModel.role.type)
    visibility = column("visibility", ListModel.visibility.type)
    return select(
        func.increment_list_version(list_id).table_valued(
            "id", "version", role, "title", "deadline", visibility, "member_ids"
        )
    )


SELECT_LIST_ID = select(ListModel.id).where(ListModel.id == bindparam("list_id"))
SELECT_TASK_LIST_ID = select(TaskModel.list_id).where(TaskModel.id == bindparam("task_id"))
LOCK_LIST = build_lock_statement(bindparam("list_id", type_=Uuid))
LOCK_TASK_LIST = build_lock_statement(SELECT_TASK_LIST_ID.scalar_subquery())


def create_list_not_found_error(list_id: UUID) -> ApiError:
    return NotFoundError(f"list {list_id} does not exist or is not visible")


def create_task_not_found_error(task_id: UUID) -> ApiError:
    return NotFoundError(f"task {task_id} does not exist or is not visible")


async def require_visible_list(context: RequestContext, list_id: UUID) -> None:
    if await context.connection.scalar(SELECT_LIST_ID, {"list_id": list_id}) is None:
        raise create_list_not_found_error(list_id)


async def lock_list(context: RequestContext, list_id: UUID) -> LockedList:
    """Raise 403 for a non-member who can see the list, and 404 for one who cannot."""
    if row := (await context.connection.execute(LOCK_LIST, {"list_id": list_id})).first():
        return LockedList(*row)
    await require_visible_list(context, list_id)
    raise ForbiddenError(f"only members may change list {list_id}")


async def lock_task_list(context: RequestContext, task_id: UUID) -> LockedList:
    """Like `lock_list`, for the list that contains the task."""
    if row := (await context.connection.execute(LOCK_TASK_LIST, {"task_id": task_id})).first():
        return LockedList(*row)
    if await context.connection.scalar(SELECT_TASK_LIST_ID, {"task_id": task_id}) is None:
        raise create_task_not_found_error(task_id)
    raise ForbiddenError(f"only members of its list may change task {task_id}")
