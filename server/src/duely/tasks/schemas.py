from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StrictBool

from duely.field_timestamps import TimestampedEdit
from duely.schemas import OMITTED, ApiModel, CalendarDate, ServerEvent, Timestamp
from duely.text import EMPTY_AS_NONE, TRIMMED

MAX_TASKS_PER_LIST = 5_000
MAX_TASKS_PER_REQUEST = 500

TaskTitle = Annotated[str, Field(min_length=1, max_length=120), TRIMMED]
TaskNotes = Annotated[str, Field(max_length=5_000), TRIMMED, EMPTY_AS_NONE]
TaskIds = Annotated[list[UUID], Field(max_length=MAX_TASKS_PER_LIST)]


class Task(ApiModel):
    id: UUID
    list_id: UUID
    title: str
    notes: str | None
    due_date: date | None
    assignee_id: UUID | None
    done: bool
    done_at: Timestamp | None
    position: int
    """Tasks sort by (position, id)."""
    updated_at: Timestamp


class TaskCreate(ApiModel):
    id: UUID
    title: TaskTitle
    notes: TaskNotes | None = None
    due_date: CalendarDate | None = None
    assignee_id: UUID | None = None
    done: StrictBool = Field(default_factory=bool)


class TaskBatchCreate(ApiModel):
    tasks: list[TaskCreate] = Field(min_length=1, max_length=MAX_TASKS_PER_REQUEST)


class TaskUpdate(TimestampedEdit):
    title: TaskTitle = OMITTED
    notes: TaskNotes | None = None
    due_date: CalendarDate | None = None
    assignee_id: UUID | None = None
    done: StrictBool = OMITTED
    after_task_id: UUID | None = None
    """Moves the task behind this one. Null moves it to the start."""


class TaskBatchUpdate(TimestampedEdit):
    task_ids: TaskIds
    done: StrictBool


class TaskBatchDelete(ApiModel):
    task_ids: TaskIds


class TaskChanged(ServerEvent):
    event_name = "task:changed"

    list_id: UUID
    version: int
    tasks: list[Task]
    deleted_task_ids: list[UUID]
    task_count: int
    done_count: int


class TaskUpdateResult(TaskChanged):
    rejected_fields: list[Literal["title", "notes", "dueDate", "assigneeId", "done"]]
    """The fields that lost to a newer edit."""
