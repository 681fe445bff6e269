from enum import StrEnum
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from duely.models import Base, CreatedAt, define_foreign_key


class ReportTargetType(StrEnum):
    USER = "user"
    LIST = "list"
    COMMENT = "comment"
    MESSAGE = "message"


class ReportReason(StrEnum):
    SPAM = "spam"
    HARASSMENT = "harassment"
    INAPPROPRIATE = "inappropriate"
    OTHER = "other"


class BlockModel(Base):
    __tablename__ = "blocks"

    blocker_id: Mapped[UUID] = mapped_column(define_foreign_key("users.id"), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(define_foreign_key("users.id"), primary_key=True)
    created_at: Mapped[CreatedAt]


class ReportModel(Base):
    __tablename__ = "reports"

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    reporter_id: Mapped[UUID] = mapped_column(define_foreign_key("users.id"))
    reported_user_id: Mapped[UUID] = mapped_column(define_foreign_key("users.id"))
    list_id: Mapped[UUID | None] = mapped_column(define_foreign_key("lists.id"))
    comment_id: Mapped[UUID | None] = mapped_column(define_foreign_key("comments.id"))
    message_id: Mapped[UUID | None] = mapped_column(define_foreign_key("messages.id"))
    # The database generates the target from the foreign keys.
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID]
    reason: Mapped[ReportReason]
    details: Mapped[str | None]
    created_at: Mapped[CreatedAt]
