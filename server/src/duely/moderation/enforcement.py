"""Shared by the writes that a block refuses. The policies decide; this reports their decision."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from asyncpg import InsufficientPrivilegeError
from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.exc import DBAPIError

from duely.context import RequestContext
from duely.errors import ErrorCode, FieldErrorCode, ForbiddenError, InvalidInputError

LOCK_USER_PAIR = select(
    func.pg_advisory_xact_lock(func.hashtextextended(bindparam("pair_key", type_=Text), 0))
)


async def lock_user_pair(context: RequestContext, other_user_id: UUID, field_name: str) -> None:
    """Serialize the follows, messages and blocks of two users, so that each sees the previous.

    `field_name` names the input that is reported when `other_user_id` is the caller's own id.
    """
    if other_user_id == context.user_id:
        raise InvalidInputError(
            f"{field_name} must differ from the caller's id",
            field_errors={field_name: FieldErrorCode.INVALID},
        )
    pair_key = ":".join(sorted([str(context.user_id), str(other_user_id)]))
    await context.connection.execute(LOCK_USER_PAIR, {"pair_key": pair_key})


@contextmanager
def translate_block_refusal() -> Iterator[None]:
    """Wrap a write whose policy, given a visible target, fails only because of a block."""
    try:
        yield
    except DBAPIError as error:
        if isinstance(error.driver_exception, InsufficientPrivilegeError):
            raise ForbiddenError(
                "a block between the two users prevents this write", code=ErrorCode.BLOCKED
            ) from error
        raise
