from uuid import UUID

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from duely.comments.locking import VisibleList, lock_visible_comment, lock_visible_list
from duely.comments.models import CommentModel
from duely.comments.queries import VISIBLE_COMMENT_COUNT
from duely.comments.schemas import Comment, CommentChanged, CommentCreate, CommentPage
from duely.context import RequestContext
from duely.errors import ConflictError, ForbiddenError
from duely.lists.locking import create_list_not_found_error
from duely.lists.models import ListModel
from duely.moderation.enforcement import translate_block_refusal
from duely.notifications.schemas import NotificationPayload, NotificationType, create_excerpt
from duely.notifications.service import notify_users
from duely.paging import PageRequest, Paginator
from duely.rate_limits import RateLimit
from duely.reactions.models import ReactionModel
from duely.sql import CURRENT_USER_ID
from duely.users.models import UserModel
from duely.users.queries import build_user_json

IS_REQUESTED_COMMENT = CommentModel.id == bindparam("comment_id")

MY_REACTION = select(ReactionModel.value).where(
    ReactionModel.user_id == CURRENT_USER_ID,
    ReactionModel.list_id == CommentModel.list_id,
    ReactionModel.comment_id == CommentModel.id,
)
SELECT_COMMENTS = (
    select(
        CommentModel.__table__,
        build_user_json().label("author"),
        MY_REACTION.scalar_subquery().label("my_reaction"),
    )
    .join(UserModel)
    .where(CommentModel.list_id == bindparam("list_id"))
)
SELECT_OWN_COMMENT = SELECT_COMMENTS.where(
    IS_REQUESTED_COMMENT, CommentModel.author_id == CURRENT_USER_ID
)
THREAD = Paginator(
    SELECT_COMMENTS, sort_keys=(CommentModel.created_at, CommentModel.id), page_type=CommentPage
)

INSERT_COMMENT = insert(CommentModel).on_conflict_do_nothing().returning(CommentModel.id)
DELETE_COMMENT = delete(CommentModel).where(IS_REQUESTED_COMMENT)
SELECT_COMMENT_COUNT = select(VISIBLE_COMMENT_COUNT).where(ListModel.id == bindparam("list_id"))
SELECT_BLOCKED_USER_IDS = select(func.get_blocked_user_ids())


async def get_comments(context: RequestContext, list_id: UUID, page: PageRequest) -> CommentPage:
    parameters = {"list_id": list_id}
    comment_count = await context.connection.scalar(SELECT_COMMENT_COUNT, parameters)
    if comment_count is None:
        raise create_list_not_found_error(list_id)
    return await THREAD.fetch_page(
        context.connection, page, parameters, comment_count=comment_count
    )


def queue_comment_change(
    context: RequestContext, parent_list: VisibleList, comment_id: UUID, *, is_deleted: bool
) -> None:
    event = CommentChanged(list_id=parent_list.id, comment_id=comment_id, is_deleted=is_deleted)
    context.outbox.add_event(event, parent_list.audience)


async def notify_members(
    context: RequestContext, parent_list: VisibleList, comment: CommentCreate
) -> None:
    recipient_ids = set(parent_list.member_ids)
    # A block has no effect between two members of the list.
    if context.user_id not in recipient_ids:
        recipient_ids -= set(await context.connection.scalars(SELECT_BLOCKED_USER_IDS))
    payload = NotificationPayload(
        list_id=parent_list.id, list_title=parent_list.title, excerpt=create_excerpt(comment.body)
    )
    await notify_users(
        context, NotificationType.COMMENT, recipient_ids, payload, comment_id=comment.id
    )


async def create_comment(context: RequestContext, list_id: UUID, comment: CommentCreate) -> Comment:
    """A comment that the caller has already posted stays as it is."""
    connection = context.connection
    await context.enforce_rate_limit(RateLimit.COMMENT)
    parent_list = await lock_visible_list(context, list_id)
    with translate_block_refusal():
        inserted_id = await connection.scalar(
            INSERT_COMMENT, dict(comment, list_id=list_id, author_id=context.user_id)
        )
    if inserted_id is not None:
        queue_comment_change(context, parent_list, comment.id, is_deleted=False)
        await notify_members(context, parent_list, comment)

    result = await connection.execute(
        SELECT_OWN_COMMENT, {"list_id": list_id, "comment_id": comment.id}
    )
    row = result.mappings().first()
    if row is None:
        raise ConflictError(f"comment id {comment.id} is in use")
    return Comment.model_validate(row)


async def delete_comment(context: RequestContext, comment_id: UUID) -> None:
    comment = await lock_visible_comment(context, comment_id)
    result = await context.connection.execute(DELETE_COMMENT, {"comment_id": comment_id})
    if result.rowcount == 0:
        raise ForbiddenError(f"only the author may delete comment {comment_id}")
    queue_comment_change(context, comment.parent_list, comment_id, is_deleted=True)
