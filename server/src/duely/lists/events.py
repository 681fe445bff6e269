"""Who receives a list's events."""

from uuid import UUID

from sqlalchemy import bindparam, func, select

from duely.context import RequestContext
from duely.lists.locking import LockedList, require_visible_list
from duely.lists.models import Visibility
from duely.lists.schemas import ListSubscription
from duely.realtime.outbox import Audience
from duely.realtime.rooms import get_list_room
from duely.realtime.schemas import OkAck
from duely.realtime.server import SocketContext

SELECT_FAVORITER_IDS = select(func.get_list_favoriter_ids(bindparam("list_id")))


def build_content_audience(
    list_id: UUID, visibility: Visibility, member_ids: list[UUID]
) -> Audience:
    """A private list's room gets nothing, because a removed member may still be in it."""
    return Audience(member_ids, list_id if visibility is Visibility.PUBLIC else None)


async def get_audience(context: RequestContext, locked_list: LockedList) -> Audience:
    """The recipients of `list:changed` and `member:changed`: all who could see the list.

    Call it before the write, so that it includes the users who lose access.
    """
    if locked_list.visibility is Visibility.PRIVATE:
        return Audience(locked_list.member_ids)
    favoriter_ids = await context.connection.scalars(
        SELECT_FAVORITER_IDS, {"list_id": locked_list.id}
    )
    return Audience({*locked_list.member_ids, *favoriter_ids}, locked_list.id)


async def join_list(context: SocketContext, subscription: ListSubscription) -> OkAck:
    await require_visible_list(context, subscription.list_id)
    await context.socket_server.enter_room(context.socket_id, get_list_room(subscription.list_id))
    return OkAck()


async def leave_list(context: SocketContext, subscription: ListSubscription) -> OkAck:
    await context.socket_server.leave_room(context.socket_id, get_list_room(subscription.list_id))
    return OkAck()
