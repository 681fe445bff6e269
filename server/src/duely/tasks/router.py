from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from duely.dependencies import Context
from duely.tasks import service
from duely.tasks.schemas import (
    TaskBatchCreate,
    TaskBatchDelete,
    TaskBatchUpdate,
    TaskChanged,
    TaskUpdate,
    TaskUpdateResult,
)

router = APIRouter(tags=["tasks"])


@router.patch("/tasks/{task_id}")
async def update_task(task_id: UUID, body: TaskUpdate, context: Context) -> TaskUpdateResult:
    return await service.update_task(context, task_id, body)


@router.delete("/tasks/{task_id}")
async def delete_task(task_id: UUID, context: Context) -> TaskChanged:
    return await service.delete_task(context, task_id)


@router.post("/lists/{list_id}/tasks", status_code=HTTPStatus.CREATED)
async def create_tasks(list_id: UUID, body: TaskBatchCreate, context: Context) -> TaskChanged:
    return await service.create_tasks(context, list_id, body.tasks)


@router.patch("/lists/{list_id}/tasks")
async def set_tasks_done(list_id: UUID, body: TaskBatchUpdate, context: Context) -> TaskChanged:
    """Skips ids that are not in the list."""
    return await service.set_tasks_done(context, list_id, body)


@router.post("/lists/{list_id}/task-deletions")
async def delete_tasks(list_id: UUID, body: TaskBatchDelete, context: Context) -> TaskChanged:
    """Skips ids that are not in the list."""
    return await service.delete_tasks(context, list_id, body.task_ids)
