from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StrictBool

from duely.notifications.models import NotificationTargetType, PushPlatform
from duely.notifications.models import NotificationType as NotificationType
from duely.schemas import OMITTED, ApiModel, Page, ServerEvent, Timestamp
from duely.text import TRIMMED
from duely.users.schemas import Person

MAX_EXCERPT_LENGTH = 140
MAX_MOVED_TASK_IDS = 500


def create_excerpt(text: str) -> str:
    if len(text) <= MAX_EXCERPT_LENGTH:
        return text
    return text[: MAX_EXCERPT_LENGTH - 1].rstrip() + "…"


class NotificationPayload(ApiModel):
    """The values at the time of the event. Fields that do not apply to its type are null."""

    list_id: UUID | None = None
    list_title: str | None = None
    excerpt: str | None = None
    """The start of the comment or message."""
    reaction_value: Literal[1, -1] | None = None
    old_date: date | None = None
    new_date: date | None = None
    delta_days: int | None = None
    """Null when a date was set or cleared."""
    task_id: UUID | None = None
    """Set when one task's due date changed; null when the list's deadline did."""
    task_title: str | None = None
    moved_task_count: int | None = None
    own_task_count: int | None = None
    """How many of the moved tasks are assigned to the recipient."""
    # Strings, because they are serialized once per member and UUID objects cost far more.
    moved_task_ids: list[Annotated[str, Field(json_schema_extra={"format": "uuid"})]] | None = None
    """Null when more than 500 tasks moved, in which case treat every dated task as moved."""


class Notification(ApiModel):
    id: UUID
    type: NotificationType
    actor: Person
    target_type: NotificationTargetType
    target_id: UUID
    payload: NotificationPayload
    read_at: Timestamp | None
    created_at: Timestamp


class NotificationPage(Page[Notification]):
    unread_count: int


class NotificationSelection(ApiModel):
    ids: Annotated[list[UUID], Field(max_length=5_000)] | None = None
    """Absent or null selects all notifications."""


class NotificationNew(ServerEvent):
    event_name = "notification:new"

    notification: Notification
    should_push: bool
    unread_count: int


class NotificationRead(ServerEvent):
    event_name = "notification:read"

    unread_count: int


class NotificationPrefs(ApiModel):
    share: bool = True
    comment: bool = True
    due_change: bool = True
    follow: bool = True
    reaction: bool = True
    chat: bool = True


class NotificationPrefsUpdate(ApiModel):
    share: StrictBool = OMITTED
    comment: StrictBool = OMITTED
    due_change: StrictBool = OMITTED
    follow: StrictBool = OMITTED
    reaction: StrictBool = OMITTED
    chat: StrictBool = OMITTED


class PushTokenRegistration(ApiModel):
    token: Annotated[str, Field(min_length=1, max_length=512), TRIMMED]
    platform: PushPlatform
