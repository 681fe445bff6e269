"""A favorite belongs to its user, so it neither locks the list nor increments its version."""

from uuid import UUID

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from duely.context import RequestContext
from duely.errors import ErrorCode, InvalidInputError
from duely.lists.locking import create_list_not_found_error
from duely.lists.models import FavoriteModel, ListModel
from duely.lists.schemas import ListChanged
from duely.realtime.outbox import Audience
from duely.sql import CURRENT_USER_ID
from duely.users.service import lock_current_user

MAX_FAVORITES = 1_000

IS_OWN_FAVORITE = FavoriteModel.user_id == CURRENT_USER_ID
SELECT_VERSION = select(ListModel.version).where(ListModel.id == bindparam("list_id"))
INSERT_FAVORITE = insert(FavoriteModel).on_conflict_do_nothing()
COUNT_FAVORITES = select(func.count()).select_from(FavoriteModel).where(IS_OWN_FAVORITE)
DELETE_FAVORITE = delete(FavoriteModel).where(
    IS_OWN_FAVORITE, FavoriteModel.list_id == bindparam("list_id")
)


async def queue_event_for_own_devices(context: RequestContext, list_id: UUID) -> None:
    """Raise 404 when the list is not visible."""
    version = await context.connection.scalar(SELECT_VERSION, {"list_id": list_id})
    if version is None:
        raise create_list_not_found_error(list_id)
    event = ListChanged(list_id=list_id, version=version)
    context.outbox.add_event(event, Audience([context.user_id]))


async def add_favorite(context: RequestContext, list_id: UUID) -> None:
    await queue_event_for_own_devices(context, list_id)
    await lock_current_user(context)
    await context.connection.execute(
        INSERT_FAVORITE, {"user_id": context.user_id, "list_id": list_id}
    )
    if (await context.connection.execute(COUNT_FAVORITES)).scalar_one() > MAX_FAVORITES:
        raise InvalidInputError(
            f"a user can have at most {MAX_FAVORITES} favorites",
            code=ErrorCode.FAVORITE_LIMIT_REACHED,
        )


async def remove_favorite(context: RequestContext, list_id: UUID) -> None:
    await queue_event_for_own_devices(context, list_id)
    await context.connection.execute(DELETE_FAVORITE, {"list_id": list_id})
