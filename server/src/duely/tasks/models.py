from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, func
from sqlalchemy.orm import Mapped, mapped_column

from duely.models import Base, define_foreign_key


class TaskModel(Base):
    __tablename__ = "tasks"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    list_id: Mapped[UUID] = mapped_column(define_foreign_key("lists.id"))
    title: Mapped[str]
    notes: Mapped[str | None]
    due_date: Mapped[date | None]
    assignee_id: Mapped[UUID | None]
    done: Mapped[bool]
    done_at: Mapped[datetime | None]
    position: Mapped[int] = mapped_column(BigInteger)
    field_timestamps: Mapped[dict[str, Any]]
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now(), onupdate=func.now())
