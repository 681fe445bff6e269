"""Comments, reactions and copies lock their list without incrementing its version.

The lock keeps the audience of their events valid until the commit, and orders their totals.
"""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, func, select

from duely.comments.models import CommentModel
from duely.context import RequestContext
from duely.errors import ApiError, NotFoundError
from duely.lists.events import build_content_audience
from duely.lists.locking import create_list_not_found_error
from duely.lists.models import ListModel, MembershipModel
from duely.realtime.outbox import Audience

LOCK_VISIBLE_LIST = select(func.lock_visible_list(bindparam("list_id")))
SELECT_LIST = (
    select(
        ListModel.title,
        ListModel.owner_id,
        ListModel.visibility,
        func.array_agg(MembershipModel.user_id).label("member_ids"),
    )
    .join(MembershipModel)
    .where(ListModel.id == bindparam("list_id"))
    .group_by(ListModel.id)
)
SELECT_COMMENT = select(CommentModel.list_id, CommentModel.author_id, CommentModel.body).where(
    CommentModel.id == bindparam("comment_id")
)


@dataclass(frozen=True)
class VisibleList:
    id: UUID
    title: str
    owner_id: UUID
    member_ids: list[UUID]
    audience: Audience


@dataclass(frozen=True)
class VisibleComment:
    id: UUID
    author_id: UUID
    body: str
    parent_list: VisibleList


def create_comment_not_found_error(comment_id: UUID) -> ApiError:
    return NotFoundError(f"comment {comment_id} does not exist or is not visible")


async def lock_visible_list(context: RequestContext, list_id: UUID) -> VisibleList:
    await context.connection.execute(LOCK_VISIBLE_LIST, {"list_id": list_id})
    # A second statement, so that it sees what the previous holder of the lock committed.
    row = (await context.connection.execute(SELECT_LIST, {"list_id": list_id})).first()
    if row is None:
        raise create_list_not_found_error(list_id)
    audience = build_content_audience(list_id, row.visibility, row.member_ids)
    return VisibleList(list_id, row.title, row.owner_id, row.member_ids, audience)


async def lock_visible_comment(context: RequestContext, comment_id: UUID) -> VisibleComment:
    """Lock the comment's list. The previous holder of the lock may have deleted the comment."""
    row = (await context.connection.execute(SELECT_COMMENT, {"comment_id": comment_id})).first()
    if row is not None:
        parent_list = await lock_visible_list(context, row.list_id)
        if await context.connection.scalar(SELECT_COMMENT, {"comment_id": comment_id}):
            return VisibleComment(comment_id, row.author_id, row.body, parent_list)
    raise create_comment_not_found_error(comment_id)
