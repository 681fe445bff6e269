from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from duely.models import Base, CreatedAt, define_foreign_key


class Visibility(StrEnum):
    PRIVATE = "private"
    PUBLIC = "public"


class Role(StrEnum):
    OWNER = "owner"
    EDITOR = "editor"


class ListModel(Base):
    __tablename__ = "lists"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(define_foreign_key("users.id"))
    title: Mapped[str]
    description: Mapped[str | None]
    deadline: Mapped[date | None]
    visibility: Mapped[Visibility]
    field_timestamps: Mapped[dict[str, Any]]
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now(), onupdate=func.now())

    # Only database functions and triggers write these columns.
    version: Mapped[int]
    published_at: Mapped[datetime | None]
    task_count: Mapped[int]
    done_count: Mapped[int]
    up_count: Mapped[int]
    down_count: Mapped[int]
    comment_count: Mapped[int]


class MembershipModel(Base):
    __tablename__ = "memberships"

    list_id: Mapped[UUID] = mapped_column(define_foreign_key("lists.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(define_foreign_key("users.id"), primary_key=True)
    role: Mapped[Role]
    added_at: Mapped[CreatedAt]


class FavoriteModel(Base):
    __tablename__ = "favorites"

    user_id: Mapped[UUID] = mapped_column(define_foreign_key("users.id"), primary_key=True)
    list_id: Mapped[UUID] = mapped_column(define_foreign_key("lists.id"), primary_key=True)
    created_at: Mapped[CreatedAt]
