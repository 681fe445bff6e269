from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from duely.models import Base, CreatedAt, define_foreign_key


class SessionModel(Base):
    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(define_foreign_key("users.id"))
    # The application role has no privilege on this column, so select columns by name.
    token_hash: Mapped[bytes]
    created_at: Mapped[CreatedAt]
    last_used_at: Mapped[datetime]
