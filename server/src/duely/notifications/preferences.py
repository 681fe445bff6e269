from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert

from duely.context import RequestContext
from duely.notifications.models import NotificationPrefsModel
from duely.notifications.schemas import (
    NotificationPrefs,
    NotificationPrefsUpdate,
    PushTokenRegistration,
)
from duely.sql import CURRENT_USER_ID

SELECT_PREFS = select(NotificationPrefsModel).where(
    NotificationPrefsModel.user_id == CURRENT_USER_ID
)
REGISTER_PUSH_TOKEN = select(
    func.register_push_token(bindparam("session_id"), bindparam("token"), bindparam("platform"))
)


async def get_prefs(context: RequestContext) -> NotificationPrefs:
    row = (await context.connection.execute(SELECT_PREFS)).mappings().first()
    return NotificationPrefs.model_validate(row or {})


async def update_prefs(context: RequestContext, edit: NotificationPrefsUpdate) -> NotificationPrefs:
    if changes := edit.model_dump(exclude_unset=True):
        await context.connection.execute(
            insert(NotificationPrefsModel)
            .values(user_id=context.user_id, **changes)
            .on_conflict_do_update(index_elements=[NotificationPrefsModel.user_id], set_=changes)
        )
    return await get_prefs(context)


async def register_push_token(context: RequestContext, registration: PushTokenRegistration) -> None:
    await context.connection.execute(
        REGISTER_PUSH_TOKEN, {"session_id": context.session_id, **registration.model_dump()}
    )
