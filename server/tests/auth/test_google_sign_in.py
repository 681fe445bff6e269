"""The production verifier, with real RS256 tokens and a certificate server on loopback."""

import time
from dataclasses import dataclass, field

import pytest
from aiohttp import web
from aiohttp.test_utils import RawTestServer
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from google.auth import crypt, jwt

from duely.auth.google import (
    MIN_DOWNLOAD_INTERVAL_SECONDS,
    CertificateCache,
    GoogleTokenVerifier,
)

CLIENT_IDS = ["ios-client", "android-client"]
MAX_AGE_SECONDS = 3_600
SIGNING_KEY = rsa.generate_private_key(public_exponent=65_537, key_size=2_048)
OTHER_KEY = rsa.generate_private_key(public_exponent=65_537, key_size=2_048)


@dataclass
class CertificateServer:
    keys: dict = field(default_factory=lambda: {"key-1": SIGNING_KEY})
    status: int = 200
    download_count: int = 0
    clock_seconds: float = 0

    async def handle_request(self, _):
        self.download_count += 1
        certificates = {
            key_id: key.public_key()
            .public_bytes(
                serialization.Encoding.PEM, serialization.PublicFormat.SubjectPublicKeyInfo
            )
            .decode()
            for key_id, key in self.keys.items()
        }
        headers = {"Cache-Control": f"public, max-age={MAX_AGE_SECONDS}"}
        return web.json_response(certificates, status=self.status, headers=headers)


@pytest.fixture(autouse=True)
async def google(app):
    fake_verifier = app.state.token_verifier
    google = CertificateServer()
    async with RawTestServer(google.handle_request) as server:
        cache = CertificateCache(str(server.make_url("/certs")), lambda: google.clock_seconds)
        app.state.token_verifier = GoogleTokenVerifier(CLIENT_IDS, cache)
        yield google
    app.state.token_verifier = fake_verifier


def create_id_token(key=SIGNING_KEY, key_id="key-1", age_seconds=0, header=None, **claims):
    issued_at = int(time.time()) - age_seconds
    default_claims = {
        "iss": "https://accounts.google.com",
        "aud": CLIENT_IDS[0],
        "sub": "1234567890",
        "nonce": "nonce-1",
        "name": "Maya Okafor",
        "iat": issued_at,
        "exp": issued_at + 3_600,
    }
    return jwt.encode(crypt.RSASigner(key, key_id), default_claims | claims, header).decode()


async def post_token(client, id_token):
    return await client.post("/auth/google", json={"idToken": id_token, "nonce": "nonce-1"})


@pytest.mark.parametrize("audience", CLIENT_IDS)
async def test_valid_token_creates_a_user_without_a_handle(client, audience):
    id_token = create_id_token(aud=audience, picture="https://example.com/maya.png")

    user = (await post_token(client, id_token)).json()["user"]

    assert user == {
        "id": user["id"],
        "displayName": "Maya Okafor",
        "handle": None,
        "avatarUrl": "https://example.com/maya.png",
    }


@pytest.mark.parametrize(
    "token_options",
    [
        pytest.param({"key": OTHER_KEY}, id="wrong signature"),
        pytest.param({"key_id": "unknown"}, id="unknown key"),
        pytest.param({"header": {"alg": "none"}}, id="no algorithm"),
        pytest.param({"aud": "another-app"}, id="wrong audience"),
        pytest.param({"iss": "https://example.com"}, id="wrong issuer"),
        pytest.param({"age_seconds": 4_000}, id="expired"),
        pytest.param({"age_seconds": -600}, id="issued in the future"),
        pytest.param({"nonce": "nonce-2"}, id="wrong nonce"),
        pytest.param({"nonce": None}, id="no nonce"),
    ],
)
async def test_invalid_token_is_refused_without_being_quoted(client, token_options):
    id_token = create_id_token(**token_options)

    response = await post_token(client, id_token)

    assert response.status_code == 401
    assert id_token not in response.text


@pytest.mark.parametrize("id_token", ["dev-token:maya", "a.b.c", "e30.e30.", "W10.W10.", "é.é.é"])
async def test_malformed_token_is_refused(client, id_token):
    assert (await post_token(client, id_token)).status_code == 401


@pytest.mark.parametrize(
    ("google_name", "expected_name"),
    [(None, "Duely user"), ("M", "Duely user"), ("M" * 41, "M" * 40)],
)
async def test_google_name_is_fitted_to_the_length_limits(client, google_name, expected_name):
    response = await post_token(client, create_id_token(name=google_name))

    assert response.json()["user"]["displayName"] == expected_name


async def test_failed_certificate_download_is_503(client, google):
    google.status = 500

    assert (await post_token(client, create_id_token())).status_code == 503


@pytest.mark.parametrize(
    ("elapsed_seconds", "expected_count"), [(MAX_AGE_SECONDS - 1, 1), (MAX_AGE_SECONDS, 2)]
)
async def test_certificates_are_cached_for_max_age(client, google, elapsed_seconds, expected_count):
    await post_token(client, create_id_token())
    google.clock_seconds += elapsed_seconds

    await post_token(client, create_id_token())

    assert google.download_count == expected_count


async def test_rotated_key_is_downloaded(client, google):
    await post_token(client, create_id_token())
    google.keys = {"key-2": OTHER_KEY}
    google.clock_seconds += MIN_DOWNLOAD_INTERVAL_SECONDS

    response = await post_token(client, create_id_token(OTHER_KEY, "key-2"))

    assert response.status_code == 200


async def test_unknown_key_ids_do_not_each_cause_a_download(client, google):
    for key_id in ("a", "b", "c"):
        await post_token(client, create_id_token(key_id=key_id))

    assert google.download_count == 1
