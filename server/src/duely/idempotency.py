"""A write with a repeated `Idempotency-Key` header writes nothing and answers 204."""

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from duely.auth.models import IdempotencyKeyModel
from duely.errors import FieldErrorCode, InvalidInputError
from duely.sql import CURRENT_USER_ID

IDEMPOTENCY_KEY_HEADER = "Idempotency-Key"
MAX_IDEMPOTENCY_KEY_LENGTH = 128

INSERT_KEY = (
    insert(IdempotencyKeyModel)
    .values(user_id=CURRENT_USER_ID, key=bindparam("new_key"))
    .on_conflict_do_nothing()
    .returning(IdempotencyKeyModel.key)
)


class RepeatedRequestError(Exception):
    """An earlier request with the same key has been committed."""


async def record_idempotency_key(connection: AsyncConnection, key: str) -> None:
    """A concurrent request with the same key waits here until the first one ends."""
    if len(key) > MAX_IDEMPOTENCY_KEY_LENGTH:
        raise InvalidInputError(
            f"{IDEMPOTENCY_KEY_HEADER} must have at most {MAX_IDEMPOTENCY_KEY_LENGTH} characters, "
            f"got {len(key)}",
            field_errors={IDEMPOTENCY_KEY_HEADER: FieldErrorCode.TOO_LONG},
        )
    if await connection.scalar(INSERT_KEY, {"new_key": key}) is None:
        raise RepeatedRequestError
