"""Base classes and value types of the API's JSON."""

import re
from datetime import UTC, date, datetime
from typing import Annotated, Any, ClassVar, Generic, TypeVar

from pydantic import (
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MIN_DATE = date(1970, 1, 1)
MAX_DATE = date(2199, 12, 31)
ISO_DATE_PATTERN = re.compile(r"\d{4}-\d{2}-\d{2}")

# The default of a PATCH field that may be absent but not null. Read such fields only through
# `model_fields_set` or `model_dump(exclude_unset=True)`.
OMITTED: Any = None

ItemT = TypeVar("ItemT")


class ApiModel(BaseModel):
    """A model with snake_case attributes and camelCase JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        use_attribute_docstrings=True,
        json_schema_serialization_defaults_required=True,
    )


class ServerEvent(ApiModel):
    """The payload of a Socket.IO event that the server emits."""

    event_name: ClassVar[str]


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def require_iso_date(value: object) -> object:
    """Reject Unix times and datetimes, whose calendar day depends on a time zone."""
    if isinstance(value, date) or (isinstance(value, str) and ISO_DATE_PATTERN.fullmatch(value)):
        return value
    raise ValueError("date must have the format YYYY-MM-DD")


def serialize_timestamp(value: datetime) -> str:
    """Format like JavaScript's `toISOString` and `duely.sql.format_timestamp`."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


CalendarDate = Annotated[
    date,
    Field(ge=MIN_DATE, le=MAX_DATE),
    BeforeValidator(require_iso_date),
    WithJsonSchema({"type": "string", "format": "date"}),
]

Timestamp = Annotated[
    AwareDatetime,
    PlainSerializer(serialize_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
