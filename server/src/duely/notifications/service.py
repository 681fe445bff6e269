"""Creating notifications and marking them as read."""

from collections.abc import Collection, Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import Uuid, bindparam, column, exists, func, select, update
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

from duely.chat.models import MessageModel
from duely.context import RequestContext
from duely.notifications.models import NotificationModel
from duely.notifications.schemas import (
    Notification,
    NotificationNew,
    NotificationPage,
    NotificationPayload,
    NotificationRead,
    NotificationType,
)
from duely.paging import PageRequest, Paginator
from duely.realtime.outbox import Audience
from duely.sql import CURRENT_USER_ID, build_json_object, match_any_id
from duely.users.models import UserModel
from duely.users.queries import get_person_columns

# The function checks the preference and the collapse window, so both hold across processes.
CREATED = func.create_notifications(
    bindparam("type"),
    bindparam("recipient_ids", type_=ARRAY(Uuid)),
    bindparam("payload", type_=JSONB),
    bindparam("payload_overrides", type_=JSONB),
    bindparam("list_id"),
    bindparam("comment_id"),
    bindparam("conversation_id"),
    bindparam("message_id"),
).table_valued(
    "id",
    column("recipient_id", Uuid),
    "target_type",
    "target_id",
    "is_pushed",
    "created_at",
    "unread_count",
)
CREATE_NOTIFICATIONS = select(
    CREATED,
    build_json_object(get_person_columns(viewer_id=CREATED.c.recipient_id)).label("actor"),
).join_from(CREATED, UserModel, UserModel.id == CURRENT_USER_ID)

IS_OWN = NotificationModel.recipient_id == CURRENT_USER_ID
IS_UNREAD = IS_OWN & NotificationModel.read_at.is_(None)
COUNT_UNREAD = select(func.count()).select_from(NotificationModel).where(IS_UNREAD)
MARK_ALL_READ = update(NotificationModel).where(IS_UNREAD).values(read_at=func.now())
MARK_SELECTED_READ = MARK_ALL_READ.where(match_any_id(NotificationModel.id, "ids"))
MARK_CONVERSATION_READ = MARK_ALL_READ.where(
    NotificationModel.conversation_id == bindparam("read_conversation_id"),
    exists().where(
        MessageModel.id == NotificationModel.message_id, MessageModel.read_at.is_not(None)
    ),
)

# The fields of `duely.notifications.schemas.Notification`.
SELECT_NOTIFICATIONS = (
    select(
        NotificationModel.id,
        NotificationModel.type,
        build_json_object(get_person_columns()).label("actor"),
        NotificationModel.target_type,
        NotificationModel.target_id,
        NotificationModel.payload,
        NotificationModel.read_at,
        NotificationModel.created_at,
    )
    .join_from(NotificationModel, UserModel, UserModel.id == NotificationModel.actor_id)
    .where(IS_OWN)
)
FEED = Paginator(
    SELECT_NOTIFICATIONS,
    sort_keys=(NotificationModel.created_at, NotificationModel.id),
    page_type=NotificationPage,
)


async def notify_users(
    context: RequestContext,
    notification_type: NotificationType,
    recipient_ids: Collection[UUID],
    payload: NotificationPayload,
    *,
    comment_id: UUID | None = None,
    conversation_id: UUID | None = None,
    message_id: UUID | None = None,
    payload_overrides: Mapping[UUID, Mapping[str, Any]] | None = None,
) -> None:
    """Record a feed item for each recipient, and queue its event and, if due, its push.

    The caller, and anyone who cannot see `payload.list_id`, is skipped. `payload_overrides` holds
    the payload fields that differ for a recipient.
    """
    other_ids = set(recipient_ids) - {context.user_id}
    if not other_ids:
        return
    overrides = payload_overrides or {}
    rows = await context.connection.execute(
        CREATE_NOTIFICATIONS,
        {
            "type": notification_type,
            "recipient_ids": list(other_ids),
            "payload": payload.model_dump(mode="json", exclude_none=True),
            "payload_overrides": {str(user_id): fields for user_id, fields in overrides.items()},
            "list_id": payload.list_id,
            "comment_id": comment_id,
            "conversation_id": conversation_id,
            "message_id": message_id,
        },
    )
    for row in rows:
        notification = Notification(
            id=row.id,
            type=notification_type,
            actor=row.actor,
            target_type=row.target_type,
            target_id=row.target_id,
            payload=payload.model_copy(update=overrides.get(row.recipient_id)),
            read_at=None,
            created_at=row.created_at,
        )
        event = NotificationNew(
            notification=notification, should_push=row.is_pushed, unread_count=row.unread_count
        )
        context.outbox.add_event(event, Audience([row.recipient_id]))
        if row.is_pushed:
            context.outbox.add_push(row.recipient_id, notification)


async def get_unread_count(context: RequestContext) -> int:
    return (await context.connection.execute(COUNT_UNREAD)).scalar_one()


async def get_feed(context: RequestContext, page: PageRequest) -> NotificationPage:
    unread_count = await get_unread_count(context)
    return await FEED.fetch_page(context.connection, page, unread_count=unread_count)


async def queue_unread_count(context: RequestContext) -> NotificationRead:
    """Keep the badge equal on all of the user's devices."""
    event = NotificationRead(unread_count=await get_unread_count(context))
    context.outbox.add_event(event, Audience([context.user_id]))
    return event


async def mark_read(context: RequestContext, ids: list[UUID] | None) -> NotificationRead:
    if ids is None:
        await context.connection.execute(MARK_ALL_READ)
    else:
        await context.connection.execute(MARK_SELECTED_READ, {"ids": ids})
    return await queue_unread_count(context)


async def mark_conversation_read(context: RequestContext, conversation_id: UUID) -> None:
    """Mark the notifications of those messages of the conversation that have been read."""
    result = await context.connection.execute(
        MARK_CONVERSATION_READ, {"read_conversation_id": conversation_id}
    )
    if result.rowcount:
        await queue_unread_count(context)
