from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from duely.models import Base, CreatedAt


class UserModel(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # The application role has no privilege on this column, so select columns by name.
    auth_subject: Mapped[str]
    display_name: Mapped[str]
    handle: Mapped[str | None]
    avatar_url: Mapped[str | None]
    created_at: Mapped[CreatedAt]
