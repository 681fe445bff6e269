"""Helpers for statements whose result has the API's JSON shape."""

from collections.abc import Iterable
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    JSON,
    ColumnElement,
    Function,
    Label,
    ScalarSelect,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    bindparam,
    func,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY

# A subquery, so that PostgreSQL evaluates it once per statement and can use it as an index key.
CURRENT_USER_ID = select(func.get_current_user_id(type_=Uuid)).scalar_subquery()


def quote_literal(value: str) -> ColumnElement[str]:
    """Inline a constant from the source code. Never pass user input."""
    return literal_column(f"'{value}'", Text)


def match_any_id(column: SQLColumnExpression[Any], parameter_name: str) -> ColumnElement[bool]:
    """Like IN, but one prepared statement serves any number of ids."""
    return column == any_(bindparam(parameter_name, type_=ARRAY(Uuid)))


def label_fields(**columns: SQLColumnExpression[Any]) -> list[Label[Any]]:
    """Label each column with the camelCase form of its keyword."""
    return [column.label(to_camel(name)) for name, column in columns.items()]


def format_timestamp(column: SQLColumnExpression[Any]) -> Function[str]:
    """Format like `duely.schemas.serialize_timestamp`."""
    return func.to_char(column, quote_literal('YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'), type_=Text)


def build_json_object(columns: Iterable[Label[Any]]) -> Function[Any]:
    arguments = [
        part for column in columns for part in (quote_literal(column.name), column.element)
    ]
    return func.json_build_object(*arguments, type_=JSON)


def select_json_array(statement: Select[*tuple[Any, ...]]) -> ScalarSelect[Any]:
    """Aggregate the rows of `statement`, in its order, into a JSON array of objects.

    A statement that refers to an enclosing query must name that table with `correlate`.
    """
    rows = statement.subquery()
    array = func.coalesce(func.json_agg(rows.table_valued()), quote_literal("[]"), type_=JSON)
    return select(array).select_from(rows).scalar_subquery()


def select_json_text(statement: Select[*tuple[Any, ...]]) -> Select[str]:
    """Select each row of `statement` as JSON text, which a route can send without parsing."""
    rows = statement.subquery()
    return select(func.row_to_json(rows.table_valued()).cast(Text)).select_from(rows)
