from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from duely.schemas import ApiModel, Page, ServerEvent, Timestamp
from duely.text import TRIMMED
from duely.users.schemas import User

CommentBody = Annotated[str, Field(min_length=1, max_length=1_000), TRIMMED]


class Comment(ApiModel):
    id: UUID
    list_id: UUID
    author_id: UUID
    author: User
    body: str
    created_at: Timestamp
    up_count: int
    down_count: int
    my_reaction: Literal[1, -1] | None


class CommentPage(Page[Comment]):
    comment_count: int
    """The comments that the caller sees, on all pages."""


class CommentCreate(ApiModel):
    id: UUID
    body: CommentBody


class CommentChanged(ServerEvent):
    """Carries no text and no count, because both depend on the recipient's blocks."""

    event_name = "comment:changed"

    list_id: UUID
    comment_id: UUID
    is_deleted: bool
