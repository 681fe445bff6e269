from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Sequence, bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert

from duely.comments.locking import VisibleList, lock_visible_comment, lock_visible_list
from duely.comments.models import CommentModel
from duely.context import RequestContext
from duely.lists.models import ListModel
from duely.moderation.enforcement import translate_block_refusal
from duely.notifications.schemas import NotificationPayload, NotificationType, create_excerpt
from duely.notifications.service import notify_users
from duely.rate_limits import RateLimit
from duely.reactions.models import ReactionModel
from duely.reactions.schemas import (
    ReactionChanged,
    ReactionResult,
    ReactionSaved,
    ReactionTargetType,
    ReactionTotals,
    ReactionValue,
)
from duely.realtime.outbox import Audience

INSERT_REACTION = insert(ReactionModel)
UPSERT_REACTION = INSERT_REACTION.on_conflict_do_update(
    index_elements=[ReactionModel.user_id, ReactionModel.list_id, ReactionModel.comment_id],
    set_={"value": INSERT_REACTION.excluded.value},
    where=ReactionModel.value != INSERT_REACTION.excluded.value,
).returning(ReactionModel.id)
DELETE_REACTION = (
    delete(ReactionModel)
    .where(
        ReactionModel.user_id == bindparam("user_id"),
        ReactionModel.list_id == bindparam("list_id"),
        ReactionModel.comment_id.is_not_distinct_from(bindparam("comment_id")),
    )
    .returning(ReactionModel.id)
)

NEXT_REVISION = Sequence("reaction_revisions").next_value().label("revision")
SELECT_TOTALS = {
    ReactionTargetType.LIST: select(ListModel.up_count, ListModel.down_count, NEXT_REVISION).where(
        ListModel.id == bindparam("target_id")
    ),
    ReactionTargetType.COMMENT: select(
        CommentModel.up_count, CommentModel.down_count, NEXT_REVISION
    ).where(CommentModel.id == bindparam("target_id")),
}


@dataclass(frozen=True)
class ReactionTarget:
    parent_list: VisibleList
    author_id: UUID
    comment_id: UUID | None = None
    excerpt: str | None = None


async def write_reaction(
    context: RequestContext, target: ReactionTarget, value: ReactionValue | None
) -> bool:
    """Return whether the stored reaction changed."""
    key = {
        "user_id": context.user_id,
        "list_id": target.parent_list.id,
        "comment_id": target.comment_id,
    }
    if value is None:
        return await context.connection.scalar(DELETE_REACTION, key) is not None
    with translate_block_refusal():
        return await context.connection.scalar(UPSERT_REACTION, {**key, "value": value}) is not None


async def get_totals(context: RequestContext, target: ReactionTarget) -> ReactionTotals:
    target_type = ReactionTargetType.COMMENT if target.comment_id else ReactionTargetType.LIST
    target_id = target.comment_id or target.parent_list.id
    result = await context.connection.execute(SELECT_TOTALS[target_type], {"target_id": target_id})
    return ReactionTotals(
        list_id=target.parent_list.id,
        target_type=target_type,
        target_id=target_id,
        **result.mappings().one(),
    )


async def notify_author(
    context: RequestContext, target: ReactionTarget, value: ReactionValue
) -> None:
    payload = NotificationPayload(
        list_id=target.parent_list.id,
        list_title=target.parent_list.title,
        excerpt=target.excerpt,
        reaction_value=value,
    )
    await notify_users(
        context,
        NotificationType.REACTION,
        [target.author_id],
        payload,
        comment_id=target.comment_id,
    )


async def set_reaction(
    context: RequestContext, target: ReactionTarget, value: ReactionValue | None
) -> ReactionResult:
    """A `value` of None removes the caller's reaction."""
    is_changed = await write_reaction(context, target, value)
    totals = await get_totals(context, target)
    if is_changed:
        # First, or a device would add its still queued reaction to totals that include it.
        own_event = ReactionSaved(**dict(totals), my_reaction=value)
        context.outbox.add_event(own_event, Audience([context.user_id]))
        context.outbox.add_event(ReactionChanged(**dict(totals)), target.parent_list.audience)
        if value is not None:
            await notify_author(context, target, value)
    return ReactionResult(**dict(totals), my_reaction=value)


async def set_list_reaction(
    context: RequestContext, list_id: UUID, value: ReactionValue | None
) -> ReactionResult:
    await context.enforce_rate_limit(RateLimit.REACTION)
    visible_list = await lock_visible_list(context, list_id)
    return await set_reaction(context, ReactionTarget(visible_list, visible_list.owner_id), value)


async def set_comment_reaction(
    context: RequestContext, comment_id: UUID, value: ReactionValue | None
) -> ReactionResult:
    await context.enforce_rate_limit(RateLimit.REACTION)
    comment = await lock_visible_comment(context, comment_id)
    target = ReactionTarget(
        comment.parent_list, comment.author_id, comment.id, create_excerpt(comment.body)
    )
    return await set_reaction(context, target, value)
