import asyncio
import re
import time
from collections.abc import Callable, Sequence

import httpx
from google.auth import jwt

from duely.auth.identity import Identity
from duely.errors import UnauthorizedError, UnavailableError

GOOGLE_CERTIFICATES_URL = "https://www.googleapis.com/oauth2/v1/certs"
GOOGLE_ISSUERS = ("accounts.google.com", "https://accounts.google.com")
CLOCK_SKEW_SECONDS = 30
DOWNLOAD_TIMEOUT_SECONDS = 5
MIN_DOWNLOAD_INTERVAL_SECONDS = 60
MAX_AGE_PATTERN = re.compile(r"max-age=(\d+)")


class CertificateCache:
    """Google's signing certificates by key id, kept for the `max-age` of their response."""

    def __init__(
        self, url: str = GOOGLE_CERTIFICATES_URL, get_time: Callable[[], float] = time.monotonic
    ) -> None:
        self._url = url
        self._get_time = get_time
        self._lock = asyncio.Lock()
        self._certificates: dict[str, str] = {}
        self._downloaded_at = self._expires_at = float("-inf")

    async def get_certificates(self, key_id: str) -> dict[str, str]:
        """An unknown `key_id` may be a rotated key, so it causes a rate-limited download."""
        async with self._lock:
            now = self._get_time()
            may_download = now >= self._downloaded_at + MIN_DOWNLOAD_INTERVAL_SECONDS
            if may_download and (now >= self._expires_at or key_id not in self._certificates):
                await self._download_certificates()
            return self._certificates

    async def _download_certificates(self) -> None:
        try:
            async with httpx.AsyncClient(timeout=DOWNLOAD_TIMEOUT_SECONDS) as client:
                response = (await client.get(self._url)).raise_for_status()
            self._certificates = response.json()
        except (httpx.HTTPError, ValueError) as error:
            raise UnavailableError("Google's certificates could not be downloaded") from error
        max_age = MAX_AGE_PATTERN.search(response.headers.get("Cache-Control", ""))
        self._downloaded_at = self._get_time()
        self._expires_at = self._downloaded_at + (int(max_age[1]) if max_age else 0)


class GoogleTokenVerifier:
    """Checks an ID token's signature, audience, expiry, issuer and nonce."""

    def __init__(self, client_ids: Sequence[str], certificate_cache: CertificateCache) -> None:
        self._client_ids = list(client_ids)
        self._certificate_cache = certificate_cache

    async def verify(self, id_token: str, nonce: str) -> Identity:
        try:
            key_id = jwt.decode_header(id_token).get("kid")
            claims = jwt.decode(
                id_token,
                certs=await self._certificate_cache.get_certificates(key_id),
                audience=self._client_ids,
                clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
            )
        except (ValueError, TypeError):
            # google-auth's messages can quote the token, so the cause is dropped.
            raise UnauthorizedError("idToken is not a valid Google ID token") from None

        if claims.get("iss") not in GOOGLE_ISSUERS:
            raise UnauthorizedError("idToken was not issued by Google")
        if claims.get("nonce") != nonce:
            raise UnauthorizedError("nonce does not match the nonce claim of idToken")
        return Identity(claims["sub"], claims.get("name"), claims.get("picture"))
