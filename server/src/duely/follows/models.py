from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from duely.models import Base, CreatedAt, define_foreign_key


class FollowModel(Base):
    __tablename__ = "follows"

    follower_id: Mapped[UUID] = mapped_column(define_foreign_key("users.id"), primary_key=True)
    followee_id: Mapped[UUID] = mapped_column(define_foreign_key("users.id"), primary_key=True)
    created_at: Mapped[CreatedAt]
