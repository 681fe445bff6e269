from contextlib import nullcontext
from dataclasses import replace
from uuid import UUID

from sqlalchemy import bindparam, delete
from sqlalchemy.dialects.postgresql import insert

from duely.context import RequestContext
from duely.errors import ErrorCode, ForbiddenError, InvalidInputError
from duely.lists.events import get_audience
from duely.lists.locking import lock_list
from duely.lists.models import MembershipModel, Role
from duely.lists.schemas import MemberChanged
from duely.moderation.enforcement import translate_block_refusal
from duely.notifications.schemas import NotificationPayload, NotificationType
from duely.notifications.service import notify_users
from duely.rate_limits import RateLimit

MAX_MEMBERS_PER_LIST = 250

INSERT_MEMBERSHIP = insert(MembershipModel).on_conflict_do_nothing()
DELETE_MEMBERSHIP = delete(MembershipModel).where(
    MembershipModel.list_id == bindparam("list_id"), MembershipModel.user_id == bindparam("user_id")
)


async def add_member(context: RequestContext, list_id: UUID, user_id: UUID) -> None:
    await context.enforce_rate_limit(RateLimit.SHARE)
    locked_list = await lock_list(context, list_id)
    audience = await get_audience(context, locked_list)
    # The policies refuse this for anyone but the owner, also when the row exists.
    # They refuse the owner only because of a block.
    with translate_block_refusal() if locked_list.role is Role.OWNER else nullcontext():
        await context.connection.execute(
            INSERT_MEMBERSHIP, {"list_id": list_id, "user_id": user_id, "role": Role.EDITOR}
        )

    if user_id not in locked_list.member_ids:
        if len(locked_list.member_ids) >= MAX_MEMBERS_PER_LIST:
            raise InvalidInputError(
                f"a list can have at most {MAX_MEMBERS_PER_LIST} members",
                code=ErrorCode.MEMBER_LIMIT_REACHED,
            )
        payload = NotificationPayload(list_id=list_id, list_title=locked_list.title)
        await notify_users(context, NotificationType.SHARE, [user_id], payload)
    context.outbox.add_event(
        MemberChanged(list_id=list_id, version=locked_list.version),
        replace(audience, user_ids={*audience.user_ids, user_id}),
    )


async def remove_member(context: RequestContext, list_id: UUID, user_id: UUID) -> None:
    """Remove an editor, or leave the list when `user_id` is the caller."""
    locked_list = await lock_list(context, list_id)
    audience = await get_audience(context, locked_list)
    result = await context.connection.execute(
        DELETE_MEMBERSHIP, {"list_id": list_id, "user_id": user_id}
    )

    # No row means that the policy refused, unless the owner repeats a removal.
    if result.rowcount == 0:
        if locked_list.role is not Role.OWNER:
            raise ForbiddenError(f"only the owner may remove another member of list {list_id}")
        if user_id == context.user_id:
            raise ForbiddenError(
                f"the owner cannot leave list {list_id}", code=ErrorCode.OWNER_CANNOT_LEAVE
            )
    context.outbox.add_event(MemberChanged(list_id=list_id, version=locked_list.version), audience)
