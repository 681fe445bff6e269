from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictInt

from duely.schemas import ApiModel, Page, ServerEvent, Timestamp
from duely.text import TRIMMED
from duely.users.schemas import User

MAX_SEQUENCE = 2**31 - 1

MessageBody = Annotated[str, Field(min_length=1, max_length=2_000), TRIMMED]


class Message(ApiModel):
    id: UUID
    conversation_id: UUID
    sequence: int
    """The position in the conversation. Starts at 1 and has no gaps."""
    sender_id: UUID
    recipient_id: UUID
    client_id: UUID
    body: str
    created_at: Timestamp
    read_at: Timestamp | None


class MessagePage(Page[Message]):
    pass


class Conversation(ApiModel):
    id: UUID
    other_user: User
    last_message: Message
    last_message_at: Timestamp
    unread_count: int


class ConversationPage(Page[Conversation]):
    pass


class ReadPosition(ApiModel):
    sequence: Annotated[StrictInt, Field(ge=0, le=MAX_SEQUENCE)] | None = None
    """The last message that the user saw. Absent or null marks all messages as read."""


class MessageSend(ApiModel):
    """The payload of `message:send`."""

    recipient_id: UUID
    client_id: UUID
    body: MessageBody


class MessageAck(ApiModel):
    """The acknowledgement of `message:send`."""

    message: Message


class MessageNew(ServerEvent):
    event_name = "message:new"

    message: Message


class MessageRead(ServerEvent):
    event_name = "message:read"

    conversation_id: UUID
    reader_id: UUID
    read_at: Timestamp
    sequence: int
    """The reader has read every message that they received up to this one."""


class ConversationDeleted(ServerEvent):
    event_name = "conversation:deleted"

    conversation_id: UUID
