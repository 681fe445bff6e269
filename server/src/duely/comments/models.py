from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from duely.models import Base, CreatedAt, define_foreign_key


class CommentModel(Base):
    __tablename__ = "comments"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    list_id: Mapped[UUID] = mapped_column(define_foreign_key("lists.id"))
    author_id: Mapped[UUID] = mapped_column(define_foreign_key("users.id"))
    body: Mapped[str]
    created_at: Mapped[CreatedAt]

    # Only a trigger on reactions writes these columns.
    up_count: Mapped[int]
    down_count: Mapped[int]
