from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from duely.auth.identity import Identity
from duely.auth.models import SessionModel
from duely.auth.schemas import SignInResult
from duely.auth.sessions import authenticate_session, generate_token, hash_token
from duely.context import RequestContext
from duely.users.schemas import MAX_DISPLAY_NAME_LENGTH, MIN_DISPLAY_NAME_LENGTH
from duely.users.service import get_current_user

DEFAULT_DISPLAY_NAME = "Duely user"

CREATE_SESSION = select(
    func.create_session(
        bindparam("subject"),
        bindparam("display_name"),
        bindparam("avatar_url"),
        bindparam("token_hash"),
    )
)
DELETE_SESSION = delete(SessionModel).where(SessionModel.id == bindparam("session_id"))


def derive_display_name(identity: Identity) -> str:
    """Fit Google's name to the length limits. The user confirms it in Profile Setup."""
    name = (identity.name or "").strip()[:MAX_DISPLAY_NAME_LENGTH].rstrip()
    return name if len(name) >= MIN_DISPLAY_NAME_LENGTH else DEFAULT_DISPLAY_NAME


async def sign_in(connection: AsyncConnection, identity: Identity) -> SignInResult:
    token = generate_token()
    await connection.execute(
        CREATE_SESSION,
        {
            "subject": identity.subject,
            "display_name": derive_display_name(identity),
            "avatar_url": identity.avatar_url,
            "token_hash": hash_token(token),
        },
    )
    await authenticate_session(connection, token)
    return SignInResult(token=token, user=await get_current_user(connection))


async def sign_out(context: RequestContext) -> None:
    await context.connection.execute(DELETE_SESSION, {"session_id": context.session_id})
    context.outbox.disconnect_session(context.session_id)
