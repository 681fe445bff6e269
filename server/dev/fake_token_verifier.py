import re

from duely.auth.identity import Identity
from duely.errors import UnauthorizedError

TOKEN_PATTERN = re.compile(r"dev-token:(.{1,100})")

FULL_NAMES = {
    "maya": "Maya Okafor",
    "jonas": "Jonas Lind",
    "priya": "Priya Shah",
    "tomas": "Tomás Braga",
    "aiko": "Aiko Kimura",
}


class FakeTokenVerifier:
    """Stands in for Google: the token `dev-token:<name>` signs in the user `<name>`."""

    async def verify(self, id_token: str, nonce: str) -> Identity:
        match = TOKEN_PATTERN.fullmatch(id_token)
        if match is None:
            raise UnauthorizedError("idToken must have the form dev-token:<name>")
        name = match[1]
        return Identity(f"dev:{name}", FULL_NAMES.get(name, name.capitalize()), avatar_url=None)
