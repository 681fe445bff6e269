from dataclasses import dataclass
from functools import partialmethod

import httpx


@dataclass
class ApiUser:
    """A signed-in user. A request returns once its events and pushes have been sent."""

    client: httpx.AsyncClient
    id: str
    token: str
    handle: str | None

    async def request(self, method, path, *, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return await self.client.request(method, path, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")


async def sign_in(client, name):
    """Start a new session for the test login `name`."""
    body = {"idToken": f"dev-token:{name}", "nonce": "nonce"}
    result = (await client.post("/auth/google", json=body)).raise_for_status().json()
    return ApiUser(client, result["user"]["id"], result["token"], result["user"]["handle"])
