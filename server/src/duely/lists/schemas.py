from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from duely.field_timestamps import TimestampedEdit
from duely.lists.models import Role, Visibility
from duely.schemas import OMITTED, ApiModel, CalendarDate, Page, ServerEvent, Timestamp
from duely.tasks.schemas import Task
from duely.text import EMPTY_AS_NONE, TRIMMED
from duely.users.schemas import User

ListTitle = Annotated[str, Field(min_length=1, max_length=80), TRIMMED]
ListDescription = Annotated[str, Field(max_length=500), TRIMMED, EMPTY_AS_NONE]


class Member(User):
    role: Role


class ListSummary(ApiModel):
    id: UUID
    owner_id: UUID
    title: str
    description: str | None
    deadline: date | None
    visibility: Visibility
    created_at: Timestamp
    updated_at: Timestamp
    version: int
    """Increases by one with each write to the list, its tasks or its members."""
    role: Role | None
    """The caller's role. Null for a non-member."""
    is_favorite: bool
    task_count: int
    done_count: int
    up_count: int
    down_count: int
    my_reaction: Literal[1, -1] | None
    comment_count: int
    member_count: int
    members: list[Member]
    """The first four members, starting with the owner."""


class ListSummaryPage(Page[ListSummary]):
    pass


class ListDetail(ListSummary):
    members: list[Member]
    """All members, starting with the owner."""
    tasks: list[Task]


class ListUpdateResult(ListDetail):
    rejected_fields: list[Literal["title", "description", "deadline", "visibility"]]
    """The fields that lost to a newer edit."""


class ListCreate(ApiModel):
    id: UUID
    title: ListTitle
    description: ListDescription | None = None
    deadline: CalendarDate | None = None
    visibility: Visibility = Field(default_factory=lambda: Visibility.PRIVATE)


class ListUpdate(TimestampedEdit):
    title: ListTitle = OMITTED
    description: ListDescription | None = None
    deadline: CalendarDate | None = None
    visibility: Visibility = OMITTED


class ListCopy(ApiModel):
    id: UUID
    title: ListTitle = OMITTED
    """Defaults to the source's title."""
    deadline: CalendarDate | None = None
    """Defaults to the source's deadline. Due dates shift when both lists have a deadline."""


class ListChanged(ServerEvent):
    """Carries no content: the app refetches the list, and drops it on 404."""

    event_name = "list:changed"

    list_id: UUID
    version: int


class MemberChanged(ListChanged):
    """Carries no content: the app refetches the list, and drops it on 404."""

    event_name = "member:changed"


class ListSubscription(ApiModel):
    """The payload of `list:join` and `list:leave`."""

    list_id: UUID
