from datetime import datetime
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from duely.models import Base, CreatedAt, define_foreign_key


class ConversationModel(Base):
    """`user_a_id` is the lower of the two ids."""

    __tablename__ = "conversations"

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    user_a_id: Mapped[UUID] = mapped_column(define_foreign_key("users.id"))
    user_b_id: Mapped[UUID] = mapped_column(define_foreign_key("users.id"))
    last_sequence: Mapped[int]
    last_message_at: Mapped[datetime]


class MessageModel(Base):
    __tablename__ = "messages"

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    conversation_id: Mapped[UUID] = mapped_column(define_foreign_key("conversations.id"))
    sequence: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(define_foreign_key("users.id"))
    recipient_id: Mapped[UUID] = mapped_column(define_foreign_key("users.id"))
    client_id: Mapped[UUID]
    body: Mapped[str]
    created_at: Mapped[CreatedAt]
    read_at: Mapped[datetime | None]
