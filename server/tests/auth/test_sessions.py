import asyncio
import hashlib
import re
from datetime import timedelta

import pytest

from duely.contract import build_openapi_document
from duely.maintenance import prune_expired_rows
from tests.support.api_user import sign_in
from tests.support.factories import generate_id


async def age_sessions(admin, days):
    await admin.execute(
        "UPDATE sessions SET last_used_at = last_used_at - $1::interval", timedelta(days=days)
    )


async def test_returning_user_keeps_their_profile(client, maya):
    await maya.patch("/me", json={"displayName": "Maya O."})

    second_session = await sign_in(client, "maya")

    user = (await second_session.get("/me")).json()
    assert (user["id"], user["handle"], user["displayName"]) == (maya.id, "maya", "Maya O.")


async def test_concurrent_first_sign_ins_create_one_user(client):
    sessions = await asyncio.gather(*(sign_in(client, "maya") for _ in range(4)))

    assert len({session.id for session in sessions}) == 1


async def test_only_the_tokens_hash_is_stored(maya, admin):
    stored = await admin.fetchval("SELECT token_hash FROM sessions")

    assert stored == hashlib.sha256(maya.token.encode()).digest()


async def test_only_health_and_sign_in_work_without_a_session(app, client):
    open_paths = set()
    for path, operations in build_openapi_document(app)["paths"].items():
        for method in operations:
            response = await client.request(method, re.sub(r"\{\w+\}", generate_id(), path))
            if response.status_code != 401:
                open_paths.add(path)

    assert open_paths == {"/health", "/auth/google"}


@pytest.mark.parametrize("authorization", ["Bearer unknown", "Bearer", "Basic bWF5YQ=="])
async def test_invalid_authorization_header_is_401(client, authorization):
    response = await client.get("/me", headers={"Authorization": authorization})

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


async def test_sign_out_revokes_only_that_session(client, maya):
    other_phone = await sign_in(client, "maya")

    await maya.delete("/auth/session")

    assert (await maya.get("/me")).status_code == 401
    assert (await other_phone.get("/me")).status_code == 200


@pytest.mark.parametrize(("unused_days", "expected_status"), [(89, 200), (90, 401)])
async def test_session_expires_after_90_days_without_use(maya, admin, unused_days, expected_status):
    await age_sessions(admin, unused_days)

    assert (await maya.get("/me")).status_code == expected_status


async def test_use_extends_a_session(maya, admin):
    await age_sessions(admin, 60)
    await maya.get("/me")

    await age_sessions(admin, 60)

    assert (await maya.get("/me")).status_code == 200


async def test_pruning_deletes_only_expired_sessions(app, client, maya, admin):
    await age_sessions(admin, 91)
    await sign_in(client, "maya")

    await prune_expired_rows(app.state.resources.engine)

    assert await admin.fetchval("SELECT count(*) FROM sessions") == 1
