from uuid import UUID

from sqlalchemy import SmallInteger, func
from sqlalchemy.orm import Mapped, mapped_column

from duely.models import Base, CreatedAt, define_foreign_key


class ReactionModel(Base):
    """The target is the comment if `comment_id` is set, and otherwise the list."""

    __tablename__ = "reactions"

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    user_id: Mapped[UUID] = mapped_column(define_foreign_key("users.id"))
    list_id: Mapped[UUID] = mapped_column(define_foreign_key("lists.id"))
    comment_id: Mapped[UUID | None] = mapped_column(define_foreign_key("comments.id"))
    value: Mapped[int] = mapped_column(SmallInteger)
    created_at: Mapped[CreatedAt]
