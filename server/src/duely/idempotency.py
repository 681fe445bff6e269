"""A write with a repeated `Idempotency-Key` header writes nothing and answers 204.

The SQL function `authenticate_session` records the key in the write's own transaction.
"""

from starlette.requests import Request

from duely.errors import FieldErrorCode, InvalidInputError

IDEMPOTENCY_KEY_HEADER = "Idempotency-Key"
MAX_IDEMPOTENCY_KEY_LENGTH = 128


class RepeatedRequestError(Exception):
    """An earlier request with the same key has been committed."""


def get_idempotency_key(request: Request) -> str | None:
    key = request.headers.get(IDEMPOTENCY_KEY_HEADER)
    if request.method == "GET" or not key:
        return None
    if len(key) > MAX_IDEMPOTENCY_KEY_LENGTH:
        raise InvalidInputError(
            f"{IDEMPOTENCY_KEY_HEADER} must have at most {MAX_IDEMPOTENCY_KEY_LENGTH} characters, "
            f"got {len(key)}",
            field_errors={IDEMPOTENCY_KEY_HEADER: FieldErrorCode.TOO_LONG},
        )
    return key
