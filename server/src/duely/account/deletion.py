from sqlalchemy import delete, distinct, func, select

from duely.account.schemas import DeletionSummary
from duely.chat.models import ConversationModel
from duely.chat.queries import OTHER_USER_ID
from duely.chat.schemas import ConversationDeleted
from duely.context import RequestContext
from duely.lists.models import ListModel, MembershipModel
from duely.lists.schemas import ListChanged
from duely.notifications.schemas import NotificationRead
from duely.realtime.outbox import Audience
from duely.sql import CURRENT_USER_ID
from duely.users.models import UserModel

SELECT_SUMMARY = (
    select(
        func.count(distinct(ListModel.id)).label("list_count"),
        func.count(distinct(MembershipModel.user_id))
        .filter(MembershipModel.user_id != ListModel.owner_id)
        .label("affected_user_count"),
    )
    .join_from(ListModel, MembershipModel)
    .where(ListModel.owner_id == CURRENT_USER_ID)
)

LOCK_ACCOUNT = select(func.lock_account().table_valued("list_id", "version", "user_ids"))
SELECT_CONVERSATIONS = select(ConversationModel.id, OTHER_USER_ID)
DELETE_CAUSED_NOTIFICATIONS = select(
    func.delete_caused_notifications().table_valued("recipient_id", "unread_count")
)
DELETE_USER = delete(UserModel).where(UserModel.id == CURRENT_USER_ID)


async def get_deletion_summary(context: RequestContext) -> DeletionSummary:
    result = await context.connection.execute(SELECT_SUMMARY)
    return DeletionSummary.model_validate(result.mappings().one())


async def delete_account(context: RequestContext) -> None:
    """Foreign keys cascade the deletion of the user's row to all of the user's data."""
    connection, outbox = context.connection, context.outbox
    outbox.disconnect_user(context.user_id)

    for list_id, version, user_ids in await connection.execute(LOCK_ACCOUNT):
        outbox.add_event(ListChanged(list_id=list_id, version=version), Audience(user_ids, list_id))
    for conversation_id, other_user_id in await connection.execute(SELECT_CONVERSATIONS):
        event = ConversationDeleted(conversation_id=conversation_id)
        outbox.add_event(event, Audience([other_user_id]))

    for recipient_id, unread_count in await connection.execute(DELETE_CAUSED_NOTIFICATIONS):
        outbox.add_event(NotificationRead(unread_count=unread_count), Audience([recipient_id]))
    await connection.execute(DELETE_USER)
