from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert

from duely.chat.models import ConversationModel, MessageModel
from duely.chat.queries import MESSAGE_COLUMNS, SELECT_CONVERSATIONS
from duely.chat.schemas import (
    Conversation,
    ConversationPage,
    Message,
    MessageAck,
    MessageNew,
    MessagePage,
    MessageRead,
    MessageSend,
)
from duely.context import RequestContext
from duely.errors import ConflictError, NotFoundError
from duely.moderation.enforcement import lock_user_pair, translate_block_refusal
from duely.notifications.schemas import NotificationPayload, NotificationType, create_excerpt
from duely.notifications.service import mark_conversation_read, notify_users
from duely.paging import PageRequest, Paginator
from duely.rate_limits import RateLimit
from duely.realtime.outbox import Audience
from duely.sql import CURRENT_USER_ID

CONVERSATION_ID = bindparam("requested_conversation_id", type_=Uuid)

SELECT_CONVERSATION = SELECT_CONVERSATIONS.where(ConversationModel.id == CONVERSATION_ID)
CONVERSATIONS = Paginator(
    SELECT_CONVERSATIONS,
    sort_keys=(ConversationModel.last_message_at, ConversationModel.id),
    page_type=ConversationPage,
)
MESSAGES = Paginator(
    select(*MESSAGE_COLUMNS).where(MessageModel.conversation_id == CONVERSATION_ID),
    sort_keys=(MessageModel.sequence,),
    page_type=MessagePage,
)

SELECT_SENT_MESSAGE = select(*MESSAGE_COLUMNS).where(
    MessageModel.sender_id == CURRENT_USER_ID, MessageModel.client_id == bindparam("client_id")
)
UPSERT_CONVERSATION = (
    insert(ConversationModel)
    .on_conflict_do_update(
        index_elements=[ConversationModel.user_a_id, ConversationModel.user_b_id],
        set_={
            "last_sequence": ConversationModel.last_sequence + 1,
            "last_message_at": func.clock_timestamp(),
        },
    )
    .returning(ConversationModel.id, ConversationModel.last_sequence)
)
INSERT_MESSAGE = insert(MessageModel).returning(*MESSAGE_COLUMNS)

MARK_MESSAGES_READ = (
    update(MessageModel)
    .where(
        MessageModel.conversation_id == CONVERSATION_ID,
        MessageModel.recipient_id == CURRENT_USER_ID,
        MessageModel.read_at.is_(None),
        MessageModel.sequence <= bindparam("read_sequence"),
    )
    .values(read_at=func.now())
    .returning(MessageModel.read_at)
)


async def get_conversations(context: RequestContext, page: PageRequest) -> ConversationPage:
    return await CONVERSATIONS.fetch_page(context.connection, page)


async def get_conversation(context: RequestContext, conversation_id: UUID) -> Conversation:
    result = await context.connection.execute(
        SELECT_CONVERSATION, {"requested_conversation_id": conversation_id}
    )
    row = result.mappings().first()
    if row is None:
        raise NotFoundError(f"conversation {conversation_id} does not exist or is not visible")
    return Conversation.model_validate(row)


async def get_messages(
    context: RequestContext, conversation_id: UUID, page: PageRequest
) -> MessagePage:
    await get_conversation(context, conversation_id)
    return await MESSAGES.fetch_page(
        context.connection, page, {"requested_conversation_id": conversation_id}
    )


async def insert_message(context: RequestContext, draft: MessageSend) -> Message:
    """The first message of a pair creates its conversation."""
    user_a_id, user_b_id = sorted([context.user_id, draft.recipient_id])
    with translate_block_refusal():
        result = await context.connection.execute(
            UPSERT_CONVERSATION, {"user_a_id": user_a_id, "user_b_id": user_b_id}
        )
    conversation_id, sequence = result.one()
    result = await context.connection.execute(
        INSERT_MESSAGE,
        dict(draft, conversation_id=conversation_id, sequence=sequence, sender_id=context.user_id),
    )
    return Message.model_validate(result.mappings().one())


async def send_message(context: RequestContext, draft: MessageSend) -> MessageAck:
    """A repeated `client_id` writes nothing, and acknowledges the stored message."""
    await context.enforce_rate_limit(RateLimit.MESSAGE)
    await lock_user_pair(context, draft.recipient_id, "recipientId")
    result = await context.connection.execute(SELECT_SENT_MESSAGE, {"client_id": draft.client_id})
    if stored_row := result.mappings().first():
        stored_message = Message.model_validate(stored_row)
        if stored_message.recipient_id != draft.recipient_id:
            raise ConflictError(f"clientId {draft.client_id} is in use in another conversation")
        return MessageAck(message=stored_message)

    message = await insert_message(context, draft)
    audience = Audience([message.sender_id, message.recipient_id])
    context.outbox.add_event(MessageNew(message=message), audience)
    await notify_users(
        context,
        NotificationType.CHAT,
        [message.recipient_id],
        NotificationPayload(excerpt=create_excerpt(message.body)),
        conversation_id=message.conversation_id,
        message_id=message.id,
    )
    return MessageAck(message=message)


async def mark_messages_read(
    context: RequestContext, conversation_id: UUID, sequence: int | None
) -> None:
    """Mark the received messages up to `sequence`, or all of them, and their notifications."""
    conversation = await get_conversation(context, conversation_id)
    last_sequence = conversation.last_message.sequence
    read_sequence = last_sequence if sequence is None else min(sequence, last_sequence)
    read_at = await context.connection.scalar(
        MARK_MESSAGES_READ,
        {"requested_conversation_id": conversation_id, "read_sequence": read_sequence},
    )
    if read_at is not None:
        event = MessageRead(
            conversation_id=conversation_id,
            reader_id=context.user_id,
            read_at=read_at,
            sequence=read_sequence,
        )
        context.outbox.add_event(event, Audience([context.user_id, conversation.other_user.id]))
    await mark_conversation_read(context, conversation_id)
