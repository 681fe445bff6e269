from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert

from duely.context import RequestContext
from duely.moderation.enforcement import lock_user_pair
from duely.moderation.models import BlockModel
from duely.moderation.schemas import BlockedUserPage
from duely.notifications.service import queue_unread_count
from duely.paging import PageRequest, Paginator
from duely.sql import CURRENT_USER_ID
from duely.users.models import UserModel
from duely.users.queries import get_user_columns

IS_OWN = BlockModel.blocker_id == CURRENT_USER_ID
INSERT_BLOCK = insert(BlockModel).on_conflict_do_nothing()
DELETE_BLOCK = delete(BlockModel).where(IS_OWN, BlockModel.blocked_id == bindparam("user_id"))
BLOCKED_USERS = Paginator(
    select(*get_user_columns())
    .join_from(BlockModel, UserModel, UserModel.id == BlockModel.blocked_id)
    .where(IS_OWN),
    sort_keys=(BlockModel.created_at, BlockModel.blocked_id),
    page_type=BlockedUserPage,
)


async def block_user(context: RequestContext, user_id: UUID) -> None:
    """Triggers delete the follows and the notifications between the two users."""
    await lock_user_pair(context, user_id, "userId")
    await context.connection.execute(
        INSERT_BLOCK, {"blocker_id": context.user_id, "blocked_id": user_id}
    )
    await queue_unread_count(context)


async def unblock_user(context: RequestContext, user_id: UUID) -> None:
    await context.connection.execute(DELETE_BLOCK, {"user_id": user_id})


async def get_blocked_users(context: RequestContext, page: PageRequest) -> BlockedUserPage:
    return await BLOCKED_USERS.fetch_page(context.connection, page)
