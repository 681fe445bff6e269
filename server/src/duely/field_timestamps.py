"""Conflict resolution: for each field, the edit with the newer `updatedAt` wins.

A row's `field_timestamps` column maps a column name to the time of its last edit, in epoch
milliseconds. A column that was never edited has no entry, so any edit wins over the creation.
"""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated, Any

from pydantic import AfterValidator, AwareDatetime, Field
from pydantic.alias_generators import to_camel
from sqlalchemy import BigInteger, ColumnElement, SQLColumnExpression, func

from duely.schemas import ApiModel
from duely.sql import quote_literal

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


def get_current_time() -> datetime:
    return datetime.now(UTC)


def clamp_edit_time(value: datetime) -> datetime:
    """A client whose clock runs ahead must not win over later edits."""
    return max(EPOCH, min(value, get_current_time()))


class TimestampedEdit(ApiModel):
    updated_at: Annotated[AwareDatetime, AfterValidator(clamp_edit_time)] = Field(
        default_factory=get_current_time
    )
    """When the user made the edit. Defaults to the server's time."""

    @property
    def updated_at_ms(self) -> int:
        return (self.updated_at - EPOCH) // timedelta(milliseconds=1)


@dataclass(frozen=True)
class MergeResult:
    changes: dict[str, Any]
    """The columns to write, each different from its stored value."""
    field_timestamps: dict[str, int]
    rejected_fields: list[str]
    """The JSON names of the fields whose different value lost to a newer edit."""


def merge_fields(
    stored_row: Mapping[Any, Any], edited_values: Mapping[str, Any], updated_at_ms: int
) -> MergeResult:
    result = MergeResult({}, dict(stored_row["field_timestamps"]), [])
    for name, value in edited_values.items():
        is_different = value != stored_row[name]
        if updated_at_ms >= result.field_timestamps.get(name, 0):
            result.field_timestamps[name] = updated_at_ms
            if is_different:
                result.changes[name] = value
        elif is_different:
            result.rejected_fields.append(to_camel(name))
    return result


def get_field_timestamp(timestamps: SQLColumnExpression[Any], name: str) -> ColumnElement[int]:
    """The SQL counterpart of the lookup in `merge_fields`, for statements over many rows."""
    return func.coalesce(timestamps.op("->>")(quote_literal(name)).cast(BigInteger), 0)


def set_field_timestamp(
    timestamps: SQLColumnExpression[Any], name: str, updated_at_ms: ColumnElement[int]
) -> ColumnElement[Any]:
    return timestamps.op("||")(func.jsonb_build_object(quote_literal(name), updated_at_ms))
