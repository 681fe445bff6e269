"""Each limit at its edge: the last allowed value passes, and the next one is refused."""

import asyncio

import pytest

from duely.rate_limits import RATES, RateLimit
from tests.support.factories import create_list, generate_id


def get_outcome(response):
    return "accepted" if response.is_success else response.json()["code"]


async def insert_lists(admin, owner, count):
    await admin.execute(
        """
        INSERT INTO lists (id, owner_id, title)
        SELECT gen_random_uuid(), $1, 'a' FROM generate_series(1, $2)
        """,
        owner.id,
        count,
    )


async def post_list(user, **fields):
    return await user.post("/lists", json={"id": generate_id(), "title": "a", **fields})


async def post_tasks(user, todo_list, count):
    tasks = [{"id": generate_id(), "title": "a"} for _ in range(count)]
    return await user.post(f"/lists/{todo_list['id']}/tasks", json={"tasks": tasks})


@pytest.mark.parametrize(("field", "limit"), [("title", 80), ("description", 500)])
async def test_list_text_length(maya, field, limit):
    accepted = await post_list(maya, **{field: "🎉" * limit})
    refused = await post_list(maya, **{field: "🎉" * (limit + 1)})

    assert accepted.status_code == 201
    assert refused.json()["fieldErrors"] == {field: "too_long"}


async def test_500_tasks_per_request(maya):
    todo_list = await create_list(maya)

    accepted = await post_tasks(maya, todo_list, 500)
    refused = await post_tasks(maya, todo_list, 501)

    assert len(accepted.json()["tasks"]) == 500
    assert refused.json()["fieldErrors"] == {"tasks": "too_many"}


async def test_5000_tasks_per_list(maya, admin):
    todo_list = await create_list(maya)
    await admin.execute(
        """
        INSERT INTO tasks (id, list_id, title, position)
        SELECT gen_random_uuid(), $1, 'a', number FROM generate_series(1, 4999) AS number
        """,
        todo_list["id"],
    )

    outcomes = [get_outcome(await post_tasks(maya, todo_list, count)) for count in (2, 1, 1)]

    assert outcomes == ["task_limit_reached", "accepted", "task_limit_reached"]


async def test_250_members_per_list(maya, jonas, priya, admin):
    todo_list = await create_list(maya)
    await admin.execute(
        """
        WITH editors AS (
            INSERT INTO users (auth_subject, display_name)
            SELECT number, 'Editor' FROM generate_series(1, 248) AS number RETURNING id
        )
        INSERT INTO memberships (list_id, user_id, role) SELECT $1, id, 'editor' FROM editors
        """,
        todo_list["id"],
    )

    outcomes = [
        get_outcome(await maya.put(f"/lists/{todo_list['id']}/members/{user.id}"))
        for user in (jonas, priya, jonas)
    ]

    assert outcomes == ["accepted", "member_limit_reached", "accepted"]


async def test_1000_owned_lists_also_under_concurrency(maya, admin):
    await insert_lists(admin, maya, 999)

    responses = await asyncio.gather(*(post_list(maya) for _ in range(3)))

    assert sorted(map(get_outcome, responses)) == ["accepted"] + ["list_limit_reached"] * 2


async def test_1000_favorites_also_under_concurrency(maya, jonas, admin):
    await insert_lists(admin, maya, 999)
    await admin.execute("INSERT INTO favorites (user_id, list_id) SELECT owner_id, id FROM lists")
    public_lists = [await create_list(jonas, visibility="public") for _ in range(3)]

    responses = await asyncio.gather(
        *(maya.put(f"/lists/{todo_list['id']}/favorite") for todo_list in public_lists)
    )

    assert sorted(map(get_outcome, responses)) == ["accepted"] + ["favorite_limit_reached"] * 2


@pytest.mark.parametrize(
    ("byte_count", "expected_outcome"),
    [(4 * 1024 * 1024, "accepted"), (4 * 1024 * 1024 + 1, "payload_too_large")],
)
async def test_4_mb_request_body(maya, byte_count, expected_outcome):
    response = await maya.patch(
        "/me", content="{}".ljust(byte_count), headers={"Content-Type": "application/json"}
    )

    assert get_outcome(response) == expected_outcome


async def test_socket_payload_under_64_kb_is_answered(maya, connect_socket):
    socket = await connect_socket(maya)

    ack = await socket.call("list:leave", {"listId": generate_id(), "padding": "a" * 65_400})

    assert ack == {"ok": True}


async def test_socket_payload_over_64_kb_closes_the_socket(maya, connect_socket):
    socket = await connect_socket(maya)

    await socket.emit("list:leave", {"listId": generate_id(), "padding": "a" * 65_536})

    await socket.wait_for_disconnect()


@pytest.mark.parametrize(("limit", "expected_status"), [(0, 422), (1, 200), (100, 200), (101, 422)])
async def test_page_size(maya, limit, expected_status):
    assert (await maya.get(f"/notifications?limit={limit}")).status_code == expected_status


@pytest.mark.parametrize(
    ("limit", "method", "path"),
    [
        (RateLimit.SIGN_IN, "POST", "/auth/google"),
        (RateLimit.SHARE, "PUT", "/lists/{id}/members/{ownerId}"),
        (RateLimit.COPY, "POST", "/lists/{id}/copies"),
    ],
)
async def test_rate_limit_answers_429_with_retry_after(maya, rate_limits, limit, method, path):
    url = path.format(**await create_list(maya))
    body = {"id": generate_id(), "idToken": "dev-token:maya", "nonce": "nonce"}

    *accepted, refused = [
        await maya.request(method, url, json=body) for _ in range(RATES[limit].amount + 1)
    ]

    assert all(response.is_success for response in accepted)
    assert (refused.status_code, refused.json()["code"]) == (429, "rate_limited")
    assert 1 <= int(refused.headers["Retry-After"]) <= 60


async def test_rate_limit_is_per_user(maya, jonas, rate_limits):
    path = f"/lists/{(await create_list(maya, members=[jonas]))['id']}/copies"
    body = {"id": generate_id()}
    for _ in range(RATES[RateLimit.COPY].amount):
        await maya.post(path, json=body)

    response = await jonas.post(path, json={"id": generate_id()})

    assert response.status_code == 201
