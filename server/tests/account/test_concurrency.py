"""Writes that lock the same lists and users in different orders never end in an error."""

import asyncio
import random

import pytest

from tests.support.factories import create_task, generate_id
from tests.support.social import create_public_list

USER_COUNT = 4
WRITES_PER_USER = 12

SELECT_LISTS_WITH_WRONG_COUNTS = """
    SELECT id FROM lists
    WHERE (task_count, comment_count, up_count) <> (
        (SELECT count(*) FROM tasks WHERE list_id = lists.id),
        (SELECT count(*) FROM comments WHERE list_id = lists.id),
        (SELECT count(*) FROM reactions WHERE list_id = lists.id)
    )
"""


def generate_write(generator, user, list_paths):
    """`list_paths` maps each user's id to the path of the list that they own."""
    other_id = generator.choice([user_id for user_id in list_paths if user_id != user.id])
    own_list, other_list = list_paths[user.id], list_paths[other_id]
    task = {"id": generate_id(), "title": "Milk", "assigneeId": other_id}
    return generator.choice(
        [
            ("PUT", f"{own_list}/members/{other_id}", None),
            ("DELETE", f"{other_list}/members/{user.id}", None),
            ("PATCH", own_list, {"deadline": f"2027-06-{generator.randint(10, 30)}"}),
            ("POST", f"{other_list}/tasks", {"tasks": [task]}),
            ("POST", f"{other_list}/comments", {"id": generate_id(), "body": "Hi"}),
            ("POST", f"{other_list}/copies", {"id": generate_id()}),
            ("PUT", f"{other_list}/reaction", {"value": 1}),
            ("PUT", f"{other_list}/favorite", None),
            ("PUT", f"/users/{other_id}/follow", None),
        ]
    )


async def send_writes(user, writes):
    return [
        await user.request(method, path, json=body, headers={"Idempotency-Key": generate_id()})
        for method, path, body in writes
    ]


@pytest.mark.parametrize("seed", range(4))
async def test_concurrent_writes_and_account_deletions_end_consistently(create_user, admin, seed):
    generator = random.Random(seed)
    users = [await create_user(f"user{index}") for index in range(USER_COUNT)]
    list_paths = {}
    for owner in users:
        editors = [user for user in users if user is not owner]
        todo_list = await create_public_list(owner, editors, deadline="2027-06-10")
        await create_task(owner, todo_list, dueDate="2027-06-05", assigneeId=editors[0].id)
        list_paths[owner.id] = f"/lists/{todo_list['id']}"

    # Each user has two devices. Two of the users delete their account on one of them.
    devices = [
        (user, [generate_write(generator, user, list_paths) for _ in range(WRITES_PER_USER)])
        for user in users * 2
    ]
    for _, writes in devices[:2]:
        writes.insert(generator.randrange(WRITES_PER_USER), ("DELETE", "/me", None))
    results = await asyncio.gather(*(send_writes(user, writes) for user, writes in devices))

    statuses = {response.status_code for responses in results for response in responses}
    assert statuses <= {200, 201, 204, 401, 403, 404}
    assert await admin.fetchval("SELECT count(*) FROM users") == USER_COUNT - 2
    assert await admin.fetch(SELECT_LISTS_WITH_WRONG_COUNTS) == []
