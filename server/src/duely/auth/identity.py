from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Identity:
    subject: str
    name: str | None
    avatar_url: str | None


class TokenVerifier(Protocol):
    async def verify(self, id_token: str, nonce: str) -> Identity:
        """Raise `UnauthorizedError` for a bad token, or `UnavailableError` if it cannot tell."""
