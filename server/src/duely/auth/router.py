from http import HTTPStatus

from fastapi import APIRouter, Request

from duely.auth import service
from duely.auth.identity import TokenVerifier
from duely.auth.schemas import GoogleSignIn, SignInResult
from duely.dependencies import Context, get_resources
from duely.rate_limits import RateLimit

router = APIRouter(tags=["auth"])


@router.post("/auth/google")
async def sign_in_with_google(body: GoogleSignIn, request: Request) -> SignInResult:
    resources = get_resources(request)
    token_verifier: TokenVerifier = request.app.state.token_verifier
    client_address = request.client.host if request.client else "unknown"

    await resources.rate_limiter.enforce(RateLimit.SIGN_IN, client_address)
    identity = await token_verifier.verify(body.id_token, body.nonce)
    async with resources.engine.begin() as connection:
        return await service.sign_in(connection, identity)


@router.delete("/auth/session", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(context: Context) -> None:
    """Revokes the session and its push token."""
    await service.sign_out(context)
