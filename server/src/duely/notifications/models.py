from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from duely.models import Base, CreatedAt, define_foreign_key


class NotificationType(StrEnum):
    SHARE = "share"
    COMMENT = "comment"
    DUE_CHANGE = "due_change"
    FOLLOW = "follow"
    REACTION = "reaction"
    CHAT = "chat"


class NotificationTargetType(StrEnum):
    LIST = "list"
    COMMENT = "comment"
    CONVERSATION = "conversation"
    USER = "user"


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class NotificationModel(Base):
    __tablename__ = "notifications"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    recipient_id: Mapped[UUID] = mapped_column(define_foreign_key("users.id"))
    actor_id: Mapped[UUID] = mapped_column(define_foreign_key("users.id"))
    type: Mapped[NotificationType]
    list_id: Mapped[UUID | None] = mapped_column(define_foreign_key("lists.id"))
    comment_id: Mapped[UUID | None] = mapped_column(define_foreign_key("comments.id"))
    conversation_id: Mapped[UUID | None] = mapped_column(define_foreign_key("conversations.id"))
    message_id: Mapped[UUID | None] = mapped_column(define_foreign_key("messages.id"))
    # The database generates the target from the foreign keys.
    target_type: Mapped[NotificationTargetType]
    target_id: Mapped[UUID]
    payload: Mapped[dict[str, Any]]
    is_pushed: Mapped[bool]
    read_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]


class NotificationPrefsModel(Base):
    """A user without a row has every notification type on."""

    __tablename__ = "notification_prefs"

    user_id: Mapped[UUID] = mapped_column(define_foreign_key("users.id"), primary_key=True)
    share: Mapped[bool]
    comment: Mapped[bool]
    due_change: Mapped[bool]
    follow: Mapped[bool]
    reaction: Mapped[bool]
    chat: Mapped[bool]


class PushTokenModel(Base):
    __tablename__ = "push_tokens"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(define_foreign_key("users.id"))
    session_id: Mapped[UUID] = mapped_column(define_foreign_key("sessions.id"))
    token: Mapped[str]
    platform: Mapped[PushPlatform]
    updated_at: Mapped[datetime]


class PushIntentModel(Base):
    __tablename__ = "push_intents"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(define_foreign_key("users.id"))
    notification_id: Mapped[UUID] = mapped_column(define_foreign_key("notifications.id"))
    type: Mapped[NotificationType]
    created_at: Mapped[CreatedAt]
