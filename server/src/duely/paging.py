"""Keyset paging. A cursor holds the sort key of the last row of the previous page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends, Query
from pydantic import AfterValidator, AwareDatetime, Field, TypeAdapter
from sqlalchemy import Integer, Label, Select, SQLColumnExpression, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncConnection

from duely.errors import FieldErrorCode, InvalidInputError
from duely.schemas import Page
from duely.text import TRIMMED

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100

# A cursor comes from the client, so its values must be ones that PostgreSQL accepts.
CURSOR_VALUE_TYPES: dict[type, Any] = {
    datetime: Annotated[AwareDatetime, AfterValidator(lambda value: value.astimezone(UTC))],
    int: Annotated[int, Field(ge=-(2**31), lt=2**31)],
    str: Annotated[str, TRIMMED],
}

PageT = TypeVar("PageT", bound=Page[Any])


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=512)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


PageQuery = Annotated[PageRequest, Depends(get_page_request)]


class Paginator(Generic[PageT]):
    """Pages through `statement`. The `sort_keys` must be non-null and together unique."""

    def __init__(
        self,
        statement: Select[*tuple[Any, ...]],
        *,
        sort_keys: Sequence[SQLColumnExpression[Any]],
        page_type: type[PageT],
        descending: bool = True,
    ) -> None:
        key_columns: list[Label[Any]] = [
            key.label(f"sort_key_{index}") for index, key in enumerate(sort_keys)
        ]
        key_types = [column.type.python_type for column in key_columns]
        cursor_types = tuple(CURSOR_VALUE_TYPES.get(type_, type_) for type_ in key_types)
        row_key = tuple_(*sort_keys)
        cursor_key = tuple_(*(bindparam(key.name, type_=key.type) for key in key_columns))

        self._page_type = page_type
        self._key_names = [column.name for column in key_columns]
        self._cursor_adapter: TypeAdapter[tuple[Any, ...]] = TypeAdapter(tuple[cursor_types])  # type: ignore[valid-type]
        self._first_page = (
            statement.add_columns(*key_columns)
            .order_by(*(key.desc() if descending else key.asc() for key in sort_keys))
            .limit(bindparam("row_limit", type_=Integer))
        )
        self._next_page = self._first_page.where(
            row_key < cursor_key if descending else row_key > cursor_key
        )

    async def fetch_page(
        self,
        connection: AsyncConnection,
        page: PageRequest,
        parameters: Mapping[str, Any] | None = None,
        **page_fields: Any,
    ) -> PageT:
        """`page_fields` are the fields that `page_type` adds to `Page`."""
        statement = self._next_page if page.cursor else self._first_page
        cursor_values = self._decode_cursor(page.cursor) if page.cursor else {}
        # One extra row shows whether another page exists.
        result = await connection.execute(
            statement, {**(parameters or {}), **cursor_values, "row_limit": page.limit + 1}
        )
        rows = [dict(row) for row in result.mappings()]
        items = rows[: page.limit]
        next_cursor = self._encode_cursor(items[-1]) if len(rows) > page.limit else None
        return self._page_type(items=items, next_cursor=next_cursor, **page_fields)

    def _encode_cursor(self, row: Mapping[str, Any]) -> str:
        values = tuple(row[name] for name in self._key_names)
        return urlsafe_b64encode(self._cursor_adapter.dump_json(values)).decode()

    def _decode_cursor(self, cursor: str) -> dict[str, Any]:
        try:
            values = self._cursor_adapter.validate_json(urlsafe_b64decode(cursor))
        except (ValueError, OverflowError) as error:
            raise InvalidInputError(
                "cursor must be a nextCursor of this collection",
                field_errors={"cursor": FieldErrorCode.INVALID},
            ) from error
        return dict(zip(self._key_names, values, strict=True))
