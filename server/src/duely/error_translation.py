"""Turns any exception into the `ApiError` that a response or acknowledgement reports."""

from collections.abc import Mapping, Sequence
from typing import Any

import asyncpg
import structlog
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from duely.errors import (
    ApiError,
    ConflictError,
    FieldErrorCode,
    ForbiddenError,
    InvalidInputError,
    NotFoundError,
    UnavailableError,
)

logger = structlog.get_logger()

MAX_REPORTED_FIELD_ERRORS = 20

FIELD_ERROR_CODES = {
    "missing": FieldErrorCode.REQUIRED,
    "string_too_short": FieldErrorCode.TOO_SHORT,
    "too_short": FieldErrorCode.REQUIRED,
    "string_too_long": FieldErrorCode.TOO_LONG,
    "too_long": FieldErrorCode.TOO_MANY,
    "invalid_characters": FieldErrorCode.INVALID_CHARACTERS,
    "string_pattern_mismatch": FieldErrorCode.INVALID_CHARACTERS,
    "greater_than_equal": FieldErrorCode.OUT_OF_RANGE,
    "less_than_equal": FieldErrorCode.OUT_OF_RANGE,
}

UNAVAILABLE_ERRORS = (
    OSError,
    PoolTimeoutError,
    asyncpg.PostgresConnectionError,
    asyncpg.OperatorInterventionError,
    asyncpg.InsufficientResourcesError,
    asyncpg.InvalidCatalogNameError,
    asyncpg.DeadlockDetectedError,
)


def get_field_error_code(detail: Mapping[str, Any]) -> FieldErrorCode:
    code = FIELD_ERROR_CODES.get(detail["type"], FieldErrorCode.INVALID)
    is_empty_text = code is FieldErrorCode.TOO_SHORT and detail["input"] == ""
    return FieldErrorCode.REQUIRED if is_empty_text else code


def translate_validation_errors(
    details: Sequence[Mapping[str, Any]], *, path_start_index: int = 0
) -> InvalidInputError:
    """`path_start_index` skips the leading "body", "query" or "path" of FastAPI's locations."""
    field_errors: dict[str, FieldErrorCode] = {}
    messages = []
    for detail in details[:MAX_REPORTED_FIELD_ERRORS]:
        # The location of a JSON syntax error is a character offset, not a field.
        location = () if detail["type"] == "json_invalid" else detail["loc"][path_start_index:]
        path = ".".join(map(str, location)) or "body"
        field_errors[path] = get_field_error_code(detail)
        messages.append(f"{path}: {detail['msg']}")
    return InvalidInputError("; ".join(messages), field_errors=field_errors)


def translate_error(error: Exception) -> ApiError:
    """Also logs the errors that the client did not cause."""
    cause = error.driver_exception if isinstance(error, DBAPIError) else error
    match cause:
        case ApiError():
            return cause
        case asyncpg.InsufficientPrivilegeError():
            return ForbiddenError("a row-level security policy refused the write")
        case asyncpg.ForeignKeyViolationError():
            return NotFoundError("a referenced resource does not exist")
        case asyncpg.UniqueViolationError():
            return ConflictError("a resource with this key already exists")
        case asyncpg.CheckViolationError():
            return InvalidInputError(f"the write violates {cause.as_dict()['constraint_name']}")

    is_disconnected = isinstance(error, DBAPIError) and error.connection_invalidated
    if is_disconnected or isinstance(cause, UNAVAILABLE_ERRORS):
        logger.warning("database_unavailable", error_type=type(cause).__name__)
        return UnavailableError("the database is unavailable")

    logger.error("unhandled_error", error_type=type(cause).__name__, exc_info=error)
    return ApiError("internal server error")
