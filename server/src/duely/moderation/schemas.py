from typing import Annotated
from uuid import UUID

from pydantic import Field

from duely.moderation.models import ReportReason, ReportTargetType
from duely.schemas import ApiModel, Page, Timestamp
from duely.text import EMPTY_AS_NONE, TRIMMED
from duely.users.schemas import User

ReportDetails = Annotated[str, Field(max_length=500), TRIMMED, EMPTY_AS_NONE]


class BlockedUserPage(Page[User]):
    pass


class ReportCreate(ApiModel):
    target_type: ReportTargetType
    target_id: UUID
    reason: ReportReason
    details: ReportDetails | None = None


class OpenReport(ReportCreate):
    """A report as the operator sees it."""

    id: UUID
    created_at: Timestamp
    reporter_handle: str | None
    reported_user_id: UUID
    reported_handle: str | None
    content: str
    """The list's title, the comment's or message's text, or the user's display name."""
