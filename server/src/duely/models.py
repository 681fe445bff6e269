"""The declarative base. Constraints, indexes, triggers and policies are in `migrations/sql`."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any

from sqlalchemy import DateTime, Enum, ForeignKey, Text, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, mapped_column

CreatedAt = Annotated[datetime, mapped_column(server_default=func.now())]


class Base(DeclarativeBase):
    type_annotation_map = {  # noqa: RUF012
        str: Text(),
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB(),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def define_foreign_key(column: str) -> ForeignKey:
    return ForeignKey(column, ondelete="CASCADE")
