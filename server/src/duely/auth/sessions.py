"""Session tokens. The database stores only their SHA-256 hashes."""

import hashlib
import secrets
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from duely.errors import UnauthorizedError
from duely.idempotency import RepeatedRequestError

TOKEN_BYTES = 32

AUTHENTICATE_SESSION = select(
    func.authenticate_session(bindparam("token_hash"), bindparam("idempotency_key")).table_valued(
        "session_id", "user_id", "is_repeated"
    )
)


def generate_token() -> str:
    return secrets.token_urlsafe(TOKEN_BYTES)


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode(errors="replace")).digest()


async def authenticate_session(
    connection: AsyncConnection, token: str, idempotency_key: str | None = None
) -> tuple[UUID, UUID]:
    """Make the token's user the subject of the policies. Return the session and user ids."""
    result = await connection.execute(
        AUTHENTICATE_SESSION, {"token_hash": hash_token(token), "idempotency_key": idempotency_key}
    )
    session = result.first()
    if session is None:
        raise UnauthorizedError("the session token is unknown, expired or revoked")
    if session.is_repeated:
        raise RepeatedRequestError
    return session.session_id, session.user_id
