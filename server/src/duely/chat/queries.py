"""The policies limit these statements to the caller's conversations."""

from sqlalchemy import case, func, select
from sqlalchemy.orm import aliased

from duely.chat.models import ConversationModel, MessageModel
from duely.sql import CURRENT_USER_ID, build_json_object, label_fields
from duely.users.models import UserModel
from duely.users.queries import build_user_json

OTHER_USER_ID = case(
    (ConversationModel.user_a_id == CURRENT_USER_ID, ConversationModel.user_b_id),
    else_=ConversationModel.user_a_id,
)

# The fields of `duely.chat.schemas.Message`.
MESSAGE_COLUMNS = label_fields(**dict(MessageModel.__table__.columns.items()))

unread_message = aliased(MessageModel)

# The fields of `duely.chat.schemas.Conversation`.
SELECT_CONVERSATIONS = select(
    *label_fields(
        id=ConversationModel.id,
        other_user=select(build_user_json()).where(UserModel.id == OTHER_USER_ID).scalar_subquery(),
        last_message=select(build_json_object(MESSAGE_COLUMNS))
        .where(
            MessageModel.conversation_id == ConversationModel.id,
            MessageModel.sequence == ConversationModel.last_sequence,
        )
        .scalar_subquery(),
        last_message_at=ConversationModel.last_message_at,
        unread_count=select(func.count())
        .where(
            unread_message.conversation_id == ConversationModel.id,
            unread_message.recipient_id == CURRENT_USER_ID,
            unread_message.read_at.is_(None),
        )
        .scalar_subquery(),
    )
)
