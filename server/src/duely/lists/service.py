"""Reads return the JSON text that PostgreSQL built; see `duely.lists.queries`."""

from uuid import UUID

from sqlalchemy import bindparam, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from duely.context import RequestContext
from duely.errors import ConflictError, ErrorCode, ForbiddenError, InvalidInputError
from duely.field_timestamps import merge_fields
from duely.lists.deadline import apply_deadline_change
from duely.lists.events import get_audience
from duely.lists.locking import create_list_not_found_error, lock_list
from duely.lists.models import ListModel
from duely.lists.queries import (
    SELECT_DETAIL_JSON,
    SELECT_OWN_SUMMARIES_JSON,
    SELECT_UPDATE_RESULT_JSON,
)
from duely.lists.schemas import ListChanged, ListCreate, ListUpdate
from duely.realtime.outbox import Audience
from duely.sql import CURRENT_USER_ID
from duely.users.service import lock_current_user

MAX_OWNED_LISTS = 1_000

IS_REQUESTED_LIST = ListModel.id == bindparam("list_id")
INSERT_LIST = insert(ListModel).on_conflict_do_nothing().returning(ListModel.version)
COUNT_OWNED_LISTS = select(func.count()).where(ListModel.owner_id == CURRENT_USER_ID)
SELECT_OWNER_ID = select(ListModel.owner_id).where(IS_REQUESTED_LIST)
SELECT_EDITABLE_FIELDS = select(
    ListModel.title,
    ListModel.description,
    ListModel.deadline,
    ListModel.visibility,
    ListModel.field_timestamps,
).where(IS_REQUESTED_LIST)
UPDATE_LIST = update(ListModel).where(IS_REQUESTED_LIST)
DELETE_LIST = delete(ListModel).where(IS_REQUESTED_LIST)


async def get_summaries_json(context: RequestContext) -> str:
    return (await context.connection.execute(SELECT_OWN_SUMMARIES_JSON)).scalar_one()


async def get_detail_json(context: RequestContext, list_id: UUID) -> str:
    detail_json = await context.connection.scalar(SELECT_DETAIL_JSON, {"list_id": list_id})
    if detail_json is None:
        raise create_list_not_found_error(list_id)
    return detail_json


async def create_list(context: RequestContext, new_list: ListCreate) -> bool:
    """Return False, having written nothing, when the caller already created a list with this id."""
    connection = context.connection
    await lock_current_user(context)
    version = await connection.scalar(
        INSERT_LIST, {**new_list.model_dump(), "owner_id": context.user_id}
    )
    if version is None:
        if await connection.scalar(SELECT_OWNER_ID, {"list_id": new_list.id}) != context.user_id:
            raise ConflictError(f"list id {new_list.id} is in use")
        return False

    if (await connection.execute(COUNT_OWNED_LISTS)).scalar_one() > MAX_OWNED_LISTS:
        raise InvalidInputError(
            f"a user can own at most {MAX_OWNED_LISTS} lists", code=ErrorCode.LIST_LIMIT_REACHED
        )
    event = ListChanged(list_id=new_list.id, version=version)
    context.outbox.add_event(event, Audience([context.user_id]))
    return True


async def update_list(context: RequestContext, list_id: UUID, edit: ListUpdate) -> str:
    connection = context.connection
    locked_list = await lock_list(context, list_id)
    audience = await get_audience(context, locked_list)

    result = await connection.execute(SELECT_EDITABLE_FIELDS, {"list_id": list_id})
    edited_values = edit.model_dump(exclude_unset=True, exclude={"updated_at"})
    merge = merge_fields(result.mappings().one(), edited_values, edit.updated_at_ms)
    result = await connection.execute(
        UPDATE_LIST,
        {"list_id": list_id, **merge.changes, "field_timestamps": merge.field_timestamps},
    )
    if result.rowcount == 0:
        raise ForbiddenError(f"only the owner may edit list {list_id}")
    context.outbox.add_event(ListChanged(list_id=list_id, version=locked_list.version), audience)

    if "deadline" in merge.changes:
        await apply_deadline_change(
            context,
            locked_list,
            new_deadline=edit.deadline,
            list_title=merge.changes.get("title", locked_list.title),
            updated_at_ms=edit.updated_at_ms,
        )
    result_json = await connection.scalars(
        SELECT_UPDATE_RESULT_JSON, {"list_id": list_id, "rejected_fields": merge.rejected_fields}
    )
    return result_json.one()


async def delete_list(context: RequestContext, list_id: UUID) -> None:
    locked_list = await lock_list(context, list_id)
    audience = await get_audience(context, locked_list)
    result = await context.connection.execute(DELETE_LIST, {"list_id": list_id})
    if result.rowcount == 0:
        raise ForbiddenError(f"only the owner may delete list {list_id}")
    context.outbox.add_event(ListChanged(list_id=list_id, version=locked_list.version), audience)
