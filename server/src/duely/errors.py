"""The errors that the API reports, and their JSON."""

from enum import StrEnum
from http import HTTPStatus
from typing import ClassVar

from duely.schemas import OMITTED, ApiModel


class ErrorCode(StrEnum):
    UNAUTHORIZED = "unauthorized"
    FORBIDDEN = "forbidden"
    BLOCKED = "blocked"
    OWNER_CANNOT_LEAVE = "owner_cannot_leave"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    CONFLICT = "conflict"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    INVALID_INPUT = "invalid_input"
    SHIFT_OUT_OF_RANGE = "shift_out_of_range"
    TASK_LIMIT_REACHED = "task_limit_reached"
    MEMBER_LIMIT_REACHED = "member_limit_reached"
    LIST_LIMIT_REACHED = "list_limit_reached"
    FAVORITE_LIMIT_REACHED = "favorite_limit_reached"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    UNAVAILABLE = "unavailable"


class FieldErrorCode(StrEnum):
    REQUIRED = "required"
    TOO_SHORT = "too_short"
    TOO_LONG = "too_long"
    TOO_MANY = "too_many"
    INVALID = "invalid"
    INVALID_CHARACTERS = "invalid_characters"
    OUT_OF_RANGE = "out_of_range"
    TAKEN = "taken"


class ErrorResponse(ApiModel):
    model_config = ApiModel.model_config | {"json_schema_serialization_defaults_required": False}

    code: ErrorCode
    message: str
    """Technical text for developers. The app translates `code` instead."""
    field_errors: dict[str, FieldErrorCode] = OMITTED
    """Keyed by the dotted path of the field, such as `tasks.0.title`."""


class ApiError(Exception):
    status: ClassVar[HTTPStatus] = HTTPStatus.INTERNAL_SERVER_ERROR
    default_code: ClassVar[ErrorCode] = ErrorCode.INTERNAL_ERROR

    def __init__(
        self,
        message: str,
        *,
        code: ErrorCode | None = None,
        field_errors: dict[str, FieldErrorCode] | None = None,
    ) -> None:
        super().__init__(message)
        self.message = message
        self.code = code or self.default_code
        self.field_errors = field_errors


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    default_code = ErrorCode.UNAUTHORIZED


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN
    default_code = ErrorCode.FORBIDDEN


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    default_code = ErrorCode.NOT_FOUND


class MethodNotAllowedError(ApiError):
    status = HTTPStatus.METHOD_NOT_ALLOWED
    default_code = ErrorCode.METHOD_NOT_ALLOWED


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT
    default_code = ErrorCode.CONFLICT


class PayloadTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    default_code = ErrorCode.PAYLOAD_TOO_LARGE


class InvalidInputError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    default_code = ErrorCode.INVALID_INPUT


class RateLimitedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    default_code = ErrorCode.RATE_LIMITED

    def __init__(self, message: str, *, retry_after_seconds: int) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class UnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    default_code = ErrorCode.UNAVAILABLE
